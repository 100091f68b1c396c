// Amounts and readings as sheets spell them.
import type { MeterUnit } from "../meters/units";
import { parseHundredths, type DecimalMark, type Parsed } from "../money/hundredths";
import type { Cell } from "./cell";
import { currencyIn } from "./currencySigns";

/** "1.234" and "1,234" may be a thousand and more, or a little over one. */
const MAY_BE_EITHER = /^[1-9]\d{0,2}([.,])\d{3}$/;

const METER_UNIT = /\s*(?:^|(?<=[\d\s]))(km|kms|kilomet(?:er|re)s|mi|miles|h|hrs?|hours)\.?$/i;
const SCALE = /(?<=\d)\s?(k|m|million)(?!\p{L})/iu;
// How a spreadsheet shows a number in a narrow column.
const SCIENTIFIC = /^\d([.,]\d+)?e\+\d+$/i;

export const isScientific = (text: string): boolean => SCIENTIFIC.test(text);

/** The unit that the text ends in, if any. */
export function unitIn(text: string): MeterUnit | undefined {
  const word = METER_UNIT.exec(text)?.[1]?.toLowerCase();
  return word?.startsWith("k") ? "km" : word?.startsWith("m") ? "mi" : word ? "h" : undefined;
}

/** A number taken apart from what is written around it. */
export interface Figure {
  digits: string;
  /** 1,000 for "45k". */
  scale: number;
  /** The currencies that its sign may mean. */
  codes?: string[];
  unit?: MeterUnit;
}

export function figureIn(cell: Cell): Figure {
  // A workbook's number may be a formula's result, with any number of decimals.
  if (typeof cell === "number") return { digits: cell.toFixed(2), scale: 1 };
  if (/^[\d.,]+$/.test(cell)) return { digits: cell, scale: 1 };
  if (isScientific(cell)) return figureIn(Number(cell.replace(",", ".")));
  const text = cell.normalize("NFKC");
  const scaleWord = SCALE.exec(text)?.[1]?.toLowerCase();
  // A minus may stand outside the currency: "-$5", "($5)".
  const [, minus = "", unsigned = ""] =
    /^([-−(]?)(.*)$/s.exec(text.replace(METER_UNIT, "").replace(SCALE, "")) ?? [];
  const { codes, rest = unsigned } = currencyIn(unsigned) ?? {};
  // A dash may stand for no cents, and a minus may trail.
  const digits = (minus + rest).replace(/[.,]\s?[-–—]+$/, "").replace(/^(.*\d)\s*[-−]$/, "-$1");
  return { digits, scale: scaleWord ? (scaleWord === "k" ? 1e3 : 1e6) : 1, codes, unit: unitIn(text) };
}

/** The decimal mark that a number shows beyond doubt, if it shows one. */
export function markShownBy(text: string): DecimalMark | null {
  if (/^\d*$/.test(text) || MAY_BE_EITHER.test(text)) return null;
  const beforeCents = /^\d+([.,])\d\d?$/.exec(text)?.[1];
  if (beforeCents) return beforeCents as DecimalMark;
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
