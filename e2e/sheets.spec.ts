import { strFromU8, unzipSync } from "fflate";
import iconv from "iconv-lite";
import { readFileSync } from "node:fs";
import writeXlsxFile from "write-excel-file/node";
import { Client } from "../server/testing/client";
import { expect, test } from "./support/app";
import { fileOf, seedAsset } from "./support/samples";

const ENCODING = "If letters look wrong, choose another encoding";
const SHEET = [
  "Unsere Fahrzeuge;;;;;",
  "NAME;Year;Make;Value;Insurance expires;Garage",
  "Brezel;1952;Volkswagen;48.000,00 €;02/03/2027;Scheune",
  "Ente;19x9;Citroën;;;",
  "Göttin;1966;Citroën;1 950,50 €;04/05/2027;Halle",
].join("\r\n");

test("a spreadsheet is previewed, asked about, held to the plan, and imported only once", async ({
  app,
  server,
}) => {
  const owner = await Client.verified(server);
  const file = fileOf("fleet.csv", iconv.encode(SHEET, "win1252"));
  await app.signIn(owner);
  await app.tap("Import a spreadsheet");
  await app.chooseFile("Choose a file", fileOf("scan.pdf", Buffer.from("%PDF-1.4\nwords")));
  await app.sees("That file is not CSV, TSV or xlsx.");
  await app.chooseFile("Choose a file", file);
  await app.sees("Line 4, column Year", "“19x9” is not a number", "Your plan has no room for 2 of these.");
  await app.choose(ENCODING, "Western (Mac)");
  await app.sees("“48.000,00 Ä” is not a number");
  await app.choose(ENCODING, "Western (Windows)");
  await expect(app.button("Answer the questions first")).toBeDisabled();
  await app.pick("The day");
  await app.pick("Car");
  await app.open("Line 4, column Year");
  await app.role("checkbox", "Leave this row out").click();
  await app.tap("Done");
  await app.sees("You left it out.", "Your plan has no room for 1 of these.");
  await app.tap("See plans");
  await app.tap("Choose Professional");
  await app.sees("Your plan has changed.");
  await app.tap("Back");
  await app.tap(/^Columns/);
  await app.choose("Column Garage", "Archive notes");
  expect(await owner.live("asset")).toEqual([]);
  await app.tap("Import 2 assets");

  await app.sees("Total value €49,950.50");
  await app.open("Göttin");
  await app.sees("1966 Citroën", "May 4, 2027", "Halle");
  await app.tab("Maintenance");
  await app.sees("Insurance renewal", "Refresh fuel");
  await app.goto("/import");
  await app.chooseFile("Choose a file", file);
  await app.pick("The day");
  await app.pick("Car");
  await app.sees("Already in your collection", "Fills in: Kept at.");
  await app.pick("Leave as it is");
  await expect(app.button("Import 1 asset")).toBeEnabled();
  await expect.poll(async () => (await owner.live("asset")).length).toBe(2);
});

test("history comes in from a large workbook with no signal, and everything goes out in a zip", async ({
  app,
  owner,
}) => {
  const assetId = await seedAsset(owner, { name: "Roadster" });
  const rows = Array.from({ length: 3000 }, (_, index) => ["5/19/2026", `Job ${index}`, 64.2, 81200 + index]);
  const workbook = await writeXlsxFile([["Date", "Description", "Cost ($)", "Odometer"], ...rows]).toBuffer();
  await app.signIn(owner);
  await app.sees("Roadster");

  await app.goto(`/asset/${assetId}/logbook`);
  await app.loadsEverything();
  await app.setOffline(true);
  await app.tap("Add entry");
  await app.tap("Import service history");
  await app.chooseFile("Choose a file", fileOf("log.xlsx", workbook));
  await app.sees("May 19, 2026 · 81,200 mi · $64.20");
  await app.tap("Import 3,000 entries");
  await app.sees("3,000 entries imported.");

  await app.setOffline(false);
  await app.goto("/settings");
  await app.tap(/^Export everything/);
  // The import is still being synced.
  const download = app.page.waitForEvent("download", { timeout: 60_000 });
  await app.tap("Export");
  const zip = unzipSync(readFileSync(await (await download).path()));
  expect(JSON.parse(strFromU8(zip["json/entry.json"]))).toHaveLength(3000);
  expect(strFromU8(zip["csv/entry.csv"])).toContain(
    "Roadster,service,2026-05-19,2027-01-06,Job 7,,64.20,USD",
  );
  await app.sees("Everything was exported.");
});

test("imports and documents wait until a new phone has fetched every record", async ({ app, owner }) => {
  const id = await seedAsset(owner, { name: "Roadster" });
  await app.rememberSession(owner);
  await app.page.route("**/api/sync/pull", async (route) => {
    if (route.request().postDataJSON().revisions.account) return route.abort();
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), more: true } });
  });
  await app.goto("/");
  await app.sees("Roadster");
  for (const path of ["/import", "/insurance-schedule", `/asset/${id}/dossier`, `/asset/${id}/import`]) {
    await app.goto(path);
    await app.sees("Fetching your collection…");
  }
  await app.page.unroute("**/api/sync/pull");
  await app.sees("Choose a file");
});
