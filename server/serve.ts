import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { finishDeletions } from "./accounts/deletion";
import { buildApp } from "./app";
import { logFault } from "./http/errors";
import { openServices } from "./services";
import { OperatorError, type Settings } from "./settings";
import { purgeExpired } from "./sync/purge";

const HOUR_MS = 3_600_000;
// After this, a request that is still under way is cut off. Its phone sends it again.
const STOP_GRACE_MS = 8000;

export async function serve(settings: Settings): Promise<void> {
  const services = await openServices(settings);
  const webRoot = fileURLToPath(new URL("web", import.meta.url));
  const app = await buildApp(services, { webRoot, logLevel: settings.local ? "warn" : "info" });
  const tidy = (): Promise<void> =>
    finishDeletions(services)
      .then(() => purgeExpired(services))
      .catch((error: unknown) => logFault(app.log, error));
  await tidy();
  setInterval(tidy, HOUR_MS).unref();

  app.addHook("onClose", () => services.db.destroy());
  await app.listen({ port: settings.PORT, host: settings.HOST }).catch((error: Error) => {
    throw new OperatorError(
      `Cannot listen on HOST ${settings.HOST}, PORT ${settings.PORT}: ${error.message}`,
    );
  });
  const stop = (): void => {
    // A connection that finishes its request from now on would otherwise be kept alive.
    setInterval(() => app.server.closeIdleConnections(), 50).unref();
    setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS).unref();
    void app.close();
  };
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, stop);
  const host = settings.HOST.includes(":") ? `[${settings.HOST}]` : settings.HOST;
  console.log(`Ready at http://${host}:${(app.server.address() as AddressInfo).port}`);
}
