// Random collections, written as people in many places write them, must read back the same or raise a question.
import iconv from "iconv-lite";
import Papa from "papaparse";
import { expect, test } from "vitest";
import writeXlsxFile from "write-excel-file/node";
import { ASSET_TYPES } from "../assets/asset";
import { addDays } from "../dates/day";
import { randomFrom } from "../testing/builders";
import { previewAssets } from "../testing/sheets";
import { isOpen } from "./questions";

const SEED = Number(process.env.SHEET_SEED ?? 20270106);
const COUNT = Number(process.env.SHEET_COUNT ?? 150);

const PLACES = [
  { locale: "en-US", currency: "USD", dateOrder: "monthFirst", mark: ".", unit: "mi" },
  { locale: "en-GB", currency: "GBP", dateOrder: "dayFirst", mark: ".", unit: "mi" },
  { locale: "en-AU", currency: "AUD", dateOrder: "dayFirst", mark: ".", unit: "km" },
  { locale: "en-IN", currency: "INR", dateOrder: "dayFirst", mark: ".", unit: "km" },
  { locale: "de-DE", currency: "EUR", dateOrder: "dayFirst", mark: ",", unit: "km" },
  { locale: "de-CH", currency: "CHF", dateOrder: "dayFirst", mark: ".", unit: "km" },
  { locale: "fr-FR", currency: "EUR", dateOrder: "dayFirst", mark: ",", unit: "km" },
  { locale: "nl-NL", currency: "EUR", dateOrder: "dayFirst", mark: ",", unit: "km" },
  { locale: "it-IT", currency: "EUR", dateOrder: "dayFirst", mark: ",", unit: "km" },
  { locale: "sv-SE", currency: "SEK", dateOrder: "yearFirst", mark: ",", unit: "km" },
];
const HEADERS = {
  name: ["Name", "Vehicle", "NICKNAME"],
  type: ["Type", "Category"],
  year: ["Year", "Baujahr", "Built"],
  vin: ["VIN", "Chassis no.", "Serial #"],
  keptAt: ["Location", "Kept at"],
  value: ["Value", "Est. value", "Wert"],
  meter: ["Mileage", "Odometer"],
  insured: ["Insurance expiry", "Ins. renewal", "Insured until"],
  test: ["Inspection due", "Next inspection"],
  bought: ["Purchase date", "Acquired"],
};
const NAMES = [
  "Bess",
  "Käfer",
  'The "Duchess"',
  "Déesse, noire",
  "Total Eclipse",
  "No. 7; spare",
  "O'Hara",
  "=Fast",
];

function assetFrom(random, index) {
  const sometimes = (value) => (random.chance(0.8) ? value : undefined);
  return {
    name: `${random.pick(NAMES)} ${index}`,
    type: random.pick(ASSET_TYPES),
    year: 1890 + random.below(110),
    vin: sometimes(`00${index}${random.below(1e5)}`),
    keptAt: sometimes(random.pick(["Barn", "Château", "Dock 4"])),
    value: sometimes(random.chance(0.5) ? 100 * (1 + random.below(3e5)) : 1 + random.below(3e7)),
    meter: sometimes(1 + random.below(2e5)),
    insured: sometimes(addDays("2027-01-07", random.below(700))),
    test: sometimes(addDays("2027-01-07", random.below(700))),
    bought: sometimes(addDays("1970-01-01", random.below(20_000))),
  };
}

function textWriters(random, { locale, currency, unit }) {
  const dates = random.pick([{}, { dateStyle: "short" }, { dateStyle: "medium" }, { dateStyle: "long" }]);
  // The importer knows no Swedish names of months.
  const dateLocale = locale === "sv-SE" && dates.dateStyle !== "short" ? "en-CA" : locale;
  const day = (value) => new Date(value).toLocaleDateString(dateLocale, { ...dates, timeZone: "UTC" });
  const money = { style: "currency", currency, currencyDisplay: random.pick(["symbol", "code"]) };
  const cents = { minimumFractionDigits: random.pick([0, 2]), useGrouping: random.chance(0.7) };
  const unitWord = random.pick(["", ` ${unit}`]);
  return {
    value: (hundredths) => (hundredths / 100).toLocaleString(locale, { ...money, ...cents }),
    meter: (value) => value.toLocaleString(locale) + unitWord,
    ...{ insured: day, test: day, bought: day },
  };
}

