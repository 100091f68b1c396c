// When two phones edit one paragraph, the newer wins and the other's words are kept as a record.
import * as z from "zod";
import { longText, recordId } from "../records/fields";
import { defineKind, type Item } from "../records/kind";

export const lostTextKind = defineKind({
  name: "lostText",
  parents: ["account", "asset", "project"],
  contributor: "own",
  belongsTo: "recordId",
  references: { recordId: ["asset", "fact", "entry", "vendor", "timeEntry", "note", "attachment"] },
  shape: { recordId, field: z.string().max(40), text: longText, authorId: recordId },
});
export type LostText = Item<typeof lostTextKind>;
