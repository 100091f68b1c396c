// Amounts and readings as sheets spell them.
import { parseHundredths, type DecimalMark, type Parsed } from "../money/hundredths";

/** "1.234" and "1,234" may be a thousand and more, or a little over one. */
const MAY_BE_EITHER = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Drops the dash that stands for no cents, and moves a trailing minus to the front. */
export const bareNumber = (text: string): string =>
  text.replace(/[.,]\s?[-–—]+$/, "").replace(/^(.*\d)\s*[-−]$/, "-$1");

/** The decimal mark that a number shows beyond doubt, if it shows one. */
export function markShownBy(text: string): DecimalMark | null {
  if (MAY_BE_EITHER.test(text)) return null;
  const marks = ([".", ","] as const).filter((mark) => "hundredths" in parseHundredths(text, mark));
  return (marks.length === 1 && marks[0]) || null;
}

/** `marks` are those that the sheet's other numbers show. Null if only the user can say. */
export function readNumber(text: string, marks: Set<DecimalMark>, chosen?: DecimalMark): Parsed | null {
  const separator = MAY_BE_EITHER.exec(text)?.[1] as DecimalMark | undefined;
  if (!separator) return parseHundredths(text, markShownBy(text) ?? (/,\d*$/.test(text) ? "," : "."));
  const other = separator === "," ? "." : ",";
  // With no clue, "142,000" is still thousands: nobody writes a price with a comma and three decimals.
  const groupsThousands = !marks.has(separator) && (marks.has(other) || separator === ",");
  const mark = groupsThousands ? other : chosen;
  return mark ? parseHundredths(text, mark) : null;
}
