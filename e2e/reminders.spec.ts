import { expect, test } from "./support/app";
import { seedAsset } from "./support/samples";

const policy = { insurer: "Heritage Mutual", policyNo: "HM-2291", insuranceExpiry: "2027-03-01" };

async function maintenanceOf(app, name) {
  await app.tab("Collection");
  await app.open(name);
  await app.tab("Maintenance");
}

test("a year: lay up a boat, renew a shared policy, sign off an annual, undo a tap, and do one job on two phones", async ({
  app,
  newPhone,
  owner,
}) => {
  await seedAsset(owner, { type: "boat", name: "Miss Adeline", ...policy });
  await seedAsset(owner, { name: "Mustang", ...policy, policyNo: "hm 2291" });
  await seedAsset(owner, { type: "airplane", name: "Piper Cub" });
  await app.signIn(owner);

  await maintenanceOf(app, "Miss Adeline");
  await app.tap("Lay up");
  await app.save({ "Laid up until": "05/01/2027" });
  await expect(app.job("Run engine")).toContainText("Laid up · due May 1");
  await app.open("Run engine");
  await app.sees("Reminds May 1");
  await app.tap("Back");
  await expect(app.job("Check bilge and pump")).toContainText("Feb 5 ·");
  await app.tap("Back");

  await app.travelTo("2027-02-08");
  await maintenanceOf(app, "Piper Cub");
  await app.tap("Mark done", app.job("Annual inspection"));
  await app.tap("Add details");
  await app.save({
    Cost: "1850",
    "Done by": "Field Aero",
    Hours: "2140.6",
    Note: "Compressions good",
  });
  await expect(app.job("Annual inspection")).toContainText("Feb 29, 2028");
  await app.sees("2,140.6 h");

  await app.tap("Mark done", app.job("Fly for an hour"));
  await expect(app.job("Fly for an hour")).toContainText("Mar 10");
  await app.tap("Undo");
  await expect(app.job("Fly for an hour")).toContainText("Feb 5 · 3 days overdue");
  await app.tap("Back");

  await app.travelTo("2027-02-25");
  await app.tab("Due");
  await app.button("Renewed").first().click();
  await expect(app.field("New expiry")).toHaveValue("03/01/2028");
  await expect(app.dialog.getByRole("checkbox", { checked: true })).toHaveCount(2);
  await app.save();
  await expect
    .poll(async () => (await owner.live("asset")).map(({ fields }) => fields.insuranceExpiry).filter(Boolean))
    .toEqual(["2028-03-01", "2028-03-01"]);
  expect((await owner.live("entry")).filter(({ fields }) => fields.renewal === "insurance")).toHaveLength(2);

  const second = await newPhone();
  await second.signIn(owner);
  for (const phone of [app, second]) {
    await phone.travelTo("2027-05-01");
    await maintenanceOf(phone, "Miss Adeline");
    await expect(phone.job("Run engine")).toContainText("May 1 · today");
    await phone.setOffline(true);
    await phone.tap("Mark done", phone.job("Run engine"));
  }
  for (const phone of [app, second]) await phone.setOffline(false);
  await expect
    .poll(
      async () => (await owner.live("entry")).filter(({ fields }) => fields.title === "Run engine").length,
    )
    .toBe(2);

  await app.travelTo("2028-01-06");
  await app.open("Run engine");
  await expect(app.button(/^May 1, 2027/)).toHaveCount(1);
  await app.sees("May 31, 2027 · 7 months overdue");
});

test("Due has a badge and a critical filter, and marks several jobs done together", async ({
  app,
  owner,
}) => {
  for (const name of ["Mustang", "Roadster"]) await seedAsset(owner, { name }, { today: "2026-12-01" });
  await app.signIn(owner);
  await app.role("tab", "Due, 2").click();
  await expect(app.job("Check for damp")).toHaveCount(2);
  await app.tap("Search");
  await app.role("checkbox", "Critical").click();
  await expect(app.job("Check for damp")).toHaveCount(0);
  await app.tap("Select");
  for (const name of [/Mustang/, /Roadster/]) await app.role("checkbox", name).click();
  await app.tap("Mark 2 chores done");
  await app.seesDue(0);
  await app.tap("Undo");
  await app.seesDue(2);
});

