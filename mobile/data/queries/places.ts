// The places where the active assets are kept.
import type { SqlDriver } from "../../services/database/sqlDriver";
import { selectJson } from "../database/sql";

/** Both are empty for the assets that have no place. */
export interface Place {
  key: string;
  name: string;
}

/** By name, and no place last. It steps through the index from place to place, and not from asset to asset. */
export const readPlaces = (sql: SqlDriver): Promise<Place[]> =>
  selectJson(
    sql,
    `with recursive places(key) as (
       select min(place_key) from cards where archived = 0
       union all
       select (select min(place_key) from cards where archived = 0 and place_key > key) from places where key is not null)
     select json_object('key', key, 'name', (
       select trim(coalesce(body ->> 'keptAt', '')) from cards where archived = 0 and place_key = key order by sort_name limit 1
     )) as json from places where key is not null order by key = '', key`,
  );
