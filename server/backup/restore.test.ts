import { remove } from "@restoration/core/records/ops";
import { MS_KEPT } from "@restoration/core/sync/deletion";
import { assetOps } from "@restoration/core/testing/builders";
import { rmSync } from "node:fs";
import { expect, onTestFinished, test } from "vitest";
import { purgeExpired } from "../sync/purge";
import { Client } from "../testing/client";
import { scratchFolder } from "../testing/serverProcess";
import { startTestServer } from "../testing/testServer";
import { backUp } from "./backUp";
import { restore } from "./restore";

test("what a backup has under Recently deleted gets 30 more days, since it may have been restored meanwhile", async () => {
  const [backup, restored] = [scratchFolder(), scratchFolder()];
  const live = await startTestServer({ env: { DATABASE_URL: "" } });
  live.pass(-2 * MS_KEPT);
  const client = await Client.verified(live);
  const [asset] = assetOps({ name: "Roadster" });
  await client.seed([[asset], [remove(asset)]]);
  await backUp(live.dataDir, backup);
  await live.stop();

  await restore(backup, restored);
  client.server = await startTestServer({ env: { DATA_DIR: restored, DATABASE_URL: "" } });
  onTestFinished(async () => {
    await client.server.stop();
    for (const folder of [backup, restored]) rmSync(folder, { recursive: true });
  });
  await client.signIn();
  for (const [wait, name] of [
    [0, "Roadster"],
    [MS_KEPT, undefined],
  ]) {
    client.server.pass(wait);
    await purgeExpired(client.server.services);
    expect((await client.pullAll())[0].fields.name).toBe(name);
  }
});
