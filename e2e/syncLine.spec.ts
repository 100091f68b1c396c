import { projectOps } from "../core/testing/projects";
import { Client } from "../server/testing/client";
import { jpeg } from "../server/testing/sampleFiles";
import { expect, test } from "./support/app";
import { fileOf, seedAsset } from "./support/samples";

const UPLOADS = "**/api/files/*";

async function addPhotos(app, names) {
  await app.tap("Add photos");
  const photos = names.map(async (name) => fileOf(name, await jpeg(300, 200).toBuffer()));
  await app.chooseFile("Choose from library", await Promise.all(photos));
}

test("the sync line and the album say what is waiting and what failed, and one tap retries all", async ({
  app,
  owner,
}) => {
  await seedAsset(owner, { name: "Roadster" });
  let refusal = { status: 403, json: { code: "storage_limit" } };
  await app.page.route(UPLOADS, (route) => route.fulfill(refusal));
  await app.signIn(owner);
  await app.open("Roadster");
  await app.tab("Photos");
  await addPhotos(app, ["a.jpg", "b.jpg"]);
  await app.sees("2 photos · 2 pending", "2 files waiting to upload", "Your account's storage is full.");

  refusal = { status: 507, json: { code: "disk_full" } };
  await expect(async () => {
    await app.page.clock.fastForward("45:00");
    await expect(app.text("2 files failed to upload")).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await addPhotos(app, ["c.jpg"]);
  await app.sees("3 photos · 1 pending · 2 failed", "The server's disk is full.");

  await app.goto("/");
  await app.sees("2 files failed to upload");
  await app.page.unroute(UPLOADS);
  await app.open("2 files failed to upload");
  await app.open("Roadster");
  await app.tab("Photos");
  await app.sees("3 photos · all uploaded");
  await app.lacks(/to upload|Pending|Failed/);
});

test("a contributor is told that the owner's storage is full, and is asked before leaving a photo unsent", async ({
  app,
  owner,
  server,
}) => {
  const [project] = projectOps(await seedAsset(owner, { name: "Roadster" }));
  await owner.seed([[project]]);
  const guest = await Client.verified(server);
  await owner.invite(project.id, guest);
  await app.page.route(UPLOADS, (route) => route.fulfill({ status: 403, json: { code: "storage_limit" } }));
  await app.signIn(guest);
  await app.tab("Projects");
  await app.open("Rebuild");
  await app.tab("Photos");
  await addPhotos(app, ["a.jpg"]);
  await app.sees("The project owner's storage is full.");
  await app.tap("Project menu");
  await app.tap("Leave project");
  await app.tap("Leave", app.dialog);
  await app.sees("1 photo has not been uploaded");
  expect(await guest.live("project")).toHaveLength(1);
  await app.tap("Leave anyway");
  await app.sees("You have left");
});

test("an open screen shows another phone's change within 30 seconds", async ({ app, owner }) => {
  await seedAsset(owner, { name: "Roadster" });
  await app.signIn(owner);
  await app.sees("Roadster");
  await seedAsset(owner, { name: "Miss Adeline" });
  await app.page.clock.fastForward(30_000);
  await app.sees("Miss Adeline");
});

test("a toast stands clear of the sync line, also of one that appears after it", async ({ app, owner }) => {
  await seedAsset(owner, { type: "boat", name: "Miss Adeline" });
  await app.signIn(owner);
  await app.open("Miss Adeline");
  await app.tab("Maintenance");
  await app.page.route("**/api/sync/*", (route) =>
    route.fulfill({ status: 507, json: { code: "disk_full" } }),
  );
  await app.tap(/^Mark done/, app.job("Run engine"));
  const toast = await app.page.getByRole("status").filter({ hasText: "Undo" }).boundingBox();
  const line = await app.page.getByRole("status").filter({ hasText: "waiting to sync" }).boundingBox();
  expect(toast.y).toBeGreaterThanOrEqual(line.y + line.height);
});
