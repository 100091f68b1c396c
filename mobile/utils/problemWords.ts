// Why a value was not accepted. Each follows a field's name: "Year: must be at least 1850".
import { t } from "@lingui/core/macro";
import type { Problem } from "@restoration/core/records/problem";
import { formatNumber } from "./format";

export function problemWords({ code, limit = 0 }: Problem): string {
  // A limit of four digits may be a year, which has no separator.
  const figure = Number.isInteger(limit) && limit < 10_000 ? limit : formatNumber(limit);
  switch (code) {
    case "required":
      return t`is required`;
    case "too_long":
      return t`must be at most ${limit} characters`;
    case "too_short":
      return t`must be at least ${limit} characters`;
    case "too_small":
      return t`must be at least ${figure}`;
    case "too_large":
      return limit < 1e9 ? t`must be at most ${figure}` : t`is too large`;
    case "negative":
      return t`must not be negative`;
    case "not_a_number":
      return t`is not a number`;
    case "not_whole":
      return t`must be a whole number`;
    case "too_many_decimals":
      return t`must have at most 2 decimals`;
    case "bad_date":
      return t`is not a real date`;
    case "partial_date":
      return t`needs a day, a month and a year`;
    case "future_date":
      return t`must not be in the future`;
    case "past_date":
      return t`must be later`;
    case "before_start":
      return t`must not be before the start date`;
    case "bad_email":
      return t`is not an e-mail address`;
    case "bad_code":
      return t`must be 6 digits`;
    case "unknown_field":
      return t`is not known to the server, which needs an update`;
    case "invalid":
      return t`is not one of the allowed values`;
  }
}
