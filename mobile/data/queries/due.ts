// Every asset's open jobs.
import type { AssetType } from "@restoration/core/assets/asset";
import type { Day } from "@restoration/core/dates/day";
import { statusOf, type Job } from "@restoration/core/maintenance/job";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { selectJson } from "../database/sql";
import { readAssetsWithChoresDue, type AssetsByPlace } from "./dueChores";
import { allOf, filterCondition, filterParams, type DueFilter } from "./dueFilter";
import { HAS_OVERDUE_DAY, LACKS_OVERDUE_DAY, SORT_DAY } from "./sortDay";

export type DueJob = Job & { assetName: string; assetType: AssetType };

/** One job, or one of `count` like deadlines that share its row. */
export interface LikeJobs {
  id: string;
  job: DueJob;
  count: number;
  likeness: string | null;
}

const DUE_JOB = "json_set(job.body, '$.assetName', cards.body ->> 'name')";
const IS_DUE = "remind_from <= $today";
const IS_LATER = "overdue_from > $today and remind_from > $today";

// With max(), SQLite takes `rowid` from the greatest row, so a group says "estimated" if any of its dates is.
const DEADLINE_GROUP = `rowid as first, count(*) as count, overdue_from as day, critical,
  max(date_reason is 'estimated') as estimated`;

const rowsOf = (groups: string): string =>
  `select json_object('id', iif(deadline, (${IS_DUE}) || overdue_from || likeness, job.id),
     'job', ${DUE_JOB}, 'count', count, 'likeness', iif(deadline, likeness, null)) as json
   from (${groups}) cross join jobs as job on job.rowid = first cross join cards on cards.id = job.asset_id`;

// The plus signs keep SQLite from reading every deadline in order, where it can read only those that are due.
const dueDeadlines = (filter: DueFilter): string =>
  `select ${DEADLINE_GROUP} from jobs where ${allOf("deadline", IS_DUE, filterCondition(filter))}
   group by +overdue_from, +likeness order by +overdue_from, +likeness limit $limit`;

function laterJobs(filter: DueFilter): string {
  const isListed = allOf(IS_LATER, filterCondition(filter));
  const deadlines = `select ${DEADLINE_GROUP} from jobs where deadline and ${isListed}
    group by overdue_from, likeness order by overdue_from, likeness limit $limit`;
  const chores = `select rowid, 1, overdue_from, critical, null from jobs where not deadline and ${isListed}
    and ${HAS_OVERDUE_DAY} order by overdue_from, critical desc limit $limit`;
  // These are kept apart so that the rest can be read in the order of their index.
  const byMeterAlone = `select rowid, 1, ${SORT_DAY}, critical, null from jobs where ${LACKS_OVERDUE_DAY} and ${isListed}`;
  return `select * from (${deadlines}) union all select * from (${chores}) union all ${byMeterAlone}
    order by day, critical desc limit $limit`;
}

export interface DueList extends AssetsByPlace {
  deadlines: LikeJobs[];
  later: LikeJobs[];
}

/** The first `limit` rows of: the deadlines that are due, the assets with chores due, and the rest by date. */
export async function readDueList(
  sql: SqlDriver,
  filter: DueFilter,
  today: Day,
  limit: number,
): Promise<DueList> {
  const readRows = (groups: string, room: number): Promise<LikeJobs[]> =>
    selectJson(sql, rowsOf(groups), { ...filterParams(filter, today), limit: room });
  const deadlines = await readRows(dueDeadlines(filter), limit);
  const { assets, counts } = await readAssetsWithChoresDue(sql, filter, today, limit - deadlines.length);
  const room = limit - deadlines.length - assets.length;
  return { deadlines, assets, counts, later: room ? await readRows(laterJobs(filter), room) : [] };
}

/** The deadlines that share a row, by asset. */
export function readLikeDeadlines(
  sql: SqlDriver,
  { job, likeness }: LikeJobs,
  filter: DueFilter,
  today: Day,
): Promise<DueJob[]> {
  const isInRow = allOf(
    "deadline and overdue_from = $day and likeness = $likeness",
    statusOf(job, today) === "upcoming" ? IS_LATER : IS_DUE,
    filterCondition(filter),
  );
  return selectJson(
    sql,
    `select ${DUE_JOB} as json from (select asset_id, body from jobs where ${isInRow}) as job
     cross join cards on cards.id = job.asset_id order by sort_name`,
    { ...filterParams(filter, today), day: job.overdueFrom, likeness },
  );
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
