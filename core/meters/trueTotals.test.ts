import { describe, expect, test } from "vitest";
import { readOn, replaced, totalsOf, WENT_ROUND } from "../testing/readings";

describe("a meter that goes round", () => {
  test.each([
    ["five digits", 98_500, 2100, "mi", 102_100],
    ["six digits", 998_500, 2100, "km", 1_002_100],
    ["four digits of hours", 9990.5, 12.3, "h", 10_012.3],
  ])("%s: %d and then %d %s make %d", (_, before, after, unit, total) =>
    expect(
      totalsOf(readOn("2027-01-06", before, { unit }), readOn("2027-10-01", after, { unit, ...WENT_ROUND })),
    ).toEqual([before, total]),
  );

  test("counts each time round once, though two readings tell of it", () =>
    expect(
      totalsOf(
        readOn("1975", 98_500),
        readOn("1976", 500, WENT_ROUND),
        readOn("1990", 92_100, WENT_ROUND),
        readOn("2027", 4000, WENT_ROUND),
      ),
    ).toEqual([98_500, 100_500, 192_100, 204_000]));

  test("on the day of two readings has them in the order taken, whichever was written first", () => {
    const day = [readOn("2027-05-01", 99_950), readOn("2027-05-01", 30, WENT_ROUND)];
    expect(totalsOf(...day)).toEqual([99_950, 100_030]);
    expect(totalsOf(...day.reverse())).toEqual([99_950, 100_030]);
  });

  test("is never assumed to have", () =>
    expect(totalsOf(readOn("2027-01-06", 98_500), readOn("2027-10-01", 2100))).toEqual([98_500, 2100]));
});

describe("a replaced meter", () => {
  const onOld = readOn("2027-01-06", 60_000);

  test("replaced at 61,000 by one showing 12,400, now 13,000, has counted 61,600", () =>
    expect(
      totalsOf(onOld, readOn("2027-10-01", 13_000, replaced(61_000, 12_400)), readOn("2027-11-01", 13_500)),
    ).toEqual([60_000, 61_600, 62_100]));

  test("is counted once when two phones tell of it, one from memory", () =>
    expect(
      totalsOf(
        onOld,
        readOn("2027-10-01", 13_000, replaced(61_000, 12_400)),
        readOn("2027-10-09", 13_100, replaced(61_250, 12_000, "2027-10-02")),
      ),
    ).toEqual([60_000, 61_600, 61_700]));

  test.each([
    ["began at another figure", 13_000, replaced(62_000, 12_400), 123_600],
    ["was fitted years later", 900, replaced(62_000, 0, "2026"), 123_900],
  ])("is counted again when a second, which ended much like it, %s", (_, value, second, total) =>
    expect(totalsOf(readOn("1990", 500, replaced(61_000, 0)), readOn("2027", value, second))).toEqual([
      61_500,
      total,
    ]),
  );

  test.each([
    ["is dated after it", 12_700, readOn("2027-10-01", 13_000, replaced(61_000, 12_400, "2027-03"))],
    ["is too far from the old one's end", 12_700, readOn("2027-06-03", 13_000, replaced(61_000, 12_400))],
    ["is past the old one's end", 70_300, readOn("2027-10-01", 70_600, replaced(61_000, 70_000))],
  ])("counts for an earlier reading that %s", (_, value, teller) =>
    expect(totalsOf(onOld, readOn("2027-06-01", value), teller)).toEqual([60_000, 61_300, 61_600]),
  );

  test("does not count for an earlier reading that either meter could have shown", () =>
    expect(totalsOf(readOn("1970", 12_700), readOn("2027", 13_000, replaced(61_000, 12_400)))).toEqual([
      12_700, 61_600,
    ]));
});
