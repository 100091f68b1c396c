// Walks through every asset or project, in batches that are each too small to hold up the screen.
import type { SqlDriver } from "../../services/database/sqlDriver";
import { selectJson } from "./sql";

const RECORDS_PER_BATCH = 400;

const LATER_PARENTS = {
  asset: "select asset_id as id from records where project_id is null and asset_id > ? order by asset_id",
  project: "select project_id as id from records where project_id > ? order by project_id",
};
export type ParentKind = keyof typeof LATER_PARENTS;

/** The ids that follow `after`, in order. Empty at the end. */
export async function nextParentIds(sql: SqlDriver, kind: ParentKind, after: string): Promise<string[]> {
  const query = `select distinct json_quote(id) as json from (${LATER_PARENTS[kind]} limit ${RECORDS_PER_BATCH})`;
  const ids = await selectJson<string>(sql, query, [after]);
  return ids.sort();
}
