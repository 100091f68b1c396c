import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import {
  asNewValuation,
  isBackdated,
  isSameValuation,
  type Valuation,
  type ValuationIntent,
} from "@restoration/core/assets/valuation";
import type { Day } from "@restoration/core/dates/day";
import { newestValuation } from "@restoration/core/logbook/timeline";
import { askToChoose } from "../../hooks/prompts";
import { dotted, formatDay, formatMoney } from "../../utils/format";

const describe = ({ amount, date }: Valuation, source?: string): string =>
  `${formatMoney(amount)} (${dotted(formatDay(date), source)})`;

/** Asks only if there is a last valuation and `typed` differs from it. Undefined if the owner backs out. */
export async function askValuationIntent(
  details: AssetDetails,
  typed: Valuation,
  today: Day,
): Promise<ValuationIntent | undefined> {
  const last = newestValuation(details.entries);
  if (!last || isSameValuation(last, typed)) return "new";

  const before = describe(last, last.by);
  const added = describe(asNewValuation(typed, today, last));
  const corrected = describe(typed, last.by);
  const explain = (intent: ValuationIntent, outcome: string): string =>
    isBackdated(details, typed, intent, today)
      ? t`${outcome} That will not be the current value, since another valuation is later.`
      : outcome;
  return askToChoose<ValuationIntent>({
    title: t`A new valuation, or a correction?`,
    message: [
      explain("new", t`A new valuation keeps ${before} in the logbook, and adds ${added}.`),
      explain("correction", t`A correction replaces the last one with ${corrected}.`),
    ].join("\n\n"),
    options: [
      { label: t`Add a new valuation`, value: "new" },
      { label: t`Correct the last one`, value: "correction" },
    ],
    cancelLabel: t`Keep editing`,
  });
}
