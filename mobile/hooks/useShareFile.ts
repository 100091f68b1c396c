import { t } from "@lingui/core/macro";
import { isPhoto, PHOTO_EDGE, type Attachment } from "@restoration/core/attachments/attachment";
import { fileNameFrom } from "@restoration/core/text/fileName";
import { shareFile } from "../services/files/sharing";
import { useReadFile, useRedrawPhoto } from "./queries/files";

export const outgoingNameOf = (file: Attachment, words: string): string =>
  fileNameFrom(words, t`File`) + (isPhoto(file) ? ".jpg" : ".pdf");

/** Hands one photo or PDF to another app, named by `words`, and turned as it is shown. */
export function useShareFile(): (file: Attachment, words: string) => Promise<void> {
  const readFile = useReadFile();
  const redraw = useRedrawPhoto();
  return async (file, words) => {
    const bytes = await (file.rotation ? redraw(file, PHOTO_EDGE) : readFile(file));
    await shareFile(outgoingNameOf(file, words), file.mediaType, bytes);
  };
}
