// How this phone's owner writes dates and numbers.
import { dayLayoutOf } from "@restoration/core/dates/typedDay";
import type { DecimalMark } from "@restoration/core/money/hundredths";
import currencyByRegion from "country-to-currency";
import { getLocales } from "expo-localization";

const [preferred] = getLocales();

// Records hold Gregorian dates and Latin digits, whatever the locale would choose. Some systems add "@posix".
export const LOCALE = `${preferred.languageTag.replace(/(@|-u-).*/, "")}-u-ca-gregory-nu-latn`;
export const DECIMAL_MARK: DecimalMark = (1.5).toLocaleString(LOCALE).includes(",") ? "," : ".";
export const DAY_LAYOUT = dayLayoutOf(
  new Date(2033, 10, 22).toLocaleDateString(LOCALE, { year: "numeric", month: "2-digit", day: "2-digit" }),
);
export const REGION: string = preferred.regionCode ?? "US";
export const COUNTS_MILES = ["US", "GB"].includes(REGION);

// A browser tells only its region.
export const PHONE_CURRENCY: string =
  preferred.currencyCode ?? (currencyByRegion as Record<string, string>)[REGION] ?? "USD";

/** The regions that print on Letter paper. They also read American English, and the rest British. */
const FOLLOWS_AMERICA = ["US", "CA", "MX", "PR", "PH", "CL", "CO", "CR", "GT", "PA", "SV", "VE"].includes(
  REGION,
);
export const LANGUAGE = FOLLOWS_AMERICA ? "en-US" : "en-GB";
/** In points. */
export const PAPER_SIZE = FOLLOWS_AMERICA ? { width: 612, height: 792 } : { width: 595, height: 842 };
