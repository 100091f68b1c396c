// Who may write which record, and what a record may point at.
import { preferencesIdOf, preferencesKind } from "../accounts/preferences";
import { recordId } from "../records/fields";
import type { Kind } from "../records/kind";
import { kindNamed } from "../records/kinds";
import { isSameValue, type Op } from "../records/ops";
import { parentIdOf, type Address, type FieldValues, type StoredRecord } from "../records/record";

export interface Writer {
  userId: string;
  /** The project that they write to as a contributor; null in their own account. */
  guestOf: string | null;
}

export const canRead = (writer: Writer, record: Address): boolean =>
  !writer.guestOf || (record.projectId === writer.guestOf && !!kindNamed(record.kind)?.contributor);

export function canWrite(writer: Writer, kind: Kind, op: Op, existing: StoredRecord | undefined): boolean {
  const fields = op.op === "delete" ? {} : op.fields;
  const isLive = existing && !existing.deleted;
  const authorId = isLive ? existing.fields.authorId : fields.authorId;
  if (kind.serverOnly)
    return !writer.guestOf && !!isLive && op.op === "edit" && isSameValue(fields, kind.serverOnly.but);
  if (kind.serverFields?.some((field) => field in fields)) return false;
  if ("authorId" in fields && fields.authorId !== authorId) return false;
  if (!writer.guestOf) return true;
  if (!canRead(writer, op) || kind.contributor === "read") return false;
  if (kind.contributor === "write") return true;

  return authorId === writer.userId || (!isLive && op.op !== "create");
}

export function isWellPlaced(writer: Writer, kind: Kind, target: Address): boolean {
  const { id, assetId, projectId } = target;
  const hasRightId =
    kind === preferencesKind ? id === preferencesIdOf(writer.userId) : recordId.safeParse(id).success;
  const parentId = parentIdOf(target);
  const parent = !parentId ? "account" : parentId === projectId ? "project" : "asset";
  return (
    hasRightId &&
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

/** Every record that an op writes, lives in or refers to. */
export const idsNamedBy = (op: Op): string[] =>
  [op.id, op.assetId, op.projectId]
    .concat(op.op === "delete" ? [] : referencesIn(kindNamed(op.kind), op.fields).map(([, id]) => id))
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
    field !== kind.heldBy || !writer.guestOf || target.deleted || target.fields.authorId === writer.userId;
  return (
    mayPin &&
    canRead(writer, target) &&
    !!kind.references?.[field]?.includes(target.kind) &&
    (isNear || !!kind.farReferences?.includes(field))
  );
}
