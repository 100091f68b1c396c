// The work that the server does when it starts, and then every hour.
import { finishDeletions } from "./accounts/deletion";
import { pruneSessions, pruneUnverifiedAccounts } from "./accounts/pruning";
import { pruneUnsubscribeTokens } from "./deadlineMail/unsubscribe";
import { sweepFiles } from "./media/sweep";
import type { Services } from "./services";
import { pruneHistory } from "./sync/history";
import { purgeExpired } from "./sync/purge";

export const HOUSEKEEPING_INTERVAL_MS = 3_600_000;

// Each is safe to run at any time, and by several processes at once.
const TASKS = [
  finishDeletions,
  purgeExpired,
  sweepFiles,
  pruneHistory,
  pruneSessions,
  pruneUnverifiedAccounts,
  pruneUnsubscribeTokens,
];

/** A task that fails is tried again the next time, and does not hold up the others. */
export async function runHousekeeping(services: Services, onError: (error: unknown) => void): Promise<void> {
  for (const task of TASKS) await task(services).catch(onError);
}
