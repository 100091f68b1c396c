// Which of a day's jobs its notification names. The rest are only counted.
import type { Day } from "../dates/day";
import { groupBy } from "../records/groupBy";
import { compareText } from "../text/fold";
import type { Remindable } from "./reminderDays";

/** About as many lines as a notification shows when it is opened, and on a lock screen. */
const MOST_DEADLINE_LINES = 8;
const MOST_LINES_WITH_CHORES = 4;

/** `likeness` is the job's `likenessOf`. */
export type Nameable = Remindable & { likeness: string };

const groupsOf = <J extends Nameable>(jobs: J[]): J[][] => [...groupBy(jobs, (job) => job.likeness).values()];

/** A line for each group of like jobs: deadlines that can still be met, overdue ones, critical chores, other chores. */
export function namedJobs<J extends Nameable>(jobs: J[], day: Day): J[][] {
  const deadlines = jobs.filter((job) => job.isDeadline);
  const ahead = deadlines
    .filter((job) => job.overdueFrom > day)
    .sort((a, b) => compareText(a.overdueFrom, b.overdueFrom));
  const lines = groupsOf([...ahead, ...deadlines.filter((job) => job.overdueFrom <= day)]);
  if (lines.length >= MOST_LINES_WITH_CHORES) return lines.slice(0, MOST_DEADLINE_LINES);

  const chores = jobs.filter((job) => !job.isDeadline);
  const criticalFirst = [...chores.filter((job) => job.critical), ...chores.filter((job) => !job.critical)];
  return [...lines, ...groupsOf(criticalFirst)].slice(0, MOST_LINES_WITH_CHORES);
}
