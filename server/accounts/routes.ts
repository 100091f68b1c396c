import {
  account,
  accountStatusRequest,
  changeEmailRequest,
  changePasswordRequest,
  confirmEmailRequest,
  deleteAccountRequest,
  forgotRequest,
  resetRequest,
  signInRequest,
  signUpRequest,
  tokenReply,
  verifyRequest,
  type AccountStatus,
} from "@restoration/core/accounts/contract";
import type { FastifyRequest } from "fastify";
import type { Api } from "../http/api";
import { logFault } from "../http/errors";
import { isLoopback, networkOf } from "../http/ipAddress";
import { countTry } from "../http/throttle";
import { subscriptionOf } from "../plans/subscriptions";
import type { Services } from "../services";
import { CODE_LIFE_MS, redeemCode, resendTooSoon, sendCode } from "./codes";
import { deleteAccount, finishDeletions, wasDeleted } from "./deletion";
import { finishEmailChange, startEmailChange, tellFormerAddress } from "./emailChange";
import { endSession, signedIn, startSession, tokenHashOf, verified } from "./sessions";
import {
  changePassword,
  checkPassword,
  finishReset,
  markVerified,
  signUp,
  startReset,
  userExists,
} from "./users";

export function addAccountRoutes(api: Api, services: Services): void {
  const withSession = { onRequest: signedIn(services) };
  // In local mode on loopback, every caller is the person who is trying the app out.
  const limitsCalls = !services.settings.local || !isLoopback(services.settings.HOST);
  const open = {
    onRequest: async (request: FastifyRequest): Promise<void> => {
      if (limitsCalls) await countTry(services, "accountCallsFromAddress", networkOf(request.ip));
    },
  };
  const response = { 200: tokenReply };

  api.post("/auth/sign-up", { ...open, schema: { body: signUpRequest, response } }, async ({ body, ip }) => {
    const user = await signUp(services, body, ip);
    return startSession(services, user.id);
  });

  api.post("/auth/sign-in", { ...open, schema: { body: signInRequest, response } }, async ({ body, ip }) => {
    const user = await checkPassword(services, body, ip);
    if (!user.verified) await sendCode(services, { user, purpose: "verify", ip }, CODE_LIFE_MS);
    return startSession(services, user.id);
  });

  api.post("/auth/verify", { ...withSession, schema: { body: verifyRequest } }, async (request) => {
    const { user, body, ip } = request;
    if (!user.verified) await redeemCode(services, { user, purpose: "verify", ip }, body.code);
    await markVerified(services, user);
    return {};
  });

  api.post("/auth/resend", withSession, async ({ user, ip }) => {
    if (user.verified || (await sendCode(services, { user, purpose: "verify", ip }))) return {};
    throw resendTooSoon();
  });

  api.post("/auth/forgot", { ...open, schema: { body: forgotRequest } }, async ({ body, ip }) => {
    await startReset(services, body.email, ip);
    return {};
  });

  api.post("/auth/reset", { ...open, schema: { body: resetRequest, response } }, async ({ body, ip }) =>
    startSession(services, (await finishReset(services, body, ip)).id),
  );

  api.post("/auth/sign-out", withSession, async (request) => {
    await endSession(services, request);
    return {};
  });

  api.post(
    "/account/password",
    { onRequest: verified(services), schema: { body: changePasswordRequest } },
    async (request) => {
      const { user, body, ip } = request;
      await changePassword(services, { email: user.email, tokenHash: tokenHashOf(request) }, body, ip);
      return {};
    },
  );

  // Like sign-up, it tells whether an address has an account, so the two share one limit.
  api.post(
    "/account/email",
    { onRequest: [verified(services), open.onRequest], schema: { body: changeEmailRequest } },
    async ({ user, body, ip }) => {
      await startEmailChange(services, user, body, ip);
      return {};
    },
  );

  api.post(
    "/account/email/confirm",
    { onRequest: verified(services), schema: { body: confirmEmailRequest } },
    async ({ user, body, ip, log }) => {
      // The first reply was lost.
      if (body.email === user.email) return {};
      await finishEmailChange(services, user, body, ip);
      // A mailbox that no longer works is the usual reason for the change, so it cannot stop it.
      await tellFormerAddress(services, user.email, body.email).catch((error: unknown) =>
        logFault(log, error),
      );
      return {};
    },
  );

  api.post(
    "/account/delete",
    { onRequest: verified(services), schema: { body: deleteAccountRequest } },
    async (request) => {
      const { user, body, ip } = request;
      await checkPassword(services, { email: user.email, password: body.password }, ip);
      await deleteAccount(services, user);
      // The account is gone either way, and what is left is tried again every hour.
      await finishDeletions(services).catch((error: unknown) => logFault(request.log, error));
      return {};
    },
  );

  // It needs no session: the phones that ask have lost theirs.
  api.post(
    "/account/status",
    { schema: { body: accountStatusRequest } },
    async ({ body }): Promise<AccountStatus> => ({
      exists: await userExists(services, body.id),
      isDeleted: await wasDeleted(services, body.id),
    }),
  );

  api.get("/me", { ...withSession, schema: { response: { 200: account } } }, async ({ user }) => ({
    id: user.id,
    email: user.email,
    emailVerified: !!user.verified,
    subscription: await subscriptionOf(services, user.id),
  }));
}
