// Whether a sheet's dates put the day or the month first. One odd date is not enough to say.
import { DATE_ORDERS, type DateOrder, type DateReadings } from "./cellDates";

/** With the owner's own order, one telling date may speak for this many others. */
const SPOKEN_FOR = 3;

/**
 * The orders that the sheet may be in; only one if that is settled. `dates` holds each different cell once, `hints` are
 * what the headers say in brackets, and `usual` is the order in which the owner writes dates.
 */
export function likelyOrders(
  dates: Map<string, DateReadings>,
  hints: string[],
  usual: DateOrder,
): DateOrder[] {
  const hinted = DATE_ORDERS.filter((order) =>
    hints.some((hint) => /^[dmy]{6,8}$/.test(hint) && hint[0] === order[0]),
  );
  if (hinted.length) return hinted;

  // A short year is put first only between dashes.
  const hasDashes = [...dates.keys()].some((text) => /^\d\d-\d\d-\d\d$/.test(text));
  const possible = DATE_ORDERS.filter((order) => order !== "yearFirst" || hasDashes);
  const all = [...dates].map(([text, readings]) => {
    const orders = possible.filter((order) => readings[order]);
    return {
      text,
      orders,
      isDoubtful: orders.some((order) => readings[order] !== readings[orders[0] ?? order]),
    };
  });
  const telling = all.filter(({ orders }) => orders.length && orders.length < possible.length);
  const doubtful = all.filter(({ isDoubtful }) => isDoubtful);
  const fitting = possible.filter((order) => telling.every(({ orders }) => orders.includes(order)));
  const areDotted = doubtful.every(({ text }) => /^\d+\.\s?\d+\./.test(text));
  if (areDotted && usual !== "monthFirst" && fitting.includes("dayFirst")) return ["dayFirst"];

  const [only, another] = fitting;
  if (another) return fitting;
  const isExpected = only === usual || (only === "dayFirst" && areDotted);
  const needed = isExpected ? doubtful.length / SPOKEN_FOR : Math.max(2, doubtful.length);
  return only && telling.length >= needed ? [only] : possible;
}
