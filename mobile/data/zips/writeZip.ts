// Writes an export or a pack, one file at a time.
import { SYNC_FORMAT } from "@restoration/core/sync/contract";
import type { AssetFolder, ZipPlan } from "@restoration/core/zips/exportPlan";
import { MANIFEST_PATH, MISSING_FILES_PATH, type Manifest } from "@restoration/core/zips/format";
import type { TextFile } from "@restoration/core/zips/tables";
import type { OnProgress, OutgoingZip } from "../../services/zip/zipTypes";
import type { AttachmentFiles } from "../files/attachmentFiles";

export interface MissingFile {
  path: string;
  error: unknown;
}

export interface ZipRequest {
  attachmentFiles: AttachmentFiles;
  start: () => OutgoingZip;
  /** The pages that people read. Each asset's `files` are those that the zip really has. */
  pagesOf: (assets: AssetFolder[], missing: MissingFile[]) => TextFile[];
  onProgress: OnProgress;
}

/** The rest of the bar is for the zipping. */
const GATHERING_SHARE = 0.8;
const MOST_MS_UNDRAWN = 100;

/** Lets the progress bar be drawn now and then. */
function pacer(): () => Promise<void> {
  let drawnAt = Date.now();
  return async () => {
    if (Math.abs(Date.now() - drawnAt) < MOST_MS_UNDRAWN) return;
    await new Promise((next) => setTimeout(next));
    drawnAt = Date.now();
  };
}

/** Answers which files could not be had. The zip names them too. */
export async function writeZip(
  { tables, files, assets }: ZipPlan,
  about: Omit<Manifest, "format">,
  { attachmentFiles, start, pagesOf, onProgress }: ZipRequest,
): Promise<MissingFile[]> {
  const zip = start();
  const pace = pacer();
  const missing: MissingFile[] = [];
  const total = files.length + tables.length + assets.length + 1;
  let done = 0;
  async function add(path: string, bytes: Uint8Array | void): Promise<void> {
    if (bytes) await zip.add(path, bytes);
    onProgress(GATHERING_SHARE * Math.min(1, ++done / total));
    await pace();
  }
  const addText = (path: string, text: string): Promise<void> => add(path, new TextEncoder().encode(text));

  try {
    for (const { path, attachment } of files) {
      const noteMissing = (error: unknown): void => void missing.push({ path, error });
      await add(path, await attachmentFiles.borrow(attachment).catch(noteMissing));
    }
    const missingPaths = new Set(missing.map(({ path }) => path));
    const written = assets.map((asset) => ({
      ...asset,
      files: asset.files.filter(({ path }) => !missingPaths.has(path)),
    }));
    for (const { path, text } of [...pagesOf(written, missing), ...tables]) await addText(path, text());
    if (missing.length) await addText(MISSING_FILES_PATH, [...missingPaths].join("\r\n"));
    await addText(MANIFEST_PATH, JSON.stringify({ format: SYNC_FORMAT, ...about }, null, 1));
    await zip.share((share) => onProgress(GATHERING_SHARE + (1 - GATHERING_SHARE) * share));
    return missing;
  } finally {
    zip.close();
  }
}
