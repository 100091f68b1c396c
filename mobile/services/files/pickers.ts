// Gets photos and PDFs from the user, ready to store.
import { FILE_BYTES_LIMIT, type AttachmentFields } from "@restoration/core/attachments/attachment";
import { faultOf, isPdf, mayBeTransparent, type FileFault } from "@restoration/core/attachments/fileCheck";
import { LINE_LIMIT } from "@restoration/core/records/fields";
import { compareNames } from "@restoration/core/text/fold";
import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { readCachedFile, removeCachedFile } from "./cache";
import { shrinkPhoto } from "./shrinkPhoto";

// Android's photo picker throws above this.
const SELECTION_LIMIT = 100;

export type Source = "camera" | "library" | "files";

export type PickedFile = Pick<AttachmentFields, "mediaType" | "name"> &
  Partial<Pick<AttachmentFields, "width" | "height" | "takenAt">> & {
    bytes: Uint8Array;
    thumbnail?: Uint8Array;
  };

export class FileFaultError extends Error {
  constructor(readonly code: FileFault | "photo_limit") {
    super(code);
  }
}

/** Some of several files could not be added. The rest are in. */
export class FilesLeftOutError extends Error {
  constructor(readonly leftOut: { name: string; error: unknown }[]) {
    super("files_left_out");
  }
}

export interface Chosen {
  uri: string;
  name?: string | null;
  size?: number;
  exifTime?: unknown;
}

/** A scanner numbers its files, and a picker gives them in any order. */
export const inNameOrder = (files: Chosen[]): Chosen[] =>
  [...files].sort((a, b) => compareNames(a.name ?? "", b.name ?? ""));

async function choose(source: Source, most: number): Promise<Chosen[] | "denied"> {
  if (source === "files") {
    const type = ["application/pdf", "image/*"];
    return inNameOrder((await getDocumentAsync({ type, base64: false, multiple: most > 1 })).assets ?? []);
  }
  // The system's own photo picker needs no permission; the camera does.
  if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return "denied";
  const launch = source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const { assets } = await launch({
      mediaTypes: "images",
      exif: true,
      allowsMultipleSelection: most > 1,
      selectionLimit: Math.min(most, SELECTION_LIMIT),
    });
    return (assets ?? []).map(({ uri, fileName, fileSize, exif }) => ({
      uri,
      name: fileName,
      size: fileSize,
      exifTime: exif?.DateTimeOriginal,
    }));
  } catch (error) {
    const { code } = error as { code?: string };
    if (/permission/i.test(code ?? "")) return "denied";
    // A phone's errors have a code. The browser's picker throws without one, and only for a file that is no picture.
    throw code ? error : new FileFaultError("unsupported_file");
  }
}

function takenAtOf(exifTime: unknown): string | null {
  const [, year, month, day, time] =
    /^([12]\d{3}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(String(exifTime)) ?? [];
  const local = `${year}-${month}-${day}T${time}`;
  return Number.isNaN(Date.parse(local)) ? null : local;
}

async function prepare({ uri, name: given, size = 0, exifTime }: Chosen): Promise<PickedFile> {
  if (size > FILE_BYTES_LIMIT) throw new FileFaultError("file_too_large");
  const bytes = await readCachedFile(uri);
  const fault = faultOf(bytes);
  if (fault) throw new FileFaultError(fault);
  const name = (given ?? "").slice(0, LINE_LIMIT);
  if (isPdf(bytes)) return { mediaType: "application/pdf", name, bytes };
  const photo = await shrinkPhoto(uri, mayBeTransparent(bytes)).catch(() =>
    Promise.reject(new FileFaultError("unsupported_file")),
  );
  return { mediaType: "image/jpeg", name, takenAt: takenAtOf(exifTime), ...photo };
}

type Take = (file: PickedFile) => unknown;
type OnProgress = (left: number) => void;

/** One bad file does not stop the others; its fault is thrown once they are in. A failure to store one stops all. */
export async function takeFiles(chosen: Chosen[], take: Take, onProgress?: OnProgress): Promise<void> {
  const leftOut: FilesLeftOutError["leftOut"] = [];
  try {
    for (const [done, file] of chosen.entries()) {
      onProgress?.(chosen.length - done);
      await prepare(file).then(take, (error: unknown) => leftOut.push({ name: file.name ?? "", error }));
    }
  } finally {
    onProgress?.(0);
    // An original still holds the place where it was taken.
    for (const { uri } of chosen) removeCachedFile(uri);
  }
  if (leftOut[0]) throw chosen.length > 1 ? new FilesLeftOutError(leftOut) : leftOut[0].error;
}

/** Resolves to how many were chosen. */
export async function pickFiles(
  source: Source,
  most: number,
  take: Take,
  onProgress?: OnProgress,
): Promise<"denied" | number> {
  const chosen = await choose(source, most);
  if (chosen === "denied") return chosen;
  await takeFiles(chosen, take, onProgress);
  return chosen.length;
}
