import { describe, expect, test } from "vitest";
import { usd } from "../testing/builders";
import { days, Garage } from "../testing/garage";
import { choreTickTest } from "./chores";
import { addEntry } from "./entryChanges";
import { feedOf } from "./feed";
import { ownersOf } from "./owners";

function read({ details }, openIds = []) {
  const wordOf = (line) => line.year ?? line.entry?.date ?? `${line.ticks.length} chores`;
  return feedOf(details.entries, choreTickTest(details), openIds).map(wordOf);
}

describe("the feed", () => {
  const DAYS = ["2026-09-01", "2026-10-01", "2026-11-01", "2026-12-01", "2027-01-01"];

  test("a run of bare chores is one line, which ends with its year and opens to show each", () => {
    const garage = new Garage(days(30));
    const [first] = DAYS.map((day) => garage.done(day));
    expect(read(garage)).toEqual([2026, "4 chores", 2027, "2027-01-01"]);
    expect(read(garage, [first.id])).toEqual([2026, "4 chores", ...DAYS.slice(0, 4), 2027, "2027-01-01"]);
  });

  test("work with a cost is never folded", () => {
    const garage = new Garage(days(30));
    for (const day of DAYS) garage.done(day, day === "2026-11-01" ? { amount: usd(20) } : {});
    expect(read(garage)).toEqual([2026, ...DAYS.slice(0, 4), 2027, "2027-01-01"]);
  });

  test("nor is a deadline", () => {
    const garage = new Garage(days(365));
    garage.edit({ critical: true });
    for (const day of DAYS) garage.done(day);
    expect(read(garage)).not.toContain("4 chores");
  });
});

describe("the chain of owners", () => {
  function chainOf(...events) {
    const garage = new Garage(days(30), "2027-01-06", "2027-01-06");
    for (const [date, event, owner] of events)
      garage.do((context) =>
        addEntry(context, garage.details.asset.id, { type: "history", date, event, owner }),
      );
    return ownersOf(garage.details.entries).map(({ owner, from, until }) => [owner, from, until]);
  }

  test("each has it until the next, in whatever order they were entered", () =>
    expect(
      chainOf(
        ["1998", "bought", "Third"],
        ["1967-06", "built", "First"],
        ["1981", "sold", "Second"],
        ["2003", "restored", "third"],
      ),
    ).toEqual([
      ["First", "1967-06", "1981"],
      ["Second", "1981", "1998"],
      ["Third", "1998", null],
    ]));

  test("a sale to nobody named is a gap, and not more years for the seller", () =>
    expect(chainOf(["1967", "bought", "First"], ["1972", "sold", ""], ["1998", "bought", "Third"])).toEqual([
      ["First", "1967", "1972"],
      ["", "1972", "1998"],
      ["Third", "1998", null],
    ]));

  test("a sale and a purchase on one date are one change of hands", () =>
    expect(
      chainOf(["1967", "bought", "First"], ["1972", "sold", ""], ["1972", "bought", "Second"]),
    ).toHaveLength(2));

  test("there is none until an owner is named", () => expect(chainOf(["1998", "bought", ""])).toEqual([]));
});
