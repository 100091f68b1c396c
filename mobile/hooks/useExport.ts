import type { exportEverything, ExportResult } from "../data/sheets/exportEverything";
import { loadSheetTools } from "../data/sheets/loadSheetTools";
import { useWorkspace } from "./useWorkspace";

type ExportRequest = Pick<Parameters<typeof exportEverything>[0], "open" | "words" | "onProgress">;

export function useExport(): (request: ExportRequest) => Promise<ExportResult> {
  const workspace = useWorkspace();
  const { db, attachmentFiles } = workspace;
  const sync = (): Promise<void> => workspace.syncOrFail();
  return async (request) =>
    (await loadSheetTools()).exportEverything({ ...request, db, attachmentFiles, sync });
}
