// Checks a backup, and makes a data folder of it.
import Sqlite from "better-sqlite3";
import { existsSync } from "node:fs";
import { rename } from "node:fs/promises";
import path from "node:path";
import { databaseFileOf } from "../db/sqlite";
import { copyDurably, flush } from "../media/durable";
import { OperatorError } from "../settings";
import { checksumOf, readManifest } from "./manifest";

/** Answers when the backup was taken. */
export async function restore(folder: string, dataDir: string): Promise<string> {
  const database = databaseFileOf(dataDir);
  // A log that an old database left behind would be applied to the restored one.
  if (existsSync(database) || existsSync(`${database}-wal`)) {
    throw new OperatorError(
      `DATA_DIR: ${dataDir} holds a database. Stop the server, and move that folder aside first.`,
    );
  }
  const { checksums, takenAt } = await readManifest(folder);
  const damaged = [];
  for (const name of new Set([databaseFileOf(""), ...Object.keys(checksums)])) {
    if ((await checksumOf(path.join(folder, name)).catch(() => null)) !== checksums[name]) damaged.push(name);
  }
  if (damaged.length)
    throw new OperatorError(`Nothing was restored. Missing or damaged in the backup:\n${damaged.join("\n")}`);

  for (const name of Object.keys(checksums).filter((each) => each !== databaseFileOf(""))) {
    await copyDurably(path.join(folder, name), path.join(dataDir, name));
  }
  // The database takes its name last, so that a restore which is cut short can simply be run again.
  const unfinished = `${database}.restoring`;
  await copyDurably(databaseFileOf(folder), unfinished);
  const db = new Sqlite(unfinished);
  try {
    const verdict = db.pragma("integrity_check", { simple: true });
    if (verdict !== "ok") throw new OperatorError(`The backup's database is damaged: ${String(verdict)}`);
    db.exec("delete from meta where key = 'epoch'");
  } finally {
    db.close();
  }
  await rename(unfinished, database);
  await flush(dataDir);
  return takenAt;
}
