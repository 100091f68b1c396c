// What Due is narrowed to, as SQL.
import type { Day } from "@restoration/core/dates/day";
import { foldedWords } from "@restoration/core/text/fold";
import type { SqlValue } from "../../services/database/sqlDriver";

export interface DueFilter {
  search: string;
  /** Null is everywhere. */
  placeKey: string | null;
  criticalOnly: boolean;
}

export const NO_FILTER: DueFilter = { search: "", placeKey: null, criticalOnly: false };

/** As a `limit`. */
export const EVERY_ROW = -1;

const HAS_EVERY_WORD = `not exists (select 1 from json_each($words) where not instr(jobs.words, value)
  and not instr((select words from cards where cards.id = jobs.asset_id), value))`;
const IS_AT_PLACE = "asset_id in (select id from cards where archived = 0 and place_key = $placeKey)";

export const allOf = (...conditions: (string | false)[]): string => conditions.filter(Boolean).join(" and ");

/** A condition on `jobs`, whatever their place. Empty if every job meets it. */
export const searchCondition = ({ search, criticalOnly }: DueFilter): string =>
  allOf(criticalOnly && "critical", foldedWords(search).length > 0 && HAS_EVERY_WORD);

export const filterCondition = (filter: DueFilter): string =>
  allOf(filter.placeKey !== null && IS_AT_PLACE, searchCondition(filter));

export const filterParams = ({ search, placeKey }: DueFilter, today: Day): Record<string, SqlValue> => ({
  today,
  placeKey,
  words: JSON.stringify(foldedWords(search)),
});
