// What an import compares a sheet with.
import { assetDetailsOf, type AssetDetails } from "@restoration/core/assets/assetDetails";
import type { StoredRecord } from "@restoration/core/records/record";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { selectJson } from "../database/sql";

/** Every asset by name, archived ones too, without its photos and papers. */
export async function readWholeCollection(sql: SqlDriver): Promise<AssetDetails[]> {
  const groups = await selectJson<StoredRecord[]>(
    sql,
    `select (select json_group_array(json(shown)) from records
             where project_id is null and asset_id = cards.id and live and kind != 'attachment') as json
     from cards order by archived, sort_name`,
  );
  return groups.flatMap((records) => assetDetailsOf(records) ?? []);
}
