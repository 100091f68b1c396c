import { day, LONG_TEXT_LIMIT, recordId, requiredText } from "../records/fields";
import { defineKind, type Item } from "../records/kind";
import { notInFuture } from "../records/rules";

export const noteKind = defineKind({
  name: "note",
  parents: ["project"],
  contributor: "own",
  longTexts: ["body"],
  rules: [notInFuture("date")],
  shape: { authorId: recordId, date: day, body: requiredText(LONG_TEXT_LIMIT) },
});
export type Note = Item<typeof noteKind>;
