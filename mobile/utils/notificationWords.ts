// The text of a day's notification.
import { plural, t } from "@lingui/core/macro";
import type { AssetType } from "@restoration/core/assets/asset";
import type { Day } from "@restoration/core/dates/day";
import { awaitsReading, type Job } from "@restoration/core/maintenance/job";
import { assetCountWords } from "./assetWords";
import { briefDueWords, jobTitle } from "./jobWords";

/** Like jobs, of which `job` is one. */
export interface NotificationLine {
  job: Job & { assetName: string };
  jobIds: string[];
  assetCount: number;
  /** "other" if the types differ. */
  assetType: AssetType;
}

export interface NotificationFacts {
  day: Day;
  /** All of the day's jobs, whether or not a line names them. */
  jobIds: string[];
  lines: NotificationLine[];
  asksToOpen: boolean;
}

const jobAndUrgency = (job: Job, day: Day): string => `${jobTitle(job)}, ${briefDueWords(job, day)}`;

function lineWords({ job, assetCount, assetType }: NotificationLine, day: Day): string {
  if (assetCount === 1) return `${job.assetName}: ${jobAndUrgency(job, day)}`;
  const counted = `${jobTitle(job)}: ${assetCountWords(assetType, assetCount)}`;
  if (awaitsReading(job)) return t`${counted}, read the meters`;
  // Like chores may each have their own date.
  return job.isDeadline ? `${counted}, ${briefDueWords(job, day)}` : counted;
}

export function wordNotification({ day, jobIds, lines, asksToOpen }: NotificationFacts): {
  title: string;
  body: string;
} {
  const count = jobIds.length;
  const only = count === 1 ? lines[0]?.job : undefined;
  const body = only ? [jobAndUrgency(only, day)] : lines.map((line) => lineWords(line, day));
  const others = lines.reduce((left, line) => left - line.jobIds.length, count);
  if (others > 0) body.push(t`and ${others} more`);
  if (asksToOpen) body.push(t`Open the app to keep your reminders coming.`);
  const summary = plural(count, { one: "# job needs attention", other: "# jobs need attention" });
  return { title: only?.assetName ?? summary, body: body.join("\n") };
}
