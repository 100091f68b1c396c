// The one merge, run by phones and the server: the newer stamp wins each field, and deletion wins over all.
import type { Op } from "../records/ops";
import { addressOf, stampOf, type Address, type StoredRecord } from "../records/record";
import { newestOf, type Stamp } from "./stamp";

export const tombstoneOf = (target: Address, created: Stamp): StoredRecord => ({
  ...addressOf(target),
  fields: {},
  created,
  stamps: {},
  deleted: true,
});

export const newestStampIn = (record: StoredRecord): Stamp =>
  newestOf([record.created, ...Object.values(record.stamps)]);

export function applyOp(record: StoredRecord | undefined, op: Op, stamp: Stamp): StoredRecord | undefined {
  if (record?.deleted) return record;
  if (op.op === "delete") return tombstoneOf(op, stamp);
  const created = (op.op === "create" && op.created) || stamp;
  const stamps = (op.op === "create" && op.stamps) || {};
  if (!record)
    return op.op === "create" ? { ...addressOf(op), fields: op.fields, created, stamps } : undefined;

  const merged = { ...record, fields: { ...record.fields }, stamps: { ...record.stamps } };
  for (const [field, value] of Object.entries(op.fields)) {
    const written = stamps[field] ?? created;
    // Equal stamps come from one change, whose later op has the last word.
    if (written < stampOf(record, field)) continue;
    merged.fields[field] = value;
    if (written !== record.created) merged.stamps[field] = written;
  }
  return merged;
}
