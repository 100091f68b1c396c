// A phone zips and unzips whole folders in its cache, off the JavaScript thread.
import { ZipError } from "@restoration/core/zips/format";
import { unpackedSizeOf } from "@restoration/core/zips/listing";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { BEST_SPEED, listContents, subscribe, unzip, zip } from "react-native-zip-archive";
import { removeCachedFile, UNZIPPED_FOLDER } from "../files/cache";
import { outgoing } from "../files/sharing";
import type { IncomingZip, OnProgress, OutgoingZip } from "./zipTypes";

const foldersInUse = new Set<string>();

/** Any that the app left when it was last killed may hold a whole collection, and go first. */
function newFolder(): Directory {
  const parent = new Directory(Paths.cache, UNZIPPED_FOLDER);
  if (parent.exists && !foldersInUse.size) parent.delete();
  const folder = new Directory(parent, randomUUID());
  folder.create({ intermediates: true });
  foldersInUse.add(folder.uri);
  return folder;
}

function removeFolder(folder: Directory): void {
  foldersInUse.delete(folder.uri);
  if (folder.exists) folder.delete();
}

/** Escaped here, since the library leaves signs such as [ that Android refuses in an address. */
const uriIn = (folder: Directory, names: string[]): string =>
  [folder.uri.replace(/\/$/, ""), ...names.map(encodeURIComponent)].join("/");

/** The zip library takes paths, and would read %20 as three letters. */
const pathOf = (uri: string): string => decodeURIComponent(uri.replace("file://", ""));

async function withProgress(onProgress: OnProgress, work: () => Promise<unknown>): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  await work().finally(() => subscription.remove());
}

const asDamaged = (): Promise<never> => Promise.reject(new ZipError("zip_damaged"));

export function startZip(name: string): OutgoingZip {
  const folder = newFolder();
  return {
    async add(path, bytes) {
      const names = path.split("/");
      new Directory(uriIn(folder, names.slice(0, -1))).create({ intermediates: true, idempotent: true });
      new File(uriIn(folder, names)).write(bytes);
    },
    async share(onProgress) {
      const file = outgoing(name);
      await withProgress(onProgress, () => zip(pathOf(folder.uri), pathOf(file.uri), BEST_SPEED));
      removeFolder(folder);
      await shareAsync(file.uri, { mimeType: "application/zip", UTI: "public.zip-archive" });
    },
    close: () => removeFolder(folder),
  };
}

/** `uri` is the picker's copy, which goes as soon as it has been unpacked. */
export async function openZip({ uri }: { uri: string }): Promise<IncomingZip> {
  const entries = (await listContents(pathOf(uri)).catch(asDamaged))
    .filter(({ isDirectory }) => !isDirectory)
    .map(({ path, size, compressedSize }) => ({ path, size, packedSize: compressedSize }));
  const sizes = new Map(entries.map(({ path, size }) => [path, size]));
  const folder = newFolder();
  return {
    entries,
    async verify(onProgress) {
      if (unpackedSizeOf(entries) > Paths.availableDiskSpace) throw new ZipError("zip_no_room");
      await withProgress(onProgress, () => unzip(pathOf(uri), pathOf(folder.uri)).catch(asDamaged));
      removeCachedFile(uri);
    },
    async read(path) {
      const file = new File(uriIn(folder, path.split("/")));
      // The library checks each file's checksum, but not the size that the limits were judged by.
      return file.exists && file.size === sizes.get(path) ? file.bytes() : asDamaged();
    },
    close: () => removeFolder(folder),
  };
}
