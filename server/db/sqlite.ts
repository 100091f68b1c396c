// The embedded database, set up so that an acknowledged write survives a power cut.
import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from "kysely";
import { mkdirSync } from "node:fs";
import path from "node:path";
import type { Database } from "./schema";

export const databaseFileOf = (dataDir: string): string => path.join(dataDir, "tracker.sqlite");

// Longer ones are the inserts and lists of a large batch, which seldom come twice.
const LONGEST_KEPT_SQL = 1000;

/** Preparing a statement costs more than running most of ours. */
function withKeptStatements(database: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, Sqlite.Statement>();
  return {
    close: () => void database.close(),
    prepare(text) {
      const statement = kept.get(text) ?? database.prepare(text);
      if (text.length <= LONGEST_KEPT_SQL) kept.set(text, statement);
      return statement;
    },
  };
}

class ImmediateDriver extends SqliteDriver {
  constructor(private readonly database: Sqlite.Database) {
    super({ database: withKeptStatements(database) });
  }

  /** Taking the write lock at once makes a second writer wait instead of fail. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }

  /** SQLite has already rolled back after a full disk, and a second try would hide that error. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Deleted rows are overwritten in the database, but stay in its log until that is emptied. */
export async function forgetDeleted(db: Database): Promise<void> {
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

export function sqliteDialect(dataDir: string): Dialect {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(databaseFileOf(dataDir), { timeout: 10_000 });
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  database.pragma("secure_delete = ON");
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver(database),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}
