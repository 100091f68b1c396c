import { searchTermsOf } from "../search/searchTerms";

const MONTHS = "January February March April May June July August September October November December".split(
  " ",
);

export const termsOf = (query, order = ["month", "day", "year"]) =>
  searchTermsOf(query, { monthNames: MONTHS.map((name) => [name, name.slice(0, 3)]), order, thisYear: 2027 });
