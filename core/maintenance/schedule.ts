// How often a job comes round.
import * as z from "zod";
import {
  addDays,
  addMonths,
  daysBetween,
  earlierOf,
  endOfMonth,
  isDay,
  laterOf,
  yearOf,
  type Day,
} from "../dates/day";
import { canConvert, convert, meterUnit, type MeterUnit } from "../meters/units";
import { meterReading, recordId } from "../records/fields";
import { failsAs } from "../records/problem";

export const everyDays = z.int().min(1).max(36_500);
export const everyMonths = z.int().min(1).max(1200);
export const meterInterval = meterReading.refine((value) => value > 0, failsAs("too_small", 0.01));

/** With a meter interval too, whichever comes first counts. */
const byMeter = {
  meter: meterInterval.optional(),
  /** Left out while the meter has no unit, as in a standard list. */
  meterUnit: meterUnit.optional(),
  meterId: recordId.optional(),
};

export const schedule = z.discriminatedUnion("kind", [
  z.strictObject({ kind: z.literal("days"), every: everyDays, ...byMeter }),
  z.strictObject({ kind: z.literal("months"), every: everyMonths, ...byMeter }),
  z.strictObject({ kind: z.literal("monthEnd"), every: everyMonths, ...byMeter }),
  z.strictObject({
    kind: z.literal("yearly"),
    on: z.string().refine((monthDay) => isDay(`2000-${monthDay}`), failsAs("bad_date")),
    ...byMeter,
  }),
  z.strictObject({ kind: z.literal("once"), ...byMeter }),
  z.strictObject({ kind: z.literal("meter"), ...byMeter, meter: meterInterval }),
]);
export type Schedule = z.infer<typeof schedule>;

/** With its meter interval in `unit`, if it can be converted. */
export function scheduleIn(unit: MeterUnit | undefined, repeat: Schedule): Schedule {
  if (!repeat.meter || !unit || !canConvert(repeat.meterUnit, unit)) return repeat;
  return { ...repeat, meter: convert(repeat.meter, repeat.meterUnit, unit) || 1, meterUnit: unit };
}

const HALF_A_YEAR = 183;
const DAYS_AT_HAND = 30;

// Counted from a leap year, so that 29 February falls back to the 28th only when it must.
const anniversaryIn = (year: number, monthDay: string): Day =>
  addMonths(`2000-${monthDay}`, (year - 2000) * 12);

/** The last one on or before `day`. */
function anniversaryUpTo(day: Day, monthDay: string): Day {
  const thisYear = anniversaryIn(yearOf(day), monthDay);
  return thisYear <= day ? thisYear : anniversaryIn(yearOf(day) - 1, monthDay);
}

const anniversaryAfter = (day: Day, monthDay: string): Day =>
  anniversaryIn(yearOf(anniversaryUpTo(day, monthDay)) + 1, monthDay);

/** The schedule's next turn after `day`. A one-off has none, nor has a kind that only a later version knows. */
export function turnAfter(repeat: Schedule, day: Day): Day | null {
  switch (repeat.kind) {
    case "days":
      return addDays(day, repeat.every);
    case "months":
      return addMonths(day, repeat.every);
    case "monthEnd":
      return endOfMonth(addMonths(day, repeat.every));
    case "yearly":
      return anniversaryAfter(day, repeat.on);
    default:
      return null;
  }
}

/**
 * Early work counts for the coming turn if it is nearer to that than to the last time. Late work counts for the turn
 * that was missed, and for the coming one too once that is at hand.
 */
function yearlyDueAfter(monthDay: string, start: Day, doneDays: Day[], lastDone: Day): Day {
  const firstTurn = anniversaryUpTo(start, monthDay);
  const turnNearLastDone = anniversaryUpTo(addDays(lastDone, HALF_A_YEAR), monthDay);
  let due = earlierOf(firstTurn, turnNearLastDone);
  let lastCounted: Day | undefined;
  for (const done of doneDays) {
    const daysSinceLast = lastCounted ? daysBetween(lastCounted, done) : Infinity;
    if (daysBetween(done, due) > Math.min(HALF_A_YEAR, daysSinceLast)) continue;
    due = anniversaryAfter(laterOf(due, addDays(done, DAYS_AT_HAND)), monthDay);
    lastCounted = done;
  }
  return due;
}

/** When a job that was first due on `start` is next due, once it was done on `doneDays`, oldest first. */
export function dueAfterWork(repeat: Schedule, start: Day, doneDays: Day[]): Day | null {
  const lastDone = doneDays.at(-1);
  if (!lastDone) return null;
  return repeat.kind === "yearly"
    ? yearlyDueAfter(repeat.on, start, doneDays, lastDone)
    : turnAfter(repeat, lastDone);
}

export const DAYS_IN_YEAR = 365;
const DAYS_IN_SHORTEST_MONTH = 28;

/** At least this many days lie between two turns. Null if it does not repeat. */
export function intervalDays(repeat: Schedule): number | null {
  switch (repeat.kind) {
    case "days":
      return repeat.every;
    case "months":
    case "monthEnd":
      return Math.floor(repeat.every / 12) * DAYS_IN_YEAR + (repeat.every % 12) * DAYS_IN_SHORTEST_MONTH;
    case "yearly":
      return DAYS_IN_YEAR;
    default:
      return null;
  }
}
