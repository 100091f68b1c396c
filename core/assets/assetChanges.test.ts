import { expect, test } from "vitest";
import { findProblem } from "../records/kind";
import { assetOps, Desk, usd } from "../testing/builders";
import { assetKind } from "./asset";
import { editAsset } from "./assetChanges";
import { looksMistyped } from "./vin";

function deskWith(fields) {
  const desk = new Desk();
  desk.do(() => assetOps(fields));
  return desk;
}

test("a type and a name are enough, and identifiers are kept as typed", () => {
  const typed = { model: "T", year: 1886, vin: "875001", titleNo: "00481920" };
  expect(
    findProblem(assetKind, { type: "car", name: "Tin Lizzie", ...typed }, true, "2027-01-06"),
  ).toBeNull();
  expect(deskWith(typed).details.asset).toMatchObject({ ...typed, condition: null });
});

test.each([
  [{ name: undefined }, { field: "name", code: "invalid" }],
  [{ name: " " }, { field: "name", code: "required" }],
  [{ name: "x".repeat(81) }, { field: "name", code: "too_long", limit: 80 }],
  [{ year: 1849 }, { field: "year", code: "too_small", limit: 1850 }],
  [{ year: 2029 }, { field: "year", code: "too_large", limit: 2028 }],
  [{ condition: 6 }, { field: "condition", code: "invalid" }],
  [{ insuranceExpiry: "2027-02-30" }, { field: "insuranceExpiry", code: "bad_date" }],
  [{ premium: usd(-1) }, { field: "premium", code: "negative" }],
  [{ constructor: 1 }, { field: "constructor", code: "unknown_field" }],
])("%j names its field and cause", (fields, problem) => {
  expect(findProblem(assetKind, { type: "car", name: "Roadster", ...fields }, true, "2027-01-06")).toEqual(
    problem,
  );
});

test("only a 17-character VIN with a wrong check digit looks odd", () => {
  expect(["1M8GDM9AXKP042788", "1M8GDM9A1KP042788", "7R02C154321"].map(looksMistyped)).toEqual([
    false,
    true,
    false,
  ]);
});

test("a form sends only what was edited, and a new condition keeps the old one", () => {
  const desk = deskWith({ make: "Ford", condition: 3 });
  const ops = desk.do((context) =>
    editAsset(context, desk.details, { make: "Ford", model: "", condition: 2 }),
  );
  expect(ops.map(({ fields }) => fields)).toEqual([
    { type: "condition", date: "2027-01-06", writtenOn: "2027-01-06", condition: 2, conditionBefore: 3 },
  ]);
});
