import {
  BYTES_PER_PUSH,
  pullReply,
  pullRequest,
  purgeRequest,
  pushReply,
  pushRequest,
  resendReply,
  resendRequest,
  SYNC_FORMAT,
  syncFormatOf,
  syncMediaType,
} from "@restoration/core/sync/contract";
import type { FastifyRequest } from "fastify";
import { verified } from "../accounts/sessions";
import { recordTimeZone } from "../deadlineMail/timeZone";
import type { Api } from "../http/api";
import { ApiError, logFault } from "../http/errors";
import { subscriptionOf } from "../plans/subscriptions";
import type { Services } from "../services";
import { pull } from "./pull";
import { purgeNow } from "./purge";
import { push } from "./push";
import { resend } from "./resend";

// Version 0.2.0 shows this after its own guess that the phone's storage may be full.
const UPDATE_THE_APP =
  "Storage is not the cause. Update this app to sync again. Your work is safe on this phone.";

async function requireSameFormat({ headers }: FastifyRequest): Promise<void> {
  const format = syncFormatOf(headers["content-type"]);
  if (format < SYNC_FORMAT) throw new ApiError(426, "app_outdated", UPDATE_THE_APP);
  if (format > SYNC_FORMAT) throw new ApiError(415, "server_outdated", "The server needs an update.");
}

export function addSyncRoutes(api: Api, services: Services): void {
  const onRequest = [verified(services), requireSameFormat];
  const consumes = [syncMediaType()];
  api.addContentTypeParser(consumes, { parseAs: "string" }, api.getDefaultJsonParser("error", "error"));

  api.post(
    "/sync/push",
    {
      onRequest,
      bodyLimit: BYTES_PER_PUSH,
      schema: { consumes, body: pushRequest, response: { 200: pushReply } },
    },
    async ({ user, body }) => ({ ...(await push(services, user.id, body)), now: services.now() }),
  );

  api.post(
    "/sync/resend",
    {
      onRequest,
      bodyLimit: BYTES_PER_PUSH,
      schema: { consumes, body: resendRequest, response: { 200: resendReply } },
    },
    ({ user, body }) => resend(services, user.id, body),
  );

  api.post(
    "/sync/pull",
    { onRequest, schema: { consumes, body: pullRequest, response: { 200: pullReply } } },
    async ({ user, body, log }) => {
      // A full disk must not stop a pull.
      await recordTimeZone(services, user, body.timeZone).catch((error: unknown) => logFault(log, error));
      const page = await pull(services, user.id, body);
      const subscription = await subscriptionOf(services, user.id);
      return { now: services.now(), ...page, subscription, email: user.email };
    },
  );

  api.post("/sync/purge", { onRequest, schema: { consumes, body: purgeRequest } }, async ({ user, body }) => {
    await purgeNow(services, user.id, body);
    return {};
  });
}
