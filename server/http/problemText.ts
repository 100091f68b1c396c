// Problems in English, for whoever calls the API directly. The app words the codes itself.
import type { FieldProblem, Problem } from "@restoration/core/records/problem";

const CAUSES: Record<Problem["code"], string> = {
  required: "is required",
  too_long: "must be at most # characters",
  too_short: "must be at least # characters",
  too_small: "must be at least #",
  too_large: "must be at most #",
  negative: "must not be negative",
  not_a_number: "must be a number",
  not_whole: "must be a whole number",
  too_many_decimals: "must have at most 2 decimals",
  bad_date: "must be a real date, written YYYY-MM-DD",
  partial_date: "must have its day and month",
  future_date: "must not be in the future",
  past_date: "must be in the future",
  before_start: "must not be before the start date",
  bad_email: "must be an e-mail address",
  bad_code: "must be 6 digits",
  unknown_field: "is not a field that this server knows",
  invalid: "is missing or is not one of the allowed values",
};

export const causeText = ({ code, limit }: Problem): string => CAUSES[code].replace("#", String(limit));

export const problemText = (problem: FieldProblem): string => `${problem.field} ${causeText(problem)}.`;
