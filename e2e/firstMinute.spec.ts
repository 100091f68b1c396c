import { usd } from "../core/testing/builders";
import { projectOps } from "../core/testing/projects";
import { jpeg } from "../server/testing/sampleFiles";
import { expect, test } from "./support/app";
import { fileOf, seedAsset } from "./support/samples";

test("an asset with a photo and its reminders takes 6 taps, and is named from what it is", async ({
  app,
  owner,
}) => {
  await app.signIn(owner);
  const taps = await app.countTaps();
  await app.tap("Add your first asset");
  await expect(app.page.getByRole("textbox")).toHaveCount(4);
  await app.chooseFile("Choose a photo", fileOf("car.jpg", await jpeg().toBuffer()));
  await expect(app.role("img", "Cover photo")).toBeVisible();
  await app.choose("Type", "Car");
  await app.fill({ Make: "Ford", Model: "Mustang", Year: "1967" });
  await expect(app.field("Name")).toHaveValue("1967 Ford Mustang");
  await app.save();
  await expect(app.button("Cover photo").locator("img")).toBeVisible();
  await app.tab("Maintenance");
  await expect(app.job("Check tire pressures")).toBeVisible();
  expect(await taps()).toBe(6);
  await expect.poll(async () => (await owner.live("attachment"))[0]?.fields.storageKey).toBeTruthy();
});

test("a name that the owner typed stays, and a slip in a folded part opens it", async ({ app, owner }) => {
  await app.signIn(owner);
  await app.tap("Add");
  await app.choose("Type", "Bicycle");
  await expect(app.button("Title and registration")).toHaveCount(0);
  await app.fill({ Make: "Hetchins", Name: "Curly", Year: "1951" });
  await expect(app.field("Name")).toHaveValue("Curly");
  await app.tap("Serial number and place");
  await expect(app.field("Frame number")).toBeVisible();

  await app.tap("Insurance");
  await app.fill({ "Insurance expiry": "2028" });
  await app.tap("Insurance");
  await app.tap("Save");
  await app.sees("needs a day, a month and a year");
  await app.tap("Calendar for Insurance expiry");
  await app.page.locator("input[type=date]").last().fill("2028-03-01");
  await expect(app.field("Insurance expiry")).toHaveValue("03/01/2028");
  await app.save();
  await app.sees("Mar 1, 2028");
  await app.lacks("Title and registration");
});

test("a British browser gets pounds, miles, its date order, its words and A4", async ({
  newPhone,
  owner,
}) => {
  const app = await newPhone({ locale: "en-GB" });
  await app.signIn(owner);
  await app.addAsset("Car", {
    Name: "Alvis",
    Valuation: "45000",
    "Registration document number": "V5 1",
    "Registration expiry": "3/4/2028",
  });
  await app.sees("£45,000", "3 Apr 2028");
  await app.open("Dossier");
  expect(await app.page.locator("iframe[title=Preview]").getAttribute("srcdoc")).toContain(
    "size: 595pt 842pt",
  );
  await app.tap("Back");
  await app.tab("Maintenance");
  await expect(app.job("Check tyre pressures")).toBeVisible();
});

test("the collection is a grid or a list as it was left, with only the filters that filter", async ({
  app,
  owner,
}) => {
  const name = "The long-nosed works racer that ran at Le Mans and was rebuilt twice since";
  await seedAsset(owner, { name: "Fastback", make: "Ford", model: "Mustang" });
  await seedAsset(owner, { name }, { valuation: { amount: usd(1), date: null } });
  await app.signIn(owner);
  await app.sees("Ford Mustang", name);
  await expect(app.role("radio", "All")).toHaveCount(0);
  const isGrid = async () => (await app.button(/^Fastback/).boundingBox()).width < 200;
  expect(await isGrid()).toBe(true);
  await app.tap("Show as a list");
  await app.page.reload();
  expect(await isGrid()).toBe(false);
  await app.addAsset("Boat", { Name: "Loon" });
  await app.tap("Back");
  await expect(app.role("radio", "Boats")).toBeVisible();
});

test("a total in five currencies is whole, and a new budget shows no zeros", async ({ newPhone, owner }) => {
  const ids = [];
  for (const currency of ["USD", "GBP", "EUR", "CHF", "SEK"]) {
    const valuation = { amount: { hundredths: 125_000_000, currency }, date: null };
    ids.push(await seedAsset(owner, { name: currency }, { valuation }));
  }
  const project = projectOps(ids[0]);
  await owner.seed([project]);
  const app = await newPhone({ viewport: { width: 320, height: 670 } });
  await app.signIn(owner);
  await expect(app.text(/^Total value(.*?1,250,000){5}$/)).toBeInViewport({ ratio: 1 });
  await app.goto(`/project/${project[0].id}/budget`);
  await app.sees("Nothing is budgeted or spent yet.", "Set a budget");
  await app.lacks("$0");
});

test("a toast covers no row and no button", async ({ app, owner }) => {
  const id = await seedAsset(owner, { name: "Alvis" });
  await app.signIn(owner);
  await app.goto(`/asset/${id}/maintenance`);
  await app.tap("Mark done");
  const toast = await app.page.getByRole("status").filter({ hasText: "done." }).boundingBox();
  const list = await app.page.locator("[tabindex='0']:has([role=group])").last().boundingBox();
  expect(toast.y).toBeGreaterThanOrEqual(list.y + list.height);
  expect(toast.y + toast.height).toBeLessThanOrEqual((await app.role("tab", /^Info/).boundingBox()).y);
});
