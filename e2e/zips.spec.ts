// Exports, packs and sales, through the screens.
import { strFromU8, unzipSync } from "fflate";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { usd } from "../core/testing/builders";
import { opOf } from "../core/testing/projects";
import { fillWithSamples } from "../demo/sampleCollection";
import { Client } from "../server/testing/client";
import { jpeg, PDF } from "../server/testing/sampleFiles";
import { expect, test, TODAY } from "./support/app";
import { downloadBy } from "./support/files";
import { seedAsset } from "./support/samples";

const zipFile = (buffer) => ({ name: "records.zip", mimeType: "application/zip", buffer });

/** Fills the account with the samples, and gives their boat three papers. */
async function boatAmongSamples(owner) {
  const boat = (await fillWithSamples(owner, TODAY)).find(({ fields }) => fields.name === "Sample runabout");
  const paper = (fields) => opOf("attachment", boat, { place: "filed", authorId: owner.id, ...fields });
  const bill = {
    mediaType: "image/jpeg",
    title: "Engine rebuild at Citroën",
    date: "1987-05",
    isPublic: true,
  };
  const first = paper({ ...bill, paperId: crypto.randomUUID() });
  const papers = [
    [first, await jpeg(60, 80).toBuffer()],
    [paper({ ...first.fields, sortOrder: 1 }), await jpeg(61, 80).toBuffer()],
    [paper({ mediaType: "application/pdf", title: "Build sheet", date: "1967", isPublic: true }), PDF],
    [paper({ mediaType: "application/pdf", title: "SECRET loan", date: "1970" }), `${PDF}%SECRET`],
  ];
  await owner.seed([papers.map(([op]) => op)]);
  for (const [{ id }, bytes] of papers) await owner.upload(id, bytes);
  return boat;
}

/** Unpacks the zip and opens its index, with no network. */
async function openUnpacked(newPhone, zip) {
  const folder = test.info().outputPath(crypto.randomUUID());
  for (const [name, bytes] of Object.entries(zip)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), bytes);
  }
  const reader = await newPhone({ offline: true, viewport: { width: 900, height: 1000 } });
  await reader.page.goto(pathToFileURL(path.join(folder, "index.html")).href);
  /** Every picture shows and every link leads to a file. Answers the links' names. */
  const checkPage = async () => {
    const areDrawn = () => [...document.images].map(({ naturalWidth }) => naturalWidth > 0);
    await expect.poll(async () => new Set(await reader.page.evaluate(areDrawn))).toEqual(new Set([true]));
    const hrefs = await reader.page.evaluate(() => [...document.links].map(({ href }) => href));
    const names = hrefs.map((href) => path.relative(folder, fileURLToPath(href)));
    expect(names.filter((name) => !(name in zip))).toEqual([]);
    return names.map((name) => path.basename(name).normalize());
  };
  return { reader, checkPage };
}

test("an export reads with no app, and comes into a new account once", async ({ app, newPhone, owner }) => {
  await boatAmongSamples(owner);
  await app.signIn(owner);
  await app.goto("/export");
  const bytes = await downloadBy(app, "Export");
  await app.sees("Everything was exported.");

  const { reader, checkPage } = await openUnpacked(newPhone, unzipSync(bytes));
  await checkPage();
  await reader.role("link", "Sample runabout").click();
  await reader.sees("Index of papers", "Boat shed");
  expect(await checkPage()).toContain("2 1970 SECRET loan.pdf");

  const newcomer = await Client.verified(owner.server);
  const other = await newPhone();
  await other.signIn(newcomer);
  await other.loadsEverything();
  await other.setOffline(true);
  await other.tap("Import a backup or pack");
  await other.chooseFile("Choose a zip", zipFile(bytes.subarray(0, -100)));
  await other.sees("That file is damaged, was cut short");
  await other.chooseFile("Choose a zip", zipFile(bytes));
  await other.sees("Your plan has no room for 4 of these");
  await other.role("checkbox", "Sample twin").click();
  await other.sees("Your plan has no room for 3 of these");
  await other.tap("Import");
  await other.sees("The zip was imported.", "Sample fastback");
  await expect(other.page.locator("img").first()).toBeVisible();

  await other.setOffline(false);
  const uploaded = async (client) =>
    (await client.live("attachment")).filter(({ fields }) => fields.storageKey);
  await expect.poll(async () => (await uploaded(newcomer)).length).toBe((await uploaded(owner)).length - 1);
  await other.goto("/import-zip");
  await other.chooseFile("Choose a zip", zipFile(bytes));
  await other.sees("You have all of it already.");
  await other.tap("Import");
  await other.sees("The zip was imported.");
  await other.goto("/import-zip");
  await other.chooseFile("Choose a zip", zipFile(bytes));
  await expect(other.button("Nothing to import")).toBeDisabled();
  await expect.poll(async () => (await newcomer.live("asset")).length).toBe(5);
});

