import { addEntry } from "../core/logbook/entryChanges";
import { contextOn, usd } from "../core/testing/builders";
import { projectOps } from "../core/testing/projects";
import { expect, test, TODAY } from "./support/app";
import { seedAsset } from "./support/samples";

const money = (amount, currency) => ({ ...usd(amount), currency });

async function seedAppraised(owner, dollars, date, fields = {}) {
  const id = await seedAsset(owner, { name: "Mustang", ...fields });
  const valuation = { type: "valuation", amount: usd(dollars), date, by: "Appraiser" };
  await owner.seed([[addEntry(contextOn(TODAY), id, valuation)]]);
  return id;
}

/** Polls the fields of the server's records of one kind, in the order that they were made. */
const stored = (owner, kind) =>
  expect.poll(async () =>
    (await owner.live(kind)).sort((a, b) => (a.created < b.created ? -1 : 1)).map(({ fields }) => fields),
  );

/** Key by key, as a mask meets it. */
async function type(app, name, keys) {
  await app.field(name).clear();
  await app.field(name).pressSequentially(keys);
}

async function answer(app, question, choice) {
  await app.sees(question);
  await app.tap(choice, app.dialog);
}

test("an edited valuation is new or a correction, as its owner says", async ({ app, owner }) => {
  const id = await seedAppraised(owner, 785_000, "2019");
  await app.signIn(owner);
  await app.goto(`/asset/${id}/info`);
  await app.tap("Edit");
  await type(app, "Valuation", "78500");
  await expect(app.field("Valuation date")).toHaveValue("2019");
  await app.tap("Save");
  await answer(app, /keeps \$785,000 \(2019 · Appraiser\).*adds \$78,500 \(Jan 6, 2027\)/, "Keep editing");
  await app.tap("Back");
  await answer(app, "Discard what you typed?", "Keep editing");
  await app.tap("Save");
  await app.sees("A new valuation, or a correction?");
  await app.page.goBack();
  await answer(app, "Discard what you typed?", "Keep editing");
  await app.tap("Save");
  await answer(app, "with $78,500 (2019 · Appraiser)", "Correct the last one");

  await app.tap("Edit");
  await type(app, "Valuation date", "6/1/27");
  await app.tap("Save");
  await app.sees("Valuation date: must not be in the future");
  await type(app, "Valuation date", "6/1/19");
  await app.tap("Save");
  await answer(app, "with $78,500 (Jun 1, 2019 · Appraiser)", "Correct the last one");

  await app.tap("Edit");
  await app.choose("Currency", "EUR");
  await app.tap("Save");
  await answer(app, "adds €78,500 (Jan 6, 2027)", "Add a new valuation");

  await app.tap("Edit");
  await app.fill({ Valuation: "9000", "Valuation date": "2012" });
  await app.tap("Save");
  await answer(app, "adds €9,000 (2012). That will not be the current value", "Add a new valuation");
  await app.sees("Valuation · Jan 6, 2027", "€78,500");
  const written = { type: "valuation", writtenOn: TODAY };
  await stored(owner, "entry").toEqual([
    { ...written, amount: usd(78_500), date: "2019-06-01", by: "Appraiser" },
    { ...written, amount: money(78_500, "EUR"), date: TODAY },
    { ...written, amount: money(9000, "EUR"), date: "2012" },
  ]);
});

test("a slip that is taken back writes nothing, however the valuation is dated", async ({ app, owner }) => {
  const shownAs = { "": null, "2019": "2019", "03/2010": "2010-03", "01/07/2027": "2027-01-07" };
  const ids = {};
  for (const [text, date] of Object.entries(shownAs)) ids[text] = await seedAppraised(owner, 50_000, date);
  const before = await owner.live("entry");
  await app.signIn(owner);
  for (const [text, id] of Object.entries(ids)) {
    await app.goto(`/asset/${id}/edit`);
    await app.field("Valuation").press("5");
    await app.field("Valuation").press("Backspace");
    const exactness = app.role("radiogroup", "How exactly it is known").getByRole("radio", { checked: true });
    const atFirst = await exactness.innerText();
    await app.pick("Year only");
    await app.pick(atFirst);
    await expect(app.field("Valuation date")).toHaveValue(text);
    await app.save({ Make: "Ford" });
  }
  await stored(owner, "asset").toEqual(Array(4).fill({ type: "car", name: "Mustang", make: "Ford" }));
  expect(await owner.live("entry")).toEqual(before);
});

test("currency pickers follow the one chosen, unless they were chosen or stored", async ({ app, owner }) => {
  await app.signIn(owner);
  await app.tap("Add");
  await app.choose("Type", "Car");
  await app.unfold();
  await app.choose("Currency", "EUR");
  await app.choose("Currency", "GBP");
  await expect(app.role("combobox", "Paid in")).toContainText("GBP");
  await app.save({ Name: "E-Type", Valuation: "90000", "Agreed value": "95000" });

  await app.tap("Edit");
  await app.choose("Currency", "CHF");
  await expect(app.role("combobox", "Paid in")).toContainText("CHF");
  await expect(app.role("combobox", "Agreed in")).toContainText("GBP");
  await app.choose("Paid in", "EUR");
  await app.choose("Currency", "GBP");
  await app.save({ Premium: "700" });
  await stored(owner, "asset").toMatchObject([
    { agreedValue: money(95_000, "GBP"), premium: money(700, "EUR") },
  ]);
  await stored(owner, "entry").toMatchObject([{ amount: money(90_000, "GBP"), date: TODAY }]);
});

