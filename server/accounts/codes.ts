// The 6-digit codes that prove an e-mail address.
import { RESEND_WAIT_SECONDS } from "@restoration/core/accounts/contract";
import { sql } from "kysely";
import { randomInt } from "node:crypto";
import type { Tables, UserRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { countAccountTry } from "../http/throttle";
import type { Services } from "../services";
import { digest } from "./secrets";

type Purpose = Tables["codes"]["purpose"];

export const CODE_LIFE_MS = 15 * 60_000;
const TRIES = 5;
const SUBJECTS: Record<Purpose, string> = {
  verify: "Verify your e-mail for Restoration Tracker",
  reset: "Reset your Restoration Tracker password",
  change: "Verify your new e-mail for Restoration Tracker",
};

export interface CodeRequest {
  /** With the address to prove, which for a change is not the account's yet. */
  user: Pick<UserRow, "id" | "email">;
  purpose: Purpose;
  ip: string;
}

/** A code proves only the address that it was sent to. */
const hashOf = ({ id, email }: CodeRequest["user"], code: string): string => digest(`${id} ${email} ${code}`);

/** Answers the code, which works once it has been saved. */
export async function mailCode(services: Services, { user, purpose, ip }: CodeRequest): Promise<string> {
  const { forgive } = await countAccountTry(services, "codes", `${purpose} ${user.email}`, ip);
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const text = `Your code is ${code}\nIt works for 15 minutes. If you did not ask for it, ignore this mail.`;
  try {
    await services.mailer.send({ to: user.email, subject: SUBJECTS[purpose], text });
  } catch (error) {
    await forgive();
    throw error;
  }
  return code;
}

export async function saveCode(
  { db, now }: Services,
  { user, purpose }: CodeRequest,
  code: string,
): Promise<void> {
  const fresh = { code_hash: hashOf(user, code), sent_at: now(), tries: 0 };
  await db
    .insertInto("codes")
    .values({ user_id: user.id, purpose, ...fresh })
    .onConflict((conflict) => conflict.columns(["user_id", "purpose"]).doUpdateSet(fresh))
    .execute();
}

/** Sends a new code and answers true, unless the last one is younger than `waitMs`. */
export async function sendCode(
  services: Services,
  request: CodeRequest,
  waitMs = RESEND_WAIT_SECONDS * 1000,
): Promise<boolean> {
  const last = await services.db
    .selectFrom("codes")
    .select("sent_at")
    .where("user_id", "=", request.user.id)
    .where("purpose", "=", request.purpose)
    .executeTakeFirst();
  if (last && services.now() - last.sent_at < waitMs) return false;
  await saveCode(services, request, await mailCode(services, request));
  return true;
}

export const resendTooSoon = (): ApiError =>
  new ApiError(429, "resend_too_soon", `Wait ${RESEND_WAIT_SECONDS} seconds between codes.`);

export const wrongCode = (): ApiError => new ApiError(400, "wrong_code", "That code is not right.");

/** Uses the code up, or throws. */
export async function redeemCode(
  services: Services,
  { user, purpose, ip }: CodeRequest,
  code: string,
): Promise<void> {
  const { db, now } = services;
  // Counted before it is compared, so that guesses made at once cannot exceed the limits.
  const { forgive } = await countAccountTry(services, "wrongCodes", `${purpose} ${user.email}`, ip);
  const row = await db
    .updateTable("codes")
    .set({ tries: sql`tries + 1` })
    .where("user_id", "=", user.id)
    .where("purpose", "=", purpose)
    .returningAll()
    .executeTakeFirst();
  if (!row || row.tries > TRIES || now() - row.sent_at >= CODE_LIFE_MS) {
    // There was no code to guess.
    await forgive();
    throw row ? new ApiError(400, "code_expired", "That code has expired. Ask for a new one.") : wrongCode();
  }
  if (row.code_hash !== hashOf(user, code)) throw wrongCode();
  await db.deleteFrom("codes").where("user_id", "=", user.id).where("purpose", "=", purpose).execute();
  await forgive();
}
