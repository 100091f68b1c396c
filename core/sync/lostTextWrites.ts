// Keeps a record's lost texts true as its texts are merged: each paragraph once, and none that is outdated.
import { itemOf, itemsOf } from "../records/kind";
import { kindNamed } from "../records/kinds";
import { create, edit, type Op } from "../records/ops";
import { addressOf, type StoredRecord } from "../records/record";
import { paragraphsOnlyIn } from "../text/paragraphs";
import { lostTextKind, type LostText } from "./lostText";
import { applyOp, newestStampIn, tombstoneOf } from "./merge";
import { deviceOf, nextStamp, type Stamp } from "./stamp";
import { mergeTexts } from "./textMerge";

interface Context {
  stamp: Stamp;
  userId: string;
  newId: () => string;
  /** The live lost texts that the record has already. */
  earlier: StoredRecord[];
}

function withoutParagraphs(
  { record, text }: LostText,
  outdated: string[],
  stamp: Stamp,
): StoredRecord | undefined {
  const left = paragraphsOnlyIn(text, outdated);
  if (left === text) return undefined;
  if (!left) return tombstoneOf(record, stamp);
  const shorten: Op = { ...addressOf(record), op: "edit", fields: { text: left } };
  return applyOp(record, shorten, nextStamp(newestStampIn(record), 0, deviceOf(stamp)));
}

/** The lost texts that are made, shortened or removed when `op` is applied to `record`. */
export function lostTextWrites(record: StoredRecord, op: Op, context: Context): StoredRecord[] {
  const { stamp, userId, newId } = context;
  return mergeTexts(record, op, stamp).flatMap(({ field, text, lostWords, isOpNewer }) => {
    const earlier = itemsOf(lostTextKind, context.earlier).filter((lost) => lost.field === field);
    // Words that the op's author saw and replaced are not lost, even if an earlier save of them was.
    const replaced =
      op.op === "edit" ? paragraphsOnlyIn(op.baseTexts?.[field] ?? "", [String(op.fields[field])]) : "";
    // Words that lose again move to the new record, since a removal of the earlier one may be on its way.
    const writes = earlier.map((lost) => withoutParagraphs(lost, [replaced, text, lostWords], stamp));

    const authorId = isOpNewer ? String(record.fields.authorId ?? userId) : userId;
    const fields = { recordId: record.id, field, text: lostWords, authorId };
    if (lostWords) writes.push(applyOp(undefined, create(lostTextKind, newId(), record, fields), stamp));
    return writes.filter((write) => !!write);
  });
}

export function replaceText(record: StoredRecord, field: string, text: string): Op[] {
  const kind = kindNamed(record.kind);
  return kind ? edit(kind, itemOf(kind, record), { [field]: text }) : [];
}

/** Puts lost words at the end of the text that they were meant for. */
export const addBack = (record: StoredRecord, field: string, words: string): Op[] =>
  replaceText(record, field, [record.fields[field], words].filter(Boolean).join("\n\n"));
