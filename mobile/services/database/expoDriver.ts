// expo-sqlite, through its async API only: the sync one truncates results in a browser.
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import { claimDatabase, PRAGMAS } from "./platform";
import type { SqlDriver, SqlParams } from "./sqlDriver";

// Each user has a database of their own, so another who signs in sees none of it.
const nameOf = (userId: string): string => `${userId}.db`;

const withPrefixes = (params: SqlParams): SqlParams =>
  Array.isArray(params)
    ? params
    : Object.fromEntries(Object.entries(params).map(([name, value]) => [`$${name}`, value]));

/** Answers before the database has opened. If it cannot be, the first statement fails. */
export async function openUserDatabase(userId: string): Promise<SqlDriver> {
  await claimDatabase();
  const connection = openDatabaseAsync(nameOf(userId)).then(async (db) => {
    await db.execAsync(`${PRAGMAS}; pragma cache_size = -32000; pragma temp_store = memory`);
    return db;
  });
  // A failure is told by the first statement.
  connection.catch(() => undefined);
  // Preparing is a round trip to another thread, so each statement is prepared once.
  const statements = new Map<string, SQLiteStatement>();
  const execute = async <Row>(sql: string, params: SqlParams) => {
    const statement = statements.get(sql) ?? (await (await connection).prepareAsync(sql));
    statements.set(sql, statement);
    return statement.executeAsync<Row>(withPrefixes(params));
  };
  // A prepared statement has one cursor, so reads that share it take turns.
  const lastReads = new Map<string, Promise<unknown>>();
  const all = <Row>(sql: string, params: SqlParams): Promise<Row[]> => {
    const read = async (): Promise<Row[]> => (await execute<Row>(sql, params)).getAllAsync();
    const rows = lastReads.get(sql)?.then(read) ?? read();
    lastReads.set(
      sql,
      Promise.allSettled([rows]).then(() => undefined),
    );
    return rows;
  };
  return {
    exec: async (sql) => (await connection).execAsync(sql),
    run: async (sql, params) => void (await execute(sql, params)),
    all,
    close: async () => {
      await Promise.allSettled([...statements.values()].map((statement) => statement.finalizeAsync()));
      await (await connection).closeAsync();
    },
  };
}

/** Opened first: deleting throws if there is no database, and only closing removes its write-ahead log. */
export async function deleteUserDatabase(userId: string): Promise<void> {
  await (await openUserDatabase(userId)).close();
  await deleteDatabaseAsync(nameOf(userId));
}
