// Serves the web build. Any address that is not a file or the API is one of the app's screens.
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, file) =>
        reply.header(
          "cache-control",
          HAS_CONTENT_HASH.test(file) ? "public, max-age=31536000, immutable" : "no-cache",
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === "GET" && !/^\/(api|_expo|assets)\//.test(request.url);
    if (root && isScreen) return reply.sendFile("index.html");
    return reply.status(404).send({ code: "not_found", message: "There is nothing at this address." });
  });
}
