// A record as it is stored and synced. Fields and kinds that this version does not know pass through intact.
import * as z from "zod";
import { stamp, type Stamp } from "../sync/stamp";

const id = z.string().regex(/^[\w:-]{1,64}$/);

/** Where a record lives. None of this ever changes. An asset and a project each name themselves. */
export const address = z.object({
  id,
  kind: z.string().regex(/^\w{1,32}$/),
  assetId: id.nullable(),
  projectId: id.nullable(),
});
export type Address = z.infer<typeof address>;

export const fieldValues = z.record(z.string(), z.unknown());
export type FieldValues = z.infer<typeof fieldValues>;

/** For each device, the newest of its writes that something takes in. */
export const versionVector = z.record(z.string().max(12), stamp);
export type VersionVector = z.infer<typeof versionVector>;

/** One for each long text that has been edited. */
export const textVectors = z.record(z.string().max(40), versionVector);

/** A record's latest deletion or, on a live record, the restoring that undid it. */
export const deletion = z.object({
  stamp,
  /** The writes that the deleting phone had, in all that it deleted. */
  seen: versionVector.optional(),
  /** The user who deleted it, and when it goes for good. The server adds both. */
  by: id.optional(),
  purgeAt: z.number().optional(),
});
export type Deletion = z.infer<typeof deletion>;

export const storedRecord = address.extend({
  fields: fieldValues,
  created: stamp,
  /** Only the fields edited since creation. */
  stamps: z.record(z.string(), stamp),
  textVectors: textVectors.optional(),
  /** It keeps its fields and its `deletion` until it is purged, which leaves an empty tombstone. */
  deleted: z.literal(true).optional(),
  deletion: deletion.optional(),
  /** On a tombstone: the deletion that led to the purge, of this record or of one that held it. */
  purgeCause: z.object({ id, stamp }).optional(),
});
export type StoredRecord = z.infer<typeof storedRecord>;

export const isPurged = (record: StoredRecord): boolean => !!record.deleted && !record.deletion;

export const addressOf = ({ id, kind, assetId, projectId }: Address): Address => ({
  id,
  kind,
  assetId,
  projectId,
});

/** The empty stamp, older than all others, stands for a field that was never written. */
export const stampOf = (record: StoredRecord, field: string): Stamp =>
  record.stamps[field] ?? (field in record.fields ? record.created : "");

/** The id of the project or asset that holds a record, or null if the account holds it. */
export function parentIdOf({ id, assetId, projectId }: Address): string | null {
  if (projectId && projectId !== id) return projectId;
  return assetId !== id ? assetId : null;
}
