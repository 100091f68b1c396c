// Storing what the server answers.
import type { Subscription } from "@restoration/core/plans/plan";
import { isSameValue } from "@restoration/core/records/ops";
import type { StoredRecord } from "@restoration/core/records/record";
import {
  ACCOUNT_SCOPE,
  type PullReply,
  type PushReply,
  type ResendReply,
} from "@restoration/core/sync/contract";
import { newestStampIn } from "@restoration/core/sync/merge";
import { newestOf } from "@restoration/core/sync/stamp";
import { retryRefused } from "../database/changes";
import { afterPush } from "../database/parking";
import type { LocalDatabase } from "../database/localDatabase";
import { clearResends, nextResends, removeResends, type Resend } from "../database/resends";
import { learnServerTime } from "./clock";
import { applySyncUpdate, type SyncUpdate } from "./syncUpdate";
import { applyScopeStatus, parkOwnWork, without } from "./scopeStatus";

function confirm({ syncState, rowUpdates }: SyncUpdate, scope: string, records: StoredRecord[]): void {
  for (const record of records) rowUpdates.push({ address: record, scope, confirmed: record });
  syncState.newestSeen = newestOf([syncState.newestSeen, ...records.map(newestStampIn)]);
}

export const savePushReply = (db: LocalDatabase, scope: string, reply: PushReply): Promise<void> =>
  applySyncUpdate(db, async (update) => {
    confirm(update, scope, reply.records);
    update.outbox = afterPush(update.outbox, reply.outcomes, db.options.newId);
    await applyScopeStatus(update, scope, reply.scopeStatus);
    learnServerTime(update, reply.now);
  });

export const saveResendReply = (
  db: LocalDatabase,
  scope: string,
  sent: Resend[],
  reply: ResendReply,
): Promise<void> =>
  applySyncUpdate(db, async (update) => {
    const { sql, syncState } = update;
    await applyScopeStatus(update, scope, reply.scopeStatus);
    if (reply.scopeStatus.status !== "current") return;

    const records = new Map(sent.map(({ record }) => [record.id, record]));
    for (const address of reply.missing.flatMap((id) => records.get(id) ?? []))
      update.rowUpdates.push({ address, scope, confirmed: null });
    const unsaved = reply.refused.flatMap((refused) => {
      const record = records.get(refused.op.id);
      return record ? { ...refused, record } : [];
    });
    parkOwnWork(update, scope, unsaved);

    await removeResends(sql, sent);
    if ((await nextResends(sql, scope, 1)).length) return;
    await clearResends(sql, scope);
    syncState.resending = without(syncState.resending, scope);
  });

export async function savePullReply(db: LocalDatabase, reply: PullReply): Promise<void> {
  await applySyncUpdate(db, async (update) => {
    const { syncState } = update;
    syncState.paused = [];
    for (const { id, scopeStatus, cursor, records } of reply.scopes) {
      await applyScopeStatus(update, id, scopeStatus);
      // The server's older copies must not replace those that it has yet to be sent.
      if (scopeStatus.status !== "current" || syncState.resending.includes(id)) continue;
      confirm(update, id, records);
      syncState.cursors = { ...syncState.cursors, [id]: cursor };
    }
    syncState.isInitialSyncDone ||= !reply.more && !syncState.resending.includes(ACCOUNT_SCOPE);
    learnServerTime(update, reply.now);
  });
  await saveSubscription(db, reply.subscription);
}

/** A plan with more room brings back the assets that the old one refused. */
export async function saveSubscription(db: LocalDatabase, subscription: Subscription): Promise<void> {
  const known = db.state.getState().syncState.subscription;
  if (isSameValue(known, subscription)) return;
  if ((subscription.assetLimit ?? Infinity) > (known.assetLimit ?? Infinity)) {
    await retryRefused(db, ({ refusal }) => refusal?.code === "asset_limit");
  }
  await db.transact(({ syncState }) => ({ syncState: { ...syncState, subscription } }));
}
