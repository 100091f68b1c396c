// Formats 1 and 2 kept one unit on the asset, and bare figures in its entries and intervals.
import type { Day } from "../dates/day";
import type { Entry } from "../logbook/entry";
import type { SetDue } from "../maintenance/activity";
import { doneOn } from "../maintenance/dueDate";
import type { Schedule } from "../maintenance/schedule";
import type { Reading } from "../meters/reading";
import type { MeterUnit } from "../meters/units";

export const upgradeReading = (value: unknown, unit: MeterUnit | null): Reading[] =>
  typeof value === "number" ? [{ value, ...(unit && { unit }) }] : [];

export const upgradeSchedule = (schedule: Schedule, meterUnit: MeterUnit | null): Schedule =>
  schedule.meter && meterUnit ? { ...schedule, meterUnit } : schedule;

/** The day of the reading that is closest to `figure`. With no figure, the count began at the first reading. */
function dayOfReading(figure: number | undefined, entries: Entry[]): Day | undefined {
  const read = entries.filter(({ record }) => typeof record.fields.meter === "number");
  const gapOf = ({ record }: Entry): number =>
    figure === undefined ? 0 : Math.abs(Number(record.fields.meter) - figure);
  const [closest] = read.sort((a, b) => gapOf(a) - gapOf(b));
  return closest && doneOn(closest);
}

/** `meterFrom` was a copy of the reading that an interval counted from. That reading's day takes its place. */
export function upgradeMeterFrom(
  { meterFrom, ...setDue }: SetDue & { meterFrom?: number },
  schedule: Schedule | undefined,
  entries: Entry[],
): SetDue {
  const day = schedule?.meter && dayOfReading(meterFrom, entries);
  if (!day) return setDue;
  return setDue.reason === "skipped" ? { ...setDue, skippedOn: day } : { ...setDue, startedOn: day };
}
