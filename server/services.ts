// What the routes work with. Tests put in their own clock and mailer.
import path from "node:path";
import { openDatabase, readEpoch } from "./db/open";
import type { Database } from "./db/schema";
import { createMailer, type Mailer } from "./mail/mailer";
import { FileStore } from "./media/fileStore";
import { openAppStore } from "./plans/appStore";
import { openPlayStore } from "./plans/playStore";
import type { Store } from "./plans/store";
import type { Settings } from "./settings";

export interface Services {
  settings: Settings;
  db: Database;
  epoch: string;
  files: FileStore;
  mailer: Mailer;
  /** Those that the operator has given a key for. */
  stores: { apple?: Store; google?: Store };
  now: () => number;
}

export const filesFolderOf = (dataDir: string): string => path.join(dataDir, "files");

export async function openServices(settings: Settings, now = Date.now): Promise<Services> {
  const mailer = createMailer(settings);
  const stores = { apple: openAppStore(settings), google: openPlayStore(settings, now) };
  const db = await openDatabase(settings);
  const files = new FileStore(filesFolderOf(settings.DATA_DIR));
  return { settings, db, epoch: await readEpoch(db), files, mailer, stores, now };
}
