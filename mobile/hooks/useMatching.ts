import { isFound, searchTextOf, type SearchSource } from "@restoration/core/search/searchText";
import { useMemo } from "react";
import { termsIn } from "../utils/searchTerms";

/** The items that have every term of `search`. Their text is made ready once, when the first letter is typed. */
export function useMatching<T>(items: T[], sourceOf: (item: T) => SearchSource, search: string): T[] {
  const terms = useMemo(() => termsIn(search), [search]);
  const isSearching = terms.length > 0;
  const texts = useMemo(
    () => (isSearching ? items.map((item) => ({ item, text: searchTextOf(sourceOf(item)) })) : null),
    [items, sourceOf, isSearching],
  );
  return useMemo(
    () =>
      texts?.filter(({ text }) => terms.every((term) => isFound(text, term))).map(({ item }) => item) ??
      items,
    [items, texts, terms],
  );
}
