// Reads what was typed into a search box, with any date in it taken as one term.
import { parseTypedDay, type DayPart } from "../dates/typedDay";
import { fold } from "../text/fold";
import { dayMark, spaced, type SearchTerm } from "./searchText";

/** How the app shows dates to this owner. */
export interface Calendar {
  /** For each month, its names in full and in short. */
  monthNames: string[][];
  order: DayPart[];
  thisYear: number;
}

const MOST_TERMS = 12;
const MOST_WORDS_IN_A_DATE = 3;

function datePartOf(word: string, { monthNames }: Calendar): [DayPart, string] | null {
  const folded = fold(word);
  const month = monthNames.findIndex((names) => names.some((name) => fold(name) === folded)) + 1;
  if (month) return ["month", String(month).padStart(2, "0")];
  if (/^[12]\d{3}$/.test(folded)) return ["year", folded];
  const day = /^([012]?\d|3[01])(st|nd|rd|th)?$/.exec(folded)?.[1];
  return day ? ["day", day.padStart(2, "0")] : null;
}

/** "May 22, 2019", "22 May", "May 2019" or "5/22/2019". */
function dayMarkOf(words: string[], calendar: Calendar): string | null {
  const [first = ""] = words;
  if (words.length === 1 && /^\d+([./-]\d+){1,2}$/.test(first)) {
    const day = parseTypedDay(first, calendar.order, calendar.thisYear);
    return day && dayMark(...day.split("-"));
  }
  const parts = new Map(words.map((word) => datePartOf(word, calendar)).filter((part) => part !== null));
  const isDate = parts.size === words.length && parts.has("month");
  return isDate ? dayMark(parts.get("year"), parts.get("month"), parts.get("day")) : null;
}

function termOf(words: string[], mark: string | null): SearchTerm {
  const typed = words.join(" ");
  const forms = [` ${fold(typed)}`, spaced(typed), ...(mark ? [mark] : [])];
  return { typed, inWords: [...new Set(forms)], inIdentifiers: fold(typed) };
}

export function searchTermsOf(query: string, calendar: Calendar): SearchTerm[] {
  const words = query.split(/\s+/).filter(fold);
  const terms: SearchTerm[] = [];
  while (words.length && terms.length < MOST_TERMS) {
    let length = Math.min(MOST_WORDS_IN_A_DATE, words.length);
    while (length > 1 && !dayMarkOf(words.slice(0, length), calendar)) length--;
    const taken = words.splice(0, length);
    terms.push(termOf(taken, dayMarkOf(taken, calendar)));
  }
  return terms;
}
