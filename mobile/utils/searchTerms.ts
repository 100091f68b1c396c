import { searchTermsOf, type Calendar } from "@restoration/core/search/searchTerms";
import type { SearchTerm } from "@restoration/core/search/searchText";
import { monthNamesOf } from "./format";
import { DAY_LAYOUT } from "./locale";

let calendar: Calendar | undefined;

/** Reads a search, with dates as this phone shows them. */
export function termsIn(search: string): SearchTerm[] {
  if (!search.trim()) return [];
  calendar ??= {
    monthNames: Array.from({ length: 12 }, (_, month) => monthNamesOf(month)),
    order: DAY_LAYOUT.order,
    thisYear: new Date().getFullYear(),
  };
  return searchTermsOf(search, calendar);
}
