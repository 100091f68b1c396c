// Things done twice, late, and by mistake.
import { expect, test } from "./support/app";
import { seedAsset } from "./support/samples";

async function openMaintenance(app, owner, name) {
  await app.signIn(owner);
  await app.open(name);
  await app.tab("Maintenance");
}

async function deleteOpenEntry(app) {
  await app.tap("Delete", app.dialog);
  await app.tap("Delete", app.role("dialog", "Delete this entry?"));
}

test("two phones log one job on one day: both bills are kept, totalled and corrected apart", async ({
  app,
  newPhone,
  owner,
}) => {
  await seedAsset(owner, { name: "Mustang" });
  const second = await newPhone();
  for (const [phone, cost] of [
    [app, "80"],
    [second, "95"],
  ]) {
    await openMaintenance(phone, owner, "Mustang");
    await phone.open("Check for damp");
    await phone.tap("Done earlier, or with details");
    await phone.setOffline(true);
    await phone.save({ Cost: cost });
  }
  const costs = async () => (await owner.live("entry")).map(({ fields }) => fields.amount.hundredths).sort();
  await second.setOffline(false);
  await expect.poll(costs).toEqual([9500]);
  await app.setOffline(false);
  await app.sees("$80", "$95");
  await app.tap(/\$80/);
  await app.save({ Cost: "85" });
  await expect.poll(costs).toEqual([8500, 9500]);
  await app.tap("Back");
  await app.tab("Info");
  await app.sees("2 entries · upkeep $180");
  await app.open("Dossier");
  await expect(app.page.frameLocator("iframe").getByText("Check for damp")).toHaveCount(2);
});

test("Log work offers the likely jobs first, completes those that are ticked, and asks about one that is not", async ({
  app,
  owner,
}) => {
  await app.signIn(owner);
  await app.addAsset("Airplane", { Name: "Piper Cub" });
  await app.tab("Maintenance");
  await app.tap("Log work");
  await app.fill({ "Work done": "Annual inspection", Date: "06/15/2026", Cost: "2400" });
  await expect(app.dialog.getByRole("checkbox").first()).toHaveAccessibleName("Annual inspection");
  await app.role("checkbox", "Annual inspection").click();
  await app.tap("Show all 8 jobs");
  await app.role("checkbox", "Change oil").click();
  await app.save();
  await expect(app.job("Annual inspection")).toContainText("Jun 30 · every 12 months");
  await expect(app.job("Change oil")).toContainText("Oct 13, 2026");

  await app.tap("Log work");
  await app.fill({ "Work done": "refresh fuel" });
  await app.tap("Save");
  await app.tap("Yes, it does");
  await expect(app.job("Refresh fuel")).toContainText("done today");
  await app.tab("Info");
  await app.sees("2 entries · upkeep $2,400");
});

test("a date that the form filled in gives way to older work, and one that was typed is asked about", async ({
  app,
  owner,
}) => {
  await seedAsset(owner, { name: "Mustang" });
  await openMaintenance(app, owner, "Mustang");
  for (const [title, typed] of [
    ["Grease", {}],
    ["Coolant", { "Due date": "03/01/2027" }],
  ]) {
    await app.tap("Add");
    await app.save({ Title: title, ...typed, Every: "365" });
  }
  await app.open("Grease");
  await app.tap("Done earlier, or with details");
  await app.save({ Date: "06/01/2025" });
  await app.sees("Jun 1, 2026 · 7 months overdue");
  await app.tap("Back");

  await app.open("Coolant");
  await app.tap("Done earlier, or with details");
  await app.fill({ Date: "06/01/2025" });
  await app.tap("Save");
  await app.sees("You set it for Mar 1, 2027. Counted from this work, it is due on Jun 1, 2026.");
  await app.tap("Keep Mar 1, 2027");
  await app.sees("Mar 1 · in 54 days");
  await app.open("Go back to its usual date");
  await app.sees("Jun 1, 2026 · 7 months overdue");
});

