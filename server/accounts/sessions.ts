// Bearer tokens.
import type { FastifyRequest } from "fastify";
import type { Tables } from "../db/schema";
import { ApiError, logFault } from "../http/errors";
import type { Services } from "../services";
import { digest, newToken } from "./secrets";

declare module "fastify" {
  interface FastifyRequest {
    /** Set by the `signedIn` and `verified` hooks. */
    user: Pick<Tables["users"], "id" | "email" | "verified" | "time_zone">;
  }
}

type Hook = (request: FastifyRequest) => Promise<void>;

const RECORD_USE_EVERY_MS = 86_400_000;

export const tokenHashOf = (request: FastifyRequest): string =>
  digest(request.headers.authorization?.replace(/^Bearer /i, "") ?? "");

const signedOut = (): ApiError => new ApiError(401, "signed_out", "Sign in again.");

export async function startSession({ db, now }: Services, userId: string): Promise<{ token: string }> {
  const token = newToken();
  await db
    .insertInto("sessions")
    .values({ token_hash: digest(token), user_id: userId, created_at: now(), used_at: now() })
    .execute();
  return { token };
}

export async function endSession({ db }: Services, request: FastifyRequest): Promise<void> {
  await db.deleteFrom("sessions").where("token_hash", "=", tokenHashOf(request)).execute();
}

/** A full disk must not stop a request that only reads. */
async function recordUse({ db, now }: Services, request: FastifyRequest): Promise<void> {
  await db
    .updateTable("sessions")
    .set({ used_at: now() })
    .where("token_hash", "=", tokenHashOf(request))
    .execute()
    .catch((error: unknown) => logFault(request.log, error));
}

/** Runs before the body is read, so that a stranger cannot make the server take in a large one. */
export const signedIn =
  (services: Services): Hook =>
  async (request) => {
    const session = await services.db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.user_id")
      .select(["users.id", "users.email", "users.verified", "users.time_zone", "sessions.used_at"])
      .where("token_hash", "=", tokenHashOf(request))
      .executeTakeFirst();
    if (!session) throw signedOut();
    const { used_at, ...user } = session;
    request.user = user;
    if (services.now() - (used_at ?? 0) >= RECORD_USE_EVERY_MS) await recordUse(services, request);
  };

export const verified =
  (services: Services): Hook =>
  async (request) => {
    await signedIn(services)(request);
    if (!request.user.verified) throw new ApiError(403, "unverified", "Verify your e-mail address first.");
  };
