import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { buildApp } from "./app";
import { startMailingDeadlines } from "./deadlineMail/pass";
import { HOUSEKEEPING_INTERVAL_MS, runHousekeeping } from "./housekeeping";
import { ApiError, logFault } from "./http/errors";
import { openServices } from "./services";
import { OperatorError, type Settings } from "./settings";

// After this, a request that is still under way is cut off. Its phone sends it again.
const STOP_GRACE_MS = 8000;

export async function serve(settings: Settings): Promise<void> {
  const services = await openServices(settings);
  const webRoot = fileURLToPath(new URL("web", import.meta.url));
  const app = await buildApp(services, { webRoot, logLevel: settings.local ? "warn" : "info" });
  const onError = (error: unknown): void =>
    logFault(app.log, error instanceof ApiError ? error.cause : error);
  const housekeeping = (): Promise<void> => runHousekeeping(services, onError);
  await housekeeping();
  setInterval(housekeeping, HOUSEKEEPING_INTERVAL_MS).unref();

  await app.listen({ port: settings.PORT, host: settings.HOST }).catch((error: Error) => {
    throw new OperatorError(
      `Cannot listen on HOST ${settings.HOST}, PORT ${settings.PORT}: ${error.message}`,
    );
  });
  const host = settings.HOST.includes(":") ? `[${settings.HOST}]` : settings.HOST;
  const address = `http://${host}:${(app.server.address() as AddressInfo).port}`;
  const PUBLIC_URL = settings.PUBLIC_URL ?? (settings.local ? address : undefined);
  if (!PUBLIC_URL)
    app.log.warn("PUBLIC_URL is not set, so mails about deadlines have no link to unsubscribe.");
  const stopMailing = startMailingDeadlines({ ...services, settings: { ...settings, PUBLIC_URL } }, onError);

  const stop = (): void => {
    // A connection that finishes its request from now on would otherwise be kept alive.
    setInterval(() => app.server.closeIdleConnections(), 50).unref();
    setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS).unref();
    void Promise.all([app.close(), stopMailing()]).then(() => services.db.destroy());
  };
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, stop);
  console.log(`Ready at ${address}`);
}
