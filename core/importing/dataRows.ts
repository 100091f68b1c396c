// Tells the rows of data from the headings, footnotes and totals among them.
import { LONG_TEXT_LIMIT } from "../records/fields";
import { isFilled, type Cell } from "./cell";
import { writtenDatesIn } from "./cellDates";
import { isOwnExport } from "./layout";
import { NO, YES_OR_NO } from "./questions";
import { problemAt, type CellProblem, type Reader, type RowEdit, type RowProblem } from "./reader";
import { loneCellOf, type Row } from "./table";
import { meaningOf } from "./words";

export interface DataRow extends Row {
  /** The last heading above it. */
  heading?: string;
}

const SUM_WORD = "(?:grand |sub[- ]?)?totals?|sum|average|summe|zwischensumme|gesamt";
const ONLY_SUM_WORD = new RegExp(`^(${SUM_WORD})\\W*$`, "i");
const WITH_SUM_WORD = new RegExp(`^(${SUM_WORD})\\b|\\b(${SUM_WORD})\\W*$`, "i");
const REMARK = /^([*†#([]|(notes?|nb|n\.b|source|key|(last )?updated|printed)\b)|:$|(\S+\s+){6}/i;
const SAMPLE_ROWS = 50;

export function corrected(row: Row, edit: RowEdit | undefined): Row {
  if (!edit?.cells) return row;
  const cells = Object.assign([...row.cells], edit.cells);
  const merged = row.merged?.filter((column) => edit.cells?.[column] === undefined);
  return { line: row.line, cells: Array.from(cells, (cell) => cell ?? ""), merged };
}

/** "Total engine rebuild" has a date, and "Total Recall" a type or a year. A sum line has only figures. */
function isTotal({ targets, layout }: Reader, cells: Cell[]): boolean {
  const first = cells.findIndex(isFilled);
  const label = String(cells[first]);
  if (label.length > 80 || !WITH_SUM_WORD.test(label)) return false;
  const isFigure = (cell: Cell, column: number): boolean => {
    if (column === first || !isFilled(cell)) return true;
    if (!/\d|^[A-Z]{3}$/.test(String(cell))) return false;
    const reads = layout.fields[targets[column] ?? ""]?.reads ?? "";
    const isDated = /^\d{4,5}$/.test(String(cell)) || writtenDatesIn(cell, Infinity).length > 0;
    return ONLY_SUM_WORD.test(label) || !(reads === "identifier" || (/year|day/i.test(reads) && isDated));
  };
  return cells.filter(isFilled).length > 1 && cells.every(isFigure);
}

/** The type that a heading such as "CARS" or "Sold boats" names. */
export function typeUnder({ layout }: Reader, heading: string): string | undefined {
  const plural = /(\p{L}+s)\P{L}*$/iu.exec(heading)?.[1];
  return plural && meaningOf(layout.fields.type, plural);
}

function usualFillOf(rows: Row[]): number {
  const counts = rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells.filter(isFilled).length);
  const ofData = counts.filter((count) => count > 1).sort((a, b) => a - b);
  return ofData[Math.floor(ofData.length / 2)] ?? 1;
}

/** Applies the owner's corrections, and reports each row that is not data. */
export function dataRowsOf(reader: Reader): { rows: DataRow[]; problems: RowProblem[] } {
  const { table, targets, layout, questions, edits } = reader;
  const usualFill = usualFillOf(table.rows);

  /** A name by itself may be a heading, or an asset of which nothing else is known. */
  function isHeading({ line, cells }: Row, column: number, followsGap: boolean): boolean {
    const text = String(cells[column]).slice(0, 200);
    if (!layout.fields[targets[column] ?? ""]?.standsAlone) return usualFill > 1;
    if (usualFill > 1 && (REMARK.test(text) || ONLY_SUM_WORD.test(text) || typeUnder(reader, text)))
      return true;
    if (usualFill < (followsGap ? 2 : 4)) return false;
    const id = questions.idAmong("loneName", line);
    const example = id === "loneName" ? "" : text;
    return questions.ask({ id, kind: "loneName", example, options: YES_OR_NO }, line) === NO;
  }

  /** With the column to point at, if there is one. */
  function faultOf(row: Row, followsGap: boolean): [CellProblem, number?] | undefined {
    const { line, cells, fault } = row;
    const { isIncluded } = edits[line] ?? {};
    const overlong = cells.findIndex((cell) => typeof cell === "string" && cell.length > LONG_TEXT_LIMIT);
    const first = cells.findIndex(isFilled);
    if (overlong >= 0) return [{ code: "too_long", limit: LONG_TEXT_LIMIT }, overlong];
    if (isIncluded !== undefined) return isIncluded ? undefined : [{ code: "left_out" }];
    if (fault) return [{ code: fault }];
    if (isOwnExport(table.headers)) return undefined;
    if (
      !cells.some(
        (cell, column) => isFilled(cell) && (table.headers[column] || layout.fields[targets[column] ?? ""]),
      )
    )
      return [{ code: "stray_cell" }, first];
    if (isTotal(reader, cells)) return [{ code: "total_row" }];
    const isLone = loneCellOf(row) !== undefined;
    return isLone && isHeading(row, first, followsGap) ? [{ code: "heading_row" }, first] : undefined;
  }

  const rows: DataRow[] = [];
  const problems: RowProblem[] = [];
  let heading = table.title;
  table.rows.forEach((asWritten, index) => {
    const row = corrected(asWritten, edits[asWritten.line]);
    const followsGap = row.line > (table.rows[index - 1]?.line ?? row.line) + 1;
    const [problem, column = -1] = faultOf(row, followsGap) ?? [];
    if (problem?.code === "heading_row") heading = String(row.cells[column]);
    if (problem) problems.push(problemAt(reader, row, column, problem, "leftOut"));
    else rows.push(heading ? { ...row, heading } : row);
  });
  return { rows, problems };
}
