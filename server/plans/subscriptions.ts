// The recorded subscription of each account.
import {
  subscriptionAt,
  TRIAL_MS,
  type Entitlement,
  type Receipt,
} from "@restoration/core/plans/entitlement";
import type { Subscription } from "@restoration/core/plans/plan";
import type { SubscriptionRow } from "../db/schema";
import { ApiError } from "../http/errors";
import type { Services } from "../services";

const findRow = ({ db }: Services, userId: string): Promise<SubscriptionRow | undefined> =>
  db.selectFrom("subscriptions").selectAll().where("user_id", "=", userId).executeTakeFirst();

function entitlementOf(row: SubscriptionRow, isLocal: boolean): Entitlement {
  // A data folder that was first used in local mode keeps no plan that nobody paid for.
  const state = row.store === "simulated" && !isLocal ? "expired" : row.state;
  return {
    plan: row.plan,
    period: row.period,
    state,
    renewsAt: row.renews_at,
    trialEndsAt: row.trial_ends_at,
  };
}

export async function subscriptionOf(services: Services, userId: string): Promise<Subscription> {
  const { local } = services.settings;
  const row = await findRow(services, userId);
  return { ...subscriptionAt(row ? entitlementOf(row, local) : null, services.now()), simulated: local };
}

export async function recordPurchase(services: Services, userId: string, receipt: Receipt): Promise<void> {
  const { db, now, settings } = services;
  if (!settings.local)
    throw new ApiError(403, "simulated_purchase", "This server takes no simulated purchases.");
  const held = await findRow(services, userId);
  const row: SubscriptionRow = {
    user_id: userId,
    store: receipt.store,
    purchase_id: userId,
    plan: receipt.plan,
    period: receipt.period,
    state: receipt.expired ? "expired" : "active",
    renews_at: null,
    trial_ends_at: held?.trial_ends_at ?? now() + TRIAL_MS,
    checked_at: now(),
  };
  await db
    .insertInto("subscriptions")
    .values(row)
    .onConflict((conflict) => conflict.column("user_id").doUpdateSet(row))
    .execute();
}
