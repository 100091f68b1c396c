// What planning and wording the notifications read.
import type { AssetType } from "@restoration/core/assets/asset";
import type { Day } from "@restoration/core/dates/day";
import type { Job } from "@restoration/core/maintenance/job";
import type { Remindable } from "@restoration/core/reminders/plan";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { LIST, selectJson } from "../database/sql";

type DueJob = Job & { assetName: string; assetType: AssetType };

export async function readRemindables(sql: SqlDriver): Promise<Remindable[]> {
  const query =
    "select json_array(id, critical, remind_from, overdue_from, date_reason) as json from jobs order by overdue_from";
  const rows = await selectJson<[string, number, Day, Day, Job["dateReason"] | null]>(sql, query);
  return rows.map(([id, critical, remindFrom, overdueFrom, dateReason]) => ({
    id,
    critical: !!critical,
    remindFrom,
    overdueFrom,
    dateReason: dateReason ?? undefined,
  }));
}

export async function readDueJobsById(sql: SqlDriver, ids: string[]): Promise<Map<string, DueJob>> {
  const jobs = await selectJson<DueJob>(
    sql,
    `select json_set(jobs.body, '$.assetName', cards.body ->> 'name', '$.assetType', cards.type) as json
     from jobs cross join cards on cards.id = jobs.asset_id
     where jobs.rowid in (select rowid from jobs where id in ${LIST})`,
    [JSON.stringify(ids)],
  );
  return new Map(jobs.map((job) => [job.id, job]));
}
