// Records as they are stored, whatever their kind.
import { holderIdsOf } from "@restoration/core/records/orphans";
import { isPurged, type Address, type StoredRecord } from "@restoration/core/records/record";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { LIST, selectJson } from "./sql";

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

/** The record, and all that it holds in its own asset, whether or not they are under Recently deleted. */
export async function readWithContents(
  sql: SqlDriver,
  { id, assetId, projectId }: Address,
): Promise<StoredRecord[]> {
  const naming = await selectJson<StoredRecord>(
    sql,
    `select shown as json from records where project_id is $projectId and asset_id is $assetId and instr(shown, $id)
     union all select shown from records
     where project_id in (select id from records where kind = 'project' and asset_id = $id)`,
    { projectId, assetId, id },
  );
  return naming.filter(
    (record) => !isPurged(record) && (record.id === id || holderIdsOf(record).includes(id)),
  );
}
