// Works out the cards, jobs, search words and project cards afresh, when the rules that made them have changed.
import { assetDetailsOf } from "@restoration/core/assets/assetDetails";
import { projectDetailsOf } from "@restoration/core/projects/projectDetails";
import { groupBy } from "@restoration/core/records/groupBy";
import type { StoredRecord } from "@restoration/core/records/record";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { nextParentIds, type ParentKind } from "./parentIds";
import { writeProjectCards } from "./projectCards";
import { writeSearchLines } from "./searchLines";
import { deleteRows, LIST, readMeta, selectJson, writeMeta } from "./sql";
import { writeSummaries, type LabelsOf } from "./summaries";

/** The fingerprint of what the rules make of a fixed sample. rulesVersion.test.ts gives the new one when it changes. */
export const RULES_VERSION = "08745bb470cb";

const KEY = "summaries";

interface Progress {
  rules: string;
  /** Where a rebuild goes on, if one is under way. */
  next?: { kind: ParentKind; after: string };
}

/** Says that the tables are as today's rules make them, up to `next`. */
export const markRebuilt = (sql: SqlDriver, next?: Progress["next"]): Promise<void> =>
  writeMeta(sql, KEY, { rules: RULES_VERSION, next });

async function rebuildProjects(sql: SqlDriver, ids: string[]): Promise<void> {
  const query = `select shown as json from records where project_id in ${LIST} and live`;
  const records = await selectJson<StoredRecord>(sql, query, [JSON.stringify(ids)]);
  const byParent = groupBy(records, ({ projectId }) => projectId);
  await writeSearchLines(sql, records);
  await writeProjectCards(sql, new Map(ids.map((id) => [id, projectDetailsOf(byParent.get(id) ?? [])])));
}

async function rebuildAssets(sql: SqlDriver, ids: string[], labelsOf: LabelsOf): Promise<void> {
  const query = `select shown as json from records where project_id is null and asset_id in ${LIST} and live`;
  const records = await selectJson<StoredRecord>(sql, query, [JSON.stringify(ids)]);
  const byParent = groupBy(records, ({ assetId }) => assetId);
  // A job that reads as before would keep its row, though the rules for its other columns may be new.
  await deleteRows(sql, "jobs", "asset_id", ids);
  await writeSearchLines(sql, records);
  await writeSummaries(sql, new Map(ids.map((id) => [id, assetDetailsOf(byParent.get(id) ?? [])])), labelsOf);
}

/** Undefined if the tables are current. */
export async function readNextBatch(sql: SqlDriver): Promise<Progress["next"]> {
  const progress = await readMeta<Progress>(sql, KEY);
  return progress?.rules === RULES_VERSION ? progress.next : { kind: "project", after: "" };
}

/** Replaces one batch in place, so that the tables are always whole. Answers whether any more is left. */
export async function rebuildBatch(sql: SqlDriver, labelsOf: LabelsOf): Promise<boolean> {
  const batch = await readNextBatch(sql);
  if (!batch) return false;
  const { kind } = batch;
  const ids = await nextParentIds(sql, kind, batch.after);
  await (kind === "project" ? rebuildProjects(sql, ids) : rebuildAssets(sql, ids, labelsOf));

  const after = ids.at(-1);
  let next: Progress["next"];
  if (after) next = { kind, after };
  else if (kind === "project") next = { kind: "asset", after: "" };
  await markRebuilt(sql, next);
  return !!next;
}
