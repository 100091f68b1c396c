// Housekeeping of the files on disk. A file whose record the database does not know is left alone:
// after a rollback that record may still come back, and no phone may have the bytes any more.
import { attachmentKind, isPhoto } from "@restoration/core/attachments/attachment";
import { chunksOf } from "@restoration/core/records/chunks";
import { itemOf } from "@restoration/core/records/kind";
import { isPurged, type StoredRecord } from "@restoration/core/records/record";
import { setImmediate as letRequestsRun } from "node:timers/promises";
import { wasDeleted } from "../accounts/deletion";
import type { Services } from "../services";
import { loadRows, OwnerGoneError, recordOf } from "../sync/ownerTransaction";
import { fileNameOf, keyOfFile } from "./fileStorage";
import { reconcileFiles } from "./reconcile";

const FILES_PER_STEP = 200;
// A younger one may be an upload that is under way.
const TEMPORARY_FILE_LIFE_MS = 3_600_000;

function agreesWithDisk(record: StoredRecord, names: Set<string>, countedBytes = 0): boolean {
  if (isPurged(record)) return false;
  const attachment = itemOf(attachmentKind, record);
  if (!names.has(fileNameOf(record.id, "full"))) return !attachment.storageKey;
  const lacksThumbnail = isPhoto(attachment) && !names.has(fileNameOf(record.id, "thumbnail"));
  return !!attachment.storageKey && countedBytes > 0 && !lacksThumbnail;
}

async function sweepOwner(services: Services, ownerId: string): Promise<void> {
  const { db, files, now } = services;
  await files.removeTemporary(ownerId, now() - TEMPORARY_FILE_LIFE_MS);
  const names = new Set(await files.namesOf(ownerId));
  const counted = await db
    .selectFrom("stored_files")
    .select(["id", "bytes"])
    .where("owner_id", "=", ownerId)
    .execute();
  const bytesById = new Map(counted.map(({ id, bytes }) => [id, bytes]));
  const ids = new Set([...bytesById.keys(), ...[...names].map(keyOfFile)]);

  for (const chunk of chunksOf([...ids], FILES_PER_STEP)) {
    const differing = (await loadRows(db, chunk))
      .filter((row) => row.owner_id === ownerId)
      .map(recordOf)
      .filter(({ kind }) => kind === attachmentKind.name)
      .filter((record) => !agreesWithDisk(record, names, bytesById.get(record.id)))
      .map(({ id }) => id);
    if (differing.length) await reconcileFiles(services, ownerId, differing);
    await letRequestsRun();
  }
}

/** A folder that cannot be read does not stop the others; its error is thrown once they are done. */
export async function sweepFiles(services: Services): Promise<void> {
  const { db, files } = services;
  let failure: unknown;
  const keepError = (error: unknown): void => {
    if (!(error instanceof OwnerGoneError)) failure = error;
  };
  for (const { id } of await db.selectFrom("users").select("id").execute())
    await sweepOwner(services, id).catch(keepError);
  for (const id of await files.ownerIds())
    if (await wasDeleted(services, id)) await files.removeOwner(id).catch(keepError);
  if (failure) throw failure;
}
