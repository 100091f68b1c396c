// What a phone remembers of its notifications, so that none is given twice or lost.
import { addDays, earlierOf, laterOf, localDay, localInstant, type Day } from "../dates/day";
import { hasPriority, mondayFrom, reminderDaysFrom, type Remindable } from "./reminderDays";

export interface ScheduledDay {
  day: Day;
  fireAt: number;
  /** Once this has fired, jobs with priority have had their reminders through this day. Unset, it is `day`. */
  priorityThrough?: Day;
  /** The same for all other jobs. */
  othersThrough?: Day;
}

export interface NotificationHistory {
  /** What the last plan scheduled. */
  scheduled: ScheduledDay[];
  /** The latest day whose notification has fired. */
  firedThrough: Day;
  /** For each job that the last plan covered, the day through which its reminders have been given. */
  notified: Record<string, Day>;
}
export const EMPTY_HISTORY: NotificationHistory = { scheduled: [], firedThrough: "", notified: {} };

/** New dates make it a new job to remind of. */
export const historyKeyOf = (job: Remindable): string => job.id + job.remindFrom + job.overdueFrom;

export interface Progress {
  firedThrough: Day;
  /** The first day on which a notification can still fire. */
  firstOpen: Day;
  /** Empty for a job that has had no reminder. */
  notifiedThrough: (job: Remindable, key: string) => Day;
}

function firstOpenDay(firedThrough: Day, hour: number, now: number): Day {
  const today = localDay(now);
  const byClock = localInstant(today, hour) > now ? today : addDays(today, 1);
  // A day that fired under a wrong clock, far ahead, must not silence the days before it.
  const hasFired = firedThrough >= byClock && firedThrough <= addDays(byClock, 2);
  return hasFired ? addDays(firedThrough, 1) : byClock;
}

/** Reads the history as of `now`, when some of what was scheduled has fired. */
export function progressAt(history: NotificationHistory, hour: number, now: number): Progress {
  const justFired = history.scheduled.filter(({ fireAt }) => fireAt <= now).at(-1);
  const firedThrough = justFired?.day ?? history.firedThrough;
  const firstOpen = firstOpenDay(firedThrough, hour, now);
  // A reminder that was given early is still owed on its own day, for as long as that lies ahead.
  const lastPassed = laterOf(addDays(firstOpen, -1), firedThrough);
  const priorityThrough = earlierOf(justFired?.priorityThrough ?? firedThrough, lastPassed);
  const othersThrough = justFired?.othersThrough ?? firedThrough;
  const notifiedThrough = (job: Remindable, key: string): Day => {
    const before = history.notified[key];
    if (before === undefined || !justFired) return before ?? "";
    return hasPriority(job) ? priorityThrough : othersThrough;
  };
  return { firedThrough, firstOpen, notifiedThrough };
}

/** Gives each job's next reminder day, or null once it has had its last. */
export function nextReminders(
  history: NotificationHistory,
  hour: number,
  now: number,
): (job: Remindable) => Day | null {
  const { firstOpen, notifiedThrough } = progressAt(history, hour, now);
  const reminderDaysOf = reminderDaysFrom(firstOpen);
  return (job) => {
    const [next] = reminderDaysOf(job, notifiedThrough(job, historyKeyOf(job)));
    return next ?? (job.critical ? mondayFrom(laterOf(job.overdueFrom, firstOpen)) : null);
  };
}
