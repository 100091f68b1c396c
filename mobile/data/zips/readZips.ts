// Opens an export or a pack, and checks all of it before anything is written.
import { ZipError } from "@restoration/core/zips/format";
import { checkListing } from "@restoration/core/zips/listing";
import { readContents, type ZipContents } from "@restoration/core/zips/readContents";
import type { IncomingZip, OnProgress } from "../../services/zip/zipTypes";

export interface CheckedZip {
  contents: ZipContents;
  read(path: string): Promise<Uint8Array>;
  close(): void;
}

/** `sources` are the parts of one export, and usually just one. */
export async function readZips<S>(
  sources: S[],
  open: (source: S) => Promise<IncomingZip>,
  onProgress: OnProgress,
): Promise<CheckedZip> {
  const parts: IncomingZip[] = [];
  const close = (): void => parts.forEach((part) => part.close());
  try {
    for (const source of sources) parts.push(await open(source));
    const entries = checkListing(parts.flatMap((part) => part.entries.map((entry) => ({ ...entry, part }))));
    for (const [index, part] of parts.entries())
      await part.verify((share) => onProgress((index + share) / parts.length));

    const read = async (path: string): Promise<Uint8Array> => {
      const entry = entries.get(path);
      if (!entry) throw new ZipError("zip_incomplete");
      return entry.part.read(entry.path);
    };
    const contents = await readContents(entries, async (path) => new TextDecoder().decode(await read(path)));
    return { contents, read, close };
  } catch (error) {
    close();
    throw error;
  }
}
