// Bare ticks of routine jobs, which would bury the real work if each had a line.
import type { AssetDetails } from "../assets/assetDetails";
import { isDeadlineRoutine } from "../maintenance/job";
import { groupBy } from "../records/groupBy";
import type { Entry } from "./entry";
import { bareTickTest } from "./timeline";

/** Fewer than this read better one by one. */
export const FEWEST_TO_FOLD = 3;

/** A one-off or a deadline is real work, however little was written of it. */
export function choreTickTest(details: AssetDetails): (entry: Entry) => boolean {
  const isBareTick = bareTickTest(details);
  const notable = details.activities.filter(
    (activity) => activity.schedule.kind === "once" || isDeadlineRoutine(activity),
  );
  const notableIds = new Set(notable.map(({ id }) => id));
  return (entry) => isBareTick(entry) && !notableIds.has(entry.activityIds[0] ?? "");
}

export interface ChoreCount {
  title: string;
  ticks: Entry[];
}

/** The most frequent first. */
export const countChores = (ticks: Entry[]): ChoreCount[] =>
  [...groupBy(ticks, ({ title }) => title)]
    .map(([title, same]) => ({ title, ticks: same }))
    .sort((a, b) => b.ticks.length - a.ticks.length);
