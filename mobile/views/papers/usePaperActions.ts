import { plural, t } from "@lingui/core/macro";
import { isPhoto, PHOTO_EDGE, type Attachment } from "@restoration/core/attachments/attachment";
import type { Paper } from "@restoration/core/papers/paper";
import { deletePaper } from "@restoration/core/papers/paperChanges";
import { remove } from "@restoration/core/records/ops";
import { fileNameFrom } from "@restoration/core/text/fileName";
import type { Action } from "../../hooks/prompts";
import { dataUriOf, useRedrawPhoto } from "../../hooks/queries/files";
import { useDelete } from "../../hooks/useDelete";
import { useShareFile } from "../../hooks/useShareFile";
import { shareAsPdf } from "../../services/files/sharing";
import { pagesHtml } from "../documents/pages";
import { paperTitle } from "./paperWords";

export interface PaperActions {
  /** The ways to share a paper that is open at `page`. */
  shareActions(paper: Paper, page: Attachment): Action[];
  /** These two answer whether anything was deleted. */
  deletePapers(papers: Paper[]): Promise<boolean>;
  deletePage(page: Attachment): Promise<boolean>;
}

export function usePaperActions(): PaperActions {
  const shareFile = useShareFile();
  const redraw = useRedrawPhoto();
  const askAndDelete = useDelete();

  const shareWhole = async (paper: Paper): Promise<void> => {
    const uris = [];
    for (const page of paper.pages) uris.push(dataUriOf(await redraw(page, PHOTO_EDGE)));
    await shareAsPdf(`${fileNameFrom(paperTitle(paper), t`Paper`)}.pdf`, pagesHtml(paperTitle(paper), uris));
  };
  return {
    shareActions(paper, page) {
      const [title, number] = [paperTitle(paper), paper.pages.indexOf(page) + 1];
      const icon = "share-outline";
      if (paper.pages.length === 1) return [{ label: t`Share`, icon, onPress: () => shareFile(page, title) }];
      const whole: Action = { label: t`Share all pages as a PDF`, icon, onPress: () => shareWhole(paper) };
      return [
        ...(paper.pages.every(isPhoto) ? [whole] : []),
        { label: t`Share page ${number}`, icon, onPress: () => shareFile(page, t`${title}, page ${number}`) },
      ];
    },
    deletePapers(papers) {
      const pages = papers.flatMap((paper) => paper.pages);
      const count = pages.length;
      return askAndDelete({
        question: plural(papers.length, { one: "Delete this paper?", other: "Delete these # papers?" }),
        photo: papers.length === 1 ? pages.find(isPhoto) : undefined,
        consequence: count > papers.length ? t`That is ${count} pages.` : undefined,
        rule: () => papers.flatMap(deletePaper),
      });
    },
    deletePage: (page) =>
      askAndDelete({
        question: t`Delete this page?`,
        photo: isPhoto(page) ? page : undefined,
        rule: () => [remove(page.record)],
      }),
  };
}
