// How long before its day a job counts as due.
import { addDays, type Day } from "../dates/day";
import { DAYS_IN_YEAR, intervalDays, type Schedule } from "./schedule";

const WEEK = 7;
const MONTH = 30;

export function defaultLead(schedule: Schedule): number {
  const days = intervalDays(schedule);
  if (days === null) return WEEK;
  return days >= DAYS_IN_YEAR ? MONTH : Math.min(WEEK, Math.floor(days / 4));
}

/** With any more notice, a job would be due again on the day that it is done. */
export const longestLead = (schedule: Schedule): number => (intervalDays(schedule) ?? Infinity) - 1;

/** One phone may set the notice while another shortens the interval, so the two are reconciled on reading. */
export const leadOf = ({
  schedule,
  notifyDaysBefore,
}: {
  schedule: Schedule;
  notifyDaysBefore: number | null;
}): number =>
  notifyDaysBefore !== null && notifyDaysBefore <= longestLead(schedule)
    ? notifyDaysBefore
    : defaultLead(schedule);

/** A postponed job rests until its new day, unless its usual notice leaves it at least a week of rest. */
export const postponedNoticeFrom = (usualFrom: Day, due: Day, postponedOn: Day): Day =>
  usualFrom >= addDays(postponedOn, WEEK) ? usualFrom : due;
