import type { Attachment } from "@restoration/core/attachments/attachment";
import { useQuery } from "@tanstack/react-query";
import { fromByteArray } from "base64-js";
import type { FileRef, FileSize } from "../../services/files/localFiles";
import { redrawPhoto } from "../../services/files/redrawPhoto";
import { useIsOnline } from "../../services/network";
import { useWorkspace } from "../useWorkspace";

// A photo that is flung past in less time is not downloaded, so that those in view do not queue behind it.
const GLIMPSE_MS = 120;

/** The address of a file on this phone, which is fetched first if it is not there. */
export function useFileUri(file: FileRef, size: FileSize): { uri?: string; error: unknown } {
  const { attachmentFiles } = useWorkspace();
  const { data, error } = useQuery({
    // A failed fetch is tried again when the file reaches the server or the phone is back online.
    queryKey: ["file", file.id, size, file.storageKey, useIsOnline()],
    queryFn: async ({ signal }) => {
      if (!(await attachmentFiles.files.has(file.id, size))) {
        await new Promise((seen) => setTimeout(seen, GLIMPSE_MS));
        if (!signal.aborted)
          return attachmentFiles.files.uriOf(file.id, await attachmentFiles.fetchNearest(file, size));
      }
      return attachmentFiles.files.uriOf(file.id, size);
    },
    placeholderData: (uri, query) => (query?.queryKey[1] === file.id ? uri : undefined),
  });
  return { uri: data, error };
}

/** A data address for each photo by its id, so that a document needs no network. One that cannot be had is left out. */
export type EmbeddedPhotos = Map<string, string>;

export const dataUriOf = (jpeg: Uint8Array): string => `data:image/jpeg;base64,${fromByteArray(jpeg)}`;

/** Small copies, for a document's preview. */
export function useEmbeddedThumbnails(photos: FileRef[] | undefined): EmbeddedPhotos | undefined {
  const { attachmentFiles } = useWorkspace();
  return useQuery({
    queryKey: ["embedded", photos?.map(({ id }) => id), useIsOnline()],
    enabled: !!photos,
    gcTime: 0,
    queryFn: async () => {
      const read = async (photo: FileRef): Promise<[string, string][]> => {
        const bytes = await attachmentFiles.read(photo, "thumbnail").catch(() => null);
        return bytes ? [[photo.id, dataUriOf(bytes)]] : [];
      };
      return new Map((await Promise.all((photos ?? []).map(read))).flat());
    },
  }).data;
}

/** A photo as it leaves the app: upright, and with no edge longer than `edge`. */
export function useRedrawPhoto(): (photo: Attachment, edge: number) => Promise<Uint8Array> {
  const { attachmentFiles } = useWorkspace();
  return async (photo, edge) => {
    await attachmentFiles.fetch(photo, "full");
    return redrawPhoto(await attachmentFiles.files.uriOf(photo.id, "full"), photo, edge);
  };
}

/** Copies that are sharp enough to print. They are made one at a time, since each is a whole bitmap meanwhile. */
export function useEmbedForPrint(): (photos: Attachment[], edge: number) => Promise<EmbeddedPhotos> {
  const redraw = useRedrawPhoto();
  return async (photos, edge) => {
    const embedded: EmbeddedPhotos = new Map();
    for (const photo of photos) {
      const bytes = await redraw(photo, edge).catch(() => null);
      if (bytes) embedded.set(photo.id, dataUriOf(bytes));
    }
    return embedded;
  };
}

export function useReadFile(): (file: FileRef) => Promise<Uint8Array> {
  const { attachmentFiles } = useWorkspace();
  return (file) => attachmentFiles.read(file, "full");
}

/** A PDF's bytes, which are fetched first if they are not on this phone. */
export function usePdfBytes(file: FileRef): { bytes?: Uint8Array; error: unknown } {
  const readFile = useReadFile();
  const { data, error } = useQuery({
    queryKey: ["pdf", file.id, file.storageKey, useIsOnline()],
    queryFn: () => readFile(file),
    placeholderData: (bytes, query) => (query?.queryKey[1] === file.id ? bytes : undefined),
    structuralSharing: false,
    gcTime: 0,
  });
  return { bytes: data, error };
}
