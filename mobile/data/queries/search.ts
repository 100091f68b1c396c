// The SQL of a search through the collection, and of the lines that say why each asset was found.
import type { StoredRecord } from "@restoration/core/records/record";
import type { SearchTerm } from "@restoration/core/search/searchText";
import { CARD_LINE } from "../database/searchLines";

const MOST_HITS = 6;

export interface SearchHits {
  /** The records that have the most of what the card does not show, newest first. */
  records: StoredRecord[];
  /** How many entries, and how many pages of papers, have all of it. */
  entries: number;
  pages: number;
  /** For each term, whether the card shows it. */
  isOnCard: number[];
}

/** The line's record is in sight: neither its project nor what it is attached to has been deleted. */
const IS_IN_SIGHT = `(coalesce(search.project_id, holder_id) is null
  or not exists (select 1 from records where id in (search.project_id, holder_id) and not live))`;

export interface SearchSql {
  /** A condition on `cards`. */
  isFound: string;
  /** What `hits` needs of each row of `page`. In `hits` itself they would be worked out again for each line. */
  pageColumns: string[];
  /** The `SearchHits` of `page.id`. */
  hits: string;
  params: Record<string, string>;
}

export function searchSqlOf(terms: SearchTerm[]): SearchSql {
  const params: Record<string, string> = {};
  const has = (column: string, form: string): string => {
    const name = `form${Object.keys(params).length}`;
    params[name] = form;
    return `instr(${column}, $${name}) > 0`;
  };
  const tests = terms.map(({ inWords, inIdentifiers }) => {
    const forms = [...inWords.map((form) => has("words", form)), has("identifiers", inIdentifiers)];
    return `(${forms.join(" or ")})`;
  });
  const onCard = tests.map((_, index) => `page.on_card_${index}`);
  const score = tests.map((test, index) => `(not ${onCard[index]} and ${test})`).join(" + ");
  const hasAll = tests.map((test, index) => `(${onCard[index]} or ${test})`).join(" and ");
  const own = `search.asset_id = page.id and not (${onCard.join(" and ")})`;
  return {
    params,
    pageColumns: tests.map(
      (test, index) =>
        `(select ${test} from search where asset_id = cards.id and id = '${CARD_LINE}') as on_card_${index}`,
    ),
    isFound: tests
      .map((test) => `exists (select 1 from search where asset_id = cards.id and ${test} and ${IS_IN_SIGHT})`)
      .join(" and "),
    hits: `json_object(
      'isOnCard', json_array(${onCard.join()}),
      'entries', (select count(*) from search where ${own} and kind = 'entry' and ${hasAll}),
      'pages', (select count(*) from search where ${own} and kind = 'paper' and ${hasAll} and ${IS_IN_SIGHT}),
      'records', json((select json_group_array(json((select shown from records where id = hit.id))) from (
        select id, ${score} as score from search where ${own} and score and ${IS_IN_SIGHT}
        order by score desc, kind in ('entry', 'paper', 'photo'), day desc limit ${MOST_HITS}) as hit)))`,
  };
}
