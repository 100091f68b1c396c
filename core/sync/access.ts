// Who may write which record, and what a record may point at.
import { preferencesIdOf, preferencesKind } from "../accounts/preferences";
import { defaultMeterRecordId, meterKind } from "../meters/meter";
import { recordId } from "../records/fields";
import type { Kind } from "../records/kind";
import { kindNamed } from "../records/kinds";
import { fieldsWrittenBy, isSameValue, remove, type Op } from "../records/ops";
import {
  addressOf,
  isPurged,
  parentIdOf,
  type Address,
  type FieldValues,
  type StoredRecord,
} from "../records/record";

export interface Writer {
  userId: string;
  /** The project that they write to as a contributor; null in their own account. */
  contributesTo: string | null;
}

export const canRead = (writer: Writer, record: Address): boolean =>
  !writer.contributesTo ||
  (record.projectId === writer.contributesTo && !!kindNamed(record.kind)?.contributor);

/** Of what is deleted, a contributor sees and restores only what they wrote or deleted themselves. */
export const isOwnDeletion = ({ fields, deleted, deletion }: StoredRecord, userId: string): boolean =>
  fields.authorId === userId || (!!deleted && !!deletion && (deletion.by ?? userId) === userId);

export function canWrite(writer: Writer, kind: Kind, op: Op, existing: StoredRecord | undefined): boolean {
  const fields = fieldsWrittenBy(op);
  const exists = !!existing && !isPurged(existing);
  const authorId = exists ? existing.fields.authorId : fields.authorId;
  if (kind.serverOnly)
    return !writer.contributesTo && exists && op.op === "edit" && isSameValue(fields, kind.serverOnly.but);
  if (kind.serverFields?.some((field) => field in fields)) return false;
  if ("authorId" in fields && fields.authorId !== authorId) return false;
  if (!writer.contributesTo) return true;
  if (!canRead(writer, op) || kind.contributor === "read") return false;
  const isRestoring = op.op === "restore" || (op.op === "create" && !!op.deletion && !op.deleted);
  if (isRestoring && exists && existing.deleted && !isOwnDeletion(existing, writer.userId)) return false;
  const isDeleting = op.op === "delete" || (op.op === "create" && !!op.deleted);
  if (kind.contributor === "write") return !isDeleting;

  return authorId === writer.userId || (!exists && op.op !== "create");
}

function canApply(writer: Writer, record: StoredRecord, op: Op): boolean {
  const kind = kindNamed(record.kind);
  return !!kind && canWrite(writer, kind, op, record);
}

export const canEdit = (writer: Writer, record: StoredRecord): boolean =>
  canApply(writer, record, { ...addressOf(record), op: "edit", fields: {} });

export const canDelete = (writer: Writer, record: StoredRecord): boolean =>
  canApply(writer, record, remove(record));

export const canCreate = (writer: Writer, kind: Kind): boolean =>
  !writer.contributesTo || kind.contributor === "write" || kind.contributor === "own";

export const canPurge = (writer: Writer, record: StoredRecord): boolean =>
  !writer.contributesTo || (canRead(writer, record) && record.fields.authorId === writer.userId);

export function isWellPlaced(writer: Writer, kind: Kind, target: Address): boolean {
  const { id, assetId, projectId } = target;
  const hasRightId =
    kind === preferencesKind ? id === preferencesIdOf(writer.userId) : recordId.safeParse(id).success;
  const isDefaultMeter = kind === meterKind && id === defaultMeterRecordId(assetId);
  const parentId = parentIdOf(target);
  const parent = !parentId ? "account" : parentId === projectId ? "project" : "asset";
  return (
    (hasRightId || isDefaultMeter) &&
    (kind.name === "asset") === (assetId === id) &&
    (kind.name === "project") === (projectId === id) &&
    (!projectId || !!assetId) &&
    kind.parents.includes(parent)
  );
}

export const referencesIn = (kind: Kind | undefined, fields: FieldValues): [field: string, id: string][] =>
  Object.keys(kind?.references ?? {}).flatMap((field) => {
    const ids = [fields[field]].flat().filter((id) => typeof id === "string");
    return ids.map((id): [string, string] => [field, id]);
  });

export const idsReferredToBy = ({ kind, fields }: Pick<StoredRecord, "kind" | "fields">): string[] =>
  referencesIn(kindNamed(kind), fields).map(([, id]) => id);

/** Every record that an op writes, lives in or refers to. */
export const idsNamedBy = (op: Op): string[] =>
  [op.id, op.assetId, op.projectId]
    .concat(idsReferredToBy({ kind: op.kind, fields: fieldsWrittenBy(op) }))
    .filter((id) => id !== null);

export function canReferTo(
  writer: Writer,
  kind: Kind,
  field: string,
  from: Address,
  target: StoredRecord,
): boolean {
  const isNear = !target.assetId || (target.assetId === from.assetId && target.projectId === from.projectId);
  // A contributor cannot pin things to other people's records, such as a photo to an invoice.
  const mayPin =
    field !== kind.belongsTo ||
    !writer.contributesTo ||
    isPurged(target) ||
    target.fields.authorId === writer.userId;
  return (
    mayPin &&
    canRead(writer, target) &&
    !!kind.references?.[field]?.includes(target.kind) &&
    (isNear || !!kind.farReferences?.includes(field))
  );
}
