import { describe, expect, test } from "vitest";
import { jobsOf } from "../maintenance/job";
import { Desk } from "../testing/builders";
import { previewAssets } from "../testing/sheets";
import { addAssetRow } from "./assetImportChanges";
import { KEEP } from "./layout";

const sheet = (...lines) => lines.join("\n");
const namesIn = ({ assets }) => assets.map(({ fields }) => fields.name);
const one = async (header, cell, answers?, given?) =>
  previewAssets(`Name;Type;${header}\nBess;car;${cell}`, answers, given);

test("a club member's sheet becomes assets with reminders, a reading, a purchase and a place", async () => {
  const read = await previewAssets(
    sheet(
      "Marque,Model,Built,Odometer (miles),Next MOT due,Road tax,Insurance Exp. Date,Bought,Price paid,Stored at,Chassis",
      "MOTORCYCLES,,,,,,,,,,",
      'Velocette,Venom,1959,"23,410",19/08/2027,01/02/2027,30/09/2027,17/04/2003,"£4,250",Lean-to,RS 1180',
      "Douglas,Dragonfly,circa 1956,12k,exempt,,Oct 2027,1979,£1.5k,Lean-to,not known",
      'Motorcycles total,,,,,,,,"£5,750",,',
    ),
    { dayOfMonth: "last" },
  );
  expect(read.questions).toMatchObject([{ id: "dayOfMonth", example: "Oct 2027", lines: [4] }]);
  expect(read.problems.map(({ code }) => code)).toEqual(["heading_row", "total_row"]);
  expect(read.assets[1]).toMatchObject({
    fields: { type: "motorcycle", year: 1956, insuranceExpiry: "2027-10-31" },
    meter: { value: 12000, unit: "mi" },
    purchase: { date: "1979", amount: { hundredths: 150000, currency: "GBP" } },
    certificates: [],
    facts: [
      { label: "Built", value: "circa 1956" },
      { label: "Next MOT due", value: "exempt" },
    ],
  });
  expect(read.assets[1].fields.vin).toBeUndefined();

  const desk = new Desk();
  desk.do((context) => addAssetRow(context, read.assets[0], []));
  const { asset, certificates, entries, meters } = desk.details;
  expect(
    jobsOf(desk.details)
      .map(({ due }) => due)
      .sort(),
  ).toEqual(["2027-02-01", "2027-08-19", "2027-09-30"]);
  expect(certificates.map(({ name }) => name).sort()).toEqual(["MOT", "Road tax"]);
  expect([asset.keptAt, meters[0].readings[0].value]).toEqual(["Lean-to", 23410]);
  expect(entries[0]).toMatchObject({ event: "bought", date: "2003-04-17", amount: { hundredths: 425000 } });
});

