// The workbook reader trusts its zip: it inflates without a limit, and checks nothing. So it is given a checked copy.
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { SheetError } from "./limits";

// More than the limit of rows needs, and little enough for a phone to unpack.
const UNPACKED_BYTES_LIMIT = 40 * 1024 * 1024;
const NEEDED_PART = /^(\[Content_Types\]|xl\/(workbook|styles|sharedStrings|worksheets\/[^/]+))\.xml$/;
const CONTENT_TYPES = "[Content_Types].xml";
const PART_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml";
const TYPES_SCHEMA = "http://schemas.openxmlformats.org/package/2006/content-types";
const EDGE_LENGTH = 8000;
const [DIRECTORY_END, DIRECTORY_ENTRY] = [0x06054b50, 0x02014b50];
const [END_LENGTH, ENTRY_LENGTH] = [22, 46];

/** The CRC of each part, which fflate writes but does not read. Empty for a zip64. */
function checksumsIn(zip: Uint8Array): number[] {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const long = (at: number): number => view.getUint32(at, true);
  const short = (at: number): number => view.getUint16(at, true);
  let end = zip.length - END_LENGTH;
  while (long(end) !== DIRECTORY_END) end--;
  const checksums: number[] = [];
  for (let at = long(end + 16); at < end && long(at) === DIRECTORY_ENTRY;) {
    checksums.push(long(at + 16));
    at += ENTRY_LENGTH + short(at + 28) + short(at + 30) + short(at + 32);
  }
  return checksums;
}

/** A program that stopped while it wrote leaves a part that does not end with the tag that opened it. */
function isCutShort([name, xml]: [string, Uint8Array]): boolean {
  if (!NEEDED_PART.test(name)) return false;
  const root = /<([\w:]+)[^>]*?(\/?)>/.exec(strFromU8(xml.subarray(0, EDGE_LENGTH), true));
  return !root || !(root[2] || strFromU8(xml.subarray(-EDGE_LENGTH), true).includes(`</${root[1]}>`));
}

/** The reader finds the parts by this list, which some programs leave out. */
function contentTypesOf(names: string[]): Uint8Array {
  const kinds = { workbook: "sheet.main", styles: "styles", sharedStrings: "sharedStrings" };
  const overrides = Object.entries(kinds)
    .filter(([part]) => names.includes(`xl/${part}.xml`))
    .map(([part, kind]) => `<Override PartName="/xl/${part}.xml" ContentType="${PART_TYPE}.${kind}+xml"/>`);
  return strToU8(`<Types xmlns="${TYPES_SCHEMA}">${overrides.join("")}</Types>`);
}

/** The same workbook uncompressed, without its pictures. Throws if any part is not as it was written. */
export function checkedCopyOf(zip: Uint8Array): Uint8Array {
  let unpacked = 0;
  const parts = unzipSync(zip, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      if (size > zip.length || size > originalSize * 2 + 100) throw new SheetError("damaged_file");
      unpacked += originalSize;
      if (unpacked > UNPACKED_BYTES_LIMIT) throw new SheetError("too_many_rows");
      return true;
    },
  });
  const names = Object.keys(parts);
  if (!names.some((name) => /^xl\/.*\.xml$/.test(name))) throw new SheetError("not_a_sheet");
  const copy = zipSync(
    { ...parts, [CONTENT_TYPES]: parts[CONTENT_TYPES] ?? contentTypesOf(names) },
    { level: 0 },
  );
  const written = new Set(checksumsIn(zip));
  // A list that was added comes last.
  const found = checksumsIn(copy).slice(0, names.length);
  const isAltered = written.size > 0 && found.some((checksum) => !written.has(checksum));
  if (isAltered || Object.entries(parts).some(isCutShort)) throw new SheetError("damaged_file");
  return copy;
}
