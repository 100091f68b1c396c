// What screens show of the sync, and ask of it.
import { useStore } from "zustand";
import { readUploads } from "../data/files/uploadQueue";
import { waitingIn } from "../data/database/outbox";
import { useWorkspace } from "./useWorkspace";

export const useSyncFailure = (): unknown => useStore(useWorkspace().syncStatus, ({ failure }) => failure);

/** False until a new phone has fetched every record. */
export const useIsInitialSyncDone = (): boolean =>
  useStore(useWorkspace().db.state, ({ syncState }) => syncState.isInitialSyncDone);

export const useHasPausedProject = (): boolean =>
  useStore(useWorkspace().db.state, ({ syncState }) => syncState.paused.length > 0);

/** Counted only while `isStalled`, so that an ordinary sync draws nothing. Files count once no record waits. */
export function useWaitingCount(isStalled: boolean): number {
  const { db, attachmentFiles } = useWorkspace();
  const changes = useStore(db.state, ({ outbox }) => (isStalled ? waitingIn(outbox).length : 0));
  const files = useStore(attachmentFiles.uploads, (uploads) => (isStalled ? uploads.length : 0));
  return changes || files;
}

/** All that signing out would lose, counted after any write that is still under way. */
export function useReadUnsentCount(): () => Promise<number> {
  const { db } = useWorkspace();
  return () => db.use(async (sql) => db.state.getState().outbox.length + (await readUploads(sql)).length);
}

export function useSyncNow(): () => Promise<void> {
  const { sync } = useWorkspace();
  return () => sync.run();
}

export function useServerTime(): number {
  const { options, state } = useWorkspace().db;
  return options.now() + state.getState().syncState.clockOffset;
}
