// How often a job comes round.
import * as z from "zod";
import { addDays, addMonths, daysBetween, endOfMonth, isDay, laterOf, yearOf, type Day } from "../dates/day";
import { meterReading } from "../records/fields";
import { failsAs } from "../records/problem";

export const everyDays = z.int().min(1).max(36_500);
export const everyMonths = z.int().min(1).max(1200);
export const meterInterval = meterReading.refine((value) => value > 0, failsAs("too_small", 0.01));
/** With a meter interval too, whichever comes first counts. */
const meter = meterInterval.optional();

export const schedule = z.discriminatedUnion("kind", [
  z.strictObject({ kind: z.literal("days"), every: everyDays, meter }),
  z.strictObject({ kind: z.literal("months"), every: everyMonths, meter }),
  z.strictObject({ kind: z.literal("monthEnd"), every: everyMonths, meter }),
  z.strictObject({
    kind: z.literal("yearly"),
    on: z.string().refine((monthDay) => isDay(`2000-${monthDay}`), failsAs("bad_date")),
    meter,
  }),
  z.strictObject({ kind: z.literal("once"), meter }),
]);
export type Schedule = z.infer<typeof schedule>;

const HALF_A_YEAR = 183;

function anniversaryAfter(day: Day, monthDay: string): Day {
  // Counted from a leap year, so that 29 February falls back to the 28th only when it must.
  const inYear = (year: number): Day => addMonths(`2000-${monthDay}`, (year - 2000) * 12);
  const thisYear = inYear(yearOf(day));
  return thisYear > day ? thisYear : inYear(yearOf(day) + 1);
}

/** The schedule's next turn after `day`. A one-off has none. */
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
    case "once":
      return null;
  }
}

/** When a job that was due on `due` is next due, once it is done on `doneOn`. */
export function dueAfterDone(repeat: Schedule, due: Day, doneOn: Day): Day | null {
  if (repeat.kind !== "yearly") return turnAfter(repeat, doneOn);
  // Early work counts for the coming date only if it is nearer to that one than to the last.
  return daysBetween(doneOn, due) > HALF_A_YEAR ? due : turnAfter(repeat, laterOf(due, doneOn));
}

export function defaultLead(repeat: Schedule): number {
  if (repeat.kind === "once") return 7;
  if (repeat.kind === "yearly") return 30;
  const days = repeat.kind === "days" ? repeat.every : (repeat.every * 365) / 12;
  return days >= 365 ? 30 : Math.min(7, Math.floor(days / 4));
}
