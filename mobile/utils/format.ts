// Dates, money and numbers for reading.
import { t } from "@lingui/core/macro";
import type { MeterUnit } from "@restoration/core/meters/units";
import { firstDayOf, yearOf, type Day, type LooseDay } from "@restoration/core/dates/day";
import type { MonthNames } from "@restoration/core/dates/dayInWords";
import { finestPartOf } from "@restoration/core/dates/typedDay";
import type { Money } from "@restoration/core/money/money";
import { LOCALE } from "./locale";

// Making a formatter costs far more than using one.
const formatters = new Map<string, unknown>();
function formatter<T>(key: string, make: () => T): T {
  if (!formatters.has(key)) formatters.set(key, make());
  return formatters.get(key) as T;
}

const DATE_STYLES = {
  year: { year: "numeric" },
  month: { year: "numeric", month: "long" },
  day: { year: "numeric", month: "short", day: "numeric" },
  near: { month: "short", day: "numeric" },
  nearMonth: { month: "long" },
  shortMonth: { month: "short" },
  hour: { hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formatUtc = (style: keyof typeof DATE_STYLES, instant: number): string =>
  formatter(style, () => new Intl.DateTimeFormat(LOCALE, { ...DATE_STYLES[style], timeZone: "UTC" })).format(
    instant,
  );

export const formatDay = (day: LooseDay | null): string =>
  day ? formatUtc(finestPartOf(day), Date.parse(firstDayOf(day))) : t`Undated`;

export const formatMonthDay = (monthDay: string): string => formatUtc("near", Date.parse(`2000-${monthDay}`));

/** Leaves out the year when it is this one. */
export const formatNearDay = (day: LooseDay, today: Day): string =>
  yearOf(day) === yearOf(today) && finestPartOf(day) === "day"
    ? formatMonthDay(day.slice(5))
    : formatDay(day);

/** For under a heading that gives the year. */
export function formatDayInYear(day: LooseDay): string {
  const style = ({ year: "year", month: "nearMonth", day: "near" } as const)[finestPartOf(day)];
  return formatUtc(style, Date.parse(firstDayOf(day)));
}

export const formatNearMonth = (day: Day, today: Day): string =>
  formatUtc(yearOf(day) === yearOf(today) ? "nearMonth" : "month", Date.parse(day));

export const monthNames = (): MonthNames =>
  formatter("monthNames", () =>
    Array.from({ length: 12 }, (_, month) =>
      (["nearMonth", "shortMonth"] as const).map((style) => formatUtc(style, Date.UTC(2000, month))),
    ),
  );

export const formatHour = (hour: number): string => formatUtc("hour", hour * 3_600_000);

export const formatNumber = (value: number): string =>
  formatter("number", () => new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 2 })).format(value);

export function formatMoney({ hundredths, currency }: Money): string {
  const digits = hundredths % 100 ? 2 : 0;
  const options = {
    style: "currency",
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  } as const;
  return formatter(currency + digits, () => new Intl.NumberFormat(LOCALE, options))
    .format(hundredths / 100)
    .replace("-", "−");
}

export const formatTotals = (totals: Money[]): string => totals.map(formatMoney).join(" + ");

const formatTenths = (value: number): string =>
  formatter(
    "tenths",
    () => new Intl.NumberFormat(LOCALE, { minimumFractionDigits: 1, maximumFractionDigits: 2 }),
  ).format(value);

const withUnit = (figure: string, unit: MeterUnit | undefined): string =>
  unit ? { mi: t`${figure} mi`, km: t`${figure} km`, h: t`${figure} h` }[unit] : figure;

/** An interval, or time worked. */
export const formatQuantity = (value: number, unit: MeterUnit | undefined): string =>
  withUnit(formatNumber(value), unit);

/** An hour meter always shows its tenths. */
export const formatMeter = (value: number, unit: MeterUnit | undefined): string =>
  withUnit(unit === "h" ? formatTenths(value) : formatNumber(value), unit);

/** "1998–2004", or the one end that is known. */
export const formatSpan = (from: string, until: string): string =>
  from && until && from !== until ? `${from}${from.includes(" ") ? " – " : "–"}${until}` : from || until;

export const dotted = (...parts: (string | number | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

export const excerptOf = (text: string, length: number): string =>
  text.length > length ? `${text.slice(0, length)}…` : text;
