// When each account's deadlines are next looked at, and which process is doing so.
import { sql, type RawBuilder, type Selectable } from "kysely";
import type { MailScheduleRow, Tables } from "../db/schema";
import type { Services } from "../services";

// Far longer than a mail takes. After a failure or a crash the claim is left to run out, and the mail is tried again.
const CLAIM_MS = 10 * 60_000;

export type MailSchedule = Omit<Selectable<MailScheduleRow>, "user_id" | "claimed_until">;
export type Recipient = Pick<
  Selectable<Tables["users"]>,
  "id" | "email" | "counter" | "time_zone" | "changed_at"
>;

/** The value of `users.changed_at` after a change at `now`. */
export const firstChangeAt = (now: number): RawBuilder<number> => sql`coalesce(changed_at, ${now})`;

/** Those whose time has come, and those that have changed. Both are read from an index, so the rest cost nothing. */
export async function waitingUserIds({ db, now }: Services): Promise<string[]> {
  const due = await db
    .selectFrom("mail_schedules")
    .select("user_id as id")
    .where("next_at", "<=", now())
    .where("claimed_until", "<=", now())
    .orderBy("next_at")
    .execute();
  const changed = await db.selectFrom("users").select("id").where("changed_at", "is not", null).execute();
  return [...new Set([...due, ...changed].map(({ id }) => id))];
}

/** Answers nothing if another process has the account, or it has been deleted. */
export function claimSchedule(
  { transact, now }: Services,
  userId: string,
): Promise<{ user: Recipient; schedule: MailSchedule } | undefined> {
  return transact(async (trx) => {
    const user = await trx
      .selectFrom("users")
      .select(["id", "email", "counter", "time_zone", "changed_at"])
      .where("id", "=", userId)
      .executeTakeFirst();
    if (!user) return undefined;
    const claim = { claimed_until: now() + CLAIM_MS };
    const schedule = await trx
      .insertInto("mail_schedules")
      .values({ user_id: userId, ...claim })
      .onConflict((conflict) =>
        conflict.column("user_id").doUpdateSet(claim).where("mail_schedules.claimed_until", "<=", now()),
      )
      .returning(["next_day", "next_at", "last_day", "mailed_ahead"])
      .executeTakeFirst();
    return schedule && { user, schedule };
  });
}

/** An account that has changed again since it was claimed stays marked as changed. */
export function releaseSchedule(
  { transact }: Services,
  user: Recipient,
  schedule: MailSchedule,
): Promise<void> {
  const { id, counter, time_zone } = user;
  return transact(async (trx) => {
    await trx
      .updateTable("users")
      .set({ changed_at: null })
      .where((row) => row.and({ id, counter }))
      .where("time_zone", "is not distinct from", time_zone)
      .execute();
    await trx
      .updateTable("mail_schedules")
      .set({ ...schedule, claimed_until: 0 })
      .where("user_id", "=", id)
      .execute();
  });
}
