// Finds the header among a sheet's rows, and the rows of data below it.
import { fold } from "../text/fold";
import { fieldNamed, type Layout } from "./layout";

export type Cell = string | number;

export interface Row {
  /** Its number, as a spreadsheet shows it. */
  line: number;
  cells: Cell[];
  /** Its cells cannot be told apart. */
  fault?: "open_quote" | "extra_cells";
}

export interface Table {
  /** A workbook's name for the sheet. */
  name?: string;
  headers: string[];
  /** How many headers are names that the layout knows. */
  known: number;
  rows: Row[];
}

export const HEADER_SEARCH_ROWS = 50;

const isRuledLine = (cells: Cell[]): boolean =>
  cells.every((cell) => /^[\s\-–—=_*|+:`]*$/.test(String(cell)));

/** The row with the most known names. With none, the first of the widest. */
export function headerOf(rows: Cell[][], layout: Layout): { index: number; known: number; width: number } {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((cells, index) => ({
    index,
    known: new Set(cells.flatMap((cell) => fieldNamed(String(cell), layout) ?? [])).size,
    width: cells.filter((cell) => cell !== "").length,
  }));
  // A lone "Notes" or "Model" is a title, where there are wider rows.
  const isTable = candidates.some(({ width }) => width > 2);
  const [best = { index: 0, known: 0, width: 0 }] = candidates
    .filter(({ width }) => width > (isTable ? 1 : 0))
    .sort((a, b) => b.known - a.known || (a.known ? 0 : b.width - a.width));
  return best;
}

/** `misquoted` holds the indexes of the rows whose quotes do not close. */
export function tableOf(all: Cell[][], layout: Layout, misquoted = new Set<number | undefined>()): Table {
  const { index: at, known } = headerOf(all, layout);
  const headers = (all[at] ?? []).map(String);
  const headerText = fold(headers.join());
  const rows = all.flatMap((cells, index): Row[] => {
    const isHeaderAgain = cells[0] === headers[0] && fold(cells.join()) === headerText;
    if (index <= at || isRuledLine(cells) || isHeaderAgain) return [];
    const hasExtraCells = cells.slice(headers.length).some((cell) => cell !== "");
    const fault = misquoted.has(index) ? "open_quote" : hasExtraCells ? "extra_cells" : undefined;
    return [{ line: index + 1, cells, fault }];
  });
  return { headers, known, rows };
}
