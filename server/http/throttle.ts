// Limits on repeated tries. They are counted in the database, so they hold across processes and restarts.
import { sql } from "kysely";
import { digest } from "../accounts/secrets";
import type { Services } from "../services";
import { ApiError } from "./errors";
import { networkOf } from "./ipAddress";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

// One IP address gets only a share of an account's tries, so that a stranger cannot use up its owner's.
const LIMITS = {
  passwordFromAddress: { tries: 10, window: 15 * MINUTE },
  passwordForAccount: { tries: 100, window: HOUR },
  codesFromAddress: { tries: 12, window: 24 * HOUR },
  codesForAccount: { tries: 48, window: 24 * HOUR },
  wrongCodesFromAddress: { tries: 15, window: 24 * HOUR },
  wrongCodesForAccount: { tries: 60, window: 24 * HOUR },
  invitationsFromAccount: { tries: 30, window: 24 * HOUR },
  receiptsFromAccount: { tries: 30, window: HOUR },
  lookUpsFromAccount: { tries: 60, window: HOUR },
  accountCallsFromAddress: { tries: 120, window: HOUR },
};
type Limit = keyof typeof LIMITS;

const keyOf = (limit: Limit, subject: string): string => digest(`${limit} ${subject}`);

export async function countTry({ db, now }: Services, limit: Limit, subject: string): Promise<void> {
  await db.deleteFrom("throttles").where("resets_at", "<=", now()).execute();
  const { tries, resets_at } = await db
    .insertInto("throttles")
    .values({ key: keyOf(limit, subject), tries: 1, resets_at: now() + LIMITS[limit].window })
    .onConflict((conflict) => conflict.column("key").doUpdateSet({ tries: sql`throttles.tries + 1` }))
    .returning(["tries", "resets_at"])
    .executeTakeFirstOrThrow();
  if (tries <= LIMITS[limit].tries) return;
  const minutes = Math.ceil((resets_at - now()) / MINUTE);
  throw new ApiError(429, "too_many_tries", `Too many tries. Try again in ${minutes} min.`);
}

/** Takes back a try that turned out to be honest, or that the server failed. */
export async function forgiveTry({ db }: Services, limit: Limit, subject: string): Promise<void> {
  await db
    .updateTable("throttles")
    .set({ tries: sql`tries - 1` })
    .where("key", "=", keyOf(limit, subject))
    .execute();
}

/** Counts a try for the caller's address and, if that has any left, for the account. */
export async function countAccountTry(
  services: Services,
  what: "password" | "codes" | "wrongCodes",
  account: string,
  ip: string,
): Promise<{ forgive: () => Promise<void> }> {
  const counters: [Limit, string][] = [
    [`${what}FromAddress`, `${account} ${networkOf(ip)}`],
    [`${what}ForAccount`, account],
  ];
  for (const counter of counters) await countTry(services, ...counter);
  return {
    async forgive() {
      for (const counter of counters) await forgiveTry(services, ...counter);
    },
  };
}
