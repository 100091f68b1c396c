import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { buildApp } from "./app";
import { HOUSEKEEPING_INTERVAL_MS, runHousekeeping } from "./housekeeping";
import { logFault } from "./http/errors";
import { openServices } from "./services";
import { OperatorError, type Settings } from "./settings";

// After this, a request that is still under way is cut off. Its phone sends it again.
const STOP_GRACE_MS = 8000;

export async function serve(settings: Settings): Promise<void> {
  const services = await openServices(settings);
  const webRoot = fileURLToPath(new URL("web", import.meta.url));
  const app = await buildApp(services, { webRoot, logLevel: settings.local ? "warn" : "info" });
  const housekeeping = (): Promise<void> => runHousekeeping(services, (error) => logFault(app.log, error));
  await housekeeping();
  setInterval(housekeeping, HOUSEKEEPING_INTERVAL_MS).unref();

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
