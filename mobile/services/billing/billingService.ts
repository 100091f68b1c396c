// How plans are bought. The server, not the phone, decides what a receipt is worth.
import type { Product, Receipt } from "@restoration/core/plans/entitlement";
import type { PaidPlan, Period } from "@restoration/core/plans/plan";

export interface PlanOffer extends Product {
  /** As the store writes it. Null when nothing is charged. */
  price: string | null;
  /** Whether buying it now starts a free trial. */
  hasTrial: boolean;
}

/** A deferred change of plan starts at the next renewal. */
export type PurchaseOutcome = "purchased" | "deferred" | "cancelled" | "failed" | "pending";

/** Hands a receipt to the server. A purchase counts only once this has succeeded. */
export type RecordReceipt = (receipt: Receipt) => Promise<void>;

export interface StoreAccount {
  userId: string;
  hasHadTrial: () => boolean;
  record: RecordReceipt;
}

export interface BillingService {
  listPlans(): Promise<PlanOffer[]>;
  purchase(plan: PaidPlan, period: Period): Promise<PurchaseOutcome>;
  /** Answers whether there was a purchase to restore. */
  restore(): Promise<boolean>;
  currentEntitlement(): Promise<Receipt | null>;
  openManage(): Promise<void>;
}
