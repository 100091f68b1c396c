import { expect } from "./support/app";
import { test } from "./support/complaintSource";
import { seedAsset } from "./support/samples";

test("acceptance 11: complaints for a 2005 car show Needs connection while offline", async ({
  app,
  owner,
}) => {
  await seedAsset(owner, { name: "Pony", year: 2005, make: "Ford", model: "Mustang" });
  await app.signIn(owner);
  await app.open("Pony");
  await app.loadsEverything();
  await app.setOffline(true);
  await app.tap(/^Safety complaints.*Needs connection/);
  await expect(app.role("heading", "Safety complaints")).toBeVisible();
  await app.sees("Needs connection");
  await app.setOffline(false);
  await app.sees(
    "2 complaints filed",
    "SERVICE BRAKES",
    "No. 101 · Mar 4, 2006",
    "The pedal sinks to the floor.",
  );

  await app.tap("Back");
  await app.setOffline(true);
  await app.tap(/^Safety complaints/);
  await app.sees("Needs connection", "as last fetched", "No. 102 · Nov 30, 2009");
});

for (const [what, fields, words] of [
  ["no match", { make: "Ford", model: "Anglia" }, "None found"],
  ["an HTML error", { make: "Broken", model: "Any" }, "Needs connection"],
  ["a 2 MB reply", { make: "Ford", model: "Explorer" }, "2,000 complaints filed"],
  ["a hang", { make: "Silent", model: "Any" }, "Needs connection"],
  ["a missing model", { make: "Ford" }, "Add the ones that are missing."],
]) {
  test(`${what} shows “${words}”`, async ({ app, owner }) => {
    await seedAsset(owner, { name: "Daily", year: 2005, ...fields });
    await app.signIn(owner);
    await app.open("Daily");
    await app.tap(/^Safety complaints/);
    await expect(app.text(words)).toBeVisible({ timeout: 25_000 });
  });
}
