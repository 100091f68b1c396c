// The text of a day's notification.
import { plural, t } from "@lingui/core/macro";
import type { Day } from "@restoration/core/dates/day";
import type { Job } from "@restoration/core/maintenance/job";
import { briefDueWords, jobTitle } from "./jobWords";

export interface NotificationFacts {
  day: Day;
  /** The most pressing of the day's jobs. */
  named: (Job & { assetName: string })[];
  count: number;
  /** Nothing is scheduled after this one, though more is due. */
  asksToOpen: boolean;
}

export function wordNotification({ day, named, count, asksToOpen }: NotificationFacts): {
  title: string;
  body: string;
} {
  const lines = named.map((job) => {
    const what = `${jobTitle(job)}, ${briefDueWords(job, day)}`;
    return count === 1 ? what : `${job.assetName}: ${what}`;
  });
  const others = count - named.length;
  if (others > 0) lines.push(t`and ${others} more`);
  if (asksToOpen) lines.push(t`Open the app to keep your reminders coming.`);
  const summary = plural(count, { one: "# job needs attention", other: "# jobs need attention" });
  return { title: (count === 1 && named[0]?.assetName) || summary, body: lines.join("\n") };
}
