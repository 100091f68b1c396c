import { useStore } from "zustand";
import { readLostWords, type LostWords } from "../data/queries/lostTexts";
import { refusedGroups } from "../data/store/parking";
import { useRead } from "./useRecords";
import { useWorkspace } from "./useWorkspace";

export function useLostTexts(): LostWords[] {
  const { userId } = useWorkspace().store.options;
  return useRead(["lostTexts"], (sql) => readLostWords(sql, userId)) ?? [];
}

export const useNotSavedCount = (): number =>
  useStore(useWorkspace().store.state, ({ outbox }) => refusedGroups(outbox).length) + useLostTexts().length;
