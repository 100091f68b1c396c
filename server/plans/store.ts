// What the server needs of an app store: its own word on one purchase.
import type { Entitlement } from "@restoration/core/plans/entitlement";
import { readFileSync } from "node:fs";
import type { SubscriptionRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { OperatorError } from "../settings";

export type StoreEnvironment = NonNullable<SubscriptionRow["environment"]>;

export interface StorePurchase {
  /** Stays the same through renewals. */
  purchaseId: string;
  /** The purchase that this one took the place of, on a change of level. */
  replaces?: string;
  /** The user id that the app gave the store. */
  accountId?: string;
  productId: string;
  state: Entitlement["state"] | "pending";
  expiresAt: number | null;
  isTrial: boolean;
  environment: StoreEnvironment;
  /** Given while Play waits for it. Play refunds a purchase that is not acknowledged within three days. */
  acknowledge?: () => Promise<unknown>;
}

/** Null if the store knows no such purchase. Anything else that goes wrong is thrown. */
export type Store = (
  purchaseId: string,
  environment?: StoreEnvironment | null,
) => Promise<StorePurchase | null>;

// A sync may be waiting for the answer.
const TIMEOUT_MS = 5000;

export const storeUnavailable = (cause?: unknown): ApiError =>
  new ApiError(503, "store_unavailable", "The server cannot ask the store just now.", cause);

export class StoreStatusError extends Error {
  constructor(readonly status: number) {
    super(`The store answered ${status}.`);
  }
}

/** The reply's JSON, or null for the statuses with which a store says that it knows no such thing. */
export async function askStore(url: string, request: RequestInit): Promise<unknown> {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (response.ok) return JSON.parse((await response.text()) || "{}");
  await response.body?.cancel();
  if ([400, 404, 410].includes(response.status)) return null;
  throw new StoreStatusError(response.status);
}

export function readKeyFile<Key>(setting: string, file: string, parse: (text: string) => Key): Key {
  try {
    return parse(readFileSync(file, "utf8"));
  } catch {
    // The parser's own message could quote the key.
    throw new OperatorError(
      `${setting}: ${file} cannot be read, or is not the key file that the store gave.`,
    );
  }
}
