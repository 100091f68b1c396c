// Calendar days as YYYY-MM-DD. They are never instants, so no time zone can move them.
import dayjs from "dayjs";
import { memoized } from "../records/memoized";

export type Day = string;
/** A day, or only its month (YYYY-MM) or year (YYYY), for events long ago. */
export type LooseDay = string;

const MS_PER_DAY = 86_400_000;
const FORMAT = "YYYY-MM-DD";

export const dayNumber = (day: Day): number => Date.parse(day) / MS_PER_DAY;
export const dayFromNumber = memoized((days: number): Day =>
  new Date(days * MS_PER_DAY).toISOString().slice(0, 10),
);
export const addDays = (day: Day, days: number): Day => dayFromNumber(dayNumber(day) + days);
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);
export const addMonths = (day: Day, months: number): Day => dayjs(day).add(months, "month").format(FORMAT);
export const endOfMonth = (day: Day): Day => dayjs(day).endOf("month").format(FORMAT);
export const yearOf = (day: LooseDay): number => Number(day.slice(0, 4));
export const laterOf = (a: Day, b: Day): Day => (a > b ? a : b);
export const earlierOf = (a: Day, b: Day): Day => (a < b ? a : b);
export const firstDayOf = (day: LooseDay): Day => `${day}-01-01`.slice(0, 10);
export const lastDayOf = (day: LooseDay): Day =>
  day === firstDayOf(day) ? day : endOfMonth(firstDayOf(`${day}-12`.slice(0, 7)));

export function isDay(text: string): boolean {
  if (!/^[12]\d{3}-\d\d-\d\d$/.test(text)) return false;
  const days = dayNumber(text);
  return !Number.isNaN(days) && dayFromNumber(days) === text;
}

export const isLooseDay = (text: string): boolean =>
  /^\d{4}(-\d\d){0,2}$/.test(text) && isDay(firstDayOf(text));

/** The day that an instant falls on where this device is. */
export const localDay = (instant: number): Day => dayjs(instant).format(FORMAT);

/** A skipped hour resolves to the next one, and a repeated hour to its first turn. */
export const localInstant = (day: Day, hour: number): number =>
  new Date(yearOf(day), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), hour).getTime();
