// Reads rows into field values. A cell that cannot be read is kept as text and reported, and its row goes on.
import type { FieldProblem } from "../records/problem";
import type { FieldValues } from "../records/record";
import { isFilled } from "./cell";
import { CellReader, type Reading } from "./cellReader";
import type { DataRow } from "./dataRows";
import { DROP, KEEP, labelOf } from "./layout";
import { problemAt, type CellProblem, type Reader, type RowProblem } from "./reader";

export interface ReadRow {
  row: DataRow;
  /** Only the fields that have a value. */
  values: FieldValues;
  /** The values of the field that has several columns. */
  repeated: { label: string; value: unknown }[];
  /** The cells that are kept as text, under their own header. */
  extras: { label: string; value: string; column: number }[];
  /** The fields whose cell waits for an answer. */
  waiting: string[];
  problems: RowProblem[];
}

const MERGED_AMOUNT: Reading = { problem: { code: "merged_amount" }, isKept: true };

function keepCell({ table }: Reader, { row, extras }: ReadRow, column: number): void {
  const cell = row.cells[column];
  if (!isFilled(cell) || extras.some((extra) => extra.column === column)) return;
  extras.push({ label: table.labels[column] ?? labelOf("", column), value: String(cell), column });
}

/** For a value that was read but cannot be used. */
export function keepAsText(reader: Reader, read: ReadRow, field: string, problem?: CellProblem): void {
  const column = reader.targets.indexOf(field);
  delete read.values[field];
  keepCell(reader, read, column);
  if (problem) read.problems.push(problemAt(reader, read.row, column, problem, "keptAsText"));
}

/**
 * Builds a record from a row, keeping as text each value that `problemIn` refuses. Gives the problem instead if that
 * does not help, as when something is missing.
 */
export function buildValid<T>(
  reader: Reader,
  read: ReadRow,
  build: () => T,
  problemIn: (made: T) => FieldProblem | null | undefined,
): { made: T; problem?: FieldProblem } {
  for (;;) {
    const made = build();
    const problem = problemIn(made);
    if (!problem) return { made };
    if (!(problem.field in read.values)) return { made, problem };
    keepAsText(reader, read, problem.field, problem);
  }
}

/** The row is left out for want of `field`. If its cell could not be used, that is the cause. */
export function leftOutFor(reader: Reader, read: ReadRow, problem: FieldProblem, label: string): RowProblem {
  const found = problemAt(reader, read.row, reader.targets.indexOf(problem.field), problem, "leftOut");
  const cause = read.problems.filter(({ column }) => column === found.column).at(-1) ?? found;
  return { ...cause, column: found.column || label, outcome: "leftOut" };
}

export function readRows(reader: Reader, rows: DataRow[]): ReadRow[] {
  const { table, targets, layout } = reader;
  const fields = targets.map((target) => layout.fields[target]);
  const cells = new CellReader(reader, rows);
  // A currency is read before the amounts that it belongs to.
  const columns = [...targets.keys()]
    .filter((column) => targets[column] !== DROP && !fields[column]?.isAsked)
    .sort((a, b) => Number(fields[b]?.reads === "currency") - Number(fields[a]?.reads === "currency"));

  function readCell(read: ReadRow, column: number): void {
    const { row, values } = read;
    const cell = row.cells[column];
    const field = fields[column];
    const target = targets[column] ?? KEEP;
    if (!isFilled(cell)) return;
    if (!field) return keepCell(reader, read, column);

    const isAmount = field.reads === "amount";
    const currency = isAmount ? ((values[`${target}Currency`] ?? values.currency) as string) : undefined;
    // One sum that is merged over several rows must not be counted for each.
    const { value, isKept, problem, waits } =
      isAmount && row.merged?.includes(column)
        ? MERGED_AMOUNT
        : cells.read(field, cell, { line: row.line, header: table.headers[column] ?? "", currency });
    if (waits) read.waiting.push(target);
    if (isKept) keepCell(reader, read, column);
    if (problem && currency) keepCell(reader, read, targets.indexOf("currency"));
    if (problem) read.problems.push(problemAt(reader, row, column, problem, isKept ? "keptAsText" : "read"));
    if (value === undefined) return;
    if (field.isRepeated) read.repeated.push({ label: table.labels[column] ?? "", value });
    else values[target] = value;
  }

  return rows.map((row) => {
    const read: ReadRow = { row, values: {}, repeated: [], extras: [], waiting: [], problems: [] };
    for (const column of columns) readCell(read, column);
    // Only a row that the owner has brought in has cells past the header.
    for (let column = targets.length; column < row.cells.length; column++) keepCell(reader, read, column);
    return read;
  });
}
