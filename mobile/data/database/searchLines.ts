// What the Collection's search reads: a line for each record, so that a write costs only the records that it changes.
import { sortOf } from "@restoration/core/attachments/attachment";
import type { Address, StoredRecord } from "@restoration/core/records/record";
import { isSearchedKind, searchedFieldsOf, searchSourceOf } from "@restoration/core/search/searchFields";
import { searchTextOf } from "@restoration/core/search/searchText";
import type { SqlDriver, SqlValue } from "../../services/database/sqlDriver";
import { replaceRows } from "./sql";

/** The id and the kind of the line that holds what an asset's card shows. */
export const CARD_LINE = "card";

export const cardLineOf = (assetId: string, prose: string[]): Record<string, SqlValue> => ({
  asset_id: assetId,
  id: CARD_LINE,
  kind: CARD_LINE,
  ...searchTextOf({ prose }),
});

const lineOf = (record: StoredRecord): Record<string, SqlValue> => ({
  asset_id: record.assetId,
  id: record.id,
  kind: sortOf(record),
  day: (record.fields.date as string | undefined) ?? null,
  project_id: record.projectId,
  holder_id: (record.fields.holderId as string | undefined) ?? null,
  ...searchTextOf(searchSourceOf(searchedFieldsOf(record))),
});

const isSearched = ({ assetId, kind }: Address): boolean => !!assetId && isSearchedKind(kind);

export async function writeSearchLines(
  sql: SqlDriver,
  live: StoredRecord[],
  gone: Address[] = [],
): Promise<void> {
  const goneKeys = gone.filter(isSearched).map(({ assetId, id }) => [assetId, id]);
  if (goneKeys.length) {
    const keys = "(select value ->> 0, value ->> 1 from json_each(?))";
    await sql.run(`delete from search where (asset_id, id) in ${keys}`, [JSON.stringify(goneKeys)]);
  }
  const lines = live.filter(isSearched).map(lineOf);
  await replaceRows(sql, "search", lines);
}
