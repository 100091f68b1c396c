// The App Store Server API.
import { decodeJwt, SignJWT } from "jose";
import { createPrivateKey } from "node:crypto";
import * as z from "zod";
import { OperatorError, type Settings } from "../settings";
import {
  askStore,
  readKeyFile,
  StoreStatusError,
  type Store,
  type StoreEnvironment,
  type StorePurchase,
} from "./store";

const reply = z.object({
  data: z.array(
    z.object({ lastTransactions: z.array(z.object({ status: z.int(), signedTransactionInfo: z.string() })) }),
  ),
});
const transaction = z.object({
  productId: z.string(),
  originalTransactionId: z.string(),
  expiresDate: z.number(),
  appAccountToken: z.string().optional(),
  offerDiscountType: z.string().optional(),
});

// The others are expired, revoked, and billing retry after any grace period.
const ENTITLED: Record<number, StorePurchase["state"]> = { 1: "active", 4: "grace" };

export function openAppStore(settings: Settings): Store | undefined {
  const { APPLE_KEY_FILE, APPLE_KEY_ID, APPLE_ISSUER_ID, APP_ID } = settings;
  if (!APPLE_KEY_FILE && !APPLE_KEY_ID && !APPLE_ISSUER_ID) return undefined;
  if (!APPLE_KEY_FILE || !APPLE_KEY_ID || !APPLE_ISSUER_ID) {
    throw new OperatorError("APPLE_KEY_FILE, APPLE_KEY_ID and APPLE_ISSUER_ID: set all three, or none.");
  }
  const key = readKeyFile("APPLE_KEY_FILE", APPLE_KEY_FILE, createPrivateKey);
  const hosts = { production: settings.APPLE_API_URL, sandbox: settings.APPLE_SANDBOX_URL };

  async function find(transactionId: string, environment: StoreEnvironment): Promise<StorePurchase | null> {
    const token = await new SignJWT({ bid: APP_ID, iss: APPLE_ISSUER_ID, aud: "appstoreconnect-v1" })
      .setProtectedHeader({ alg: "ES256", kid: APPLE_KEY_ID, typ: "JWT" })
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(key);
    const found = await askStore(
      `${hosts[environment]}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`,
      {
        headers: { authorization: `Bearer ${token}` },
      },
    );
    if (!found) return null;
    const purchases = reply
      .parse(found)
      .data.flatMap(({ lastTransactions }) => lastTransactions)
      .map(({ status, signedTransactionInfo }): StorePurchase => {
        // It came straight from Apple over TLS, so its signature would prove nothing more.
        const info = transaction.parse(decodeJwt(signedTransactionInfo));
        return {
          purchaseId: info.originalTransactionId,
          accountId: info.appAccountToken?.toLowerCase(),
          productId: info.productId,
          state: ENTITLED[status] ?? "expired",
          expiresAt: info.expiresDate,
          isTrial: info.offerDiscountType === "FREE_TRIAL",
          environment,
        };
      });
    return purchases.find(({ state }) => state !== "expired") ?? purchases[0] ?? null;
  }

  // App Review and TestFlight buy in the sandbox. Production answers 404 for those, or 401 until the first release.
  return async (transactionId, environment) => {
    if (environment) return find(transactionId, environment);
    const found = await find(transactionId, "production").catch(async (error: unknown) => {
      const mayBeUnreleased = error instanceof StoreStatusError && error.status === 401;
      const inSandbox = mayBeUnreleased && (await find(transactionId, "sandbox"));
      if (!inSandbox) throw error;
      return inSandbox;
    });
    return found ?? find(transactionId, "sandbox");
  };
}
