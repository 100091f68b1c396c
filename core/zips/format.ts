// The one format of exports and packs: the names in a zip, and what can be wrong with one.
import * as z from "zod";
import { day, recordId } from "../records/fields";

export const INDEX_PATH = "index.html";
export const MANIFEST_PATH = "manifest.json";
export const MISSING_FILES_PATH = "missing-files.txt";
export const NOT_SYNCED_PATH = "may-be-incomplete.txt";
export const REFUSED_FOLDER = "not-saved/";
export const JSON_FOLDER = "json/";

export const jsonPathOf = (kind: string): string => `${JSON_FOLDER}${kind}.json`;

/** The fields that hold a user's id. */
export const PERSON_FIELDS = ["authorId", "assigneeId", "editorId"];

/** Versions before 0.3.0 wrote none. */
export const manifest = z.object({
  /** That of its records, as in sync. */
  format: z.int(),
  madeOn: day,
  /** Whose work becomes the importer's own. A pack names nobody, since its work was not the buyer's. */
  ownerId: recordId.nullable(),
});
export type Manifest = z.infer<typeof manifest>;

export class ZipError extends Error {
  constructor(
    readonly code:
      | "zip_damaged"
      | "zip_foreign"
      | "zip_newer"
      | "zip_too_large"
      | "zip_incomplete"
      | "zip_several"
      | "zip_no_room",
  ) {
    super(code);
  }
}
