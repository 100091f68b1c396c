// The currency that a cell or a header names, by code or by sign.
import { CURRENCIES } from "../money/currencies";

// A sign that several currencies share lists them all, the usual one first.
const SIGNS: Record<string, string[]> = {
  $: ["USD", "CAD", "AUD", "NZD", "SGD", "HKD", "MXN"],
  US$: ["USD"],
  C$: ["CAD"],
  CA$: ["CAD"],
  A$: ["AUD"],
  AU$: ["AUD"],
  NZ$: ["NZD"],
  R$: ["BRL"],
  "€": ["EUR"],
  EURO: ["EUR"],
  "£": ["GBP"],
  "¥": ["JPY", "CNY"],
  "₹": ["INR"],
  KR: ["SEK", "NOK", "DKK", "ISK"],
  FR: ["CHF"],
  ZŁ: ["PLN"],
  KČ: ["CZK"],
};
const AT_EITHER_END = /^\s*([\p{L}\p{Sc}]+)\.?|([\p{L}\p{Sc}]+)\.?\s*$/u;

/** The currencies that `text` may mean, and the text without that mark. */
export function currencyIn(text: string): { codes: string[]; rest: string } | null {
  const mark = AT_EITHER_END.exec(text)?.slice(1).join("").normalize("NFKC").toUpperCase() ?? "";
  const codes = CURRENCIES.includes(mark) ? [mark] : SIGNS[mark];
  if (!codes) return null;
  const rest = text.replace(AT_EITHER_END, "").trim();
  // "$12,000 CAD" says it twice, and the code says it better.
  const again = codes.length > 1 ? currencyIn(rest) : null;
  return again ?? { codes, rest };
}
