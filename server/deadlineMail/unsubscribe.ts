// Each mail has a link of its own, which can do nothing but turn off the switch in its account's preferences.
import { preferencesIdOf, setPreferences } from "@restoration/core/accounts/preferences";
import { digest, newToken } from "../accounts/secrets";
import type { Services } from "../services";
import { OwnerTransaction } from "../sync/ownerTransaction";

const LINK_LIFE_MS = 2 * 365 * 86_400_000;

/** There is none unless the operator has said where the server can be reached. */
export async function newUnsubscribeUrl(
  { settings, transact, now }: Services,
  userId: string,
): Promise<string | undefined> {
  if (!settings.PUBLIC_URL) return undefined;
  const token = newToken();
  const row = { token_hash: digest(token), user_id: userId, created_at: now() };
  await transact((trx) => trx.insertInto("unsubscribe_tokens").values(row).execute());
  return `${settings.PUBLIC_URL}/unsubscribe/${token}`;
}

export async function userIdOfToken({ db }: Services, token: string): Promise<string | undefined> {
  const found = db.selectFrom("unsubscribe_tokens").select("user_id").where("token_hash", "=", digest(token));
  return (await found.executeTakeFirst())?.user_id;
}

export const unsubscribe = (services: Services, userId: string): Promise<void> =>
  OwnerTransaction.use(services, userId, async (transaction) => {
    await transaction.load([preferencesIdOf(userId)]);
    for (const op of setPreferences(userId, { mailsDeadlines: false })) await transaction.apply(op);
  });

export async function pruneUnsubscribeTokens({ db, now }: Services): Promise<void> {
  await db
    .deleteFrom("unsubscribe_tokens")
    .where("created_at", "<", now() - LINK_LIFE_MS)
    .execute();
}
