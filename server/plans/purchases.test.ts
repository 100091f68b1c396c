import { assetOps } from "@restoration/core/testing/builders";
import { afterAll, afterEach, describe, expect, test } from "vitest";
import { Client } from "../testing/client";
import { startStores } from "../testing/standIns";
import { useTestServer } from "../testing/testServer";
import { findSubscription } from "./subscriptions";

const DAY = 86_400_000;
const stores = await startStores();
const server = useTestServer({ local: false, env: stores.env });
afterAll(stores.stop);
afterEach(() => Object.assign(stores, { isReleased: true, mayAcknowledge: true }));

let lastId = 1000;
const planOf = async (client) => (await client.call("/me")).subscription;

describe.each(["apple", "google"])("with %s", (store) => {
  function inStore(client, more = {}) {
    const id = String(++lastId);
    stores.purchases.set(id, {
      id,
      accountId: client.id,
      productId: "double_rat_year",
      state: "active",
      expiresAt: server.now() + 14 * DAY,
      ...more,
    });
    return stores.purchases.get(id);
  }
  const claim = (client, { id }) => client.call("/subscription", { store, purchaseId: id });

  test("a plan follows the store through trial, active, grace and expired", async () => {
    const client = await Client.verified(server);
    const purchase = inStore(client, { isTrial: true });
    expect(await claim(client, purchase)).toMatchObject({
      plan: "double_rat",
      period: "year",
      status: "trial",
      assetLimit: 3,
    });
    const asked = stores.asked;
    await planOf(client);
    expect(stores.asked).toBe(asked);

    const after = (days, change) => {
      server.pass(days * DAY);
      Object.assign(purchase, change);
      return planOf(client);
    };
    expect(await after(14, { isTrial: false, expiresAt: server.now() + 40 * DAY })).toMatchObject({
      status: "active",
      assetLimit: 3,
    });
    expect(await after(27, { state: "grace" })).toMatchObject({ status: "grace", assetLimit: 3 });
    expect(await after(3, { state: "onHold" })).toMatchObject({
      plan: "free",
      status: "expired",
      assetLimit: 1,
    });
    expect(await after(2, { state: "active", expiresAt: server.now() + 40 * DAY })).toMatchObject({
      status: "active",
      assetLimit: 3,
    });
  });

  test("a store that cannot be reached takes no plan away, and grants none", async () => {
    const [holder, buyer] = [await Client.verified(server), await Client.verified(server)];
    await claim(holder, inStore(holder));
    server.pass(20 * DAY);
    stores.isDown = true;
    const [kept, refused] = [await planOf(holder), await claim(buyer, inStore(buyer))];
    stores.isDown = false;
    expect([kept.assetLimit, refused.code, (await planOf(buyer)).assetLimit]).toEqual([
      3,
      "store_unavailable",
      1,
    ]);
  });

  test("a simulated, forged, expired or unknown purchase, or another account's, changes no limit", async () => {
    const [payer, other] = [await Client.verified(server), await Client.verified(server)];
    const unnamed = inStore({});
    await claim(payer, unnamed);
    const replies = [
      await other.subscribe("professional"),
      await claim(other, { id: "404" }),
      await claim(other, { id: "../token" }),
      await claim(other, inStore(other, { productId: "coins" })),
      await claim(other, inStore(payer)),
      await claim(other, unnamed),
      await claim(other, inStore(other, { state: "expired" })),
    ];
    expect(replies.map(({ code, plan }) => code ?? plan)).toEqual([
      ...[
        "simulated_purchase",
        "purchase_unknown",
        "invalid",
        "purchase_unknown",
        "purchase_taken",
        "purchase_taken",
        "free",
      ],
    ]);
    expect([
      await other.try(assetOps()),
      await other.try(assetOps()),
      (await planOf(payer)).assetLimit,
    ]).toEqual(["accepted", "asset_limit", 3]);
  });

  test("a second trial is refused, and restoring does not restart the first", async () => {
    const client = await Client.verified(server);
    const first = inStore(client, { isTrial: true });
    const { trialEndsAt } = await claim(client, first);
    server.pass(DAY);
    expect(await claim(client, first)).toMatchObject({ status: "trial", trialEndsAt });
    server.pass(14 * DAY);
    first.state = "expired";
    expect((await claim(client, inStore(client, { isTrial: true }))).code).toBe("second_trial");
    expect((await planOf(client)).assetLimit).toBe(1);
    expect(await claim(client, inStore(client))).toMatchObject({
      status: "active",
      trialEndsAt,
      assetLimit: 3,
    });
  });

  test("a purchase that the store has moved to another account leaves the first", async () => {
    const [before, after] = [await Client.verified(server), await Client.verified(server)];
    const purchase = inStore(before);
    await claim(before, purchase);
    purchase.accountId = after.id;
    await claim(after, purchase);
    expect([(await planOf(before)).assetLimit, (await planOf(after)).assetLimit]).toEqual([1, 3]);
  });

  test.each([
    { isTest: false, isReleased: true, environment: "production" },
    { isTest: true, isReleased: true, environment: "sandbox" },
    { isTest: true, isReleased: false, environment: "sandbox" },
  ])(
    "a $environment purchase counts until it lapses (released: $isReleased)",
    async ({ isTest, isReleased, environment }) => {
      stores.isReleased = isReleased;
      const client = await Client.verified(server);
      const purchase = inStore(client, { isTest });
      expect(await claim(client, purchase)).toMatchObject({ assetLimit: 3 });
      expect(await findSubscription(server.services.db, client.id)).toMatchObject({ environment });
      server.pass(15 * DAY);
      purchase.state = "expired";
      expect((await planOf(client)).assetLimit).toBe(1);
    },
  );

  test.runIf(store === "apple")(
    "production's 401 takes no plan away, though the sandbox knows no such purchase",
    async () => {
      const [holder, buyer] = [await Client.verified(server), await Client.verified(server)];
      await claim(holder, inStore(holder));
      server.pass(20 * DAY);
      stores.isReleased = false;
      expect((await planOf(holder)).assetLimit).toBe(3);
      expect((await claim(buyer, inStore(buyer))).code).toBe("store_unavailable");
    },
  );

  test.runIf(store === "google")("a purchase is acknowledged if it is recorded, and only then", async () => {
    const [payer, other] = [await Client.verified(server), await Client.verified(server)];
    const purchase = inStore(payer, { isAcknowledged: false });
    await claim(other, purchase);
    expect(purchase.isAcknowledged).toBe(false);
    await claim(payer, purchase);
    expect(purchase.isAcknowledged).toBe(true);
  });

  test.runIf(store === "google")("an acknowledgement that fails is tried again the next day", async () => {
    const client = await Client.verified(server);
    const purchase = inStore(client);
    stores.mayAcknowledge = false;
    expect((await claim(client, purchase)).assetLimit).toBe(3);
    stores.mayAcknowledge = true;
    server.pass(DAY);
    await planOf(client);
    expect(purchase.isAcknowledged).toBe(true);
  });

  test.runIf(store === "google")(
    "a pending purchase waits, a cancelled one runs out, and a new level keeps the trial",
    async () => {
      const client = await Client.verified(server);
      expect((await claim(client, inStore(client, { state: "pending" }))).code).toBe("purchase_pending");
      const first = inStore(client, { isTrial: true });
      const { trialEndsAt } = await claim(client, first);
      const second = inStore(client, {
        isTrial: true,
        replaces: first.id,
        productId: "professional_month",
        state: "canceled",
      });
      expect(await claim(client, second)).toMatchObject({ assetLimit: null, trialEndsAt });
      server.pass(15 * DAY);
      expect((await planOf(client)).status).toBe("expired");
    },
  );
});
