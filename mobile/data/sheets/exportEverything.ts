// Writes every record, photo and paper into a zip.
import { planExport } from "@restoration/core/exporting/exportPlan";
import { ZipWriter, type ByteSink } from "@restoration/core/exporting/zipWriter";
import { ApiFailure } from "../../services/api/client";
import type { FileCabinet } from "../files/fileCabinet";
import { readAllRecords } from "../queries/records";
import type { RecordStore } from "../store/recordStore";

export interface MissingFile {
  path: string;
  error: unknown;
}

interface ExportOptions {
  store: RecordStore;
  cabinet: FileCabinet;
  open: (part: number) => Promise<ByteSink>;
  onProgress: (share: number) => void;
}

/** Answers which files could not be had. The zip names them too. */
export async function exportEverything({
  store,
  cabinet,
  open,
  onProgress,
}: ExportOptions): Promise<MissingFile[]> {
  if (!store.state.getState().memory.isFilled) throw new ApiFailure("not_filled", 0);
  const { tables, files } = planExport(await store.use(readAllRecords));
  const zip = new ZipWriter(open);
  const addText = (path: string, text: string): Promise<void> =>
    zip.add(path, new TextEncoder().encode(text), { compresses: true });
  const missing: MissingFile[] = [];
  let done = 0;
  const step = (): void => onProgress(++done / (tables.length + files.length));

  for (const { path, text } of tables) {
    await addText(path, text());
    step();
    // Lets the progress bar be drawn.
    await new Promise((next) => setTimeout(next));
  }
  for (const { path, attachment } of files) {
    const bytes = await cabinet
      .borrow(attachment)
      .catch((error: unknown) => void missing.push({ path, error }));
    if (bytes) await zip.add(path, bytes);
    step();
  }
  if (missing.length) await addText("missing-files.txt", missing.map(({ path }) => path).join("\r\n"));
  await zip.finish();
  return missing;
}
