// Work of the data layer. It has its own clock and ids, so that each run of it sends the same statements.
import { markDone } from "@restoration/core/maintenance/activityChanges";
import { openJobsOf } from "@restoration/core/maintenance/job";
import { commit } from "../../data/commit";
import { ruleContextOf } from "../../data/database/changes";
import { LocalDatabase } from "../../data/database/localDatabase";
import { savePullReply } from "../../data/sync/replies";
import { timesOf } from "./stopwatch";

export async function openDatabase(sql, { now }) {
  let ids = 0;
  const newId = () => `00000000-0000-4000-8000-${String(ids++).padStart(12, "0")}`;
  const db = new LocalDatabase({ sql, userId: newId(), now: () => now, newId, labelsOf: () => ["Car"] });
  await db.opened;
  return db;
}

async function timeWrites(db, { assetId }, entryOf) {
  const [job] = openJobsOf(await db.readAsset(assetId));
  return timesOf((round) => commit(db, [[markDone(ruleContextOf(db), job, entryOf(round))]]));
}

/** Each answers with its times. */
export const DATA_WORK = {
  write: (db, input) => timeWrites(db, input, () => ({})),
  writeReading: (db, input) =>
    timeWrites(db, input, (round) => ({ readings: [{ value: 90_000 + round, unit: "mi" }] })),
  firstSync: (db, { pages }) =>
    timesOf(async () => {
      for (const page of pages) await savePullReply(db, JSON.parse(page));
    }, 1),
  rebuild: (db) => timesOf(() => db.rebuildSummaries(), 1),
  saveImport: (db, { changes }) => timesOf(() => commit(db, changes, { onProgress: () => undefined }), 1),
};
