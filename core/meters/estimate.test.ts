import { expect, test } from "vitest";
import { readOn } from "../testing/readings";
import { estimatedDayAt } from "./estimate";
import { withTrueTotals } from "./trueTotals";

test.each([
  ["two readings a month apart", { "2027-01-01": 1000, "2027-02-01": 1620 }, "2027-05-31"],
  ["two readings under a month apart", { "2027-01-02": 1000, "2027-02-01": 1620 }, undefined],
  ["one reading", { "2027-02-01": 1620 }, undefined],
  ["a meter that stands still", { "2026-01-01": 1620, "2027-02-01": 1620 }, undefined],
  ["a rate that would take decades", { "2026-02-01": 1600, "2027-02-01": 1620 }, undefined],
  ["the last year of a long life", { "1970-01-01": 0, "2026-02-01": 1000, "2027-02-01": 2500 }, "2028-02-01"],
])("the day of 4,000 miles, from %s", (_, readings, day) => {
  const counted = withTrueTotals(Object.entries(readings).map(([date, value]) => readOn(date, value)));
  expect(estimatedDayAt(4000, counted)).toBe(day);
});
