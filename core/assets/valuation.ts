// The asset form shows the last valuation. An edit of it is a new valuation or a correction, and only the owner knows which.
import type { Day, LooseDay } from "../dates/day";
import { entryKind } from "../logbook/entry";
import { addEntry } from "../logbook/entryChanges";
import { newestValuation, valuationsOf } from "../logbook/timeline";
import type { Money } from "../money/money";
import { edit, isSameValue, type Op, type RuleContext } from "../records/ops";
import type { AssetDetails } from "./assetDetails";

export interface Valuation {
  amount: Money;
  date: LooseDay | null;
}

export type ValuationIntent = "new" | "correction";

export const isSameValuation = (a: Valuation, b: Valuation): boolean =>
  a.date === b.date && isSameValue(a.amount, b.amount);

/** It is dated today, unless the owner typed a date. One left over from the last valuation was not typed. */
export function asNewValuation({ amount, date }: Valuation, today: Day, last?: Valuation): Valuation {
  const isDateTyped = date !== null && date !== last?.date;
  return { amount, date: isDateTyped ? date : today };
}

/** `typed` is what the form holds. A first valuation is always new, and an unchanged one writes nothing. */
export function saveValuation(
  context: RuleContext,
  details: AssetDetails,
  typed: Valuation,
  intent: ValuationIntent,
): Op[] {
  const last = newestValuation(details.entries);
  if (last && isSameValuation(last, typed)) return [];
  if (last && intent === "correction") return edit(entryKind, last, typed);
  const valuation = asNewValuation(typed, context.today, last);
  return [addEntry(context, details.asset.id, { type: "valuation", ...valuation })];
}

/** How far the valuation is above the agreed value, if it is. Two currencies cannot be compared. */
export function underinsuredBy({ asset: { agreedValue }, entries }: AssetDetails): Money | null {
  const value = newestValuation(entries)?.amount;
  if (!value || value.currency !== agreedValue?.currency) return null;
  const hundredths = value.hundredths - agreedValue.hundredths;
  return hundredths > 0 ? { ...value, hundredths } : null;
}

/** Whether the date that the owner gave puts it behind another valuation, which would be the current value. */
export function isBackdated(
  details: AssetDetails,
  typed: Valuation,
  intent: ValuationIntent,
  today: Day,
): boolean {
  const last = newestValuation(details.entries);
  const { date } = intent === "new" ? asNewValuation(typed, today, last) : typed;
  if (date === today || date === last?.date) return false;
  const others = valuationsOf(details.entries).filter(({ id }) => intent === "new" || id !== last?.id);
  return others.some((other) => (other.date ?? "") > (date ?? ""));
}