describe("a column of dates", () => {
  test.each([
    ["Ins. renewal", "insuranceExpiry"],
    ["Policy end date", "insuranceExpiry"],
    ["Insurance date", "insuranceExpiry"],
    ["insurance_expiry", "insuranceExpiry"],
    ["Versichert bis", "insuranceExpiry"],
    ["Tags expire on", "registrationExpiry"],
    ["Reg. renewal due", "registrationExpiry"],
  ])("headed %s is the %s", async (header, field) =>
    expect((await one(header, "2027-09-14")).assets[0].fields[field]).toBe("2027-09-14"),
  );

  test.each([
    ["Survey due", "2025-09-14", "Survey"],
    ["TÜV", "2028-09-14", "TÜV"],
    ["next hydro test", "14 Sep 2029", "Hydro test"],
    ["Expiry date", "2027-09-14", "Expiry date"],
    ["Restored", "2019-09-14", undefined],
    ["Last run", "2027-09-14", undefined],
    ["Service due", "48000", undefined],
    ["Balance due", "2030.10", undefined],
  ])("headed %s, with %s, is the certificate %s", async (header, cell, name) => {
    const [{ certificates, facts }] = (await one(header, cell)).assets;
    expect([certificates[0]?.name, facts.length]).toEqual([name, name ? 0 : 1]);
  });

  test.each(["Oct 2027", "10/2027", "Oct '27", "Oct-27"])("with %s asks which day", async (cell) => {
    const { assets, questions } = await one("Insured until", cell, { dayOfMonth: "first" });
    expect([assets[0].fields.insuranceExpiry, questions.length]).toEqual(["2027-10-01", 1]);
  });

  test("stays a fact if the owner turns the certificate down", async () =>
    expect((await one("Survey due", "2027-09-14", {}, { assigned: { 2: KEEP } })).assets).toMatchObject([
      { certificates: [], facts: [{ label: "Survey due", value: "2027-09-14" }] },
    ]));

  const column = (dates) =>
    sheet("Name,Type,Insured until", ...dates.map((date, row) => `Car ${row},car,${date}`));
  test.each([
    ["monthFirst", ["2/1/2027", "3/1/2027", "13/1/2027"], undefined],
    ["dayFirst", ["2/1/2027", "3/1/2027", "4/1/2027", "5/1/2027", "13/1/2027"], undefined],
    ["monthFirst", ["2/1/2027", "3/1/2027", "4/1/2027", "13/1/2027", "14/1/2027"], undefined],
    ["monthFirst", ["2/1/27", "3.4.27"], undefined],
    ["monthFirst", ["2.1.27"], undefined],
    ["dayFirst", ["2.1.27"], "2027-01-02"],
    ["dayFirst", ["2/1/2027", "13/1/2027"], "2027-01-02"],
    ["monthFirst", ["2/1/2027", "13/1/2027", "25/6/2027"], "2027-01-02"],
    ["monthFirst", ["2/1/2027", "6/25/2027"], "2027-02-01"],
  ])(
    "for an owner who writes %s, %j starts with %s, or else is asked about",
    async (dateOrder, dates, day) => {
      const { assets, questions } = await previewAssets(column(dates), {}, { dateOrder });
      expect([assets[0].fields.insuranceExpiry, questions.length]).toEqual([day, day ? 0 : 1]);
    },
  );

  test("has its odd one pointed out, once the order is given", async () => {
    const read = await previewAssets(column(["2/1/2027", "13/1/2027"]), { dateOrder: "monthFirst" });
    expect(read.assets.map(({ fields }) => fields.insuranceExpiry)).toEqual(["2027-02-01", "2027-01-13"]);
    expect(read.problems).toMatchObject([{ line: 3, code: "other_order", outcome: "read" }]);
  });
});

describe("one cell", () => {
  test.each([
    ["$12k", 1200000],
    ["2,5k €", 250000],
    ["$1.2m", 120000000],
    ["6.42E+04", 6420000],
    ["approx. $900", 90000],
    ["$900?", 90000],
  ])("with the value %s is %d hundredths", async (cell, hundredths) =>
    expect((await one("Value", cell)).assets[0].valuation.amount.hundredths).toBe(hundredths),
  );

  test.each([
    ["'57", {}, 1957],
    ["ca. 1912", {}, 1912],
    ["'24", {}, undefined],
    ["'24", { century: "19" }, 1924],
  ])("with the year %s and the answers %j is %s", async (cell, answers, year) =>
    expect((await one("Year", cell, answers)).assets[0].fields.year).toBe(year),
  );

  test.each(["n/a", "Unknown", "?", "-", "TBC", "#N/A"])(
    "with %s is no VIN, policy or insurer",
    async (cell) =>
      expect((await one("VIN;Policy;Insurer", [cell, cell, cell].join(";"))).assets[0].fields).toEqual({
        name: "Bess",
        type: "car",
      }),
  );

  test.each([
    ["Value", "priceless"],
    ["Value", "$10-12k"],
    ["Year", "2090"],
    ["Mileage", "999999999"],
    ["Purchase price", "$500"],
    ["Purchase date", "2031-05-05"],
    ["Insurance expiry", "2028"],
    ["Make", "x".repeat(201)],
    ["Currency", "shells"],
  ])("under %s that cannot be used is a fact, and is reported", async (label, value) =>
    expect(await one(label, value)).toMatchObject({
      assets: [{ facts: [{ label, value }] }],
      problems: [{ line: 2, column: label, outcome: "keptAsText" }],
    }),
  );

  test("that is too long for a name or a fact loses nothing", async () => {
    const [name, story] = ["N".repeat(90), "word ".repeat(900).trim()];
    const [{ fields, facts }] = (await previewAssets(`Name,Tale\n${name},${story}`)).assets;
    const under = (label) => facts.flatMap((fact) => (fact.label === label ? fact.value : [])).join("");
    expect([fields.name.length, under("Name"), under("Tale")]).toEqual([80, name, story]);
  });

  test("with a reading of 0 gives none, and hours need no question", async () => {
    const read = await previewAssets("Name,Type,Mileage,Hours\nBess,car,0,\nTug,boat,,812.5");
    expect([read.assets.map(({ meter }) => meter), read.questions]).toEqual([
      [undefined, { value: 812.5, unit: "h" }],
      [],
    ]);
  });
});

