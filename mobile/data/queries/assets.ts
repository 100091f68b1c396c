// Whole assets, read from their records.
import { assetKind, type Asset, type AssetType } from "@restoration/core/assets/asset";
import { assetDetailsOf, type AssetDetails } from "@restoration/core/assets/assetDetails";
import { itemsOf } from "@restoration/core/records/kind";
import type { StoredRecord } from "@restoration/core/records/record";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { selectJson } from "../database/sql";

/** The live records of an asset's live projects, with the vendors that they name. */
export const readProjectRecordsOf = (sql: SqlDriver, assetId: string): Promise<StoredRecord[]> =>
  selectJson(
    sql,
    `with own as (select shown from records where live and project_id in (select id from project_cards where asset_id = ?))
     select shown as json from own
     union all select shown from records where live and id in (select shown ->> '$.fields.vendorId' from own)`,
    [assetId],
  );

export async function readActiveAssetsOfType(sql: SqlDriver, type: AssetType): Promise<AssetDetails[]> {
  const groups = await selectJson<StoredRecord[]>(
    sql,
    `select (select json_group_array(json(shown)) from records where project_id is null and asset_id = cards.id and live) as json
     from cards where archived = 0 and type = ? order by sort_name`,
    [type],
  );
  return groups.flatMap((records) => assetDetailsOf(records) ?? []);
}

/** Every asset, archived ones too, by name. */
export const readAssets = async (sql: SqlDriver): Promise<Asset[]> =>
  itemsOf(
    assetKind,
    await selectJson<StoredRecord>(
      sql,
      "select shown as json from cards join records using (id) order by sort_name",
    ),
  );

export const readAssetNames = (sql: SqlDriver): Promise<Pick<Asset, "id" | "name" | "type">[]> =>
  selectJson(
    sql,
    "select json_object('id', id, 'name', body ->> 'name', 'type', type) as json from cards order by archived, sort_name",
  );

export const readInsurers = (sql: SqlDriver): Promise<string[]> =>
  selectJson(
    sql,
    `select distinct shown -> '$.fields.insurer' as json from cards join records using (id) where json != '""' order by json`,
  );

/** The active assets by name, each with only its valuations, ratings, readings and photos. */
export async function readValuedAssets(sql: SqlDriver): Promise<AssetDetails[]> {
  const groups = await selectJson<StoredRecord[]>(
    sql,
    `select (select json_group_array(json(shown)) from records where project_id is null and asset_id = cards.id and live
               and (kind in ('asset', 'meter') or shown ->> '$.fields.place' = 'album'
                 or shown ->> '$.fields.type' in ('valuation', 'condition') or shown -> '$.fields.readings' is not null)) as json
     from cards where archived = 0 order by sort_name`,
  );
  return groups.flatMap((records) => assetDetailsOf(records) ?? []);
}
