// What a zip's list of files tells, before any of them is unpacked.
import { FILE_BYTES_LIMIT } from "../attachments/attachment";
import { JSON_FOLDER, jsonPathOf, ZipError } from "./format";

export interface ZipEntry {
  path: string;
  /** Unpacked, as the zip claims it to be. */
  size: number;
  packedSize: number;
}

const MOST_ENTRIES = 250_000;
/** Records are held in memory together. */
const TABLE_BYTES_LIMIT = 256 * 1024 * 1024;
/** Only tables and pages shrink by more. */
const MOST_SHRINKAGE = 20;
const ASSETS_PATH = jsonPathOf("asset");

const sumOf = (sizes: number[]): number => sizes.reduce((sum, size) => sum + size, 0);

export const unpackedSizeOf = (entries: ZipEntry[]): number => sumOf(entries.map(({ size }) => size));

/** Systems differ in how they spell an accented letter in a file's name. */
export const pathKeyOf = (path: string): string => path.normalize();

function isTooLarge(entries: Map<string, ZipEntry>): boolean {
  const tables = [...entries].filter(([path]) => path.startsWith(JSON_FOLDER)).map(([, entry]) => entry);
  const hasLargeFile = [...entries].some(
    ([path, { size }]) => /\.(jpg|pdf)$/.test(path) && size > FILE_BYTES_LIMIT,
  );
  return hasLargeFile || unpackedSizeOf(tables) > TABLE_BYTES_LIMIT;
}

function isBomb(entries: ZipEntry[]): boolean {
  const packedSize = sumOf(entries.map((entry) => entry.packedSize));
  return (
    entries.length > MOST_ENTRIES || unpackedSizeOf(entries) > packedSize * MOST_SHRINKAGE + TABLE_BYTES_LIMIT
  );
}

/** The entries by their path in the export, which lies in a folder if it was unpacked and zipped again. */
export function checkListing<E extends ZipEntry>(entries: E[]): Map<string, E> {
  const [assets, second] = entries.filter(({ path }) => `/${path}`.endsWith(`/${ASSETS_PATH}`));
  if (!assets) throw new ZipError("zip_foreign");
  if (second) throw new ZipError("zip_several");
  const root = assets.path.slice(0, -ASSETS_PATH.length);
  const inRoot = entries.filter(({ path }) => path.startsWith(root));
  const byPath = new Map(inRoot.map((entry) => [pathKeyOf(entry.path.slice(root.length)), entry]));
  if (isBomb(entries) || isTooLarge(byPath)) throw new ZipError("zip_too_large");
  return byPath;
}
