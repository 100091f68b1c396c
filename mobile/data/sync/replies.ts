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
import { retryRefused } from "../store/changes";
import { afterPush } from "../store/parking";
import type { RecordStore } from "../store/recordStore";
import { clearResends, nextResends, removeResends, type Resend } from "../store/resends";
import { learnServerTime } from "./clock";
import { withDraft, type Draft } from "./draft";
import { learnStanding, parkOwnWork, without } from "./standing";

function confirm({ memory, touches }: Draft, scope: string, records: StoredRecord[]): void {
  for (const record of records) touches.push({ address: record, scope, confirmed: record });
  memory.newestSeen = newestOf([memory.newestSeen, ...records.map(newestStampIn)]);
}

export const storePushReply = (store: RecordStore, scope: string, reply: PushReply): Promise<void> =>
  withDraft(store, async (draft) => {
    confirm(draft, scope, reply.records);
    draft.outbox = afterPush(draft.outbox, reply.outcomes, store.options.newId);
    await learnStanding(draft, scope, reply.standing);
    learnServerTime(draft, reply.now);
  });

export const storeResendReply = (
  store: RecordStore,
  scope: string,
  sent: Resend[],
  reply: ResendReply,
): Promise<void> =>
  withDraft(store, async (draft) => {
    const { sql, memory } = draft;
    await learnStanding(draft, scope, reply.standing);
    if (reply.standing.status !== "current") return;

    const records = new Map(sent.map(({ record }) => [record.id, record]));
    for (const address of reply.missing.flatMap((id) => records.get(id) ?? []))
      draft.touches.push({ address, scope, confirmed: null });
    const unsaved = reply.refused.flatMap((refused) => {
      const record = records.get(refused.op.id);
      return record ? { ...refused, record } : [];
    });
    parkOwnWork(draft, scope, unsaved);

    await removeResends(sql, sent);
    if ((await nextResends(sql, scope, 1)).length) return;
    await clearResends(sql, scope);
    memory.resending = without(memory.resending, scope);
  });

export async function storePullReply(store: RecordStore, reply: PullReply): Promise<void> {
  await withDraft(store, async (draft) => {
    const { memory } = draft;
    memory.paused = [];
    for (const { id, standing, cursor, records } of reply.scopes) {
      await learnStanding(draft, id, standing);
      // The server's older copies must not replace those that it has yet to be sent.
      if (standing.status !== "current" || memory.resending.includes(id)) continue;
      confirm(draft, id, records);
      memory.cursors = { ...memory.cursors, [id]: cursor };
    }
    memory.isFilled ||= !reply.more && !memory.resending.includes(ACCOUNT_SCOPE);
    learnServerTime(draft, reply.now);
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
