// Bearer tokens.
import type { FastifyRequest } from "fastify";
import { randomBytes } from "node:crypto";
import type { UserRow } from "../db/schema";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { digest } from "./secrets";

declare module "fastify" {
  interface FastifyRequest {
    /** Set by the `signedIn` and `verified` hooks. */
    user: Pick<UserRow, "id" | "email" | "verified">;
  }
}

type Hook = (request: FastifyRequest) => Promise<void>;

const tokenHashOf = (request: FastifyRequest): string =>
  digest(request.headers.authorization?.replace(/^Bearer /i, "") ?? "");

const signedOut = (): ApiError => new ApiError(401, "signed_out", "Sign in again.");

export async function startSession({ db, now }: Services, userId: string): Promise<{ token: string }> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({ token_hash: digest(token), user_id: userId, created_at: now() })
    .execute();
  return { token };
}

export async function endSession({ db }: Services, request: FastifyRequest): Promise<void> {
  await db.deleteFrom("sessions").where("token_hash", "=", tokenHashOf(request)).execute();
}

/** Runs before the body is read, so that a stranger cannot make the server take in a large one. */
export const signedIn =
  ({ db }: Services): Hook =>
  async (request) => {
    const user = await db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.user_id")
      .select(["users.id", "users.email", "users.verified"])
      .where("token_hash", "=", tokenHashOf(request))
      .executeTakeFirst();
    if (!user) throw signedOut();
    request.user = user;
  };

export const verified =
  (services: Services): Hook =>
  async (request) => {
    await signedIn(services)(request);
    if (!request.user.verified) throw new ApiError(403, "unverified", "Verify your e-mail address first.");
  };
