import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import writeXlsxFile from "write-excel-file/node";
import { markDone } from "../maintenance/activityChanges";
import { assetOps, Desk, listFor } from "../testing/builders";
import { previewAssets, previewHistory } from "../testing/sheets";
import { splitAtLimit } from "./assetImport";
import { ASSET_LAYOUT } from "./assetLayout";
import { historyChanges } from "./historyImport";
import { DROP } from "./layout";
import { readSheetFile } from "./sheetFile";

const first = async (text, answers?) => (await previewAssets(text, answers)).assets[0];
const asked = async (text) => (await previewAssets(text)).questions.map(({ id }) => id);

describe("a sheet of assets", () => {
  const ROWS = [
    ["Name", "Type", "Year", "Make", "Title number", "Condition", "Value", "Insurance expiry", "History"],
    ["Déesse", "Car", "1962", "Citroën", "000417", "2", "€31250.50", "2027-10-23", "Two owners; one, a vet"],
    ["Möwe", "boat", "1951", "Rambeck", "", "Fair", "€9000", "2027-02-03", ""],
  ];
  const joined = (mark, rows = ROWS) =>
    rows.map((row) => row.map((cell) => (cell.includes(mark) ? `"${cell}"` : cell)).join(mark)).join("\r\n");
  const clean = joined(",");

  test("puts every cell in its field", async () => {
    expect(await previewAssets(clean)).toMatchObject({
      questions: [],
      problems: [],
      assets: [
        {
          line: 2,
          fields: {
            name: "Déesse",
            type: "car",
            year: 1962,
            make: "Citroën",
            titleNo: "000417",
            condition: 2,
          },
          valuation: { amount: { hundredths: 3125050, currency: "EUR" }, date: null },
        },
        { fields: { type: "boat", condition: 4, insuranceExpiry: "2027-02-03" } },
      ],
    });
  });

  test.each([
    ["semicolons", joined(";")],
    ["tabs, in UTF-16", iconv.encode(joined("\t"), "utf16")],
    ["Windows-1252", iconv.encode(joined(";"), "win1252")],
    ["a byte order mark and old line ends", `\ufeff${clean.replaceAll("\r\n", "\r")}`],
    [
      "a title and empty rows",
      `sep=;\nMy things, 2027\n;;\n${joined(";").replace("\r\nM", "\n\n;;;\nM")}\n\n`,
    ],
    ["headers in capitals", clean.replace(/^.*/, (header) => header.toUpperCase().replaceAll(",", " , "))],
    ["decimal commas", joined(";").replace("€31250.50", "31.250,50 €").replace("€9000", "9.000 EUR")],
    ["the currency in the header", clean.replace("Value", "Value (EUR)").replaceAll("€", "")],
    ["dates with points", clean.replace("2027-10-23", "23.10.27").replace("2027-02-03", "3.2.27")],
    ["dates month first", clean.replace("2027-10-23", "10/23/2027").replace("2027-02-03", "2/3/2027 0:00")],
    ["dates in words", clean.replace("2027-10-23", "23rd October 2027").replace("2027-02-03", "03-Feb-27")],
    ["serial dates", clean.replace("2027-10-23", "46683").replace("2027-02-03", "46421")],
    ["padding", clean.replace("Déesse", "Déesse\0")],
  ])("reads the same with %s", async (_, variant) => {
    const values = async (file) => {
      const { assets, ...rest } = await previewAssets(file);
      return [assets.map(({ line, ...asset }) => asset), rest];
    };
    expect(await values(variant)).toEqual(await values(clean));
  });

  test("reads a workbook's own numbers and dates, from the sheet that has the assets", async () => {
    const expiry = { value: new Date("2027-02-03"), type: Date, format: "dd/mm/yyyy" };
    const data = [
      ["Boats"],
      [],
      ["Name", "Type", "Value (GBP)", "Insured until"],
      ["Möwe", "boat", 1.234, expiry],
    ];
    const file = await writeXlsxFile([
      { sheet: "Read me", data: [["Hello"], ["there"]] },
      { sheet: "Fleet", data },
    ]).toBuffer();
    expect(await first(file)).toMatchObject({
      line: 4,
      fields: { insuranceExpiry: "2027-02-03" },
      valuation: { amount: { hundredths: 123, currency: "GBP" } },
    });
  });

  test("keeps the leading zeros that a workbook's number format shows", async () => {
    const padded = (value, format) => ({ value, type: Number, format });
    const file = await writeXlsxFile([
      ["Name", "Type", "Year", "Title number", "VIN", "Value", "Key code"],
      [
        "Möwe",
        "boat",
        padded(1951, "0000"),
        padded(417, "000000"),
        875001,
        padded(900, "0.00"),
        padded(7, "000"),
      ],
    ]).toBuffer();
    expect(await first(file)).toMatchObject({
      fields: { year: 1951, titleNo: "000417", vin: "875001" },
      valuation: { amount: { hundredths: 90000 } },
      facts: [{ label: "Key code", value: "007" }],
    });
  });

  test.each([
    ["win1252", "Coupé"],
    ["macintosh", "Citroën DS"],
    ["win1250", "Żuk Łódź"],
    ["win1251", "Волга"],
    ["shiftjis", "トヨタ"],
  ])("a short sheet in %s opens, and reads right once its encoding is chosen", async (encoding, name) => {
    const file = iconv.encode(`Name,Type,§\r\n${name},car`, encoding);
    expect((await readSheetFile(file, ASSET_LAYOUT))[0].encoding).toMatch(/^windows-125[012]$/);
    expect((await readSheetFile(file, ASSET_LAYOUT, encoding))[0].rows[0].cells).toEqual([name, "car"]);
  });

  test("asks what it cannot know, and names an asset by its year, make and model", async () => {
    const text = "Year,Make,Model,Reg. expiry\n1931,Ford,A,07/08/2027";
    expect(await asked(text)).toEqual(["dateOrder", "type"]);
    expect((await first(text)).fields).toEqual({
      name: "1931 Ford A",
      year: 1931,
      make: "Ford",
      model: "A",
    });
    expect((await first(text, { dateOrder: "dayFirst", type: "car" })).fields).toMatchObject({
      type: "car",
      registrationExpiry: "2027-08-07",
    });
    expect((await first(text, { dateOrder: "monthFirst" })).fields.registrationExpiry).toBe("2027-07-08");
  });

  test.each([
    ["Name,Type,Condition,Value\nA,car,1,$24.500", ["decimalMark"]],
    ['Name,Type,Condition,Value\nA,car,1,"$24,500"', []],
    ["Name,Type,Condition,Value\nA,car,1,24500", ["currency"]],
    ["Name,Type,Condition,Value\nA,car,1,45000 kr", ["sign:SEK"]],
    ["Name,Type,Condition,Value,Currency\nA,car,1,$100,EUR", ["sign:USD"]],
    ["Name,Type,Condition,Reg expiry\nA,car,1,01.02.2027\nB,car,1,03/04/2027", ["dateOrder"]],
    ["Name,Type,Condition\nA,Snowmobile,Mint", ["type:snowmobile", "condition:mint"]],
    ["Name,Type,Condition,Reg expiry\nA,car,1,27-08-30", ["dateOrder"]],
    ["Name,Type,Condition,Reg expiry (dd/mm/yyyy)\nA,car,1,07/08/2027", []],
    [
      "Name,Type,Condition,Reg expiry\nA,car,1,07/08/2027\nB,car,1,13/01/2027\nC,car,1,01/13/2027",
      ["dateOrder"],
    ],
  ])("%j raises %j", async (text, ids) => expect(await asked(text)).toEqual(ids));

  test("reports each fault by line and column, and leaves out only what is no asset", async () => {
    const { assets, problems } = await previewAssets(
      [
        "Name,Type,Year,Condition,Value,Reg expiry",
        '@home,car,1961,#4,"$88,000",',
        "B,car,19x4,,,",
        "C,car,1849,,,",
        "D,car,,,-$5,31/02/2027",
        "E,car,,,$1,180.00,x",
        ",car,1950,,,",
        "Total,,,,$88000,",
        '"F,car',
      ].join("\n"),
    );
    expect(assets).toMatchObject([
      { fields: { name: "@home", condition: 4 }, valuation: { amount: { hundredths: 8800000 } } },
      { fields: { name: "B" }, facts: [{ label: "Year", value: "19x4" }] },
      { fields: { name: "C" }, facts: [{ label: "Year", value: "1849" }] },
      { fields: { name: "D" }, valuation: null, facts: [{ value: "-$5" }, { value: "31/02/2027" }] },
    ]);
    expect(problems.map(({ line, column, code }) => [line, column, code])).toEqual([
      [3, "Year", "not_a_number"],
      [4, "Year", "too_small"],
      [5, "Value", "negative"],
      [5, "Reg expiry", "bad_date"],
      [6, "", "extra_cells"],
      [7, "Name", "required"],
      [8, "", "total_row"],
      [9, "", "open_quote"],
    ]);
  });

  test.each([
    [
      "Insurance,Registration\n2027-05-01,1 June 2027",
      { insuranceExpiry: "2027-05-01", registrationExpiry: "2027-06-01" },
    ],
    ["Insurance,Registration\nAcme,12345", { insurer: "Acme", registrationNo: "12345" }],
    ["Reg expiry (yy/mm/dd)\n27/03/15", { registrationExpiry: "2027-03-15" }],
    ["Reg expiry,Insured until\n3.4.2027,12.25.2027", { registrationExpiry: "2027-03-04" }],
    [
      "Reg expiry,Insured until\n23.4.2027,1 déc. 2027",
      { registrationExpiry: "2027-04-23", insuranceExpiry: "2027-12-01" },
    ],
    ['Title number\n="00123"', { titleNo: "00123" }],
  ])("reads %j as %j", async (text, fields) =>
    expect((await first(`Name,${text.replace("\n", "\nA,")}`)).fields).toMatchObject(fields),
  );

  test.each([
    ["Name,VIN\nA,1.24379E+11", "rounded_number"],
    ["Name,Date valued\nA,Marketplace", "bad_date"],
    ["Name,Date valued\nA,Marketplace 2020", "only_year"],
    ["Name,Reg expiry\nA,31527", "bad_date"],
  ])("reports %j as %s, and keeps the cell as a fact", async (text, code) =>
    expect(await previewAssets(text)).toMatchObject({
      assets: [{ facts: [{ value: text.split(",").at(-1) }] }],
      problems: [{ code, outcome: "keptAsText" }],
    }),
  );

  test.each([
    ["Name,Value\nTOTAL (2 cars),100", "total_row"],
    ["Name,Value,Notes\nA,$8,000,", "extra_cells"],
  ])("reports %j as %s", async (text, code) =>
    expect(await previewAssets(text)).toMatchObject({ assets: [], problems: [{ code }] }),
  );

  test("loses no row to a stray quotation mark, or to a missing header", async () => {
    const { assets, problems } = await previewAssets(
      'Name,Notes\nA,"Big Red" it is\nB,ok\nC,"two\nlines"\nD,"open\nE,fine',
    );
    expect([assets.map(({ line, fields }) => line + fields.name), problems.map(({ line }) => line)]).toEqual([
      ["3B", "4C", "6E"],
      [2, 5],
    ]);
    const headless = await previewAssets("1967,Ford\n1955,Chevrolet", {}, { assigned: ["year", "make"] });
    expect(headless).toMatchObject({
      assets: [{ line: 2 }],
      problems: [{ line: 1, code: "taken_as_header" }],
    });
  });

  test.each([
    ["win1252", "Coupé,Citroën,Trèfle"],
    ["utf8", `Coupé,Ford,${"and then the one that is in the thing ".repeat(4).trim()}`],
    ["win1251", "Волга,Горьковский автомобильный завод,двадцать первая"],
  ])("finds %s with little to go by", async (encoding, row) => {
    const { name, make, model } = (await first(iconv.encode(`Name,Make,Model\n${row}`, encoding))).fields;
    expect([name, make, model].join()).toBe(row);
  });

  test("knows other apps' headers, and keeps the rest as facts unless they are dropped", async () => {
    const homebox =
      "HB.name,HB.manufacturer,HB.serial_number,HB.archived,HB.field.Make\nA,Norton,007,true,Red";
    expect(await first(homebox)).toMatchObject({
      fields: { make: "Norton", vin: "007", archived: true },
      facts: [{ label: "Make", value: "Red" }],
    });
    const other = "Make,Lic#,Insurance#,Color\nBSA,AB 1,P-2,Green";
    expect(await first(other)).toMatchObject({
      fields: { registrationNo: "AB 1", policyNo: "P-2" },
      facts: [{ label: "Color" }],
    });
    expect((await previewAssets(other, {}, { assigned: { 3: DROP } })).assets[0].facts).toEqual([]);
  });

  test.each([
    ["no_rows", "Name,Type\n"],
    ["not_a_sheet", Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1, 0, 0, 0, 0])],
    ["damaged_file", Buffer.from("PK\x03\x04 cut short")],
    ["too_many_rows", `Name\n${"A\n".repeat(20_001)}`],
    ["sheet_too_large", new Uint8Array(10 * 1024 * 1024 + 1)],
  ])("refuses a file as %s", (code, file) => expect(previewAssets(file)).rejects.toMatchObject({ code }));

  test("gives the plan's room to the first rows, and none to archived ones", async () => {
    const { fitting, over } = splitAtLimit((await previewAssets("Name,Archived\nA,yes\nB,\nC,no")).assets, 1);
    expect([fitting.length, over.map(({ fields }) => fields.name)]).toEqual([2, ["C"]]);
  });
});

