// The phone's app store, for the signed-in user.
import { useEffect } from "react";
import type { Workspace } from "../data/workspace";
import { openStoreBilling } from "../services/billing/storeBilling";
import { useSubscription } from "./useSubscription";
import { useWorkspace } from "./useWorkspace";

type StoreBilling = ReturnType<typeof openStoreBilling>;

// The screen that starts a purchase and the listener that hears its end must share one.
const opened = new WeakMap<Workspace, StoreBilling>();

/** Hears the store for as long as the user is signed in. */
export function useStoreWatch(): void {
  const { db, recordReceipt } = useWorkspace();
  const billing = useStoreBilling();
  useEffect(() => billing?.watch(), [billing]);
  // A server that was restored from a backup may have forgotten a purchase that the store still knows.
  useEffect(
    () =>
      db.state.subscribe(({ syncState }, before) => {
        if (syncState.subscription.plan !== "free" || before.syncState.subscription.plan === "free") return;
        billing
          ?.currentEntitlement()
          .then((receipt) => receipt && recordReceipt(receipt))
          .catch(() => undefined);
      }),
    [billing, recordReceipt, db],
  );
}

/** Null in a browser, and where the server simulates purchases. */
export function useStoreBilling(): StoreBilling {
  const workspace = useWorkspace();
  const { db, recordReceipt } = workspace;
  if (!opened.has(workspace)) {
    const hasHadTrial = (): boolean => db.state.getState().syncState.subscription.trialEndsAt !== null;
    opened.set(
      workspace,
      openStoreBilling({ userId: db.options.userId, hasHadTrial, record: recordReceipt }),
    );
  }
  return useSubscription().simulated ? null : (opened.get(workspace) ?? null);
}
