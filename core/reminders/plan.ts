// Which notifications a phone should hold: a pure function of the jobs, the time and what it has notified already.
import { dayFromNumber, dayNumber, localDay, localInstant, type Day } from "../dates/day";
import type { Job } from "../maintenance/job";

/** iOS silently keeps only 64, so a day has one notification and a phone holds at most this many days. */
const NOTIFICATION_LIMIT = 60;
const WEEK = 7;

export type Remindable = Pick<Job, "id" | "critical" | "remindFrom" | "overdueFrom" | "dateReason">;

export interface NotificationHistory {
  /** What the last plan scheduled. */
  scheduled: { day: Day; fireAt: number }[];
  /** The latest day whose notification has fired. */
  firedThrough: Day;
  /** For each job that the last plan covered, the day through which its reminders have been given. */
  notified: Record<string, Day>;
}
export const EMPTY_HISTORY: NotificationHistory = { scheduled: [], firedThrough: "", notified: {} };

export interface PlannedDay<J> {
  day: Day;
  fireAt: number;
  jobs: J[];
}

export interface ReminderPlan<J> {
  days: PlannedDay<J>[];
  /** More reminders follow the last planned day, so the app must be opened by then. */
  hasMore: boolean;
  history: NotificationHistory;
}

// New dates make it a new job to remind of.
const keyOf = (job: Remindable): string => job.id + job.remindFrom + job.overdueFrom;

interface Progress {
  firedThrough: Day;
  /** The number of the first day on which a notification can still fire. */
  firstOpen: number;
  notifiedThrough: (key: string) => Day;
}

/** Reads the history as of `now`, when some of what was scheduled has fired. */
function progressAt(history: NotificationHistory, hour: number, now: number): Progress {
  const justFired = history.scheduled.filter(({ fireAt }) => fireAt <= now).at(-1)?.day;
  const firedThrough = justFired ?? history.firedThrough;
  const today = localDay(now);
  const nextHour = dayNumber(today) + (localInstant(today, hour) > now ? 0 : 1);
  // A day that fired under a wrong clock, far ahead, must not silence the days before it.
  const lastFired = firedThrough ? dayNumber(firedThrough) : -Infinity;
  const firstOpen = lastFired >= nextHour && lastFired <= nextHour + 2 ? lastFired + 1 : nextHour;
  const notifiedThrough = (key: string): Day => {
    const notified = history.notified[key];
    return notified === undefined ? "" : (justFired ?? notified);
  };
  return { firedThrough, firstOpen, notifiedThrough };
}

/** Calls `visit` with each day on which a job reminds, in order, for as long as it returns true. */
function eachReminderDay(
  job: Remindable,
  notified: Day,
  firstOpen: number,
  visit: (day: number) => boolean,
): void {
  const notifiedDay = notified ? Math.min(dayNumber(notified), firstOpen - 1) : -Infinity;
  let previous = -Infinity;
  const remindOn = (day: number): boolean => {
    // Whatever has passed untold is given once, at the first chance.
    const chance = Math.max(day, firstOpen);
    if (day <= notifiedDay || chance <= previous) return true;
    previous = chance;
    return visit(chance);
  };
  const from = dayNumber(job.remindFrom);
  const due = dayNumber(job.overdueFrom) - 1;
  if (!remindOn(from)) return;
  if (!job.critical) {
    if (job.dateReason === "postponed") remindOn(due);
    return;
  }
  let day = due + Math.max(0, Math.floor((firstOpen - 1 - due) / WEEK)) * WEEK;
  while (day < from || remindOn(day)) day += WEEK;
}

/** The jobs of the first days that have any. One day more than the limit is kept, to learn whether anything follows. */
function gatherByDay<J extends Remindable>(jobs: J[], { firstOpen, notifiedThrough }: Progress) {
  const jobsByDay = new Map<number, J[]>();
  const notified: NotificationHistory["notified"] = {};
  let horizon = Infinity;

  const add = (job: J, day: number): void => {
    const sameDay = jobsByDay.get(day);
    if (sameDay) return void sameDay.push(job);
    jobsByDay.delete(horizon);
    jobsByDay.set(day, [job]);
    if (jobsByDay.size > NOTIFICATION_LIMIT) horizon = Math.max(...jobsByDay.keys());
  };
  for (const job of jobs) {
    const key = keyOf(job);
    const through = notifiedThrough(key);
    if (through) notified[key] = through;
    eachReminderDay(job, through, firstOpen, (day) => {
      if (day > horizon) return false;
      notified[key] = through;
      add(job, day);
      return true;
    });
  }
  return { jobsByDay, notified };
}

const earliestDays = <J>(jobsByDay: Map<number, J[]>, hour: number): PlannedDay<J>[] =>
  [...jobsByDay]
    .sort(([a], [b]) => a - b)
    .slice(0, NOTIFICATION_LIMIT)
    .map(([number, jobs]) => {
      const day = dayFromNumber(number);
      return { day, fireAt: localInstant(day, hour), jobs };
    });

export function planReminders<J extends Remindable>(
  jobs: J[],
  history: NotificationHistory,
  hour: number,
  now: number,
): ReminderPlan<J> {
  const progress = progressAt(history, hour, now);
  const { jobsByDay, notified } = gatherByDay(jobs, progress);
  const days = earliestDays(jobsByDay, hour);
  const scheduled = days.map(({ day, fireAt }) => ({ day, fireAt }));
  return {
    days,
    hasMore: jobsByDay.size > NOTIFICATION_LIMIT,
    history: { scheduled, firedThrough: progress.firedThrough, notified },
  };
}

/** Gives each job's next reminder day, or null once it has had its only one. */
export function nextReminders(
  history: NotificationHistory,
  hour: number,
  now: number,
): (job: Remindable) => Day | null {
  const { firstOpen, notifiedThrough } = progressAt(history, hour, now);
  return (job) => {
    let next: Day | null = null;
    eachReminderDay(job, notifiedThrough(keyOf(job)), firstOpen, (day) => {
      next = dayFromNumber(day);
      return false;
    });
    return next;
  };
}
