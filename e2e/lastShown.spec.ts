// A reopening draws the collection as it last was, without waiting for the database.
import { expect, test } from "./support/app";
import { seedAsset } from "./support/samples";

/** Answers with the way to let the database start. */
async function reopenWithDatabaseHeld(app) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await app.page.goto("about:blank");
  await app.page.context().route("**/worker-*.js", (route) => released.then(() => route.continue()));
  await app.page.goto(app.server.url, { waitUntil: "commit" });
  await expect(app.role("heading", "Collection")).toBeVisible();
  return release;
}

const copiesOf = ({ page }, name) =>
  page.evaluate((words) => Object.values(localStorage).filter((value) => value.includes(words)), name);

test.beforeEach(async ({ app, owner }) => {
  await seedAsset(owner, { name: "Roadster" });
  await app.signIn(owner);
  await app.sees("Roadster", "1 asset");
});

test("the cards show before the database opens, and a tap on one is kept", async ({ app }) => {
  const release = await reopenWithDatabaseHeld(app);
  await app.sees("Roadster");
  await app.lacks(/^1 (of|asset)/);
  await app.open("Roadster");
  release();
  await expect(app.button("Edit")).toBeVisible();
});

test("an asset that has changed since is not shown as it was", async ({ app }) => {
  await app.open("Roadster");
  await app.tap("Edit");
  await app.save({ Name: "Drophead" });
  const release = await reopenWithDatabaseHeld(app);
  await app.lacks("Roadster");
  release();
  await app.sees("Drophead");
});

test("signing out leaves no copy", async ({ app }) => {
  expect(await copiesOf(app, "Roadster")).toHaveLength(1);
  await app.tab("Settings");
  await app.open("Sign out");
  await app.tap("Sign out", app.dialog);
  await expect.poll(() => copiesOf(app, "Roadster")).toEqual([]);
});
