// When two phones edit one long text, the newer wins and the other's words are kept as a record.
import * as z from "zod";
import { longText, recordId } from "../records/fields";
import { defineKind, type Item } from "../records/kind";
import type { Op } from "../records/ops";
import { stampOf, type StoredRecord } from "../records/record";
import { deviceOf, type Stamp } from "./stamp";

export const lostTextKind = defineKind({
  name: "lostText",
  parents: ["asset", "project"],
  contributor: "own",
  heldBy: "recordId",
  references: { recordId: ["asset", "entry", "note"] },
  shape: { recordId, field: z.string().max(40), text: longText, authorId: recordId },
});
export type LostText = Item<typeof lostTextKind>;

/** The texts that lose when `op` meets a version of `record` that its author had not seen. */
export function textsLostTo(record: StoredRecord, op: Op, stamp: Stamp): { field: string; text: string }[] {
  if (op.op !== "edit") return [];
  return Object.entries(op.bases ?? {}).flatMap(([field, base]) => {
    const current = stampOf(record, field);
    const wasSeen = current === base || deviceOf(current) === deviceOf(stamp);
    const text = stamp > current ? record.fields[field] : op.fields[field];
    const differs = record.fields[field] !== op.fields[field];
    return !wasSeen && differs && typeof text === "string" && text.trim() ? [{ field, text }] : [];
  });
}
