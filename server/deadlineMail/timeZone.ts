// An account's time zone is the last that any of its phones reported. It is no record, so it is never synced back.
import type { FastifyRequest } from "fastify";
import type { Services } from "../services";
import { firstChangeAt } from "./schedules";

function isKnownZone(timeZone: string): boolean {
  try {
    return !!new Intl.DateTimeFormat("en", { timeZone });
  } catch {
    return false;
  }
}

/** A zone that is newer than this server's tables is ignored, since it must not stop a sync. */
export async function recordTimeZone(
  { transact, now }: Services,
  user: FastifyRequest["user"],
  zone: string | null | undefined,
): Promise<void> {
  if (!zone || zone === user.time_zone || !isKnownZone(zone)) return;
  await transact((trx) =>
    trx
      .updateTable("users")
      .set({ time_zone: zone, changed_at: firstChangeAt(now()) })
      .where("id", "=", user.id)
      .execute(),
  );
}
