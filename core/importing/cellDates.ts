// Dates as sheets spell them.
import { addDays, isLooseDay, yearOf, type Day, type LooseDay } from "../dates/day";
import { fold } from "../text/fold";
import type { Cell } from "./table";

export const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

// How each month starts in English, German, French, Spanish, Italian and Dutch.
const MONTHS =
  "jan|ene|gen feb|fev mar|mrz|mrt apr|avr|abr may|mai|mag|mei jun|juin|giu jul|juil|lug aug|aou|ago sep|set oct|okt|ott nov dec|dez|dic"
    .split(" ")
    .map((starts) => new RegExp(`^(${starts})`));
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/i;
const TIME = /[T\s,]+\d{1,2}:\d\d.*$/i;
const SERIAL_ZERO = "1899-12-30";

function dayFrom(latestYear: number, year = "", month?: string, day?: string): LooseDay | null {
  const inCentury = 2000 + Number(year);
  const fullYear = year.length === 2 ? String(inCentury > latestYear ? inCentury - 100 : inCentury) : year;
  const text = [fullYear, month, day].flatMap((part) => part?.padStart(2, "0") ?? []).join("-");
  return isLooseDay(text) ? text : null;
}

/** What a cell means in each order. A spelling that leaves no doubt means the same in all. */
export function readingsOf(cell: Cell, latestYear: number): Record<DateOrder, LooseDay | null> {
  const always = (day: LooseDay | null) => ({ dayFirst: day, monthFirst: day, yearFirst: day });
  const from = (...parts: (string | undefined)[]): LooseDay | null => dayFrom(latestYear, ...parts);
  const text = String(cell).normalize("NFKC").replace(TIME, "").replace(WEEKDAY, "");
  if (/^\d{5}([.,]\d+)?$/.test(text)) return always(addDays(SERIAL_ZERO, parseInt(text)));
  if (/^\d{8}$/.test(text)) return always(from(text.slice(0, 4), text.slice(4, 6), text.slice(6)));

  const numbers = text.match(/\d+/g) ?? [];
  const words = (text.match(/\p{L}+/gu) ?? []).filter((word) => !/^(st|nd|rd|th|of|de|er)$/i.test(word));
  const [a = "", b, c] = numbers;
  if (words.length > 1 || numbers.length > 3) return always(null);
  if (words[0]) {
    const month = String(MONTHS.findIndex((starts) => starts.test(fold(words[0] ?? ""))) + 1);
    if (c || (!b && a.length !== 4)) return always(null);
    return always(a.length === 4 ? from(a, month, b) : from(b, month, a));
  }
  if (a.length === 4) return always(from(a, b, c));
  if (!c) return always(b?.length === 4 ? from(b, a) : null);
  return {
    dayFirst: from(c, b, a),
    // Nobody who puts the month first writes it with points, unless the date can be nothing else.
    monthFirst: /^\d+\.\s?\d+\./.test(text) && Number(b) <= 12 ? null : from(c, a, b),
    yearFirst: /^\d\d-\d\d-\d\d$/.test(text) ? from(a, b, c) : null,
  };
}

/** The orders under which every date can be read. If the dates disagree, none is ruled out. */
export function ordersFitting(cells: Cell[], today: Day, hints: string[]): DateOrder[] {
  const readable = cells
    .map((cell) => readingsOf(cell, yearOf(today)))
    .filter((readings) => DATE_ORDERS.some((order) => readings[order]));
  const fitting = DATE_ORDERS.filter((order) => readable.every((readings) => readings[order]));
  const hinted = fitting.filter((order) =>
    hints.some((hint) => /^[dmy]{6,8}$/.test(hint) && hint[0] === order[0]),
  );
  return hinted.length ? hinted : fitting.length ? fitting : [...DATE_ORDERS];
}
