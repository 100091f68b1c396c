import { albumOf, type AlbumItem } from "@restoration/core/attachments/album";
import { outsideFactsIdOf, outsideFactsIn } from "@restoration/core/projects/sharing";
import type { Parent } from "@restoration/core/records/ops";
import { withoutOrphans } from "@restoration/core/records/orphans";
import type { StoredRecord } from "@restoration/core/records/record";
import { ACCOUNT_SCOPE } from "@restoration/core/sync/contract";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { selectJson } from "../database/sql";
import { readRecords } from "../database/records";

// Spelled as the index of albums is, so that it is used.
const IN_ALBUMS = "kind in ('attachment', 'photoLink') and live";
const IS_PHOTO = "shown ->> '$.fields.place' = 'album'";

/** A link dies with its photo, and with the asset or project that holds that photo. */
async function readLinkable(
  sql: SqlDriver,
  ids: string[],
  projectId: string | null,
): Promise<StoredRecord[]> {
  const found = await readRecords(sql, [...ids, outsideFactsIdOf(projectId ?? "")]);
  const parentIds = found.flatMap(({ assetId, projectId }) => [assetId ?? "", projectId ?? ""]);
  return (
    outsideFactsIn(found)?.linkedPhotos ?? withoutOrphans([...found, ...(await readRecords(sql, parentIds))])
  );
}

export async function readAlbum(sql: SqlDriver, { assetId, projectId }: Parent): Promise<AlbumItem[]> {
  const records = await selectJson<StoredRecord>(
    sql,
    `select shown as json from records where project_id is ? and asset_id = ? and ${IN_ALBUMS}`,
    [projectId, assetId],
  );
  const linkedIds = records.flatMap(({ fields }) =>
    typeof fields.photoId === "string" ? [fields.photoId] : [],
  );
  return albumOf(records, linkedIds.length ? await readLinkable(sql, linkedIds, projectId) : []);
}

export interface AlbumSummary extends Parent {
  id: string;
  name: string;
  photos: number;
}

/** Each of the user's own assets and projects that has photos. */
export const readAlbumSummaries = (sql: SqlDriver): Promise<AlbumSummary[]> =>
  selectJson(
    sql,
    `select json_object('id', coalesce(project_id, cards.id), 'assetId', cards.id, 'projectId', project_id, 'photos', photos,
              'name', cards.body ->> 'name' || coalesce(' · ' || (project_cards.body ->> 'name'), '')) as json
     from (select project_id, asset_id, count(*) as photos from records
           where ${IN_ALBUMS} and scope = ? and ${IS_PHOTO} group by 1, 2) as album
     join cards on cards.id = album.asset_id left join project_cards on project_cards.id = project_id
     where project_id is null or project_cards.id is not null order by sort_name, project_id`,
    [ACCOUNT_SCOPE],
  );

/** The photos that count against an album's cap: pending ones too, and no links. */
export async function readPhotoCount(sql: SqlDriver, { assetId, projectId }: Parent): Promise<number> {
  const [row] = await sql.all<{ count: number }>(
    `select count(*) as count from records where project_id is ? and asset_id = ? and ${IN_ALBUMS} and ${IS_PHOTO}`,
    [projectId, assetId],
  );
  return row?.count ?? 0;
}

/** The photos that other people's projects link to, whose records this phone is never sent. */
export async function readSharedLinkedPhotos(sql: SqlDriver): Promise<StoredRecord[]> {
  const shared = await sql.all<{ id: string }>("select id from project_cards where body ->> 'isShared'", []);
  const facts = await readRecords(
    sql,
    shared.map(({ id }) => outsideFactsIdOf(id)),
  );
  return facts.flatMap((record) => outsideFactsIn([record])?.linkedPhotos ?? []);
}
