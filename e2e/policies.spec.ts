import { usd } from "../core/testing/builders";
import { PDF } from "../server/testing/sampleFiles";
import { expect, test } from "./support/app";
import { enlargeText, layoutFaults } from "./support/inPage";
import { fileOf, seedAsset } from "./support/samples";

const CARS = ["Alvis", "Bristol", "Cord", "Delage", "Edsel", "Facel", "Gilbern"];
const POLICY = { insurer: "Heritage Mutual", policyNo: "HM-2291", insuranceExpiry: "2027-01-16" };

async function seedCars(owner, fieldsOf = () => ({})) {
  const ids = [];
  for (const name of CARS)
    ids.push(await seedAsset(owner, { name, ...POLICY, agreedValue: usd(40_000), ...fieldsOf(name) }));
  return ids;
}

async function storedCars(owner) {
  const cars = (await owner.live("asset")).map(({ fields }) => fields);
  return cars.sort((a, b) => a.name.localeCompare(b.name));
}

async function openRenewal(app) {
  await app.tab("Due");
  await app.button("Renewed").first().click();
  await expect(app.field("New expiry")).toBeVisible();
}

test("one policy on seven cars is renewed in three taps from the Collection, and nothing else changes", async ({
  app,
  owner,
}) => {
  await seedCars(owner, (name) => name === "Cord" && { policyNo: "hm 2291" });
  const before = await storedCars(owner);
  await app.signIn(owner);
  await app.sees("Alvis");
  await app.page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });
  await openRenewal(app);
  await app.save();
  await app.sees("7 assets renewed until Jan 16, 2028");
  expect(await app.page.evaluate(() => window.taps)).toBe(3);
  await expect
    .poll(() => storedCars(owner))
    .toEqual(before.map((car) => ({ ...car, insuranceExpiry: "2028-01-16" })));
});

test("a renewal changes the insurer, number and figures in large text, and one Undo takes it all back", async ({
  app,
  owner,
}) => {
  await seedCars(owner, () => ({ premium: usd(1400) }));
  const before = await storedCars(owner);
  await app.page.addInitScript(enlargeText);
  await app.signIn(owner);
  await openRenewal(app);
  await app.tap("Attach a photo or PDF");
  await app.chooseFile("Choose a PDF or file", fileOf("schedule.pdf", PDF));
  await app.sees("schedule.pdf");
  await app.tap("Change insurer, number or values");
  await app.fill({
    Cost: "1500",
    Insurer: "Lakeside",
    "Policy number": "L-7",
    Premium: "1500",
    "Agreed value · Cord": "55000",
  });
  expect(await app.page.evaluate(layoutFaults)).toEqual([]);
  await app.role("checkbox", "Alvis").click();
  await app.save();

  const changed = { insurer: "Lakeside", policyNo: "L-7", premium: usd(1500), insuranceExpiry: "2028-01-16" };
  const renewed = before
    .slice(1)
    .map((car) => ({ ...car, ...changed, agreedValue: usd(car.name === "Cord" ? 55_000 : 40_000) }));
  await expect.poll(() => storedCars(owner)).toEqual([before[0], ...renewed]);
  expect((await owner.live("entry")).flatMap(({ fields }) => fields.amount ?? [])).toEqual([usd(1500)]);
  expect(await owner.live("attachment")).toHaveLength(6);

  await app.tap("Undo");
  await expect.poll(() => storedCars(owner)).toEqual(before);
  expect([await owner.live("entry"), await owner.live("attachment")]).toEqual([[], []]);
  await app.button("Renewed").first().click();
  await expect(app.dialog.getByRole("checkbox", { checked: true })).toHaveCount(7);
});

test("the new paper is on every asset, and opens on another phone after the first is deleted for good", async ({
  app,
  newPhone,
  owner,
}) => {
  const [alvis] = await seedCars(owner);
  await app.rememberSession(owner);
  await app.goto("/");
  await app.sees("Alvis");
  await app.goto(`/asset/${alvis}/renew/insurance`);
  await app.tap("Attach a photo or PDF");
  await app.chooseFile("Choose a PDF or file", fileOf("schedule.pdf", PDF));
  await app.sees("schedule.pdf");
  await app.save();
  const assetsWithPaper = async () =>
    new Set(
      (await owner.live("attachment"))
        .filter(({ fields }) => fields.storageKey)
        .map(({ assetId }) => assetId),
    ).size;
  await expect.poll(assetsWithPaper).toBe(7);

  await owner.purge((await owner.live("asset")).find(({ id }) => id === alvis));
  const second = await newPhone();
  await second.signIn(owner);
  await second.open("Cord");
  await second.tap(/^Policy schedule/);
  await second.tap("Paper menu");
  const download = second.page.waitForEvent("download");
  await second.tap("Share");
  expect((await download).suggestedFilename()).toBe("schedule.pdf");
});

test("assets with premiums of their own keep them apart, and a renewal of no asset cannot be saved", async ({
  app,
  owner,
}) => {
  await seedAsset(owner, { name: "Alvis", ...POLICY, premium: usd(700) });
  await seedAsset(owner, { name: "Bristol", ...POLICY, premium: usd(250) });
  await app.signIn(owner);
  await openRenewal(app);
  const toggleBoth = async () => {
    for (const name of ["Alvis", "Bristol"]) await app.role("checkbox", name).click();
  };
  await toggleBoth();
  await app.sees("Check the assets to renew.");
  await expect(app.button("Save")).toBeDisabled();
  await toggleBoth();
  await app.tap("Change insurer, number or values");
  await app.fill({ "Premium · Bristol": "1.300" });
  await app.tap("Change insurer, number or values");
  await app.tap("Save");
  await app.page.waitForTimeout(600);
  await app.tap(/1,300/);
  await expect.poll(() => storedCars(owner)).toMatchObject([{ premium: usd(700) }, { premium: usd(1300) }]);
});

test("choosing an existing policy fills in its insurer, number and expiry", async ({ app, owner }) => {
  await seedCars(owner);
  await app.signIn(owner);
  await app.sees("Alvis");
  await app.tap("Add");
  await app.choose("Type", "Car");
  await app.unfold();
  await app.choose("Existing policy", "Heritage Mutual · HM-2291");
  await expect(app.field("Insurance expiry")).toHaveValue("01/16/2027");
  await app.save({ Name: "Healey" });
  await expect
    .poll(async () => (await storedCars(owner)).at(-1))
    .toMatchObject({ name: "Healey", ...POLICY });
});

test("a renewal that changed the insurer shows the former one, and deleting it brings that back", async ({
  app,
  owner,
}) => {
  const [id] = await seedCars(owner);
  const before = await storedCars(owner);
  await app.signIn(owner);
  await openRenewal(app);
  await app.tap("Change insurer, number or values");
  await app.save({ Insurer: "Lakeside", "Policy number": "L-7" });
  await expect.poll(async () => (await storedCars(owner)).at(-1).insurer).toBe("Lakeside");

  await app.goto(`/asset/${id}/logbook`);
  await app.tap(/Insurance/);
  await app.sees("Until this renewal: Heritage Mutual · HM-2291");
  await app.tap("Delete", app.dialog);
  await app.tap("Delete", app.role("dialog", "Delete this entry?"));
  await app.tap("Back to Jan 16, 2027");
  await app.tap("Put them back too");
  await expect.poll(() => storedCars(owner)).toEqual(before);
});
