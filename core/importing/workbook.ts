// Reads the sheets of an xlsx file. Only the cells that are there are visited, however far apart they lie.
import { read, utils, type CellObject, type WorkBook, type WorkSheet } from "@e965/xlsx/dist/xlsx.mini.min";
import { isFilled, type Cell } from "./cell";
import type { Layout } from "./layout";
import { FILE_LINES_LIMIT, SHEET_COLUMNS_LIMIT, SheetError } from "./limits";
import { isBlank, tablesOf } from "./sections";
import type { Row, Table } from "./table";
import { workbookCellReader } from "./workbookCells";
import { checkedCopyOf } from "./workbookZip";

function open(bytes: Uint8Array): WorkBook {
  try {
    const only = { cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
    const book = read(checkedCopyOf(bytes), { type: "array", ...only });
    // The library passes over a sheet that it cannot read.
    if (book.SheetNames.every((name) => book.Sheets[name])) return book;
  } catch (error) {
    if (error instanceof SheetError) throw error;
  }
  throw new SheetError("damaged_file");
}

/** A range's value holds for each row that it spans. It does not go across, since that is how headings are made. */
function fillMergedRanges(sheet: WorkSheet, rows: Map<number, Row>, columnNumbers: number[]): void {
  for (const { s: start, e: end } of sheet["!merges"] ?? []) {
    const column = columnNumbers.indexOf(start.c);
    const cell = rows.get(start.r)?.cells[column];
    if (!isFilled(cell)) continue;
    for (let index = start.r + 1; index <= Math.min(end.r, start.r + FILE_LINES_LIMIT); index++) {
      const row = rows.get(index);
      if (!row) continue;
      row.cells[column] = cell;
      row.merged = [...(row.merged ?? []), column];
    }
  }
}

function linesOf(sheet: WorkSheet, cellFrom: (cell: CellObject) => Cell): [Row[], number[]] {
  const found = Object.keys(sheet)
    .filter((address) => !address.startsWith("!"))
    .map((address) => ({ at: utils.decode_cell(address), cell: cellFrom(sheet[address]) }))
    .filter(({ cell }) => isFilled(cell));
  const columnNumbers = [...new Set(found.map(({ at }) => at.c))].sort((a, b) => a - b);
  if (columnNumbers.length > SHEET_COLUMNS_LIMIT) throw new SheetError("too_many_columns");
  const columns = new Map(columnNumbers.map((number, column) => [number, column]));

  const rows = new Map<number, Row>();
  for (const { at, cell } of found) {
    const row = rows.get(at.r) ?? { line: at.r + 1, cells: Array<Cell>(columns.size).fill("") };
    row.cells[columns.get(at.c) ?? 0] = cell;
    if (rows.set(at.r, row).size > FILE_LINES_LIMIT) throw new SheetError("too_many_rows");
  }
  fillMergedRanges(sheet, rows, columnNumbers);
  const lines = [...rows.values()].filter(({ cells }) => !isBlank(cells));
  return [lines.sort((a, b) => a.line - b.line), columnNumbers];
}

export function readWorkbook(bytes: Uint8Array, layout: Layout): Table[] {
  const book = open(bytes);
  const cellFrom = workbookCellReader(!!book.Workbook?.WBProps?.date1904);
  return book.SheetNames.flatMap((name) => {
    const [lines, columnNumbers] = linesOf(book.Sheets[name] ?? {}, cellFrom);
    return tablesOf(lines, layout, name, columnNumbers);
  });
}