test("a postponed job leaves the badge until its day, and notice follows a shortened interval", async ({
  app,
  owner,
}) => {
  await seedAsset(owner, { type: "airplane", name: "Piper Cub" }, { today: "2026-12-01" });
  await app.signIn(owner);
  await app.role("tab", "Due, 1").click();
  await app.open("Piper Cub");
  await expect(app.job("Fly for an hour")).toContainText("estimated");
  await app.open("Fly for an hour");
  await app.tap("Postpone");
  await app.save();
  await app.sees("Jan 13 · in 7 days", "postponed · Reminds Jan 13");
  await app.tap("Postpone");
  await app.fill({ "New due date": "01/10/2027" });
  await app.tap("Save");
  await app.sees("New due date: must be later");
  await app.save({ "New due date": "01/14/2027" });
  await app.tap("Back");

  await app.open("Annual inspection");
  await app.tap("Edit");
  await app.choose("Repeats by", "Days");
  await app.save({ Every: "21" });
  await app.tap("Mark done");
  await app.sees("Piper Cub: Annual inspection done. Next on Jan 27", "Reminds Jan 22");
  await app.tap("Back");
  await app.seesDue(0);
});

test("a yearly job keeps its day when postponed and renamed, and its toast is right in a lay-up", async ({
  app,
  owner,
}) => {
  await seedAsset(owner, { name: "Mustang", laidUpUntil: "2027-11-01" });
  await openMaintenance(app, owner, "Mustang");
  await app.tap("Add");
  await app.choose("Repeats by", "Same date each year");
  await app.tap("More options");
  await app.role("checkbox", "Pauses in a lay-up").click();
  await app.save({ Title: "Spring run", "Due date": "03/31/2027" });
  await app.open("Spring run");
  await app.tap("Postpone");
  await app.save();
  await app.tap("Edit");
  await app.save({ Title: "Club run" });
  await app.sees("Every year on Mar 31 · postponed");
  await app.tap("Mark done");
  await app.sees("Mustang: Club run done. Next on Mar 31, 2028", "due Mar 31, 2028");
  await app.tap("Mark done");
  await app.sees("Club run was already done today, and is logged again.");
});

test("a lapsed renewal proposes a day to come, leaves out what is not renewing, and can be taken back", async ({
  app,
  owner,
}) => {
  const policy = { policyNo: "HM-2291", insuranceExpiry: "2024-03-31" };
  await seedAsset(owner, { name: "Mustang", ...policy });
  await seedAsset(owner, { name: "Roadster", ...policy, insuranceNotRenewed: "2024-03-31" });
  await openMaintenance(app, owner, "Mustang");
  await app.open("Insurance renewal");
  await app.tap("Renewed");
  await expect(app.field("New expiry")).toHaveValue("03/31/2027");
  await expect(app.role("checkbox", "Roadster")).not.toBeChecked();
  await app.save();
  await app.open("Jan 6, 2027");
  await deleteOpenEntry(app);
  await app.tap("Back to Mar 31, 2024");
  await app.sees("Mar 31, 2024 · 33 months overdue");
});

test("a shared policy's mistaken renewal is corrected, and taken back, for every asset on it", async ({
  app,
  owner,
}) => {
  for (const name of ["Mustang", "Roadster"])
    await seedAsset(owner, { name, policyNo: "HM-1", insuranceExpiry: "2027-01-20" });
  const expiries = async () => (await owner.live("asset")).map(({ fields }) => fields.insuranceExpiry);
  await openMaintenance(app, owner, "Mustang");
  await app.open("Insurance renewal");
  await app.tap("Renewed");
  await app.save({ "New expiry": "01/20/2038" });
  await app.open("Jan 6, 2027");
  await app.fill({ "New expiry": "01/20/2028" });
  await app.tap("Save");
  await app.sees("Also renewed until Jan 20, 2038: Roadster.");
  await app.tap("Correct them too");
  await expect.poll(expiries).toEqual(["2028-01-20", "2028-01-20"]);

  await app.open("Jan 6, 2027");
  await deleteOpenEntry(app);
  await app.tap("Back to Jan 20, 2027");
  await app.tap("Put them back too");
  await expect.poll(expiries).toEqual(["2027-01-20", "2027-01-20"]);
  expect(await owner.live("entry")).toEqual([]);
});

test("estimates are asked about until each is answered, and a year is shown back as a year", async ({
  app,
  owner,
}) => {
  await seedAsset(owner, { type: "airplane", name: "Piper Cub" });
  await app.signIn(owner);
  await app.sees("in 30 days, estimated");
  await app.tab("Due");
  await app.open("1 deadline is only an estimate");
  await app.role("radio", "On a date", app.job("Annual inspection")).click();
  await app.pick("Year only");
  await app.save({ "Last done": "2025" });
  await app.lacks("only an estimate");

  await app.tab("Collection");
  await app.open("Piper Cub");
  await app.tab("Maintenance");
  await expect(app.job("Annual inspection")).toContainText("Jan 31, 2026");
  await app.sees("1 date is an estimate");
  await app.open("Annual inspection");
  await app.sees("last 2025");
});
