// Finds the header among a sheet's rows, and the rows of data below it.
import { fold } from "../text/fold";
import { cellOf, type Cell } from "./cell";
import { fieldNamed, type Layout } from "./layout";

export interface Row {
  /** Its number, as a spreadsheet shows it. */
  line: number;
  cells: Cell[];
  /** Why it cannot be read as data. */
  fault?: "open_quote" | "extra_cells" | "taken_as_header";
}

export interface Table {
  /** A workbook's name for the sheet. */
  name?: string;
  /** How a text file was decoded. */
  encoding?: string;
  headers: string[];
  /** How many headers are names that the layout knows. */
  known: number;
  rows: Row[];
}

export const HEADER_SEARCH_ROWS = 50;

const isRuledLine = (cells: Cell[]): boolean =>
  cells.every((cell) => /^[\s\-–—=_*|+:`]*$/.test(String(cell)));

/** "$8,000" without quotation marks makes two cells, and the one that it pushes off the end may be empty. */
const hasSplitNumber = (cells: Cell[]): boolean =>
  cells.some(
    (cell, index) => /^\d{3}(\.\d\d)?$/.test(String(cell)) && /(^|\D)\d{1,3}$/.test(String(cells[index - 1])),
  );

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
export function tableOf(values: unknown[][], layout: Layout, misquoted = new Set<number>()): Table {
  const all = values.map((row) => row.map(cellOf));
  const { index: at, known } = headerOf(all, layout);
  const headers = (all[at] ?? []).map(String);
  const headerText = fold(headers.join());
  const isAllWider =
    all.length > at + 3 && all.slice(at + 1).every((cells) => cells.length !== headers.length);
  const usualWidth = headers.length + Number(isAllWider);
  const rows = all.flatMap((cells, index): Row[] => {
    const isHeaderAgain = cells[0] === headers[0] && fold(cells.join()) === headerText;
    // With no known name in it, it may be no header at all.
    if (index === at && !known) return [{ line: index + 1, cells: [], fault: "taken_as_header" }];
    if (index <= at || isRuledLine(cells) || isHeaderAgain) return [];
    const hasExtraCells =
      cells.slice(headers.length).some((cell) => cell !== "") ||
      (cells.length > usualWidth && hasSplitNumber(cells));
    const fault = misquoted.has(index) ? "open_quote" : hasExtraCells ? "extra_cells" : undefined;
    return [{ line: index + 1, cells, fault }];
  });
  return { headers, known, rows };
}