test("a sale archives the boat, and its buyer carries on from a pack with nothing private", async ({
  app,
  newPhone,
  owner,
}) => {
  const boat = await boatAmongSamples(owner);
  const secrets = {
    keptAt: "SECRET barn",
    policyNo: "SECRET-1",
    titleNo: "SECRET-2",
    archiveNotes: "SECRET key",
  };
  await owner.seed([[{ ...boat, op: "edit", fields: secrets }]]);
  await app.signIn(owner);
  await app.open("Sample runabout");
  await app.tap(/^Sold/);
  await app.fill({ Buyer: "Sample buyer", Price: "81234" });
  await app.tap("Record the sale");
  await app.tap("Make the pack");
  await app.sees("its photos and 2 papers");
  const bytes = await downloadBy(app, "Make the pack");
  await app.sees("The pack was made.");

  const zip = unzipSync(bytes);
  const everything = Object.entries(zip).map(([name, file]) => name + strFromU8(file, true));
  expect(everything.join()).not.toMatch(/SECRET|81,234|81234\.00|8123400|Sample twin|@example\.com/);
  const { reader, checkPage } = await openUnpacked(newPhone, zip);
  await checkPage();
  await reader.role("link", "Sample runabout").click();
  await reader.sees("Sample buyer");
  await expect(reader.role("row", /Engine rebuild/)).toHaveText(/^2May 1987/);
  expect(await checkPage()).toEqual([
    "1 1967 Build sheet.pdf",
    "2 1987-05 Engine rebuild at Citroën (page 1).jpg",
    "2 1987-05 Engine rebuild at Citroën (page 2).jpg",
  ]);

  await app.pick("For an heir");
  await app.lacks("The pack was made.");
  const forHeir = unzipSync(await downloadBy(app, "Make the pack"));
  expect(strFromU8(forHeir["csv/entry.csv"])).toContain("81234.00");
  expect(Object.keys(forHeir)).toContain("files/Sample runabout/papers/2 1970 SECRET loan.pdf");
  await app.tap("Back");
  await app.sees("Sold to Sample buyer, Jan 6, 2027.");

  const buyer = await newPhone();
  await buyer.signIn(await Client.verified(owner.server));
  await buyer.tap("Import a backup or pack");
  await buyer.chooseFile("Choose a zip", zipFile(bytes));
  await buyer.tap("Import");
  await buyer.open("Sample runabout");
  await buyer.tab("Maintenance");
  await buyer.sees("Replace impeller");
  await buyer.lacks("archived");
});

test("a sold car leaves the total and Due, and the sale can be taken back at once or later", async ({
  app,
  owner,
}) => {
  const valued = (dollars) => ({ valuation: { amount: usd(dollars), date: null } });
  await seedAsset(owner, { name: "Mustang", insuranceExpiry: "2027-01-10" }, valued(50_000));
  await seedAsset(owner, { name: "Spitfire" }, valued(7000));
  const sell = async () => {
    await app.open("Mustang");
    await app.tap(/^Sold/);
    await app.fill({ Date: "01/07/2027" });
    await app.tap("Record the sale");
    await app.sees("Check the fields marked in red.");
    await app.fill({ Date: "01/05/2027" });
    await app.tap("Record the sale");
    await app.tap("Not now");
  };
  const sales = async () => (await owner.live("entry")).filter(({ fields }) => fields.event === "sold");
  await app.signIn(owner);
  await app.sees("$57,000");
  await app.seesDue(1);
  await sell();
  await app.tap("Undo");
  await app.lacks("This asset is archived");
  await app.tap("Back");
  await app.sees("$57,000");

  await sell();
  await app.tap("Back");
  await app.lacks("$57,000");
  await app.seesDue(0);
  await expect.poll(sales).toHaveLength(1);

  await app.goto(`/asset/${(await sales())[0].assetId}/info`);
  await app.tap("Take out of the archive");
  await app.tap("Yes, remove the sale");
  await app.lacks("This asset is archived");
  await expect.poll(sales).toEqual([]);
});

test("a sale written into the logbook asks whether it was the owner's, unless a later owner follows", async ({
  app,
  owner,
}) => {
  const assetId = await seedAsset(owner, { name: "Mustang" });
  await owner.seed([
    [opOf("entry", { assetId, projectId: null }, { type: "history", event: "bought", date: "1999" })],
  ]);
  await app.signIn(owner);
  const logSale = async (date) => {
    await app.goto(`/asset/${assetId}/entry?type=history`);
    await app.pick("Sold");
    await app.fill({ Date: date });
    await app.tap("Save");
  };
  await logSale("03/04/1985");
  await app.sees("Collection");
  await logSale("03/04/2020");
  await app.tap("No, I still have it");
  await app.sees("Mustang");
  await logSale("01/05/2027");
  await app.tap("Yes, archive it");
  await app.tap("Make the pack");
  await app.sees("The next owner can import it");
  await expect.poll(async () => (await owner.live("asset"))[0].fields.archived).toBe(true);
});
