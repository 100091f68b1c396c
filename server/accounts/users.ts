// Making an account and proving its password.
import { hash, verify } from "@node-rs/argon2";
import type { ChangePasswordRequest, Credentials, ResetRequest } from "@restoration/core/accounts/contract";
import { randomUUID } from "node:crypto";
import type { UserRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { countAccountTry } from "../http/throttle";
import { isAddressRefused } from "../mail/mailer";
import { acceptInvitations } from "../projects/members";
import type { Services } from "../services";
import { mailCode, redeemCode, saveCode, sendCode, wrongCode, type CodeRequest } from "./codes";

export const findUser = ({ db }: Pick<Services, "db">, email: string): Promise<UserRow | undefined> =>
  db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();

export const userExists = async ({ db }: Services, id: string): Promise<boolean> =>
  !!(await db.selectFrom("users").select("id").where("id", "=", id).executeTakeFirst());

const emailTaken = (): ApiError =>
  new ApiError(409, "email_taken", "There is already an account with this e-mail. Sign in instead.");

/** An unverified account proves nothing, so a second sign-up replaces it and ends its sessions. */
async function insertUser({ db }: Services, user: UserRow): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await trx.deleteFrom("users").where("email", "=", user.email).where("verified", "=", 0).execute();
    await trx
      .insertInto("users")
      .values(user)
      .onConflict((conflict) => conflict.column("email").doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(emailTaken);
  });
}

export async function signUp(
  services: Services,
  { email, password }: Credentials,
  ip: string,
): Promise<UserRow> {
  if ((await findUser(services, email))?.verified) throw emailTaken();
  const password_hash = await hash(password);
  const user = {
    id: randomUUID(),
    email,
    password_hash,
    verified: 0,
    counter: 0,
    created_at: services.now(),
  };
  const request: CodeRequest = { user, purpose: "verify", ip };
  // The mail goes first, so that a sign-up which is over its limit replaces nobody else's.
  const code = await mailCode(services, request);
  await insertUser(services, user);
  await saveCode(services, request, code);
  return user;
}

export async function checkPassword(
  services: Services,
  { email, password }: Credentials,
  ip: string,
): Promise<UserRow> {
  const user = await findUser(services, email);
  // Tries are counted against the password itself, so a reset clears them for every address.
  const { forgive } = await countAccountTry(services, "password", user?.password_hash ?? email, ip);
  // An unknown address costs a hash too, so that the wait tells nothing.
  const isRight = user ? await verify(user.password_hash, password) : !(await hash(password));
  if (!user || !isRight)
    throw new ApiError(401, "wrong_password", "The e-mail or the password is not right.");
  await forgive();
  return user;
}

/** Ends every session but the one that asked. */
export async function changePassword(
  services: Services,
  { email, tokenHash }: { email: string; tokenHash: string },
  { password, newPassword }: ChangePasswordRequest,
  ip: string,
): Promise<void> {
  const { id } = await checkPassword(services, { email, password }, ip);
  const password_hash = await hash(newPassword);
  await services.db.transaction().execute(async (trx) => {
    await trx.updateTable("users").set({ password_hash }).where("id", "=", id).execute();
    await trx.deleteFrom("sessions").where("user_id", "=", id).where("token_hash", "!=", tokenHash).execute();
  });
}

export async function markVerified(services: Services, user: Pick<UserRow, "id" | "email">): Promise<void> {
  await services.db.updateTable("users").set({ verified: 1 }).where("id", "=", user.id).execute();
  await acceptInvitations(services, user);
}

/** Answers alike for any address, also when mail is down or refused, or too many codes were asked for. */
export async function startReset(services: Services, email: string, ip: string): Promise<void> {
  const user = await findUser(services, email);
  const unlessAboutAccount = (error: unknown): false => {
    if (isAddressRefused(error) || (error instanceof ApiError && error.status === 429)) return false;
    throw error;
  };
  const wasSent =
    user && (await sendCode(services, { user, purpose: "reset", ip }).catch(unlessAboutAccount));
  if (!wasSent) await services.mailer.check();
}

export async function finishReset(
  services: Services,
  { email, code, password }: ResetRequest,
  ip: string,
): Promise<UserRow> {
  const user = await findUser(services, email);
  if (!user) throw wrongCode();
  await redeemCode(services, { user, purpose: "reset", ip }, code);
  const password_hash = await hash(password);
  await services.db.transaction().execute(async (trx) => {
    await trx.updateTable("users").set({ password_hash }).where("id", "=", user.id).execute();
    await trx.deleteFrom("sessions").where("user_id", "=", user.id).execute();
  });
  await markVerified(services, user);
  return user;
}
