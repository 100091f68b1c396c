// What the owner chooses to hand over, and the usual choices for each kind of reader.
import { assetKind } from "../assets/asset";
import { attachmentKind, type Attachment } from "../attachments/attachment";
import { projectKind } from "../projects/project";
import { byCreation, itemsOf } from "../records/kind";
import type { StoredRecord } from "../records/record";

const USUAL_SECTIONS = [
  "identifiers",
  "facts",
  "owners",
  "history",
  "awards",
  "restorations",
  "service",
  "certificates",
  "papers",
] as const;

export const PRIVATE_SECTIONS = [
  "prices",
  "policy",
  "documentNumbers",
  "keptAt",
  "logbookNotes",
  "notes",
  "privateFacts",
  "privatePapers",
] as const;

export const SECTIONS = [...USUAL_SECTIONS, ...PRIVATE_SECTIONS];
export type Section = (typeof SECTIONS)[number];

export interface Disclosure {
  sections: readonly Section[];
  /** Album photos of the asset and its projects. */
  photoIds: readonly string[] | "all";
}

export const EVERYTHING: Disclosure = { sections: SECTIONS, photoIds: "all" };

export const READERS = ["buyer", "insurer", "judge"] as const;
export const PACK_READERS = ["buyer", "heir"] as const;
export type Reader = (typeof READERS | typeof PACK_READERS)[number];

const SECTIONS_FOR: Record<Reader, readonly Section[]> = {
  buyer: USUAL_SECTIONS,
  heir: SECTIONS,
  insurer: ["identifiers", "facts", "awards", "restorations", "service", "certificates", "papers", "prices"],
  judge: ["identifiers", "facts", "owners", "history", "awards", "restorations", "papers"],
};

const MOST_USUAL_FINALS = 8;

/** Oldest first. */
export const albumPhotosIn = (records: StoredRecord[]): Attachment[] =>
  itemsOf(attachmentKind, records)
    .filter(({ place }) => place === "album")
    .sort(byCreation);

/** The cover, the newest final photos, and a before and an after for the asset and each finished project. */
function usualPhotoIds(records: StoredRecord[]): string[] {
  const photos = albumPhotosIn(records);
  const inAlbum = (projectId: string | null, category: Attachment["category"]): Attachment[] =>
    photos.filter((photo) => photo.record.projectId === projectId && photo.category === category);
  const finished = itemsOf(projectKind, records).filter(({ status }) => status === "done");
  const pairs = [null, ...finished.map(({ id }) => id)].flatMap((projectId) => [
    inAlbum(projectId, "before")[0],
    inAlbum(projectId, "after").at(-1) ?? inAlbum(projectId, "final").at(-1),
  ]);
  const coverId = itemsOf(assetKind, records)[0]?.coverPhotoId;
  const cover = photos.find(({ id }) => id === coverId);
  const usual = [cover, ...inAlbum(null, "final").slice(-MOST_USUAL_FINALS), ...pairs];
  return [...new Set(usual.flatMap((photo) => photo?.id ?? []))];
}

export const disclosureFor = (reader: Reader, records: StoredRecord[]): Disclosure => ({
  sections: SECTIONS_FOR[reader],
  photoIds: reader === "heir" ? "all" : usualPhotoIds(records),
});
