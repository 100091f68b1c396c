import {
  BYTES_PER_PUSH,
  pullReply,
  pullRequest,
  pushReply,
  pushRequest,
} from "@restoration/core/sync/contract";
import { verified } from "../accounts/sessions";
import type { Api } from "../http/api";
import { subscriptionOf } from "../plans/subscriptions";
import type { Services } from "../services";
import { pull } from "./pull";
import { push } from "./push";

export function addSyncRoutes(api: Api, services: Services): void {
  const { epoch } = services;
  const onRequest = verified(services);
  // A phone from before a restore is told only the new epoch. It offers its records again, and then comes back.
  const isStale = (request: { epoch: string | null }): boolean =>
    request.epoch !== null && request.epoch !== epoch;

  api.post(
    "/sync/push",
    { onRequest, bodyLimit: BYTES_PER_PUSH, schema: { body: pushRequest, response: { 200: pushReply } } },
    async ({ user, body }) => {
      const result = isStale(body) ? { outcomes: [], records: [] } : await push(services, user.id, body);
      return { epoch, now: services.now(), ...result };
    },
  );

  api.post(
    "/sync/pull",
    { onRequest, schema: { body: pullRequest, response: { 200: pullReply } } },
    async ({ user, body }) => {
      const page = isStale(body) ? { scopes: [], more: true } : await pull(services.db, user.id, body);
      const subscription = await subscriptionOf(services, user.id);
      return { epoch, now: services.now(), ...page, subscription };
    },
  );
}
