import { strFromU8, unzipSync } from "fflate";
import { projectOps } from "../core/testing/projects";
import { jpeg } from "../server/testing/sampleFiles";
import { expect, test } from "./support/app";
import { downloadBy } from "./support/files";
import { fileOf, seedAsset } from "./support/samples";

async function addInvoice(app, project, vendorChoice, values) {
  await app.open(project);
  await app.tab("Parts");
  await app.pick("Invoices");
  await app.tap("Add an invoice");
  await app.role("combobox", "Vendor").click();
  await app.role("searchbox", "Search").fill("Moss");
  await app.tap(vendorChoice);
  await app.choose("Component", "Engine");
  await app.tap("Attach a photo or PDF");
  await app.chooseFile("Choose from library", fileOf("bill.jpg", await jpeg().toBuffer()));
  await app.sees("bill.jpg");
  await app.save(values);
  await app.tap("Back");
}

test("an invoice for a car that was deleted for good can be read, shared and exported, and takes no other work", async ({
  app,
  owner,
}) => {
  const carId = await seedAsset(owner, { name: "Mustang" });
  const boatId = await seedAsset(owner, { name: "Miss Adeline", type: "boat" });
  await owner.seed([projectOps(carId, { name: "Rebuild" }), projectOps(boatId, { name: "Refit" })]);
  await app.signIn(owner);
  await app.tab("Projects");
  await app.sees("Refit");
  await app.loadsEverything();
  await app.setOffline(true);
  await addInvoice(app, "Rebuild", "Create “Moss”", { Number: "A-17", Amount: "250", Tax: "21.59" });
  await addInvoice(app, "Refit", "Moss", { Number: "A-18", Amount: "40" });
  await owner.purge({ id: carId, kind: "asset", assetId: carId, projectId: null });
  await app.setOffline(false);
  await expect
    .poll(() => owner.live("attachment"))
    .toMatchObject([{ assetId: boatId, fields: { storageKey: expect.any(String) } }]);

  await app.goto("/");
  await app.tap("1 change was not saved");
  await app.sees("Mustang", "1 paper, 1 invoice", "deleted for good", "Rebuild · Invoice");
  await app.sees("Vendor: Moss", "Tax: $21.59", "Component: Engine", "Amount: $250");
  await expect(app.button("Retry")).toHaveCount(0);
  await app.tap(/^Invoice.*bill\.jpg/);
  await expect(app.role("img", "Invoice")).toBeVisible();
  await app.tap("Paper menu");
  const shared = await downloadBy(app, "Share");

  await app.goto("/export");
  const zip = unzipSync(await downloadBy(app, "Export"));
  await app.sees("Everything was exported.");
  expect(Buffer.from(zip["not-saved/files/Mustang/Rebuild/invoice bill.jpg"])).toEqual(shared);
  expect(strFromU8(zip["not-saved/changes.txt"])).toMatch(/^Mustang\n.*Tax: \$21\.59.*Amount: \$250/s);

  await app.goto("/not-saved");
  await app.tap("Discard");
  await app.sees("It holds 1 paper, 1 invoice.");
  await app.tap("Discard", app.dialog);
  await app.sees("Nothing has been refused");
});

test("an asset's refused photos are one card, which opens to show them all", async ({ app, owner }) => {
  const id = await seedAsset(owner, { name: "Mustang" });
  await app.signIn(owner);
  await app.open("Mustang");
  await app.tab("Photos");
  await app.loadsEverything();
  await app.setOffline(true);
  await app.tap("Add photos");
  const bytes = await jpeg().toBuffer();
  await app.chooseFile(
    "Choose from library",
    [..."abcde"].map((name) => fileOf(`${name}.jpg`, bytes)),
  );
  await app.sees("5 photos · 5 pending");
  await owner.purge({ id, kind: "asset", assetId: id, projectId: null });
  await app.setOffline(false);

  await app.goto("/not-saved");
  await app.sees("Mustang", "5 photos");
  await expect(app.button("Discard")).toHaveCount(1);
  await app.lacks("Pending");
  await app.tap("Show 2 more");
  await expect(app.button(/^Photo.*\.jpg/)).toHaveCount(5);
});

test("an export says when it could not sync first", async ({ app, owner }) => {
  await seedAsset(owner, { name: "Mustang" });
  await app.signIn(owner);
  await app.sees("Mustang");
  await app.page.route("**/api/sync/pull", (route) => route.abort());
  await seedAsset(owner, { name: "Roadster" });
  await app.goto("/export");
  const exportedAssets = async () =>
    JSON.parse(strFromU8(unzipSync(await downloadBy(app, "Export"))["json/asset.json"]));
  expect(await exportedAssets()).toHaveLength(1);
  await app.sees("could not finish syncing before this export", "The server cannot be reached");
  await app.lacks("Everything was exported.");

  await app.page.unroute("**/api/sync/pull");
  expect(await exportedAssets()).toHaveLength(2);
  await app.sees("Everything was exported.");
});
