// A replacement is told with whichever reading the owner was entering, which need not be the new meter's first.
import { firstDayOf, lastDayOf } from "../dates/day";
import type { DatedReading, Replacement } from "./reading";
import { greatestRise } from "./readingOrder";

/** Whether `earlier` can only have been read on the meter that `later` says was fitted. */
function isOnNewMeter(earlier: DatedReading, later: DatedReading): boolean {
  if (!later.replaced || earlier.replaced || earlier.wentRound) return false;
  const { oldValue, newValue, date } = later.replaced;
  if (earlier.value < newValue || earlier.value > later.value) return false;
  if (date && firstDayOf(earlier.date) > lastDayOf(date)) return true;
  const leftOnOld = oldValue - earlier.value;
  return leftOnOld < 0 || leftOnOld > greatestRise(earlier, later);
}

/** Moves each replacement back to the new meter's first reading. `readings` are in the order taken. */
export function withReplacementsInPlace(readings: DatedReading[]): DatedReading[] {
  const placed = [...readings];
  for (let index = placed.length - 1; index > 0; index--) {
    const [earlier, later] = [placed[index - 1], placed[index]];
    if (!earlier || !later || !isOnNewMeter(earlier, later)) continue;
    placed[index - 1] = { ...earlier, replaced: later.replaced };
    placed[index] = { ...later, replaced: undefined };
  }
  return placed;
}

/** Whether `reading` tells again of the `last` replacement, as a second phone may, and from memory. */
export function retells(reading: DatedReading, previous: DatedReading, last: Replacement): boolean {
  if (!reading.replaced || reading.value < previous.value) return false;
  const { oldValue, newValue, date } = reading.replaced;
  const isDatedSince = !!date && firstDayOf(date) > lastDayOf(previous.date);
  const hadTimeToGetThere = oldValue - previous.value <= greatestRise(previous, reading);
  if (isDatedSince && hadTimeToGetThere) return false;
  const leeway = last.oldValue / 10;
  return Math.abs(oldValue - last.oldValue) <= leeway && Math.abs(newValue - last.newValue) <= leeway;
}
