// Reads what was typed into a search box, with any date in it taken as one term.
import { dayPartsIn, type MonthNames } from "../dates/dayInWords";
import { parseTypedDay, type DayPart } from "../dates/typedDay";
import { fold } from "../text/fold";
import { dayMark, spaced, type SearchTerm } from "./searchText";

/** How the app shows dates to this owner. */
export interface Calendar {
  monthNames: MonthNames;
  order: DayPart[];
  thisYear: number;
}

const MOST_TERMS = 12;
const MOST_WORDS_IN_A_DATE = 3;

/** "May 22, 2019", "22 May", "May 2019" or "5/22/2019". */
function dayMarkOf(words: string[], calendar: Calendar): string | null {
  const [first = ""] = words;
  if (words.length === 1 && /^\d+([./-]\d+){1,2}$/.test(first)) {
    const day = parseTypedDay(first, calendar.order, calendar.thisYear);
    return day && dayMark(...day.split("-"));
  }
  const parts = dayPartsIn(words, calendar.monthNames);
  return parts && dayMark(parts.year, parts.month, parts.day);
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
