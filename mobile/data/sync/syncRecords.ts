// One whole sync: push until the outbox is empty, then pull until nothing is new.
import { BYTES_PER_PUSH, CHANGES_PER_PUSH } from "@restoration/core/sync/contract";
import { ApiFailure, type Api } from "../../services/api/client";
import { noticeDeletions } from "../deletions";
import { nextBatch, type OutboxItem } from "../store/outbox";
import { afterPush } from "../store/parking";
import type { RecordStore } from "../store/recordStore";
import { startEpoch, storePullReply, storePushReply } from "./replies";

type SyncApi = Pick<Api, "push" | "pull">;

/** Answers false if the batch is too large for the server, or for a proxy in front of it. */
async function pushBatch(
  store: RecordStore,
  api: SyncApi,
  scope: string,
  batch: OutboxItem[],
): Promise<boolean> {
  const { epoch } = store.state.getState().memory;
  const request = { epoch, scope, changes: batch.map(({ change }) => change) };
  // A server hangs up on a body that is far too large, which would look like a bad connection for ever.
  if (batch.length === 1 && new TextEncoder().encode(JSON.stringify(request)).length > BYTES_PER_PUSH)
    return false;
  try {
    const reply = await api.push(request);
    await (epoch && reply.epoch !== epoch
      ? startEpoch(store, reply.epoch)
      : storePushReply(store, scope, reply));
    return true;
  } catch (error) {
    if (error instanceof ApiFailure && error.status === 413) return false;
    throw error;
  }
}

/** Answers whether there is more to pull. */
async function pullPage(store: RecordStore, api: SyncApi): Promise<boolean> {
  const { epoch, cursors } = store.state.getState().memory;
  const reply = await api.pull({ epoch, cursors });
  await (epoch && reply.epoch !== epoch ? startEpoch(store, reply.epoch) : storePullReply(store, reply));
  return reply.more;
}

export async function syncRecords(store: RecordStore, api: SyncApi): Promise<void> {
  let most = CHANGES_PER_PUSH;
  let mustPull = true;
  for (;;) {
    const batch = nextBatch(store.state.getState().outbox, most);
    const [first] = batch;
    if (!first && !mustPull) return noticeDeletions(store);
    if (!first) {
      mustPull = await pullPage(store, api);
      continue;
    }
    mustPull = true;
    if (await pushBatch(store, api, first.scope, batch)) continue;
    if (batch.length > 1) most = Math.ceil(batch.length / 2);
    else
      await store.transact(({ outbox }) => ({
        outbox: afterPush(
          outbox,
          [{ id: first.change.id, refusal: { code: "too_large" } }],
          store.options.newId,
        ),
      }));
  }
}
