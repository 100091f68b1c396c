import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import type { Day } from "@restoration/core/dates/day";
import { markDone } from "@restoration/core/maintenance/activityChanges";
import { jobOf, type Job } from "@restoration/core/maintenance/job";
import { remove } from "@restoration/core/records/ops";
import * as Haptics from "expo-haptics";
import { useCallback } from "react";
import { commit, ruleContextOf } from "../data/store/changes";
import { formatNearDay } from "../utils/format";
import { showToast } from "./prompts";
import { useAskWhichDate } from "./useAskWhichDate";
import { useWorkspace } from "./useWorkspace";

function doneWords(file: AssetFile, { id, title }: Job, today: Day): string {
  const { name } = file.asset;
  const activity = file.activities.find((each) => each.id === id);
  const next = activity && jobOf(file, activity);
  const date = next && !next.closed && formatNearDay(next.due, today);
  return date ? t`${name}: ${title} done. Next on ${date}` : t`${name}: ${title} done.`;
}

/** Logs jobs as done today, and offers to take it back. A renewal first asks for its new expiry. */
export function useMarkDone(): (jobs: Job[]) => Promise<void> {
  const { store } = useWorkspace();
  const navigation = useNavigation();
  const askWhichDate = useAskWhichDate();
  return useCallback(
    async (jobs) => {
      const only = jobs.length === 1 ? jobs[0] : undefined;
      if (only?.renewal)
        return navigation.navigate("Renew", { assetId: only.assetId, renewal: only.renewal });
      const context = ruleContextOf(store);
      const entries = jobs.map((job) => markDone(context, job));
      await commit(
        store,
        entries.map((entry) => [entry]),
      );
      Haptics.notificationAsync().catch(() => undefined);

      const removals = entries.map((entry) => [remove(entry)]);
      const undo = { label: t`Undo`, onPress: () => commit(store, removals) };
      const entryId = entries[0]?.id;
      if (!only || !entryId)
        return showToast(plural(jobs.length, { one: "# job done.", other: "# jobs done." }), [undo]);
      const { assetId } = only;
      const file = await askWhichDate(assetId, entryId);
      const addDetails = {
        label: t`Add details`,
        onPress: () => navigation.navigate("EntryEdit", { assetId, entryId }),
      };
      if (file) showToast(doneWords(file, only, context.today), [addDetails, undo]);
    },
    [askWhichDate, navigation, store],
  );
}
