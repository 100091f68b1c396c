// Text reduced to its letters and digits, so that "Citroën DS 21" meets "citroen ds21".
const UNDECOMPOSED: Record<string, string> = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ı: "i" };

const ASCII = /^[\t-~]*$/;

/** In lower case and without accents, but with its spaces and punctuation. */
export const plainLetters = (text: string): string =>
  ASCII.test(text)
    ? text.toLowerCase()
    : text
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[\u0300-\u036fßæœøłđı]/g, (letter) => UNDECOMPOSED[letter] ?? "");

// All but letters and digits. ASCII is spelt out, since Hermes goes through each of a class's hundreds of ranges.
export const SIGNS = /(?:[\0-/:-@[-`{-\x7f]|[^\0-\x7f\p{L}\p{N}])+/gu;

export const fold = (text: string): string => plainLetters(text).replace(SIGNS, "");

export const foldedWords = (text: string): string[] => text.split(/\s+/).map(fold).filter(Boolean);

/** Orders by code unit, which is right for days, stamps and folded text, and faster than a collator. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Sorts without regard to case or accents, and puts "Tractor 9" before "Tractor 10". */
export const sortNameOf = (name: string): string =>
  name
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(8, "0"));

export const compareNames = (a: string, b: string): number => compareText(sortNameOf(a), sortNameOf(b));

export const hasEveryWord = (text: string, part: string): boolean =>
  foldedWords(part).length > 0 && foldedWords(part).every((word) => foldedWords(text).includes(word));
