import { t } from "@lingui/core/macro";
import { KINDS } from "@restoration/core/records/kinds";
import type { Address, StoredRecord } from "@restoration/core/records/record";
import { useEffect } from "react";
import { useStore } from "zustand";
import { markDeletionsRead, restoreRecord } from "../data/deletions";
import { readRecentlyDeleted, readContents, type DeletedItem } from "../data/queries/deleted";
import { excerptOf } from "../utils/format";
import { kindLabel, recordTitle } from "../utils/recordWords";
import { ask, attempt } from "./prompts";
import { useLiveQuery } from "./queries/liveQuery";
import { describeContents } from "./useDelete";
import { useWorkspace } from "./useWorkspace";

const TITLE_LENGTH = 60;

export function useRecentlyDeleted(): DeletedItem[] | undefined {
  const { userId } = useWorkspace().db.options;
  return useLiveQuery({
    key: ["recentlyDeleted"],
    dependsOn: KINDS,
    read: (sql) => readRecentlyDeleted(sql, userId),
  });
}

export const useContents = (record: Address): StoredRecord[] =>
  useLiveQuery({
    key: ["contents", record.id],
    dependsOn: KINDS,
    read: (sql) => readContents(sql, record),
  }) ?? [];

export const useHasUnreadDeletion = (): boolean =>
  useStore(useWorkspace().db.state, ({ syncState }) =>
    Object.values(syncState.deletions).some(({ isUnread }) => isUnread),
  );

/** The records whose deletion on another phone took work of this phone's. They count as read once this is drawn. */
export function useDeletedWithWork(): string[] {
  const { db } = useWorkspace();
  const hasUnread = useHasUnreadDeletion();
  useEffect(() => {
    if (hasUnread) void attempt(() => markDeletionsRead(db));
  }, [hasUnread, db]);
  const deletions = useStore(db.state, ({ syncState }) => syncState.deletions);
  return Object.keys(deletions).filter((id) => deletions[id]?.tookWork);
}

export function useRestore(): (record: Address) => ReturnType<typeof restoreRecord> {
  const { db } = useWorkspace();
  return (record) => restoreRecord(db, record);
}

/** Asks, and then deletes for good. */
export function usePurge(): (item: DeletedItem) => Promise<void> {
  const workspace = useWorkspace();
  return (item) => {
    const name = excerptOf(recordTitle(item.record) || kindLabel(item.record), TITLE_LENGTH);
    return workspace.purge(item, async () =>
      ask({
        title: t`Delete “${name}” for good?`,
        message: `${await describeContents(workspace.db, [item.record])} ${t`This cannot be undone.`}`.trim(),
        action: t`Delete for good`,
      }),
    );
  };
}
