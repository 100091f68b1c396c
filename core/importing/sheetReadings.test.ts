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
