// PostgreSQL, for several server processes.
import { PostgresDialect, type Dialect } from "kysely";
import pg from "pg";

export function postgresDialect(connectionString: string): Dialect {
  // Our bigints are times and counters, which fit a number.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A connection that breaks must fail its request, not the process. The pool replaces it.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));
  return new PostgresDialect({ pool });
}
