// The changes that the server has not accepted: those waiting to go, and those that it refused.
import { CHANGES_PER_PUSH, type Change, type Refusal } from "@restoration/core/sync/contract";

export interface OutboxItem {
  position: number;
  scope: string;
  change: Change;
  /** A record offered again to a restored server, not something that the user did. */
  isOffer?: true;
  /** Set once it is parked under "Not saved". */
  refusal?: Refusal;
}

// Under the 1 MB that proxies commonly allow.
const BATCH_CHARACTERS = 700_000;

export const waitingIn = (outbox: OutboxItem[]): OutboxItem[] => outbox.filter(({ refusal }) => !refusal);

/** The oldest waiting changes that can go in one request. */
export function nextBatch(outbox: OutboxItem[], most = CHANGES_PER_PUSH): OutboxItem[] {
  const batch: OutboxItem[] = [];
  let size = 0;
  for (const item of waitingIn(outbox).slice(0, most)) {
    size += JSON.stringify(item.change).length;
    if (batch[0] && (size > BATCH_CHARACTERS || item.scope !== batch[0].scope)) break;
    batch.push(item);
  }
  return batch;
}
