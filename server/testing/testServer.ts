// The real server on a loopback port, with a clock and a mailbox that tests control.
// With TEST_DATABASE_URL it runs on PostgreSQL, in a database of its own.
import { rmSync } from "node:fs";
import { afterAll, beforeAll } from "vitest";
import { buildApp } from "../app";
import { runHousekeeping } from "../housekeeping";
import { openServices } from "../services";
import { readSettings } from "../settings";
import { freshPostgresUrl } from "./postgres";
import { scratchFolder } from "./serverProcess";
import { codeIn } from "./codeIn";

export async function startTestServer({ local = true, env = {}, keepsMailer = false } = {}) {
  const dataDir = env.DATA_DIR ?? scratchFolder();
  const given = {
    DATA_DIR: dataDir,
    DATABASE_URL: await freshPostgresUrl(),
    SMTP_URL: "smtp://127.0.0.1:1",
    ...env,
  };
  let skew = 0;
  const services = await openServices(readSettings(given, local), () => Date.now() + skew);
  const mails = [];
  if (!keepsMailer)
    services.mailer = { send: async (mail) => void mails.push(mail), check: async () => undefined };
  const app = await buildApp(services);
  const url = await app.listen({ port: Number(env.PORT ?? 0), host: "127.0.0.1" });
  const mailsTo = (email) => mails.filter(({ to }) => to === email);

  return {
    url,
    dataDir,
    services,
    mails,
    mailsTo,
    now: () => services.now(),
    pass: (ms) => void (skew += ms),
    codeFor: (email) => codeIn(mailsTo(email).at(-1).text),
    runHousekeeping: () =>
      runHousekeeping(services, (error) => {
        throw error;
      }),
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await services.db.destroy();
      if (!env.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

/** A server for the tests of one file or block. `options` may be a function, for settings that are known late. */
export function useTestServer(options?) {
  const server = {};
  beforeAll(
    async () =>
      void Object.assign(
        server,
        await startTestServer(typeof options === "function" ? await options() : options),
      ),
  );
  afterAll(() => server.stop());
  return server as Awaited<ReturnType<typeof startTestServer>>;
}
