// Which days get a notification, when more are wanted than a phone can hold.
import { dayNumber, type Day } from "../dates/day";

/** iOS silently keeps only 64, so a day has one notification and a phone holds at most this many days. */
export const NOTIFICATION_LIMIT = 60;
const KEPT_FOR_CHORES = 20;
/** Of those kept for chores. */
const KEPT_FOR_POSTPONED = 10;
/** No reminder this near is moved, so that an app in regular use gives each one on its own day. */
const DAYS_NEVER_SHARED = 14;
/** Later weekly reminders give way, if every chore then fits. */
const LEAST_WEEKLY_REMINDERS = 4;

/** Each list is in order. */
export interface WantedDays {
  /** Of the deadlines and postponed jobs of the next 13 months. */
  priority: Day[];
  postponed: Day[];
  /** Of chores, and of deadlines further off. */
  others: Day[];
  /** Of the reminder that overdue critical jobs share. */
  weekly: Day[];
}

const inOrder = (...lists: Day[][]): Day[] => [...new Set(lists.flat())].sort();

/** Stops at the first day that does not fit. */
function addSoonest(chosen: Set<Day>, days: Day[], limit: number): void {
  for (const day of days) {
    if (chosen.size >= limit) return;
    chosen.add(day);
  }
}

/** At most `limit` of the days, such that each of the rest follows one of them as closely as it can. */
function sharedDays(days: Day[], firstOpen: Day, limit: number): Day[] {
  const sharedFrom = dayNumber(firstOpen) + DAYS_NEVER_SHARED;
  const numbered = days.map((day) => ({ day, number: dayNumber(day) }));
  for (let mostDaysEarly = 0; ; mostDaysEarly++) {
    const kept: Day[] = [];
    let lastKept = -Infinity;
    for (const { day, number } of numbered) {
      if (number >= sharedFrom && number - lastKept <= mostDaysEarly) continue;
      kept.push(day);
      lastKept = number;
    }
    if (kept.length <= limit) return kept;
  }
}

function placeDeadlines({ priority }: WantedDays, firstOpen: Day, limit: number): Set<Day> {
  const chosen = new Set(sharedDays(priority, firstOpen, limit));
  addSoonest(chosen, priority, limit);
  return chosen;
}

function placePostponed(chosen: Set<Day>, { postponed }: WantedDays): void {
  addSoonest(chosen, postponed, Math.min(chosen.size + KEPT_FOR_POSTPONED, NOTIFICATION_LIMIT));
}

function placeChores(chosen: Set<Day>, { priority, weekly }: WantedDays, choreDays: Day[]): void {
  const allFit = new Set([...chosen, ...choreDays]).size <= NOTIFICATION_LIMIT;
  const queue = allFit ? [...choreDays, ...priority, ...weekly] : inOrder(choreDays, weekly);
  addSoonest(chosen, queue, NOTIFICATION_LIMIT);
}

/** In order. Every day with priority is among them, or has one of them before it. */
export function chooseDays(wanted: WantedDays, firstOpen: Day): Day[] {
  const choreDays = inOrder(wanted.others, wanted.postponed, wanted.weekly.slice(0, LEAST_WEEKLY_REMINDERS));
  const roomForDeadlines = NOTIFICATION_LIMIT - Math.min(choreDays.length, KEPT_FOR_CHORES);
  const chosen = placeDeadlines(wanted, firstOpen, roomForDeadlines);
  placePostponed(chosen, wanted);
  placeChores(chosen, wanted, choreDays);
  return [...chosen].sort();
}
