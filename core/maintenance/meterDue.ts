// Where a job stands by its meter. All figures are true totals.
import { daysBetween, type Day } from "../dates/day";
import type { Entry } from "../logbook/entry";
import { greatestRise } from "../meters/readingOrder";
import type { CountedReading } from "../meters/trueTotals";
import { roundToHundredths } from "../money/hundredths";
import { stampOf, type StoredRecord } from "../records/record";
import type { Stamp } from "../sync/stamp";
import type { SetDue } from "./activity";
import { doneOn } from "./dueDate";

/** When a job was last done or skipped, or else began. */
export interface CountStart {
  day: Day;
  /** Left out for a job that is not saved yet. */
  written?: Stamp;
  /** The entries of that day that complete it. */
  entryIds?: string[];
}

/** `isSet` says whether the activity's `setDue` still stands. `completions` are oldest first. */
export function countStartOf(
  { setDue, record }: { setDue: SetDue; record?: StoredRecord },
  isSet: boolean,
  completions: Entry[],
): CountStart {
  const { skippedOn, startedOn = setDue.on } = setDue;
  const lastDone = completions.at(-1);
  const entryIds = completions.filter(({ date }) => date === lastDone?.date).map(({ id }) => id);
  const done = lastDone && { day: doneOn(lastDone), written: lastDone.record.created, entryIds };
  if (skippedOn && (!done || skippedOn > done.day || (skippedOn === done.day && isSet)))
    return { day: skippedOn, written: record && stampOf(record, "setDue") };
  return done ?? { day: startedOn, written: record?.created };
}

/** The day's last reading. Only if the day's figures are too far apart for one day does the order of writing decide. */
function readingOfDay(readings: CountedReading[], { day, written }: CountStart): CountedReading | undefined {
  const dated = readings.filter(({ date }) => date === day);
  // One that has only a month or a year may lie long after the day at which it is placed.
  const ofDay = dated.length ? dated : readings.filter((reading) => reading.day === day);
  const known = ofDay.filter(({ created = "" }) => !written || created <= written).at(-1) ?? ofDay[0];
  return (
    known && ofDay.filter((reading) => reading.total - known.total <= greatestRise(known, reading)).at(-1)
  );
}

/** Of two that are as near, the earlier, so that no job comes late. */
function nearestReading(readings: CountedReading[], day: Day): CountedReading | undefined {
  const before = readings.filter((reading) => reading.day < day).at(-1);
  const after = readings.find((reading) => reading.day > day);
  if (!before || !after) return before ?? after;
  return daysBetween(before.day, day) <= daysBetween(day, after.day) ? before : after;
}

export interface MeterDue {
  dueAt: number;
  /** Negative once it is past. */
  left: number;
  /** The meter was not read on the day that this counts from. */
  isApproximate: boolean;
  /** The days on which the meter was first seen in the interval's last tenth, and past its end. */
  nearedOn?: Day;
  passedOn?: Day;
}

export function meterDueOf(
  interval: number,
  start: CountStart,
  readings: CountedReading[],
): MeterDue | undefined {
  const own = readings.filter(({ entryId }) => start.entryIds?.includes(entryId));
  const exact = own.at(-1) ?? readingOfDay(readings, start);
  const from = exact ?? nearestReading(readings, start.day);
  const current = readings.at(-1);
  if (!from || !current) return undefined;

  const dueAt = roundToHundredths(from.total + interval);
  const nearAt = roundToHundredths(dueAt - interval / 10);
  const since = readings.slice(readings.indexOf(from));
  const firstSeen = (reaches: (reading: CountedReading) => boolean): Day | undefined =>
    reaches(current) ? since.find(reaches)?.day : undefined;
  return {
    dueAt,
    left: roundToHundredths(dueAt - current.total),
    isApproximate: !exact,
    nearedOn: firstSeen(({ total }) => total >= nearAt),
    passedOn: firstSeen(({ total }) => total > dueAt),
  };
}
