import { addEntry } from "../core/logbook/entryChanges";
import { addMeter } from "../core/meters/meterChanges";
import { assetOps, contextOn, newId } from "../core/testing/builders";
import { expect, test, TODAY } from "./support/app";
import { recordNotifications } from "./support/inPage";

const readOn = (assetId, date, readings) =>
  addEntry(contextOn(date), assetId, { type: "reading", date, readings });

/** Its oil is changed every 3,000 miles, counted from its one reading. */
function carOps(value, name = "Mustang") {
  const oil = { title: "Oil", schedule: { kind: "days", every: 365, meter: 3000, meterUnit: "mi" } };
  const ops = assetOps({ name }, { templates: [oil], today: "2026-07-01" });
  return [...ops, readOn(ops[0].id, "2026-07-01", [{ value, unit: "mi" }])];
}

async function openMaintenance(app, owner, ops) {
  await owner.seed([ops]);
  await app.signIn(owner);
  await app.open(ops[0].fields.name);
  await app.tab("Maintenance");
  return ops[0].id;
}

/** `card` is how the card of meters begins. */
async function addNamedMeter(app, card, values) {
  await app.open(card);
  await app.open("Add a named meter");
  await app.save(values);
}

async function addEvery100Hours(app, title, meterName) {
  await app.tap("Add");
  await app.choose("Repeats by", "Only the meter");
  await app.pick(meterName);
  await app.fill({ Title: title, "Meter interval": "100" });
  await app.save();
}

async function submit(app, values, button = "Save") {
  await app.fill(values);
  await app.tap(button);
}

test("a boat's two engines each have oil every 100 hours, and one invoice services both", async ({
  app,
  owner,
}) => {
  await openMaintenance(app, owner, assetOps({ type: "boat", name: "Loon" }));
  await addNamedMeter(app, "Add the hours", { Name: "Port engine", "Serial number": "MCL-4471" });
  await addNamedMeter(app, "Port engine", { Name: "Starboard engine" });
  await app.open("Port engine");
  await app.fill({ "Port engine": "1175", "Starboard engine": "1180" });
  await app.save();
  await addEvery100Hours(app, "Change oil, port", "Port engine");
  await addEvery100Hours(app, "Change oil, starboard", "Starboard engine");

  await app.travelTo("2027-08-01");
  await app.open("Port engine");
  await app.save({ "Port engine": "1270.4", "Starboard engine": "1265" });
  await expect(app.job("Change oil, port")).toContainText("in 4.6 h");
  await expect(app.job("Change oil, starboard")).toContainText("about September");

  await app.tap("Log work");
  for (const side of ["port", "starboard"])
    await app.role("checkbox", new RegExp(`^Change oil, ${side}`)).click();
  await app.fill({ Cost: "640", "Port engine": "1271", "Starboard engine": "1265.5" });
  await app.save();
  await expect(app.job("Change oil, port")).toContainText("At 1,371.0 h");
  await expect(app.job("Change oil, starboard")).toContainText("At 1,365.5 h");
  await app.tap("Logbook");
  await app.sees("Port engine 1,271.0 h · Starboard engine 1,265.5 h");
  const bills = async () => (await owner.live("entry")).filter(({ fields }) => fields.amount);
  await expect.poll(bills).toMatchObject([{ fields: { readings: [{ value: 1271 }, { value: 1265.5 }] } }]);
});

test("an airplane has tach and Hobbs time, and a 100-hour check with no date", async ({ app, owner }) => {
  await app.page.addInitScript(recordNotifications);
  await openMaintenance(app, owner, assetOps({ type: "airplane", name: "Cub" }));
  await app.open("Add the hours");
  await app.save({ Hours: "2841.3" });
  await app.open("Hours");
  await app.tap("Edit this meter");
  await app.save({ Name: "Tach" });
  await addNamedMeter(app, "Tach", { Name: "Hobbs" });
  await addEvery100Hours(app, "100-hour check", "Tach");
  await expect(app.job("100-hour check")).toContainText("At 2,941.3 h · in 100.0 h");
  await app.open("100-hour check");
  await app.sees("Reminds Apr 6");
  await app.tap("Back");
  await app.tap("Back");

  await app.travelTo("2027-04-06", "12:58");
  await app.tab("Due");
  await app.seesDue(1);
  await app.sees("Read the meter for 100-hour check");
  await expect(app.button("All done")).toHaveCount(0);
  await app.page.clock.runFor("03:00");
  await expect
    .poll(() => app.page.evaluate(() => window.notified))
    .toEqual(["Cub: 100-hour check, read the meter"]);

  await app.tap("Add reading");
  await submit(app, { Tach: "412.6" });
  await app.sees("Tach: why is it lower?");
  await app.tap("It was a slip");
  await app.save({ Tach: "2896.3", Hobbs: "412.6" });
  await expect(app.job("100-hour check")).toContainText("about June");
  await app.seesDue(0);

  await app.travelTo("2027-06-10");
  await app.tap("Add reading");
  await app.save({ Tach: "2942.3", Hobbs: "466" });
  await app.sees("1.0 h overdue");
  await app.tap("All done");
  await app.sees("100-hour check done. Next at 3,042.3 h");
});

test("a lower reading is a slip, or the meter went round, and then jobs count the true total", async ({
  app,
  owner,
}) => {
  await openMaintenance(app, owner, carOps(98_500));
  await app.open("Mileage");
  await submit(app, { Mileage: "210" });
  await app.sees("It read 98,500 mi on Jul 1, 2026, and then 210 mi on Jan 6, 2027.");
  await app.tap("It was a slip");
  await expect(app.field("Mileage")).toHaveValue("210");

  await submit(app, { Mileage: "2100" });
  await app.tap("It went round");
  await app.sees("2,100 mi", "102,100 mi in all");
  await expect(app.job("Oil")).toContainText("101,500 mi · 600 mi overdue");
});

