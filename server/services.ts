// What the routes work with. Tests put in their own clock and mailer.

import { inGroups, oneByOne, type Transact } from "./db/groupCommit";
import { openDatabase } from "./db/open";
import type { Database } from "./db/schema";
import { createMailer, type Mailer } from "./mail/mailer";
import { DiskReserve } from "./media/diskReserve";
import { FileStorage } from "./media/fileStorage";
import { openAppStore } from "./plans/appStore";
import { openPlayStore } from "./plans/playStore";
import type { Store } from "./plans/store";
import { OperatorError, type Settings } from "./settings";

export interface Services {
  settings: Settings;
  db: Database;
  /** For the writes that come by the hundred. Its work may be run twice, so it must touch only the database. */
  transact: Transact;
  files: FileStorage;
  diskReserve: DiskReserve;
  mailer: Mailer;
  /** Those that the operator has given a key for. */
  stores: { apple?: Store; google?: Store };
  now: () => number;
}

export async function openServices(settings: Settings, now = Date.now): Promise<Services> {
  const mailer = createMailer(settings);
  const stores = { apple: openAppStore(settings), google: openPlayStore(settings, now) };
  const files = new FileStorage(settings.DATA_DIR);
  await files.check().catch((error: Error) => {
    throw new OperatorError(`DATA_DIR: cannot be written to. ${error.message}`);
  });
  const diskReserve = new DiskReserve(files.root, settings.DISK_RESERVE_GB);
  const db = await openDatabase(settings);
  const transact = settings.DATABASE_URL ? oneByOne(db) : inGroups(db);
  return { settings, db, transact, files, diskReserve, mailer, stores, now };
}
