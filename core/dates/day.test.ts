import fc from "fast-check";
import { expect, test } from "vitest";
import { inEveryZone } from "../testing/zones";
import {
  addDays,
  addMonths,
  dayFromNumber,
  daysBetween,
  endOfMonth,
  isDay,
  isLooseDay,
  localDay,
  localInstant,
} from "./day";
import { dayLayoutOf, parseTypedDay, toTypedDay } from "./typedDay";

const US = dayLayoutOf("11/22/2033");
const GERMAN = dayLayoutOf("22.11.2033");
const JAPANESE = dayLayoutOf("2033/11/22");

inEveryZone("calendar days", (zone) => {
  test("today is the local day", () => {
    const expected = {
      "America/Los_Angeles": "2027-01-05",
      "Australia/Sydney": "2027-01-06",
      UTC: "2027-01-06",
    };
    expect(localDay(Date.parse("2027-01-06T03:00Z"))).toBe(expected[zone]);
  });

  test("a day reads the same however it is moved, shown and typed again", () => {
    const days = fc.integer({ min: -40_000, max: 40_000 }).map(dayFromNumber);
    const property = fc.property(days, fc.integer({ min: -800, max: 800 }), (day, by) => {
      expect(daysBetween(day, addDays(day, by))).toBe(by);
      expect(addMonths(day, 0)).toBe(day);
      expect(localDay(localInstant(day, 12))).toBe(day);
      for (const layout of [US, GERMAN, JAPANESE])
        expect(parseTypedDay(toTypedDay(day, layout), layout.order)).toBe(day);
    });
    fc.assert(property, { seed: 1938 });
  });

  test("months end where they end", () => {
    expect([addMonths("2026-08-31", 6), endOfMonth("2028-02-08")]).toEqual(["2027-02-28", "2028-02-29"]);
  });
});

test.each(["2027-02-29", "2027-13-01", "2027-1-6", "27-01-06", "2027-01-06T00:00", ""])(
  "%j is not a day",
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);

test("an old event may have only a year or a month", () => {
  expect(["1938", "1938-06", "1938-13", "38"].map(isLooseDay)).toEqual([true, true, false, false]);
  expect(
    ["1938", "6/1938", "1/6/2027", "2027-01-06", "1/6/27"].map((text) => parseTypedDay(text, US.order)),
  ).toEqual(["1938", "1938-06", "2027-01-06", "2027-01-06", null]);
});

test.each([
  ["6/30/27", US, 2057, "2027-06-30"],
  ["6/30/38", US, 2057, "2038-06-30"],
  ["6/30/38", US, 2027, "1938-06-30"],
  ["5/1/65", US, 2027, "1965-05-01"],
  ["1/6/27", US, 2027, "2027-01-06"],
  ["2/29/00", US, 2027, "2000-02-29"],
  ["30.6.27", GERMAN, 2057, "2027-06-30"],
  ["27/6/30", JAPANESE, 2057, "2027-06-30"],
  ["6/30/202", US, 2057, null],
  ["6/30/2", US, 2057, null],
  ["06/30", US, 2027, null],
  ["65", US, 2027, null],
])("a short year: %s in %j, no later than %i, is %s", (text, { order }, latestYear, day) => {
  expect(parseTypedDay(text, order, latestYear)).toBe(day);
});
