// The one merge, run by phones and the server: the newer stamp wins each field, and whether it is deleted.
import type { Op } from "../records/ops";
import {
  addressOf,
  isPurged,
  stampOf,
  type Address,
  type Deletion,
  type StoredRecord,
} from "../records/record";
import { newestOf, type Stamp } from "./stamp";
import { mergeTexts, type MergedText } from "./textMerge";

export const tombstoneOf = (target: Address, created: Stamp): StoredRecord => ({
  ...addressOf(target),
  fields: {},
  created,
  stamps: {},
  deleted: true,
});

export const newestStampIn = (record: StoredRecord): Stamp =>
  newestOf([record.created, record.deletion?.stamp ?? "", ...Object.values(record.stamps)]);

function withDeletion(
  record: StoredRecord,
  deletion: Deletion | undefined,
  isDeleted: boolean,
): StoredRecord {
  if (!deletion || deletion.stamp < (record.deletion?.stamp ?? "")) return record;
  const { deleted, ...rest } = record;
  return isDeleted ? { ...rest, deletion, deleted: true } : { ...rest, deletion };
}

/** An edit to a deleted record is kept with it. Nothing changes one that has been purged. */
export function applyOp(record: StoredRecord | undefined, op: Op, stamp: Stamp): StoredRecord | undefined {
  if (record && isPurged(record)) return record;
  if (op.op === "create") {
    const { fields, created = stamp, stamps = {}, textVectors } = op;
    const merged = record
      ? withTexts(withFields(record, fields, created, stamps), mergeTexts(record, op, stamp))
      : { ...addressOf(op), fields, created, stamps, ...(textVectors && { textVectors }) };
    return withDeletion(merged, op.deletion, !!op.deleted);
  }
  if (!record) return undefined;
  if (op.op === "edit") return withTexts(withFields(record, op.fields, stamp), mergeTexts(record, op, stamp));
  return op.op === "delete"
    ? withDeletion(record, { stamp, seen: op.seen }, true)
    : withDeletion(record, { stamp }, false);
}

/** Long texts are merged by paragraph, rather than won whole. */
const withTexts = (record: StoredRecord, texts: MergedText[]): StoredRecord =>
  texts.reduce<StoredRecord>(
    (merged, { field, text, stamp, vector }) => ({
      ...withFields(merged, { [field]: text }, stamp),
      ...(vector && { textVectors: { ...merged.textVectors, [field]: vector } }),
    }),
    record,
  );

/** Each field was written at `stamp`, unless it has a stamp of its own. */
function withFields(
  record: StoredRecord,
  fields: StoredRecord["fields"],
  stamp: Stamp,
  stamps: StoredRecord["stamps"] = {},
): StoredRecord {
  const merged = { ...record, fields: { ...record.fields }, stamps: { ...record.stamps } };
  for (const [field, value] of Object.entries(fields)) {
    const written = stamps[field] ?? stamp;
    // Equal stamps come from one change, whose later op has the last word.
    if (written < stampOf(record, field)) continue;
    merged.fields[field] = value;
    if (written !== record.created) merged.stamps[field] = written;
  }
  return merged;
}
