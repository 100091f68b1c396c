// Renewing moves an expiry on, and logs it.
import { addMonths, type Day } from "../dates/day";
import { addEntry } from "../logbook/entryChanges";
import type { Money } from "../money/money";
import type { Op, RuleContext } from "../records/ops";
import type { Expiry } from "./expiry";

/** One term on from the old date, or as many terms as it takes to pass today. */
export function proposedExpiry({ date, termMonths }: Pick<Expiry, "date" | "termMonths">, today: Day): Day {
  const after = (terms: number): Day => addMonths(date ?? today, terms * termMonths);
  let terms = 1;
  while (after(terms) <= today) terms++;
  return after(terms);
}

/** What is left out stays as it is. */
export interface RenewalDetails {
  until: Day;
  cost?: Money | null;
  number?: string;
  issuer?: string;
}

const ifReplaced = (before = "", after = before): string => (after === before ? "" : before);

export function renew(
  context: RuleContext,
  expiry: Expiry,
  { until, cost, number, issuer }: RenewalDetails,
): Op[] {
  return [
    ...expiry.edit({ date: until, number, issuer }),
    addEntry(context, expiry.asset.id, {
      type: "renewal",
      renewal: expiry.renewal,
      certificateId: expiry.certificateId,
      // The entry outlives its certificate.
      title: expiry.name,
      amount: cost,
      date: context.today,
      renewedUntil: until,
      expiryBefore: expiry.date,
      issuerBefore: ifReplaced(expiry.issuer, issuer),
      numberBefore: ifReplaced(expiry.number, number),
    }),
  ];
}
