// Finds the records that a sheet's rows already are, and what those rows could add to them.
import { groupBy } from "../records/groupBy";
import { isSameValue } from "../records/ops";
import { fold } from "../text/fold";
import { NO, YES, YES_OR_NO } from "./questions";
import type { Reader } from "./reader";

/** One way for a row to be a record: they have one key, and `agree` if that is given. */
export interface Likeness<T> {
  keyOf: (item: T) => string | false;
  agree?: (row: T, held: T) => boolean;
  /** The owner is asked. */
  isDoubtful?: boolean;
}

interface Matching<T> {
  /** The surest first. */
  likenesses: Likeness<T>[];
  /** Of the question for a doubtful match. */
  kind: string;
  nameOf: (item: T) => string;
}

/** Text as it is compared. Signs alone are kept, since they fold to nothing. */
export const comparable = (text: string | undefined): string => (text ? fold(text) || text : "");

/** Each record stands for one row, so twins in a sheet both go in. A row counts as matched while its question is open. */
export function matchRows<T, Row extends T & { line: number }, Held extends T>(
  { questions, edits }: Reader,
  rows: Row[],
  held: Held[],
  { likenesses, kind, nameOf }: Matching<T>,
): Map<number, Held> {
  const matches = new Map<number, Held>();
  const unmatched = new Set(held);
  function isConfirmed(row: Row, match: Held): boolean {
    const id = questions.idAmong(kind, row.line);
    const names = id === kind ? { example: "" } : { example: nameOf(row), other: nameOf(match) };
    return questions.ask({ id, kind, ...names, options: YES_OR_NO }, row.line) !== NO;
  }

  for (const { keyOf, agree, isDoubtful } of likenesses) {
    if (!unmatched.size) break;
    const byKey = groupBy(unmatched, keyOf);
    for (const row of rows) {
      const key = !matches.has(row.line) && !edits[row.line]?.isNew && keyOf(row);
      const candidates = (key && byKey.get(key)) || [];
      const index = candidates.findIndex((candidate) => !agree || agree(row, candidate));
      const match = candidates[index];
      if (!match || (isDoubtful && !isConfirmed(row, match))) continue;
      candidates.splice(index, 1);
      unmatched.delete(match);
      matches.set(row.line, match);
    }
  }
  return matches;
}

export const isEmpty = (value: unknown): boolean =>
  value === "" || value === null || value === undefined || (Array.isArray(value) && !value.length);

/** Both have a value, and they are not the same one. */
export function differ(a: unknown, b: unknown): boolean {
  if (isEmpty(a) || isEmpty(b) || isSameValue(a, b)) return false;
  return typeof a !== "string" || typeof b !== "string" || comparable(a) !== comparable(b);
}

/** Asked once for the whole sheet. Nothing that the owner has is ever replaced. */
export const mayFillIn = ({ questions }: Reader, line: number): boolean =>
  questions.ask({ id: "fillIn", kind: "fillIn", example: "", options: YES_OR_NO, assumed: YES }, line) ===
  YES;
