// Stands in for expo-iap. As in the real one, results come through the listeners.
export const ErrorCode = {
  UserCancelled: "user-cancelled",
  DeferredPayment: "deferred-payment",
  Pending: "pending",
};
export const shop = {
  next: {},
  held: [],
  requests: [],
  finished: [],
  onPurchase: new Set(),
  onError: new Set(),
};

const listenOn = (listeners) => (listener) => (
  listeners.add(listener),
  { remove: () => listeners.delete(listener) }
);
const offer = (offerTokenAndroid, ...prices) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: {
    pricingPhaseList: prices.map((price) => ({
      priceAmountMicros: String(price * 1e6),
      formattedPrice: `$${price}`,
    })),
  },
});

export const purchaseUpdatedListener = listenOn(shop.onPurchase);
export const purchaseErrorListener = listenOn(shop.onError);
export const initConnection = async () => true;
export const restorePurchases = async () => undefined;
export const getAvailablePurchases = async () => shop.held;
export const finishTransaction = async ({ purchase }) => void shop.finished.push(purchase.productId);
export const fetchProducts = async ({ skus }) =>
  skus.map((id) => ({
    id,
    displayPrice: "$3",
    subscriptionOffers: [offer("trial", 0, 3), offer("base", 3)],
  }));

export async function requestPurchase({ request }) {
  shop.requests.push(request);
  const { code, ...more } = shop.next;
  const purchase = {
    id: "2000",
    purchaseToken: "token",
    productId: request.apple.sku,
    purchaseState: "purchased",
    ...more,
  };
  setTimeout(() =>
    (code ? shop.onError : shop.onPurchase).forEach((listener) => listener(code ? { code } : purchase)),
  );
}
