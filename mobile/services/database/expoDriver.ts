// expo-sqlite, through its async API only: the sync one truncates results in a browser.
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import { claimDatabase, PRAGMAS } from "./platform";
import type { SqlDriver } from "./sqlDriver";

// Each user has a database of their own, so another who signs in sees none of it.
const nameOf = (userId: string): string => `${userId}.db`;

export async function openUserDatabase(userId: string): Promise<SqlDriver> {
  await claimDatabase();
  const db = await openDatabaseAsync(nameOf(userId));
  await db.execAsync(`${PRAGMAS}; pragma cache_size = -32000; pragma temp_store = memory`);
  // Preparing is a round trip to another thread, so each statement is prepared once.
  const statements = new Map<string, SQLiteStatement>();
  const execute = async <Row>(sql: string, params: Parameters<SqlDriver["run"]>[1]) => {
    const statement = statements.get(sql) ?? (await db.prepareAsync(sql));
    statements.set(sql, statement);
    return statement.executeAsync<Row>(params);
  };
  return {
    exec: (sql) => db.execAsync(sql),
    run: async (sql, params) => void (await execute(sql, params)),
    all: async <Row>(sql: string, params: Parameters<SqlDriver["run"]>[1]) =>
      (await execute<Row>(sql, params)).getAllAsync(),
    close: async () => {
      await Promise.allSettled([...statements.values()].map((statement) => statement.finalizeAsync()));
      await db.closeAsync();
    },
  };
}

export const deleteUserDatabase = (userId: string): Promise<void> => deleteDatabaseAsync(nameOf(userId));
