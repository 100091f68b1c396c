// Money is whole hundredths with a currency. Currencies are never added together.
import * as z from "zod";

export const hundredths = z.int().min(0).max(1e14);
export const currency = z.string().regex(/^[A-Z]{3}$/);
export const money = z.strictObject({ hundredths, currency });
export type Money = z.infer<typeof money>;

export function totalsByCurrency(amounts: Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const amount of amounts)
    totals.set(amount.currency, (totals.get(amount.currency) ?? 0) + amount.hundredths);
  return [...totals]
    .map(([currency, hundredths]) => ({ currency, hundredths }))
    .sort((a, b) => b.hundredths - a.hundredths);
}
