import { expect, test } from "vitest";
import { upkeepCost } from "../logbook/timeline";
import { assetOps, Desk } from "../testing/builders";
import { previewAssets, previewHistory } from "../testing/sheets";
import { noteWithoutAmounts } from "../text/amounts";
import { addAssetRow } from "./assetImportChanges";
import { ASSET_LAYOUT } from "./assetLayout";
import { historyChanges } from "./historyImport";
import { readSheetFile } from "./sheetFile";

const sheet = (...lines) => lines.join("\n");

async function logbookFrom(text, answers = {}) {
  const desk = new Desk();
  desk.do(() => assetOps({ name: "Lancia" }));
  const read = await previewHistory(text, desk.details, answers);
  desk.do((context) => historyChanges(context, desk.details, read).flat());
  return { ...desk.details, problems: read.problems };
}

const ACAR = sheet(
  "Metadata",
  "aCar Version,Export Date/Time,Date Format",
  "5.1.0,11/30/2026 - 08:00,M/d/yyyy",
  "",
  "Vehicles",
  "Name,Type,Year,Make,Model,License Plate,VIN,Insurance Policy,Distance Unit,Notes",
  "Lancia,CAR,1972,Lancia,Fulvia,TO 55,818630,,KILOMETER,",
  "",
  "Fill-Up Records",
  "Vehicle,Date,Odometer Reading,Distance Unit,Volume,Total Cost,Notes",
  'Lancia,9/19/2026,"71,020",km,30,$55.00,',
  "",
  "Event Records",
  "Vehicle,Date,Odometer Reading,Distance Unit,Type,Sub Types,Total Cost,Place Name,Notes",
  'Lancia,8/27/2026,"70,400",km,Service,"Fan Belt, Coolant",$140.25,Rossi & Sons,',
);

const FUELIO = sheet(
  "## Vehicle",
  "Name,Description,DistUnit,VIN,Insurance,Plate,Make,Model,Year",
  "Lancia,,0,818630,,TO 55,Lancia,Fulvia,1972",
  "## Log",
  "Data,Odo (km),Fuel (litres),Full,Price (optional),Notes (optional)",
  "2026-09-19,71020,30,1,55.0,",
  "## CostCategories",
  "CostTypeID,Name,priority",
  "1,Service,0",
  "2,Parking,0",
  "## Costs",
  "CostTitle,Date,Odo,CostTypeID,Notes,Cost",
  "Fan belt,2026-08-27,70400,1,,140.25",
  "Wash,2026-10-02,0,1,,12.0",
);

test.each([
  [ACAR, ["Event Records", "Fill-Up Records", "Metadata", "Vehicles"]],
  [FUELIO, ["CostCategories", "Costs", "Log", "Vehicle"]],
])("a backup's tables are told apart, and only its vehicles are assets", async (text, names) => {
  const tables = await readSheetFile(Buffer.from(text), ASSET_LAYOUT);
  expect(tables.map(({ name }) => name).sort()).toEqual(names);
  expect((await previewAssets(text)).assets).toMatchObject([{ fields: { name: "Lancia", vin: "818630" } }]);
});

test("a header that is repeated under each heading leaves one table", async () => {
  const text = sheet(
    "CARS",
    "Name,Make,Year",
    "Bess,Austin,1934",
    "",
    "BOATS",
    "Name,Make,Year",
    "Teal,Riva,1948",
  );
  expect((await previewAssets(text)).assets.map(({ fields }) => fields.type)).toEqual(["car", "boat"]);
});

test("aCar's vehicle gets its unit, and its events their titles", async () => {
  const [desk, { assets }] = [new Desk(), await previewAssets(ACAR)];
  desk.do((context) => addAssetRow(context, assets[0], []));
  expect(desk.details.meters).toMatchObject([{ unit: "km", readings: [] }]);
  expect((await logbookFrom(ACAR)).entries).toMatchObject([
    {
      ...{ title: "Fan Belt, Coolant", date: "2026-08-27", by: "Rossi & Sons" },
      ...{ amount: { hundredths: 14025 }, readings: [{ value: 70400, unit: "km" }] },
    },
  ]);
});

