// Text made ready for search. Prose is found by the starts of its words, and identifiers by any part.
import type { LooseDay } from "../dates/day";
import { memoized } from "../records/memoized";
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
const MAY_BE_IN_CODE = /\d|(?<!\S)[A-Z]{1,3}\b/;
// Scripts that put no spaces between words, so that any letter may start one.
const UNSPACED = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;

export const spaced = (text: string): string =>
  ` ${plainLetters(text).replace(UNSPACED, " $& ")}`.replace(SIGNS, " ").trimEnd();

/** No word has these signs. Any of a day's parts may be left out. */
export const dayMark = (year = "", month = "", day = ""): string =>
  `${year}${month && `~${month}`}${day && `.${day}`}`;

// Hermes is slow to try a pattern at every letter. So plain words are passed over in runs, and any other is read once.
const PLAIN_RUN_OR_WORD = /(?:([A-Z]?[a-z]+(?: [a-z]+)*)[.,;:]?|\S+)\s+/g;

const readWord = memoized((word: string) => ({
  spaced: spaced(word),
  joined: (word.match(JOINED) ?? []).map((joined) => ` ${fold(joined)}`).join(""),
  // The others only keep codes apart.
  forCodes: MAY_BE_IN_CODE.test(word) ? word : "\n",
}));
const markOf = memoized((day: LooseDay) => ` ${dayMark(...day.split("-"))}`);

export function searchTextOf({ prose = [], identifiers = [], days = [] }: SearchSource): SearchText {
  const text = `${prose.join("\n")}\n`;
  let words = "";
  let joined = "";
  let forCodes = "";
  for (let piece = PLAIN_RUN_OR_WORD.exec(text); piece; piece = PLAIN_RUN_OR_WORD.exec(text)) {
    if (piece[1]) {
      words += ` ${piece[1].toLowerCase()}`;
      forCodes += "\n";
    } else {
      const word = readWord(piece[0]);
      words += word.spaced;
      joined += word.joined;
      forCodes += word.forCodes;
    }
  }
  return {
    words: words + joined + days.map(markOf).join(""),
    identifiers: identifiers
      .concat(forCodes.match(CODE) ?? [])
      .map(fold)
      .join(" "),
  };
}

export const isFound = (
  { words, identifiers }: SearchText,
  { inWords, inIdentifiers }: SearchTerm,
): boolean => inWords.some((form) => words.includes(form)) || identifiers.includes(inIdentifiers);
