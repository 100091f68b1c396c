// The command line.
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { finishDeletions } from "./accounts/deletion";
import { buildApp } from "./app";
import { logFault } from "./http/errors";
import { openServices } from "./services";
import { OperatorError, readSettings, type Settings } from "./settings";

const HOUR_MS = 3_600_000;
const USAGE = `Usage: restoration-tracker serve [--local]`;

async function serve(settings: Settings): Promise<void> {
  const services = await openServices(settings);
  const webRoot = fileURLToPath(new URL("web", import.meta.url));
  const app = await buildApp(services, { webRoot, logLevel: settings.local ? "warn" : "info" });
  const tidy = (): Promise<void> =>
    finishDeletions(services).catch((error: unknown) => logFault(app.log, error));
  await tidy();
  setInterval(tidy, HOUR_MS).unref();
  app.addHook("onClose", () => services.db.destroy());
  await app.listen({ port: settings.PORT, host: settings.HOST }).catch((error: Error) => {
    throw new OperatorError(
      `Cannot listen on HOST ${settings.HOST}, PORT ${settings.PORT}: ${error.message}`,
    );
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void app.close());
  const host = settings.HOST.includes(":") ? `[${settings.HOST}]` : settings.HOST;
  console.log(`Ready at http://${host}:${(app.server.address() as AddressInfo).port}`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ allowPositionals: true, strict: false });
  const { local, ...unknown } = values;
  const [command] = positionals;
  const settings = readSettings(process.env, local === true);
  if (Object.keys(unknown).length) throw new OperatorError(USAGE);
  if (command === "serve") return serve(settings);
  throw new OperatorError(USAGE);
}

main().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