describe("a sheet of service history", () => {
  const TEXT =
    'Date,Description,Cost,Notes,Odometer,Tags\n11/28/2026,coolant,$48.10,Blue,"52,300",\n3/4/2024,Relined brakes,"$2,015.00",,50110,brakes';
  const deskWithCar = () => {
    const desk = new Desk();
    desk.do(() => assetOps({}, { templates: listFor("car"), today: desk.today }));
    return desk;
  };

  test("becomes entries, moves the job that it names, and goes in only once", async () => {
    const desk = deskWithCar();
    const read = await previewHistory(TEXT, desk.details);
    desk.do((context) => historyChanges(context, desk.details, read).flat());
    expect(desk.details.entries).toMatchObject([
      {
        type: "service",
        date: "2024-03-04",
        amount: { hundredths: 201500 },
        readings: [{ value: 50110, unit: "mi" }],
        note: "Tags: brakes",
      },
      {
        date: "2026-11-28",
        title: "coolant",
        amount: { hundredths: 4810 },
        readings: [{ value: 52300, unit: "mi" }],
        note: "Blue",
      },
    ]);
    expect([desk.job("coolant").due, desk.details.meters[0].unit]).toEqual(["2028-11-27", "mi"]);
    desk.do((context) => markDone(context, desk.job("battery")));
    expect(await previewHistory(TEXT, desk.details)).toMatchObject({ entries: [], known: [{}, {}] });
  });

  test("reports a missing or future date, keeps each reading's unit, and takes only this asset's rows", async () => {
    const text =
      "Vehicle,Date,Type,Odometer\nRoadster,,Oil,\nRoadster,2030-01-01,Oil,\nRoadster,1998,Oil,5 km\nRoadster,1999,Oil,5 mi\nVan,2001,Oil,\n,2002,Oil,";
    const { entries, problems } = await previewHistory(text, deskWithCar().details);
    expect(entries).toMatchObject([
      { fields: { date: "1998", title: "Oil", readings: [{ value: 5, unit: "km" }] } },
      { fields: { date: "1999", title: "Oil", readings: [{ value: 5, unit: "mi" }] } },
    ]);
    expect(problems.map(({ code }) => code)).toEqual(["required", "future_date"]);
    const anothers = await previewHistory("Vehicle,Date\nVan,2001", deskWithCar().details);
    expect(anothers).toMatchObject({
      entries: [],
      questions: [{ kind: "asset", example: "Van", assumed: undefined }],
    });
  });
});
