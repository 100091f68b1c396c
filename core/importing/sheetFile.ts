// Turns a CSV, TSV or xlsx file into tables. The file's name is not looked at.
import { Buffer } from "buffer";
import { analyse, type Match } from "chardet";
import { unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import Papa from "papaparse";
import readXlsxFile from "read-excel-file/universal";
import { withoutFormulaGuard } from "../text/formula";
import type { Layout } from "./layout";
import { SHEET_BYTES_LIMIT, SHEET_ROWS_LIMIT, SheetError } from "./limits";
import { HEADER_SEARCH_ROWS, headerOf, tableOf, type Cell, type Table } from "./table";

const DELIMITERS = [",", ";", "\t", "|"];
const MOST_MISQUOTED = 200;
// A PDF, or the control codes of an old .xls or a photo. NULs alone are padding.
const BINARY = /^%PDF-|[^\P{Cc}\0\s\x7f-\x9f]/u;
// Far more than the limit of rows needs, and little enough for a phone to unpack.
const UNPACKED_BYTES_LIMIT = 60 * 1024 * 1024;

/** Cells are read as text. A workbook's numbers and dates are already past any locale, and are kept so. */
function cellOf(value: unknown): Cell {
  if (typeof value === "number") return value;
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // ="00123" is how other programs keep a spreadsheet from dropping the zeros.
  return withoutFormulaGuard(
    String(value ?? "")
      .trim()
      .replace(/^="([^"]*)"$/, "$1"),
  ).normalize("NFC");
}

async function readWorkbook(bytes: Uint8Array, layout: Layout): Promise<Table[]> {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpacked += originalSize;
      if (unpacked > UNPACKED_BYTES_LIMIT) throw new SheetError("too_many_rows");
      return true;
    },
  });
  if (!Object.keys(parts).some((name) => name.startsWith("xl/"))) throw new SheetError("not_a_sheet");
  // The reader inflates large parts in a web worker, which a phone lacks, so it is given them inflated.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
  return sheets.map(({ sheet, data }) => ({
    ...tableOf(
      data.map((row) => row.map(cellOf)),
      layout,
    ),
    name: sheet,
  }));
}

/** A sheet has little prose for the detector to go by, so valid Unicode wins, and Western letters win a close call. */
const weightOf = ({ name, confidence }: Match): number =>
  confidence +
  (name.startsWith("UTF") && confidence >= 80 ? 100 : /8859-[29]$|125[047]/.test(name) ? -20 : 0);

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

function readText(bytes: Uint8Array, layout: Layout): Table {
  const encoding = analyse(bytes).sort((a, b) => weightOf(b) - weightOf(a))[0]?.name ?? "";
  if (!iconv.encodingExists(encoding)) throw new SheetError("not_a_sheet");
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
  return tableOf(
    rows.map((row) => row.map(cellOf)),
    layout,
    misquoted,
  );
}

/** The file's tables, the most likely first. Only a workbook has several. */
export async function readSheetFile(bytes: Uint8Array, layout: Layout): Promise<[Table, ...Table[]]> {
  if (bytes.length > SHEET_BYTES_LIMIT) throw new SheetError("sheet_too_large");
  if (!bytes.length) throw new SheetError("no_rows");
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 0) < 8;
  const tables = isZip
    ? await readWorkbook(bytes, layout).catch((error: unknown) => {
        throw error instanceof SheetError ? error : new SheetError("damaged_file");
      })
    : [readText(bytes, layout)];
  const [first, ...others] = tables
    .filter(({ rows }) => rows.some(({ fault }) => fault !== "taken_as_header"))
    .sort((a, b) => b.known - a.known);
  if (!first) throw new SheetError("no_rows");
  if (first.rows.length > SHEET_ROWS_LIMIT) throw new SheetError("too_many_rows");
  return [first, ...others.filter(({ rows }) => rows.length <= SHEET_ROWS_LIMIT)];
}
