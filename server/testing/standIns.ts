// Loopback stand-ins for the outside services, written from their published contracts.
import { jwtVerify, UnsecuredJWT } from "jose";
import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { text } from "node:stream/consumers";
import { scratchFolder } from "./serverProcess";

/** `answer` gives a status and a body, or nothing to leave the caller hanging. */
async function startStandIn(answer) {
  const server = createServer(async (request, response) => {
    const given = await Promise.resolve(answer(new URL(request.url, "http://stand-in"), request)).catch(
      () => [401, {}],
    );
    if (given)
      response.writeHead(given[0]).end(typeof given[1] === "string" ? given[1] : JSON.stringify(given[1]));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const stop = () => void server.close().closeAllConnections();
  return { url: `http://127.0.0.1:${server.address().port}`, stop };
}

/**
 * Both stores. They check the server's signatures, and answer from `purchases`. Apple keeps test purchases on a second
 * host, and its first host refuses every call until the app has been released.
 */
export async function startStores() {
  const [apple, google] = [
    generateKeyPairSync("ec", { namedCurve: "P-256" }),
    generateKeyPairSync("rsa", { modulusLength: 2048 }),
  ];
  const stores = { purchases: new Map(), isDown: false, isReleased: true, mayAcknowledge: true, asked: 0 };
  const answerFrom =
    (environment) =>
    async ({ pathname }, request) => {
      const bearer = request.headers.authorization?.slice("Bearer ".length);
      if (stores.isDown) return [500, "Down"];
      if (pathname === "/token") {
        await jwtVerify(new URLSearchParams(await text(request)).get("assertion"), google.publicKey, {
          audience: `${url}/token`,
        });
        return [200, { access_token: "granted", expires_in: 3600 }];
      }
      stores.asked++;
      const purchase = stores.purchases.get(pathname.split("/").at(-1).replace(":acknowledge", ""));
      if (pathname.startsWith("/inApps/v1/subscriptions/")) {
        const { payload, protectedHeader } = await jwtVerify(bearer, apple.publicKey, {
          issuer: "issuer",
          audience: "appstoreconnect-v1",
        });
        if (payload.bid !== "app.restorationtracker" || protectedHeader.kid !== "key") return [401, {}];
        if (environment === "production" && !stores.isReleased) return [401, ""];
        if (!purchase || environment !== (purchase.isTest ? "sandbox" : "production"))
          return [404, { errorCode: 4040010 }];
        const signedTransactionInfo = new UnsecuredJWT({
          productId: purchase.productId,
          originalTransactionId: purchase.id,
          expiresDate: purchase.expiresAt,
          appAccountToken: purchase.accountId?.toUpperCase(),
          offerDiscountType: purchase.isTrial ? "FREE_TRIAL" : undefined,
        }).encode();
        const status = { active: 1, expired: 2, onHold: 3, grace: 4 }[purchase.state];
        return [200, { data: [{ lastTransactions: [{ status, signedTransactionInfo }] }] }];
      }
      const [, call] = pathname.split("/androidpublisher/v3/applications/app.restorationtracker/purchases/");
      if (bearer !== "granted" || !call) return [401, {}];
      if (!purchase) return [400, { error: { message: "Invalid Value" } }];
      if (
        request.method === "POST" &&
        call === `subscriptions/${purchase.productId}/tokens/${purchase.id}:acknowledge`
      ) {
        purchase.isAcknowledged ||= stores.mayAcknowledge;
        return [stores.mayAcknowledge ? 204 : 403, ""];
      }
      if (call !== `subscriptionsv2/tokens/${purchase.id}`) return [404, {}];
      const state =
        { onHold: "ON_HOLD", grace: "IN_GRACE_PERIOD" }[purchase.state] ?? purchase.state.toUpperCase();
      const line = {
        productId: purchase.productId,
        expiryTime: new Date(purchase.expiresAt).toISOString(),
        offerPhase: purchase.isTrial ? { freeTrial: {} } : { basePrice: {} },
      };
      return [
        200,
        {
          subscriptionState: `SUBSCRIPTION_STATE_${state}`,
          acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? "ACKNOWLEDGED" : "PENDING"}`,
          testPurchase: purchase.isTest ? {} : undefined,
          linkedPurchaseToken: purchase.replaces,
          externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.accountId },
          lineItems: [line],
        },
      ];
    };
  const { url, stop } = await startStandIn(answerFrom("production"));
  const sandbox = await startStandIn(answerFrom("sandbox"));

  const folder = scratchFolder();
  const pemOf = ({ privateKey }) => privateKey.export({ type: "pkcs8", format: "pem" });
  const env = {
    ...{
      APPLE_API_URL: url,
      APPLE_SANDBOX_URL: sandbox.url,
      APPLE_KEY_ID: "key",
      APPLE_ISSUER_ID: "issuer",
      APPLE_KEY_FILE: path.join(folder, "apple.p8"),
    },
    ...{ GOOGLE_API_URL: url, GOOGLE_KEY_FILE: path.join(folder, "google.json") },
  };
  writeFileSync(env.APPLE_KEY_FILE, pemOf(apple));
  writeFileSync(
    env.GOOGLE_KEY_FILE,
    JSON.stringify({
      client_email: "server@example.com",
      private_key: pemOf(google),
      token_uri: `${url}/token`,
    }),
  );
  return Object.assign(stores, {
    env,
    stop: () => (stop(), sandbox.stop(), rmSync(folder, { recursive: true })),
  });
}

const complaint = (odiNumber, dateComplaintFiled, summary = "The pedal sinks to the floor.") => ({
  odiNumber,
  dateComplaintFiled,
  summary,
  components: "SERVICE BRAKES",
});
const VEHICLES = {
  FORD: {
    ANGLIA: [],
    MUSTANG: [complaint(101, "03/04/2006"), complaint(102, "11/30/2009")],
    "F-150 SUPER CREW": [complaint(201, "01/02/2007"), complaint(202, "01/03/2007")],
    "F-150 SUPERCAB": [complaint(202, "01/03/2007")],
    "F-1500": [complaint(999, "01/01/2007")],
    EXPLORER: Array.from({ length: 2000 }, (_, index) =>
      complaint(1000 + index, "05/06/2008", "It stalls. ".repeat(90)),
    ),
  },
  CHEVROLET: {
    CORVETTE: [complaint(401, "09/10/2007", "The roof panel came off.")],
    COBALT: [complaint(402, "09/11/2007")],
  },
  "MERCEDES BENZ": { SL500: [complaint(301, "07/08/2010")] },
  "MERCEDES-BENZ": { "SL 500": [complaint(302, "07/09/2010")] },
};

/**
 * The complaint source, with vehicles of 2005 and 2006. The makes "Broken", "Forbidden" and "Silent" get an HTML error,
 * a JSON error and no answer.
 */
export async function startComplaintSource() {
  const source = { asked: 0 };
  const forbidden = [403, { message: "Forbidden" }];
  const listOf = (results) => [
    results.length ? 200 : 400,
    { count: results.length, message: "Results returned successfully", results },
  ];
  const standIn = await startStandIn(({ pathname, searchParams }) => {
    source.asked++;
    const { make, model, modelYear, issueType } = Object.fromEntries(searchParams);
    if (make === "Broken") return [400, "<html><body>Bad request</body></html>"];
    if (make === "Forbidden") return forbidden;
    if (make === "Silent") return undefined;
    if (!["2005", "2006"].includes(modelYear)) return listOf([]);
    if (pathname === "/complaints/complaintsByVehicle") return listOf(VEHICLES[make]?.[model] ?? []);
    if (issueType !== "c") return forbidden;
    if (pathname === "/products/vehicle/makes")
      return listOf(Object.keys(VEHICLES).map((name) => ({ modelYear, make: name })));
    if (pathname === "/products/vehicle/models")
      return listOf(
        Object.keys(VEHICLES[make] ?? {}).flatMap((name) => Array(2).fill({ modelYear, make, model: name })),
      );
    return forbidden;
  });
  return Object.assign(source, standIn);
}
