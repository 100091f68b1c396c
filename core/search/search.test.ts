import { describe, expect, test } from "vitest";
import { termsOf } from "../testing/search";
import { matchingWordsOf } from "./excerpt";
import { isFound, searchTextOf } from "./searchText";

const finds = (source, query, order?) =>
  termsOf(query, order).every((term) => isFound(searchTextOf(source), term));

describe("prose", () => {
  test.each([
    ["Stood for decades", "ford", false],
    ["It was for us, then sold", "rust", false],
    ["STOOD FOR DECADES", "ford", false],
    ["Bought in Oxford", "ford", false],
    ["Rusty sills", "rust", true],
    ["Citroën dealer", "CITROEN deal", true],
    ["Mercedes-Benz", "benz", true],
    ["Mercedes-Benz", "mercedesbenz", true],
    ["Mercedes Benz", "mercedes-benz", true],
    ["Passed its M.O.T.", "mot", true],
    ["O'Neill's yard", "oneill", true],
    ["Straße", "strasse", true],
    ["クラッチ交換済み", "交換", true],
    ["100% original", "%", true],
    ["Clutch", "clutch gasket", false],
  ])("%s, searched for %s", (text, query, isHit) => expect(finds({ prose: [text] }, query)).toBe(isHit));
});

describe("identifiers", () => {
  test.each(["7R02C154321", "7r02-c154", "4321", "02 C15"])("%s is found in a VIN", (query) =>
    expect(finds({ identifiers: ["7R02C-154321"] }, query)).toBe(true),
  );

  test.each(["gfe121", "GFE 121", "fe-12", "mc4410ab", "410ab"])("%s is found in a note", (query) =>
    expect(finds({ prose: ["Filter GFE-121, fitted when it was still MC 4410 AB."] }, query)).toBe(true),
  );
});

describe("dates", () => {
  const source = { days: ["2019-05-22", "2020-06-03"] };
  test.each([
    "May 22, 2019",
    "22 May 2019",
    "may 2019",
    "22nd May",
    "May",
    "Jun 3",
    "2019",
    "5/22/2019",
    "5/22/19",
    "2019-05-22",
  ])("%s is found", (query) => expect(finds(source, query)).toBe(true));
  test.each(["May 2020", "Jun 22, 2019", "May 2", "April", "6/22/2019"])("%s is not", (query) =>
    expect(finds(source, query)).toBe(false),
  );
  test("figures are read in the phone's order", () => {
    expect(finds(source, "3/6/2020", ["day", "month", "year"])).toBe(true);
    expect(finds(source, "3/6/2020")).toBe(false);
  });
  test("a date that is written in a note is found as it was written", () =>
    expect(finds({ prose: ["Rebuilt in May 1988"] }, "May 1988")).toBe(true));
});

test("the matching line starts just before the match, in the sentence that has it", () => {
  const text =
    "Bought at auction. After many long and wet years under a sheet the sills had rusted through. Sold.";
  const words = matchingWordsOf(text, termsOf("rust"));
  expect(words.map((word) => (word.isMatch ? `[${word.text}]` : word.text)).join(" ")).toBe(
    "… sheet the sills had [rusted] through.",
  );
});
