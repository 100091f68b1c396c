// Filing papers, and arranging their pages.
import {
  attachmentKind,
  type Attachment,
  type AttachmentFields,
  type PaperType,
  type Rotation,
} from "../attachments/attachment";
import type { LooseDay } from "../dates/day";
import { entryKind, type Entry } from "../logbook/entry";
import type { Money } from "../money/money";
import { edit, isSameValue, isUnchanged, remove, type Op } from "../records/ops";
import type { Paper } from "./paper";

/** What was published is known to be safe to show. Anything else may give a name, an address or a price. */
export const startsPublic = (type: PaperType | null): boolean => type === "article" || type === "manual";

export type PaperLabel = Pick<AttachmentFields, "title" | "date" | "paperType" | "isPublic"> &
  Partial<Pick<AttachmentFields, "entryId">>;

const editPages = ({ pages }: Paper, patch: Partial<AttachmentFields>): Op[] =>
  pages.flatMap((page) => edit(attachmentKind, page, patch));

const filedPlaceOf = ({ place }: Attachment): Attachment["place"] => (place === "unfiled" ? "filed" : place);

export const labelOf = ({ title, date, type, isPublic }: Paper): PaperLabel => ({
  title,
  date,
  paperType: type,
  isPublic,
});

/** Writes only what differs from how the paper reads, so that what it takes from its holder goes on following that. */
export function filePaper(paper: Paper, label: PaperLabel): Op[] {
  const shown: Record<string, unknown> = labelOf(paper);
  const changed = Object.entries(label).filter(([field, value]) => !isUnchanged(value, shown[field]));
  return paper.pages.flatMap((page) =>
    edit(attachmentKind, page, { ...Object.fromEntries(changed), place: filedPlaceOf(page) }),
  );
}

/** An entry that was made from a paper is corrected with it. A title that the owner has since changed stays. */
export const correctEntryOf = (
  paper: Paper,
  entry: Entry,
  { title, date }: PaperLabel,
  amount: Money | null,
): Op[] =>
  edit(entryKind, entry, {
    amount,
    date: date ?? undefined,
    title: entry.title === paper.title ? title : undefined,
  });

/** Work that is in the logbook already, at this cost and on a day that may be this one. */
export const findSameBill = (entries: Entry[], date: LooseDay, amount: Money): Entry | undefined =>
  entries.find(
    (entry) =>
      isSameValue(entry.amount, amount) &&
      !!entry.date &&
      (entry.date.startsWith(date) || date.startsWith(entry.date)),
  );

export const setPublic = (paper: Paper, isPublic: boolean): Op[] => editPages(paper, { isPublic });

export const deletePaper = ({ pages }: Paper): Op[] => pages.map(({ record }) => remove(record));

/** Pages with different holders would be deleted apart. */
export function canJoin([first, ...others]: Paper[]): boolean {
  const homeOf = ({ pages: [page] }: Paper): string => `${page.record.projectId} ${page.holderId}`;
  return !!first && others.length > 0 && others.every((other) => homeOf(other) === homeOf(first));
}

/** What a page takes to stand `after` pages behind the paper's last. */
export function nextPageFields(
  paper: Paper,
  after = 0,
): Partial<AttachmentFields> & Pick<Attachment, "place"> {
  const { place, holderId, title, date, paperType, entryId } = paper.pages[0];
  const sortOrder = Math.max(...paper.pages.map((page) => page.sortOrder)) + 1 + after;
  return {
    place,
    holderId,
    title,
    date,
    paperType,
    entryId,
    paperId: paper.id,
    sortOrder,
    isPublic: paper.isPublic,
  };
}

/** The pages of `others` follow those of `paper`, and take its title, date and kind. One that was filed as private stays so. */
export const joinPapers = (paper: Paper, others: Paper[]): Op[] =>
  others
    .flatMap(({ pages }) => pages)
    .flatMap((page, index) => {
      const staysPrivate = page.place !== "unfiled" && !page.isPublic;
      return edit(attachmentKind, page, {
        ...nextPageFields(paper, index),
        ...(staysPrivate && { isPublic: false }),
      });
    });

/** A page that was joined by mistake goes back to be filed. One that is attached to something stays so. */
export function separatePage(page: Attachment, paperId: string): Op[] {
  const unfiled = {
    place: "unfiled",
    title: "",
    date: null,
    paperType: null,
    entryId: null,
    isPublic: false,
  } as const;
  return edit(attachmentKind, page, { paperId, sortOrder: 0, ...(page.place === "filed" && unfiled) });
}

export function movePage({ pages }: Paper, from: number, to: number): Op[] {
  const moved = [...pages];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved.flatMap((page, sortOrder) => edit(attachmentKind, page, { sortOrder }));
}

export const rotatePage = (page: Attachment): Op[] =>
  edit(attachmentKind, page, { rotation: ((page.rotation + 90) % 360) as Rotation });
