import { inAsset } from "../core/records/ops";
import { opOf } from "../core/testing/projects";
import { PDF } from "../server/testing/sampleFiles";
import { expect, test } from "./support/app";
import { fileOf, seedAsset } from "./support/samples";

const storedCertificates = (owner) =>
  expect.poll(async () => (await owner.live("certificate")).map(({ fields }) => fields));

async function seedMot(owner) {
  const assetId = await seedAsset(owner, { name: "Drophead" });
  const fields = { name: "MOT", issuer: "Hill Garage", number: "4471", expiry: "2027-01-30", termMonths: 24 };
  await owner.seed([[opOf("certificate", inAsset(assetId), fields)]]);
  return assetId;
}

test("a German car is offered its HU with the usual term, and has no certificate until it is saved", async ({
  newPhone,
  owner,
}) => {
  const app = await newPhone({ locale: "de-DE" });
  await app.signIn(owner);
  await app.addAsset("Car", { Name: "Pagode" });
  await app.open("Add a certificate");
  await storedCertificates(owner).toEqual([]);
  await app.page.waitForTimeout(600);
  await app.tap("HU");
  await expect(app.field("Term in months")).toHaveValue("24");
  await app.tap("Attach a photo or PDF");
  await app.chooseFile("Choose a PDF or file", fileOf("Bericht.pdf", PDF));
  await app.sees("Bericht.pdf");
  await app.save({ Expiry: "31.01.2027", "Issued by": "TÜV Süd", Number: "0041" });
  await storedCertificates(owner).toEqual([
    { name: "HU", expiry: "2027-01-31", termMonths: 24, issuer: "TÜV Süd", number: "0041" },
  ]);
  await app.sees("Bericht.pdf");
  await app.text("Tell its story").scrollIntoViewIfNeeded();

  await app.open("HU");
  await app.tap("Delete", app.dialog);
  await app.sees("This also deletes 1 paper.");
  await app.tap("Delete", app.role("dialog", "Delete this certificate?"));
  await app.lacks("Bericht.pdf");
  await app.tap("Undo");
  await app.sees("TÜV Süd", "Bericht.pdf");
});

test("a certificate is renewed from Due for its term, and the renewal is corrected and taken back", async ({
  app,
  owner,
}) => {
  const assetId = await seedMot(owner);
  await app.signIn(owner);
  await app.tab("Due");
  await app.tap("Renewed");
  await expect(app.field("New expiry")).toHaveValue("01/30/2029");
  await app.tap("Change issuer or number");
  await app.save({ Number: "5582" });
  await storedCertificates(owner).toMatchObject([
    { expiry: "2029-01-30", number: "5582", issuer: "Hill Garage" },
  ]);

  await app.goto(`/asset/${assetId}/logbook`);
  await app.sees("MOT renewed");
  await app.goto(`/asset/${assetId}/maintenance`);
  await app.open("MOT");
  await app.open("Jan 6, 2027");
  await app.save({ "New expiry": "01/30/2028" });
  await storedCertificates(owner).toMatchObject([{ expiry: "2028-01-30" }]);
  await app.open("Jan 6, 2027");
  await app.tap("Delete", app.dialog);
  await app.tap("Delete", app.role("dialog", "Delete this entry?"));
  await app.tap("Back to Jan 30, 2027");
  await app.sees("in 24 days");
  await app.tap("Not renewing");
  await storedCertificates(owner).toMatchObject([{ expiry: "2027-01-30", notRenewed: "2027-01-30" }]);
});

test("a certificate is found by search, and its number is in the dossier once that is switched on", async ({
  app,
  owner,
}) => {
  await seedMot(owner);
  await seedAsset(owner, { name: "Saloon" });
  await app.signIn(owner);
  await app.sees("Saloon");
  await app.role("searchbox", "Search").fill("hill garage");
  await app.lacks("Saloon");
  await app.open("Drophead");
  await app.open("Dossier");
  const page = app.page.frameLocator("iframe").locator("body");
  await expect(page).toContainText("until Jan 30, 2027");
  await expect(page).not.toContainText("4471");
  await app.open("Contents");
  await app.role("checkbox", "Title and certificate numbers").click();
  await expect(page).toContainText("Hill Garage · 4471 · until Jan 30, 2027");
});
