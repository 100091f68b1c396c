import path from "node:path";
import { expect, test } from "vitest";
import { copyOfFormat, phoneIn } from "../../testing/formats/open";
import { nodeSqlite } from "../../testing/nodeSqlite";
import { readMeta, writeMeta } from "./sql";

test("a phone of 0.2.0 still knows that it has synced, and what it has notified", async () => {
  const folder = copyOfFormat("2-maintenance");
  const old = nodeSqlite(path.join(folder, "phone.db"));
  const [scheduled, notified] = [[{ day: "2027-01-07", fireAt: 1 }], { job: "2027-01-05" }];
  await writeMeta(old, "reminders", { handed: scheduled, firedThrough: "2027-01-05", told: notified });
  await old.close();

  const phone = await phoneIn(folder);
  expect(phone.db.state.getState().syncState.isInitialSyncDone).toBe(true);
  expect(await readMeta(phone.sql, "reminders")).toEqual({ scheduled, firedThrough: "2027-01-05", notified });
});
