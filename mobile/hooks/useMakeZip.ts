// Making exports and packs.
import type { StoredRecord } from "@restoration/core/records/record";
import { useUser } from "../data/session";
import { loadSheetTools } from "../data/sheets/loadSheetTools";
import type { ExportRequest, ExportResult } from "../data/zips/exportEverything";
import type { MissingFile, ZipRequest } from "../data/zips/writeZip";
import { useToday } from "./useToday";
import { useWorkspace } from "./useWorkspace";

type Request = Pick<ZipRequest, "pagesOf" | "onProgress"> & { fileName: string };

export function useExport(): (request: Request & Pick<ExportRequest, "words">) => Promise<ExportResult> {
  const workspace = useWorkspace();
  const { email } = useUser();
  const { db, attachmentFiles } = workspace;
  const sync = (): Promise<void> => workspace.syncOrFail();
  return async ({ fileName, ...request }) => {
    const { exportEverything, startZip } = await loadSheetTools();
    return exportEverything({
      ...request,
      db,
      attachmentFiles,
      sync,
      email,
      start: () => startZip(fileName),
    });
  };
}

/** `disclosed` is all that goes into the pack. */
export function useMakePack(): (disclosed: StoredRecord[], request: Request) => Promise<MissingFile[]> {
  const { attachmentFiles } = useWorkspace();
  const today = useToday();
  return async (disclosed, { fileName, ...request }) => {
    const { makePack, startZip } = await loadSheetTools();
    return makePack(disclosed, today, { ...request, attachmentFiles, start: () => startZip(fileName) });
  };
}
