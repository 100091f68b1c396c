// Writes every record, photo and paper into a zip, with those that the server refused.
import type { RefusedWork } from "@restoration/core/sync/refusedWork";
import { planExport } from "@restoration/core/zips/exportPlan";
import { NOT_SYNCED_PATH } from "@restoration/core/zips/format";
import { planRefusedExport } from "@restoration/core/zips/refusedExport";
import type { TextFile } from "@restoration/core/zips/tables";
import { ApiFailure } from "../../services/api/client";
import { ruleContextOf } from "../database/changes";
import type { LocalDatabase } from "../database/localDatabase";
import { readAllRecords } from "../database/records";
import { readRefusedGroups } from "../queries/refused";
import { writeZip, type MissingFile, type ZipRequest } from "./writeZip";

/** What the zip lacks, or may lack. It says so itself too. */
export interface ExportResult {
  missing: MissingFile[];
  /** Why the phone could not catch up with the server first, if it could not. */
  syncFailure: unknown;
}

export interface ExportRequest extends ZipRequest {
  db: LocalDatabase;
  /** Rejects if the phone is offline or the sync fails. */
  sync: () => Promise<void>;
  /** The user's own, to stand beside their id. */
  email: string;
  words: { notSynced: string; refusedWork: (work: RefusedWork) => string };
}

async function catchUp({ db, sync }: ExportRequest): Promise<void> {
  await sync();
  if (db.state.getState().syncState.paused.length) throw new ApiFailure("project_paused", 0);
}

export async function exportEverything(request: ExportRequest): Promise<ExportResult> {
  const { db, email, words } = request;
  const syncFailure = await catchUp(request).catch((failure: unknown) => failure);
  if (!db.state.getState().syncState.isInitialSyncDone) throw new ApiFailure("initial_sync_pending", 0);
  const { today, userId } = ruleContextOf(db);
  // Read in one turn, so that a record cannot slip between the two as it is refused or retried.
  const { live, refused } = await db.use(async (sql) => ({
    live: planExport(await readAllRecords(sql), { [userId]: email }),
    refused: planRefusedExport(await readRefusedGroups(sql, db), words.refusedWork),
  }));
  const warnings: TextFile[] = syncFailure ? [{ path: NOT_SYNCED_PATH, text: () => words.notSynced }] : [];
  const plan = {
    assets: live.assets,
    tables: [...live.tables, ...refused.tables, ...warnings],
    files: [...live.files, ...refused.files],
  };
  return { missing: await writeZip(plan, { madeOn: today, ownerId: userId }, request), syncFailure };
}
