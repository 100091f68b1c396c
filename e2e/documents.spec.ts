import { attachmentKind } from "../core/attachments/attachment";
import { addEntry } from "../core/logbook/entryChanges";
import { create, inAsset } from "../core/records/ops";
import { contextOn, newId, usd } from "../core/testing/builders";
import { expect, test } from "./support/app";
import { jpeg } from "../server/testing/sampleFiles";
import { fileOf, seedAsset } from "./support/samples";

const HOSTILE = `<img src=x onerror="document.title='run'">`;
const LONG =
  "The car left the works in the spring and went by rail to its first owner, who kept every receipt. ".repeat(
    30,
  );

/** Prints through the app's own button, and lays out on paper what it handed to the browser. */
async function print(app, info, name) {
  await app.tap("Print or save as PDF");
  const html = await app.page.locator("#print").getAttribute("srcdoc");
  const paper = await app.page.context().newPage();
  await paper.setViewportSize({ width: 672, height: 1000 });
  await paper.setContent(html);
  await paper.pdf({ path: info.outputPath(`${name}.pdf`), format: "A4" });
  await paper.emulateMedia({ media: "print" });
  const clipped = await paper.evaluate(
    () =>
      [...document.querySelectorAll("html, td, th, p, h1")].filter(
        (part) => part.scrollWidth > part.clientWidth + 1,
      ).length,
  );
  expect(clipped).toBe(0);
  const result = {
    html,
    text: await paper.locator("body").innerText(),
    images: await paper.locator("img").count(),
  };
  await paper.close();
  return result;
}

async function addCover(owner, assetId) {
  const id = newId();
  const photo = create(attachmentKind, id, inAsset(assetId), {
    place: "album",
    mediaType: "image/jpeg",
    authorId: owner.id,
  });
  await owner.seed([
    [photo, { op: "edit", id: assetId, kind: "asset", ...inAsset(assetId), fields: { coverPhotoId: id } }],
  ]);
  await owner.upload(id, await jpeg().toBuffer());
}

test("a dossier is made offline, holds only what is switched on, and keeps a name as text", async ({
  app,
  owner,
}, info) => {
  const secrets = {
    titleNo: "00481920",
    policyNo: "HM-2291",
    archiveNotes: "Spare keys under the bench",
    insurer: "Heritage Mutual",
    keptAt: "Quarry Road lock-up",
  };
  const id = await seedAsset(
    owner,
    {
      name: HOSTILE,
      make: "Ford",
      model: "Mustang",
      year: 1967,
      vin: "7R02C154321",
      history: `${LONG}\n\n${"W".repeat(300)}`,
      awards: "Gold certificate",
      ...secrets,
    },
    {
      valuation: { amount: usd(78500), date: "2026-09-12" },
      facts: [{ label: "Stored at", value: "Mill Lane barn" }],
    },
  );
  await owner.seed([
    [
      addEntry(contextOn(), id, {
        type: "history",
        event: "bought",
        date: "1998",
        title: "From the second owner",
        amount: usd(9100),
      }),
      addEntry(contextOn(), id, {
        type: "award",
        date: "2026-08",
        title: "Lakeside Concours",
        awardClass: "Pony cars",
        result: "Best in class",
      }),
      ...Array.from({ length: 24 }, (_, index) =>
        addEntry(contextOn(), id, {
          type: "service",
          date: `${2003 + index}-05-19`,
          title: "Oil and filter",
          note: index % 5 ? "" : LONG.slice(0, 300),
          readings: [{ value: 60_000 + index * 900, unit: "mi" }],
          amount: usd(64.2),
        }),
      ),
    ],
  ]);
  await addCover(owner, id);
  await app.signIn(owner);
  await app.open("<img");
  await expect(app.button("Cover photo").locator("img")).toBeVisible();
  await app.setOffline(true);
  await app.open("Dossier");
  await expect(
    app.page.frameLocator("iframe[title=Preview]").getByRole("heading", { name: HOSTILE }),
  ).toBeVisible();

  const forBuyer = await print(app, info, "dossier");
  expect(forBuyer.images).toBe(1);
  for (const shown of [HOSTILE, "7R02C154321", "Best in class", "From the second owner", "Oil and filter"])
    expect(forBuyer.text).toContain(shown);
  const hidden = [...Object.values(secrets), "78,500", "9,100", "64.20", "Mill Lane barn"];
  for (const secret of hidden) expect(forBuyer.html).not.toContain(secret);

  for (const name of [
    "Cover photo",
    "Your own facts",
    "Prices and valuations",
    "Policy",
    "Title number",
    "Where it is kept",
    "Archive notes",
  ])
    await app.role("checkbox", name).click();
  const whole = await print(app, info, "dossier-whole");
  expect(whole.images).toBe(0);
  for (const secret of hidden) expect(whole.text).toContain(secret);
});

