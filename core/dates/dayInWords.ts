// A date with its month in words, in any order: "May 22, 2019", "22 May" or "May 2019".
import { fold } from "../text/fold";
import type { DayPart } from "./typedDay";

/** For each month, its names in full and in short. */
export type MonthNames = string[][];

function partOf(word: string, monthNames: MonthNames): [DayPart, string] | null {
  const folded = fold(word);
  const month = monthNames.findIndex((names) => names.some((name) => fold(name) === folded)) + 1;
  if (month) return ["month", String(month).padStart(2, "0")];
  if (/^[12]\d{3}$/.test(folded)) return ["year", folded];
  const day = /^([012]?\d|3[01])(st|nd|rd|th)?$/.exec(folded)?.[1];
  return day ? ["day", day.padStart(2, "0")] : null;
}

/** Null unless the words are a month, and perhaps a day and a year. */
export function dayPartsIn(words: string[], monthNames: MonthNames): Partial<Record<DayPart, string>> | null {
  const parts = new Map(words.map((word) => partOf(word, monthNames)).filter((part) => part !== null));
  return parts.size === words.length && parts.has("month") ? Object.fromEntries(parts) : null;
}
