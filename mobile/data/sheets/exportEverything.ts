// Writes every record, photo and paper into a zip, with those that the server refused.
import { planExport, type ExportPlan } from "@restoration/core/exporting/exportPlan";
import { planRefusedExport } from "@restoration/core/exporting/refusedExport";
import { ZipWriter, type ByteSink } from "@restoration/core/exporting/zipWriter";
import type { RefusedWork } from "@restoration/core/sync/refusedWork";
import { ApiFailure } from "../../services/api/client";
import type { AttachmentFiles } from "../files/attachmentFiles";
import { readAllRecords } from "../database/records";
import { readRefusedGroups } from "../queries/refused";
import type { LocalDatabase } from "../database/localDatabase";

export interface MissingFile {
  path: string;
  error: unknown;
}

/** What the zip lacks, or may lack. It says so itself too. */
export interface ExportResult {
  missing: MissingFile[];
  /** Why the phone could not catch up with the server first, if it could not. */
  syncFailure: unknown;
}

interface ExportOptions {
  db: LocalDatabase;
  attachmentFiles: AttachmentFiles;
  /** Rejects if the phone is offline or the sync fails. */
  sync: () => Promise<void>;
  open: (part: number) => Promise<ByteSink>;
  onProgress: (share: number) => void;
  words: { notSynced: string; refusedWork: (work: RefusedWork) => string };
}

async function catchUp({ db, sync }: ExportOptions): Promise<void> {
  await sync();
  if (db.state.getState().syncState.paused.length) throw new ApiFailure("project_paused", 0);
}

async function readPlan({ db, words }: ExportOptions): Promise<ExportPlan> {
  // Read in one turn, so that a record cannot slip between the two as it is refused or retried.
  const [live, refused] = await db.use(async (sql) => [
    planExport(await readAllRecords(sql)),
    planRefusedExport(await readRefusedGroups(sql, db), words.refusedWork),
  ]);
  return { tables: [...live.tables, ...refused.tables], files: [...live.files, ...refused.files] };
}

export async function exportEverything(options: ExportOptions): Promise<ExportResult> {
  const { db, attachmentFiles, open, onProgress, words } = options;
  const syncFailure = await catchUp(options).catch((failure: unknown) => failure);
  if (!db.state.getState().syncState.isInitialSyncDone) throw new ApiFailure("initial_sync_pending", 0);
  const { tables, files } = await readPlan(options);
  const zip = new ZipWriter(open);
  const addText = (path: string, text: string): Promise<void> =>
    zip.add(path, new TextEncoder().encode(text), { compresses: true });
  const missing: MissingFile[] = [];
  let done = 0;
  const step = (): void => onProgress(++done / (tables.length + files.length));

  for (const { path, text } of tables) {
    await addText(path, text());
    step();
    // Lets the progress bar be drawn.
    await new Promise((next) => setTimeout(next));
  }
  for (const { path, attachment } of files) {
    const bytes = await attachmentFiles
      .borrow(attachment)
      .catch((error: unknown) => void missing.push({ path, error }));
    if (bytes) await zip.add(path, bytes);
    step();
  }
  if (missing.length) await addText("missing-files.txt", missing.map(({ path }) => path).join("\r\n"));
  if (syncFailure) await addText("may-be-incomplete.txt", words.notSynced);
  await zip.finish();
  return { missing, syncFailure };
}
