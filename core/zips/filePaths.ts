// A readable path in the zip for each photo and paper.
import { attachmentKind, isPhoto, type Attachment } from "../attachments/attachment";
import { numberedPapersOf } from "../handover/dossierContents";
import { itemsOf } from "../records/kind";
import type { Address, StoredRecord } from "../records/record";
import { fileNameFrom, nameWithoutEnding, uniqueNames } from "../text/fileName";

export interface ExportedFile {
  path: string;
  attachment: Attachment;
}

/** A file system allows 255, of which a number, a date and a page take some. */
const NAME_BYTES_LIMIT = 180;

/** iOS writes accented letters decomposed. Spelled so everywhere, a page's links find their files on any system. */
export function zipNameFrom(words: string, fallback: string): string {
  const letters = [...fileNameFrom(words, fallback)].map((letter) => letter.normalize("NFD"));
  while (new TextEncoder().encode(letters.join("")).length > NAME_BYTES_LIMIT) letters.pop();
  return fileNameFrom(letters.join("").normalize(), fallback).normalize("NFD");
}

const spaced = (...words: (string | false | null | undefined)[]): string => words.filter(Boolean).join(" ");
const extensionOf = (attachment: Attachment): string => (isPhoto(attachment) ? ".jpg" : ".pdf");

/** Each is named by itself: the day on which it was taken, what it is, and its caption. */
export function loosePaths(
  attachments: Attachment[],
  folderOf: (address: Address) => string,
): ExportedFile[] {
  const pathOf = uniqueNames();
  return attachments.map((attachment) => {
    const { record, place, category, caption, name, takenAt } = attachment;
    const words = spaced(place === "album" ? category : place, caption || nameWithoutEnding(name));
    const path = pathOf(`${folderOf(record)}/${spaced(takenAt?.slice(0, 10), zipNameFrom(words, place))}`);
    return { attachment, path: path + extensionOf(attachment) };
  });
}

/** Each starts with its number in the dossier's index. */
function paperPaths(records: StoredRecord[], folder: string): ExportedFile[] {
  const papers = numberedPapersOf(records);
  const digits = String(papers.length).length;
  return papers.flatMap(({ pages, title, date, type, number }) => {
    const words = zipNameFrom(title || nameWithoutEnding(pages[0].name), type ?? "paper");
    return pages.map((attachment, page) => {
      const name = spaced(
        String(number).padStart(digits, "0"),
        date,
        words,
        pages.length > 1 && `(page ${page + 1})`,
      );
      return { attachment, path: `${folder}/papers/${name}${extensionOf(attachment)}` };
    });
  });
}

/** `records` are one asset's, with those of its projects and its vendors. */
export function filesOf(records: StoredRecord[], folder: string): ExportedFile[] {
  const unique = uniqueNames();
  const albums = new Map<string | null, string>([[null, `${folder}/photos`]]);
  for (const { id, fields } of records.filter(({ kind }) => kind === "project"))
    albums.set(id, `${folder}/projects/${unique(zipNameFrom(String(fields.name), "project"))}`);
  const photos = itemsOf(attachmentKind, records).filter(({ place }) => place === "album");
  return [
    ...paperPaths(records, folder),
    ...loosePaths(photos, ({ projectId }) => albums.get(projectId) ?? folder),
  ];
}
