// Finds the header among a table's lines, and the rows of data below it.
import { isFilled, type Cell } from "./cell";
import { fieldNamed, labelOf, type Layout } from "./layout";
import { SHEET_COLUMNS_LIMIT, SheetError } from "./limits";

/** A line of the file that is not empty. */
export interface Row {
  /** Its number, as a spreadsheet shows it. */
  line: number;
  cells: Cell[];
  /** The columns that a merged range from above has filled. */
  merged?: number[];
  /** Why it cannot be read as data. */
  fault?: "open_quote" | "extra_cells" | "taken_as_header";
}

export interface Table {
  /** A workbook's name for the sheet, or the title above one table of several. */
  name?: string;
  /** The lone cell just above its header. */
  title?: string;
  /** How a text file was decoded, if it has more than plain ASCII. */
  encoding?: string;
  headers: string[];
  /** What each column is called: its header, or else its letter. */
  labels: string[];
  /** How many headers are names that the layout knows. */
  known: number;
  rows: Row[];
}

export const HEADER_SEARCH_ROWS = 50;

/** "$8,000" without quotation marks makes two cells, and the one that it pushes off the end may be empty. */
const hasSplitNumber = (cells: Cell[]): boolean =>
  cells.some(
    (cell, index) => /^\d{3}(\.\d\d)?$/.test(String(cell)) && /(^|\D)\d{1,3}$/.test(String(cells[index - 1])),
  );

export function loneCellOf(row: Row | undefined): string | undefined {
  const first = row?.cells.findIndex(isFilled) ?? -1;
  const isLone = first >= 0 && !row?.cells.some((cell, column) => column > first && isFilled(cell));
  return isLone ? String(row?.cells[first]) : undefined;
}

export const knownNamesIn = (cells: Cell[], layout: Layout): number =>
  new Set(cells.flatMap((cell) => (isFilled(cell) && fieldNamed(String(cell), layout)) || [])).size;

/** The row with the most known names. With none, the first of the widest. */
export function headerOf(rows: Cell[][], layout: Layout): { index: number; known: number; width: number } {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((cells, index) => ({
    index,
    known: knownNamesIn(cells.slice(0, SHEET_COLUMNS_LIMIT), layout),
    width: cells.filter(isFilled).length,
  }));
  // A lone "Notes" or "Model" is a title, where there are wider rows.
  const isTable = candidates.some(({ width }) => width > 2);
  const [best = { index: 0, known: 0, width: 0 }] = candidates
    .filter(({ width }) => width > (isTable ? 1 : 0))
    .sort((a, b) => b.known - a.known || (a.known ? 0 : b.width - a.width));
  return best;
}

/** As at the top of each printed page, or in a header that is merged over two rows. */
function repeatsHeader(cells: Cell[], headers: Cell[]): boolean {
  const first = headers.findIndex(isFilled);
  const isSame = (cell: Cell, column: number): boolean =>
    isFilled(cell) && String(cell).toLowerCase() === String(headers[column]).toLowerCase();
  if (!isSame(cells[first] ?? "", first)) return false;
  return cells.filter(isSame).length > cells.filter(isFilled).length / 2;
}

/** A workbook leaves its empty columns out, so `columnNumbers` says where the others stood. */
export function tableOf(lines: Row[], layout: Layout, columnNumbers?: number[]): Table {
  const { index: at, known } = headerOf(
    lines.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => cells),
    layout,
  );
  const { line = 1, cells: headerCells = [] } = lines[at] ?? {};
  const width = columnNumbers?.length ?? headerCells.length;
  if (width > SHEET_COLUMNS_LIMIT) throw new SheetError("too_many_columns");
  const headers = Array.from({ length: width }, (_, column) => String(headerCells[column] ?? ""));
  const below = lines.slice(at + 1).filter(({ cells }) => !repeatsHeader(cells, headers));

  const isAllWider = below.length > 2 && below.every(({ cells }) => cells.length !== width);
  const usualWidth = width + Number(isAllWider);
  const rows = below.map((row): Row => {
    const { cells, fault } = row;
    if (fault || cells.length <= width) return row;
    const hasExtra =
      cells.slice(width).some(isFilled) || (cells.length > usualWidth && hasSplitNumber(cells));
    return hasExtra ? { ...row, fault: "extra_cells" } : row;
  });
  // With no known name in it, it may be no header at all.
  if (!known) rows.unshift({ line, cells: headerCells, fault: "taken_as_header" });
  const labels = headers.map((header, column) => labelOf(header, columnNumbers?.[column] ?? column));
  return { title: loneCellOf(lines[at - 1])?.replace(/^#+\s*/, ""), headers, labels, known, rows };
}
