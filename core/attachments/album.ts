// The photos of an asset or a project, with those that it links to from elsewhere.
import { recordId } from "../records/fields";
import { byCreation, defineKind, itemsOf } from "../records/kind";
import type { StoredRecord } from "../records/record";
import { attachmentKind, type Attachment, type PhotoCategory } from "./attachment";

export const photoLinkKind = defineKind({
  name: "photoLink",
  parents: ["asset", "project"],
  contributor: "read",
  references: { photoId: ["attachment"] },
  farReferences: ["photoId"],
  belongsTo: "photoId",
  shape: { photoId: recordId },
});

export interface AlbumItem {
  /** The photo's record or, for a reference, the link's. */
  id: string;
  record: StoredRecord;
  photo: Attachment;
  category: PhotoCategory;
  isLink: boolean;
}

/** Oldest first. `linkable` holds the live photos that its links may name. */
export function albumOf(records: StoredRecord[], linkable: StoredRecord[]): AlbumItem[] {
  const elsewhere = new Map(itemsOf(attachmentKind, linkable).map((photo) => [photo.id, photo]));
  const own = itemsOf(attachmentKind, records)
    .filter(({ place }) => place === "album")
    .map((photo) => ({ id: photo.id, record: photo.record, photo, category: photo.category, isLink: false }));
  const linked = itemsOf(photoLinkKind, records).flatMap(({ id, record, photoId }): AlbumItem[] => {
    const photo = elsewhere.get(photoId);
    return photo ? [{ id, record, photo, category: "reference", isLink: true }] : [];
  });
  return [...own, ...linked].sort(byCreation);
}
