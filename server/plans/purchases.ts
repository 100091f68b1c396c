// Records a purchase. The server believes the store, never the phone.
import { productNamed, TRIAL_MS, type Receipt } from "@restoration/core/plans/entitlement";
import type { FastifyBaseLogger } from "fastify";
import type { SubscriptionRow } from "../db/schema";
import { ApiError, logFault } from "../http/errors";
import { countTry } from "../http/throttle";
import type { Services } from "../services";
import { storeUnavailable, type StorePurchase } from "./store";
import { findSubscription, isSomeoneElses } from "./subscriptions";

type Terms = Omit<SubscriptionRow, "user_id" | "store" | "checked_at"> & Pick<StorePurchase, "acknowledge">;

const anotherAccounts = (): ApiError =>
  new ApiError(409, "purchase_taken", "That purchase belongs to another account.");

function simulatedTerms(
  { settings, now }: Services,
  userId: string,
  receipt: Receipt & { store: "simulated" },
  current?: SubscriptionRow,
): Terms {
  if (!settings.local)
    throw new ApiError(403, "simulated_purchase", "This server takes no simulated purchases.");
  const { plan, period, expired } = receipt;
  const trial_ends_at = current?.trial_ends_at ?? now() + TRIAL_MS;
  return {
    purchase_id: userId,
    environment: null,
    plan,
    period,
    state: expired ? "expired" : "active",
    renews_at: null,
    trial_ends_at,
  };
}

/** Null if the purchase changes nothing. */
async function storeTerms(
  services: Services,
  userId: string,
  receipt: Exclude<Receipt, { store: "simulated" }>,
  current?: SubscriptionRow,
): Promise<Terms | null> {
  const { db, stores, now } = services;
  const store = stores[receipt.store];
  if (!store) throw storeUnavailable(new Error(`The server has no key for the ${receipt.store} store.`));
  await countTry(services, "receiptsFromAccount", userId);
  const purchase = await store(receipt.purchaseId).catch((error: unknown) =>
    Promise.reject(storeUnavailable(error)),
  );
  const product = purchase && productNamed(purchase.productId);
  if (!purchase || !product) throw new ApiError(400, "purchase_unknown", "The store knows no such purchase.");
  const { purchaseId, replaces, state, isTrial, expiresAt, environment, acknowledge } = purchase;
  if (state === "pending")
    throw new ApiError(409, "purchase_pending", "The purchase has not been paid for yet.");
  if (await isSomeoneElses(db, userId, purchase)) throw anotherAccounts();

  const continuesCurrent = [purchaseId, replaces].includes(current?.purchase_id ?? "");
  if (state === "expired" && !continuesCurrent) return null;
  if (isTrial && current && current.store !== "simulated" && !continuesCurrent) {
    throw new ApiError(409, "second_trial", "This account has had its free trial.");
  }
  if (purchase.accountId === userId) {
    // One Apple account keeps its purchase id when it subscribes again for another of ours.
    await db
      .updateTable("subscriptions")
      .set((row) => ({ state: "expired", store: "released", purchase_id: row.ref("user_id") }))
      .where((row) => row.and({ store: receipt.store, purchase_id: purchaseId }))
      .where("user_id", "!=", userId)
      .execute();
  }
  const firstTrialEnd = isTrial ? Math.min(expiresAt ?? Infinity, now() + TRIAL_MS) : now();
  const trial_ends_at = (current?.store !== "simulated" && current?.trial_ends_at) || firstTrialEnd;
  return {
    purchase_id: purchaseId,
    ...product,
    state,
    renews_at: expiresAt,
    trial_ends_at,
    environment,
    acknowledge,
  };
}

export async function recordPurchase(
  services: Services,
  userId: string,
  receipt: Receipt,
  log: FastifyBaseLogger,
): Promise<void> {
  const current = await findSubscription(services.db, userId);
  const terms =
    receipt.store === "simulated"
      ? simulatedTerms(services, userId, receipt, current)
      : await storeTerms(services, userId, receipt, current);
  if (!terms) return;
  const { acknowledge, ...columns } = terms;
  const row: SubscriptionRow = {
    ...columns,
    user_id: userId,
    store: receipt.store,
    checked_at: services.now(),
  };
  await services.db
    .insertInto("subscriptions")
    .values(row)
    .onConflict((conflict) => conflict.column("user_id").doUpdateSet(row))
    .execute()
    // The table allows a purchase to one account, however many ask at once.
    .catch((error: { code?: string }) =>
      Promise.reject(/^(SQLITE_CONSTRAINT_UNIQUE|23505)$/.test(error.code ?? "") ? anotherAccounts() : error),
    );
  // The plan is paid for either way. The phone acknowledges it too, and so does the next check.
  if (row.state !== "expired")
    await acknowledge?.().catch((error: unknown) => logFault(log, error, "not_acknowledged"));
}