test("Fuelio's costs are the history", async () =>
  expect((await logbookFrom(FUELIO)).entries).toMatchObject([
    { title: "Fan belt", amount: { hundredths: 14025 }, readings: [{ value: 70400 }] },
    { title: "Wash", readings: [] },
  ]));

test("a date in three columns is put together, as far as it can be", async () => {
  const { entries, problems } = await logbookFrom(
    sheet(
      "Row ID,Vehicle ID,Odometer,Total Cost,Day,Month,Year,Record Desc",
      "1,Lancia,70400,140.25,7,8,2026,Fan belt",
      "2,Lancia,,,3,March,99,Clutch",
      "3,Lancia,,,31,2,2004,Horn",
      "4,Lancia,,,,6,2010,Seats",
    ),
  );
  expect(entries.map(({ date, title }) => `${date} ${title}`)).toEqual([
    "1999-03-03 Clutch",
    "2004 Horn",
    "2010-06 Seats",
    "2026-08-07 Fan belt",
  ]);
  expect(problems).toMatchObject([{ line: 4, code: "only_year" }]);
});

test("Spritmonitor's costs are costs, and a refund is in the private note", async () => {
  const { entries, problems } = await logbookFrom(
    sheet(
      "Date;Odometer;Cost type;Total price;Currency;Note",
      "21.08.2026;70400,00;Tyres;480,90;CHF;Rear",
      "02.09.2026;;Tax;-65,00;CHF;Paid back",
    ),
  );
  expect(entries).toMatchObject([
    { title: "Tyres", amount: { hundredths: 48090, currency: "CHF" }, note: "Rear" },
    {
      title: "Tax",
      date: "2026-09-02",
      amount: null,
      note: "Paid back",
      privateNote: "Total price: -65,00\nCurrency: CHF",
    },
  ]);
  expect(problems).toMatchObject([{ line: 3, code: "negative", outcome: "keptAsText" }]);
});

test("Homebox's purchase becomes an entry, unless it is its way of saying none", async () => {
  const text = "HB.name,HB.purchase_price,HB.purchase_date\nBess,800,2011-05-06\nTeal,0,0001-01-01";
  expect((await previewAssets(text)).assets).toMatchObject([
    { purchase: { date: "2011-05-06", amount: { hundredths: 80000 } } },
    { purchase: undefined, facts: [] },
  ]);
});

const HAND_KEPT = sheet(
  "Job,Date,Mileage,Parts,Labour,Total",
  'Total gearbox overhaul,4/18/2015,31k,$900.00,$600.00,"$1,500.00"',
  "Points,9/3/2018,33200,,,$14.50",
  "Points,9/3/2018,33200,,,$20.00",
  "Condenser,,,,,$5.00",
  "Mirror,10/3/2018,0,,,no charge",
  "Rechromed,about 1984,,,,",
  "Hood,spring 1996,,,,",
  'Total spent,,,,,"$1,539.50"',
);

test("a log kept by hand comes in whole, but for its sum", async () => {
  const { entries, meters, problems } = await logbookFrom(HAND_KEPT, { dateAbove: "yes" });
  expect(entries.map(({ date }) => date)).toEqual([
    ...["1984", "1996", "2015-04-18", "2018-09-03", "2018-09-03", "2018-09-03", "2018-10-03"],
  ]);
  expect(upkeepCost(entries)).toEqual([{ currency: "USD", hundredths: 153950 }]);
  expect(meters[0].readings.map(({ value }) => value)).toEqual([31000, 33200, 33200]);
  expect(problems.map(({ code }) => code)).toEqual(["only_year", "total_row"]);
  expect(noteWithoutAmounts(entries[2].note)).toBe("");
});

test("a row with no date takes the one above only if the owner says so", async () =>
  expect((await logbookFrom(HAND_KEPT)).problems[0]).toMatchObject({ line: 5, code: "required" }));
