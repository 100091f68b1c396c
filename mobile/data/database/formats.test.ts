// What each released version stored opens whole in this one.
import { readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { NewerDatabaseError } from "../../services/database/sqlDriver";
import { copyOfFormat, ownerAt, phoneIn } from "../../testing/formats/open";
import { nodeSqlite } from "../../testing/nodeSqlite";
import { Phone } from "../../testing/phone";
import { readAssets } from "../queries/assets";
import { readProjectCards } from "../queries/projects";

// Format 3 rewrites these, and upgradeRecords.test.ts tests what it makes of them.
const withoutUpgraded = (records) =>
  records
    .map(({ fields: { setDue, notifyDaysBefore, activityId, activityIds, ...fields }, ...record }) => ({
      ...record,
      fields: { ...fields, due: setDue?.date, jobId: activityId ?? activityIds?.[0] },
    }))
    .sort((a, b) => a.id.localeCompare(b.id));

test.each(["1", "2", "3"])(
  "a phone and a server of format %s keep everything, and go on syncing",
  async (name) => {
    const folder = copyOfFormat(name);
    const { keptAt, paperId, onServer, onPhone } = JSON.parse(
      readFileSync(path.join(folder, "expected.json"), "utf8"),
    );
    const client = await ownerAt(path.join(folder, "server"), keptAt);
    expect(withoutUpgraded(await client.pullAll())).toEqual(withoutUpgraded(onServer));
    expect([
      (await client.call("/me")).subscription.plan,
      (await client.request(`/files/${paperId}`)).status,
    ]).toEqual(["rat", 200]);

    const phone = await phoneIn(folder, client, keptAt);
    expect(withoutUpgraded(await phone.shown())).toEqual(withoutUpgraded(onPhone));
    expect((await readAssets(phone.sql)).map((asset) => asset.name)).toEqual(["Roadster", "Second"]);
    await phone.sync();
    expect(phone.outbox.map(({ refusal }) => refusal.code)).toEqual(["asset_limit"]);
    expect((await client.live("asset")).map(({ fields }) => fields.make)).toContain("Not yet sent");
  },
);

test("projects that a phone of format 1 synced, without knowing them, are listed after its upgrade", async () => {
  const sql = nodeSqlite(path.join(copyOfFormat("2"), "phone.db"));
  const listed = async () => (await readProjectCards(sql, null)).map(({ name, hours }) => [name, hours]);
  await sql.exec("drop table project_cards; drop index projects; drop index albums; pragma user_version = 1");
  const phone = await Phone.of(undefined, sql);
  await phone.db.rebuildSummaries();
  expect(await listed()).toEqual([
    ["Rebuild", 1.5],
    ["SECRET project", 0],
  ]);
});

test("a database from a later version is left alone", async () => {
  const phone = await Phone.of();
  await phone.sql.exec("pragma user_version = 99");
  await expect(phone.restart()).rejects.toBeInstanceOf(NewerDatabaseError);
});
