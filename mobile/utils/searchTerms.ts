import { searchTermsOf } from "@restoration/core/search/searchTerms";
import type { SearchTerm } from "@restoration/core/search/searchText";
import { monthNames } from "./format";
import { DAY_LAYOUT } from "./locale";

/** Reads a search, with dates as this phone shows them. */
export function termsIn(search: string): SearchTerm[] {
  if (!search.trim()) return [];
  const thisYear = new Date().getFullYear();
  return searchTermsOf(search, { monthNames: monthNames(), order: DAY_LAYOUT.order, thisYear });
}
