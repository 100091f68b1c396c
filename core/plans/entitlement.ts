// What a purchase entitles its account to at a given moment.
import * as z from "zod";
import {
  ASSET_LIMITS,
  FREE_SUBSCRIPTION,
  PAID_PLANS,
  paidPlan,
  period,
  type PaidPlan,
  type Period,
  type Subscription,
} from "./plan";

const DAY_MS = 86_400_000;
export const TRIAL_MS = 14 * DAY_MS;

/** What a phone hands the server as proof of a purchase. */
export const receipt = z.discriminatedUnion("store", [
  z.object({ store: z.literal("simulated"), plan: paidPlan, period, expired: z.boolean() }),
  // Apple's transaction id, or Google's purchase token.
  z.object({ store: z.enum(["apple", "google"]), purchaseId: z.string().regex(/^\w[\w.-]{0,1000}$/) }),
]);
export type Receipt = z.infer<typeof receipt>;

export interface Product {
  plan: PaidPlan;
  period: Period;
}

/** The eight subscriptions that both stores sell. */
export const PRODUCTS: Product[] = PAID_PLANS.flatMap((plan) =>
  period.options.map((period) => ({ plan, period })),
);
export const productIdOf = ({ plan, period }: Product): string => `${plan}_${period}`;
export const productNamed = (id: string): Product | undefined =>
  PRODUCTS.find((product) => productIdOf(product) === id);

export interface Entitlement extends Product {
  state: "active" | "grace" | "expired";
  renewsAt: number | null;
  /** Set once for an account, and kept through every change of plan. */
  trialEndsAt: number | null;
}

export function subscriptionAt(current: Entitlement | null, now: number): Omit<Subscription, "simulated"> {
  if (!current) return FREE_SUBSCRIPTION;
  const { plan, period, state, renewsAt, trialEndsAt } = current;
  if (state === "expired") return { ...FREE_SUBSCRIPTION, status: "expired", trialEndsAt };
  const status = state === "active" && trialDaysLeft(trialEndsAt, now) > 0 ? "trial" : state;
  return { plan, period, status, trialEndsAt, renewsAt, assetLimit: ASSET_LIMITS[plan] };
}

export const trialDaysLeft = (trialEndsAt: number | null, now: number): number =>
  Math.max(0, Math.ceil(Math.min(TRIAL_MS, (trialEndsAt ?? 0) - now) / DAY_MS));
