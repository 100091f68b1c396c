// Removes the sessions and the unverified accounts that nobody uses any more.
import type { Services } from "../services";

const DAY_MS = 86_400_000;
// A phone that is opened once a season, or once a year, stays signed in.
const SESSION_IDLE_LIMIT_MS = 2 * 365 * DAY_MS;
const UNVERIFIED_IDLE_LIMIT_MS = 30 * DAY_MS;

export async function pruneSessions({ db, now }: Services): Promise<void> {
  // An earlier release did not record use, so its sessions count from today.
  await db.updateTable("sessions").set({ used_at: now() }).where("used_at", "is", null).execute();
  await db
    .deleteFrom("sessions")
    .where("used_at", "<", now() - SESSION_IDLE_LIMIT_MS)
    .execute();
}

/** Such an account has no records, since it cannot sync. */
export async function pruneUnverifiedAccounts({ db, now }: Services): Promise<void> {
  const since = now() - UNVERIFIED_IDLE_LIMIT_MS;
  await db
    .deleteFrom("users")
    .where("verified", "=", 0)
    .where("created_at", "<", since)
    .where("id", "not in", db.selectFrom("sessions").select("user_id").where("used_at", ">=", since))
    .where("id", "not in", db.selectFrom("codes").select("user_id").where("sent_at", ">=", since))
    .execute();
}
