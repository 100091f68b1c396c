// What becomes of a long text when an op meets a version of it that the op's author had not seen.
import { kindNamed } from "../records/kinds";
import type { Op } from "../records/ops";
import { stampOf, type StoredRecord, type VersionVector } from "../records/record";
import { mergeParagraphs, paragraphsOnlyIn } from "../text/paragraphs";
import { deviceOf, newestOf, nextStamp, type Stamp } from "./stamp";

interface TextVersion {
  text: string;
  stamp: Stamp;
  /** Absent until the text is first edited. */
  vector?: VersionVector;
}

export interface MergedText extends TextVersion {
  field: string;
  /** The older version's own words, where they are not in `text`. */
  lostWords: string;
  isOpNewer: boolean;
}

type Resolution = Pick<MergedText, "text" | "vector" | "lostWords">;

const vectorOf = ({ vector, stamp }: TextVersion): VersionVector =>
  vector ?? (stamp ? { [deviceOf(stamp)]: stamp } : {});

const descendsFrom = (version: TextVersion, ancestor: TextVersion): boolean =>
  Object.entries(vectorOf(ancestor)).every(([device, stamp]) => stamp <= (vectorOf(version)[device] ?? ""));

const byAge = (stored: TextVersion, given: TextVersion): [older: TextVersion, newer: TextVersion] =>
  given.stamp < stored.stamp ? [given, stored] : [stored, given];

function mergeEdit(
  stored: TextVersion,
  given: TextVersion & { base?: string },
  fits: (text: string) => boolean,
): Resolution {
  const device = deviceOf(given.stamp);
  // A retried change keeps its old stamp, and must still count as a further write.
  const previous = vectorOf(stored)[device] ?? "";
  const vector = {
    ...vectorOf(stored),
    [device]: given.stamp > previous ? given.stamp : nextStamp(previous, 0, device),
  };
  const [older, newer] = byAge(stored, given);
  // An API client may give no base, and then the newer text simply wins.
  const { base = older.text } = given;
  if (stored.text === base) return { text: given.text, vector, lostWords: "" };

  const merged = mergeParagraphs({ base, older: older.text, newer: newer.text });
  const text = fits(merged) ? merged : newer.text;
  return { text, vector, lostWords: paragraphsOnlyIn(older.text, [base, text]) };
}

/** A copy that is sent again after a rollback has no base. Its vector says whether one version grew from the other. */
function mergeCopy(stored: TextVersion, given: TextVersion): Resolution {
  const [older, newer] = byAge(stored, given);
  if (!older.vector) return { ...newer, lostWords: "" };
  if (descendsFrom(stored, given)) return { ...stored, lostWords: "" };
  if (descendsFrom(given, stored)) return { ...given, lostWords: "" };

  const stamps = [...Object.values(vectorOf(stored)), ...Object.values(vectorOf(given))].sort();
  const vector = Object.fromEntries(stamps.map((stamp) => [deviceOf(stamp), stamp]));
  return { text: newer.text, vector, lostWords: paragraphsOnlyIn(older.text, [newer.text]) };
}

/** One result for each long text that `op` writes. */
export function mergeTexts(record: StoredRecord, op: Op, opStamp: Stamp): MergedText[] {
  const kind = kindNamed(op.kind);
  if (!kind?.longTexts || !("fields" in op)) return [];
  return kind.longTexts.flatMap((field) => {
    const text = op.fields[field];
    if (typeof text !== "string") return [];
    const stored = {
      text: String(record.fields[field] ?? ""),
      stamp: stampOf(record, field),
      vector: record.textVectors?.[field],
    };
    const stamp = op.op === "create" ? (op.stamps?.[field] ?? op.created ?? opStamp) : opStamp;
    const fits = (merged: string): boolean => !!kind.shape[field]?.safeParse(merged).success;
    const resolution =
      op.op === "create"
        ? mergeCopy(stored, { text, stamp, vector: op.textVectors?.[field] })
        : mergeEdit(stored, { text, stamp, base: op.baseTexts?.[field] }, fits);
    return { ...resolution, field, stamp: newestOf([stored.stamp, stamp]), isOpNewer: stamp >= stored.stamp };
  });
}
