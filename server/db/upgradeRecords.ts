// Migration 003 of the server's records. It holds only a few assets' records at a time.
import { chunksOf } from "@restoration/core/records/chunks";
import { groupBy } from "@restoration/core/records/groupBy";
import type { StoredRecord } from "@restoration/core/records/record";
import { dependsOnNeighbours, UPGRADED_KINDS, upgraderAmong } from "@restoration/core/records/upgrade";
import { sql } from "kysely";
import type { Database, RecordRow } from "./schema";

const IDS_PER_PAGE = 25;
const ROWS_PER_STATEMENT = 500;

type Row = Pick<RecordRow, "id" | "owner_id" | "body">;

/** A new number makes every phone pull this copy, in place of the one that it upgraded itself. */
async function renumber(db: Database, { id, owner_id }: Row): Promise<void> {
  const { counter } = await db
    .updateTable("users")
    .set((user) => ({ counter: user("counter", "+", 1) }))
    .where("id", "=", owner_id)
    .returning("counter")
    .executeTakeFirstOrThrow();
  await db.updateTable("records").set({ seq: counter }).where("id", "=", id).execute();
}

async function writeBodies(db: Database, rows: Pick<Row, "id" | "body">[]): Promise<void> {
  for (const chunk of chunksOf(rows, ROWS_PER_STATEMENT)) {
    const values = sql.join(chunk.map(({ id, body }) => sql`(${id}, ${body})`));
    await sql`update records set body = given.column2 from (values ${values}) as given
              where records.id = given.column1`.execute(db);
  }
}

/** `rows` hold whole assets, or records of the accounts themselves. */
async function upgradeRows(db: Database, rows: Row[]): Promise<void> {
  const parsed = rows.map((row) => ({ row, record: JSON.parse(row.body) as StoredRecord }));
  const changed = [];
  for (const parent of groupBy(parsed, ({ record }) => record.assetId).values()) {
    const upgrader = upgraderAmong(parent.map(({ record }) => record));
    for (const { row, record } of parent) {
      const body = JSON.stringify(upgrader.record(record));
      if (body !== row.body) changed.push({ id: row.id, body });
      if (dependsOnNeighbours(record)) await renumber(db, row);
    }
  }
  await writeBodies(db, changed);
}

/** Pages through the records of `kind`, and upgrades all those that name one of them in `column`. */
async function upgradeByKind(db: Database, kind: string, column: "id" | "asset_id"): Promise<void> {
  const live = db.selectFrom("records").where("deleted", "=", 0);
  const page = live.select("id").where("kind", "=", kind).orderBy("id").limit(IDS_PER_PAGE);
  const upgraded = live.select(["id", "owner_id", "body"]).where("kind", "in", UPGRADED_KINDS);
  for (let after = ""; ;) {
    const ids = (await page.where("id", ">", after).execute()).map(({ id }) => id);
    const last = ids.at(-1);
    if (!last) return;
    await upgradeRows(db, await upgraded.where(column, "in", ids).execute());
    after = last;
  }
}

export async function upgradeRecords(db: Database): Promise<void> {
  await upgradeByKind(db, "listItem", "id");
  await upgradeByKind(db, "asset", "asset_id");
}
