// A meter's readings without a logbook around them.
import { datedReading } from "../meters/reading";
import { withTrueTotals } from "../meters/trueTotals";

/** Its entry's id is its date and figure. */
export function readOn(date, value, more = {}) {
  const stored = { value, unit: "mi", ...more };
  return datedReading(stored, { entryId: `${date} ${value}`, date }, stored.unit);
}

export const WENT_ROUND = { wentRound: true };
export const replaced = (oldValue, newValue, date?) => ({ replaced: { oldValue, newValue, date } });
export const totalsOf = (...readings) => withTrueTotals(readings).map(({ total }) => total);
