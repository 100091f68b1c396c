// The recorded subscription of each account, kept current with its store.
import { productNamed, subscriptionAt, type Entitlement } from "@restoration/core/plans/entitlement";
import type { Subscription } from "@restoration/core/plans/plan";
import type { Database, SubscriptionRow } from "../db/schema";
import type { Services } from "../services";
import type { StorePurchase } from "./store";

const DAY_MS = 86_400_000;
const RETRY_MS = 10 * 60_000;
// For this long after a failed payment, a store may still collect it.
const RECOVERY_MS = 60 * DAY_MS;

export const findSubscription = (db: Database, userId: string): Promise<SubscriptionRow | undefined> =>
  db.selectFrom("subscriptions").selectAll().where("user_id", "=", userId).executeTakeFirst();

/** A purchase that was made for an account which no longer exists may be restored to a new one. */
export async function isSomeoneElses(
  db: Database,
  userId: string,
  { accountId }: StorePurchase,
): Promise<boolean> {
  if (!accountId || accountId === userId) return false;
  return !!(await db.selectFrom("users").select("id").where("id", "=", accountId).executeTakeFirst());
}

/** Soon once the paid period is over, and otherwise daily, which notices refunds and changes made in the store. */
function isCheckDue({ state, renews_at, checked_at }: SubscriptionRow, now: number): boolean {
  const sinceEnd = now - (renews_at ?? now);
  if (state === "expired" && sinceEnd > RECOVERY_MS) return false;
  return now - checked_at >= (state !== "expired" && sinceEnd >= 0 ? RETRY_MS : DAY_MS);
}

async function withStoreCheck({ db, stores, now }: Services, row: SubscriptionRow): Promise<SubscriptionRow> {
  const store = stores[row.store as keyof typeof stores];
  if (!store || !isCheckDue(row, now())) return row;
  const update = (patch: Partial<SubscriptionRow>): Promise<unknown> =>
    db
      .updateTable("subscriptions")
      .set(patch)
      .where((current) => current.and({ user_id: row.user_id, purchase_id: row.purchase_id }))
      .execute();
  await update({ checked_at: now() });

  // A store that cannot be reached takes no plan away.
  const purchase = await store(row.purchase_id, row.environment).catch(() => undefined);
  if (purchase === undefined || purchase?.state === "pending") return row;
  if (!purchase && (row.renews_at ?? 0) > now()) return row;
  const patch: Partial<SubscriptionRow> =
    !purchase || (await isSomeoneElses(db, row.user_id, purchase))
      ? { state: "expired" }
      : {
          ...productNamed(purchase.productId),
          state: purchase.state,
          renews_at: purchase.expiresAt,
          environment: purchase.environment,
        };
  await update(patch);
  // If this fails, the next check tries again.
  if (patch.state !== "expired") await purchase?.acknowledge?.().catch(() => undefined);
  return { ...row, ...patch };
}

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
  const row = await findSubscription(services.db, userId);
  const current = row ? entitlementOf(await withStoreCheck(services, row), local) : null;
  return { ...subscriptionAt(current, services.now()), simulated: local };
}
