// The HTTP application: the API under /api, and the web build everywhere else.
import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import Fastify, { type FastifyInstance } from "fastify";
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { sql } from "kysely";
import { version } from "../package.json";
import { addAccountRoutes } from "./accounts/routes";
import { addComplaintRoutes } from "./complaints/routes";
import { addUnsubscribeRoutes } from "./deadlineMail/routes";
import { handleError } from "./http/errors";
import { serveWebApp } from "./http/webApp";
import { addLegalRoutes } from "./legal/routes";
import { addMediaRoutes } from "./media/routes";
import { addPlanRoutes } from "./plans/routes";
import { addProjectRoutes } from "./projects/routes";
import type { Services } from "./services";
import { addSyncRoutes } from "./sync/routes";

export interface AppOptions {
  webRoot?: string;
  logLevel?: string;
}

export async function buildApp(
  services: Services,
  { webRoot, logLevel }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: logLevel ? { level: logLevel } : false,
    bodyLimit: 64 * 1024,
    trustProxy: services.settings.TRUST_PROXY ?? false,
    // While stopping, requests that have arrived are still answered.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas type the handlers and describe the API; parsing thousands of records again would only be slow.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", "blob:", "data:"],
        // The browser's viewer shows a PDF that the app holds.
        frameSrc: ["blob:"],
        objectSrc: ["blob:"],
        connectSrc: ["'self'", "blob:", "data:"],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(compress, {
    encodings: ["gzip"],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await app.register(swagger, {
    openapi: { info: { title: "Restoration Tracker", version } },
    transform: jsonSchemaTransform,
  });

  await app.register(
    async (instance) => {
      const api = instance.withTypeProvider<ZodTypeProvider>();
      api.addHook("onRequest", async (_request, reply) => void reply.header("cache-control", "no-store"));
      api.get("/openapi.json", () => app.swagger());
      api.get("/health", async () => {
        await sql`select 1`.execute(services.db);
        await services.diskReserve.check();
        return { status: "ok" };
      });
      addAccountRoutes(api, services);
      addSyncRoutes(api, services);
      addPlanRoutes(api, services);
      addProjectRoutes(api, services);
      addComplaintRoutes(api, services);
      await addMediaRoutes(api, services);
    },
    { prefix: "/api" },
  );
  addLegalRoutes(app, services.settings);
  await addUnsubscribeRoutes(app, services);
  await serveWebApp(app, webRoot);
  return app;
}
