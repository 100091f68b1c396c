import { expect, test } from "vitest";
import { days, Garage } from "../testing/garage";
import { previewHistory } from "../testing/sheets";

async function readingsIn(rows, garage = new Garage(days(365))) {
  const { entries } = await previewHistory(["Date,Description,Odometer", ...rows].join("\n"), garage.details);
  return Object.fromEntries(entries.map(({ fields }) => [fields.title, fields.readings?.[0]?.value]));
}

test("a reading of 0 after a higher one is not known, and one before any is a reading", async () =>
  expect(await readingsIn(["2021-05-01,Tyres,0", "2020-05-01,Brakes,5000", "2019-05-01,Delivery,0"])).toEqual(
    {
      Delivery: 0,
      Brakes: 5000,
      Tyres: undefined,
    },
  ));

test("the higher one may be in the logbook already", async () => {
  const garage = new Garage(days(365));
  garage.readOn("2026-02-01", 5000);
  expect(await readingsIn(["2026-05-01,Tyres,0"], garage)).toStrictEqual({ Tyres: undefined });
});

test("a sheet with no reading but 0 gives none", async () =>
  expect(await readingsIn(["2021-05-01,Tyres,0", "2022-05-01,Brakes,0"])).toStrictEqual({
    Tyres: undefined,
    Brakes: undefined,
  }));

test("a column of units is believed, and hours on a mileage meter are kept as text", async () => {
  const text =
    "Date,Work,Odometer,Distance Unit\n2021-05-01,Tyres,800,Kilometers\n2022-05-01,Belt,45k,km\n2023-05-01,Hose,12 h,";
  const { entries, problems, questions } = await previewHistory(text, new Garage(days(365)).details);
  expect(entries.map(({ fields }) => [fields.readings, fields.privateNote])).toEqual([
    [[{ value: 800, unit: "km" }], ""],
    [[{ value: 45000, unit: "km" }], ""],
    [[], "Odometer: 12 h"],
  ]);
  expect([questions, problems]).toMatchObject([[], [{ line: 4, code: "other_unit", outcome: "keptAsText" }]]);
});
