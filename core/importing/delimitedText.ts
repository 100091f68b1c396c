// Reads a CSV or TSV file.
import { Buffer } from "buffer";
import { analyse } from "chardet";
import iconv from "iconv-lite";
import Papa from "papaparse";
import type { Layout } from "./layout";
import { SheetError } from "./limits";
import { HEADER_SEARCH_ROWS, headerOf, tableOf, type Spelling, type Table } from "./table";

const DELIMITERS = [",", ";", "\t", "|"];
const MOST_MISQUOTED = 200;
const MOST_WORDS_COMPARED = 2000;
// A PDF, or the control codes of an old .xls or a photo. NULs alone are padding.
const BINARY = /^%PDF-|[^\P{Cc}\0\s\x7f-\x9f]/u;
// What spreadsheet programs save CSV in, besides Unicode. Nothing in such a file says which it is.
const CODE_PAGES = [
  "windows-1252",
  "macintosh",
  "cp850",
  "windows-1250",
  "windows-1251",
  "windows-1254",
  "shift_jis",
];

/** The detector scores English prose above valid Unicode that has few accents. */
const likeliestEncoding = (bytes: Uint8Array): string => {
  const matches = analyse(bytes);
  return (
    (matches.find(({ name, confidence }) => name.startsWith("UTF") && confidence >= 80) ?? matches[0])
      ?.name ?? ""
  );
};

/** The words on which the code pages differ most, as each spells them, for the user to confirm. */
function spellingsOf(bytes: Buffer, used: string): Spelling[] {
  if (used.startsWith("UTF")) return [];
  const encodings = [...new Set([used, ...CODE_PAGES])];
  const accented = bytes.toString("latin1").match(/\w{0,10}[\x80-\xff][^,;"\t\r\n]{0,20}/g) ?? [];
  const [mostTelling = []] = [...new Set(accented)]
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_WORDS_COMPARED)
    .map((words) =>
      encodings
        .map((encoding) => ({ encoding, sample: iconv.decode(Buffer.from(words, "latin1"), encoding) }))
        .filter(({ sample }, index, all) => all.findIndex((other) => other.sample === sample) === index),
    )
    .sort((a, b) => b.length - a.length);
  return mostTelling.sort((a, b) => CODE_PAGES.indexOf(a.encoding) - CODE_PAGES.indexOf(b.encoding));
}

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
  encoding = likeliestEncoding(bytes),
): Table {
  if (!iconv.encodingExists(encoding)) throw new SheetError("not_a_sheet");
  const buffer = Buffer.from(bytes);
  const decoded = iconv.decode(buffer, encoding);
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
  return { ...tableOf(rows, layout, misquoted), encoding, spellings: spellingsOf(buffer, encoding) };
}