for (const [locale, typed, thousands, decimals] of [
  ["en-US", "45.000", "45,000", "45.00"],
  ["de-DE", "45,000", "45.000", "45,00"],
]) {
  test(`${typed} as money is asked about in ${locale}`, async ({ newPhone, owner }) => {
    const id = await seedAsset(owner, { name: "Mustang" });
    const [project] = projectOps(id, {}, []);
    await owner.seed([[project]]);
    const app = await newPhone({ locale });
    await app.signIn(owner);
    await app.goto(`/asset/${id}/edit`);
    await app.fill({ Valuation: typed, "Agreed value": thousands, Premium: typed });
    await app.tap("Save");
    await answer(app, "Valuation: which did you mean?", thousands);
    await answer(app, "Premium: which did you mean?", decimals);
    await stored(owner, "entry").toMatchObject([{ amount: { hundredths: 4_500_000 } }]);
    await stored(owner, "asset").toMatchObject([
      { agreedValue: { hundredths: 4_500_000 }, premium: { hundredths: 4500 } },
    ]);

    await app.goto(`/project/${project.id}/component`);
    await app.fill({ Name: "Engine", Budgeted: typed });
    await app.field("Budgeted").press("Enter");
    await answer(app, "Budgeted: which did you mean?", thousands);
    await stored(owner, "component").toMatchObject([{ budgeted: 4_500_000 }]);
  });
}

test("a far-off expiry is asked about once, wherever it is typed", async ({ app, owner }) => {
  const id = await seedAsset(owner, { name: "Mustang" });
  await app.signIn(owner);
  await app.goto(`/asset/${id}/info`);
  await app.tap("Edit");
  await app.fill({ "Registration expiry": "12/31/2099", "Insurance expiry": "06/30/2072" });
  await app.tap("Save");
  await answer(app, "Dec 31, 2099 is over 30 years from now.", "Keep it");
  await answer(app, "Jun 30, 2072 is over 30 years from now.", "Correct it");
  await expect(app.field("Insurance expiry")).toBeFocused();
  await type(app, "Insurance expiry", "03/2028");
  await app.tap("Save");
  await app.sees("Insurance expiry: needs a day, a month and a year");
  await type(app, "Insurance expiry", "6/30/27");
  await app.sees("Jun 30, 2027");
  await app.save();
  await app.tap("Edit");
  await app.save({ Make: "Ford" });
  await stored(owner, "asset").toMatchObject([
    { make: "Ford", registrationExpiry: "2099-12-31", insuranceExpiry: "2027-06-30" },
  ]);

  await app.goto(`/asset/${id}/renew/insurance`);
  await app.fill({ "New expiry": "06/30/2208" });
  await app.tap("Save");
  await answer(app, "Jun 30, 2208 is over 30 years from now.", "Correct it");
  await app.save({ "New expiry": "6/30/28" });
  await app.goto(`/asset/${id}/expiry/registration`);
  await app.fill({ "Registration expiry": "6/30/75" });
  await app.tap("Save");
  await answer(app, "Jun 30, 1975 is over 30 years ago.", "Keep it");
  await stored(owner, "asset").toMatchObject([
    { registrationExpiry: "1975-06-30", insuranceExpiry: "2028-06-30" },
  ]);
});

test("a past event takes a year, a month or a short year, and is asked about if too early", async ({
  app,
  owner,
}) => {
  const id = await seedAsset(owner, { name: "Mustang", year: 1965 });
  await app.signIn(owner);
  const readings = [
    ["1965", "1965", "1965"],
    ["2012", "2012", "2012"],
    ["03/2010", "March 2010", "2010-03"],
    ["5/1/65", "May 1, 1965", "1965-05-01"],
  ];
  for (const [keys, hint] of readings) {
    await app.goto(`/asset/${id}/entry?type=history`);
    await type(app, "Date", keys);
    await expect(app.field("Date")).toHaveValue(keys);
    await expect(app.dialog.getByText(hint)).toBeVisible();
    await app.save();
  }
  await app.goto(`/asset/${id}/entry?type=history`);
  await type(app, "Date", "5/1/56");
  await app.tap("Save");
  await answer(app, "May 1, 1956 is before this asset was built, in 1965.", "Correct it");
  await type(app, "Date", "1964");
  await app.tap("Save");
  await answer(app, "1964 is before this asset was built", "Keep it");
  await stored(owner, "entry").toMatchObject([...readings.map(([, , date]) => ({ date })), { date: "1964" }]);
});

test("an asset is not rated until its owner rates it, and a deleted rating is gone", async ({
  app,
  owner,
}) => {
  await app.signIn(owner);
  await app.addAsset("Car", { Name: "Mustang" });
  await app.sees("Not rated");
  for (const rating of ["3 Good", "1 Concours"]) {
    await app.tap("Edit");
    await app.pick(rating);
    await app.save();
    await app.sees(rating);
  }
  for (const [deleted, left] of [
    ["1 Concours", "3 Good"],
    ["3 Good", "Not rated"],
  ]) {
    await app.open("Logbook");
    await app.tap(new RegExp(`Condition ${deleted}`));
    await app.tap("Delete");
    await answer(app, "Delete this entry?", "Delete");
    await app.lacks(`Condition ${deleted}`);
    await app.tap("Back");
    await app.sees(new RegExp(`^${left}$`));
  }
});
