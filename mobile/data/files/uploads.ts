// Sends up the bytes of photos and papers, once the server has accepted their records.
import { ApiFailure, type Api } from "../../services/api/client";
import type { SqlDriver } from "../../services/database/sqlDriver";
import type { LocalFiles } from "../../services/files/localFiles";
import { backoffAfter } from "../repeater";
import type { RecordStore } from "../store/recordStore";

const UPLOAD_ATTEMPTS = 5;

export interface Upload {
  id: string;
  attempts: number;
  retry_at: number;
  /** The code of the last failure. */
  fault: string | null;
}

export const hasFailed = ({ attempts }: Upload): boolean => attempts >= UPLOAD_ATTEMPTS;
export const readUploads = (sql: SqlDriver): Promise<Upload[]> =>
  sql.all("select * from uploads order by rowid", []);

export const queueUpload = (sql: SqlDriver, id: string): Promise<void> =>
  sql.run("insert or replace into uploads values (?, 0, 0, null)", [id]);

export interface Uploader {
  store: RecordStore;
  api: Pick<Api, "upload">;
  files: LocalFiles;
  isOnline: () => boolean;
  onProgress: () => Promise<void>;
}

async function tryUpload(
  { store, api, files, isOnline }: Uploader,
  upload: Upload,
  isStored: boolean,
): Promise<void> {
  const { id } = upload;
  try {
    if (!isStored && (await files.has(id, "full"))) await api.upload(id, await files.uploadPartOf(id));
    await store.use((sql) => sql.run("delete from uploads where id = ?", [id]));
  } catch (error) {
    if (!(error instanceof ApiFailure)) throw error;
    // Losing the signal, or the session, is not the file's fault.
    if (!isOnline() || error.status === 401) return;
    const attempts = error.isPassing ? upload.attempts + 1 : UPLOAD_ATTEMPTS;
    const values = [attempts, store.options.now() + backoffAfter(attempts), error.code, id];
    await store.use((sql) =>
      sql.run("update uploads set attempts = ?, retry_at = ?, fault = ? where id = ?", values),
    );
  }
}

/** Tries each upload that is due. Answers how long it is until the next one is, if any waits. */
export async function sendUploads(uploader: Uploader): Promise<number | undefined> {
  const { store, isOnline, onProgress } = uploader;
  const { now } = store.options;
  const readReady = (): Promise<(Upload & { key: string | null })[]> =>
    store.use((sql) =>
      sql.all(
        `select uploads.*, confirmed ->> '$.fields.storageKey' as key from uploads join records using (id)
         where (live or shown ->> 'deletion' is not null) and confirmed is not null and attempts < ? order by retry_at, uploads.rowid`,
        [UPLOAD_ATTEMPTS],
      ),
    );
  const ready = await readReady();
  for (const upload of ready) {
    if (!isOnline() || upload.retry_at > now()) break;
    await tryUpload(uploader, upload, !!upload.key);
    await onProgress();
  }
  const [next] = ready.length ? await readReady() : [];
  return next && isOnline() ? Math.max(backoffAfter(0), next.retry_at - now()) : undefined;
}
