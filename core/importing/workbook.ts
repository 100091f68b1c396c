// Reads the sheets of an xlsx file.
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import type { Layout } from "./layout";
import { SheetError } from "./limits";
import { tableOf, type Table } from "./table";

// Far more than the limit of rows needs, and little enough for a phone to unpack.
const UNPACKED_BYTES_LIMIT = 60 * 1024 * 1024;

function unpack(bytes: Uint8Array): Unzipped {
  let unpacked = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpacked += originalSize;
      if (unpacked > UNPACKED_BYTES_LIMIT) throw new SheetError("too_many_rows");
      return true;
    },
  });
}

const attribute = (tag: string, name: string): string =>
  new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1] ?? "";

/** For each cell style, the digits that a format such as 00000000 pads a number to, or 0. */
function paddedWidths(styles: string): number[] {
  const widths = new Map(
    styles
      .match(/<numFmt\s[^>]*formatCode="00+"[^>]*>/g)
      ?.map((tag) => [attribute(tag, "numFmtId"), attribute(tag, "formatCode").length]),
  );
  const cellStyles = /<cellXfs.*<\/cellXfs>/s.exec(styles)?.[0].match(/<xf\b[^>]*>/g) ?? [];
  return cellStyles.map((tag) => widths.get(attribute(tag, "numFmtId")) ?? 0);
}

/** Title 00481920 may be stored as 481920 with a format, which the reader ignores. Such cells are made text. */
function keepShownZeros(parts: Unzipped): void {
  const widths = paddedWidths(strFromU8(parts["xl/styles.xml"] ?? new Uint8Array()));
  if (!widths.some(Boolean)) return;
  const asShown = (cell: string, tag: string, digits: string): string => {
    const width = /^n?$/.test(attribute(tag, "t")) ? (widths[Number(attribute(tag, "s"))] ?? 0) : 0;
    if (width <= digits.length) return cell;
    return `<c r="${attribute(tag, "r")}" t="str"><v>${digits.padStart(width, "0")}</v>`;
  };
  for (const [name, part] of Object.entries(parts)) {
    if (name.startsWith("xl/worksheets/"))
      parts[name] = strToU8(strFromU8(part).replace(/(<c\s[^>]*>)\s*<v>(\d+)<\/v>/g, asShown));
  }
}

export async function readWorkbook(bytes: Uint8Array, layout: Layout): Promise<Table[]> {
  const parts = unpack(bytes);
  if (!Object.keys(parts).some((name) => name.startsWith("xl/"))) throw new SheetError("not_a_sheet");
  keepShownZeros(parts);
  // The reader inflates large parts in a web worker, which a phone lacks, so it is given them inflated.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
  return sheets.map(({ sheet, data }) => ({ ...tableOf(data, layout), name: sheet }));
}
