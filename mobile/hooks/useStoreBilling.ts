// The phone's app store, for the signed-in user.
import type { Workspace } from "../data/workspace";
import { openStoreBilling } from "../services/billing/storeBilling";
import { useSubscription, useWorkspace } from "./useWorkspace";

type StoreBilling = ReturnType<typeof openStoreBilling>;

// The screen that starts a purchase and the listener that hears its end must share one.
const opened = new WeakMap<Workspace, StoreBilling>();

/** Null in a browser, and where the server simulates purchases. */
export function useStoreBilling(): StoreBilling {
  const workspace = useWorkspace();
  const { store, recordReceipt } = workspace;
  if (!opened.has(workspace)) {
    const hasHadTrial = (): boolean => store.state.getState().memory.subscription.trialEndsAt !== null;
    opened.set(
      workspace,
      openStoreBilling({ userId: store.options.userId, hasHadTrial, record: recordReceipt }),
    );
  }
  return useSubscription().simulated ? null : (opened.get(workspace) ?? null);
}
