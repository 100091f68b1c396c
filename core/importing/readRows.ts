// Reads every row of a table into field values. A row with a fault is reported, and the others go on.
import type { Day } from "../dates/day";

import type { FieldValues } from "../records/record";
import { fold } from "../text/fold";
import { CellReader, isNothing, meaningOf, type CellProblem } from "./cellReader";
import { KEEP, labelOf, type Layout, type SheetField } from "./layout";
import type { Questions } from "./questions";
import type { Row, Table } from "./table";

export interface RowProblem {
  line: number;
  /** Its header. Empty when the whole row is at fault. */
  column: string;
  cell: string;
  code: CellProblem["code"] | NonNullable<Row["fault"]> | "total_row";
  limit?: number;
}

export interface ReadRow {
  row: Row;
  /** Only the fields that have a value. */
  values: FieldValues;
  /** The cells of the columns that are kept under their own header. */
  extras: { label: string; value: string }[];
}

export interface Reader {
  table: Table;
  targets: string[];
  layout: Layout;
  questions: Questions;
  today: Day;
  /** The account's own currency. */
  currency: string;
}

// With more unknown words than this, they share one question.
/** The answer that leaves an optional field empty. */
export const LEAVE_EMPTY = "none";

const MOST_WORDS_ASKED = 12;
const TOTAL = /^((grand |sub-? ?)?totals?|sum|summe|gesamt)\b/i;

export function problemAt(
  { table, targets }: Reader,
  row: Row,
  field: string,
  problem: CellProblem,
): RowProblem {
  const column = targets.indexOf(field);
  const { code, limit } = problem;
  return {
    line: row.line,
    column: table.headers[column] ?? field,
    cell: String(row.cells[column] ?? ""),
    code,
    limit,
  };
}

/** A sum line starts with its word, and has nothing else but figures. */
function isTotal({ cells }: Row): boolean {
  const [first = "", ...rest] = cells.map(String).filter(Boolean);
  return TOTAL.test(first) && rest.length > 0 && rest.every((cell) => /\d|^[A-Z]{3}$/.test(cell));
}

export function readRows(reader: Reader): { rows: ReadRow[]; problems: RowProblem[] } {
  const { table, targets, layout, questions } = reader;
  const fields = targets.map((target) => layout.fields[target]);
  const cells = new CellReader(table, fields, questions, reader.today, reader.currency);
  const labels = targets.map((_, column) => labelOf(table.headers, column));
  const wordsAsked = new Set<string>();
  const asked = Object.entries(layout.fields).filter(([, { isAsked }]) => isAsked);
  // A currency is read before the amounts that it belongs to.
  const columns = [...targets.keys()].sort(
    (a, b) => Number(fields[b]?.reads === "currency") - Number(fields[a]?.reads === "currency"),
  );

  function askWord(name: string, field: SheetField, { row, extras }: ReadRow): string | undefined {
    const column = targets.indexOf(name);
    const cell = row.cells[column] ?? "";
    const known = meaningOf(field, String(cell));
    if (known) return known;
    const word = isNothing(cell) ? "" : String(cell);
    if (word) extras.push({ label: labels[column] ?? name, value: word });
    const id = `${name}:${fold(word) || word}`;
    if (word && wordsAsked.size < MOST_WORDS_ASKED) wordsAsked.add(id);
    if (field.isOptional && !wordsAsked.has(id)) return undefined;
    const about = wordsAsked.has(id) ? { id, example: word } : { id: name, example: "" };
    const options = [...Object.keys(field.words ?? {}), ...(field.isOptional ? [LEAVE_EMPTY] : [])];
    const answer = questions.ask({ kind: name, options, ...about }, row.line);
    return answer === LEAVE_EMPTY ? undefined : answer;
  }

  const rows: ReadRow[] = [];
  const problems: RowProblem[] = [];
  for (const row of table.rows) {
    const fault = row.fault ?? (isTotal(row) && "total_row");
    if (fault) {
      problems.push({ line: row.line, column: "", cell: "", code: fault });
      continue;
    }
    const read: ReadRow = { row, values: {}, extras: [] };
    const problemsBefore = problems.length;
    for (const column of columns) {
      const [cell = "", target = "", field] = [row.cells[column], targets[column], fields[column]];
      if (cell === "") continue;
      if (target === KEEP) read.extras.push({ label: labels[column] ?? "", value: String(cell) });
      if (!field || field.isAsked) continue;
      const currency = (read.values[`${target}Currency`] ?? read.values.currency) as string | undefined;
      const reading = cells.read(field, cell, {
        line: row.line,
        header: table.headers[column] ?? "",
        currency,
      });
      if ("problem" in reading) problems.push(problemAt(reader, row, target, reading.problem));
      else if (reading.value !== null) read.values[target] = reading.value;
    }
    if (problems.length > problemsBefore) continue;
    for (const [name, field] of asked) {
      const value = askWord(name, field, read);
      if (value) read.values[name] = value;
    }
    rows.push(read);
  }
  return { rows, problems };
}
