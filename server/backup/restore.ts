// Checks a backup, and makes a data folder of it.
import { MS_KEPT } from "@restoration/core/sync/deletion";
import Sqlite from "better-sqlite3";
import { existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import path from "node:path";
import { openDatabase } from "../db/open";
import { databaseFileOf } from "../db/sqlite";
import { copyDurably, flush } from "../media/durable";
import { OperatorError } from "../settings";
import { checksumOf, readManifest } from "./manifest";

function checkIntegrity(file: string): void {
  const db = new Sqlite(file);
  try {
    const evaluation = db.pragma("integrity_check", { simple: true });
    if (evaluation !== "ok")
      throw new OperatorError(`The backup's database is damaged: ${String(evaluation)}`);
  } finally {
    db.close();
  }
}

/** The backup cannot know which sessions have ended since, who was removed, or which deletions were undone. */
async function distrustOldState(dataDir: string): Promise<void> {
  const db = await openDatabase({ DATA_DIR: dataDir });
  try {
    await db.deleteFrom("sessions").execute();
    await db.updateTable("users").set({ is_healing: 1 }).execute();
    await db
      .updateTable("records")
      .set({ purge_at: Date.now() + MS_KEPT })
      .where("purge_at", "is not", null)
      .execute();
  } finally {
    await db.destroy();
  }
}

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
  // The database takes its place last, so that a restore which is cut short can simply be run again.
  const unfinished = path.join(dataDir, "restoring");
  await rm(unfinished, { recursive: true, force: true });
  await copyDurably(databaseFileOf(folder), databaseFileOf(unfinished));
  checkIntegrity(databaseFileOf(unfinished));
  await distrustOldState(unfinished);
  await rename(databaseFileOf(unfinished), database);
  await rm(unfinished, { recursive: true });
  await flush(dataDir);
  return takenAt;
}
