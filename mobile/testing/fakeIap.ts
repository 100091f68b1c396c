// Stands in for expo-iap, over StoreKit on iOS and Play Billing on Android.
import { Platform } from "react-native";

export const ErrorCode = {
  UserCancelled: "user-cancelled",
  DeferredPayment: "deferred-payment",
  Pending: "pending",
};
const LEVELS = ["rat", "double_rat", "rat_fink", "professional"];
const levelOf = (productId) => LEVELS.indexOf(productId.replace(/_(month|year)$/, ""));

export const shop = {
  reset: () =>
    Object.assign(shop, {
      /** An error's `code`, or fields of the next purchase. */
      next: {},
      offersTrial: true,
      lastId: 1999,
      owned: [],
      requests: [],
      finished: [],
      /** Tells the store's own servers. */
      onSale: () => undefined,
    }),
  onPurchase: new Set(),
  onError: new Set(),
};

const listenOn = (listeners) => (listener) => (
  listeners.add(listener),
  { remove: () => listeners.delete(listener) }
);
const emit = (listeners, event) => listeners.forEach((listener) => listener(event));

const playOffer = (offerTokenAndroid, ...prices) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: {
    pricingPhaseList: prices.map((price) => ({
      priceAmountMicros: String(price * 1e6),
      formattedPrice: `$${price}`,
    })),
  },
});
// Play leaves out an offer that this user cannot have. StoreKit lists it for everyone.
const playProduct = (id) => ({
  id,
  platform: "android",
  displayPrice: shop.offersTrial ? "$0" : "$3",
  subscriptionOffers: [...(shop.offersTrial ? [playOffer("trial", 0, 3)] : []), playOffer("base", 3)],
});
const appleProduct = (id) => ({
  id,
  platform: "ios",
  displayPrice: "$3",
  introductoryPricePaymentModeIOS: "free-trial",
  subscriptionGroupIdIOS: "plans",
});

export const purchaseUpdatedListener = listenOn(shop.onPurchase);
export const purchaseErrorListener = listenOn(shop.onError);
export const initConnection = async () => true;
export const restorePurchases = async () => undefined;
export const getAvailablePurchases = async () => shop.owned;
export const isEligibleForIntroOfferIOS = async (groupId) => groupId === "plans" && shop.offersTrial;
export const fetchProducts = async ({ skus }) => skus.map(Platform.OS === "ios" ? appleProduct : playProduct);

export async function finishTransaction({ purchase }) {
  shop.finished.push(purchase.productId);
  if (Platform.OS === "android") purchase.isAcknowledgedAndroid = true;
}

function sell(productId, accountId, more) {
  const id = String(++shop.lastId);
  const purchase = { id, purchaseToken: `token-${id}`, productId, purchaseState: "purchased", ...more };
  shop.owned = [purchase];
  shop.onSale(purchase, accountId);
  shop.offersTrial = false;
  emit(shop.onPurchase, purchase);
  return purchase;
}

function buyFromApple({ sku, appAccountToken }, { code, ...more }) {
  if (code) {
    emit(shop.onError, { code });
    throw Object.assign(new Error(code), { code });
  }
  // A move to a level that is not higher waits for the renewal: StoreKit answers with the old purchase, and no event.
  const [old] = shop.owned;
  return old && levelOf(sku) <= levelOf(old.productId) ? old : sell(sku, appAccountToken, more);
}

function buyFromPlay({ skus: [sku], obfuscatedAccountId }, { code, ...more }) {
  setTimeout(() => {
    if (code) emit(shop.onError, { code });
    else sell(sku, obfuscatedAccountId, { isAcknowledgedAndroid: false, ...more });
  });
  return [];
}

export async function requestPurchase({ request }) {
  shop.requests.push(request);
  return Platform.OS === "ios"
    ? buyFromApple(request.apple, shop.next)
    : buyFromPlay(request.google, shop.next);
}
