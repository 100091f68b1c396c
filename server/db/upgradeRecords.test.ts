// Migration 003 on either database, over many copies of the rows that a 0.2.0 server stored.
import { findProblem } from "@restoration/core/records/kind";
import { kindNamed } from "@restoration/core/records/kinds";
import Sqlite from "better-sqlite3";
import { readFileSync, rmSync } from "node:fs";
import { Kysely, Migrator } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { freshPostgresUrl } from "../testing/postgres";
import { scratchFolder } from "../testing/serverProcess";
import { MIGRATIONS } from "./migrations";
import { openDatabase } from "./open";
import { postgresDialect } from "./postgres";
import { sqliteDialect } from "./sqlite";

const STORED = "mobile/testing/formats/2-maintenance/backup/tracker.sqlite";
// Each has two assets, so that there are more than fit in one page.
const OWNERS = 15;

/** Answers each owner's counter. */
async function storeOldRows({ DATABASE_URL, DATA_DIR }) {
  const old = new Sqlite(readFileSync(STORED));
  const [users, records] = ["users", "records"].map((table) => old.prepare(`select * from ${table}`).all());
  const db = new Kysely({ dialect: DATABASE_URL ? postgresDialect(DATABASE_URL) : sqliteDialect(DATA_DIR) });
  await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateTo("002");
  for (let copy = 10; copy < 10 + OWNERS; copy++) {
    const withOwnIds = (rows) =>
      JSON.parse(JSON.stringify(rows).replace(/\w\w(\w{6}-\w{4}-4\w{3}-)/g, `${copy}$1`));
    await db
      .insertInto("users")
      .values({ ...withOwnIds(users[0]), email: `${copy}@example.com` })
      .execute();
    await db.insertInto("records").values(withOwnIds(records)).execute();
  }
  await db.destroy();
  return users[0].counter;
}

test("every record is upgraded, and those that a phone may have upgraded otherwise get new numbers", async () => {
  const settings = { DATA_DIR: scratchFolder(), DATABASE_URL: await freshPostgresUrl() };
  const oldCounter = await storeOldRows(settings);
  const upgradedAt = Date.now();
  const db = await openDatabase(settings);
  onTestFinished(() => db.destroy().then(() => rmSync(settings.DATA_DIR, { recursive: true })));

  const users = await db.selectFrom("users").selectAll().execute();
  expect(users).toHaveLength(OWNERS);
  // Their deadlines are mailed from the upgrade on, even if no phone ever syncs again.
  expect(users.filter(({ changed_at }) => changed_at >= upgradedAt)).toHaveLength(OWNERS);
  for (const { id, counter } of users) {
    const rows = await db
      .selectFrom("records")
      .selectAll()
      .where("owner_id", "=", id)
      .orderBy("seq")
      .execute();
    const records = rows
      .filter(({ deleted }) => !deleted)
      .map(({ seq, body }) => ({ seq, ...JSON.parse(body) }));
    const synced = records.find(({ fields }) => fields.name === "Synced");
    const job = (title) =>
      records.find(
        ({ kind, assetId, fields }) => kind === "activity" && assetId === synced.id && fields.title === title,
      );

    expect(
      records.filter(({ kind, fields }) => findProblem(kindNamed(kind), fields, true, "2027-01-06")),
    ).toEqual([]);
    expect([synced.fields.condition, job("confirmed").fields.setDue.reason]).toEqual([4, "proposed"]);
    expect([synced, job("typed"), job("estimated")].map(({ seq }) => seq > oldCounter)).toEqual([
      true,
      true,
      false,
    ]);
    expect(rows.at(-1).seq).toBe(counter);
  }
});
