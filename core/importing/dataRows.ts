// Tells the rows of data from the headings, footnotes and totals among them.
import { LONG_TEXT_LIMIT } from "../records/fields";
import { isFilled, type Cell } from "./cell";
import { writtenDatesIn } from "./cellDates";
import { isOwnExport, type SheetField } from "./layout";
import { YES, YES_OR_NO } from "./questions";
import { problemAt, type CellProblem, type Reader, type RowEdit, type RowProblem } from "./reader";
import type { Row } from "./table";
import { meaningOf } from "./words";

export interface DataRow extends Row {
  /** The last heading above it. */
  heading?: string;
}

const SUM_WORD = "(grand |sub[- ]?)?totals?|summe|zwischensumme|gesamt";
const ONLY_SUM_WORD = new RegExp(`^(${SUM_WORD}|sum|average)\\W*$`, "i");
const STARTS_WITH_SUM_WORD = new RegExp(`^(${SUM_WORD})\\b`, "i");
const ENDS_WITH_SUM_WORD = new RegExp(`\\b(${SUM_WORD})\\W*$`, "i");
const REMARK = /^([*†#([]|(notes?|nb|n\.b|source|key|(last )?updated|printed)\b)|:$|(\S+\s+){6}/i;
const LONGEST_LABEL = 100;
const SAMPLE_ROWS = 50;

export function corrected(row: Row, edit: RowEdit | undefined): Row {
  if (!edit?.cells) return row;
  const cells = Object.assign([...row.cells], edit.cells);
  const merged = row.merged?.filter((column) => edit.cells?.[column] === undefined);
  return { line: row.line, cells: Array.from(cells, (cell) => cell ?? ""), merged };
}

/** The type that a heading such as "CARS" or "Sold boats" names. */
export function typeUnder({ layout }: Reader, heading: string): string | undefined {
  const plural = /(\p{L}+s)\P{L}*$/iu.exec(heading.slice(-LONGEST_LABEL))?.[1];
  return plural && meaningOf(layout.fields.type, plural);
}

const fieldAt = ({ layout, targets }: Reader, column: number): SheetField | undefined =>
  layout.fields[targets[column] ?? ""];

function filledColumns({ cells }: Row): number[] {
  const columns: number[] = [];
  for (let column = 0; column < cells.length; column++) if (isFilled(cells[column])) columns.push(column);
  return columns;
}

/** "Total engine rebuild" has a date, and "Total Recall" a type or a year. A sum line has only figures. */
function isTotal(reader: Reader, cells: Cell[], [first = 0, ...others]: number[]): boolean {
  if (!others.length) return fieldAt(reader, first)?.reads === "amount" && /\d/.test(String(cells[first]));
  const label = String(cells[first]).slice(0, LONGEST_LABEL);
  const isBare = ONLY_SUM_WORD.test(label);
  const isPlain = isBare || ENDS_WITH_SUM_WORD.test(label);
  if (!isPlain && !STARTS_WITH_SUM_WORD.test(label)) return false;
  return others.every((column) => {
    const [text, { reads = "text" } = {}] = [String(cells[column]), fieldAt(reader, column)];
    // A sum may have a remark beside it.
    if (!/\d|^[A-Z]{3}$/.test(text)) return isPlain && reads === "text" && others.length > 1;
    const isDated =
      /year|day/i.test(reads) && (/^\d{4,5}$/.test(text) || writtenDatesIn(text, Infinity).length > 0);
    return isBare || !(isDated || reads === "identifier");
  });
}

/** How many cells a row of data usually fills. */
function usualFillOf(rows: Row[]): number {
  const counts = rows.slice(0, SAMPLE_ROWS).map((row) => filledColumns(row).length);
  const ofData = counts.filter((count) => count > 1).sort((a, b) => a - b);
  return ofData[Math.floor(ofData.length / 2)] ?? 1;
}

/** Applies the owner's corrections, and reports each row that is not data. */
export function dataRowsOf(reader: Reader): { rows: DataRow[]; problems: RowProblem[] } {
  const { table, questions, edits } = reader;
  const usualFill = usualFillOf(table.rows);

  function isHeading({ line, cells }: Row, [first = 0, ...others]: number[], followsGap: boolean): boolean {
    if (usualFill === 1 || others.length > 1) return false;
    const text = String(cells[first]).slice(0, LONGEST_LABEL);
    if (others.length) return usualFill > 2 && !text.includes(" ") && !!typeUnder(reader, text);
    if (!fieldAt(reader, first)?.standsAlone) return true;
    if (REMARK.test(text) || ONLY_SUM_WORD.test(text) || typeUnder(reader, text)) return true;
    if (usualFill < 4 && !followsGap) return false;
    // A name by itself, among fuller rows, may also be an asset of which nothing else is known.
    const id = questions.idAmong("loneName", line);
    const example = id === "loneName" ? "" : text;
    return questions.ask({ id, kind: "loneName", example, options: YES_OR_NO }, line) !== YES;
  }

  /** With the column to point at, if there is one. */
  function faultOf(row: Row, followsGap: boolean): [CellProblem, number?] | undefined {
    const { line, cells, fault } = row;
    const { isIncluded } = edits[line] ?? {};
    const overlong = cells.findIndex((cell) => typeof cell === "string" && cell.length > LONG_TEXT_LIMIT);
    if (overlong >= 0) return [{ code: "too_long", limit: LONG_TEXT_LIMIT }, overlong];
    if (isIncluded !== undefined) return isIncluded ? undefined : [{ code: "left_out" }];
    if (fault) return [{ code: fault }];
    if (isOwnExport(table.headers)) return undefined;

    const filled = filledColumns(row);
    const isInTable = filled.some((column) => table.headers[column] || fieldAt(reader, column));
    if (!isInTable) return [{ code: "stray_cell" }, filled[0]];
    if (isTotal(reader, cells, filled)) return [{ code: "total_row" }];
    return isHeading(row, filled, followsGap) ? [{ code: "heading_row" }, filled[0]] : undefined;
  }

  const rows: DataRow[] = [];
  const problems: RowProblem[] = [];
  let heading = table.title;
  table.rows.forEach((asWritten, index) => {
    const row = corrected(asWritten, edits[asWritten.line]);
    const lineAbove = table.rows[index - 1]?.line ?? row.line;
    const followsGap = row.line > lineAbove + 1;
    // A heading speaks for the rows up to the next empty line.
    if (followsGap && rows.at(-1)?.line === lineAbove) heading = undefined;
    const [problem, column = -1] = faultOf(row, followsGap) ?? [];
    if (problem?.code === "heading_row") heading = String(row.cells[column]);
    if (problem) problems.push(problemAt(reader, row, column, problem, "leftOut"));
    else rows.push(heading ? { ...row, heading } : row);
  });
  return { rows, problems };
}
