import { withoutFormulaGuard } from "../text/formula";

export type Cell = string | number;

/** Cells are read as text. A workbook's numbers and dates are already past any locale, and are kept so. */
export function cellOf(value: unknown): Cell {
  if (typeof value === "number") return value;
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // ="00123" is how other programs keep a spreadsheet from dropping the zeros.
  return withoutFormulaGuard(
    String(value ?? "")
      .trim()
      .replace(/^="([^"]*)"$/, "$1"),
  ).normalize("NFC");
}
