import { attachmentKind } from "../core/attachments/attachment";
import { addEntry } from "../core/logbook/entryChanges";
import { create, inAsset } from "../core/records/ops";
import { contextOn, newId, usd } from "../core/testing/builders";
import { fillWithSamples } from "../demo/sampleCollection";
import { expect, test, TODAY } from "./support/app";
import { jpeg } from "../server/testing/sampleFiles";
import { fileOf, seedAsset } from "./support/samples";

const HOSTILE = `<img src=x onerror="document.title='run'">`;
const LONG =
  "The car left the works in the spring and went by rail to its first owner, who kept every receipt. ".repeat(
    30,
  );

/** Prints through the app's own button, and lays out on paper what it handed to the browser. */
async function print(app, info, name) {
  await app.page.evaluate(() => document.getElementById("print")?.remove());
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

async function alsoShow(app, ...sections) {
  await app.open("Contents");
  for (const name of sections) await app.role("checkbox", name).click();
  await app.tap("Done");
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
  await expect(app.page.frameLocator("iframe[title=Preview]").getByText(HOSTILE)).toBeVisible();

  const forBuyer = await print(app, info, "dossier");
  expect(forBuyer.images).toBe(1);
  for (const shown of [HOSTILE, "7R02C154321", "Best in class", "From the second owner", "Oil and filter"])
    expect(forBuyer.text).toContain(shown);
  const hidden = [...Object.values(secrets), "78,500", "9,100", "64.20", "Mill Lane barn"];
  for (const secret of hidden) expect(forBuyer.html).not.toContain(secret);

  await alsoShow(
    app,
    "Private facts",
    "Prices and valuations",
    "Policy",
    "Title and certificate numbers",
    "Where it is kept",
    "Other notes",
  );
  await app.open("Photos");
  await app.tap("Choose none");
  await app.tap("Done");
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
  await alsoShow(app, "Private facts", "Logbook notes");
  await app.sees("Left out: figures that may be prices");
  const amounts = ["45000", "£950", "4,200", "7800", "615,50", "12,000"];
  const forBuyer = await print(app, info, "imported");
  for (const amount of amounts) expect(forBuyer.html).not.toContain(amount);
  for (const shown of ["204511", "Oil: 20W-50", "Filter: GFE-121", "Found in a barn for £[…] in 1998"])
    expect(forBuyer.text).toContain(shown);

  await alsoShow(app, "Prices and valuations");
  await app.lacks("may be prices");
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

test("each reader's dossier has its evidence, and a fact or a paper is private on its own", async ({
  app,
  owner,
}, info) => {
  const [car] = await fillWithSamples(owner, TODAY);
  await app.signIn(owner);
  await app.goto(`/asset/${car.id}/info`);
  for (const [label, value] of [
    ["Transmission number", "GB-5521"],
    ["Alarm code", "4471"],
  ]) {
    await app.tap("Add a fact");
    await app.save({ Label: label, Value: value });
  }
  await app.open("Dossier");
  await app.sees("2 private facts, 3 private papers");

  const buyer = await print(app, info, "buyer");
  expect(buyer.images).toBe(5);
  for (const shown of [
    "GB-5521",
    "SAMPLE-289-1107",
    "Sample second owner",
    "310 hours",
    "Before · As found",
    "State inspection",
  ])
    expect(buyer.text).toContain(shown);
  expect(buyer.text).toMatch(/Start and run to temperature\s+14 times/);
  const [, number] = /Sample Engines\s+Paper (\d+)/.exec(buyer.text);
  expect(buyer.text).toMatch(
    new RegExp(`\\n${number}\\s+May 22, 2019\\s+Engine rebuild\\s+Invoice · 3 pages`),
  );
  for (const secret of [
    "4471",
    "bench vice",
    "New floats and jets",
    "Certificate of title",
    "scan-1",
    "9,400",
    "SM-2291",
    "North barn",
  ])
    expect(buyer.text).not.toContain(secret);

  await app.pick("For an insurer");
  expect((await print(app, info, "insurer")).text).toMatch(/Valued at \$78,500[^]*\$9,400/);
  await app.pick("For a judge");
  const judge = await print(app, info, "judge");
  expect(judge.text).toContain("First in class");
  expect(judge.text).not.toMatch(/\$|Sample Engines/);
});

test("a schedule for one policy is headed with its owner, and totals the agreed values", async ({
  app,
  owner,
}, info) => {
  const policy = {
    insurer: "Heritage Mutual",
    policyNo: "HM-1",
    agreedValue: usd(50_000),
    keptAt: "Quarry Road",
  };
  const ids = [];
  for (const name of ["Alvis", "Bristol", "Cord"]) ids.push(await seedAsset(owner, { name, ...policy }));
  await seedAsset(owner, { name: "Loon", ...policy, policyNo: "HM-2" });
  await owner.seed([
    [
      addEntry(contextOn(), ids[0], {
        type: "valuation",
        date: "2026-09-12",
        amount: usd(48_000),
        by: "County Valuers",
      }),
      addEntry(contextOn(), ids[0], {
        type: "reading",
        date: "2026-10-01",
        readings: [{ value: 81_200, unit: "mi" }],
      }),
    ],
  ]);
  for (let count = 0; count < 7; count++) await addCover(owner, ids[0]);
  await app.signIn(owner);
  await app.goto("/insurance-schedule");
  await app.pick("Heritage Mutual · HM-1");
  await app.open("Add your name");
  await app.save({ "Your name": "The Trustees", "Your address": "1 Mill Lane" });

  const plain = await print(app, info, "policy");
  expect(plain.text).toMatch(
    /The Trustees\s+1 Mill Lane[^]*81,200 mi[^]*County Valuers\s+Sep 12, 2026[^]*AGREED VALUES\s+USD\s+\$150,000/,
  );
  expect(plain.html).not.toMatch(/Loon|Quarry Road/);

  await app.open("The Trustees");
  await app.save({ "Your address": "" });
  for (const name of ["Where each is kept", "Six photos of each"]) await app.role("checkbox", name).click();
  const full = await print(app, info, "policy-with-photos");
  expect(full.text).toContain("Quarry Road");
  expect(full.text).not.toContain("Mill Lane");
  expect(full.text.match(/Added \w+ \d+, \d{4}/g)).toHaveLength(6);
});
