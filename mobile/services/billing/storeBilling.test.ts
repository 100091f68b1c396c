import { AppState, Platform } from "react-native";
import { shop } from "../../testing/fakeIap";
import { openStoreBilling } from "./storeBilling";

const RECEIPT =
  Platform.OS === "ios"
    ? { store: "apple", purchaseId: "2000" }
    : { store: "google", purchaseId: "token-2000" };
const HELD = { id: "1000", purchaseToken: "token", productId: "rat_month", purchaseState: "purchased" };
let stop;

function open({ hasHadTrial = false, record = jest.fn(async () => ({})) } = {}) {
  const billing = openStoreBilling({ userId: "user", hasHadTrial: () => hasHadTrial, record });
  stop = billing.watch();
  return { billing, record };
}

afterEach(() => stop());

test("lists the eight plans at the store's recurring price", async () =>
  expect((await open().billing.listPlans()).map(({ price }) => price)).toEqual(Array(8).fill("$3")));

test.each([
  { offersTrial: true, hasHadTrial: false, hasTrial: true },
  { offersTrial: false, hasHadTrial: false, hasTrial: false },
  { offersTrial: true, hasHadTrial: true, hasTrial: false },
])(
  "a trial is promised only if the store and the account both allow it: %j",
  async ({ offersTrial, hasHadTrial, hasTrial }) => {
    shop.offersTrial = offersTrial;
    expect(await open({ hasHadTrial }).billing.listPlans()).toMatchObject(Array(8).fill({ hasTrial }));
  },
);

test("a downgrade ends, at once on Android and at the renewal on iOS, and an upgrade can follow", async () => {
  const { billing } = open();
  await billing.purchase("rat_fink", "month");
  expect(await billing.purchase("rat", "month")).toBe(Platform.OS === "ios" ? "deferred" : "purchased");
  expect(await billing.purchase("professional", "month")).toBe("purchased");
});

test("a purchase names the account, is recorded, and only then finished", async () => {
  const { billing, record } = open();
  expect(await billing.purchase("rat", "year")).toBe("purchased");
  expect([record.mock.calls, shop.finished]).toEqual([[[RECEIPT]], ["rat_year"]]);
  expect(shop.requests[0]).toMatchObject(
    Platform.OS === "ios"
      ? { apple: { appAccountToken: "user" } }
      : { google: { obfuscatedAccountId: "user", subscriptionOffers: [{ offerToken: "trial" }] } },
  );
});

test.each([
  ["cancelled", { code: "user-cancelled" }],
  ["failed", { code: "network-error" }],
  ["pending", { code: "deferred-payment" }],
  ["pending", { purchaseState: "pending" }],
])("a %s purchase changes nothing", async (outcome, next) => {
  const { billing, record } = open();
  shop.next = next;
  expect([await billing.purchase("rat", "year"), record.mock.calls, shop.finished]).toEqual([
    outcome,
    [],
    [],
  ]);
});

test("a purchase that the server has not recorded stays unfinished, and can be restored", async () => {
  const { billing } = open({ record: jest.fn().mockRejectedValueOnce(new Error("unreachable")) });
  expect(await billing.restore()).toBe(false);
  await expect(billing.purchase("rat", "month")).rejects.toThrow("unreachable");
  expect(shop.finished).toEqual([]);
  expect([await billing.restore(), await billing.currentEntitlement(), shop.finished]).toEqual([
    true,
    RECEIPT,
    ["rat_month"],
  ]);
});

if (Platform.OS === "android") {
  test("a purchase that could not be recorded is settled when the app next comes to the front", async () => {
    const { billing } = open({ record: jest.fn().mockRejectedValueOnce(new Error("unreachable")) });
    await expect(billing.purchase("rat", "month")).rejects.toThrow("unreachable");
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
    onAppStateChange("active");
    await new Promise(setImmediate);
    expect(shop.finished).toEqual(["rat_month"]);
  });

  test("an unacknowledged purchase is settled at the start, and a new level replaces it with no second trial", async () => {
    shop.owned = [{ ...HELD, isAcknowledgedAndroid: false }];
    await open({ hasHadTrial: true }).billing.purchase("professional", "year");
    expect(shop.finished).toEqual(["rat_month", "professional_year"]);
    expect(shop.requests[0].google).toMatchObject({
      purchaseToken: "token",
      subscriptionOffers: [{ offerToken: "base" }],
    });
  });
}
