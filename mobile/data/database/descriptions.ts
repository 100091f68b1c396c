// What the records and people that a change names are called. Each change keeps a copy, since by the time that it is
// refused they may have been deleted for good, or have left the phone with their project.
import {
  memberKind,
  OUTSIDE_FACTS,
  outsideFactsIdOf,
  type OutsideFacts,
} from "@restoration/core/projects/sharing";
import { fieldsWrittenBy, type Op } from "@restoration/core/records/ops";
import type { FieldValues, StoredRecord } from "@restoration/core/records/record";
import { idsNamedBy } from "@restoration/core/sync/access";
import type { Descriptions } from "@restoration/core/sync/refusedWork";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { itemsOnlyIn, type OutboxItem } from "./outbox";
import { LIST, selectJson } from "./sql";

const TITLE_FIELDS = ["name", "title", "label", "number", "caption", "body", "note", "date"];
// These decide how the other fields are labelled and formatted.
const FORMAT_FIELDS = ["type", "place", "mediaType", "currency"];
const DESCRIBING_FIELDS = [...TITLE_FIELDS, ...FORMAT_FIELDS];
const LONGEST_TITLE = 80;

const assigneeIdsOf = (op: Op): string[] =>
  [fieldsWrittenBy(op).assigneeId].filter((id) => typeof id === "string");

function meterIdsOf(op: Op): string[] {
  const { readings, schedule } = fieldsWrittenBy(op);
  return [readings, schedule]
    .flat()
    .flatMap((value) => (value as { meterId?: string } | undefined)?.meterId ?? []);
}

function descriptionsIn({ id, kind, fields }: StoredRecord): [id: string, FieldValues][] {
  if (kind === memberKind.name && fields.email)
    return [id, String(fields.userId)].map((each) => [each, { name: fields.email }]);
  const kept = DESCRIBING_FIELDS.filter((field) => fields[field]).map((field) => [
    field,
    String(fields[field]).slice(0, LONGEST_TITLE),
  ]);
  return kept.length ? [[id, Object.fromEntries(kept)]] : [];
}

function outsideDescriptionsIn({ assetId, fields }: StoredRecord): [id: string, FieldValues][] {
  const { assetName, people, vendorNames } = fields as Partial<OutsideFacts>;
  const names = { ...people, ...vendorNames, ...(assetId && assetName && { [assetId]: assetName }) };
  return Object.entries(names).map(([id, name]) => [id, { name }]);
}

export async function readDescriptions(sql: SqlDriver, ops: Op[]): Promise<Descriptions> {
  const outsideIds = ops.flatMap(({ projectId }) => (projectId ? outsideFactsIdOf(projectId) : []));
  const ids = new Set([...ops.flatMap(idsNamedBy), ...ops.flatMap(meterIdsOf), ...outsideIds]);
  const projectsWithAssignees = ops
    .filter((op) => assigneeIdsOf(op).length)
    .map(({ projectId }) => projectId);
  const records = await selectJson<StoredRecord>(
    sql,
    `select shown as json from records where id in ${LIST}
     union all select shown from records where project_id in ${LIST} and kind = ?`,
    [JSON.stringify([...ids]), JSON.stringify(projectsWithAssignees), memberKind.name],
  );
  return Object.fromEntries(
    records.flatMap((record) =>
      record.kind === OUTSIDE_FACTS ? outsideDescriptionsIn(record) : descriptionsIn(record),
    ),
  );
}

/** `outbox`, with descriptions for the changes that have joined it since it was `before`. */
export async function withDescriptions(
  sql: SqlDriver,
  outbox: OutboxItem[],
  before: OutboxItem[],
): Promise<OutboxItem[]> {
  const joined = itemsOnlyIn(outbox, before).filter(({ descriptions }) => !descriptions);
  if (!joined.length) return outbox;

  const all = await readDescriptions(
    sql,
    joined.flatMap(({ change }) => change.ops),
  );
  const positions = new Set(joined.map(({ position }) => position));
  return outbox.map((item) => {
    if (!positions.has(item.position)) return item;
    const ids = item.change.ops.flatMap((op) => [...idsNamedBy(op), ...assigneeIdsOf(op), ...meterIdsOf(op)]);
    return {
      ...item,
      descriptions: Object.fromEntries(ids.flatMap((id) => (all[id] ? [[id, all[id]]] : []))),
    };
  });
}
