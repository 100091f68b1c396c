// Refused ops as their user reads them: under Not saved, and in an export.
import { attachmentKind, type Attachment } from "../attachments/attachment";
import { itemsOf } from "../records/kind";
import { fieldsWrittenBy, isSameValue, type Op } from "../records/ops";
import { addressOf, type FieldValues, type StoredRecord } from "../records/record";
import type { Refusal } from "./contract";

/** By id, the few fields that tell which record or person it is. */
export type Descriptions = Record<string, FieldValues>;

export interface RefusedWork {
  refusal: Refusal;
  ops: Op[];
  descriptions: Descriptions;
}

/** An edit that began from another version of a text would hide words that its author never saw. */
const isEditOf = (op: Op, fields: FieldValues): boolean =>
  op.op === "edit" &&
  Object.entries(op.baseTexts ?? {}).every(([field, base]) => base === (fields[field] ?? ""));

/** Each new record as it stood after its last edit, and only once if it was parked twice. */
function withEditsApplied(ops: Op[]): Op[] {
  const created = new Map<string, { first: FieldValues; last: FieldValues }>();
  return ops.flatMap((op) => {
    const earlier = created.get(op.id);
    if (earlier && isEditOf(op, earlier.last)) {
      Object.assign(earlier.last, fieldsWrittenBy(op));
      return [];
    }
    if (op.op !== "create") return op;
    if (isSameValue(op.fields, earlier?.first)) return [];
    const fields = { ...op.fields };
    created.set(op.id, { first: op.fields, last: fields });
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
