// A user whose account a rollback lost signs up again, and opens the same database with a new id.
import { ACCOUNT_SCOPE, type Revision } from "@restoration/core/sync/contract";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { inTransaction, readMeta } from "./sql";

/** The id names their preferences, and says who wrote or deleted a record, in unsent changes too. */
export async function replaceFormerUserId(sql: SqlDriver, userId: string): Promise<void> {
  const syncState = await readMeta<{ revisions?: Record<string, Revision> }>(sql, "sync");
  const formerId = syncState?.revisions?.[ACCOUNT_SCOPE]?.ownerId;
  if (!formerId || formerId === userId) return;
  const columnsByTable = {
    records: ["id", "confirmed", "edited"],
    outbox: ["item"],
    resends: ["id"],
    meta: ["value"],
  };
  await inTransaction(sql, async () => {
    for (const [table, columns] of Object.entries(columnsByTable)) {
      for (const column of columns) {
        const update = `update ${table} set ${column} = replace(${column}, $formerId, $userId) where instr(${column}, $formerId)`;
        await sql.run(update, { formerId, userId });
      }
    }
  });
}
