import { Client } from "../server/testing/client";
import { expect, test } from "./support/app";
import { seedAsset } from "./support/samples";

test("acceptance 2: on the free plan with 1 asset, Add opens the Plan screen showing 1 of 1", async ({
  app,
  server,
}) => {
  await app.signIn(await Client.verified(server));
  await expect(app.button("Add your first asset")).toBeVisible();
  await app.addAsset("Car", { Name: "Roadster" });
  await app.tap("Back");
  await app.tap("Add");
  await expect(app.role("heading", "Plan")).toBeVisible();
  await app.sees("1 of 1", "Purchases on this server are simulated");

  for (const [setting, message] of [
    ["Purchases fail", "The purchase failed"],
    ["Purchases are canceled", "was canceled"],
    ["Purchases stay pending", "waiting for approval"],
  ]) {
    await app.tap("Manage subscription");
    await app.tap(setting);
    await app.tap("Choose Enthusiast: Rat");
    await app.sees(message, "1 of 1");
  }
  await app.tap("Manage subscription");
  await app.tap("Purchases succeed");
  await app.tap("Choose Enthusiast: Rat");
  await app.sees("1 of 2", "14 days of trial left");
});

test("acceptance 12: when Professional with 6 assets expires, all 6 stay editable and Add is blocked", async ({
  app,
  owner,
}) => {
  const numbers = [1, 2, 3, 4, 5, 6];
  for (const number of numbers) await seedAsset(owner, { name: `Tractor ${number}`, type: "tractor" });
  await app.signIn(owner);
  await app.tab("Settings");
  await app.open("Plan");
  await app.tap("Manage subscription");
  await app.tap("Expire the subscription now");
  await app.sees("6 of 1", "Your subscription has expired.");
  await app.tap("Back");
  await app.tab("Collection");
  for (const number of numbers) {
    await app.open(`Tractor ${number}`);
    await app.tap("Edit");
    await app.save({ Make: "Ford" });
    await app.tap("Back");
  }
  await expect
    .poll(async () => (await owner.live("asset")).map(({ fields }) => fields.make))
    .toEqual(numbers.map(() => "Ford"));
  await app.tap("Add");
  await expect(app.role("heading", "Plan")).toBeVisible();
});

test("an asset made offline past the limit waits under Not saved, and comes back after an upgrade", async ({
  app,
  server,
}) => {
  const owner = await Client.verified(server);
  await app.signIn(owner);
  await app.tap("Add your first asset");
  await app.choose("Type", "Boat");
  await app.setOffline(true);
  await app.save({ Name: "Miss Adeline" });
  await app.tap("Edit");
  await app.save({ History: "Rebottomed in 2009" });
  await app.tap("Back");
  await seedAsset(owner, { name: "Roadster" });
  await app.setOffline(false);

  await app.tap("2 changes were not saved");
  await app.sees("Your plan has no room", "Name: Miss Adeline", "History: Rebottomed in 2009");
  await app.tap("Plan");
  await app.tap("Choose Enthusiast: Rat");
  await app.sees("2 of 2");
  await expect
    .poll(async () => (await owner.live("asset")).map(({ fields }) => fields.history))
    .toContain("Rebottomed in 2009");
});

test("archiving frees a place and stops reminders, and un-archiving is checked like adding", async ({
  app,
  server,
}) => {
  const owner = await Client.verified(server);
  await seedAsset(owner, { name: "Roadster" });
  await app.signIn(owner);
  await app.open("Roadster");
  await app.open("Archive");
  await app.sees("All its reminders stop");
  await app.tap("Archive", app.dialog);
  await app.tap("Back");
  await app.sees("0 of 1");
  await app.tab("Due");
  await app.sees("Nothing is scheduled");
  await app.tab("Collection");
  await app.addAsset("Bicycle", { Name: "Randonneur" });
  await app.tap("Back");
  await app.pick("Archived");
  await app.open("Roadster");
  await app.tap("Take out of the archive");
  await expect(app.role("heading", "Plan")).toBeVisible();
  await app.tap("Back");
  await app.tap("Delete");
  await app.tap("Delete", app.dialog);
  await expect
    .poll(async () => (await owner.live("asset")).map(({ fields }) => fields.name))
    .toEqual(["Randonneur"]);
});

test("Sign up and Plan both open the privacy policy and the terms", async ({ app, owner, server }) => {
  const { page } = app;
  const opensBothPages = async () => {
    for (const name of ["Privacy policy", "Terms of use"]) {
      const [opened] = await Promise.all([
        page.context().waitForEvent("page"),
        app.role("link", name).click(),
      ]);
      await expect(opened.getByRole("heading", { name, level: 1 })).toBeVisible();
      await opened.close();
    }
  };
  await page.goto(server.url);
  await opensBothPages();
  await app.signIn(owner);
  await app.tab("Settings");
  await app.open("Plan");
  await opensBothPages();
});

test("at 4 of 1, Plan says how many to archive, archiving warns, and its Undo works", async ({
  app,
  owner,
}) => {
  for (const name of ["Alvis", "Bentley", "Cord", "Dodge"]) await seedAsset(owner, { name });
  await owner.subscribe("professional", true);
  await app.signIn(owner);
  await app.sees("4 of 1");
  await app.tap("Add");
  await app.sees("choose a larger plan or archive 4");
  await app.tap("Back");
  await app.open("Alvis");
  await app.tap(/^Archive Keeps/);
  await app.sees("you cannot take it out of the archive later");
  await app.tap("Archive", app.dialog);
  const archived = async () => (await owner.live("asset")).filter(({ fields }) => fields.archived).length;
  await expect.poll(archived).toBe(1);
  await app.tap("Undo");
  await expect.poll(archived).toBe(0);
});

test("Add, tapped as the app opens, goes by the account's own plan", async ({ app, owner }) => {
  for (const name of ["Alvis", "Bristol"]) await seedAsset(owner, { name });
  await app.signIn(owner);
  await app.sees("Bristol");
  await app.page.reload({ waitUntil: "commit" });
  await app.tap("Add");
  await expect(app.field("Name")).toBeVisible();
});
