// One transaction that stores a reply. Its steps each add to the update, which is then saved whole.
import type { SqlDriver } from "../../services/database/sqlDriver";
import type { OutboxItem } from "../database/outbox";
import type { LocalDatabase, DatabaseOptions, SyncState } from "../database/localDatabase";
import type { RowUpdate } from "../database/rows";

export interface SyncUpdate {
  readonly sql: SqlDriver;
  readonly options: DatabaseOptions;
  /** A shallow copy: its values are replaced, never changed in place. */
  readonly syncState: SyncState;
  readonly rowUpdates: RowUpdate[];
  outbox: OutboxItem[];
}

export const applySyncUpdate = (
  db: LocalDatabase,
  change: (update: SyncUpdate) => Promise<void>,
): Promise<void> =>
  db.transact(async ({ outbox, syncState }, sql) => {
    const update: SyncUpdate = {
      sql,
      options: db.options,
      syncState: { ...syncState },
      rowUpdates: [],
      outbox,
    };
    await change(update);
    return {
      outbox: update.outbox,
      rowUpdates: update.rowUpdates,
      syncState: update.syncState,
    };
  });
