import sharp from "sharp";
import { everyKind, opOf } from "../core/testing/projects";
import { inAsset } from "../core/records/ops";
import { usd } from "../core/testing/builders";
import { jpeg, PDF } from "../server/testing/sampleFiles";
import { expect, test } from "./support/app";
import { fileOf, seedAsset } from "./support/samples";

async function scans(count) {
  const bytes = await jpeg(60, 80).toBuffer();
  return Array.from({ length: count }, (_, index) => fileOf(`scan-${index + 1}.jpg`, bytes));
}

/** Opens an asset's Papers, and adds these files. */
async function withFiles(app, owner, files) {
  const id = await seedAsset(owner, { name: "Alvis" });
  await app.signIn(owner);
  await app.open("Alvis");
  await app.open("Papers");
  await app.chooseFile("Choose files", files);
  await app.sees(`${files.length} to file`);
  return id;
}

const pagesOn = async (owner) =>
  Object.fromEntries((await owner.live("attachment")).map(({ fields }) => [fields.name, fields]));

test("200 files are safe offline in 3 taps from the collection, and filing one takes 2", async ({
  app,
  owner,
}) => {
  test.slow();
  await seedAsset(owner, { name: "Alvis" });
  await app.signIn(owner);
  await app.loadsEverything();
  await app.sees("Alvis");
  await app.setOffline(true);
  const taps = await app.countTaps();
  await app.open("Alvis");
  await app.open("Papers");
  await app.chooseFile("Choose files", (await scans(200)).reverse());
  await expect(app.text("200 to file")).toBeVisible({ timeout: 180_000 });
  expect(await taps()).toBe(3);

  await app.tap("File");
  await app.sees("scan-1.jpg");
  const before = await taps();
  await app.fill({ Title: "Works letter", Date: "1965" });
  await app.pick("Letter");
  await app.tap("Save and next");
  await app.sees("199 to file", "scan-2.jpg");
  expect((await taps()) - before).toBe(2);

  await app.setOffline(false);
  await app.page.reload();
  await app.sees("199 to file");
  const uploaded = async () =>
    (await owner.live("attachment")).filter(({ fields }) => fields.storageKey).length;
  await expect.poll(uploaded, { timeout: 120_000 }).toBe(200);
});

test("filing joins pages, turns a cost into an entry, and takes back a slip", async ({
  app,
  owner,
  newPhone,
}) => {
  const id = await withFiles(app, owner, await scans(4));
  await app.tap("File");
  await app.fill({ Title: "Engine rebuild", Cost: "4200" });
  await app.tap("Save and next");
  await app.sees("Check the fields");
  await app.fill({ Date: "5/22/2019" });
  await app.tap("Save and next");
  for (const page of [2, 3]) await app.open(`Same as the last: page ${page}`);
  await app.sees("1 to file");
  await app.tap("Undo the last");
  await app.sees("2 to file", "scan-3.jpg");
  await app.fill({ Title: "Copy of the bill", Date: "2019", Cost: "4200" });
  await app.tap("Save and next");
  await app.tap("Yes, this is its paper");
  await app.sees("1 to file");
  await app.tap("Skip");
  await app.sees("You skipped 1 paper");
  await app.tap("Done");

  await app.open("Engine rebuild · May 22 · Invoice · 2 pages · Private");
  await app.tap("Edit");
  await app.save({ Date: "5/22/2018", Cost: "4250" });
  await expect
    .poll(async () => (await owner.live("entry")).map(({ fields }) => fields))
    .toMatchObject([{ type: "service", title: "Engine rebuild", date: "2018-05-22", amount: usd(4250) }]);

  const other = await newPhone();
  await other.signIn(owner);
  await other.goto(`/asset/${id}/logbook`);
  await other.sees("2 papers · May 22, 2018");
  await other.tap(/Engine rebuild/);
  await other.tap("Delete");
  await other.tap("Delete", other.role("dialog", "Delete this entry?"));
  await other.sees("Nothing here yet");
  await other.goto(`/asset/${id}/papers`);
  await other.sees("Engine rebuild", "Copy of the bill", "1 to file");
});

