// The app links to these two addresses, so that an operator can replace a page without a new build of the app.
import type { FastifyInstance } from "fastify";
import { HTML } from "../http/page";
import type { Settings } from "../settings";
import { PRIVACY_PAGE, TERMS_PAGE } from "./pages";

export function addLegalRoutes(app: FastifyInstance, { PRIVACY_URL, TERMS_URL }: Settings): void {
  const addPage = (path: string, html: string, replacementUrl?: string): unknown =>
    app.get(path, (_request, reply) =>
      replacementUrl ? reply.redirect(new URL(replacementUrl).href) : reply.type(HTML).send(html),
    );
  addPage("/privacy", PRIVACY_PAGE, PRIVACY_URL);
  addPage("/terms", TERMS_PAGE, TERMS_URL);
}
