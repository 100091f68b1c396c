// Splits delimited text into rows, a stretch at a time, so that neither a fault nor a million empty lines costs much.
import Papa from "papaparse";
import { cellOf } from "./cell";
import { FILE_LINES_LIMIT, SheetError } from "./limits";
import { isBlank } from "./sections";
import type { Row } from "./table";

const MOST_MISQUOTED = 200;
const STRETCH = 8000;
const LONGEST_ROW = 1_000_000;

interface Stretch {
  rows: string[][];
  /** Where the next row starts. */
  end: number;
}

function endOfLine(text: string, from: number): number {
  const end = text.indexOf("\n", from);
  return end < 0 ? text.length : end;
}

/** The rows from `start` up to the first with a stray quotation mark. */
function stretchAt(text: string, start: number, delimiter: string, length = STRETCH): Stretch {
  const end = endOfLine(text, start + length);
  if (end - start > length + LONGEST_ROW) throw new SheetError("too_many_columns");
  const read: Stretch = { rows: [], end: start };
  let fault: string | undefined;
  Papa.parse<string[]>(text.slice(start, end), {
    delimiter,
    newline: "\n",
    step: ({ data, errors, meta }, parser) => {
      fault = errors[0]?.code;
      if (fault) return parser.abort();
      read.rows.push(data);
      read.end = start + meta.cursor;
    },
  });
  if (!fault) return { ...read, end: end + 1 };
  // A quoted cell may only be longer than the stretch.
  const mayGoOn = fault === "MissingQuotes" && !read.rows.length && end < text.length && length < LONGEST_ROW;
  return mayGoOn ? stretchAt(text, start, delimiter, length * 5) : read;
}

export function delimitedRowsOf(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  const content = /[^\s,;|]/g;
  let [start, line, misquoted] = [0, 0, 0];
  for (;;) {
    content.lastIndex = start;
    const found = content.exec(text);
    if (!found) return rows;
    for (let end = endOfLine(text, start); end < found.index; end = endOfLine(text, start)) {
      start = end + 1;
      line++;
    }

    const stretch = stretchAt(text, start, delimiter);
    for (const cells of stretch.rows) {
      line++;
      if (!isBlank(cells)) rows.push({ line, cells: cells.map(cellOf) });
    }
    start = stretch.end;
    if (!stretch.rows.length) {
      // The quotation mark would swallow the rows after it, so reading starts again at the next line.
      const end = endOfLine(text, start);
      rows.push({
        line: ++line,
        cells: text.slice(start, end).split(delimiter).map(cellOf),
        fault: "open_quote",
      });
      start = end + 1;
      if (++misquoted > MOST_MISQUOTED) throw new SheetError("damaged_file");
    }
    if (rows.length > FILE_LINES_LIMIT) throw new SheetError("too_many_rows");
  }
}
