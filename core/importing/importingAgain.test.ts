import { describe, expect, test } from "vitest";
import { assetKind } from "../assets/asset";
import { assetDetailsOf } from "../assets/assetDetails";
import { groupBy } from "../records/groupBy";
import { edit } from "../records/ops";
import { assetOps, Desk } from "../testing/builders";
import { previewAssets, previewHistories } from "../testing/sheets";
import { addAssetRow, fillInAsset } from "./assetImportChanges";
import { historyChanges } from "./historyImport";
import { receiptOf, undoImport } from "./importReceipt";

class Owner extends Desk {
  constructor(...assets) {
    super();
    for (const fields of assets) this.do(() => assetOps(fields));
  }

  get collection() {
    return [...groupBy(this.live, ({ assetId }) => assetId).values()].flatMap(
      (own) => assetDetailsOf(own) ?? [],
    );
  }

  async importAssets(text, answers?, edits = {}) {
    const read = await previewAssets(text, answers, { collection: this.collection, edits });
    const ops = this.do((context) => [
      ...read.assets.flatMap((row) => addAssetRow(context, row, [])),
      ...read.known.flatMap((known) => fillInAsset(context, known)),
    ]);
    return { ...read, ops };
  }

  async importHistory(text, answers?, given?) {
    const read = await previewHistories(text, this.collection, answers, given);
    const ops = this.do((context) =>
      read.logbooks.flatMap((each) => historyChanges(context, each.details, each).flat()),
    );
    return { ...read, ops };
  }

  get titles() {
    return this.collection.map(({ entries }) => entries.map(({ title }) => title));
  }
}

describe("a corrected sheet of assets", () => {
  const BESS = { name: "Bess", make: "Austin", model: "Seven", year: 1934 };
  const HEADER = "Name,Type,Make,Model,Year,VIN,Plate\n";

  test.each([
    ["a VIN filled in", {}, "Bess,car,Austin,Seven,1934,B1-204,", "same"],
    ["other capitals and no year", {}, "BESS,car,austin,,,,", "same"],
    ["a new name and its VIN", { vin: "B1204" }, "Old Girl,car,Austin,,,b1-204,", "same"],
    ["a new name and its plate", { registrationNo: "JO 41" }, "Old Girl,car,Austin,,,,JO41", "same"],
    ["a new name alone", {}, "Old Girl,car,Austin,Seven,1934,,", "asked"],
    ["its name and another VIN", { vin: "B1204" }, "Bess,car,Austin,Seven,1934,B1205,", "asked"],
    ["its name and another year", {}, "Bess,car,Austin,Seven,1935,,", "asked"],
    ["its model and another VIN", { vin: "B1204" }, "Ruby,car,Austin,Seven,1934,B9999,", "new"],
    ["another maker's same number", { vin: "1204" }, "Ruby,car,Morris,Eight,1934,1204,", "new"],
  ])("with %s", async (_, held, row, expected) => {
    const { assets, questions } = await new Owner({ ...BESS, ...held }).importAssets(HEADER + row);
    const isAsked = questions.some(({ kind }) => kind === "sameAsset");
    expect(isAsked ? "asked" : assets.length ? "new" : "same").toBe(expected);
  });

  test("adds a row that the owner says is another one, and a twin", async () => {
    const owner = new Owner(BESS);
    await owner.importAssets(`${HEADER}Ruby,car,Austin,Seven,1934,,`, { "sameAsset:2": "no" });
    await owner.importAssets(`${HEADER}Ruby,car,,,,,`, {}, { 2: { isNew: true } });
    await owner.importAssets(`${HEADER}Bess,car,,,,,\nBess,car,,,,,`);
    expect(owner.collection.map(({ asset }) => asset.name)).toEqual(["Bess", "Ruby", "Ruby", "Bess"]);
  });

  const FULLER =
    "Name,Model,VIN,Notes,Value,Miles,Bought,MOT due,Colour\nBess,Ruby,B1204,Dry,$9000,41000,1999,2027-08-19,Blue";

  test("fills in only what is empty, once, and asks for no type", async () => {
    const owner = new Owner(BESS);
    const { known, questions } = await owner.importAssets(FULLER);
    expect([known[0].differences, questions.map(({ id }) => id)]).toEqual([["model"], ["fillIn"]]);
    expect(owner.collection).toMatchObject([
      {
        asset: { model: "Seven", vin: "B1204", archiveNotes: "Dry" },
        certificates: [{ name: "MOT" }],
        facts: [{ label: "Colour" }],
        entries: [{ type: "valuation" }, { event: "bought" }, { type: "reading" }],
      },
    ]);
    expect(await owner.importAssets(FULLER)).toMatchObject({ ops: [], questions: [] });
  });

  test("fills in nothing if the owner says no", async () =>
    expect((await new Owner(BESS).importAssets(FULLER, { fillIn: "no" })).ops).toEqual([]));

  test("is undone whole, but for what the owner has changed since", async () => {
    const owner = new Owner(BESS);
    const { ops } = await owner.importAssets(`${FULLER}\nTeal,Ariston,,,$5,,,,Red`, { type: "boat" });
    owner.do(() => edit(assetKind, owner.collection[0].asset, { vin: "B1205" }));
    const undone = owner.do(() => undoImport(receiptOf([ops]), owner.collection).flat());
    expect(owner.collection).toMatchObject([
      { asset: { ...BESS, vin: "B1205", archiveNotes: "" }, certificates: [], facts: [], entries: [] },
    ]);
    // The new asset goes as one, so that it can be restored with all that it holds.
    expect(undone.filter(({ assetId }) => assetId !== owner.collection[0].asset.id)).toHaveLength(1);
    expect(undoImport(receiptOf([ops]), owner.collection)).toEqual([]);
  });
});

