import { Client } from "../server/testing/client";
import { expect, test } from "./support/app";
import { recordNotifications } from "./support/inPage";
import { seedAsset } from "./support/samples";

test("acceptance 3: a new boat lists the boat template with computed due dates, in 6 taps and one typed field", async ({
  app,
  server,
}) => {
  await app.signIn(await Client.verified(server));
  const taps = await app.countTaps();
  await app.tap("Add your first asset");
  await app.choose("Type", "Boat");
  await app.field("Name").click();
  await app.page.keyboard.type("Miss Adeline");
  await app.tap("Save");
  await app.tab("Maintenance");

  const expected = {
    "Check bilge and pump": "Feb 5",
    "Run engine": "Feb 5",
    "Check battery": "Feb 5",
    "Check hull seams and rot": "Jul 5",
    "Refresh fuel": "Jul 5",
    Winterize: "Oct 15",
    ...Object.fromEntries(
      [
        "Varnish and paint",
        "Check anodes",
        "Replace impeller",
        "Change oil",
        "Check flares and extinguishers",
      ].map((title) => [title, "Jan 6, 2028"]),
    ),
  };
  for (const [title, due] of Object.entries(expected))
    await expect(app.job(title)).toContainText(`${due} · estimated`);
  await expect(app.button("Mark done")).toHaveCount(11);
  expect(await taps()).toBe(6);
});

test("acceptance 4: an insurance expiry 10 days ahead makes a critical activity, and a notification is scheduled", async ({
  app,
  owner,
}) => {
  await app.page.addInitScript(recordNotifications);
  await app.signIn(owner);
  await app.addAsset("Other", { Name: "Stationary engine", "Insurance expiry": "01/16/2027" });
  await app.tab("Maintenance");
  const renewal = app.job("Insurance renewal");
  await expect(app.role("img", "Critical", renewal)).toBeVisible();
  await expect(renewal).toContainText("Jan 16 · in 10 days");
  await app.open("Insurance renewal");
  await app.sees("Reminds Jan 7");
  await app.tap("Back");

  await app.tap("Back");
  await app.tab("Settings");
  await app.open("Reminders");
  await app.sees("Jan 7, 2027 · 9:00 AM", "Jan 16, 2027 · 9:00 AM");
  await app.page.clock.setSystemTime(new Date("2027-01-07T14:00Z"));
  await expect
    .poll(() => app.page.evaluate(() => window.notified))
    .toEqual(["Stationary engine: Insurance renewal, in 9 days"]);
  await app.page.evaluate(() => window.lastNotification.onclick());
  await expect(app.button("Not renewing")).toBeVisible();
});

test("acceptance 5: Mark done on a 90-day activity moves its due date to today + 90", async ({
  app,
  owner,
}) => {
  await seedAsset(owner, { name: "Roadster" }, { today: "2026-09-01" });
  await app.signIn(owner);
  await app.open("Roadster");
  await app.tab("Maintenance");
  await expect(app.job("Check for damp")).toContainText(
    "Nov 30, 2026 · 37 days overdue · estimated · every 90 days",
  );
  await app.tap("Mark done", app.job("Check for damp"));
  await expect(app.job("Check for damp")).toContainText("Apr 6 · done today");
  await app.sees("Done. Next on Apr 6");
});

test("a whole record, marked done with no network, is found from a second phone", async ({
  app,
  newPhone,
  owner,
}) => {
  const record = {
    Name: "Miss Adeline",
    Make: "Chris-Craft",
    Model: "Runabout",
    Year: "1938",
    "Hull number": "048213",
    Valuation: "64000",
    "Valuation date": "09/12/2026",
    "Title or official number": "00481920",
    "Registration number": "MC 4410 AB",
    "Registration expiry": "03/31/2027",
    Insurer: "Lakeside Marine",
    "Policy number": "LM-0077",
    "Insurance expiry": "04/15/2027",
    History: "Rebottomed in 2009",
    "Awards and accreditation": "Best in class, 2019",
    "Archive notes": "Plans are in the loft",
  };
  await app.signIn(owner);
  await app.tap("Add your first asset");
  await app.choose("Type", "Boat");
  await app.unfold();
  await app.pick("1 Concours");
  await app.save(record);
  await app.setOffline(true);
  await app.tab("Maintenance");
  await app.tap("Mark done", app.job("Run engine"));
  await app.sees(/Offline · \d changes? waiting to sync/);
  await app.setOffline(false);
  await expect.poll(async () => (await owner.live("entry")).length).toBe(2);

  const second = await newPhone({ timezoneId: "Pacific/Honolulu" });
  await second.signIn(owner);
  await second.open("Miss Adeline");
  await second.sees("1938 Chris-Craft Runabout", "1 Concours", "$64,000");
  await second.tab("Maintenance");
  await expect(second.job("Run engine")).toContainText("done today");
  await second.tab("Info");
  await second.tap("Edit");
  for (const [name, value] of Object.entries(record)) await expect(second.field(name)).toHaveValue(value);
});

