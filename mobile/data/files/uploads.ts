// Sends up the bytes of photos and papers, once the server has accepted their records.
import { ApiFailure, type Api } from "../../services/api/client";
import type { LocalFiles } from "../../services/files/localFiles";
import type { LocalDatabase } from "../database/localDatabase";
import { deleteRows } from "../database/sql";
import { countFailure, updateUploads, type Upload } from "./uploadQueue";

const MINUTE_MS = 60_000;
/** How long a file waits before each of its five attempts. Together they span over an hour. */
const WAITS_MS = [0, 0.5, 5, 15, 40].map((minutes) => minutes * MINUTE_MS);
const PAUSE_PER_FAILING_FILE_MS = 0.5 * MINUTE_MS;
const LONGEST_PAUSE_MS = 5 * MINUTE_MS;
/** Too large, of the wrong type, or damaged: the same bytes would be refused again. */
const BAD_FILE_STATUSES = [413, 415, 422];

export const hasFailed = ({ attempts }: Upload): boolean => attempts >= WAITS_MS.length;

/** A failure pauses the other files too, and the more of them fail, the likelier it is that the server is at fault. */
export function dueUploads(uploads: Upload[], now: number): Upload[] {
  // A clock that was put back must not postpone a file until it has caught up.
  const sinceTried = ({ triedAt }: Upload): number => Math.abs(now - triedAt);
  const pending = uploads.filter((upload) => upload.isAccepted && !hasFailed(upload));
  const failing = pending.filter(({ fault }) => fault);
  const pause = Math.min(failing.length * PAUSE_PER_FAILING_FILE_MS, LONGEST_PAUSE_MS);
  const justFailed = failing.filter((upload) => sinceTried(upload) < pause);
  // A shared project's files count against its owner's storage, and no other's.
  const isPaused = (upload: Upload): boolean =>
    justFailed.some(({ fault, scope }) => fault !== "storage_limit" || scope === upload.scope);
  return pending.filter(
    (upload) => !isPaused(upload) && sinceTried(upload) >= (WAITS_MS[upload.attempts] ?? 0),
  );
}

export interface Uploader {
  db: LocalDatabase;
  api: Pick<Api, "upload">;
  files: LocalFiles;
  isOnline: () => boolean;
  onProgress: (sentId: string) => void;
}

/** Answers the failure, if there was one. */
async function tryUpload({ db, api, files }: Uploader, id: string): Promise<ApiFailure | null> {
  try {
    if (await files.has(id, "full")) await api.upload(id, await files.uploadPartOf(id));
  } catch (error) {
    if (error instanceof ApiFailure) return error;
    throw error;
  }
  await db.use((sql) => deleteRows(sql, "uploads", "id", [id]));
  return null;
}

/** Tries the uploads that are due, until the server fails. A pull must follow, to learn their storage keys. */
export async function sendUploads(uploader: Uploader): Promise<void> {
  const { db, files, isOnline, onProgress } = uploader;
  const { now } = db.options;
  for (const upload of dueUploads(await updateUploads(db, files), now())) {
    if (!isOnline()) return;
    if (db.state.getState().syncState.paused.includes(upload.scope)) continue;
    const failure = await tryUpload(uploader, upload.id);
    if (!failure) {
      onProgress(upload.id);
      continue;
    }
    // Losing the signal, or the session, is not a real try.
    if (!isOnline() || failure.status === 401) return;
    const isBadFile = BAD_FILE_STATUSES.includes(failure.status);
    const attempts = isBadFile ? WAITS_MS.length : upload.attempts + 1;
    await db.use((sql) => countFailure(sql, { ...upload, attempts, triedAt: now(), fault: failure.code }));
    if (!isBadFile) return;
  }
}
