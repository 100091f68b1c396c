// The App Store and Google Play. A purchase is finished only once our server has recorded it.
import { productIdOf, productNamed, PRODUCTS, type Receipt } from "@restoration/core/plans/entitlement";
import type { PaidPlan, Period } from "@restoration/core/plans/plan";
import Constants from "expo-constants";
import * as Iap from "expo-iap";
import { AppState, Platform } from "react-native";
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

/** On Android the product's own price can be the trial's. The last phase is the one that recurs. */
const priceOf = (product: Iap.ProductSubscription): string =>
  phasesOf(product.subscriptionOffers?.[0]).at(-1)?.formattedPrice ?? product.displayPrice;

/** Play lists only the offers that this user can have. The App Store lists all, and must be asked. */
async function offersTrial(product: Iap.ProductSubscription): Promise<boolean> {
  if (product.platform !== "ios") return product.subscriptionOffers.some(isTrial);
  const { introductoryPricePaymentModeIOS: offer, subscriptionGroupIdIOS: groupId } = product;
  return offer === "free-trial" && !!groupId && Iap.isEligibleForIntroOfferIOS(groupId);
}

interface OpenRequest {
  sku: string;
  resolve: (purchase: Iap.Purchase) => void;
  reject: (error: unknown) => void;
}

class StoreBilling implements BillingService {
  private connection: Promise<unknown> | undefined;
  private openRequest: OpenRequest | undefined;

  constructor(private readonly account: StoreAccount) {}

  /** Also hears of a purchase that was approved, or left unfinished, while the app was closed. */
  watch(): () => void {
    // A purchase that cannot be settled now stays unfinished, and the store offers it again.
    const ignore = (): undefined => undefined;
    const listeners = [
      Iap.purchaseUpdatedListener((purchase) => {
        if (purchase.productId === this.openRequest?.sku) this.openRequest.resolve(purchase);
        else this.settle(purchase).catch(ignore);
      }),
      Iap.purchaseErrorListener((error) => this.openRequest?.reject(error)),
      AppState.addEventListener("change", (state) => {
        if (state === "active") this.settleUnacknowledged().catch(ignore);
      }),
    ];
    this.settleUnacknowledged().catch(ignore);
    return () => listeners.forEach((listener) => listener.remove());
  }

  async listPlans(): Promise<PlanOffer[]> {
    const products = await this.products(PRODUCTS.map(productIdOf));
    const offers: PlanOffer[] = [];
    for (const product of PRODUCTS) {
      const found = products.find(({ id }) => id === productIdOf(product));
      if (!found) continue;
      const hasTrial = !this.account.hasHadTrial() && (await offersTrial(found));
      offers.push({ ...product, price: priceOf(found), hasTrial });
    }
    return offers;
  }

  async purchase(plan: PaidPlan, period: Period): Promise<PurchaseOutcome> {
    const sku = productIdOf({ plan, period });
    let purchase: Iap.Purchase | undefined;
    try {
      await this.connect();
      purchase = await this.request(sku, Platform.OS === "android" ? await this.playRequest(sku) : undefined);
    } catch (error) {
      return outcomeOf(error);
    }
    if (!purchase) return "failed";
    const outcome = await this.settle(purchase);
    // The App Store answers a downgrade with the purchase that runs on until the renewal.
    return purchase.productId === sku ? outcome : "deferred";
  }

  async restore(): Promise<boolean> {
    await this.connect();
    await Iap.restorePurchases();
    const current = await this.current();
    return !!current && (await this.settle(current)) === "purchased";
  }

  async currentEntitlement(): Promise<Receipt | null> {
    const current = await this.current();
    return current ? receiptOf(current) : null;
  }

  async openManage(): Promise<void> {
    const packageNameAndroid = Constants.expoConfig?.android?.package;
    await Iap.deepLinkToSubscriptions({
      packageNameAndroid,
      skuAndroid: (await this.current())?.productId ?? "",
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

  private async current(): Promise<Iap.Purchase | undefined> {
    await this.connect();
    return (await Iap.getAvailablePurchases())
      .filter(({ productId, purchaseState }) => productNamed(productId) && purchaseState === "purchased")
      .sort((a, b) => b.transactionDate - a.transactionDate)[0];
  }

  /** Play answers through the listeners. The App Store answers the call itself, and may send no event. */
  private request(
    sku: string,
    google?: Iap.RequestSubscriptionAndroidProps,
  ): Promise<Iap.Purchase | undefined> {
    const apple = { sku, appAccountToken: this.account.userId };
    return new Promise<Iap.Purchase | undefined>((resolve, reject) => {
      this.openRequest = { sku, resolve, reject };
      Iap.requestPurchase({ type: "subs", request: { apple, google } }).then((answer) => {
        if (Platform.OS === "ios") resolve([answer ?? []].flat()[0]);
      }, reject);
    }).finally(() => (this.openRequest = undefined));
  }

  /** Play wants to be told which offer is taken, and which purchase it replaces. */
  private async playRequest(sku: string): Promise<Iap.RequestSubscriptionAndroidProps> {
    const offers = (await this.products([sku]))[0]?.subscriptionOffers ?? [];
    const offer =
      (this.account.hasHadTrial() ? undefined : offers.find(isTrial)) ??
      offers.find((each) => !isTrial(each));
    const old = await this.current();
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
    const current = await this.current();
    if (current && "isAcknowledgedAndroid" in current && !current.isAcknowledgedAndroid)
      await this.settle(current);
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
