// The changes that the server has not accepted: those waiting to go, and those that it refused.
import { isSameValue } from "@restoration/core/records/ops";
import { CHANGES_PER_PUSH, type Change, type Refusal } from "@restoration/core/sync/contract";
import { idsEditedIfSplit } from "@restoration/core/sync/dependencies";
import type { Descriptions } from "@restoration/core/sync/refusedWork";

export interface OutboxItem {
  position: number;
  scope: string;
  change: Change;
  /** When it was made, by the phone's own clock, and the server's time that it is known to follow. */
  made?: { at: number; after: number };
  /** Queued by the upgrade to format 3, or by version 0.2.0 after a restore. It is nothing that the user did. */
  isAutomatic?: true;
  /** Set once it is parked under "Not saved". */
  refusal?: Refusal;
  /** Of all that the change names, as it was when the change joined the outbox. */
  descriptions?: Descriptions;
}

// About 15 seconds at 128 kbit/s, so that a link which often drops still makes progress.
export const BATCH_CHARACTERS = 240_000;

export const waitingIn = (outbox: OutboxItem[]): OutboxItem[] => outbox.filter(({ refusal }) => !refusal);

export const nextPosition = (outbox: OutboxItem[]): number => (outbox.at(-1)?.position ?? 0) + 1;

/** The oldest waiting changes that can go in one request. */
export function nextBatch(outbox: OutboxItem[], most = CHANGES_PER_PUSH): OutboxItem[] {
  const batch: OutboxItem[] = [];
  const mayBeResent = new Set<string>();
  let size = 0;
  for (const item of waitingIn(outbox).slice(0, most)) {
    size += JSON.stringify(item.change).length;
    if (batch[0] && (size > BATCH_CHARACTERS || item.scope !== batch[0].scope)) break;
    // A record's edits must arrive in order, or its texts would be merged as if two phones had written them.
    if (item.change.ops.some(({ id }) => mayBeResent.has(id))) break;
    for (const id of idsEditedIfSplit(item.change.ops)) mayBeResent.add(id);
    batch.push(item);
  }
  return batch;
}

/** The items of `outbox` that `other` lacks, or has in another form. */
export function itemsOnlyIn(outbox: OutboxItem[], other: OutboxItem[]): OutboxItem[] {
  const byPosition = new Map(other.map((item) => [item.position, item]));
  return outbox.filter((item) => !isSameValue(item, byPosition.get(item.position)));
}
