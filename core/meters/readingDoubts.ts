// What the owner must be asked about a reading that does not fit between its neighbours.
import { firstDayOf, lastDayOf } from "../dates/day";
import { roundToHundredths } from "../money/hundredths";
import type { FieldProblem } from "../records/problem";
import { compareText } from "../text/fold";
import type { DatedReading, Replacement } from "./reading";
import { datesOverlap, greatestRise } from "./readingOrder";
import { withTrueTotals, type CountedReading } from "./trueTotals";

export interface ReadingDoubt {
  /** "lowerThatDay" is lower than a reading of the same date, and so may simply have been taken first. */
  kind: "lower" | "lowerThatDay" | "steepRise";
  earlier: CountedReading;
  later: CountedReading;
}

function doubtsBetween(
  earlier: CountedReading | undefined,
  later: CountedReading | undefined,
): ReadingDoubt[] {
  if (!earlier || !later) return [];
  const rise = roundToHundredths(later.total - earlier.total);
  if (rise < 0) return [{ kind: "lower", earlier, later }];
  return rise > greatestRise(earlier, later) ? [{ kind: "steepRise", earlier, later }] : [];
}

type Neighbours = Partial<Record<"previous" | "own" | "next", CountedReading>>;

/** Where `typed` falls among its meter's `others`. */
export function placeAmong(others: DatedReading[], typed: DatedReading): Neighbours {
  const counted = withTrueTotals([...others, typed].sort((a, b) => compareText(a.date, b.date)));
  const place = counted.findIndex(({ entryId }) => entryId === typed.entryId);
  return { previous: counted[place - 1], own: counted[place], next: counted[place + 1] };
}

export function doubtsAbout(others: DatedReading[], typed: DatedReading): ReadingDoubt[] {
  const { previous, own, next } = placeAmong(others, typed);
  const doubts = [...doubtsBetween(previous, own), ...doubtsBetween(own, next)];
  if (doubts.length || !own || !next) return doubts;
  const isExplained = [own, next].some(({ wentRound, replaced }) => wentRound || replaced);
  const isLowerThatDay = datesOverlap(own, next) && own.date >= next.date && own.value < next.value;
  return isLowerThatDay && !isExplained ? [{ kind: "lowerThatDay", earlier: next, later: own }] : [];
}

/** A replacement must lie between the readings on either side of it. */
export function replacementProblem(
  { oldValue, newValue, date }: Replacement,
  earlier: DatedReading | undefined,
  later: DatedReading | undefined,
): FieldProblem | null {
  if (earlier && oldValue < earlier.value)
    return { field: "oldValue", code: "too_small", limit: earlier.value };
  if (later && newValue > later.value) return { field: "newValue", code: "too_large", limit: later.value };
  const isTooEarly = !!date && !!earlier && lastDayOf(date) < firstDayOf(earlier.date);
  const isTooLate = !!date && !!later && firstDayOf(date) > lastDayOf(later.date);
  return isTooEarly || isTooLate ? { field: "date", code: "invalid" } : null;
}

/** The latest drop that nobody was asked about. It came from a sheet, an earlier version, a deletion or two phones. */
export const unexplainedDropIn = (readings: CountedReading[]): ReadingDoubt | undefined =>
  readings
    .flatMap((reading, index) => doubtsBetween(readings[index - 1], reading))
    .filter(({ kind }) => kind === "lower")
    .at(-1);
