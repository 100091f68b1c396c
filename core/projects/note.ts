import { day, LONG_TEXT_LIMIT, recordId, requiredText } from "../records/fields";
import { defineKind, type Item } from "../records/kind";

export const noteKind = defineKind({
  name: "note",
  parents: ["project"],
  contributor: "own",
  longTexts: ["body"],
  shape: { authorId: recordId, date: day, body: requiredText(LONG_TEXT_LIMIT) },
});
export type Note = Item<typeof noteKind>;
