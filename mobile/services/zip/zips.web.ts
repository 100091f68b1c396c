// A browser keeps a zip as a blob, outside the page's memory and on disk when it is large.
import { ZipError } from "@restoration/core/zips/format";
import { unpackedSizeOf } from "@restoration/core/zips/listing";
// In one piece, since Metro would move what its modules load lazily into the first script.
import {
  BlobReader,
  BlobWriter,
  configure,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from "@zip.js/zip.js/index-native.min.js";
import { download } from "../files/sharing.web";
import type { IncomingZip, OutgoingZip } from "./zipTypes";

configure({ useWebWorkers: false });

const IS_COMPRESSED_ALREADY = /\.(jpg|pdf)$/;

const asDamaged = (): Promise<never> => Promise.reject(new ZipError("zip_damaged"));

export function startZip(name: string, handOver = download): OutgoingZip {
  const writer = new ZipWriter(new BlobWriter("application/zip"));
  return {
    async add(path, bytes) {
      await writer.add(
        path,
        new Uint8ArrayReader(bytes),
        IS_COMPRESSED_ALREADY.test(path) ? { level: 0 } : {},
      );
    },
    share: async () => handOver(name, await writer.close()),
    close: () => undefined,
  };
}

export async function openZip({ file = new Blob() }: { file?: Blob }): Promise<IncomingZip> {
  // In the zips of 0.2.0, a flag differs between a file's two headers. Its checksum still shows any damage.
  const reader = new ZipReader(new BlobReader(file), { checkCrc32: true, checkLocalDirectory: false });
  const files = (await reader.getEntries().catch(asDamaged)).filter((entry) => !entry.directory);
  const byPath = new Map(files.map((entry) => [entry.filename, entry]));
  const entries = files.map(({ filename, uncompressedSize, compressedSize }) => ({
    path: filename,
    size: uncompressedSize,
    packedSize: compressedSize,
  }));
  return {
    entries,
    async verify(onProgress) {
      const total = unpackedSizeOf(entries);
      let done = 0;
      for (const entry of files) {
        await entry.getData(new WritableStream()).catch(asDamaged);
        done += entry.uncompressedSize;
        onProgress(done / total);
      }
    },
    read: async (path) => byPath.get(path)?.getData(new Uint8ArrayWriter()).catch(asDamaged) ?? asDamaged(),
    close: () => undefined,
  };
}
