// Which notifications a phone should hold: a pure function of the jobs, the time and what it has told already.
import { dayFromNumber, dayNumber, localDay, localInstant, type Day } from "../dates/day";
import type { Job } from "../maintenance/job";

/** iOS silently keeps only 64, so a day has one notification and a phone holds at most this many days. */
const NOTIFICATION_LIMIT = 60;
const WEEK = 7;

export type Remindable = Pick<Job, "id" | "critical" | "remindFrom" | "overdueFrom" | "dateReason">;

export interface ReminderMemory {
  /** What the last plan handed to the phone. */
  handed: { day: Day; fireAt: number }[];
  /** The latest day whose notification has fired. */
  firedThrough: Day;
  /** For each job that the last plan covered, the day through which its reminders have been given. */
  told: Record<string, Day>;
}
export const EMPTY_MEMORY: ReminderMemory = { handed: [], firedThrough: "", told: {} };

export interface PlannedDay<J> {
  day: Day;
  fireAt: number;
  jobs: J[];
}

export interface ReminderPlan<J> {
  days: PlannedDay<J>[];
  /** More reminders follow the last planned day, so the app must be opened by then. */
  hasMore: boolean;
  memory: ReminderMemory;
}

// New dates make it a new job to remind of.
const keyOf = (job: Remindable): string => job.id + job.remindFrom + job.overdueFrom;

interface Progress {
  firedThrough: Day;
  /** The number of the first day on which a notification can still fire. */
  firstOpen: number;
  toldThrough: (key: string) => Day;
}

/** Reads the memory as of `now`, when some of what was handed to the phone has fired. */
function progressAt(memory: ReminderMemory, hour: number, now: number): Progress {
  const justFired = memory.handed.filter(({ fireAt }) => fireAt <= now).at(-1)?.day;
  const firedThrough = justFired ?? memory.firedThrough;
  const today = localDay(now);
  const nextHour = dayNumber(today) + (localInstant(today, hour) > now ? 0 : 1);
  // A day that fired under a wrong clock, far ahead, must not silence the days before it.
  const lastFired = firedThrough ? dayNumber(firedThrough) : -Infinity;
  const firstOpen = lastFired >= nextHour && lastFired <= nextHour + 2 ? lastFired + 1 : nextHour;
  const toldThrough = (key: string): Day => {
    const told = memory.told[key];
    return told === undefined ? "" : (justFired ?? told);
  };
  return { firedThrough, firstOpen, toldThrough };
}

/** Calls `visit` with each day on which a job reminds, in order, for as long as it returns true. */
function eachReminderDay(
  job: Remindable,
  told: Day,
  firstOpen: number,
  visit: (day: number) => boolean,
): void {
  const toldDay = told ? Math.min(dayNumber(told), firstOpen - 1) : -Infinity;
  let previous = -Infinity;
  const remindOn = (day: number): boolean => {
    // Whatever has passed untold is given once, at the first chance.
    const chance = Math.max(day, firstOpen);
    if (day <= toldDay || chance <= previous) return true;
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
function gatherByDay<J extends Remindable>(jobs: J[], { firstOpen, toldThrough }: Progress) {
  const jobsByDay = new Map<number, J[]>();
  const told: ReminderMemory["told"] = {};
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
    const through = toldThrough(key);
    if (through) told[key] = through;
    eachReminderDay(job, through, firstOpen, (day) => {
      if (day > horizon) return false;
      told[key] = through;
      add(job, day);
      return true;
    });
  }
  return { jobsByDay, told };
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
  memory: ReminderMemory,
  hour: number,
  now: number,
): ReminderPlan<J> {
  const progress = progressAt(memory, hour, now);
  const { jobsByDay, told } = gatherByDay(jobs, progress);
  const days = earliestDays(jobsByDay, hour);
  const handed = days.map(({ day, fireAt }) => ({ day, fireAt }));
  return {
    days,
    hasMore: jobsByDay.size > NOTIFICATION_LIMIT,
    memory: { handed, firedThrough: progress.firedThrough, told },
  };
}

/** Gives each job's next reminder day, or null once it has had its only one. */
export function nextReminders(
  memory: ReminderMemory,
  hour: number,
  now: number,
): (job: Remindable) => Day | null {
  const { firstOpen, toldThrough } = progressAt(memory, hour, now);
  return (job) => {
    let next: Day | null = null;
    eachReminderDay(job, toldThrough(keyOf(job)), firstOpen, (day) => {
      next = dayFromNumber(day);
      return false;
    });
    return next;
  };
}
