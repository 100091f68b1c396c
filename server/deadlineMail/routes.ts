// One-click unsubscribing (RFC 8058). Mail scanners open links, so a GET only asks.
import type { FastifyInstance } from "fastify";
import { HTML, page } from "../http/page";
import type { Services } from "../services";
import { unsubscribe, userIdOfToken } from "./unsubscribe";

const QUESTION_PAGE = page(
  "Stop deadlines by e-mail?",
  `<p>Your phone's reminders go on.</p>
<form method="post"><button name="List-Unsubscribe" value="One-Click">Unsubscribe</button></form>`,
);
const DONE_PAGE = page(
  "You are unsubscribed",
  `<p>To get these mails again, turn on "Deadlines by e-mail" in the app's Settings.</p>`,
);
const UNKNOWN_PAGE = page(
  "This link does not work",
  `<p>It is old or incomplete. To stop the mails, turn off "Deadlines by e-mail" in the app's Settings.</p>`,
);

export async function addUnsubscribeRoutes(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(async (forms) => {
    // The form comes in either of two encodings, and adds nothing to the address.
    forms.addContentTypeParser("*", { parseAs: "buffer" }, async () => undefined);
    forms.route<{ Params: { token: string } }>({
      method: ["GET", "POST"],
      url: "/unsubscribe/:token",
      // The log of requests would hold the token.
      logLevel: "warn",
      async handler({ method, params }, reply) {
        const userId = await userIdOfToken(services, params.token);
        const isConfirmed = method === "POST";
        if (userId && isConfirmed) await unsubscribe(services, userId);
        void reply.type(HTML).header("cache-control", "no-store");
        if (!userId) return reply.status(404).send(UNKNOWN_PAGE);
        return reply.send(isConfirmed ? DONE_PAGE : QUESTION_PAGE);
      },
    });
  });
}
