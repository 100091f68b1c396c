// Deleting with a way back: restoring, and noticing what other phones have deleted.
import { ASSET_QUOTA, assetKind } from "@restoration/core/assets/asset";
import { hasRoom } from "@restoration/core/plans/plan";
import { restore } from "@restoration/core/records/ops";
import type { Address } from "@restoration/core/records/record";
import { requiredIdsOf, restoreArchived, tookUnseenWork } from "@restoration/core/sync/deletion";
import { lostTextKind } from "@restoration/core/sync/lostText";
import { deviceOf } from "@restoration/core/sync/stamp";
import { readActiveCount } from "./queries/collection";
import { readDeletedRecords } from "./queries/deleted";
import { enqueue } from "./store/changes";
import { readWithContents } from "./store/records";
import type { RecordStore, SyncMemory } from "./store/recordStore";

/** Brings a record back, with any vendor or component that it needs. Answers whether it had to be archived. */
export async function restoreRecord(store: RecordStore, address: Address): Promise<{ isArchived: boolean }> {
  const records = await store.use((sql) => readWithContents(sql, address));
  const record = records.find(({ id }) => id === address.id);
  const requiredIds = new Set(requiredIdsOf(records.filter((each) => each === record || !each.deleted)));
  const required = (await store.use(readDeletedRecords)).filter((deleted) =>
    requiredIds.has(deleted.record.id),
  );

  const { assetLimit } = store.state.getState().memory.subscription;
  const takesRoom =
    record?.kind === assetKind.name && !!record.deleted && assetKind.quota?.(record) === ASSET_QUOTA;
  const isArchived = takesRoom && !hasRoom(assetLimit, await store.use(readActiveCount));
  await enqueue(store, [
    ...required.map((deleted) => [restore(deleted.record)]),
    isArchived ? restoreArchived(record) : [restore(address)],
  ]);
  return { isArchived };
}

/** Looks once at each deletion from another phone, for work of this phone's that it took along unseen. */
export const noticeDeletions = (store: RecordStore): Promise<void> =>
  store.transact(async ({ memory }, sql) => {
    const deletions: SyncMemory["deletions"] = {};
    for (const { record } of await readDeletedRecords(sql)) {
      const { stamp } = record.deletion;
      if (deviceOf(stamp) === memory.device || record.kind === lostTextKind.name) continue;
      const known = memory.deletions[record.id];
      if (known?.stamp === stamp) deletions[record.id] = known;
      else {
        const tookWork = tookUnseenWork(record.deletion, await readWithContents(sql, record), memory.device);
        deletions[record.id] = { stamp, tookWork, isUnread: tookWork };
      }
    }
    return { memory: { ...memory, deletions } };
  });

export const markDeletionsRead = (store: RecordStore): Promise<void> =>
  store.transact(({ memory }) => {
    const read = Object.entries(memory.deletions).map(([id, noticed]) => [
      id,
      { ...noticed, isUnread: false },
    ]);
    return { memory: { ...memory, deletions: Object.fromEntries(read) } };
  });
