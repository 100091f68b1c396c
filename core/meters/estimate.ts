// When a meter is likely to reach a total, at the rate at which it has been rising.
import { addDays, addMonths, daysBetween, type Day } from "../dates/day";
import type { CountedReading } from "./trueTotals";

const MOST_DAYS_AHEAD = 3650;

/** It takes two readings at least a month apart. A whole year is used where there is one, since use goes by the season. */
export function estimatedDayAt(total: number, readings: CountedReading[]): Day | undefined {
  const last = readings.at(-1);
  if (!last) return undefined;
  const yearBefore = addMonths(last.day, -12);
  const first = readings.filter(({ day }) => day <= yearBefore).at(-1) ?? readings[0] ?? last;
  const rise = last.total - first.total;
  if (rise <= 0 || addMonths(first.day, 1) > last.day) return undefined;
  const days = Math.ceil(((total - last.total) * daysBetween(first.day, last.day)) / rise);
  return days <= MOST_DAYS_AHEAD ? addDays(last.day, Math.max(0, days)) : undefined;
}
