import { expect, test } from "vitest";
import { readOn, replaced, WENT_ROUND } from "../testing/readings";
import { doubtsAbout, replacementProblem } from "./readingDoubts";

const kindsOf = (others, typed) => doubtsAbout(others, typed).map(({ kind }) => kind);

test.each([
  ["a slip of 8,750 for 87,500", "mi", 87_400, 8750, ["lower"]],
  ["Hobbs time typed for the tach's", "h", 2841.3, 412.6, ["lower"]],
  ["five digits that went round", "mi", 98_500, 2100, ["lower"]],
  ["no rise", "mi", 87_400, 87_400, []],
  ["1,000 miles a day", "mi", 50_000, 60_000, []],
  ["over 1,000 miles a day", "mi", 50_000, 60_001, ["steepRise"]],
  ["1,609 kilometres a day", "km", 50_000, 66_090, []],
  ["24 hours a day", "h", 412.6, 652.6, []],
  ["over 24 hours a day", "h", 412.6, 652.7, ["steepRise"]],
])("ten days on, %s", (_, unit, before, typed, kinds) =>
  expect(kindsOf([readOn("2027-04-01", before, { unit })], readOn("2027-04-11", typed, { unit }))).toEqual(
    kinds,
  ),
);

test.each([
  [2100, WENT_ROUND, []],
  [100, replaced(98_600, 0), []],
  [89_500, WENT_ROUND, ["steepRise"]],
])("after 98,500, a reading of %d that is explained by %o is asked about as %o", (value, cause, kinds) =>
  expect(kindsOf([readOn("2027-04-01", 98_500)], readOn("2027-04-11", value, cause))).toEqual(kinds),
);

test("an old reading is held against its neighbours in time, and not against the newest", () => {
  const others = [readOn("2019", 40_000), readOn("2027-04-01", 87_400)];
  expect(kindsOf(others, readOn("2022-06", 60_000))).toEqual([]);
  expect(doubtsAbout(others, readOn("2022-06", 90_000))).toMatchObject([
    { kind: "lower", earlier: { value: 90_000 }, later: { value: 87_400 } },
  ]);
});

test.each([
  [87_350, ["lowerThatDay"]],
  [8750, ["lower"]],
  [87_450, []],
])("on the day of 87,400, %d is asked about as %o", (value, kinds) =>
  expect(kindsOf([readOn("2027-04-01", 87_400)], readOn("2027-04-01", value))).toEqual(kinds),
);

test.each([
  [replaced(61_000, 12_400, "2027-06"), undefined],
  [replaced(6100, 12_400), "oldValue"],
  [replaced(61_000, 14_200), "newValue"],
  [replaced(61_000, 12_400, "2026"), "date"],
  [replaced(61_000, 12_400, "2027-10-02"), "date"],
])("between 60,000 and 13,000, the field at fault in %o is %s", (cause, field) =>
  expect(
    replacementProblem(cause.replaced, readOn("2027-01-06", 60_000), readOn("2027-10-01", 13_000))?.field,
  ).toBe(field),
);
