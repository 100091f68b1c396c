// Storing what the server answers.
import { attachmentKind } from "@restoration/core/attachments/attachment";
import type { Subscription } from "@restoration/core/plans/plan";
import { isSameValue } from "@restoration/core/records/ops";
import type { StoredRecord } from "@restoration/core/records/record";
import { ACCOUNT_SCOPE, type PullReply, type PushReply } from "@restoration/core/sync/contract";
import { newestStampIn } from "@restoration/core/sync/merge";
import { offersOf } from "@restoration/core/sync/offers";
import { newestOf } from "@restoration/core/sync/stamp";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { retryRefused } from "../store/changes";
import type { OutboxItem } from "../store/outbox";
import { afterPush } from "../store/parking";
import type { RecordStore, SyncMemory } from "../store/recordStore";
import type { Touch } from "../store/rows";
import { deleteRows, selectJson } from "../store/sql";

// A smaller drift is the network's delay, and is not worth a write.
const CLOCK_TOLERANCE_MS = 1000;

const confirming = (scope: string, records: StoredRecord[]): Touch[] =>
  records.map((record) => ({ address: record, scope, confirmed: record }));

function learn(
  store: RecordStore,
  memory: SyncMemory,
  reply: { epoch: string; now: number },
  touches: Touch[],
): SyncMemory {
  const offset = reply.now - store.options.now();
  return {
    ...memory,
    epoch: reply.epoch,
    clockOffset: Math.abs(offset - memory.clockOffset) > CLOCK_TOLERANCE_MS ? offset : memory.clockOffset,
    newestSeen: newestOf([
      memory.newestSeen,
      ...touches.map(({ confirmed }) => (confirmed ? newestStampIn(confirmed) : "")),
    ]),
  };
}

export const storePushReply = (store: RecordStore, scope: string, reply: PushReply): Promise<void> =>
  store.transact(({ outbox, memory }) => {
    const touches = confirming(scope, reply.records);
    return {
      touches,
      outbox: afterPush(outbox, reply.outcomes, store.options.newId),
      memory: learn(store, memory, reply, touches),
    };
  });

/** Removes a scope's rows, and returns what they held. */
async function takeScope(
  sql: SqlDriver,
  scope: string,
  column: "shown" | "confirmed",
): Promise<StoredRecord[]> {
  const records = await selectJson<StoredRecord>(
    sql,
    `select ${column} as json from records where scope = ?`,
    [scope],
  );
  await deleteRows(sql, "records", "scope", [scope]);
  return records;
}

export async function storePullReply(store: RecordStore, reply: PullReply): Promise<void> {
  await store.transact(async ({ memory }, sql) => {
    const touches = reply.scopes.flatMap(({ id, records }) => confirming(id, records));
    const cursors = Object.fromEntries(reply.scopes.map(({ id, cursor }) => [id, cursor]));
    for (const scope of Object.keys(memory.cursors).filter((id) => !(id in cursors))) {
      for (const address of await takeScope(sql, scope, "shown")) touches.push({ address, scope });
    }
    const next = {
      ...learn(store, memory, reply, touches),
      cursors,
      isFilled: memory.isFilled || !reply.more,
    };
    return { touches, memory: isSameValue(next, memory) ? memory : next };
  });
  await storeSubscription(store, reply.subscription);
}

/** A plan with more room brings back the assets that the old one refused. */
export async function storeSubscription(store: RecordStore, subscription: Subscription): Promise<void> {
  const known = store.state.getState().memory.subscription;
  if (isSameValue(known, subscription)) return;
  if ((subscription.assetLimit ?? Infinity) > (known.assetLimit ?? Infinity)) {
    await retryRefused(store, ({ refusal }) => refusal?.code === "asset_limit");
  }
  await store.transact(({ memory }) => ({ memory: { ...memory, subscription } }));
}

/** The server was restored from a backup. All that this phone had from it goes back up, ahead of the outbox. */
export const startEpoch = (store: RecordStore, epoch: string): Promise<void> =>
  store.transact(async ({ outbox, memory }, sql) => {
    const offers: Omit<OutboxItem, "position">[] = [];
    const touches: Touch[] = [];
    await sql.run(
      "insert or ignore into uploads select id, 0, 0, null from records where kind = ? and live",
      [attachmentKind.name],
    );
    for (const { scope } of await sql.all<{ scope: string }>("select distinct scope from records", [])) {
      const records = await takeScope(sql, scope, "confirmed");
      for (const address of records) touches.push({ address, scope });
      for (const op of offersOf(
        scope === ACCOUNT_SCOPE ? records : records.filter(({ fields }) => Object.keys(fields).length),
      )) {
        offers.push({
          scope,
          isOffer: true,
          change: { id: store.options.newId(), stamp: memory.newestSeen, ops: [op] },
        });
      }
    }
    const first = (outbox[0]?.position ?? 0) - offers.length;
    const cursors = Object.fromEntries(Object.keys(memory.cursors).map((scope) => [scope, 0]));
    return {
      // Rows that only the outbox holds were taken too.
      outbox: [
        ...offers.map((offer, index) => ({ ...offer, position: first + index })),
        ...outbox.map((item) => ({ ...item })),
      ],
      touches,
      memory: { ...memory, epoch, cursors },
    };
  });
