import type { Attachment } from "@restoration/core/attachments/attachment";
import { attachmentsAddedBy } from "@restoration/core/sync/refusedWork";
import { useStore } from "zustand";
import { readLostWords, type LostWords } from "../data/queries/lostTexts";
import { readRefusedGroups, type RefusedGroup } from "../data/queries/refused";
import { countRefused } from "../data/store/parking";
import { useRead } from "./useRecords";
import { useWorkspace } from "./useWorkspace";

export function useLostTexts(): LostWords[] {
  const { userId } = useWorkspace().store.options;
  return useRead(["lostTexts"], (sql) => readLostWords(sql, userId)) ?? [];
}

/** Undefined until first read. */
export function useRefusedGroups(): RefusedGroup[] | undefined {
  const { store } = useWorkspace();
  return useRead(["refused"], (sql) => readRefusedGroups(sql, store));
}

export const useRefusedAttachments = (): Attachment[] | undefined =>
  useRefusedGroups()?.flatMap(({ ops, descriptions }) => attachmentsAddedBy(ops, descriptions));

export const useNotSavedCount = (): number =>
  useStore(useWorkspace().store.state, ({ outbox }) => countRefused(outbox)) + useLostTexts().length;
