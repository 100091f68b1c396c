// Text made ready for search. Prose is found by the starts of its words, and identifiers by any part.
import type { LooseDay } from "../dates/day";
import { fold, plainLetters, SIGNS } from "../text/fold";

export interface SearchSource {
  prose?: string[];
  identifiers?: string[];
  days?: LooseDay[];
}

export interface SearchText {
  /** Each word, and each date, has a space before it. */
  words: string;
  identifiers: string;
}

/** One thing that was typed. It is found if any of its forms is. */
export interface SearchTerm {
  typed: string;
  inWords: string[];
  inIdentifiers: string;
}

// "Mercedes-Benz" and "M.O.T.", which are also typed without their signs.
const JOINED = /(?<!\S)\S*?[\p{L}\p{N}][^\s\p{L}\p{N}]+[\p{L}\p{N}]\S*/gu;
// "7R02C154321" and "MC 4410 AB", wherever in a note they stand.
const CODE = /(?<!\S)(?:[A-Z]{1,3} ){0,3}[^\s\d]*\d\S*(?: (?:[^\s\d]*\d\S*|[A-Z]{1,3}\b))*/g;
// Scripts that put no spaces between words, so that any letter may start one.
const UNSPACED = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;

export const spaced = (text: string): string =>
  ` ${plainLetters(text).replace(UNSPACED, " $& ")}`.replace(SIGNS, " ").trimEnd();

/** No word has these signs. Any of a day's parts may be left out. */
export const dayMark = (year = "", month = "", day = ""): string =>
  `${year}${month && `~${month}`}${day && `.${day}`}`;

export function searchTextOf({ prose = [], identifiers = [], days = [] }: SearchSource): SearchText {
  const text = prose.join("\n");
  const joined = text.match(JOINED)?.map(fold) ?? [];
  const marks = days.map((day) => dayMark(...day.split("-")));
  return {
    words: [spaced(text), ...joined, ...marks].join(" "),
    identifiers: [...identifiers, ...(text.match(CODE) ?? [])].map(fold).join(" "),
  };
}

export const isFound = (
  { words, identifiers }: SearchText,
  { inWords, inIdentifiers }: SearchTerm,
): boolean => inWords.some((form) => words.includes(form)) || identifiers.includes(inIdentifiers);
