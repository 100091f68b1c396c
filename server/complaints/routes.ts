import {
  complaintsReply,
  vehicle,
  type ComplaintsReply,
  type Vehicle,
} from "@restoration/core/complaints/contract";
import { fold } from "@restoration/core/text/fold";
import { digest } from "../accounts/secrets";
import { verified } from "../accounts/sessions";
import type { Api } from "../http/api";
import { ApiError } from "../http/errors";
import { countTry } from "../http/throttle";
import type { Services } from "../services";
import { fetchComplaints } from "./nhtsa";

const KEEP_MS = 86_400_000;

async function cachedComplaints(
  services: Services,
  userId: string,
  asked: Vehicle,
): Promise<ComplaintsReply> {
  const { db, now, settings } = services;
  // Hashed, since a make and a model are a user's own words and the cache outlives their account.
  const key = digest([fold(asked.make), fold(asked.model), asked.year].join());
  const cached = await db
    .selectFrom("complaints")
    .select("body")
    .where("key", "=", key)
    .where("expires_at", ">", now())
    .executeTakeFirst();
  if (cached) return JSON.parse(cached.body) as ComplaintsReply;

  await countTry(services, "lookUpsFromAccount", userId);
  const reply = await fetchComplaints(settings.COMPLAINTS_URL, asked).catch((cause: unknown) => {
    throw new ApiError(502, "complaints_unavailable", "The complaint source did not answer.", cause);
  });
  await db.deleteFrom("complaints").where("expires_at", "<=", now()).execute();
  await db
    .insertInto("complaints")
    .values({ key, expires_at: now() + KEEP_MS, body: JSON.stringify(reply) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return reply;
}

export function addComplaintRoutes(api: Api, services: Services): void {
  // A POST keeps the vehicle out of access logs.
  api.post(
    "/complaints",
    { onRequest: verified(services), schema: { body: vehicle, response: { 200: complaintsReply } } },
    ({ user, body }) => cachedComplaints(services, user.id, body),
  );
}
