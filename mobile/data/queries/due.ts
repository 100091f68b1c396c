// Every asset's open jobs.
import type { AssetType } from "@restoration/core/assets/asset";
import type { Day } from "@restoration/core/dates/day";
import type { Job } from "@restoration/core/maintenance/job";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { selectJson } from "../database/sql";

export type DueJob = Job & { assetName: string; assetType: AssetType };

const withAssets = (jobs: string): string =>
  `select json_set(job.body, '$.assetName', cards.body ->> 'name', '$.assetType', cards.type) as json
   from (${jobs}) as job cross join cards on cards.id = job.asset_id`;

// `statusOf`, as conditions that the index can answer.
const BY_URGENCY = [
  "overdue_from <= $today",
  "overdue_from > $today and remind_from <= $today",
  "overdue_from > $today and remind_from > $today",
];

/** Overdue jobs, then due ones, then the rest by date. */
export function readDueJobs(
  sql: SqlDriver,
  today: Day,
  criticalOnly: boolean,
  limit: number,
): Promise<DueJob[]> {
  const pages = BY_URGENCY.map(
    (
      condition,
    ) => `select * from (select asset_id, body from jobs where ${condition} and critical >= $critical
                                   order by overdue_from, critical desc limit $limit)`,
  );
  return selectJson(sql, withAssets(`${pages.join(" union all ")} limit $limit`), {
    today,
    critical: Number(criticalOnly),
    limit,
  });
}

export async function readDueCount(sql: SqlDriver, today: Day): Promise<number> {
  const [row] = await sql.all<{ count: number }>(
    "select count(*) as count from jobs where remind_from <= ?",
    [today],
  );
  return row?.count ?? 0;
}

export interface EstimatedDeadlines {
  assetId: string;
  assetName: string;
  count: number;
}

/** The assets with deadlines whose dates nobody has confirmed, by name. */
export const readEstimatedDeadlines = (sql: SqlDriver): Promise<EstimatedDeadlines[]> =>
  selectJson(
    sql,
    `select json_object('assetId', id, 'assetName', body ->> 'name', 'count', count) as json
     from (select asset_id, count(*) as count from jobs where date_reason = 'estimated' and deadline group by 1)
     join cards on cards.id = asset_id order by sort_name`,
  );
