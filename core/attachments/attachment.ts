// A photo or a PDF. The record syncs like any other; its bytes follow once the record is accepted.
import * as z from "zod";
import { flag, line, looseDay, orNull, recordId } from "../records/fields";
import { defineKind, type FieldsOf, type Item } from "../records/kind";
import type { StoredRecord } from "../records/record";

export const FILE_BYTES_LIMIT = 25 * 1024 * 1024;
export const PHOTO_EDGE = 2048;
export const PHOTO_QUALITY = 0.8;
export const THUMBNAIL_EDGE = 400;
export const ALBUM_LIMIT = 500;

export const PHOTO_CATEGORIES = ["before", "after", "final", "reference"] as const;
export type PhotoCategory = (typeof PHOTO_CATEGORIES)[number];

export const PAPER_TYPES = [
  "invoice",
  "certificate",
  "letter",
  "report",
  "article",
  "manual",
  "title",
  "registration",
  "policy",
  "other",
] as const;
export type PaperType = (typeof PAPER_TYPES)[number];

/** Degrees clockwise. */
const rotation = z.literal([0, 90, 180, 270]);
export type Rotation = z.infer<typeof rotation>;

export const attachmentKind = defineKind({
  name: "attachment",
  longTexts: ["caption"],
  parents: ["asset", "project"],
  contributor: "own",
  references: { holderId: ["entry", "invoice", "certificate"], entryId: ["entry"] },
  belongsTo: "holderId",
  serverFields: ["storageKey"],
  // A project has no papers of its own, so a contributor cannot pass the cap by calling a photo one.
  quota: ({ fields, assetId, projectId }) =>
    fields.place === "album" || (projectId && !fields.holderId) ? `album:${projectId ?? assetId}` : null,
  shape: {
    place: z.enum([
      "album",
      "title",
      "registration",
      "policy",
      "certificate",
      "entry",
      "invoice",
      "unfiled",
      "filed",
    ]),
    holderId: orNull(recordId),
    mediaType: z.enum(["image/jpeg", "application/pdf"]),
    name: line,
    category: z.enum(PHOTO_CATEGORIES).default("final"),
    caption: z.string().max(2000).default(""),
    width: orNull(z.int().min(1)),
    height: orNull(z.int().min(1)),
    /** The camera's local time, as YYYY-MM-DDTHH:mm:ss. */
    takenAt: orNull(z.iso.datetime({ local: true })),
    authorId: recordId,
    storageKey: orNull(z.string()),

    /** Shared by the pages of one paper. It names no record, so any page can be deleted. */
    paperId: orNull(recordId),
    sortOrder: z.int().default(0),
    rotation: rotation.default(0),
    /** Each page of a paper carries these five. */
    title: line,
    date: orNull(looseDay),
    paperType: orNull(z.enum(PAPER_TYPES)),
    /** The entry that it is evidence for. Unlike a holder, that can be deleted without it. */
    entryId: orNull(recordId),
    isPublic: flag,
  },
});
export type Attachment = Item<typeof attachmentKind>;
export type AttachmentFields = FieldsOf<typeof attachmentKind>;

export const isPhoto = (attachment: Pick<AttachmentFields, "mediaType">): boolean =>
  attachment.mediaType === "image/jpeg";

/** The size that fits within `edge`, never larger than the original. */
export function sizeWithin(edge: number, width: number, height: number): { width: number; height: number } {
  const scale = Math.min(1, edge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** A record's kind as owners know it: they tell photos from papers, though both are attachments. */
export const sortOf = ({ kind, fields }: StoredRecord): string =>
  kind === attachmentKind.name ? (fields.place === "album" ? "photo" : "paper") : kind;
