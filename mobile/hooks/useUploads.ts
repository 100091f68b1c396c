// The files whose bytes are not on the server yet.
import { useStore } from "zustand";
import type { Upload } from "../data/files/uploadQueue";
import { useWorkspace } from "./useWorkspace";

export { hasFailed } from "../data/files/uploads";

export const useUploads = (): Upload[] => useStore(useWorkspace().attachmentFiles.uploads);

export const useUpload = (id: string): Upload | undefined =>
  useStore(useWorkspace().attachmentFiles.uploads, (uploads) => uploads.find((upload) => upload.id === id));

export function useRetryUploads(): () => Promise<void> {
  const workspace = useWorkspace();
  return () => workspace.retryUploads();
}
