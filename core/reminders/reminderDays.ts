// The days on which a job reminds, where there is room for every notification.
import { addDays, addMonths, dayNumber, earlierOf, laterOf, type Day } from "../dates/day";
import type { Job } from "../maintenance/job";
import { MONTHS_BETWEEN_READINGS, NEVER } from "../maintenance/meterDates";

export type Remindable = Pick<
  Job,
  "id" | "critical" | "isDeadline" | "remindFrom" | "overdueFrom" | "dateReason"
>;

export const DAYS_IN_WEEK = 7;
const A_MONDAY = dayNumber("1970-01-05");
const READINGS_PLANNED = 4;

/** Overdue critical jobs share one reminder, each Monday. */
export function mondayFrom(day: Day): Day {
  const sinceMonday = (dayNumber(day) - A_MONDAY) % DAYS_IN_WEEK;
  return addDays(day, (DAYS_IN_WEEK - sinceMonday) % DAYS_IN_WEEK);
}

/** These jobs are never left out for lack of room. */
export const hasPriority = (job: Remindable): boolean => job.isDeadline || job.dateReason === "postponed";

interface ReadingDays {
  /** Empty if none has passed. */
  lastPassed: Day;
  ahead: Day[];
}

/** A job that only a reading can make overdue reminds every three months, until a reading gives it new dates. */
function readingDaysOf(remindFrom: Day, firstOpen: Day): ReadingDays {
  const days: ReadingDays = { lastPassed: "", ahead: [] };
  for (let turn = 0; days.ahead.length < READINGS_PLANNED; turn++) {
    const day = addMonths(remindFrom, turn * MONTHS_BETWEEN_READINGS);
    if (day < firstOpen) days.lastPassed = day;
    else days.ahead.push(day);
  }
  return days;
}

/**
 * Gives the reminders that a job is still owed: at the start of its notice and, if it is critical or postponed, on its
 * day. Whatever has passed untold, last Monday's too, is given once on `firstOpen`.
 */
export function reminderDaysFrom(firstOpen: Day): (job: Remindable, notifiedThrough: Day) => Day[] {
  const lastPassed = addDays(firstOpen, -1);
  const lastMonday = addDays(mondayFrom(firstOpen), -DAYS_IN_WEEK);
  // Date arithmetic is slow without a JIT, and thousands of jobs share a few hundred dates.
  const dueDays = new Map<Day, Day>();
  const readingDays = new Map<Day, ReadingDays>();

  const lastReminderOf = ({ critical, dateReason, remindFrom, overdueFrom }: Remindable): Day => {
    if (critical && overdueFrom <= lastMonday) return lastMonday;
    if (!critical && dateReason !== "postponed") return remindFrom;
    const due = dueDays.get(overdueFrom) ?? addDays(overdueFrom, -1);
    dueDays.set(overdueFrom, due);
    return laterOf(due, remindFrom);
  };

  const remindersToRead = ({ remindFrom }: Remindable, told: Day): Day[] => {
    const days = readingDays.get(remindFrom) ?? readingDaysOf(remindFrom, firstOpen);
    readingDays.set(remindFrom, days);
    return days.lastPassed > told ? [...new Set([firstOpen, ...days.ahead])] : days.ahead;
  };

  return (job, notifiedThrough) => {
    // Only a wrong clock can have notified a day that lies ahead.
    const told = earlierOf(notifiedThrough, lastPassed);
    if (job.overdueFrom === NEVER) return remindersToRead(job, told);
    const lastReminder = lastReminderOf(job);
    if (lastReminder <= told) return [];
    const first = laterOf(job.remindFrom, firstOpen);
    const last = laterOf(lastReminder, firstOpen);
    return first < last && job.remindFrom > told ? [first, last] : [last];
  };
}