test("schedules, a meter, postponing, skipping and correcting an entry all move the date", async ({
  app,
  owner,
}) => {
  await seedAsset(owner, { name: "Mustang" });
  await app.signIn(owner);
  await maintenanceOf(app, "Mustang");
  await app.open("Add the mileage");
  await app.save({ Mileage: "81,200" });
  await app.tap("Add");
  await app.fill({ Title: "Oil", Every: "365" });
  await app.tap("More options");
  await app.fill({ "Meter interval": "3000", "Days of notice": "61" });
  await app.tap("Save");
  await app.sees("Days of notice: must be at most 60");
  await app.fill({ "Days of notice": "" });
  await app.sees("Yearly or 3,000 mi. Next due on Jan 6, 2028, with a reminder on Dec 7, 2027 at 9:00 AM.");
  await app.save();
  await expect(app.job("Oil")).toContainText("Jan 6, 2028 or 84,200 mi");
  await app.open("Mileage");
  await app.fill({ Mileage: "84201" });
  await app.tap("Save");
  await app.tap("It is right");
  await expect(app.job("Oil")).toContainText("84,200 mi · 1 mi overdue");

  await app.open("Start and run");
  await app.tap("Postpone");
  await app.save();
  await app.sees("Feb 12 ·", "postponed", "Not logged yet");
  await app.tap("Skip this time");
  await app.sees("Mar 14 ·", "· skipped", "Not logged yet");
  await app.tap("Mark done");
  await app.open("Jan 6, 2027");
  await app.tap("Delete", app.dialog);
  await app.tap("Delete", app.role("dialog", "Delete this entry?"));
  await app.sees("Mar 14 ·", "Not logged yet");
  await app.tap("Back");

  await app.open("Check for damp");
  await app.tap("Done earlier, or with details");
  await app.save({ Date: "12/01/2026" });
  await app.sees("Mar 1 ·");
  await app.open("Dec 1, 2026");
  await app.save({ Date: "11/01/2026" });
  await app.sees("Jan 30 ·");
});

test("first dates and the owner's own standard list", async ({ app, newPhone, owner }) => {
  await app.signIn(owner);
  await app.addAsset("Other", { Name: "Pump" });
  await app.tab("Maintenance");
  await app.tap(/estimates?\s*When/);
  await app.role("radio", "On a date", app.job("Inspect")).click();
  await app.role("radio", "Does not apply", app.job("Review valuation")).click();
  await app.save({ "Last done": "11/01/2026" });
  await expect(app.job("Inspect")).toContainText("Jan 30 · every 90 days");
  await expect(app.job("Review valuation")).toHaveCount(0);
  await app.sees("1 date is an estimate");

  await app.tap("Add");
  await app.save({ Title: "Oil the wicks", Every: "14" });
  await app.open("Oil the wicks");
  await app.tap("Add to my list for other assets");
  await expect.poll(async () => (await owner.live("listItem")).length).toBe(1);

  const second = await newPhone();
  await second.signIn(owner);
  await second.tab("Settings");
  await second.open("Standard lists");
  await second.pick("Other assets");
  await second.open("Inspect");
  await second.save({ Every: "45" });
  await second.tap("Only new assets");
  await second.tap("Back");
  await second.tab("Collection");
  await second.addAsset("Other", { Name: "Lathe" });
  await second.tab("Maintenance");
  await expect(second.job("Oil the wicks")).toContainText("Jan 20");
  await expect(second.job("Inspect")).toContainText("every 45 days");

  await second.tab("Info");
  await second.tap("Edit");
  await second.choose("Type", "Bicycle");
  await second.tap("Save");
  await second.tap("Add them");
  await second.tab("Maintenance");
  await expect(second.button("Mark done")).toHaveCount(4 + 7);

  await second.goto("/standard-lists?type=other");
  await second.tap("Reset this list");
  await second.tap("Reset");
  await second.tap("Only new assets");
  await second.sees("Every 90 days");
  await second.lacks("Oil the wicks");
});
