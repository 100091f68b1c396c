// Runs the server's and the sync's tests again, on PostgreSQL.
import { startPostgres } from "./lib/postgres.mjs";
import { run } from "./lib/run.mjs";
import { setUp } from "./lib/setUp.mjs";

await setUp();
const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL ?? (await startPostgres());
if (!TEST_DATABASE_URL) throw new Error("Install Debian's postgresql package, or set TEST_DATABASE_URL.");
run("vitest", ["run", "server", "mobile/data/sync", "--exclude", "server/cli.test.ts"], {
  env: { TEST_DATABASE_URL },
});
