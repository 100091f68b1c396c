// One cell of a sheet, and the words that people put in place of a value or beside it.
import { withoutFormulaGuard } from "../text/formula";

/** A workbook's plain numbers are already past any locale, and are kept so. */
export type Cell = string | number;

const NEEDS_TIDYING = /^['=]|[^ -~]/;

export function cellOf(value: Cell): Cell {
  if (typeof value === "number") return value;
  const text = value.trim();
  if (!NEEDS_TIDYING.test(text)) return text;
  // ="00123" is how other programs keep a spreadsheet from dropping the zeros.
  return withoutFormulaGuard(text.replace(/^="([^"]*)"$/, "$1")).normalize("NFC");
}

export const isFilled = (cell: Cell | undefined): cell is Cell => cell !== undefined && cell !== "";

const NOTHING =
  /^(#?n\.?\/?a\.?|none|null|nil|unk(nown)?\.?|not (known|available|applicable|recorded)|unbekannt|inconnu|tb[acd]|0001-01-01|[-–—?]*)$/i;

export const isNothing = (cell: Cell): boolean => typeof cell === "string" && NOTHING.test(cell);

const ABOUT = /^(?:(?:circa|ca?|about|around|approx(?:imately)?|est|um)(?:\.\s*|\s+|(?=\d))|[~≈]\s*)/i;
const OR_SO = /\s*(?:\?|\(?\b(?:approx|est)\.?\)?|-?ish)$/i;

/** "1931" from "c. 1931" or "1931?". */
export const withoutHedge = (text: string): string => text.replace(ABOUT, "").replace(OR_SO, "");

/** Empty, or a ditto mark. */
export const meansAsAbove = (text: string): boolean => /^(|"|''|〃|ditto)$/i.test(text);
