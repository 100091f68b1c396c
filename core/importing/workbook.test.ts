import { unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";
import { previewAssets } from "../testing/sheets";
import { workbookOf } from "../testing/workbooks";

async function under(header, cell, options?) {
  const { assets, questions } = await previewAssets(
    workbookOf({ A1: "Name", B1: "Type", C1: header, A2: "Bess", B2: "car", C2: cell }, options),
  );
  return { ...assets[0], questions };
}

test.each([
  ['"$"#,##0.00', "USD"],
  ["[$£-809]#,##0", "GBP"],
  ["\\£#,##0;[Red]\\-\\£#,##0", "GBP"],
  ["#,##0.00\\ [$€-40C]", "EUR"],
  ['_-* #,##0.00\\ "€"_-;\\-* #,##0.00\\ "€"_-;_-* "-"??\\ "€"_-;_-@_-', "EUR"],
  ["[$CHF-807]\\ #,##0", "CHF"],
  ["[$$-C09]#,##0", "AUD"],
  ['#,##0 "SEK"', "SEK"],
])("a number formatted as %s is in %s, with all its cents", async (format, currency) =>
  expect(await under("Value", [1234.567, format])).toMatchObject({
    valuation: { amount: { hundredths: 123457, currency } },
    questions: [],
  }),
);

test.each([
  [0.25, "0%", "25%"],
  [2.5, "# ?/?", "2 1/2"],
  [5551234, "000\\-0000", "555-1234"],
  [1098, '0 "cc"', "1098 cc"],
  [36526, "d mmmm yyyy", "2000-01-01"],
  [0.5, "h:mm", "12:00"],
  [3.14159, "0.0", "3.14159"],
])("%d formatted as %s is the fact %s", async (number, format, value) =>
  expect((await under("Remark", [number, format])).facts).toEqual([{ label: "Remark", value }]),
);

test("a format gives a reading its unit", async () =>
  expect((await under("Odometer", [8200, '#,##0 "km"'])).meter).toMatchObject({ value: 8200, unit: "km" }));

test("dates may count from 1904, and one shown without its day is asked about", async () => {
  const fromMac = await under("Insured until", [45221, "yyyy-mm-dd"], { date1904: true });
  expect(fromMac.fields.insuranceExpiry).toBe("2027-10-23");
  expect((await under("Insured until", [46661, "mmm-yy"])).questions).toMatchObject([{ id: "dayOfMonth" }]);
});

test("a merged range reaches each of its rows, but a merged sum counts once and a heading is no asset", async () => {
  const file = workbookOf(
    {
      ...{ A1: "Name", B1: "Insurer", C1: "Cover ends", D1: "Premium", A2: "TRACTORS" },
      ...{ A3: "Grey", B3: "Farm Union", C3: [46683, "dd/mm/yyyy"], D3: [300, '"$"0'], A4: "Red" },
    },
    { merges: ["A2:D2", "B3:B4", "C3:C4", "D3:D4"] },
  );
  const { assets, problems } = await previewAssets(file);
  const policy = { type: "tractor", insurer: "Farm Union", insuranceExpiry: "2027-10-23" };
  expect(assets.map(({ fields }) => fields)).toEqual([
    { name: "Grey", ...policy, premium: { hundredths: 30000, currency: "USD" } },
    { name: "Red", ...policy },
  ]);
  expect(problems.map(({ code }) => code)).toEqual(["heading_row", "merged_amount"]);
});

test("a stray cell is reported where it is, and one beside a row is kept", async () =>
  expect(
    await previewAssets(workbookOf({ A1: "Name", A2: "Bess", F2: "sold?", AB900000: "oops" })),
  ).toMatchObject({
    assets: [{ facts: [{ label: "F", value: "sold?" }] }],
    problems: [{ line: 900000, column: "AB", cell: "oops", code: "stray_cell" }],
  }));

test("a workbook with no list of its parts is read, formats and all", async () => {
  const parts = unzipSync(workbookOf({ A1: "Name", B1: "Value", A2: "Bess", B2: [5, "\\£0"] }));
  delete parts["[Content_Types].xml"];
  expect((await previewAssets(zipSync(parts))).assets[0].valuation.amount.currency).toBe("GBP");
});
