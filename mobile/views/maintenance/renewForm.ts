// The text of a renewal's form, and how it becomes the renewal.
import type { Asset } from "@restoration/core/assets/asset";
import type { Day } from "@restoration/core/dates/day";
import type { Expiry } from "@restoration/core/maintenance/expiry";
import { hasOnePremium, isRenewedWith, type Insured } from "@restoration/core/maintenance/policy";
import { proposedExpiry } from "@restoration/core/maintenance/renewals";
import type { Money } from "@restoration/core/money/money";
import { line } from "@restoration/core/records/fields";
import * as z from "zod";
import { amountInput, amountText, dayText, laterThan, moneyOf, textInput } from "../../utils/inputs";

const moneyInput = z
  .object({ amount: amountInput, currency: z.string() })
  .transform(({ amount, currency }) => moneyOf(amount, currency));

export const renewFormSchema = ({ date }: Expiry, today: Day) =>
  z.object({
    until: laterThan(date ?? today),
    cost: moneyInput,
    number: textInput(line),
    issuer: textInput(line),
    premium: moneyInput,
    /** One for each asset on the policy, in their order. */
    insured: z.array(z.object({ isRenewed: z.boolean(), agreedValue: moneyInput, premium: moneyInput })),
  });

type Schema = ReturnType<typeof renewFormSchema>;
export type RenewFormText = z.input<Schema>;
export type RenewFormValues = z.output<Schema>;

export function renewFormText(
  expiry: Expiry,
  onPolicy: Asset[],
  today: Day,
  defaultCurrency: string,
): RenewFormText {
  const { asset } = expiry;
  const moneyText = (money: Money | null): z.input<typeof moneyInput> => ({
    amount: amountText(money?.hundredths),
    currency: (money ?? asset.premium)?.currency ?? defaultCurrency,
  });
  return {
    until: dayText(proposedExpiry(expiry, today)),
    cost: moneyText(null),
    number: expiry.number,
    issuer: expiry.issuer ?? "",
    premium: moneyText(asset.premium),
    insured: onPolicy.map((each) => ({
      isRenewed: each.id === asset.id || isRenewedWith(asset, each),
      agreedValue: moneyText(each.agreedValue),
      premium: moneyText(each.premium),
    })),
  };
}

/** The assets that are ticked, with their figures as typed. */
export function chosenInsured(values: RenewFormValues, onPolicy: Asset[]): Insured[] {
  const isPremiumShared = hasOnePremium(onPolicy);
  return onPolicy.flatMap((asset, index) => {
    const typed = values.insured[index];
    if (!typed?.isRenewed) return [];
    return [
      { asset, agreedValue: typed.agreedValue, premium: isPremiumShared ? values.premium : typed.premium },
    ];
  });
}