describe("a corrected sheet of history", () => {
  const HEADER = "Car,Date,Work,Cost,Miles\n";

  test.each([
    ["other capitals", "2020-03-01,PLUGS,$30,", "same"],
    ["a reading filled in", "2020-03-01,Plugs,$30,4100", "same"],
    ["another cost", "2020-03-01,Plugs,$33,", "asked"],
    ["other words", "2020-03-01,New sparking plugs,$30,", "asked"],
    ["other work that day", "2020-03-01,Belt,$12,", "new"],
    ["the same work a year on", "2021-03-01,Plugs,$30,", "new"],
  ])("with %s", async (_, row, expected) => {
    const owner = new Owner({ name: "Bess" });
    await owner.importHistory(`${HEADER}Bess,2020-03-01,Plugs,$30,`);
    const { questions } = await owner.importHistory(`${HEADER}Bess,${row}`);
    const isAsked = questions.some(({ kind }) => kind === "sameEntry");
    expect(isAsked ? "asked" : owner.titles[0].length > 1 ? "new" : "same").toBe(expected);
  });

  test("fills in an entry, and can be undone", async () => {
    const owner = new Owner({ name: "Bess" });
    await owner.importHistory(`${HEADER}Bess,2020-03-01,Plugs,,`);
    const { ops } = await owner.importHistory(`${HEADER}Bess,2020-03-01,plugs,$30,4100\n,2021-01-01,Belt,,`);
    expect(owner.collection[0].entries).toMatchObject([
      { title: "Plugs", amount: { hundredths: 3000 }, readings: [{ value: 4100 }] },
      { title: "Belt" },
    ]);
    owner.do(() => undoImport(receiptOf([ops]), owner.collection).flat());
    expect(owner.collection[0].entries).toMatchObject([{ title: "Plugs", amount: null, readings: [] }]);
  });
});

describe("one sheet of history", () => {
  test("serves many assets, by name, plate or model, and leaves a stranger's rows out", async () => {
    const owner = new Owner(
      { name: "Bess" },
      { name: "Teal", registrationNo: "K 9" },
      { name: "Jo", model: "Dart" },
    );
    await owner.importHistory(
      "Vehicle,Date,Work\nbess,2001,Oil\n,2002,Belt\nK9,2003,Varnish\nDart,2004,Hood\nVan,2005,Door",
    );
    expect(owner.titles).toEqual([["Oil", "Belt"], ["Varnish"], ["Hood"]]);
  });

  test("may name each asset in a heading", async () => {
    const owner = new Owner({ name: "Bess" }, { name: "Teal" });
    await owner.importHistory("Date,Work\nBess,\n2001,Oil\nTeal,\n2003,Varnish", {}, { opened: undefined });
    expect(owner.titles).toEqual([["Oil"], ["Varnish"]]);
  });

  test.each([
    ["the collection", [{ name: "Bess" }, { name: "Bess" }], "Bess,2001,Oil"],
    ["the sheet", [{ name: "Bess" }], "Bess,2001,Oil\nBess (2),2002,Belt"],
  ])("preselects neither, with two of one name in %s", async (_, assets, rows) => {
    const owner = new Owner(...assets);
    const text = `Asset,Date,Work\n${rows}`;
    const { questions, ops } = await owner.importHistory(text);
    expect([ops, questions.filter(({ assumed }) => assumed)]).toEqual([[], []]);
    await owner.importHistory(text, { [questions[0].id]: owner.collection.at(-1).asset.id });
    expect(owner.titles.at(-1)).toEqual(["Oil"]);
  });
});
