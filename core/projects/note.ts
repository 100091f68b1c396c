import { day, LONG_TEXT_LIMIT, orNull, recordId, requiredText } from "../records/fields";
import { defineKind, type Item } from "../records/kind";
import { edit, type Op, type RuleContext } from "../records/ops";
import { notInFuture } from "../records/rules";

export const noteKind = defineKind({
  name: "note",
  parents: ["project"],
  contributor: "own",
  longTexts: ["body"],
  rules: [notInFuture("date")],
  shape: {
    authorId: recordId,
    date: day,
    body: requiredText(LONG_TEXT_LIMIT),
    /** Set once someone other than its author has rewritten it. */
    editorId: orNull(recordId),
  },
});
export type Note = Item<typeof noteKind>;

export function rewriteNote({ userId }: RuleContext, note: Note, body: string): Op[] {
  const isByAnother = userId !== note.authorId && body !== note.body.trim();
  return edit(noteKind, note, { body, editorId: isByAnother ? userId : undefined });
}
