// Dates as people type them, in their locale's order.
import { isLooseDay, type LooseDay } from "./day";

export type DayPart = "year" | "month" | "day";
export interface DayLayout {
  order: DayPart[];
  separator: string;
}

const ISO_ORDER: DayPart[] = ["year", "month", "day"];

/** Reads the layout from how the locale writes 22 November 2033. */
export function dayLayoutOf(sample: string): DayLayout {
  const position = { year: sample.indexOf("33"), month: sample.indexOf("11"), day: sample.indexOf("22") };
  return {
    order: [...ISO_ORDER].sort((a, b) => position[a] - position[b]),
    separator: /[./-]/.exec(sample)?.[0] ?? "/",
  };
}

/** The parts that are asked for when a date is known only to its month or year. */
export const partsDownTo = (finest: DayPart, order: DayPart[]): DayPart[] =>
  order.filter((part) => ISO_ORDER.indexOf(part) <= ISO_ORDER.indexOf(finest));

export const finestPartOf = (day: LooseDay): DayPart => ISO_ORDER[day.split("-").length - 1] ?? "day";

/** The last year up to `latestYear` that ends in these two digits. */
const fullYear = (digits: string, latestYear: number): number =>
  latestYear - ((latestYear - Number(digits)) % 100);

/**
 * One number is a year, two are a month and three are a day. A leading year always means ISO order.
 * Given `latestYear`, a whole day may have a year of two digits. A month may not: 06/30 is an unfinished day.
 */
export function parseTypedDay(text: string, order: DayPart[], latestYear?: number): LooseDay | null {
  const numbers = text.split(/[\s./-]+/).filter(Boolean);
  const finest = ISO_ORDER[numbers.length - 1];
  if (!finest) return null;
  const typed = partsDownTo(finest, numbers[0]?.length === 4 ? ISO_ORDER : order);
  const [digits = "", ...rest] = partsDownTo(finest, ISO_ORDER).map((part) => numbers[typed.indexOf(part)]);
  const year =
    latestYear && finest === "day" && /^\d\d$/.test(digits) ? fullYear(digits, latestYear) : digits;
  const day = [year, ...rest.map((number) => number?.padStart(2, "0"))].join("-");
  return isLooseDay(day) ? day : null;
}

export function toTypedDay(day: LooseDay, { order, separator }: DayLayout): string {
  const numbers = day.split("-");
  return partsDownTo(finestPartOf(day), order)
    .map((part) => numbers[ISO_ORDER.indexOf(part)])
    .join(separator);
}
