// Keeping to the server's time, also when the phone's clock has been changed since the last sync.
import { CLOCK_JUMP_MS } from "@restoration/core/sync/contract";
import { deviceOf, nextStamp } from "@restoration/core/sync/stamp";
import type { OutboxItem } from "../database/outbox";
import type { SyncState } from "../database/localDatabase";
import type { SyncUpdate } from "./syncUpdate";

// A smaller drift is the network's delay, and is not worth a write.
const CLOCK_TOLERANCE_MS = 1000;
const HEARD_AT_TOLERANCE_MS = 5 * 60_000;

/**
 * A change was made between the last reply and now. If only the new offset puts it there, then the clock had already
 * been changed, for this change and for all that follow it. Where either offset could be right, its stamp stays.
 */
function restamped(
  outbox: OutboxItem[],
  syncState: SyncState,
  newOffset: number,
  serverNow: number,
): OutboxItem[] {
  let previous = "";
  let isAfterJump = false;
  return outbox.map((item) => {
    const { made, change } = item;
    if (!made || item.refusal) return item;
    const isPossibleWith = (offset: number): boolean =>
      made.at + offset >= made.after - CLOCK_JUMP_MS && made.at + offset <= serverNow + CLOCK_JUMP_MS;
    const device = deviceOf(change.stamp);
    isAfterJump ||= !isPossibleWith(syncState.clockOffset);
    if (isAfterJump && isPossibleWith(newOffset))
      previous = nextStamp(previous, Math.max(made.at + newOffset, made.after + 1), device);
    else previous = change.stamp > previous ? change.stamp : nextStamp(previous, 0, device);
    // Its time is settled, since the offset that it was made with is about to be forgotten.
    return { ...item, made: undefined, change: { ...change, stamp: previous } };
  });
}

export function learnServerTime(update: SyncUpdate, serverNow: number): void {
  const { syncState } = update;
  const offset = serverNow - update.options.now();
  const drift = Math.abs(offset - syncState.clockOffset);
  if (drift > CLOCK_JUMP_MS) update.outbox = restamped(update.outbox, syncState, offset, serverNow);
  if (drift > CLOCK_TOLERANCE_MS) syncState.clockOffset = offset;
  if (update.rowUpdates.length || Math.abs(serverNow - syncState.heardAt) > HEARD_AT_TOLERANCE_MS)
    syncState.heardAt = serverNow;
}
