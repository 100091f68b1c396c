// Making an account and proving its password.
import { hash, verify } from "@node-rs/argon2";
import type { Credentials, ResetRequest } from "@restoration/core/accounts/contract";
import { randomUUID } from "node:crypto";
import type { UserRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { countTry, forgiveTry } from "../http/throttle";
import { acceptInvitations } from "../projects/members";
import type { Services } from "../services";
import { redeemCode, sendCode, wrongCode } from "./codes";

const findUser = ({ db }: Services, email: string): Promise<UserRow | undefined> =>
  db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();

/** An unverified account proves nothing, so a second sign-up replaces it and ends its sessions. */
export async function createUser({ db, now }: Services, { email, password }: Credentials): Promise<UserRow> {
  const password_hash = await hash(password);
  const user = await db.transaction().execute(async (trx) => {
    await trx.deleteFrom("users").where("email", "=", email).where("verified", "=", 0).execute();
    return trx
      .insertInto("users")
      .values({ id: randomUUID(), email, password_hash, verified: 0, counter: 0, created_at: now() })
      .onConflict((conflict) => conflict.column("email").doNothing())
      .returningAll()
      .executeTakeFirst();
  });
  if (!user)
    throw new ApiError(409, "email_taken", "There is already an account with this e-mail. Sign in instead.");
  return user;
}

export async function checkPassword(
  services: Services,
  { email, password }: Credentials,
  ip: string,
): Promise<UserRow> {
  await countTry(services, "passwordFromAddress", `${email} ${ip}`);
  await countTry(services, "passwordForAccount", email);
  const user = await findUser(services, email);
  // An unknown address costs a hash too, so that the wait tells nothing.
  const isRight = user ? await verify(user.password_hash, password) : !(await hash(password));
  if (!user || !isRight)
    throw new ApiError(401, "wrong_password", "The e-mail or the password is not right.");
  await forgiveTry(services, "passwordFromAddress", `${email} ${ip}`);
  await forgiveTry(services, "passwordForAccount", email);
  return user;
}

export async function markVerified(services: Services, user: Pick<UserRow, "id" | "email">): Promise<void> {
  await services.db.updateTable("users").set({ verified: 1 }).where("id", "=", user.id).execute();
  await acceptInvitations(services, user);
}

/** Answers alike for any address, also when mail is down or too many codes were asked for. */
export async function startReset(services: Services, email: string): Promise<void> {
  const user = await findUser(services, email);
  const unlessThrottled = (error: unknown): false => {
    if (error instanceof ApiError && error.status === 429) return false;
    throw error;
  };
  const wasSent = user && (await sendCode(services, user, "reset").catch(unlessThrottled));
  if (!wasSent) await services.mailer.check();
}

export async function finishReset(
  services: Services,
  { email, code, password }: ResetRequest,
): Promise<UserRow> {
  const user = await findUser(services, email);
  if (!user) throw wrongCode();
  await redeemCode(services, user.id, "reset", code);
  const password_hash = await hash(password);
  await services.db.transaction().execute(async (trx) => {
    await trx.updateTable("users").set({ password_hash }).where("id", "=", user.id).execute();
    await trx.deleteFrom("sessions").where("user_id", "=", user.id).execute();
  });
  await markVerified(services, user);
  return user;
}
