import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import {
  dateConflictsFrom,
  followLogbook,
  type DateConflict,
} from "@restoration/core/maintenance/dueChanges";
import { useCallback } from "react";
import { formatDay } from "../utils/format";
import { ask } from "./prompts";
import { useCommit } from "./useCommit";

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
export function useAskWhichDate(): (details: AssetDetails, entryId: string) => Promise<AssetDetails> {
  const commit = useCommit();
  return useCallback(
    async (details, entryId) => {
      let current = details;
      for (const conflict of dateConflictsFrom(details, entryId)) {
        if (!(await prefersLogbook(conflict))) continue;
        const { assets } = await commit(() => followLogbook(conflict.activity));
        current = assets.get(details.asset.id) ?? current;
      }
      return current;
    },
    [commit],
  );
}
