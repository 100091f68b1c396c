// What is under Recently deleted, and what goes with a record when it is deleted.
import { holderIdsOf } from "@restoration/core/records/orphans";
import type { Address, Deletion, StoredRecord } from "@restoration/core/records/record";
import { isOwnDeletion } from "@restoration/core/sync/access";
import { ACCOUNT_SCOPE } from "@restoration/core/sync/contract";
import { lostTextKind } from "@restoration/core/sync/lostText";
import { compareText } from "@restoration/core/text/fold";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { readRecords, readWithContents } from "../database/records";
import { LIST, selectJson } from "../database/sql";

export interface DeletedRecord {
  record: StoredRecord & { deletion: Deletion };
  scope: string;
}

export interface DeletedItem extends DeletedRecord {
  /** The names of its asset and its project. */
  places: string[];
}

export const readDeletedRecords = (sql: SqlDriver): Promise<DeletedRecord[]> =>
  selectJson(
    sql,
    `select json_object('record', json(shown), 'scope', scope) as json from records indexed by recently_deleted
     where not live and shown ->> 'deletion' is not null`,
  );

/** Newest first. What was deleted from within something that is now deleted too is listed once that is restored. */
export async function readRecentlyDeleted(sql: SqlDriver, userId: string): Promise<DeletedItem[]> {
  const deleted = (await readDeletedRecords(sql)).filter(
    ({ record, scope }) =>
      record.kind !== lostTextKind.name && (scope === ACCOUNT_SCOPE || isOwnDeletion(record, userId)),
  );
  const holders = await readRecords(
    sql,
    deleted.flatMap(({ record }) => holderIdsOf(record)),
  );
  const live = new Map(holders.map((holder) => [holder.id, holder]));
  const items = deleted.flatMap(({ record, scope }) => {
    // A contributor is never sent the asset.
    const holderIds = holderIdsOf(record).filter((id) => scope === ACCOUNT_SCOPE || id !== record.assetId);
    if (!holderIds.every((id) => live.has(id))) return [];
    const parentIds = holderIds.filter((id) => id === record.assetId || id === record.projectId);
    return [{ record, scope, places: parentIds.map((id) => String(live.get(id)?.fields.name)) }];
  });
  return items.sort((a, b) => compareText(b.record.deletion.stamp, a.record.deletion.stamp));
}

/** What disappears with this record and comes back with it, links to its photos too. */
export async function readContents(sql: SqlDriver, address: Address): Promise<StoredRecord[]> {
  const all = await readWithContents(sql, address);
  const deletedIds = new Set(
    all.filter(({ id, deleted }) => deleted && id !== address.id).map(({ id }) => id),
  );
  const inSight = all.filter(
    (record) => ![record.id, ...holderIdsOf(record)].some((id) => deletedIds.has(id)),
  );
  const photoIds = inSight.filter(({ fields }) => fields.place === "album").map(({ id }) => id);
  const links = photoIds.length
    ? await selectJson<StoredRecord>(
        sql,
        `select shown as json from records indexed by albums
         where kind in ('attachment', 'photoLink') and live and shown ->> '$.fields.photoId' in ${LIST}`,
        [JSON.stringify(photoIds)],
      )
    : [];
  const byId = new Map([...inSight, ...links].map((record) => [record.id, record]));
  byId.delete(address.id);
  return [...byId.values()];
}
