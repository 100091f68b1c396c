import { expect, test } from "vitest";
import { bothReadingsOf, parseHundredths, toTypedHundredths } from "./hundredths";
import { totalsByCurrency } from "./money";

test.each([
  ["1200", ".", 120_000],
  ["572,69", ",", 57_269],
  ["1,200.5", ".", 120_050],
  ["24.500,00", ",", 2_450_000],
  ["1 234,50", ",", 123_450],
  ["12,34,567", ".", 123_456_700],
  [".5", ".", 50],
  ["1.500", ".", 150],
])("%s with the mark %s is %i hundredths", (text, mark, hundredths) => {
  expect(parseHundredths(text, mark)).toEqual({ hundredths });
  expect(parseHundredths(toTypedHundredths(hundredths, mark), mark)).toEqual({ hundredths });
});

test.each([
  ["572,69", "not_a_number"],
  ["1e5", "not_a_number"],
  [".", "not_a_number"],
  ["-5", "negative"],
  ["12.345", "too_many_decimals"],
])("%s is refused as %s, not guessed at", (text, problem) => {
  expect(parseHundredths(text, ".")).toEqual({ problem });
});

test.each([
  ["45.000", ".", { asDecimals: 4500, asThousands: 4_500_000 }],
  ["45,000", ",", { asDecimals: 4500, asThousands: 4_500_000 }],
  [" 1.250 ", ".", { asDecimals: 125, asThousands: 125_000 }],
  ["45,000", ".", null],
  ["45.000", ",", null],
  ["45.00", ".", null],
  ["0.500", ".", null],
  ["1,200.000", ".", null],
  ["12.345", ".", null],
])("%j with the mark %s has the two readings %j", (text, mark, readings) => {
  expect(bothReadingsOf(text, mark)).toEqual(readings);
});

test("currencies are never added together", () => {
  const amounts = [
    ["USD", 100],
    ["GBP", 500],
    ["USD", 250],
  ].map(([currency, hundredths]) => ({ currency, hundredths }));
  expect(totalsByCurrency(amounts)).toEqual([
    { currency: "GBP", hundredths: 500 },
    { currency: "USD", hundredths: 350 },
  ]);
});
