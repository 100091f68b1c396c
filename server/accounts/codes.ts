// The 6-digit codes that prove an e-mail address.
import { RESEND_WAIT_SECONDS } from "@restoration/core/accounts/contract";
import { sql } from "kysely";
import { randomInt } from "node:crypto";
import type { Tables, UserRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { countTry, forgiveTry } from "../http/throttle";
import type { Services } from "../services";
import { digest } from "./secrets";

type Purpose = Tables["codes"]["purpose"];

export const CODE_LIFE_MS = 15 * 60_000;
const TRIES = 5;
const SUBJECTS: Record<Purpose, string> = {
  verify: "Verify your e-mail for Restoration Tracker",
  reset: "Reset your Restoration Tracker password",
};

/** Sends a new code and answers true, unless the last one is younger than `waitMs`. */
export async function sendCode(
  services: Services,
  user: Pick<UserRow, "id" | "email">,
  purpose: Purpose,
  waitMs = RESEND_WAIT_SECONDS * 1000,
): Promise<boolean> {
  const { db, mailer, now } = services;
  const last = await db
    .selectFrom("codes")
    .select("sent_at")
    .where("user_id", "=", user.id)
    .where("purpose", "=", purpose)
    .executeTakeFirst();
  if (last && now() - last.sent_at < waitMs) return false;

  const subject = `${purpose} ${user.email}`;
  await countTry(services, "codesForAccount", subject);
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const text = `Your code is ${code}\nIt works for 15 minutes. If you did not ask for it, ignore this mail.`;
  await mailer.send({ to: user.email, subject: SUBJECTS[purpose], text }).catch(async (error: unknown) => {
    await forgiveTry(services, "codesForAccount", subject);
    throw error;
  });
  const fresh = { code_hash: digest(user.id + code), sent_at: now(), tries: 0 };
  await db
    .insertInto("codes")
    .values({ user_id: user.id, purpose, ...fresh })
    .onConflict((conflict) => conflict.columns(["user_id", "purpose"]).doUpdateSet(fresh))
    .execute();
  return true;
}

export const wrongCode = (): ApiError => new ApiError(400, "wrong_code", "That code is not right.");

/** Uses the code up, or throws. */
export async function redeemCode(
  { db, now }: Services,
  userId: string,
  purpose: Purpose,
  code: string,
): Promise<void> {
  // Counted before it is compared, so that guesses made at once cannot exceed the limit.
  const row = await db
    .updateTable("codes")
    .set({ tries: sql`tries + 1` })
    .where("user_id", "=", userId)
    .where("purpose", "=", purpose)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw wrongCode();
  if (row.tries > TRIES || now() - row.sent_at >= CODE_LIFE_MS) {
    throw new ApiError(400, "code_expired", "That code has expired. Ask for a new one.");
  }
  if (row.code_hash !== digest(userId + code)) throw wrongCode();
  await db.deleteFrom("codes").where("user_id", "=", userId).where("purpose", "=", purpose).execute();
}
