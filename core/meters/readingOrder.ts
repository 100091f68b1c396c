// The order in which a meter's readings were taken, which need not be the order in which they were written.
import { daysBetween, firstDayOf, lastDayOf } from "../dates/day";
import type { DatedReading } from "./reading";
import { convert } from "./units";

const MOST_MILES_A_DAY = 1000;
const HOURS_A_DAY = 24;

/** The most that a meter can be believed to rise between two readings. */
export function greatestRise(earlier: DatedReading, later: DatedReading): number {
  const days = Math.max(1, daysBetween(firstDayOf(earlier.date), lastDayOf(later.date)));
  return days * (later.unit === "h" ? HOURS_A_DAY : convert(MOST_MILES_A_DAY, "mi", later.unit));
}

/** They share a day, or one is known only by a month or year that holds the other. */
export const datesOverlap = (a: DatedReading, b: DatedReading): boolean =>
  a.date.startsWith(b.date) || b.date.startsWith(a.date);

/** Whether `reading` was taken before the meter went round or was replaced, as `restart` says that it was. */
function isBeforeRestart(reading: DatedReading, restart: DatedReading): boolean {
  if (reading.wentRound || reading.replaced || !(restart.wentRound || restart.replaced)) return false;
  const end = restart.replaced?.oldValue ?? reading.goesRoundAt;
  return reading.value <= end && end - reading.value < Math.abs(reading.value - restart.value);
}

function wasTakenBefore(reading: DatedReading, other: DatedReading): boolean {
  if (isBeforeRestart(reading, other)) return true;
  if (isBeforeRestart(other, reading)) return false;
  return reading.value < other.value && other.value - reading.value <= greatestRise(reading, other);
}

/**
 * `readings` are by date, and then as they were written. Where dates leave the order open, the figures decide it. Figures
 * too far apart for both to be right stay as they were written.
 */
export function inOrderTaken(readings: DatedReading[]): DatedReading[] {
  const ordered: DatedReading[] = [];
  for (const reading of readings) {
    let place = ordered.length;
    for (let index = place - 1; index >= 0; index--) {
      const other = ordered[index];
      if (!other || !datesOverlap(reading, other)) break;
      if (wasTakenBefore(reading, other)) place = index;
    }
    ordered.splice(place, 0, reading);
  }
  return ordered;
}
