// What a file really is, whatever its name says. Browsers and phones decode half a picture without complaint.
import { FILE_BYTES_LIMIT } from "./attachment";

export type FileFault = "file_too_large" | "unsupported_file" | "damaged_file";

// How far from its start and its end a PDF may have its marks.
export const PDF_HEAD_BYTES = 1024;
export const PDF_TAIL_BYTES = 65_536;

const hasAt = (bytes: Uint8Array, at: number, mark: string): boolean =>
  [...mark].every((character, index) => bytes[at + index] === character.charCodeAt(0));

function hasAfter(bytes: Uint8Array, from: number, mark: string): boolean {
  const first = mark.charCodeAt(0);
  for (let at = bytes.indexOf(first, Math.max(0, from)); at >= 0; at = bytes.indexOf(first, at + 1)) {
    if (hasAt(bytes, at, mark)) return true;
  }
  return false;
}

export const isPdf = (bytes: Uint8Array): boolean => hasAfter(bytes.subarray(0, PDF_HEAD_BYTES), 0, "%PDF-");

/** A PDF names its encryption in its trailer, which one made for the web has near its start. */
export const isLockedPdf = (bytes: Uint8Array): boolean =>
  [bytes.subarray(0, PDF_TAIL_BYTES), bytes.subarray(-PDF_TAIL_BYTES)].some((part) =>
    hasAfter(part, 0, "/Encrypt"),
  );

/** PNG, GIF, WebP and AVIF. A camera's JPEG or HEIC never is. */
export const mayBeTransparent = (bytes: Uint8Array): boolean =>
  hasAt(bytes, 0, "\x89PNG") || hasAt(bytes, 0, "GIF8") || hasAt(bytes, 8, "WEBP") || hasAt(bytes, 8, "avif");

/** Where the picture's own data starts, past the headers, which may hold a whole thumbnail. */
function jpegScanStart(bytes: Uint8Array): number {
  let at = 2;
  while (bytes[at] === 0xff && bytes[at + 1] !== 0xda) {
    at += bytes[at + 1] === 0xff ? 1 : 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
  }
  return at;
}

/** Finds what can be told without decoding. A file of any other format is left to the decoder. */
export function faultOf(bytes: Uint8Array): FileFault | null {
  if (bytes.length > FILE_BYTES_LIMIT) return "file_too_large";
  const isCutShort =
    (hasAt(bytes, 0, "\xff\xd8") && !hasAfter(bytes, jpegScanStart(bytes), "\xff\xd9")) ||
    (hasAt(bytes, 0, "\x89PNG") && !hasAfter(bytes, 0, "IEND")) ||
    (isPdf(bytes) && !hasAfter(bytes, bytes.length - PDF_TAIL_BYTES, "%%EOF"));
  return isCutShort ? "damaged_file" : null;
}
