// What an import wrote, small enough to remember, so that it can be taken back as a whole on a later day.
import type { AssetDetails } from "../assets/assetDetails";
import { chunksOf } from "../records/chunks";
import { kindNamed } from "../records/kinds";
import { isSameValue, remove, undoOf, type Op } from "../records/ops";
import type { StoredRecord } from "../records/record";

export interface ImportReceipt {
  /** A new asset stands for all that is in it, so that it can be restored whole. */
  createdIds: string[];
  /** Each only filled fields that were empty. */
  edits: Extract<Op, { op: "edit" }>[];
}

const OPS_PER_CHANGE = 50;

export function receiptOf(changes: Op[][]): ImportReceipt {
  const ops = changes.flat();
  const created = ops.filter(({ op }) => op === "create");
  const newIds = new Set(created.map(({ id }) => id));
  return {
    createdIds: created
      .filter(({ id, assetId }) => id === assetId || !newIds.has(assetId ?? ""))
      .map(({ id }) => id),
    edits: ops.filter((op) => op.op === "edit"),
  };
}

function recordsIn({ asset, facts, certificates, entries, meters }: AssetDetails): StoredRecord[] {
  const meterItems = meters.flatMap(({ item }) => item ?? []);
  return [asset, ...facts, ...certificates, ...entries, ...meterItems].map(({ record }) => record);
}

/** Deletes what was added, and empties what was filled in unless the owner has changed it since. */
export function undoImport({ createdIds, edits }: ImportReceipt, collection: AssetDetails[]): Op[][] {
  const live = new Map(collection.flatMap(recordsIn).map((record) => [record.id, record]));
  const removals = createdIds.flatMap((id) => live.get(id) ?? []).map(remove);
  const emptyings = edits.flatMap((op) => {
    const now = live.get(op.id)?.fields ?? {};
    const untouched = Object.entries(op.fields).filter(([field, value]) => isSameValue(value, now[field]));
    if (!untouched.length) return [];
    const fields = Object.fromEntries(untouched);
    const texts = Object.entries(op.baseTexts ?? {}).filter(([field]) => field in fields);
    const baseTexts = texts.length ? Object.fromEntries(texts) : undefined;
    return undoOf([{ ...op, fields, baseTexts }], kindNamed(op.kind)?.defaults ?? {});
  });
  return chunksOf([...emptyings, ...removals], OPS_PER_CHANGE);
}