test("amounts in a sheet's spare columns print only with prices on", async ({ app, owner }, info) => {
  const assets = [
    "Name,Type,Purchase price,Engine number,History",
    "Alvis,car,45000,204511,Found in a barn for £950 in 1998",
  ];
  const history = [
    "Work done,Date,Parts cost,Lohn,Oil,Filter,Total",
    'Engine rebuild,3/14/2019,"$4,200.00","Motor 7800\nGetriebe 615,50",20W-50,GFE-121,"$12,000.00"',
  ];
  const choose = (rows) => app.chooseFile("Choose a file", fileOf("sheet.csv", Buffer.from(rows.join("\n"))));
  await app.signIn(owner);
  await app.tap("Import a spreadsheet");
  await choose(assets);
  await app.tap("Import 1 asset");
  await expect.poll(() => owner.live("asset")).toHaveLength(1);
  const [{ id }] = await owner.live("asset");
  await app.goto(`/asset/${id}/import`);
  await choose(history);
  await app.tap("Import 1 entry");
  await app.sees("1 entry imported.");

  await app.goto(`/asset/${id}/dossier`);
  await app.role("checkbox", "Your own facts").click();
  await app.sees("may be prices are left out");
  const amounts = ["45000", "£950", "4,200", "7800", "615,50", "12,000"];
  const forBuyer = await print(app, info, "imported");
  for (const amount of amounts) expect(forBuyer.html).not.toContain(amount);
  for (const shown of ["204511", "Oil: 20W-50", "Filter: GFE-121", "Found in a barn for £[…] in 1998"])
    expect(forBuyer.text).toContain(shown);

  await app.role("checkbox", "Prices and valuations").click();
  await app.lacks("may be prices are left out");
  const whole = await print(app, info, "imported-whole");
  for (const amount of amounts) expect(whole.text).toContain(amount);
});

for (const count of [1, 50]) {
  test(`the insurance schedule of ${count} lists each asset, with totals for each currency`, async ({
    app,
    owner,
  }, info) => {
    for (let index = 0; index < count; index++) {
      const name = [
        HOSTILE,
        "Miss Adeline",
        "The long-nosed works racer that ran at Le Mans and was rebuilt twice since",
      ][index % 3];
      const fields = {
        name,
        make: "Mercedes-Benz",
        model: "300 SL",
        year: 1900 + index,
        vin: `198.040.55007${index}`,
        registrationNo: "MC 4410 AB",
        insurer: "Heritage Mutual",
        policyNo: "HM-2291",
        insuranceExpiry: index % 7 === 6 ? "2026-12-01" : "2027-08-31",
      };
      const id = await seedAsset(owner, fields, {
        valuation: {
          amount: { hundredths: 125_000_050, currency: index % 5 === 4 ? "GBP" : "USD" },
          date: "2026-09-12",
        },
      });
      if (index % 10 === 1) await addCover(owner, id);
    }
    await seedAsset(owner, { name: "Sold long ago", archived: true });
    await app.signIn(owner);
    await app.tab("Settings");
    await app.tap("Insurance schedule");
    const { text, images } = await print(app, info, `schedule-${count}`);
    expect(text.match(/HM-2291/g)).toHaveLength(count);
    expect(text).toContain(HOSTILE);
    expect(text).not.toContain("Sold long ago");
    expect(images).toBe(count === 1 ? 0 : 5);
    expect(text).toMatch(count === 1 ? /USD\s+\$1,250,000.50/ : /USD\s+\$50,000,020\s+GBP\s+£12,500,005/);
  });
}
