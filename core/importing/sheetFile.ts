// Turns a CSV, TSV or xlsx file into tables. The file's name is not looked at.
import { readDelimitedText } from "./delimitedText";
import type { Layout } from "./layout";
import { SHEET_BYTES_LIMIT, SHEET_ROWS_LIMIT, SheetError } from "./limits";
import type { Table } from "./table";
import { readWorkbook } from "./workbook";

/** The file's tables, the most likely first. */
export async function readSheetFile(
  bytes: Uint8Array,
  layout: Layout,
  encoding?: string,
): Promise<[Table, ...Table[]]> {
  if (bytes.length > SHEET_BYTES_LIMIT) throw new SheetError("sheet_too_large");
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 0) < 8;
  const tables = isZip ? readWorkbook(bytes, layout) : readDelimitedText(bytes, layout, encoding);
  const [first, ...others] = tables.sort((a, b) => b.known - a.known);
  if (!first) throw new SheetError("no_rows");
  if (first.rows.length > SHEET_ROWS_LIMIT) throw new SheetError("too_many_rows");
  return [first, ...others.filter(({ rows }) => rows.length <= SHEET_ROWS_LIMIT)];
}
