// Who works on a project, and the little from outside it that they are told.
import * as z from "zod";
import { email } from "../accounts/contract";
import { orNull, recordId } from "../records/fields";
import { defineKind, type Item } from "../records/kind";
import type { StoredRecord } from "../records/record";

/** Only the owner reads these. */
export const memberKind = defineKind({
  name: "member",
  parents: ["project"],
  serverOnly: { but: { state: "removed" } },
  shape: { email: z.string(), userId: orNull(recordId), state: z.enum(["invited", "active", "removed"]) },
});
export type Member = Item<typeof memberKind>;

export const inviteRequest = z.object({ email });

/** The server makes one record of this kind for each pull by a contributor, and stores none. */
export const OUTSIDE_FACTS = "outsideFacts";
export const outsideFactsIdOf = (projectId: string): string => `${projectId}:outside`;

export type OutsideFacts = {
  assetName: string;
  /** E-mail addresses by user id. */
  people: Record<string, string>;
  vendorNames: Record<string, string>;
  /** The photos that the project links to, as if they were its own. */
  linkedPhotos: StoredRecord[];
};

export const outsideFactsIn = (records: StoredRecord[]): OutsideFacts | undefined =>
  records.find(({ kind }) => kind === OUTSIDE_FACTS)?.fields as OutsideFacts | undefined;
