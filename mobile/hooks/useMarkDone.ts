import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { laterOf, type Day } from "@restoration/core/dates/day";
import { markDone } from "@restoration/core/maintenance/activityChanges";
import type { Job } from "@restoration/core/maintenance/job";
import { dueAfterDone } from "@restoration/core/maintenance/schedule";
import { remove } from "@restoration/core/records/ops";
import * as Haptics from "expo-haptics";
import { useCallback } from "react";
import { commit, ruleContextOf } from "../data/store/changes";
import { formatNearDay } from "../utils/format";
import { showToast } from "./prompts";
import { useWorkspace } from "./useWorkspace";

function doneWords(job: Job, today: Day): string {
  const next = job.schedule && dueAfterDone(job.schedule, job.due, today);
  const date = next && formatNearDay(laterOf(next, job.pausedUntil ?? next), today);
  return date ? t`Done. Next on ${date}` : t`Done.`;
}

/** Logs jobs as done today, and offers to take it back. A renewal first asks for its new expiry. */
export function useMarkDone(): (jobs: Job[]) => Promise<void> {
  const { store } = useWorkspace();
  const navigation = useNavigation();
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

      const undo = {
        label: t`Undo`,
        onPress: () =>
          commit(
            store,
            entries.map((entry) => [remove(entry)]),
          ),
      };
      if (!only) return showToast(plural(jobs.length, { one: "# job done.", other: "# jobs done." }), [undo]);
      const addDetails = (): void =>
        navigation.navigate("EntryEdit", { assetId: only.assetId, entryId: entries[0]?.id });
      showToast(doneWords(only, context.today), [{ label: t`Add details`, onPress: addDetails }, undo]);
    },
    [navigation, store],
  );
}
