import { t } from "@lingui/core/macro";
import { isPhoto, type Attachment } from "@restoration/core/attachments/attachment";
import { remove } from "@restoration/core/records/ops";
import { useReadFile } from "../../hooks/queries/files";
import { useDelete } from "../../hooks/useDelete";
import { openPdf, startSharedFile } from "../../services/files/sharing";
import { outgoingNameOf } from "./paperWords";

export interface PaperActions {
  openPdf(paper: Attachment): Promise<void>;
  share(paper: Attachment): Promise<void>;
  /** Answers whether it was deleted. */
  delete(paper: Attachment, consequence?: string): Promise<boolean>;
}

export function usePaperActions(): PaperActions {
  const readFile = useReadFile();
  const askAndDelete = useDelete();
  return {
    openPdf: async (paper) => openPdf(outgoingNameOf(paper), await readFile(paper)),
    share: async (paper) => {
      const bytes = await readFile(paper);
      const sink = await startSharedFile(outgoingNameOf(paper), paper.mediaType);
      await sink.write(bytes);
      await sink.finish();
    },
    delete: (paper, consequence) =>
      askAndDelete({
        question: paper.place === "album" ? t`Delete this photo?` : t`Delete this paper?`,
        photo: isPhoto(paper) ? paper : undefined,
        consequence,
        rule: () => [remove(paper.record)],
      }),
  };
}
