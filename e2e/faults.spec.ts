import { rmSync } from "node:fs";
import path from "node:path";
import { Client } from "../server/testing/client";
import { runCommand, scratchFolder, startServerProcess } from "../server/testing/serverProcess";
import { expect, test } from "./support/app";
import { seedAsset } from "./support/samples";

test("an account that a restore lost gets its records back from the phone, and a deleted one does not", async ({
  app,
}) => {
  const folder = scratchFolder();
  const at = (name) => path.join(folder, name);
  app.server = await startServerProcess({ DATA_DIR: at("live") });
  await runCommand(["backup", at("backup")], { DATA_DIR: at("live") });
  const lost = await Client.verified(app.server);
  await seedAsset(lost, { name: "Roadster" });
  await app.signIn(lost);
  await app.sees("Roadster");

  await app.server.stop();
  await runCommand(["restore", at("backup")], { DATA_DIR: at("restored") });
  app.server = await startServerProcess({ DATA_DIR: at("restored"), PORT: new URL(app.server.url).port });
  const signUpAgain = async () => {
    await app.goto("/");
    await app.sees(/Welcome back|Account deleted/);
    const client = await Client.verified(app.server, undefined, lost.email);
    await app.signIn(client);
    return client;
  };
  const again = await signUpAgain();
  await expect
    .poll(async () => (await again.live("asset")).map(({ fields }) => fields.name))
    .toEqual(["Roadster"]);
  await app.goto("/");
  await app.sees("Roadster");
  await app.lacks("not saved");

  await again.call("/account/delete", { password: "correct horse" });
  await signUpAgain();
  await app.sees("Add your first asset");
  await app.server.stop();
  rmSync(folder, { recursive: true });
});

test("a write that the phone's storage refuses is shown, and the form keeps its text", async ({
  app,
  owner,
}) => {
  await app.signIn(owner);
  await app.tap("Add your first asset");
  await app.choose("Type", "Boat");
  await app.fill({ Name: "Miss Adeline" });
  const [database] = app.page.workers();
  await database.evaluate(() => {
    const { prototype } = FileSystemSyncAccessHandle;
    const { write } = prototype;
    self.makeRoom = () => (prototype.write = write);
    prototype.write = () => {
      throw new DOMException("No space", "QuotaExceededError");
    };
  });
  await app.tap("Save");
  await app.sees("nothing was changed. The phone's storage may be full.");
  await expect(app.field("Name")).toHaveValue("Miss Adeline");
  await database.evaluate(() => void self.makeRoom());
  await app.save();
  await expect.poll(async () => (await owner.live("asset")).length).toBe(1);
});
