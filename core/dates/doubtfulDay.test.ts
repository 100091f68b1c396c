import { expect, test } from "vitest";
import { isBeforeBuilt, isFarOffExpiry } from "./doubtfulDay";

test.each([
  ["2057-01-06", false],
  ["2057-01-07", true],
  ["1997-01-06", false],
  ["1997-01-05", true],
])("on 2027-01-06, an expiry of %s is asked about: %s", (expiry, expected) => {
  expect(isFarOffExpiry(expiry, "2027-01-06")).toBe(expected);
});

test.each([
  ["1966-12-31", 1967, true],
  ["1966", 1967, true],
  ["1967", 1967, false],
  ["1967-01-01", 1967, false],
  ["1866", null, false],
])("an event of %s, for an asset of %s, is asked about: %s", (day, builtIn, expected) => {
  expect(isBeforeBuilt(day, builtIn)).toBe(expected);
});
