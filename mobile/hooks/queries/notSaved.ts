import type { Attachment } from "@restoration/core/attachments/attachment";
import { projectKind } from "@restoration/core/projects/project";
import { KINDS } from "@restoration/core/records/kinds";
import { lostTextKind } from "@restoration/core/sync/lostText";
import { attachmentsAddedBy } from "@restoration/core/sync/refusedWork";
import { useStore } from "zustand";
import { readLostWords, type LostWords } from "../../data/queries/lostTexts";
import { readRefusedGroups, type RefusedGroup } from "../../data/queries/refused";
import { retryRefused, discardRefused } from "../../data/database/changes";
import type { OutboxItem } from "../../data/database/outbox";
import { countRefused } from "../../data/database/parking";
import { useWorkspace } from "../useWorkspace";
import { useLiveQuery, ANY_WRITE } from "./liveQuery";

export function useLostTexts(): LostWords[] {
  const dependsOn = [lostTextKind, projectKind, ...KINDS.filter(({ longTexts }) => longTexts)];
  const { userId } = useWorkspace().db.options;
  return useLiveQuery({ key: ["lostTexts"], dependsOn, read: (sql) => readLostWords(sql, userId) }) ?? [];
}

/** Undefined until first read. */
export function useRefusedGroups(): RefusedGroup[] | undefined {
  const { db } = useWorkspace();
  return useLiveQuery({
    key: ["refused"],
    dependsOn: [ANY_WRITE],
    read: (sql) => readRefusedGroups(sql, db),
  });
}

export const useRefusedAttachments = (): Attachment[] | undefined =>
  useRefusedGroups()?.flatMap(({ ops, descriptions }) => attachmentsAddedBy(ops, descriptions));

export const useNotSavedCount = (): number =>
  useStore(useWorkspace().db.state, ({ outbox }) => countRefused(outbox)) + useLostTexts().length;

export function useRefusedActions(group: RefusedGroup): Record<"retry" | "discard", () => Promise<void>> {
  const { db } = useWorkspace();
  const changeIds = new Set(group.changeIds);
  const isInGroup = ({ change }: OutboxItem): boolean => changeIds.has(change.id);
  return { retry: () => retryRefused(db, isInGroup), discard: () => discardRefused(db, isInGroup) };
}
