import { expect, test } from "vitest";
import { assetOps, Desk } from "../testing/builders";
import { previewHistory } from "../testing/sheets";

function preview(text) {
  const desk = new Desk();
  desk.do(() => assetOps());
  return previewHistory(text, desk.details);
}

test("a row needs what its type of entry needs in the form", async () => {
  const { entries, problems } = await preview(
    "Date,Type,Description,Cost,Odometer\n2020-01-01,,,$80,\n2020-02-01,valuation,,,\n2020-03-01,,,,5000",
  );
  expect(problems).toMatchObject([{ line: 3, column: "Cost", code: "required" }]);
  expect(entries).toMatchObject([
    { line: 2, fields: { type: "service", amount: { hundredths: 8000 } } },
    { line: 4, fields: { type: "reading", readings: [{ value: 5000, unit: "mi" }] } },
  ]);
});

test("a row with a reading and words of its own is not taken for a bare reading", async () => {
  const { entries, problems } = await preview("Date,Odometer,Notes\n2020-01-01,5000,New pump");
  expect([entries, problems]).toMatchObject([[{ fields: { type: "service", note: "New pump" } }], []]);
});

test("a cell that waits for an answer is not reported as missing", async () => {
  const { problems, questions } = await preview("Date;Type;Cost\n3/4/2020;valuation;$45.000");
  expect(questions.map(({ kind }) => kind)).toEqual(["dateOrder", "decimalMark"]);
  expect(problems).toEqual([]);
});
