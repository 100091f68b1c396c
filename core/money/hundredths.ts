// Decimal numbers as whole hundredths, so that sums are exact.
export type DecimalMark = "." | ",";
export type Parsed = { hundredths: number } | { problem: "not_a_number" | "negative" | "too_many_decimals" };

// Groups of three, or the Indian groups of two before a last three.
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}(_\d{3})+|[1-9]\d?(_\d{2})+_\d{3})$/;

export function parseHundredths(text: string, mark: DecimalMark): Parsed {
  const trimmed = text.trim();
  if (/^[-−(]/.test(trimmed)) return { problem: "negative" };
  const [whole = "", fraction = "", ...rest] = trimmed.split(mark);
  const grouped = whole.replace(/[.,'’\s]/g, "_");
  const isNumber = /\d/.test(trimmed) && !rest.length && WHOLE_PART.test(grouped) && /^\d*$/.test(fraction);
  if (!isNumber) return { problem: "not_a_number" };
  if (/[1-9]/.test(fraction.slice(2))) return { problem: "too_many_decimals" };
  return { hundredths: Number(grouped.replace(/_/g, "") + fraction.padEnd(2, "0").slice(0, 2)) };
}

/** "45.000" reads as 45.00, but half the world writes 45,000 that way. Null if `text` leaves no such doubt. */
export function bothReadingsOf(
  text: string,
  mark: DecimalMark,
): { asDecimals: number; asThousands: number } | null {
  const [, whole, separator, lastThree] = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(text.trim()) ?? [];
  const parsed = parseHundredths(text, mark);
  if (separator !== mark || "problem" in parsed) return null;
  return { asDecimals: parsed.hundredths, asThousands: Number(`${whole}${lastThree}`) * 100 };
}

/** The text that `parseHundredths` reads back, without grouping. */
export function toTypedHundredths(hundredths: number, mark: DecimalMark): string {
  const fraction = hundredths % 100;
  const whole = String((hundredths - fraction) / 100);
  return fraction ? `${whole}${mark}${String(fraction).padStart(2, "0")}` : whole;
}

export const roundToHundredths = (value: number): number => Math.round(value * 100) / 100;
