// The chores that are due, by place and asset.
import type { Day } from "@restoration/core/dates/day";
import type { Job } from "@restoration/core/maintenance/job";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { selectJson } from "../database/sql";
import type { AssetCard } from "../database/summaries";
import { allOf, filterParams, searchCondition, type DueFilter } from "./dueFilter";

export interface AssetChores {
  id: string;
  card: AssetCard;
  placeKey: string;
  /** Those that are due and meet the filter, most urgent first. */
  chores: Job[];
}

export interface AssetsByPlace {
  assets: AssetChores[];
  /** How many assets each place has, on every page. */
  counts: { placeKey: string; count: number }[];
}

const dueChoresOf = (filter: DueFilter): string =>
  `from jobs where ${allOf("asset_id = cards.id and not deadline and remind_from <= $today", searchCondition(filter))}`;

async function readByPlace(
  sql: SqlDriver,
  condition: string,
  filter: DueFilter,
  today: Day,
  limit: number,
): Promise<AssetsByPlace> {
  const listed = `from cards where ${allOf(condition, filter.placeKey !== null && "place_key = $placeKey")}`;
  const params = { ...filterParams(filter, today), limit };
  const counts = await selectJson<AssetsByPlace["counts"][number]>(
    sql,
    `select json_object('placeKey', place_key, 'count', count(*)) as json ${listed} group by place_key`,
    params,
  );
  if (!counts.length) return { assets: [], counts };
  const chores = `select body ${dueChoresOf(filter)} order by overdue_from, critical desc, jobs.words`;
  const assets = await selectJson<AssetChores>(
    sql,
    `select json_object('id', id, 'card', json(body), 'placeKey', place_key,
       'chores', json((select json_group_array(json(body)) from (${chores})))) as json
     from (select id ${listed} order by place_key = '', place_key, sort_name limit $limit) cross join cards using (id)`,
    params,
  );
  return { assets, counts };
}

export function readAssetsWithChoresDue(
  sql: SqlDriver,
  filter: DueFilter,
  today: Day,
  limit: number,
): Promise<AssetsByPlace> {
  const hasMatch = searchCondition(filter) && `exists (select 1 ${dueChoresOf(filter)})`;
  return readByPlace(sql, allOf("chores_from <= $today", hasMatch), filter, today, limit);
}

/** Those with nothing due as well: an asset is often laid up just after its chores are done. */
export function readSelectableAssets(
  sql: SqlDriver,
  filter: DueFilter,
  today: Day,
  limit: number,
): Promise<AssetsByPlace> {
  const search = searchCondition(filter);
  const hasMatch = search && `exists (select 1 from jobs where asset_id = cards.id and ${search})`;
  return readByPlace(sql, allOf("archived = 0", hasMatch), filter, today, limit);
}
