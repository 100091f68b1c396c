// Zips of any size, of which only one file is ever in memory.
import type { ZipEntry } from "@restoration/core/zips/listing";

export type OnProgress = (share: number) => void;

export interface OutgoingZip {
  add(path: string, bytes: Uint8Array): Promise<void>;
  /** Ends the zip, and hands it to the user. */
  share(onProgress: OnProgress): Promise<void>;
  /** Clears away what it was made from, whether or not it was shared. */
  close(): void;
}

export interface IncomingZip {
  /** Its files, without its folders. */
  entries: ZipEntry[];
  /** Rejects unless every file is whole. It comes before any `read`. */
  verify(onProgress: OnProgress): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  close(): void;
}
