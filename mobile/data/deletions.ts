// Deleting with a way back: restoring, and noticing what other phones have deleted.
import { ASSET_QUOTA, assetKind } from "@restoration/core/assets/asset";
import { restore } from "@restoration/core/records/ops";
import type { Address } from "@restoration/core/records/record";
import { requiredIdsOf, restoreArchived, tookUnseenWork } from "@restoration/core/sync/deletion";
import { lostTextKind } from "@restoration/core/sync/lostText";
import { deviceOf } from "@restoration/core/sync/stamp";
import { hasRoomForAsset } from "./assetRoom";
import { readDeletedRecords } from "./queries/deleted";
import { enqueue } from "./database/changes";
import { readWithContents } from "./database/records";
import type { LocalDatabase, SyncState } from "./database/localDatabase";

/** Brings a record back, with any vendor or component that it needs. Answers whether it had to be archived. */
export async function restoreRecord(db: LocalDatabase, address: Address): Promise<{ isArchived: boolean }> {
  const records = await db.use((sql) => readWithContents(sql, address));
  const record = records.find(({ id }) => id === address.id);
  const requiredIds = new Set(requiredIdsOf(records.filter((each) => each === record || !each.deleted)));
  const required = (await db.use(readDeletedRecords)).filter((deleted) => requiredIds.has(deleted.record.id));

  const takesRoom =
    record?.kind === assetKind.name && !!record.deleted && assetKind.quota?.(record) === ASSET_QUOTA;
  const isArchived = takesRoom && !(await hasRoomForAsset(db));
  await enqueue(db, [
    ...required.map((deleted) => [restore(deleted.record)]),
    isArchived ? restoreArchived(record) : [restore(address)],
  ]);
  return { isArchived };
}

/** Looks once at each deletion from another phone, for work of this phone's that it took along unseen. */
export const noticeDeletions = (db: LocalDatabase): Promise<void> =>
  db.transact(async ({ syncState }, sql) => {
    const deletions: SyncState["deletions"] = {};
    for (const { record } of await readDeletedRecords(sql)) {
      const { stamp } = record.deletion;
      if (deviceOf(stamp) === syncState.device || record.kind === lostTextKind.name) continue;
      const known = syncState.deletions[record.id];
      if (known?.stamp === stamp) deletions[record.id] = known;
      else {
        const tookWork = tookUnseenWork(
          record.deletion,
          await readWithContents(sql, record),
          syncState.device,
        );
        deletions[record.id] = { stamp, tookWork, isUnread: tookWork };
      }
    }
    return { syncState: { ...syncState, deletions } };
  });

export const markDeletionsRead = (db: LocalDatabase): Promise<void> =>
  db.transact(({ syncState }) => {
    const read = Object.entries(syncState.deletions).map(([id, noticed]) => [
      id,
      { ...noticed, isUnread: false },
    ]);
    return { syncState: { ...syncState, deletions: Object.fromEntries(read) } };
  });
