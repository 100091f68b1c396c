// A paper is one or more attachments, read as its pages. What they do not say comes from what they are attached to.
import type { AssetDetails } from "../assets/assetDetails";
import { attachmentKind, isPhoto, type Attachment, type PaperType } from "../attachments/attachment";
import type { LooseDay } from "../dates/day";
import { groupBy } from "../records/groupBy";
import { itemsOf } from "../records/kind";
import type { StoredRecord } from "../records/record";
import { compareNames, compareText } from "../text/fold";

export interface Paper {
  id: string;
  pages: [Attachment, ...Attachment[]];
  /** Empty if neither it nor its holder has one. */
  title: string;
  date: LooseDay | null;
  type: PaperType | null;
  /** The logbook entry that it is attached to, or is evidence for. */
  entryId: string | null;
  isPublic: boolean;
  isFiled: boolean;
}

const TYPE_BY_PLACE: Partial<Record<Attachment["place"], PaperType>> = {
  title: "title",
  registration: "registration",
  policy: "policy",
  certificate: "certificate",
  invoice: "invoice",
};

/** The photos attached to one entry or invoice are its pages, until the owner separates them. */
export function paperIdOf(page: Attachment): string {
  const isOneBill = isPhoto(page) && (page.place === "entry" || page.place === "invoice");
  return page.paperId ?? ((isOneBill && page.holderId) || page.id);
}

/** Files that were added together are told apart by their names, which a camera or a scanner numbers. */
const byArrival = (a: Attachment, b: Attachment): number =>
  compareText(a.record.created, b.record.created) || compareNames(a.name, b.name) || compareText(a.id, b.id);

const byPage = (a: Attachment, b: Attachment): number => a.sortOrder - b.sortOrder || byArrival(a, b);

type Records = Map<string | null, StoredRecord>;

function titleOfHolder({ kind, fields }: StoredRecord, records: Records): string {
  const vendor = kind === "invoice" ? records.get(String(fields.vendorId))?.fields.name : undefined;
  const words = kind === "invoice" ? [vendor, fields.number] : [fields.title ?? fields.name];
  return words.filter(Boolean).join(" ");
}

function paperFrom(id: string, pages: Paper["pages"], records: Records): Paper {
  const [first] = pages;
  const holder = records.get(first.holderId);
  const linked = records.get(first.entryId);
  // An invoice and the entry made from it have one date, which is the entry's.
  const date = linked?.fields.date ?? first.date ?? holder?.fields.date ?? null;
  return {
    id,
    pages,
    title: first.title || (holder ? titleOfHolder(holder, records) : ""),
    date: date as LooseDay | null,
    type: first.paperType ?? TYPE_BY_PLACE[first.place] ?? null,
    entryId: linked?.id ?? (holder?.kind === "entry" ? holder.id : null),
    isPublic: pages.every(({ isPublic }) => isPublic),
    isFiled: pages.some(({ place }) => place !== "unfiled"),
  };
}

const byDate = (a: Paper, b: Paper): number =>
  Number(!a.date) - Number(!b.date) ||
  compareText(a.date ?? "", b.date ?? "") ||
  byArrival(a.pages[0], b.pages[0]);

/** Oldest first, and then those with no date. `live` holds the attachments, with their holders, entries and vendors. */
export function papersOf(live: StoredRecord[]): Paper[] {
  const records: Records = new Map(live.map((record) => [record.id, record]));
  const pages = itemsOf(attachmentKind, live).filter(
    ({ place, holderId }) => place !== "album" && (!holderId || records.has(holderId)),
  );
  return [...groupBy(pages, paperIdOf)]
    .map(([id, ownPages]) => paperFrom(id, ownPages.sort(byPage) as Paper["pages"], records))
    .sort(byDate);
}

/** One file by itself, whatever it is attached to. */
export const paperOfOne = (page: Attachment): Paper => paperFrom(page.id, [page], new Map());

/** An asset's own papers, without its projects' invoices. */
export const papersIn = ({ attachments, entries, certificates }: AssetDetails): Paper[] =>
  papersOf([attachments, entries, certificates].flat().map(({ record }) => record));

/** In the order in which they were added. */
export const unfiledAmong = (papers: Paper[]): Paper[] =>
  papers.filter(({ isFiled }) => !isFiled).sort((a, b) => byArrival(a.pages[0], b.pages[0]));

export const papersByEntry = <P extends Paper>(papers: P[]): Map<string | null, P[]> =>
  groupBy(papers, ({ entryId }) => entryId);
