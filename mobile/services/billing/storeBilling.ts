// The App Store and Google Play. A purchase is finished only once our server has recorded it.
import { productIdOf, productNamed, PRODUCTS, type Receipt } from "@restoration/core/plans/entitlement";
import type { PaidPlan, Period } from "@restoration/core/plans/plan";
import Constants from "expo-constants";
import * as Iap from "expo-iap";
import { Platform } from "react-native";
import type { BillingService, PlanOffer, PurchaseOutcome, StoreAccount } from "./billingService";

const ENDINGS: Record<string, PurchaseOutcome> = {
  [Iap.ErrorCode.UserCancelled]: "cancelled",
  [Iap.ErrorCode.DeferredPayment]: "pending",
  [Iap.ErrorCode.Pending]: "pending",
};
const outcomeOf = (error: unknown): PurchaseOutcome =>
  ENDINGS[(error as { code?: string }).code ?? ""] ?? "failed";

const receiptOf = ({ id, purchaseToken }: Iap.Purchase): Receipt =>
  Platform.OS === "ios"
    ? { store: "apple", purchaseId: id }
    : { store: "google", purchaseId: purchaseToken ?? "" };

const phasesOf = (offer?: Iap.SubscriptionOffer): Iap.PricingPhaseAndroid[] =>
  offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
const isTrial = (offer: Iap.SubscriptionOffer): boolean => phasesOf(offer)[0]?.priceAmountMicros === "0";

class StoreBilling implements BillingService {
  private connection: Promise<unknown> | undefined;
  private buying:
    { productId: string; end: (outcome: PurchaseOutcome | Promise<PurchaseOutcome>) => void } | undefined;

  constructor(private readonly account: StoreAccount) {}

  /** Results come through listeners, also for a purchase that was approved, or left unfinished, while the app was closed. */
  watch(): () => void {
    const listeners = [
      Iap.purchaseUpdatedListener((purchase) => {
        const outcome = this.settle(purchase);
        if (purchase.productId === this.buying?.productId) this.buying.end(outcome);
        // It stays unfinished, so the store offers it again at the next start.
        else outcome.catch(() => undefined);
      }),
      Iap.purchaseErrorListener((error) => this.buying?.end(outcomeOf(error))),
    ];
    void this.settleUnacknowledged().catch(() => undefined);
    return () => listeners.forEach((listener) => listener.remove());
  }

  async listPlans(): Promise<PlanOffer[]> {
    const products = await this.products(PRODUCTS.map(productIdOf));
    return PRODUCTS.flatMap((product) => {
      const found = products.find(({ id }) => id === productIdOf(product));
      // On Android the product's own price can be the trial's. The last phase is the one that recurs.
      const recurring = phasesOf(found?.subscriptionOffers?.[0]).at(-1)?.formattedPrice;
      return found ? [{ ...product, price: recurring ?? found.displayPrice }] : [];
    });
  }

  async purchase(plan: PaidPlan, period: Period): Promise<PurchaseOutcome> {
    const sku = productIdOf({ plan, period });
    const { userId } = this.account;
    const request = async (): Promise<unknown> => {
      await this.connect();
      const google = Platform.OS === "android" ? await this.playRequest(sku) : undefined;
      return Iap.requestPurchase({
        type: "subs",
        request: { apple: { sku, appAccountToken: userId }, google },
      });
    };
    return new Promise<PurchaseOutcome>((end) => {
      this.buying = { productId: sku, end };
      request().catch((error: unknown) => end(outcomeOf(error)));
    }).finally(() => (this.buying = undefined));
  }

  async restore(): Promise<boolean> {
    await this.connect();
    await Iap.restorePurchases();
    const held = await this.held();
    return !!held && (await this.settle(held)) === "purchased";
  }

  async currentEntitlement(): Promise<Receipt | null> {
    const held = await this.held();
    return held ? receiptOf(held) : null;
  }

  async openManage(): Promise<void> {
    const packageNameAndroid = Constants.expoConfig?.android?.package;
    await Iap.deepLinkToSubscriptions({
      packageNameAndroid,
      skuAndroid: (await this.held())?.productId ?? "",
    });
  }

  private connect(): Promise<unknown> {
    return (this.connection ??= Iap.initConnection().catch((error: unknown) => {
      this.connection = undefined;
      throw error;
    }));
  }

  private async products(skus: string[]): Promise<Iap.ProductSubscription[]> {
    await this.connect();
    return ((await Iap.fetchProducts({ skus, type: "subs" })) ?? []) as Iap.ProductSubscription[];
  }

  private async held(): Promise<Iap.Purchase | undefined> {
    await this.connect();
    return (await Iap.getAvailablePurchases())
      .filter(({ productId, purchaseState }) => productNamed(productId) && purchaseState === "purchased")
      .sort((a, b) => b.transactionDate - a.transactionDate)[0];
  }

  /** Play wants to be told which offer is taken, and which purchase it replaces. */
  private async playRequest(sku: string): Promise<Iap.RequestSubscriptionAndroidProps> {
    const offers = (await this.products([sku]))[0]?.subscriptionOffers ?? [];
    const offer =
      (this.account.hasHadTrial() ? undefined : offers.find(isTrial)) ??
      offers.find((each) => !isTrial(each));
    const old = await this.held();
    return {
      skus: [sku],
      obfuscatedAccountId: this.account.userId,
      subscriptionOffers: [{ sku, offerToken: offer?.offerTokenAndroid ?? "" }],
      ...(old && {
        purchaseToken: old.purchaseToken,
        subscriptionProductReplacementParams: {
          oldProductId: old.productId,
          replacementMode: "with-time-proration",
        },
      }),
    };
  }

  /** Play does not offer these again by itself, and refunds them after three days. */
  private async settleUnacknowledged(): Promise<void> {
    const held = await this.held();
    if (held && "isAcknowledgedAndroid" in held && !held.isAcknowledgedAndroid) await this.settle(held);
  }

  private async settle(purchase: Iap.Purchase): Promise<PurchaseOutcome> {
    if (purchase.purchaseState === "pending") return "pending";
    await this.account.record(receiptOf(purchase));
    await Iap.finishTransaction({ purchase, isConsumable: false });
    return "purchased";
  }
}

export const openStoreBilling = (account: StoreAccount): (BillingService & { watch(): () => void }) | null =>
  new StoreBilling(account);
