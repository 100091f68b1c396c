// Merging two edits of one text. A paragraph is a line, however long.
import { diffPatch, patch } from "node-diff3";

type Hunk = ReturnType<typeof diffPatch<string>>[number];

// Comparing takes time that grows with the square of this.
const MOST_LINES = 2000;

const linesOf = (text: string): string[] => text.trim().split(/\r?\n/);
const endOf = ({ buffer1 }: Hunk): number => buffer1.offset + buffer1.length;

/** Unlike in a merge of code, edits of neighbouring lines do not collide, unless both would add the same one. */
function collide(a: Hunk, b: Hunk): boolean {
  if (a.buffer1.offset < endOf(b) && b.buffer1.offset < endOf(a)) return true;
  return a.buffer2.chunk.some((line) => line.trim() && b.buffer2.chunk.includes(line));
}

/** Both edits of `base`. Where they changed the same paragraph, only the newer is taken. */
export function mergeParagraphs(texts: { base: string; older: string; newer: string }): string {
  const [base, older, newer] = [linesOf(texts.base), linesOf(texts.older), linesOf(texts.newer)];
  if (!texts.base.trim() || Math.max(base.length, older.length, newer.length) > MOST_LINES)
    return texts.newer;
  const newerHunks = diffPatch(base, newer);
  const olderHunks = diffPatch(base, older).filter(
    (hunk) => !newerHunks.some((other) => collide(hunk, other)),
  );
  if (!olderHunks.length) return texts.newer;
  const hunks = [...olderHunks, ...newerHunks];
  hunks.sort((a, b) => a.buffer1.offset - b.buffer1.offset || a.buffer1.length - b.buffer1.length);
  const merged = patch(base, hunks).join("\n").trim();
  // A diff can show a paragraph as moved, and taking only half of the move would drop it.
  const removedByOlder = paragraphsOnlyIn(texts.base, [texts.older]);
  return paragraphsOnlyIn(texts.newer, [merged, removedByOlder]) ? texts.newer : merged;
}

/** `text` without the paragraphs that any of `others` has. */
export function paragraphsOnlyIn(text: string, others: string[]): string {
  const known = new Set(others.flatMap(linesOf).map((line) => line.trim()));
  const kept = linesOf(text).filter((line) => !line.trim() || !known.has(line.trim()));
  return kept
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}
