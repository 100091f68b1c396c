// How this phone's owner writes dates and numbers.
import { dayLayoutOf } from "@restoration/core/dates/typedDay";
import type { DecimalMark } from "@restoration/core/money/hundredths";
import { getLocales } from "expo-localization";

const [preferred] = getLocales();

// Records hold Gregorian dates and Latin digits, whatever the locale would choose. Some systems add "@posix".
export const LOCALE = `${preferred.languageTag.replace(/(@|-u-).*/, "")}-u-ca-gregory-nu-latn`;
export const DECIMAL_MARK: DecimalMark = (1.5).toLocaleString(LOCALE).includes(",") ? "," : ".";
export const PHONE_CURRENCY: string = preferred.currencyCode ?? "USD";
export const DAY_LAYOUT = dayLayoutOf(
  new Date(2033, 10, 22).toLocaleDateString(LOCALE, { year: "numeric", month: "2-digit", day: "2-digit" }),
);
export const REGION: string = preferred.regionCode ?? "US";
export const COUNTS_MILES = ["US", "GB"].includes(REGION);
