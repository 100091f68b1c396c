// The owner's answers to "When was this last done?", which turn estimated dates into real ones.
import type { AssetDetails } from "../assets/assetDetails";
import type { LooseDay } from "../dates/day";
import { remove, type Op, type RuleContext } from "../records/ops";
import { markDone } from "./activityChanges";
import { chooseDue } from "./dueChanges";
import { jobsOf, type Job } from "./job";

export interface LastDoneAnswer {
  answer: "unsure" | "today" | "date" | "due" | "drop";
  date: LooseDay;
}

/** Deadlines first. */
export const estimatedJobsOf = (details: AssetDetails): Job[] =>
  jobsOf(details)
    .filter(({ dateReason }) => dateReason === "estimated")
    .sort((a, b) => Number(b.isDeadline) - Number(a.isDeadline));

export function answerLastDone(
  context: RuleContext,
  details: AssetDetails,
  job: Job,
  { answer, date }: LastDoneAnswer,
): Op[] {
  const activity = details.activities.find(({ id }) => id === job.id);
  if (!activity) return [];
  switch (answer) {
    case "unsure":
      return [];
    case "today":
      return [markDone(context, job)];
    case "date":
      return [markDone(context, job, { date })];
    case "due":
      return chooseDue(context, details, activity, context.today);
    case "drop":
      return [remove(activity.record)];
  }
}
