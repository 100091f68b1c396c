// The mask of a date field. It adds the separators itself, and also lets "1/6/2027" be typed or an ISO date be pasted.
import { partsDownTo, type DayLayout, type DayPart } from "@restoration/core/dates/typedDay";

const ISO: DayLayout = { order: ["year", "month", "day"], separator: "-" };

export function dayMask(text: string, local: DayLayout, finest: DayPart): (string | RegExp)[] {
  const { order, separator } = /^\d{4}-/.test(text) ? ISO : local;
  let rest = text;
  return partsDownTo(finest, order).flatMap((part, index) => {
    const width = part === "year" ? 4 : 2;
    const [taken = "", digits = "", end] = new RegExp(`^\\D*(\\d{0,${width}})(\\D)?`).exec(rest) ?? [];
    rest = rest.slice(taken.length);
    return [
      ...(index ? [separator] : []),
      ...Array<RegExp>(end && digits ? digits.length : width).fill(/\d/),
    ];
  });
}
