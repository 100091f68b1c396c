// The few words of a text that show why a search found it.
import { isFound, searchTextOf, type SearchTerm } from "./searchText";

const WORDS_BEFORE = 4;
const WORDS_IN_ALL = 18;

export interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

export const countFound = (source: Parameters<typeof searchTextOf>[0], terms: SearchTerm[]): number => {
  const text = searchTextOf(source);
  return terms.filter((term) => isFound(text, term)).length;
};

/** The first of `items` that has the most terms. */
export function bestFound<T>(items: T[], count: (item: T) => number): T | undefined {
  const counts = items.map(count);
  return items[counts.indexOf(counts.reduce((a, b) => Math.max(a, b), 0))];
}

/** From the sentence that has the most terms, starting just before the first. */
export function matchingWordsOf(text: string, terms: SearchTerm[]): ExcerptPart[] {
  const sentences = text.split(/(?<=[.!?]) +|\s*\n\s*/);
  const words = (bestFound(sentences, (sentence) => countFound({ prose: [sentence] }, terms)) ?? "").split(
    /\s+/,
  );
  const isMatch = (word: string): boolean => countFound({ prose: [word] }, terms) > 0;
  const start = Math.max(0, words.findIndex(isMatch) - WORDS_BEFORE);
  const shown = words.slice(start, start + WORDS_IN_ALL);
  const cut = (isCut: boolean): string[] => (isCut ? ["…"] : []);
  return [...cut(start > 0), ...shown, ...cut(start + shown.length < words.length)].map((word) => ({
    text: word,
    isMatch: isMatch(word),
  }));
}
