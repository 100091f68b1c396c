// The changes that the server has not accepted: those waiting to go, and those that it refused.
import { CHANGES_PER_PUSH, type Change, type Refusal } from "@restoration/core/sync/contract";

export interface OutboxItem {
  position: number;
  scope: string;
  change: Change;
  /** When it was made, by the phone's own clock, and the server's time that it is known to follow. */
  made?: { at: number; after: number };
  /** Queued by the upgrade to format 3, or by version 0.2.0 after a restore. It is nothing that the user did. */
  isOffer?: true;
  /** Set once it is parked under "Not saved". */
  refusal?: Refusal;
}

// About 15 seconds at 128 kbit/s, so that a link which often drops still makes progress.
export const BATCH_CHARACTERS = 240_000;

export const waitingIn = (outbox: OutboxItem[]): OutboxItem[] => outbox.filter(({ refusal }) => !refusal);

export const nextPosition = (outbox: OutboxItem[]): number => (outbox.at(-1)?.position ?? 0) + 1;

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
