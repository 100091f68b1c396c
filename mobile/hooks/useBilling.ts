// The store that this server takes purchases from.
import { t } from "@lingui/core/macro";
import { useState } from "react";

import { showMenu, showToast } from "./prompts";
import { useStoreBilling } from "./useStoreBilling";
import { useSubscription } from "./useSubscription";
import { useWorkspace } from "./useWorkspace";
import type { BillingService, PurchaseOutcome } from "../services/billing/billingService";
import { LocalBilling } from "../services/billing/localBilling";

function manageSimulation(billing: LocalBilling): void {
  const next = (label: string, outcome: PurchaseOutcome) => ({
    label,
    icon: billing.nextOutcome === outcome ? ("radio-button-on" as const) : ("radio-button-off" as const),
    onPress: () => (billing.nextOutcome = outcome),
  });
  showMenu(t`Simulated store`, [
    next(t`Purchases succeed`, "purchased"),
    next(t`Purchases fail`, "failed"),
    next(t`Purchases are canceled`, "cancelled"),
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
  const { recordReceipt } = useWorkspace();
  const subscription = useSubscription();
  const [simulation] = useState(() => {
    const local: LocalBilling = new LocalBilling(
      recordReceipt,
      async () => manageSimulation(local),
      subscription,
    );
    return local;
  });
  return useStoreBilling() ?? (subscription.simulated ? simulation : null);
}
