import { assetOps } from "../core/testing/builders";
import { projectOps } from "../core/testing/projects";
import { rmSync } from "node:fs";
import { Client } from "../server/testing/client";
import { runCommand, scratchFolder, startServerProcess } from "../server/testing/serverProcess";
import { expect, test } from "./support/app";

test("after a restore a user signs in again, loses nothing, and is told that a shared project waits", async ({
  app,
}) => {
  const [live, backup, restored] = [scratchFolder(), scratchFolder(), scratchFolder()];
  app.server = await startServerProcess({ DATA_DIR: live });
  try {
    const [owner, user] = [await Client.verified(app.server), await Client.verified(app.server)];
    const [asset] = assetOps();
    const [project] = projectOps(asset.id);
    await owner.seed([[asset, project]]);
    await runCommand(["backup", backup], { DATA_DIR: live });
    await owner.invite(project.id, user);
    await user.seed([assetOps({ name: "Roadster" })]);
    await app.signIn(user);
    await app.sees("Roadster");

    await app.server.stop();
    await runCommand(["restore", backup], { DATA_DIR: restored });
    app.server = await startServerProcess({ DATA_DIR: restored, PORT: new URL(app.server.url).port });
    await app.goto("/");
    await app.sees("Your session has ended.");
    await app.signIn(user);
    await app.sees("Roadster", "a shared project is waiting for its owner");
    await user.signIn();
    await expect.poll(() => user.live("asset")).toHaveLength(1);

    await app.tab("Projects");
    await app.open("Rebuild");
    await app.tap("Project menu");
    await app.tap("Leave project");
    await app.tap("Leave", app.dialog);
    await app.sees("You have left Rebuild.");
    await app.lacks("waiting for its owner");
  } finally {
    await app.server.stop();
    for (const folder of [live, backup, restored]) rmSync(folder, { recursive: true });
  }
});