test("a replaced meter keeps its true total, and the dossier says when it was replaced", async ({
  app,
  owner,
}) => {
  const id = await openMaintenance(app, owner, carOps(60_000));
  await app.open("Mileage");
  await submit(app, { Mileage: "13,000" });
  await app.tap("It was replaced");
  await submit(app, { "The old one ended at": "6,100", "The new one began at": "12,400" });
  await app.sees("must be at least 60,000");
  await app.save({ "The old one ended at": "61,000", "Replaced on": "10/01/2026" });
  await app.sees("13,000 mi", "61,600 mi in all");

  await app.goto(`/asset/${id}/dossier`);
  const dossier = app.page.frameLocator("iframe[title=Preview]").locator("body");
  await expect(dossier).toContainText("13,000 mi (61,600 mi in all)");
  await expect(dossier).toContainText("Oct 1, 2026: replaced at 61,000 mi by one showing 12,400 mi");
});

test("changing the unit converts every figure, or only relabels it", async ({ app, owner }) => {
  await openMaintenance(app, owner, carOps(87_400));
  const chooseUnit = async (card, unit, values = {}) => {
    await app.open(card);
    await app.tap("Edit this meter");
    await app.pick(unit);
    await submit(app, values);
  };
  await chooseUnit("Mileage", "Kilometers", { Name: "Odometer" });
  await app.sees("What does 87,400 mi become?");
  await app.tap("Convert it: 140,657 km");
  await expect(app.job("Oil")).toContainText("4,828 km");
  await expect.poll(() => owner.live("meter")).toMatchObject([{ fields: { name: "Odometer", unit: "km" } }]);

  await chooseUnit("Odometer", "Miles");
  await app.tap("Convert it: 87,400 mi");
  await expect(app.job("Oil")).toContainText("3,000 mi");
  await chooseUnit("Odometer", "Kilometers");
  await app.tap("It was labelled wrongly: 87,400 km");
  await expect(app.job("Oil")).toContainText("or 90,400 km");
});

test("a job marked done without a reading says about, until the meter is read that day", async ({
  app,
  owner,
}) => {
  await openMaintenance(app, owner, carOps(84_300));
  await app.tap("Mark done");
  await app.fill({ Mileage: "87" });
  await app.tap("Skip");
  await expect(app.job("Oil")).toContainText("Jan 6, 2028 or about 87,300 mi · in 12 months · done today");
  await app.open("Mileage");
  await app.save({ Mileage: "87,400" });
  await expect(app.job("Oil")).toContainText("Jan 6, 2028 or 90,400 mi · in 12 months · done today");
});

test("marking many jobs done asks for each meter once, and can be closed or skipped", async ({
  app,
  owner,
}) => {
  const [id, port, starboard] = [newId(), newId(), newId()];
  const monthly = (title, meterId) => ({ title, schedule: { kind: "days", every: 30, meter: 100, meterId } });
  const templates = [
    monthly("Oil, port", port),
    monthly("Belts, port", port),
    monthly("Oil, starboard", starboard),
  ];
  const boat = [
    ...assetOps({ type: "boat", name: "Loon" }, { id, templates, today: TODAY }),
    addMeter(id, port, { name: "Port", unit: "h" }),
    addMeter(id, starboard, { name: "Starboard", unit: "h" }),
  ];
  await owner.seed([boat, carOps(84_300)]);
  await app.signIn(owner);
  await app.travelTo("2027-07-01");
  await app.tab("Due");

  await app.tap("All done here");
  await app.tap("Skip");
  await app.seesDue(0);
  await app.tap("Undo");
  await app.seesDue(4);

  for (const button of ["Select", "Select all", "Mark 4 chores done"]) await app.tap(button);
  await app.tap("Close", app.dialog);
  await app.tap("Mark 4 chores done");
  await expect(app.dialog.getByRole("textbox")).toHaveCount(3);
  await submit(app, { "Loon · Port": "1270.4", "Mustang · Mileage": "87400" }, "Mark done");
  await app.seesDue(0);
  for (const title of ["Oil, port", "Belts, port"])
    await expect(app.job(title)).toContainText("or 1,370.4 h");
  await expect(app.job("Oil")).toContainText("or 90,400 mi");
});

test("a meter's name is refused if another has it, in whatever case", async ({ app, owner }) => {
  await openMaintenance(app, owner, assetOps({ type: "airplane", name: "Cub" }));
  await addNamedMeter(app, "Add the hours", { Name: "Tach" });
  await app.open("Tach");
  await app.open("Add a named meter");
  await submit(app, { Name: "tach" });
  await app.sees("is that of another meter");
  await app.save({ Name: "Hobbs" });
  await expect.poll(() => owner.live("meter")).toHaveLength(2);
});

test("deleting the reading at which a meter went round says what goes with it", async ({ app, owner }) => {
  const ops = carOps(98_500);
  const wentRound = readOn(ops[0].id, TODAY, [{ value: 2100, unit: "mi", wentRound: true }]);
  await openMaintenance(app, owner, [...ops, wentRound]);
  await app.tap("Logbook");
  await app.tap(/2,100 mi/);
  await app.tap("Delete", app.dialog);
  await app.sees("It also records that the meter went round or was replaced");
});
