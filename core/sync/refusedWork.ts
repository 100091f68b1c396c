// Refused ops as their user reads them: under Not saved, and in an export.
import { attachmentKind, type Attachment } from "../attachments/attachment";
import { itemsOf } from "../records/kind";
import { fieldsWrittenBy, type Op } from "../records/ops";
import { addressOf, type FieldValues, type StoredRecord } from "../records/record";
import type { Refusal } from "./contract";

/** By id, the few fields that tell which record or person it is. */
export type Descriptions = Record<string, FieldValues>;

export interface RefusedWork {
  refusal: Refusal;
  ops: Op[];
  descriptions: Descriptions;
}

/** Each new record as it stood after its last edit. */
function withEditsApplied(ops: Op[]): Op[] {
  const newFields = new Map<string, FieldValues>();
  return ops.flatMap((op) => {
    const earlier = newFields.get(op.id);
    if (earlier && "fields" in op) {
      Object.assign(earlier, op.fields);
      return [];
    }
    if (op.op !== "create") return op;
    const fields = { ...op.fields };
    newFields.set(op.id, fields);
    return { ...op, fields };
  });
}

const isStandardActivity = (op: Op): boolean => !!fieldsWrittenBy(op).standardKey;

/** What the user typed comes before what the app added. */
export function refusedWorkOf(refusal: Refusal, refusedOps: Op[], known: Descriptions): RefusedWork {
  const all = withEditsApplied(refusedOps);
  const ops = [...all.filter((op) => !isStandardActivity(op)), ...all.filter(isStandardActivity)];
  const descriptions = { ...known };
  for (const op of ops) if (op.op === "create") descriptions[op.id] = { ...known[op.id], ...op.fields };
  return { refusal, ops, descriptions };
}

/** As much as is known of the record that `op` is about, once it is applied. */
export const recordAfter = (op: Op, descriptions: Descriptions): StoredRecord => ({
  ...addressOf(op),
  fields: { ...descriptions[op.id], ...fieldsWrittenBy(op) },
  created: "",
  stamps: {},
});

export const attachmentsAddedBy = (ops: Op[], descriptions: Descriptions): Attachment[] =>
  itemsOf(
    attachmentKind,
    ops.filter(({ op }) => op === "create").map((op) => recordAfter(op, descriptions)),
  );

/** An asset's or a project's. Empty if it is not known. */
export const nameIn = (descriptions: Descriptions, id: string | null): string =>
  String(descriptions[id ?? ""]?.name ?? "");
