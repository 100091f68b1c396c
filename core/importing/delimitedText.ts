// Reads a CSV or TSV file.
import { Buffer } from "buffer";
import iconv from "iconv-lite";
import { detect } from "jschardet";
import Papa from "papaparse";
import { delimitedRowsOf } from "./delimitedRows";
import type { Layout } from "./layout";
import { SheetError } from "./limits";
import { tablesOf } from "./sections";
import { HEADER_SEARCH_ROWS, headerOf, type Table } from "./table";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 4000;
const HEADER_SEARCH_LENGTH = 100_000;
// A PDF, or the control codes of an old .xls or a photo. NULs alone are padding.
const BINARY = /^%PDF-|[^\P{Cc}\0\s\x7f-\x9f]/u;
// eslint-disable-next-line no-control-regex -- Text that was copied from a terminal has them.
const COLOUR_CODES = /\x1b\[[\d;]*m/g;
const detectEncodings = ["UTF-8", "UTF-16LE", "UTF-16BE", "windows-1252", "windows-1250", "windows-1251"];

/** Plain ASCII has no encoding to detect. The detector is slow, so it gets only a sample of what is not ASCII. */
function encodingOf(bytes: Buffer): string | undefined {
  // Outside Node the detector takes only a string.
  const text = bytes.toString("latin1");
  const telling = /[\x80-\xff].{0,100}?(?=[,;\t]|$)|[\x80-\xff]+/gm;
  let sample = "";
  for (let found; sample.length < SAMPLE_LENGTH && (found = telling.exec(text));) sample += `${found[0]} `;
  if (!sample) return undefined;
  return detect(sample.slice(0, SAMPLE_LENGTH * 2), { detectEncodings }).encoding ?? "windows-1252";
}

/** A piece at a time, since millions of replacements in one go take hundreds of megabytes. */
const withPlainLineEnds = (text: string): string =>
  text.replace(/.{1,50000}\n?/gs, (piece) => piece.split("\r\n").join("\n").split("\r").join("\n"));

/** A title or decimal commas mislead a count of delimiters, so the one that finds the best header wins. */
function delimiterOf(text: string, layout: Layout): string {
  const start = text.trimStart().slice(0, HEADER_SEARCH_LENGTH);
  const [best] = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(start, { delimiter, newline: "\n", preview: HEADER_SEARCH_ROWS });
    return { delimiter, ...headerOf(data, layout) };
  }).sort((a, b) => b.known - a.known || b.width - a.width);
  return best?.delimiter ?? ",";
}

export function readDelimitedText(bytes: Uint8Array, layout: Layout, chosenEncoding?: string): Table[] {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const encoding = chosenEncoding ?? encodingOf(buffer);
  const decoded = iconv.decode(buffer, encoding ?? "UTF-8").replace(COLOUR_CODES, "");
  if (BINARY.test(decoded.slice(0, 1000))) throw new SheetError("not_a_sheet");
  const text = withPlainLineEnds(decoded.replace(/\0+/g, ""));
  return tablesOf(delimitedRowsOf(text, delimiterOf(text, layout)), layout).map((table) => ({
    ...table,
    encoding,
  }));
}