function workbookWriters(random, { currency, unit }) {
  const dateFormat = random.pick(["m/d/yy", "dd.mm.yyyy", "d mmm yyyy"]);
  const moneyFormat = random.pick([`[$${currency}] #,##0.00`, `#,##0 "${currency}"`]);
  const day = (value) => ({ value: new Date(value), type: Date, format: dateFormat });
  return {
    value: (hundredths) => ({ value: hundredths / 100, type: Number, format: moneyFormat }),
    meter: (value) => ({ value, type: Number, format: `#,##0 "${unit}"` }),
    ...{ insured: day, test: day, bought: day },
  };
}

async function fileOf(random, assets, place) {
  const isWorkbook = random.chance(0.3);
  const writers = (isWorkbook ? workbookWriters : textWriters)(random, place);
  const columns = Object.keys(HEADERS)
    .map((field) => ({ field, place: random.below(100) }))
    .sort((a, b) => a.place - b.place)
    .map(({ field }) => field);
  const empty = random.pick(["", "", "n/a", "-"]);
  const cellOf = (asset, field) =>
    asset[field] === undefined ? empty : (writers[field]?.(asset[field]) ?? asset[field]);
  const rows = [
    ...random.pick([[], [["Our collection"], [""]]]),
    columns.map((field) => random.pick(HEADERS[field])),
    ...assets.flatMap((asset) => [
      columns.map((field) => cellOf(asset, field)),
      ...(random.chance(0.1) ? [[""]] : []),
    ]),
    ...random.pick([[], [["Total", "12345"]], [[""], ["* as last valued"]]]),
  ];
  if (isWorkbook) return writeXlsxFile(rows).toBuffer();
  const text = Papa.unparse(rows, {
    delimiter: random.pick([",", ";", "\t"]),
    newline: random.pick(["\n", "\r\n"]),
  });
  const fitsWindows = iconv.decode(iconv.encode(text, "win1252"), "win1252") === text;
  return iconv.encode(text, random.pick(["utf8", "utf16", fitsWindows ? "win1252" : "utf8"]));
}

const valuesOf = ({ fields, valuation, meter, certificates, purchase }) => ({
  ...{ name: fields.name, type: fields.type, year: fields.year, vin: fields.vin, keptAt: fields.keptAt },
  ...{ value: valuation?.amount.hundredths, meter: meter?.value, insured: fields.insuranceExpiry },
  ...{ test: certificates[0]?.expiry, bought: purchase?.date },
});

test("a collection reads back the same, wherever it was written and whoever imports it", async () => {
  const random = randomFrom(SEED);
  for (let run = 0; run < COUNT; run++) {
    const place = random.pick(PLACES);
    const assets = Array.from({ length: 1 + random.below(6) }, (_, index) => assetFrom(random, index));
    const file = await fileOf(random, assets, place);
    const { dateOrder } = random.pick(PLACES);
    const about = `run ${run}, ${place.locale}`;

    // Before any answer, a value is either right or waits for a question.
    const unasked = await previewAssets(file, {}, { dateOrder });
    const waitingLines = unasked.questions.flatMap((question) =>
      isOpen(question, {}) ? question.lines : [],
    );
    expect(unasked.assets.length, about).toBe(assets.length);
    unasked.assets.forEach((row, index) => {
      const given = Object.entries(valuesOf(row)).filter(
        ([, value]) => value || !waitingLines.includes(row.line),
      );
      for (const [field, value] of given) expect(value, `${about}, ${field}`).toBe(assets[index][field]);
    });

    const answers = { dateOrder: place.dateOrder, decimalMark: place.mark, meterUnit: place.unit };
    for (const { id, kind } of unasked.questions) if (kind === "sign") answers[id] = place.currency;
    const read = await previewAssets(file, answers, { dateOrder, currency: place.currency });
    expect(read.assets.map(valuesOf), about).toEqual(assets);
    for (const { valuation, meter } of read.assets) {
      expect(valuation?.amount.currency ?? place.currency, about).toBe(place.currency);
      expect(meter?.unit ?? place.unit, about).toBe(place.unit);
    }
  }
});
