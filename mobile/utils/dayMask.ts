// The mask of a date field. It adds the separators itself, and also lets "1/6/2027" be typed or an ISO date be pasted.
import { partsDownTo, type DayLayout, type DayPart } from "@restoration/core/dates/typedDay";

const ISO: DayLayout = { order: ["year", "month", "day"], separator: "-" };

const YEAR_ALONE = /^(18|19|20)\d{0,2}$/;
const MONTH_THEN_YEAR = /^\D*(\d\d\D*|\d\D+)(18|19|20)\d{0,2}$/;

function layoutOf(text: string, local: DayLayout): DayLayout {
  const hasYearForMonth = local.order[0] === "month" && /^(18|19|20)\d\d/.test(text);
  return hasYearForMonth || /^\d{4}-/.test(text) ? ISO : local;
}

/** Digits that may be a year stay together until more follow, so that 03/2010 never becomes 03/20/10. */
function finestTyped(text: string, { order }: DayLayout): DayPart {
  if (YEAR_ALONE.test(text)) return "year";
  return order[0] !== "year" && MONTH_THEN_YEAR.test(text) ? "month" : "day";
}

export function dayMask(text: string, local: DayLayout): (string | RegExp)[] {
  // Dropping its letters would turn "3 June 2012" into March.
  if (/\p{L}/u.test(text)) return [...text].map(() => /./);
  const layout = layoutOf(text, local);
  let rest = text;
  return partsDownTo(finestTyped(text, layout), layout.order).flatMap((part, index) => {
    const width = part === "year" ? 4 : 2;
    const [taken = "", digits = "", end] = new RegExp(`^\\D*(\\d{0,${width}})(\\D)?`).exec(rest) ?? [];
    rest = rest.slice(taken.length);
    return [
      ...(index ? [layout.separator] : []),
      ...Array<RegExp>(end && digits ? digits.length : width).fill(/\d/),
    ];
  });
}
