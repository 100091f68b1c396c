import { receipt } from "@restoration/core/plans/entitlement";
import { subscription } from "@restoration/core/plans/plan";
import { verified } from "../accounts/sessions";
import type { Api } from "../http/api";
import type { Services } from "../services";
import { recordPurchase } from "./purchases";
import { subscriptionOf } from "./subscriptions";

export function addPlanRoutes(api: Api, services: Services): void {
  api.post(
    "/subscription",
    { onRequest: verified(services), schema: { body: receipt, response: { 200: subscription } } },
    async ({ user, body, log }) => {
      await recordPurchase(services, user.id, body, log);
      return subscriptionOf(services, user.id);
    },
  );
}
