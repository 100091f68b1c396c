// Dates as sheets spell them.
import { addDays, isLooseDay, yearOf, type LooseDay } from "../dates/day";
import { fold } from "../text/fold";
import type { Cell } from "./cell";

export const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
export type DateReadings = Record<DateOrder, LooseDay | null>;

// In English, German, French, Spanish, Italian and Dutch. Three letters or more of one will do.
const MONTHS = [
  "january januar janvier enero gennaio januari",
  "february februar fevrier febrero febbraio februari",
  "march marz mrz mars marzo maart mrt",
  "april avril abril aprile",
  "may mai mayo maggio mei",
  "june juni juin junio giugno",
  "july juli juillet julio luglio",
  "august aout agosto augustus",
  "september septembre septiembre settembre",
  "october oktober octobre octubre ottobre",
  "november novembre noviembre",
  "december dezember decembre diciembre dicembre",
].map((names) => names.split(" "));
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/i;
const TIME = /[T\s,]+\d{1,2}:\d\d.*$/i;
const LONGEST_DATE = 60;
const SERIAL_ZERO = "1899-12-30";

function dayFrom(latestYear: number, year = "", month?: string, day?: string): LooseDay | null {
  const inCentury = 2000 + Number(year);
  const fullYear = year.length === 2 ? String(inCentury > latestYear ? inCentury - 100 : inCentury) : year;
  const text = [fullYear, month, day].flatMap((part) => part?.padStart(2, "0") ?? []).join("-");
  return isLooseDay(text) ? text : null;
}

/** What a cell means in each order. A spelling that leaves no doubt means the same in all. */
export function readingsOf(cell: Cell, latestYear: number): DateReadings {
  const always = (day: LooseDay | null) => ({ dayFirst: day, monthFirst: day, yearFirst: day });
  const from = (...parts: (string | undefined)[]): LooseDay | null => dayFrom(latestYear, ...parts);
  if (String(cell).length > LONGEST_DATE) return always(null);
  const text = String(cell).normalize("NFKC").replace(TIME, "").replace(WEEKDAY, "");
  if (isSerial(text)) return always(addDays(SERIAL_ZERO, parseInt(text)));
  if (/^\d{8}$/.test(text)) return always(from(text.slice(0, 4), text.slice(4, 6), text.slice(6)));

  const numbers = text.match(/\d+/g) ?? [];
  const words = (text.match(/\p{L}+/gu) ?? []).filter((word) => !/^(st|nd|rd|th|of|de|er)$/i.test(word));
  const [a = "", b, c] = numbers;
  if (words.length > 1 || numbers.length > 3) return always(null);
  if (words[0]) {
    const word = fold(words[0]);
    const month = String(
      MONTHS.findIndex((names) => word.length > 2 && names.some((name) => name.startsWith(word))) + 1,
    );
    // "Jun 27" may be a day, but "Jun '27" is a year, and so is "Jun-27", which is how Excel shows a month.
    if (!b && /['’]\d\d$|^\p{L}{3}-\d\d$/u.test(text)) return always(from(a, month));
    if (c || (!b && a.length !== 4)) return always(null);
    return always(a.length === 4 ? from(a, month, b) : from(b, month, a));
  }
  if (a.length === 4) return always(from(a, b, c));
  if (!c) return always(b?.length === 4 ? from(b, a) : null);
  return {
    dayFirst: from(c, b, a),
    monthFirst: from(c, a, b),
    yearFirst: a.length === 2 && c.length <= 2 ? from(a, b, c) : null,
  };
}

export const isSerial = (cell: Cell): boolean => /^\d{5}([.,]\d+)?$/.test(String(cell).normalize("NFKC"));

/** The days or months that a cell may mean, unless it could be mistaken for a number. */
export function writtenDatesIn(cell: Cell, latestYear: number): LooseDay[] {
  if (/^\d+([.,]\d+)?$/.test(String(cell))) return [];
  const { dayFirst, monthFirst } = readingsOf(cell, latestYear);
  const isLikely = (day: LooseDay): boolean => day.length > 4 && day > "1900" && yearOf(day) <= latestYear;
  return [dayFirst, monthFirst].flatMap((day) => (day && isLikely(day) ? [day] : []));
}

/** The year of "spring 1998" or "31/02/1998", if it names only one. */
export function onlyYearIn(text: string): LooseDay | undefined {
  const years = text.match(/\b(18|19|20)\d\d\b/g);
  return years?.length === 1 ? years[0] : undefined;
}
