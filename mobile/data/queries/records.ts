// Records as they are stored, whatever their kind.
import type { StoredRecord } from "@restoration/core/records/record";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { LIST, selectJson } from "../store/sql";

const PAGE = 5000;

export const readRecords = (sql: SqlDriver, ids: string[]): Promise<StoredRecord[]> =>
  selectJson(sql, `select shown as json from records where live and id in ${LIST}`, [JSON.stringify(ids)]);

/** Read in pages, since a whole collection as one text could be more than a phone can hold twice. */
export async function readAllRecords(sql: SqlDriver): Promise<StoredRecord[]> {
  const pages: StoredRecord[][] = [];
  const query = `select shown as json from records where live and id > ? order by id limit ${PAGE}`;
  for (let last: string | undefined = ""; last !== undefined; last = pages.at(-1)?.[PAGE - 1]?.id) {
    pages.push(await selectJson(sql, query, [last]));
  }
  return pages.flat();
}
