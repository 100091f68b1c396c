import { SOUND_WORKBOOK } from "../core/testing/damagedSheets";
import { expect, test } from "./support/app";
import { fileOf, seedAsset } from "./support/samples";

const choose = (app, ...rows) =>
  app.chooseFile("Choose a file", fileOf("barn.csv", Buffer.from(rows.join("\n"))));
const fieldsOf = async (owner, kind) => (await owner.live(kind)).map(({ fields }) => fields);

const HEADER = "Name,Make,Year,Value,Survey due,Chassis";

test("rows are corrected in the preview, remind, are filled in from a later sheet, and can be undone", async ({
  app,
  owner,
}) => {
  await app.signIn(owner);
  await app.tap("Import a spreadsheet");
  await app.chooseFile("Choose a file", fileOf("cut.xlsx", Buffer.from(SOUND_WORKBOOK.slice(0, 900))));
  await app.sees("That file is damaged or was cut short.");
  await choose(
    app,
    HEADER,
    "BOATS,,,,,",
    "Teal,Riva,19x8,$40k,2027-01-20,?",
    "Grey,Massey,'51,$2k,,",
    "Total,,,$42k,,",
  );
  await app.sees(
    "“BOATS” looks like a heading",
    "It looks like a total.",
    "Boat · $40,000 · Survey until Jan 20, 2027",
  );
  await app.lacks("insured until");

  await app.open("Line 3, column Year");
  await app.fill({ Year: "1948" });
  await app.tap("Close");
  await app.lacks("Worth a look");
  await app.open("Grey");
  await app.pick("Tractor");
  await app.tap("Done");
  await app.tap("Back");
  await app.tap("Keep editing");
  expect(await owner.live("asset")).toEqual([]);
  await app.tap("Import 2 assets");
  await app.sees("2 assets imported.");
  await app.tab("Due");
  await app.sees("Survey");
  await expect
    .poll(() => fieldsOf(owner, "asset"))
    .toEqual([
      { name: "Teal", make: "Riva", year: 1948, type: "boat" },
      { name: "Grey", make: "Massey", year: 1951, type: "tractor" },
    ]);

  await app.goto("/import");
  await choose(app, HEADER, "Blue Teal,Riva,1948,$45k,,R-77", "Jo,Fiat,1960,,,");
  await app.sees("Is “Blue Teal” in line 2 your “Teal”?");
  await app.pick("A different one");
  await app.sees("Which type for the 2 rows with none?");
  await app.pick("The same one");
  await app.pick("Car");
  await app.sees("Fills in: VIN or serial. The sheet differs, and yours stays: Valuation.");
  await app.tap("Import 1 asset, and fill in 1 asset");
  const vins = async () => (await fieldsOf(owner, "asset")).map(({ name, vin = "" }) => name + vin).sort();
  await expect.poll(vins).toEqual(["Grey", "Jo", "TealR-77"]);

  await app.goto("/import");
  await app.tap("Undo that import");
  await app.tap("Undo the import");
  await app.sees("The import is undone.");
  await expect.poll(vins).toEqual(["Grey", "Teal"]);
  await app.lacks("Undo that import");
});

test("one sheet of history serves several assets, and is taken back at once", async ({ app, owner }) => {
  const bess = await seedAsset(owner, { name: "Bess" });
  await seedAsset(owner, { name: "Teal", year: 1948 });
  const younger = await seedAsset(owner, { name: "Teal", year: 1955 });
  await app.signIn(owner);
  await app.sees("Bess");
  await app.goto("/settings");
  await app.tap(/^Import history/);
  await choose(
    app,
    "Vehicle,Date,Work,Cost",
    "Bess,2001,Oil,-$4",
    "Teal,some day,Varnish,$9",
    "Van,2005,Door,$1",
  );
  await expect(app.button("Answer the questions first")).toBeDisabled();
  await app.open("1 row of “Teal”");
  await app.tap("Teal · 1955");
  await app.open("Line 3, column Date");
  await app.fill({ Date: "May 2003" });
  await app.tap("Done");
  await app.tap("Import 2 entries");
  await expect
    .poll(() => owner.live("entry"))
    .toMatchObject([
      { assetId: bess, fields: { title: "Oil", privateNote: "Cost: -$4" } },
      { assetId: younger, fields: { title: "Varnish", date: "2003-05" } },
    ]);
  await app.tap("Undo");
  await expect.poll(() => owner.live("entry")).toEqual([]);
});
