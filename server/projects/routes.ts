import { inviteRequest } from "@restoration/core/projects/sharing";
import * as z from "zod";
import { verified } from "../accounts/sessions";
import type { Api } from "../http/api";
import type { Services } from "../services";
import { invite, leaveProject, removeMember } from "./members";

const params = z.object({ id: z.uuid() });

export function addProjectRoutes(api: Api, services: Services): void {
  const onRequest = verified(services);

  api.post(
    "/projects/:id/invite",
    { onRequest, schema: { params, body: inviteRequest } },
    async (request) => {
      await invite(services, request.user, request.params.id, request.body.email);
      return {};
    },
  );

  api.post("/projects/:id/leave", { onRequest, schema: { params } }, async (request) => {
    await leaveProject(services, request.user.id, request.params.id);
    return {};
  });

  api.post("/members/:id/remove", { onRequest, schema: { params } }, async (request) => {
    await removeMember(services, request.user.id, request.params.id);
    return {};
  });
}
