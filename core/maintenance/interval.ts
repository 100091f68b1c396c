// Intervals as people say them: "every 3 weeks" is stored as 21 days, and "every 2 years" as 24 months.
import * as z from "zod";
import { DAYS_IN_YEAR } from "./schedule";

export interface StoredInterval {
  kind: "days" | "months" | "monthEnd";
  every: number;
}

export interface SpokenInterval {
  kind: StoredInterval["kind"] | "weeks" | "years";
  every: number;
}

export const everyWeeks = z.int().min(1).max(5214);
export const everyYears = z.int().min(1).max(100);

const DAYS_IN_WEEK = 7;
const MONTHS_IN_YEAR = 12;
/** People say "monthly" and "every 6 months" for these, but "every 90 days". */
const MONTHS_BY_DAYS: Record<number, number> = { 30: 1, 180: 6 };

export function spokenInterval({ kind, every }: StoredInterval): SpokenInterval {
  if (kind === "months" && every % MONTHS_IN_YEAR === 0)
    return { kind: "years", every: every / MONTHS_IN_YEAR };
  if (kind !== "days") return { kind, every };
  if (every % DAYS_IN_YEAR === 0) return { kind: "years", every: every / DAYS_IN_YEAR };
  if (every % DAYS_IN_WEEK === 0) return { kind: "weeks", every: every / DAYS_IN_WEEK };
  const months = MONTHS_BY_DAYS[every];
  return months ? { kind: "months", every: months } : { kind, every };
}

/** An interval that still reads as `before` does is kept, so that 30 days never turn into a calendar month unasked. */
export function storedInterval(
  { kind, every }: SpokenInterval,
  before: StoredInterval | null,
): StoredInterval {
  const spokenBefore = before && spokenInterval(before);
  if (before && spokenBefore?.kind === kind && spokenBefore.every === every) return before;
  if (kind === "weeks") return { kind: "days", every: every * DAYS_IN_WEEK };
  if (kind === "years") return { kind: "months", every: every * MONTHS_IN_YEAR };
  return { kind, every };
}
