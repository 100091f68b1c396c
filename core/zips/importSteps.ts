// The writes of an import, in an order in which the server accepts them and after any of which it can be cut off.
import { preferencesKind } from "../accounts/preferences";
import { groupBy } from "../records/groupBy";
import { kindNamed } from "../records/kinds";
import type { Op } from "../records/ops";
import { addressOf, type Address, type StoredRecord } from "../records/record";
import { partSentIn } from "../sync/resend";
import type { Incoming } from "./importIds";
import type { ImportingAccount } from "./importPlan";
import type { ZipEntry } from "./listing";

/** It has no op if only the file is lacking. */
export interface ImportStep {
  target: Address;
  op?: Op;
  file?: ZipEntry;
}

/** With its first stamp a record keeps its place in lists, and loses to any edit that another phone has made. */
const opOf = (record: StoredRecord): Op => ({
  op: "create",
  ...addressOf(record),
  fields: record.fields,
  created: record.created,
});

/** What could not be written with the record, or belongs to one that exists already. Only what is unwritten there. */
function fillingStep(record: StoredRecord, existing: StoredRecord | undefined): ImportStep[] {
  const isMerged = existing && record.kind === preferencesKind.name;
  const wanted = isMerged ? record : partSentIn("forwardReferences", record);
  const unwritten = Object.entries(wanted.fields).filter(([field]) => !(field in (existing?.fields ?? {})));
  if (!unwritten.length) return [];
  return [{ target: record, op: opOf({ ...record, fields: Object.fromEntries(unwritten) }) }];
}

/** `incoming` is in the order of the kinds. */
export function importSteps(
  incoming: Incoming[],
  files: Map<string, ZipEntry>,
  { standings, fillable, idsLackingFile }: ImportingAccount,
): ImportStep[] {
  function addingStep({ sourceId, record }: Incoming): ImportStep[] {
    const file = files.get(sourceId);
    if (!standings.has(record.id)) return [{ target: record, op: opOf(partSentIn("records", record)), file }];
    return file && idsLackingFile.has(record.id) ? [{ target: record, file }] : [];
  }

  // One asset after another, since each write makes the phone sum up the assets that it touches.
  const groupOf = ({ record }: Incoming): string | null =>
    kindNamed(record.kind)?.farReferences ? "far" : record.assetId;
  const groups = groupBy(incoming, groupOf);
  const assetIds = [...groups.keys()].filter((key) => key !== null && key !== "far");
  const inOrder = [null, ...assetIds, "far"].flatMap((key) => groups.get(key) ?? []);
  const mayBeFilled = inOrder.filter(({ record: { id } }) => fillable.has(id) || !standings.has(id));
  return inOrder
    .flatMap(addingStep)
    .concat(mayBeFilled.flatMap(({ record }) => fillingStep(record, fillable.get(record.id))));
}