test("a letter's sum is not logged as work unasked, and filed papers are not joined unasked", async ({
  app,
  owner,
}) => {
  await withFiles(app, owner, await scans(2));
  await app.tap("File");
  await app.fill({ Title: "Loan", Date: "3 June 2012", Cost: "20000" });
  await app.pick("Letter");
  await app.tap("Save and next");
  await app.sees("Is “Loan” work that was done?");
  await app.tap("Keep editing");
  await app.fill({ Cost: "" });
  await app.tap("Save and next");
  await app.sees("1 to file");
  await app.save({ Title: "Retrim", Date: "2011", Cost: "1500" });
  await app.tap("Done");

  await app.tap("Select");
  await app.tap("Select all");
  await app.tap("More");
  await app.open("Join as pages");
  await app.sees("These lose their own title and date, and any link to the logbook: Loan.");
  await app.tap("Cancel");
  await app.role("searchbox", "Search").fill("1500");
  await app.sees("Retrim");
  await app.lacks("Loan");
  await expect
    .poll(() => pagesOn(owner))
    .toMatchObject({ "scan-1.jpg": { date: "2012-06-03" }, "scan-2.jpg": { title: "Retrim" } });
  expect(await owner.live("entry")).toHaveLength(1);
});

test("a recent invoice can complete the job that it names", async ({ app, owner }) => {
  await withFiles(app, owner, await scans(1));
  await app.tap("File");
  await app.fill({ Title: "Check for damp", Date: "1/2/2027", Cost: "40" });
  await app.tap("Save");
  await app.tap("Yes, it does");
  await app.sees("Every paper is filed.");
  await expect.poll(async () => (await owner.live("entry"))[0]?.fields.activityIds).toHaveLength(1);
});

test("a paper's pages are turned, rotated, zoomed, moved, shared and separated", async ({ app, owner }) => {
  await withFiles(app, owner, await scans(3));
  await app.tap("Select");
  for (const number of [2, 1, 3]) await app.role("checkbox", `scan-${number}`).click();
  await app.tap("More");
  await app.open("Join as pages");
  await app.open("scan-2 · 3 pages");
  await app.tap("Next");
  await app.sees("Page 2 of 3");
  await app.tap("Rotate");
  await expect.poll(async () => (await pagesOn(owner))["scan-1.jpg"]).toMatchObject({ rotation: 90 });

  await app.tap("Paper menu");
  const download = app.page.waitForEvent("download");
  await app.tap("Share page 2");
  expect(await sharp(await (await download).path()).metadata()).toMatchObject({ width: 80, height: 60 });
  await app.tap("Paper menu");
  await app.tap("Share all pages as a PDF");
  expect((await app.page.locator("#print").getAttribute("srcdoc")).match(/<img/g)).toHaveLength(3);

  await app.tap("Paper menu");
  await app.tap("Move this page earlier");
  await app.sees("Page 1 of 3");
  const widthOfPage = async () => (await app.role("img", "scan-1").first().boundingBox()).width;
  const whole = await widthOfPage();
  await app.page.mouse.dblclick(195, 400);
  await expect.poll(widthOfPage).toBeGreaterThan(whole * 2);

  await app.tap("Paper menu");
  await app.tap("Separate this page");
  await app.sees("Page 1 of 2");
  await app.tap("Back");
  await app.sees("2 to file");
});

test("dropped files are added, and those that cannot be are named", async ({ app, owner }) => {
  await withFiles(app, owner, await scans(1));
  const dataTransfer = await app.page.evaluateHandle(
    (pdf) => {
      const dropped = new DataTransfer();
      dropped.items.add(new File([new Uint8Array(pdf)], "mot.pdf"));
      dropped.items.add(new File(["Name,Year"], "list.jpg"));
      return dropped;
    },
    [...PDF],
  );
  await app.page.dispatchEvent("body", "drop", { dataTransfer });
  await app.sees("1 file was not added", /list\.jpg\s+That file is not a photo/);
  await app.tap("OK");
  await app.sees("2 to file");
  await expect(app.button("mot · PDF")).toBeVisible();
});

test("papers attached anywhere are listed, and only those in view go into the dossier", async ({
  app,
  owner,
}) => {
  const records = everyKind(owner.id);
  const bill = opOf("entry", inAsset(records.asset.id), {
    type: "service",
    title: "New clutch",
    date: "1974-09",
  });
  const page = (name) =>
    opOf("attachment", bill, { ...records.paper.fields, place: "entry", holderId: bill.id, name });
  await owner.seed([[...Object.values(records), bill, page("IMG_402.jpg"), page("IMG_400.jpg")]]);
  await app.signIn(owner);
  await app.goto(`/asset/${records.asset.id}/papers`);
  await app.sees("Moss", "1974", "New clutch", "2 pages", "Undated", "SECRET permit");

  await app.pick("Invoices");
  await app.role("searchbox", "Search").fill("sep 1974");
  await app.sees("The filter hides 1 match.");
  await app.tap("Show all");
  await app.tap("Select");
  await app.tap("Select all");
  await app.tap("Put in dossier");
  const published = async () => Object.values(await pagesOn(owner)).filter(({ isPublic }) => isPublic);
  await expect.poll(published).toMatchObject([{ holderId: bill.id }, { holderId: bill.id }]);
});
