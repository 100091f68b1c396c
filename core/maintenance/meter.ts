// When a job falls due by the asset's meter.
import type { Day } from "../dates/day";
import type { Entry } from "../logbook/entry";
import { compareEntries, type Reading } from "../logbook/timeline";
import { roundToHundredths } from "../money/hundredths";
import type { ActivityFields } from "./activity";
import { doneOn } from "./dueDate";

export interface MeterDue {
  from: number;
  dueAt: number;
  /** The days on which the meter was first seen in the interval's last tenth, and past its end. */
  nearedOn: Day | null;
  passedOn: Day | null;
}

export function meterDueOf(
  activity: ActivityFields,
  isSet: boolean,
  lastDone: Entry | undefined,
  readings: Reading[],
): MeterDue | null {
  const interval = activity.schedule.meter;
  const current = readings.at(-1);
  if (!interval || !current) return null;
  const { setDue } = activity;

  const atLastDone = lastDone && readings.filter((reading) => compareEntries(reading, lastDone) <= 0).at(-1);
  const counted = isSet && (setDue.reason === "skipped" || !lastDone) ? setDue.meterFrom : atLastDone?.meter;
  const from = counted ?? (readings[0] ?? current).meter;
  const dueAt = roundToHundredths(from + interval);
  const nearAt = roundToHundredths(dueAt - interval / 10);

  const firstSeen = (reaches: (meter: number) => boolean): Reading | undefined =>
    reaches(current.meter) ? readings.find((reading) => reaches(reading.meter)) : undefined;
  const neared = firstSeen((meter) => meter >= nearAt);
  const passed = firstSeen((meter) => meter > dueAt);
  // Postponing quiets a job that its meter had already made due, until the new date.
  const isQuieted = isSet && setDue.reason === "postponed" && !!neared && doneOn(neared) <= setDue.on;
  const dayOf = (reading: Reading | undefined): Day | null =>
    reading && !isQuieted ? doneOn(reading) : null;
  return { from, dueAt, nearedOn: dayOf(neared), passedOn: dayOf(passed) };
}
