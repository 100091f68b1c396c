import { useQuery } from "@tanstack/react-query";
import { fromByteArray } from "base64-js";
import type { FileRef, FileSize } from "../../services/files/localFiles";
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
        if (!signal.aborted) await attachmentFiles.fetch(file, size);
      }
      return attachmentFiles.files.uriOf(file.id, size);
    },
    placeholderData: (uri, query) => (query?.queryKey[1] === file.id ? uri : undefined),
  });
  return { uri: data, error };
}

/** Each asset's cover as a data address, so that a document needs no network. One that cannot be had is left out. */
export function useEmbeddedCovers(
  covers: [assetId: string, FileRef][] | undefined,
  size: FileSize,
): Map<string, string> | undefined {
  const { attachmentFiles } = useWorkspace();
  return useQuery({
    queryKey: ["embedded", size, covers?.map(([, { id }]) => id)],
    enabled: !!covers,
    gcTime: 0,
    queryFn: async () => {
      const embedded = new Map<string, string>();
      for (const [assetId, cover] of covers ?? []) {
        const bytes = await attachmentFiles.read(cover, size).catch(() => null);
        if (bytes) embedded.set(assetId, `data:image/jpeg;base64,${fromByteArray(bytes)}`);
      }
      return embedded;
    },
  }).data;
}

export function useReadFile(): (file: FileRef) => Promise<Uint8Array> {
  const { attachmentFiles } = useWorkspace();
  return (file) => attachmentFiles.read(file, "full");
}
