// The pickers, the resizer, the printer and the share sheet all work on copies in the system's cache.
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

export const OUTGOING_FOLDER = "outgoing";
export const UNZIPPED_FOLDER = "unzipped";
// The rest of the cache is the system's and the libraries' own, and may be in use.
const FOLDERS = [
  OUTGOING_FOLDER,
  UNZIPPED_FOLDER,
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  "Print",
];

export const readCachedFile = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export function removeCachedFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export async function clearCaches(): Promise<void> {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
