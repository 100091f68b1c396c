// A workbook's number means what its format shows: a date, a sum in pounds, a share, or a code with its zeros.
import { SSF, type CellObject } from "@e965/xlsx/dist/xlsx.mini.min";
import { cellOf, type Cell } from "./cell";
import { unitIn } from "./cellNumbers";
import { currencyIn } from "./currencySigns";

type NumberReader = (value: number) => Cell;

// In "[$$-C09]", the Windows locale says whose sign it is.
const LOCAL_CURRENCIES: Record<string, string> = {
  "$ 409": "USD",
  "$ 1009": "CAD",
  "$ c0c": "CAD",
  "$ c09": "AUD",
  "$ 1409": "NZD",
  "kr 41d": "SEK",
  "kr 414": "NOK",
  "kr. 406": "DKK",
};
// Quoted text, an escaped or padding character, or anything in brackets.
const NOT_DIGITS = /"[^"]*"|[\\_*].|\[[^\]]*\]/g;
const PLAIN_DIGITS = /^(General|@|[#,?]*0?(\.[0#?]*)?(E\+0+)?)$/i;

/** What a format writes beside the digits of a positive number. */
function wordsIn(format: string): string {
  const [, sign, locale = ""] = /\[\$([^\]-]+)(?:-0*([^\]]*))?\]/.exec(format) ?? [];
  if (sign) return LOCAL_CURRENCIES[`${sign} ${locale.toLowerCase()}`] ?? sign;
  return format.replace(/\[[^\]]*\]|[_*].|General/gi, "").replace(/["\\#0?,.()\s]/g, "");
}

function dateReader(format: string, date1904: boolean): NumberReader {
  // "Jun-27" is stored as the first of the month, which nobody typed.
  const length = /d/i.test(format) ? 10 : /m/i.test(format) ? 7 : 4;
  return (value) => {
    const { y, m, d } = SSF.parse_date_code(value, { date1904 }) ?? {};
    if (!y || !value) return value || "";
    return [y, m, d]
      .map((part) => String(part).padStart(2, "0"))
      .join("-")
      .slice(0, length);
  };
}

function readerFor(format: string, date1904: boolean): NumberReader {
  const [positive = ""] = format.split(";");
  const digits = positive.replace(NOT_DIGITS, "").replace(/[\s()]/g, "");
  const words = wordsIn(positive);
  if (currencyIn(words)?.rest === "") {
    const mark = /\p{Sc}$/u.test(words) ? words : `${words} `;
    return (value) => `${value < 0 ? "-" : ""}${mark}${Math.abs(value).toFixed(2)}`;
  }
  if (SSF.is_date(format) && /[dy]/i.test(digits)) return dateReader(digits, date1904);
  if (PLAIN_DIGITS.test(digits) && !words) return (value) => value;
  if (PLAIN_DIGITS.test(digits) && unitIn(words)) return (value) => `${Number(value.toFixed(2))} ${words}`;
  return (value) => {
    try {
      return SSF.format(format, value).trim();
    } catch {
      // The library does not know every format that Excel does.
      return value;
    }
  };
}

/** Each format is worked out once. */
export function workbookCellReader(date1904: boolean): (cell: CellObject) => Cell {
  const readers = new Map<string, NumberReader>();
  return ({ t: type, v: value, z: format = "General", w: shown }) => {
    if (type === "e") return shown ?? "#ERROR";
    if (value instanceof Date) return value.toISOString().slice(0, 10);
    if (typeof value !== "number") return cellOf(String(value ?? ""));
    const read = readers.get(String(format)) ?? readerFor(String(format), date1904);
    readers.set(String(format), read);
    return read(value);
  };
}
