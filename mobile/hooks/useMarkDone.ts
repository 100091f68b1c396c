import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Day } from "@restoration/core/dates/day";
import { markDone } from "@restoration/core/maintenance/activityChanges";
import { jobOf, type Job } from "@restoration/core/maintenance/job";
import * as Haptics from "expo-haptics";
import { useCallback } from "react";
import { formatNearDay } from "../utils/format";
import { dueAtWords } from "../utils/jobWords";
import { showToast } from "./prompts";
import { useAskForReadings } from "./useAskForReadings";
import { useAskWhichDate } from "./useAskWhichDate";
import { useCommit } from "./useCommit";
import { useToday } from "./useToday";

function doneWords(details: AssetDetails, { id, title }: Job, today: Day): string {
  const { name } = details.asset;
  const doneToday = details.entries.filter(
    ({ date, activityIds }) => date === today && activityIds.includes(id),
  );
  if (doneToday.length > 1) return t`${name}: ${title} was already done today, and is logged again.`;
  const activity = details.activities.find((each) => each.id === id);
  const next = activity && jobOf(details, activity);
  if (next?.schedule?.kind === "meter") {
    const reading = dueAtWords(next);
    return reading ? t`${name}: ${title} done. Next at ${reading}` : t`${name}: ${title} done.`;
  }
  const date = next && !next.closed && formatNearDay(next.due, today);
  return date ? t`${name}: ${title} done. Next on ${date}` : t`${name}: ${title} done.`;
}

/**
 * Logs jobs as done today, and offers to take it back. A renewal first asks for its new expiry.
 * `onLogged` is not called if the owner closes the question about readings.
 */
export function useMarkDone(): (jobs: Job[], onLogged?: () => void) => Promise<void> {
  const commit = useCommit();
  const navigation = useNavigation();
  const askForReadings = useAskForReadings();
  const askWhichDate = useAskWhichDate();
  return useCallback(
    async (jobs, onLogged) => {
      const only = jobs.length === 1 ? jobs[0] : undefined;
      if (only?.renewal)
        return navigation.navigate("Renew", {
          assetId: only.assetId,
          renewal: only.renewal,
          certificateId: only.certificateId,
        });
      const readings = await askForReadings(jobs);
      if (!readings) return;
      const committed = await commit((context) =>
        jobs.map((job) => {
          const { reading, alsoWrite = [] } = readings.get(job.id) ?? {};
          return [markDone(context, job, { readings: reading && [reading] }), ...alsoWrite];
        }),
      );
      onLogged?.();
      Haptics.notificationAsync().catch(() => undefined);

      const undo = { label: t`Undo`, onPress: committed.undo };
      const [entryId] = committed.createdIds;
      const saved = only && committed.assets.get(only.assetId);
      if (!saved || !entryId)
        return showToast(plural(jobs.length, { one: "# job done.", other: "# jobs done." }), [undo]);
      const { assetId } = only;
      const details = await askWhichDate(saved, entryId);
      const addDetails = {
        label: t`Add details`,
        onPress: () => navigation.navigate("EntryEdit", { assetId, entryId }),
      };
      showToast(doneWords(details, only, useToday.getState()), [addDetails, undo]);
    },
    [askForReadings, askWhichDate, commit, navigation],
  );
}
