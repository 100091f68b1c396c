// The store that this server takes purchases from.
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { storeSubscription } from "../../data/sync/replies";
import { showMenu, showToast } from "../../hooks/prompts";
import { useSubscription, useWorkspace } from "../../hooks/useWorkspace";
import type { BillingService, PurchaseOutcome, RecordReceipt } from "../../services/billing/billingService";
import { LocalBilling } from "../../services/billing/localBilling";

function manageSimulation(billing: LocalBilling): void {
  const next = (label: string, outcome: PurchaseOutcome) => ({
    label,
    icon: billing.nextOutcome === outcome ? ("radio-button-on" as const) : ("radio-button-off" as const),
    onPress: () => (billing.nextOutcome = outcome),
  });
  showMenu(t`Simulated store`, [
    next(t`Purchases succeed`, "purchased"),
    next(t`Purchases fail`, "failed"),
    next(t`Purchases are cancelled`, "cancelled"),
    next(t`Purchases stay pending`, "pending"),
    {
      label: t`Expire the subscription now`,
      icon: "hourglass",
      tone: "danger",
      onPress: () => billing.expire().then(() => showToast(t`Expired.`)),
    },
  ]);
}

/** Null where nothing can be bought. */
export function useBilling(): BillingService | null {
  const { store, options } = useWorkspace();
  const subscription = useSubscription();
  const [billing] = useState(() => {
    const record: RecordReceipt = async (receipt) => {
      const recorded = await options.api.recordPurchase(receipt);
      await storeSubscription(store, recorded);
      return recorded;
    };
    if (!subscription.simulated) return null;
    const local: LocalBilling = new LocalBilling(record, async () => manageSimulation(local), subscription);
    return local;
  });
  return billing;
}
