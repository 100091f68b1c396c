import { t } from "@lingui/core/macro";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import {
  dateConflictsFrom,
  followLogbook,
  type DateConflict,
} from "@restoration/core/maintenance/dueChanges";
import { useCallback } from "react";
import { readAssetFile } from "../data/queries/assets";
import { commit } from "../data/store/changes";
import { formatDay } from "../utils/format";
import { ask } from "./prompts";
import { useWorkspace } from "./useWorkspace";

function prefersLogbook({ activity: { title }, ownersDue, logbookDue }: DateConflict): Promise<boolean> {
  const [yours, counted] = [formatDay(ownersDue), formatDay(logbookDue)];
  return ask({
    title: t`When is “${title}” due?`,
    message: t`You set it for ${yours}. Counted from this work, it is due on ${counted}.`,
    action: t`Change to ${counted}`,
    tone: "default",
    cancelLabel: t`Keep ${yours}`,
  });
}

/** Asks about each date of the owner's that a saved entry disagrees with. Resolves to the asset as it then is. */
export function useAskWhichDate(): (assetId: string, entryId: string) => Promise<AssetFile | null> {
  const { store } = useWorkspace();
  return useCallback(
    async (assetId, entryId) => {
      const readFile = (): Promise<AssetFile | null> => store.use((sql) => readAssetFile(sql, assetId));
      const file = await readFile();
      const conflicts = file ? dateConflictsFrom(file, entryId) : [];
      for (const conflict of conflicts) {
        if (await prefersLogbook(conflict)) await commit(store, [followLogbook(conflict.activity)]);
      }
      return conflicts.length ? readFile() : file;
    },
    [store],
  );
}
