// A defect is a note of why a job could not be done, such as "would not start". It completes nothing.
import type { Entry } from "../logbook/entry";

/** The newest defect noted since the activity was last done. `entries` are oldest first. */
export function openDefectOf(activityId: string, entries: Entry[]): string | undefined {
  const newest = entries
    .filter((entry) => entry.defectActivityId === activityId || entry.activityIds.includes(activityId))
    .at(-1);
  return newest?.defectActivityId ? newest.note : undefined;
}
