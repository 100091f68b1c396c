import { expect, test } from "vitest";
import { itemsOf } from "../records/kind";
import { Desk, listFor } from "../testing/builders";
import { additionsFrom, listItemKind, removeFromList, resetList, saveToList, standardList } from "./ownLists";
import { defaultLead } from "./notice";

// ! is critical, ~ pauses in a lay-up, and m counts calendar months to the month's end.
test.each([
  ["car", "30!~ 30 30 90 180! 365 365 365 730! 730"],
  ["motorcycle", "30!~ 30 30 90~ 180! 365 365 730! 730"],
  ["boat", "30! 30!~ 30 180! 180! 365 365 365 365 365! 365!"],
  ["airplane", "30!~ 30 120 180! 12m! 12m! 24m! 365"],
  ["tractor", "30!~ 30 90 90~ 180! 365 365! 365 730"],
  ["bicycle", "30~ 30~ 30!~ 90 180 365 365"],
  ["other", "90 180 365"],
])("the standard list for a %s", (type, expected) => {
  const marks = listFor(type).map(({ schedule, critical, pausesInLayUp }) =>
    [schedule.every, schedule.kind === "monthEnd" && "m", critical && "!", pausesInLayUp && "~"]
      .filter(Boolean)
      .join(""),
  );
  expect(marks.join(" ")).toBe(expected);
});

test("the default notice suits the interval", () => {
  expect([3, 14, 30, 364, 365].map((every) => defaultLead({ kind: "days", every }))).toEqual([
    0, 3, 7, 7, 30,
  ]);
  expect(
    [
      { kind: "months", every: 6 },
      { kind: "monthEnd", every: 12 },
      { kind: "yearly", on: "03-31" },
    ].map(defaultLead),
  ).toEqual([7, 30, 30]);
});

test("changing type offers only what the asset lacks", () => {
  expect(additionsFrom(listFor("motorcycle"), listFor("car")).map(({ title }) => title)).toEqual([
    "startAndRide",
    "chain",
    "oil",
    "cables",
    "forkOil",
  ]);
});

test("an owner's list can be edited, added to, cut and reset", () => {
  const desk = new Desk();
  const items = () => itemsOf(listItemKind, desk.live);
  const list = () => standardList("other", items(), (key) => key);
  desk.do((context) => saveToList(context, "other", { ...list()[0], title: "Look over" }, list()[0]));
  desk.do((context) => saveToList(context, "other", { ...list()[0], title: "Wind the clock" }));
  desk.do((context) => removeFromList(context, "other", list()[1]));
  expect(list().map(({ title }) => title)).toEqual(["Look over", "reviewValuation", "Wind the clock"]);
  expect(standardList("car", items(), (key) => key)).toEqual(listFor("car"));
  desk.do(() => resetList("other", items()));
  expect(list()).toEqual(listFor("other"));
});
