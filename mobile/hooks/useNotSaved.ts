import { useStore } from "zustand";
import { readLostTexts } from "../data/queries/lostTexts";
import { refusedGroups } from "../data/store/parking";
import { useRead } from "./useRecords";
import { useWorkspace } from "./useWorkspace";

export function useLostTexts(): Awaited<ReturnType<typeof readLostTexts>> {
  const { userId } = useWorkspace().store.options;
  return useRead(["lostTexts"], (sql) => readLostTexts(sql, userId)) ?? [];
}

export const useNotSavedCount = (): number =>
  useStore(useWorkspace().store.state, ({ outbox }) => refusedGroups(outbox).length) + useLostTexts().length;
