// Migration 3 of the JSON keys that have new names.
import type { SqlDriver } from "../../services/database/sqlDriver";

const RENAMED = [
  { table: "meta", column: "value", from: "isFilled", to: "isInitialSyncDone" },
  { table: "meta", column: "value", from: "handed", to: "scheduled" },
  { table: "meta", column: "value", from: "told", to: "notified" },
  { table: "outbox", column: "item", from: "isOffer", to: "isAutomatic" },
];

export async function upgradeKeys(sql: SqlDriver): Promise<void> {
  for (const { table, column, from, to } of RENAMED) {
    await sql.run(
      `update ${table} set ${column} = json_set(json_remove(${column}, $from), $to, ${column} -> $from)
       where ${column} -> $from is not null`,
      { from: `$.${from}`, to: `$.${to}` },
    );
  }
}
