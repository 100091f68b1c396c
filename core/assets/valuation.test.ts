import { expect, test } from "vitest";
import { addEntry } from "../logbook/entryChanges";
import { newestValuation, valuationsOf } from "../logbook/timeline";
import { assetOps, Desk, usd } from "../testing/builders";
import { isBackdated, saveValuation, underinsuredBy } from "./valuation";

const TODAY = "2027-01-06";

function appraised(...valuations) {
  const desk = new Desk(TODAY);
  desk.do(() => assetOps());
  for (const [dollars, date] of valuations) {
    const fields = { type: "valuation", amount: usd(dollars), date, by: "Appraiser" };
    desk.do((context) => addEntry(context, desk.details.asset.id, fields));
  }
  return desk;
}

const save = (desk, amount, date, intent) =>
  desk.do((context) => saveValuation(context, desk.details, { amount, date }, intent));
const history = (desk) =>
  valuationsOf(desk.details.entries).map(({ amount, date, by }) => [amount, date, by]);

test.each([TODAY, "2027-01-07", "2019-06-01", "2019-06", "2019", null])(
  "a valuation dated %s and left as it was writes nothing",
  (date) => {
    const desk = appraised([50_000, date]);
    expect(save(desk, usd(50_000), date, "new")).toEqual([]);
    expect(save(desk, usd(50_000), date, "correction")).toEqual([]);
  },
);

test("a new valuation on the appraiser's day leaves theirs, and is not in their name", () => {
  const desk = appraised([60_000, TODAY]);
  save(desk, usd(75_000), TODAY, "new");
  expect(history(desk)).toEqual([
    [usd(60_000), TODAY, "Appraiser"],
    [usd(75_000), TODAY, ""],
  ]);
});

test.each([
  ["2019", TODAY],
  [null, TODAY],
  ["2026-09-12", "2026-09-12"],
])("after one of 2019, a new valuation whose form says %s is dated %s", (typed, dated) => {
  const desk = appraised([50_000, "2019"]);
  const euros = { ...usd(50_000), currency: "EUR" };
  save(desk, euros, typed, "new");
  expect(history(desk)).toEqual([
    [usd(50_000), "2019", "Appraiser"],
    [euros, dated, ""],
  ]);
});

test.each(["2026-09-12", "2019", null])("correcting the figure keeps the date %s and the source", (date) => {
  const desk = appraised([785_000, date]);
  save(desk, usd(78_500), date, "correction");
  expect(history(desk)).toEqual([[usd(78_500), date, "Appraiser"]]);
});

test("correcting the date adds no second valuation", () => {
  const desk = appraised([60_000, "2024-06-01"]);
  save(desk, usd(60_000), "2024-01-06", "correction");
  expect(history(desk)).toEqual([[usd(60_000), "2024-01-06", "Appraiser"]]);
});

test("a first valuation has nothing to correct", () => {
  const desk = appraised();
  save(desk, usd(9000), null, "correction");
  expect(history(desk)).toEqual([[usd(9000), TODAY, ""]]);
});

test.each([
  ["2024-06-01", "new", "2024-06-01", false],
  ["2024-06-01", "new", "2025", false],
  ["2024-06-01", "new", null, false],
  ["2024-06-01", "new", "2024-05-31", true],
  ["2024-06-01", "new", "2024", true],
  ["2027-01-07", "new", "2027-01-07", false],
  ["2024-06-01", "correction", "2024-06-01", false],
  ["2024-06-01", "correction", "2020", false],
  ["2024-06-01", "correction", "1998", true],
  ["2024-06-01", "correction", null, true],
])("after 2019 and %s, a %s one whose form says %s is backdated: %s", (last, intent, date, expected) => {
  const desk = appraised([50_000, "2019"], [60_000, last]);
  expect(isBackdated(desk.details, { amount: usd(1), date }, intent, TODAY)).toBe(expected);
  const [{ id }] = save(desk, usd(1), date, intent);
  expect(newestValuation(desk.details.entries).id !== id).toBe(expected);
});

test.each([
  [usd(40_000), usd(5000)],
  [usd(45_000), null],
  [{ hundredths: 100, currency: "GBP" }, null],
  [null, null],
])("valued at $45,000 and agreed at %o, it is underinsured by %o", (agreedValue, gap) => {
  const desk = new Desk();
  desk.do(() => assetOps({ agreedValue }, { valuation: { amount: usd(45_000), date: null } }));
  expect(underinsuredBy(desk.details)).toEqual(gap);
});
