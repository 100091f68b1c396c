// An account's open deadlines, worked out by the same rules as on its phones.
import { ASSET_QUOTA } from "@restoration/core/assets/asset";
import { assetDetailsOf } from "@restoration/core/assets/assetDetails";
import { openJobsOf, type Job } from "@restoration/core/maintenance/job";
import { withoutOrphans } from "@restoration/core/records/orphans";
import { setImmediate as letRequestsThrough } from "node:timers/promises";
import type { Database } from "../db/schema";
import { recordOf } from "../sync/ownerTransaction";

export type Deadline = Job & { assetName: string };

async function deadlinesOfAsset(db: Database, ownerId: string, assetId: string): Promise<Deadline[]> {
  const rows = await db
    .selectFrom("records")
    .select(["owner_id", "body"])
    .where((row) => row.and({ asset_id: assetId, deleted: 0 }))
    .where("project_id", "is", null)
    .execute();
  const records = rows.filter((row) => row.owner_id === ownerId).map(recordOf);
  // SQLite answers at once, so nothing else would run until the last asset was read.
  await letRequestsThrough();
  const details = assetDetailsOf(withoutOrphans(records.filter((record) => !record.deleted)));
  if (!details) return [];
  return openJobsOf(details)
    .filter((job) => job.isDeadline && job.dateReason !== "estimated")
    .map((job) => ({ ...job, assetName: details.asset.name }));
}

export async function deadlinesOf(db: Database, ownerId: string): Promise<Deadline[]> {
  const activeAssets = await db
    .selectFrom("records")
    .select("id")
    .where((row) => row.and({ owner_id: ownerId, quota: ASSET_QUOTA }))
    .execute();
  const deadlines = [];
  for (const { id } of activeAssets) deadlines.push(...(await deadlinesOfAsset(db, ownerId, id)));
  return deadlines;
}
