// The Google Play Developer API.
import { SignJWT } from "jose";
import { createPrivateKey } from "node:crypto";
import * as z from "zod";
import type { Settings } from "../settings";
import { askStore, readKeyFile, type Store, type StorePurchase } from "./store";

const serviceAccount = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});
const grant = z.object({ access_token: z.string(), expires_in: z.number() });
const lineItem = z.object({
  productId: z.string(),
  expiryTime: z.string().optional(),
  offerPhase: z.object({ freeTrial: z.unknown().optional() }).optional(),
});
const reply = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  testPurchase: z.unknown().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.tuple([lineItem], lineItem),
});

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";

function stateOf(subscriptionState: string, hasTimeLeft: boolean): StorePurchase["state"] {
  const states: Record<string, StorePurchase["state"]> = {
    SUBSCRIPTION_STATE_ACTIVE: "active",
    SUBSCRIPTION_STATE_IN_GRACE_PERIOD: "grace",
    SUBSCRIPTION_STATE_PENDING: "pending",
    SUBSCRIPTION_STATE_CANCELED: hasTimeLeft ? "active" : "expired",
  };
  return states[subscriptionState] ?? "expired";
}

export function openPlayStore(
  { GOOGLE_KEY_FILE, GOOGLE_API_URL, APP_ID }: Settings,
  now: () => number,
): Store | undefined {
  if (!GOOGLE_KEY_FILE) return undefined;
  const account = readKeyFile("GOOGLE_KEY_FILE", GOOGLE_KEY_FILE, (text) =>
    serviceAccount.parse(JSON.parse(text)),
  );
  let access = { token: "", until: 0 };

  async function accessToken(): Promise<string> {
    if (access.until > now()) return access.token;
    const assertion = await new SignJWT({ scope: SCOPE, iss: account.client_email, aud: account.token_uri })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(account.private_key);
    const body = new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    });
    const granted = grant.parse(await askStore(account.token_uri, { method: "POST", body }));
    access = { token: granted.access_token, until: now() + (granted.expires_in - 60) * 1000 };
    return access.token;
  }

  async function ask(method: "GET" | "POST", path: string): Promise<unknown> {
    return askStore(`${GOOGLE_API_URL}/androidpublisher/v3/applications/${APP_ID}/purchases/${path}`, {
      method,
      headers: { authorization: `Bearer ${await accessToken()}` },
    });
  }

  return async (purchaseToken) => {
    const token = encodeURIComponent(purchaseToken);
    const found = await ask("GET", `subscriptionsv2/tokens/${token}`);
    if (!found) return null;
    const purchase = reply.parse(found);
    const [{ productId, expiryTime, offerPhase }] = purchase.lineItems;
    const expiresAt = expiryTime ? Date.parse(expiryTime) : null;
    return {
      purchaseId: purchaseToken,
      replaces: purchase.linkedPurchaseToken,
      accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      productId,
      state: stateOf(purchase.subscriptionState, (expiresAt ?? 0) > now()),
      expiresAt,
      isTrial: !!offerPhase?.freeTrial,
      environment: purchase.testPurchase ? "sandbox" : "production",
      ...(purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING" && {
        acknowledge: () => ask("POST", `subscriptions/${productId}/tokens/${token}:acknowledge`),
      }),
    };
  };
}