describe("rows", () => {
  const FLEET = sheet(
    "Name,Type,Year,Make,Value",
    "Sold boats,,,,",
    "Teal,,1948,Riva,$10",
    "Subtotal,,,,$10",
    "Total Recall,car,1990,Lotus,$20",
    "Shed find,,,,",
    "Grand total:,2 items,,,$30",
    "* valued by the club,,,,",
    ",,,see over,",
  );

  test("of headings, sums and footnotes are no assets, and a name alone is asked about", async () => {
    const read = await previewAssets(FLEET, { "loneName:6": "yes" });
    expect(namesIn(read)).toEqual(["Teal", "Total Recall", "Shed find"]);
    expect(read.assets[0].fields.type).toBe("boat");
    expect(read.problems.map(({ line }) => line)).toEqual([2, 4, 7, 8, 9]);
    expect(read.questions[0]).toMatchObject({ id: "loneName:6", example: "Shed find" });
    expect(namesIn(await previewAssets(FLEET))).not.toContain("Shed find");
  });

  test("are told apart when there is a remark beside a heading or a sum, or no word on the sum", async () => {
    const { assets, problems } = await previewAssets(
      sheet(
        "Name,Make,Year,Value,Notes",
        "BOATS,,,,afloat",
        "Teal,Riva,1948,$10,",
        "Average Joe,,,$5,",
        "",
        "Grey,Massey,1950,$1,",
        ",,,$16,",
        "Fleet total,,,$16,roughly",
      ),
    );
    expect(assets.map(({ fields }) => fields.type)).toEqual(["boat", "boat", undefined]);
    expect(problems.map(({ code }) => code)).toEqual(["heading_row", "total_row", "total_row"]);
  });

  test("whose words could be headers are still rows", async () =>
    expect(
      namesIn(await previewAssets("Name,Type,Location\nTeal,Boat,Dock\n\nBess,Car,Garage\nJo,Car,Barn")),
    ).toEqual(["Teal", "Bess", "Jo"]));

  test("can be left out, brought in, corrected and given a type", async () => {
    const edits = {
      3: { isIncluded: false },
      4: { isIncluded: true, type: "other" },
      5: { cells: { 2: "1991" }, type: "tractor" },
    };
    const { assets, problems } = await previewAssets(FLEET, {}, { edits });
    expect(assets.slice(0, 2).map(({ fields }) => fields)).toEqual([
      { name: "Subtotal", type: "other" },
      { name: "Total Recall", type: "tractor", year: 1991, make: "Lotus" },
    ]);
    expect(problems[1]).toMatchObject({ line: 3, code: "left_out" });
  });

  test("with one VIN are flagged, unless it is a short number of two makers", async () => {
    const read = await previewAssets(
      "Name,Make,VIN\nA,Ford,77-10\nB,ford,7710\nC,Fiat,7710\nD,Fiat,0\nE,Fiat,0",
    );
    expect(read.assets).toHaveLength(5);
    expect(read.problems).toMatchObject([{ line: 3, code: "same_vin", limit: 2, outcome: "read" }]);
  });

  test("copied from a terminal lose their colour codes", async () =>
    expect(namesIn(await previewAssets("\x1b[1mName\x1b[0m,Type\n\x1b[1;32mBess\x1b[0m,car"))).toEqual([
      "Bess",
    ]));

  test("may have a cell of many lines, longer than what is parsed at once", async () => {
    const story = 'A "good" one,\nand so on.\n'.repeat(2000).trim();
    const { assets } = await previewAssets(`Name,History\nA,"${story.replaceAll('"', '""')}"\nB,short\n`);
    expect(assets.map(({ line, fields }) => [line, fields.history])).toEqual([
      [2, story],
      [3, "short"],
    ]);
  });

  test("keep their numbers past a long run of empty lines", async () => {
    const { assets } = await previewAssets(`Name,Make\nA,Ford\n${",\n\n".repeat(5000)}B,Fiat`);
    expect(assets.map(({ line }) => line)).toEqual([2, 10_003]);
  });
});
