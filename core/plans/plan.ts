// Plans differ in how many assets they allow. The server also gives Free less storage.
import * as z from "zod";

export const PAID_PLANS = ["rat", "double_rat", "rat_fink", "professional"] as const;
export const paidPlan = z.enum(PAID_PLANS);
export const period = z.enum(["month", "year"]);
export type PaidPlan = z.infer<typeof paidPlan>;
export type Period = z.infer<typeof period>;
export type Plan = PaidPlan | "free";

export const ASSET_LIMITS: Record<Plan, number | null> = {
  free: 1,
  rat: 2,
  double_rat: 3,
  rat_fink: 4,
  professional: null,
};

export const subscription = z.object({
  plan: z.enum(["free", ...PAID_PLANS]),
  period: z.enum(["month", "year", "none"]),
  status: z.enum(["trial", "active", "grace", "expired"]),
  trialEndsAt: z.number().nullable(),
  renewsAt: z.number().nullable(),
  assetLimit: z.int().nullable(),
  /** Whether this server takes simulated purchases, as it does in local mode. */
  simulated: z.boolean(),
});
export type Subscription = z.infer<typeof subscription>;

export const FREE_SUBSCRIPTION: Subscription = {
  plan: "free",
  period: "none",
  status: "active",
  trialEndsAt: null,
  renewsAt: null,
  assetLimit: ASSET_LIMITS.free,
  simulated: false,
};

export const hasRoom = (assetLimit: number | null, activeAssets: number): boolean =>
  assetLimit === null || activeAssets < assetLimit;

/** How many assets would have to be archived before another could be added. */
export const assetsToArchive = (assetLimit: number | null, activeAssets: number): number =>
  Math.max(0, activeAssets + 1 - (assetLimit ?? Infinity));
