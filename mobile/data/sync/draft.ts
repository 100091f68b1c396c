// One transaction that stores a reply. Its steps each change the draft, which is then saved whole.
import type { SqlDriver } from "../../services/database/sqlDriver";
import type { OutboxItem } from "../store/outbox";
import type { RecordStore, StoreOptions, SyncMemory } from "../store/recordStore";
import type { Touch } from "../store/rows";

export interface Draft {
  readonly sql: SqlDriver;
  readonly options: StoreOptions;
  /** A shallow copy: its values are replaced, never changed in place. */
  readonly memory: SyncMemory;
  readonly touches: Touch[];
  outbox: OutboxItem[];
}

export const withDraft = (store: RecordStore, change: (draft: Draft) => Promise<void>): Promise<void> =>
  store.transact(async ({ outbox, memory }, sql) => {
    const draft: Draft = { sql, options: store.options, memory: { ...memory }, touches: [], outbox };
    await change(draft);
    return {
      outbox: draft.outbox,
      touches: draft.touches,
      memory: draft.memory,
    };
  });
