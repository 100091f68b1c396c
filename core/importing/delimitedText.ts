// Reads a CSV or TSV file.
import { Buffer } from "buffer";
import iconv from "iconv-lite";
import { detect } from "jschardet";
import Papa from "papaparse";
import type { Layout } from "./layout";
import { SheetError } from "./limits";
import { HEADER_SEARCH_ROWS, headerOf, tableOf, type Table } from "./table";

const DELIMITERS = [",", ";", "\t", "|"];
const MOST_MISQUOTED = 200;
// A PDF, or the control codes of an old .xls or a photo. NULs alone are padding.
const BINARY = /^%PDF-|[^\P{Cc}\0\s\x7f-\x9f]/u;
const detectEncodings = ["UTF-8", "UTF-16LE", "UTF-16BE", "windows-1252", "windows-1250", "windows-1251"];

/** A stray quotation mark would swallow the rows after it, so reading starts again at the next line. */
function rowsOf(text: string, delimiter: string): { rows: string[][]; misquoted: Set<number> } {
  const [rows, misquoted] = [[] as string[][], new Set<number>()];
  for (let rest = text; rest;) {
    let readTo = 0;
    Papa.parse<string[]>(rest, {
      delimiter,
      newline: "\n",
      step: ({ data, errors, meta }, parser) => {
        if (errors.length) return parser.abort();
        rows.push(data);
        readTo = meta.cursor;
      },
    });
    const [line = ""] = rest.slice(readTo).split("\n", 1);
    if (line) misquoted.add(rows.push(line.split(delimiter)) - 1);
    if (misquoted.size > MOST_MISQUOTED) throw new SheetError("damaged_file");
    rest = rest.slice(readTo + line.length + 1);
  }
  return { rows, misquoted };
}

export function readDelimitedText(
  bytes: Uint8Array,
  layout: Layout,
  // Outside Node the detector takes only a string. Plain ASCII has no encoding to detect.
  encoding: string = detect(Buffer.from(bytes).toString("latin1"), { detectEncodings }).encoding ??
    "windows-1252",
): Table {
  const decoded = iconv.decode(Buffer.from(bytes), encoding);
  if (BINARY.test(decoded.slice(0, 1000))) throw new SheetError("not_a_sheet");
  const text = decoded.replace(/\r\n?/g, "\n").replaceAll("\0", "");

  // A title or decimal commas mislead a count of delimiters, so the one that finds the best header wins.
  const [best] = DELIMITERS.map((delimiter) => ({
    delimiter,
    ...headerOf(
      Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: HEADER_SEARCH_ROWS }).data,
      layout,
    ),
  })).sort((a, b) => b.known - a.known || b.width - a.width);
  const { rows, misquoted } = rowsOf(text, best?.delimiter ?? ",");
  return { ...tableOf(rows, layout, misquoted), encoding };
}
