// What a meter has counted in all, through going round and being replaced.
import { firstDayOf, laterOf, type Day } from "../dates/day";
import { roundToHundredths } from "../money/hundredths";
import type { DatedReading, Replacement } from "./reading";
import { inOrderTaken } from "./readingOrder";
import { retells, withReplacementsInPlace } from "./replacements";

/** It has `wentRound` or `replaced` only if it is the first reading to tell of that. */
export interface CountedReading extends DatedReading {
  /** The first day on which it can have been taken. */
  day: Day;
  total: number;
}

/** `readings` are by date. A drop that nobody has explained is taken as it stands. */
export function withTrueTotals(readings: DatedReading[]): CountedReading[] {
  const counted: CountedReading[] = [];
  let notShown = 0;
  let lastReplacement: Replacement | undefined;
  for (const reading of withReplacementsInPlace(inOrderTaken(readings))) {
    const previous = counted.at(-1);
    const isLower = !!previous && reading.value < previous.value;
    const isRetold = !!previous && !!lastReplacement && retells(reading, previous, lastReplacement);
    const replaced = isRetold ? undefined : reading.replaced;
    const wentRound = isLower && !replaced ? reading.wentRound : undefined;
    if (replaced) notShown += replaced.oldValue - replaced.newValue;
    if (wentRound && previous) notShown += previous.goesRoundAt;
    lastReplacement = replaced ?? lastReplacement;
    const day = laterOf(firstDayOf(reading.date), previous?.day ?? "");
    counted.push({
      ...reading,
      replaced,
      wentRound,
      day,
      total: roundToHundredths(reading.value + notShown),
    });
  }
  return counted;
}
