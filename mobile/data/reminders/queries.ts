// What planning and wording the notifications read.
import type { AssetType } from "@restoration/core/assets/asset";
import type { Day } from "@restoration/core/dates/day";
import type { Job } from "@restoration/core/maintenance/job";
import type { Nameable } from "@restoration/core/reminders/namedJobs";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { LIST, selectJson } from "../database/sql";

export type JobOutline = Nameable & Pick<Job, "assetId">;

type OutlineRow = [string, string, number, number, Day, Day, Job["dateReason"] | null, string];

/** Every open job, from the index alone. A job has no likeness until its row is rebuilt after an upgrade. */
export async function readRemindables(sql: SqlDriver): Promise<JobOutline[]> {
  const rows = await selectJson<OutlineRow>(
    sql,
    `select json_array(id, asset_id, critical, deadline, remind_from, overdue_from, date_reason, coalesce(likeness, id)) as json
     from jobs order by overdue_from`,
  );
  return rows.map(([id, assetId, critical, deadline, remindFrom, overdueFrom, dateReason, likeness]) => ({
    id,
    assetId,
    critical: !!critical,
    isDeadline: !!deadline,
    remindFrom,
    overdueFrom,
    dateReason: dateReason ?? undefined,
    likeness,
  }));
}

export async function readJobsById(
  sql: SqlDriver,
  ids: string[],
): Promise<Map<string, Job & { assetName: string }>> {
  const jobs = await selectJson<Job & { assetName: string }>(
    sql,
    `select json_set(jobs.body, '$.assetName', cards.body ->> 'name') as json
     from jobs cross join cards on cards.id = jobs.asset_id
     where jobs.rowid in (select rowid from jobs where id in ${LIST})`,
    [JSON.stringify(ids)],
  );
  return new Map(jobs.map((job) => [job.id, job]));
}

export const readAssetTypes = async (sql: SqlDriver): Promise<Map<string, AssetType>> =>
  new Map(await selectJson<[string, AssetType]>(sql, "select json_array(id, type) as json from cards"));
