// The Collection screen's list and totals.
import type { AssetType } from "@restoration/core/assets/asset";
import type { Day } from "@restoration/core/dates/day";
import type { Job } from "@restoration/core/maintenance/job";
import { totalsByCurrency, type Money } from "@restoration/core/money/money";
import type { SearchTerm } from "@restoration/core/search/searchText";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { selectJson } from "../database/sql";
import type { AssetCard } from "../database/summaries";
import { searchSqlOf, type SearchHits } from "./search";
import { SORT_DAY } from "./sortDay";

const ORDERS = {
  name: "sort_name",
  nextDue: "next_due nulls last, sort_name",
  year: "year nulls last, sort_name",
  // Amounts in different currencies cannot be compared, so each currency is kept together.
  value: "currency is not $currency, currency nulls last, value desc, sort_name",
};
export type CollectionSort = keyof typeof ORDERS;

export interface CollectionFilter {
  terms: SearchTerm[];
  show: AssetType | "all" | "archived";
  sort: CollectionSort;
  /** Sorts first among values. */
  currency: string;
}

export interface CollectionRow {
  card: AssetCard;
  /** Its most urgent job. */
  next: Job | null;
  hits: SearchHits | null;
}

const MOST_URGENT_JOB = `select body from jobs where asset_id = page.id
  order by overdue_from > $today, remind_from > $today, ${SORT_DAY}, critical desc limit 1`;

export function readCollection(
  sql: SqlDriver,
  filter: CollectionFilter,
  today: Day,
  limit: number,
): Promise<CollectionRow[]> {
  const { show, sort, currency, terms } = filter;
  const search = terms.length ? searchSqlOf(terms) : null;
  // A search looks in the archive too: whoever types a chassis number wants it found.
  const byArchive = show === "archived" ? "archived = 1" : !search && "archived = 0";
  const conditions = [byArchive, "$show in ('all', 'archived', type)", search?.isFound].filter(Boolean);
  return selectJson(
    sql,
    `with page as materialized (
       select ${["id", "body", ...(search?.pageColumns ?? [])].join()} from cards where ${conditions.join(" and ")}
       order by archived, ${ORDERS[sort]} limit $limit)
     select json_object('card', json(body), 'next', json((${MOST_URGENT_JOB})), 'hits', ${search?.hits ?? "null"}) as json
     from page`,
    { today, limit, show, currency, ...search?.params },
  );
}

/** How many assets a search finds that the filter leaves out. */
export async function readHiddenCount(sql: SqlDriver, { show, terms }: CollectionFilter): Promise<number> {
  if (show === "all" || !terms.length) return 0;
  const { isFound, params } = searchSqlOf(terms);
  const [count = 0] = await selectJson<number>(
    sql,
    `select count(*) as json from cards where not (type = $show or (archived and $show = 'archived')) and ${isFound}`,
    { show, ...params },
  );
  return count;
}

export interface CollectionGroup {
  show: CollectionFilter["show"];
  count: number;
  totals: Money[];
}

/** How many assets there are, and what they are worth: in all, of each type, and in the archive. */
export async function readCollectionGroups(sql: SqlDriver): Promise<CollectionGroup[]> {
  const rows = await sql.all<{
    archived: number;
    type: AssetType;
    currency: string | null;
    count: number;
    hundredths: number;
  }>(
    "select archived, type, currency, count(*) as count, total(value) as hundredths from cards group by 1, 2, 3",
    [],
  );
  const group = (show: CollectionGroup["show"], members: typeof rows): CollectionGroup => ({
    show,
    count: members.reduce((sum, { count }) => sum + count, 0),
    totals: totalsByCurrency(
      members.flatMap(({ currency, hundredths }) => (currency ? [{ currency, hundredths }] : [])),
    ),
  });
  const active = rows.filter(({ archived }) => !archived);
  return [
    group("all", active),
    ...[...new Set(active.map(({ type }) => type))].map((type) =>
      group(
        type,
        active.filter((row) => row.type === type),
      ),
    ),
    group(
      "archived",
      rows.filter(({ archived }) => archived),
    ),
  ];
}

/** The assets that count against the plan. */
export const readActiveCount = async (sql: SqlDriver): Promise<number> =>
  (await readCollectionGroups(sql))[0]?.count ?? 0;