test("bad input is named beside its field, and leaving a half-filled form asks first", async ({
  app,
  owner,
}) => {
  await app.signIn(owner);
  await app.tap("Add");
  await app.unfold();
  await app.fill({
    Year: "1849",
    Valuation: "12.345",
    "Insurance expiry": "02/30/2027",
    Premium: "-5",
    History: "Two owners",
  });
  await app.fill({ Name: "" });
  await app.tap("Save");
  await app.sees(
    "Type: is required",
    "Name: is required",
    "Year: must be at least 1850",
    "Valuation: must have at most 2 decimals",
    "Insurance expiry: is not a real date",
    "Premium: must not be negative",
  );
  await app.fill({ Year: "2029" });
  await app.sees("Year: must be at most 2028");
  await app.tap("Back");
  await app.tap("Keep editing");
  await expect(app.field("History")).toHaveValue("Two owners");
  await app.page.goBack();
  await app.tap("Discard");
  await expect(app.button("Add your first asset")).toBeVisible();
});

test("dates and money are typed in the locale's own way", async ({ newPhone, owner }) => {
  const app = await newPhone({ locale: "de-DE", timezoneId: "Europe/Berlin" });
  await app.signIn(owner);
  await app.tap("Add");
  await app.unfold();
  await expect(app.field("Insurance expiry")).toHaveAttribute("placeholder", "DD.MM.YYYY");
  await app.field("Insurance expiry").pressSequentially("05042027");
  await app.choose("Type", "Car");
  await app.choose("Currency", "EUR");
  await app.save({ Name: "Göttin", Valuation: "572,69" });
  await expect
    .poll(async () => (await owner.live("entry"))[0]?.fields.amount)
    .toEqual({ hundredths: 57269, currency: "EUR" });
  expect((await owner.live("asset"))[0].fields.insuranceExpiry).toBe("2027-04-05");
});

test("a denied permission shows the banner", async ({ app, owner }) => {
  await app.page.addInitScript(() => Object.defineProperty(Notification, "permission", { value: "denied" }));
  await seedAsset(owner, { name: "Roadster" });
  await app.signIn(owner);
  await app.open("Roadster");
  await app.tab("Maintenance");
  await app.sees("reminders will not arrive");
  await app.open("Check for damp");
  await app.sees("No reminder, since notifications are off");
});

test("when two phones edit one text, the older words wait under Not saved", async ({
  app,
  newPhone,
  owner,
}) => {
  await seedAsset(owner, { name: "Roadster", history: "One owner" });
  const second = await newPhone();
  for (const phone of [app, second]) {
    await phone.signIn(owner);
    await phone.open("Roadster");
    await phone.tap("One owner");
    await phone.setOffline(true);
  }
  await app.save({ History: "Found in a barn" });
  await app.page.waitForTimeout(2500);
  await second.save({ History: "Raced at Sebring" });
  await second.setOffline(false);
  await expect.poll(async () => (await owner.live("asset"))[0].fields.history).toBe("Raced at Sebring");
  await app.setOffline(false);
  await app.tap("1 change was not saved");
  await app.sees("Found in a barn");
  await app.tap("Add them back");
  await expect
    .poll(async () => (await owner.live("asset"))[0].fields.history)
    .toBe("Raced at Sebring\n\nFound in a barn");
});
