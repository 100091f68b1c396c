// The logbook entry that one row of a sheet of history describes.
import { entryKind, type NewEntry } from "../logbook/entry";
import type { Reading } from "../meters/reading";
import { LINE_LIMIT } from "../records/fields";
import { shapeProblem } from "../records/kind";
import type { FieldProblem } from "../records/problem";
import type { FieldValues } from "../records/record";
import { brokenRules } from "../records/rules";
import { isNothing, meansAsAbove } from "./cell";
import { readingsOf } from "./cellDates";
import { KEEP } from "./layout";
import { NO, YES, YES_OR_NO } from "./questions";
import type { Reader, RowProblem } from "./reader";
import { buildValid, keepAsText, leftOutFor, type ReadRow } from "./readRows";
import type { SheetReadings } from "./sheetReadings";

export interface EntryRow {
  line: number;
  fields: NewEntry;
}

const DATE_PARTS = ["year", "month", "day"];
const ENTRY_TYPES: string[] = entryKind.shape.type.options;

/** Puts together a date that has a column for each part. If they make none, the year alone is taken. */
function joinDate(reader: Reader, read: ReadRow): void {
  const { values, problems } = read;
  const parts = DATE_PARTS.map((part) => values[part]).filter(Boolean);
  const thisYear = Number(reader.today.slice(0, 4));
  const year = String(values.year).replace(
    /^\d\d$/,
    (short) => `${Number(`20${short}`) > thisYear ? 19 : 20}${short}`,
  );
  const dateFrom = (...known: unknown[]): string | null =>
    readingsOf([year, ...known].join("-"), thisYear).yearFirst;
  const whole = (values.month || !values.day) && dateFrom(...parts.slice(1));
  const date = whole || dateFrom();
  if (date) values.date = date;
  if (whole) return;
  const reported = problems.length;
  for (const part of DATE_PARTS.filter((name) => name in values))
    keepAsText(
      reader,
      read,
      part,
      problems.length > reported ? undefined : { code: date ? "only_year" : "bad_date" },
    );
}

/** Gives each row its date. Logs often leave it out, or put a ditto mark, for the later jobs of one visit. */
export function dateRows(reader: Reader, rows: ReadRow[]): void {
  const column = reader.targets.indexOf("date");
  let above: ReadRow | undefined;
  for (const read of rows) {
    const { row, values } = read;
    if (!values.date && values.year) joinDate(reader, read);
    const cell = String(row.cells[column] ?? "");
    if (values.date || read.waiting.includes("date")) above = read;
    else if (above && column >= 0 && meansAsAbove(cell)) {
      const question = { id: "dateAbove", kind: "dateAbove", example: "", options: YES_OR_NO, assumed: NO };
      if (reader.questions.ask(question, row.line) !== YES) continue;
      read.extras = read.extras.filter((extra) => extra.column !== column);
      read.problems = read.problems.filter((problem) => problem.column !== reader.table.labels[column]);
      if (above.values.date) values.date = above.values.date;
      else read.waiting.push("date");
    }
  }
}

const linesOf = (cells: ReadRow["extras"]): string[] =>
  cells.filter(({ value }) => !isNothing(value)).map(({ label, value }) => `${label}: ${value}`);

function fieldsOf({ targets }: Reader, { values, extras }: ReadRow, readings: Reading[]): NewEntry {
  const fields: FieldValues = {};
  for (const field in values) if (field in entryKind.shape) fields[field] = values[field];
  for (const field of ["condition", "conditionBefore"])
    if (fields[field]) fields[field] = Number(fields[field]);

  const { type, title = "", note } = values as Record<string, string | undefined>;
  // Another app's "Type" column says what work it was, where ours says what kind of entry.
  const ownType = ENTRY_TYPES.find((name) => name === type?.toLowerCase()) as NewEntry["type"] | undefined;
  const work = ownType ? title : title || (type ?? "");
  const isLong = work.length > LINE_LIMIT;
  const lines = [
    isLong && work,
    note,
    !ownType && title && type,
    ...linesOf(extras.filter(({ column }) => targets[column] === KEEP)),
  ];
  const unread = [values.privateNote, ...linesOf(extras.filter(({ column }) => targets[column] !== KEEP))];
  const saysMore = [work, fields.amount, fields.by, ...lines, ...unread].some(Boolean);
  return {
    ...fields,
    readings,
    type: ownType ?? (readings.length && !saysMore ? "reading" : "service"),
    title: isLong ? `${work.slice(0, LINE_LIMIT - 1)}…` : work,
    note: lines.filter(Boolean).join("\n"),
    privateNote: unread.filter(Boolean).join("\n"),
  };
}

export function entryOf(reader: Reader, read: ReadRow, sheetReadings: SheetReadings): EntryRow | RowProblem {
  const columnFor = (field: string): string => (field === "readings" ? "meter" : field);
  function problemIn(entry: NewEntry): FieldProblem | undefined {
    const broken = brokenRules(entryKind, entry, reader.today);
    const problem =
      shapeProblem(entryKind, entry, true) ??
      broken.find(({ field }) => !read.waiting.includes(columnFor(field)));
    return problem && { ...problem, field: columnFor(problem.field) };
  }
  const build = (): NewEntry => fieldsOf(reader, read, sheetReadings.in(read));
  const { made, problem } = buildValid(reader, read, build, problemIn);
  return problem ? leftOutFor(reader, read, problem, problem.field) : { line: read.row.line, fields: made };
}
