import { expect, test } from "vitest";
import { editAsset } from "../assets/assetChanges";
import { edit, remove } from "../records/ops";
import { assetOps, Desk, listFor, usd } from "../testing/builders";
import { days, Garage } from "../testing/garage";
import { entryKind } from "./entry";
import { addEntry, deleteEntry } from "./entryChanges";
import { conditionOf, newestValuation, timelineOf, upkeepCost } from "./timeline";

const DAY = "2027-05-10";

test.each([
  [80, 95, 175],
  [62.4, 120, 182.4],
])("bills of %d and %d for one job on one day are both shown, and make %d", (first, second, total) => {
  const garage = new Garage(days(30));
  for (const dollars of [first, second]) garage.done(DAY, { amount: usd(dollars) });
  expect([timelineOf(garage.details).length, upkeepCost(garage.details.entries)]).toEqual([2, [usd(total)]]);
  garage.do(() => deleteEntry(garage.details, garage.details.entries[0]));
  expect(upkeepCost(garage.details.entries)).toEqual([usd(second)]);
});

test("bare ticks for one job and day are one line, which is deleted whole", () => {
  const garage = new Garage(days(30));
  for (const entry of [{}, {}, { note: "20W-50" }]) garage.done(DAY, entry);
  expect(timelineOf(garage.details).map(({ note }) => note)).toEqual(["", "20W-50"]);
  garage.do(() => deleteEntry(garage.details, garage.details.entries[0]));
  expect(garage.details.entries.map(({ note }) => note)).toEqual(["20W-50"]);
});

test("a tick that has a paper, or is given a cost, is a line of its own", () => {
  const garage = new Garage(days(30));
  const [, second] = [garage.done(DAY), garage.done(DAY)];
  expect(timelineOf({ ...garage.details, attachments: [{ holderId: second.id }] })).toHaveLength(2);
  garage.do(() => edit(entryKind, garage.details.entries[0], { amount: usd(80) }));
  expect(timelineOf(garage.details).map(({ amount }) => amount)).toEqual([usd(80), null]);
});

test("one entry completes several jobs, and its cost counts once", () => {
  const desk = new Desk();
  desk.do(() => assetOps({ type: "airplane" }, { templates: listFor("airplane"), today: desk.today }));
  const titles = ["annualInspection", "eltInspection", "oil"];
  const activityIds = titles.map((title) => desk.activity(title).id);
  const work = { type: "service", date: "2026-06-15", title: "Annual", amount: usd(2400), activityIds };
  desk.do((context) => addEntry(context, desk.details.asset.id, work));
  expect(titles.map((title) => desk.job(title).due)).toEqual(["2027-06-30", "2027-06-30", "2026-10-13"]);
  expect(upkeepCost(desk.details.entries)).toEqual([usd(2400)]);
});

test.each([
  ["in New York, where it is still the day before", "2027-01-06", 75_000],
  ["there too, for the day before", "2027-01-07", 60_000],
])("after a valuation in Auckland, another is written %s", (_, today, value) => {
  const desk = new Desk("2027-01-07");
  desk.do(() => assetOps({}, { valuation: { amount: usd(60_000), date: desk.today }, today: desk.today }));
  desk.today = today;
  desk.do((context) =>
    addEntry(context, desk.details.asset.id, { type: "valuation", amount: usd(75_000), date: "2027-01-06" }),
  );
  expect(newestValuation(desk.details.entries).amount).toEqual(usd(value));
});

test.each([
  [[1], 2],
  [[0], 5],
  [[0, 1], null],
])("rated 2 and then 5, deleting ratings %j leaves %s", (deleted, condition) => {
  const desk = new Desk();
  desk.do(() => assetOps());
  const ratings = [2, 5].flatMap((rating) =>
    desk.do((context) => editAsset(context, desk.details, { condition: rating })),
  );
  for (const index of deleted) desk.do(() => remove(ratings[index]));
  expect(conditionOf(desk.details)).toBe(condition);
});
