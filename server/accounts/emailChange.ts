// Moving an account to another e-mail address, which a code must prove first.
import type { ChangeEmailRequest, ConfirmEmailRequest } from "@restoration/core/accounts/contract";
import type { UserRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { isAddressRefused } from "../mail/mailer";
import { changeEmailInProjects } from "../projects/memberEmail";
import type { Services } from "../services";
import { redeemCode, resendTooSoon, sendCode } from "./codes";
import { checkPassword, findUser } from "./users";

type User = Pick<UserRow, "id" | "email">;

async function requireUnused(services: Pick<Services, "db">, email: string): Promise<void> {
  if ((await findUser(services, email))?.verified)
    throw new ApiError(409, "email_in_use", "Another account has this e-mail.");
}

export async function startEmailChange(
  services: Services,
  user: User,
  { email, password }: ChangeEmailRequest,
  ip: string,
): Promise<void> {
  await checkPassword(services, { email: user.email, password }, ip);
  if (email === user.email) throw new ApiError(400, "own_email", "That is the account's own address.");
  await requireUnused(services, email);
  const wasSent = await sendCode(services, { user: { id: user.id, email }, purpose: "change", ip });
  if (!wasSent) throw resendTooSoon();
}

export async function finishEmailChange(
  services: Services,
  { id }: User,
  { email, code }: ConfirmEmailRequest,
  ip: string,
): Promise<void> {
  await redeemCode(services, { user: { id, email }, purpose: "change", ip }, code);
  await services.db.transaction().execute(async (trx) => {
    await requireUnused({ db: trx }, email);
    // As at a sign-up, an unverified account gives way.
    await trx.deleteFrom("users").where("email", "=", email).where("verified", "=", 0).execute();
    await trx.updateTable("users").set({ email }).where("id", "=", id).execute();
    // Whoever reads the former mailbox next must have no hold on the account.
    await trx.deleteFrom("codes").where("user_id", "=", id).execute();
    await trx.deleteFrom("unsubscribe_tokens").where("user_id", "=", id).execute();
    // In this same transaction, so that no project is ever left with the former address.
    await changeEmailInProjects({ ...services, db: trx, transact: (work) => work(trx) }, { id, email });
  });
}

export async function tellFormerAddress({ mailer }: Services, former: string, email: string): Promise<void> {
  const text =
    `Your account now uses ${email}. This address no longer signs in, and gets no more mail about it.\n` +
    "If you did not make this change, tell whoever runs your Restoration Tracker server at once.";
  try {
    await mailer.send({ to: former, subject: "Your Restoration Tracker e-mail has changed", text });
  } catch (error) {
    if (!isAddressRefused(error)) throw error;
  }
}
