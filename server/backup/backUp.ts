// Copies the embedded database and its files, while the server runs.
import { attachmentKind, isPhoto } from "@restoration/core/attachments/attachment";
import { itemOf } from "@restoration/core/records/kind";
import Sqlite from "better-sqlite3";
import { existsSync, readdirSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import type { RecordRow } from "../db/schema";
import { databaseFileOf } from "../db/sqlite";
import { copyDurably, flush, writeDurably } from "../media/durable";
import { FileStorage } from "../media/fileStorage";
import { OperatorError } from "../settings";
import { recordOf } from "../sync/ownerTransaction";
import { checksumOf, MANIFEST_NAME, type Manifest } from "./manifest";

function* storedFiles(
  snapshot: Sqlite.Database,
  files: FileStorage,
): Generator<{ id: string; file: string }> {
  const rows = snapshot.prepare<[string], RecordRow>("select * from records where kind = ? and deleted = 0");
  for (const row of rows.iterate(attachmentKind.name)) {
    const attachment = itemOf(attachmentKind, recordOf(row));
    if (!attachment.storageKey) continue;
    yield { id: row.id, file: files.pathOf(row.owner_id, row.id, "full") };
    if (isPhoto(attachment)) yield { id: row.id, file: files.pathOf(row.owner_id, row.id, "thumbnail") };
  }
}

/** Answers how many files were copied, and which ones the data folder should have and lacks. */
export async function backUp(
  dataDir: string,
  folder: string,
): Promise<{ copied: number; missing: string[] }> {
  if (!existsSync(databaseFileOf(dataDir)))
    throw new OperatorError(`DATA_DIR: ${dataDir} holds no database.`);
  if (existsSync(folder) && readdirSync(folder).length)
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  await mkdir(folder, { recursive: true, mode: 0o700 });

  const live = new Sqlite(databaseFileOf(dataDir), { timeout: 10_000 });
  const manifest: Manifest = { format: 1, takenAt: new Date().toISOString(), checksums: {} };
  const list = async (name: string): Promise<void> => {
    manifest.checksums[name.replaceAll(path.sep, "/")] = await checksumOf(path.join(folder, name));
  };
  live.prepare("vacuum into ?").run(databaseFileOf(folder));
  await flush(databaseFileOf(folder));
  await list(databaseFileOf(""));

  // A file is on disk before its record has a key, so the snapshot names only files that are whole.
  const snapshot = new Sqlite(databaseFileOf(folder), { readonly: true });
  const isStillLive = live.prepare("select 1 from records where id = ? and deleted = 0");
  const missing: string[] = [];
  for (const { id, file } of storedFiles(snapshot, new FileStorage(dataDir))) {
    const name = path.relative(dataDir, file);
    await copyDurably(file, path.join(folder, name)).then(
      () => list(name),
      (error: NodeJS.ErrnoException) => {
        if (error.code !== "ENOENT") throw error;
        if (isStillLive.get(id)) missing.push(file);
      },
    );
  }
  snapshot.close();
  live.close();
  await writeDurably(path.join(folder, MANIFEST_NAME), JSON.stringify(manifest, null, 1));
  return { copied: Object.keys(manifest.checksums).length - 1, missing };
}
