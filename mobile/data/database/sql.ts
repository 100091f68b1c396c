// Helpers that move many rows in one statement, because each statement is a round trip to another thread.
import type { SqlDriver, SqlParams, SqlValue } from "../../services/database/sqlDriver";

/** A list parameter: `id in ${LIST}` with `JSON.stringify(ids)`. */
export const LIST = "(select value from json_each(?))";

export async function inTransaction<T>(sql: SqlDriver, work: () => Promise<T>): Promise<T> {
  await sql.exec("begin");
  try {
    const result = await work();
    await sql.exec("commit");
    return result;
  } catch (error) {
    // After some failures, such as a full disk, SQLite has rolled back already.
    await sql.exec("rollback").catch(() => undefined);
    throw error;
  }
}

export async function replaceRows(
  sql: SqlDriver,
  table: string,
  rows: Record<string, SqlValue>[],
  { keepsExisting = false } = {},
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const values = columns.map((_, index) => `value ->> ${index}`);
  await sql.run(
    `insert or ${keepsExisting ? "ignore" : "replace"} into ${table} (${columns.join()}) select ${values.join()} from json_each(?)`,
    [JSON.stringify(rows.map(Object.values))],
  );
}

export async function deleteRows(
  sql: SqlDriver,
  table: string,
  column: string,
  keys: SqlValue[],
): Promise<void> {
  if (keys.length) await sql.run(`delete from ${table} where ${column} in ${LIST}`, [JSON.stringify(keys)]);
}

/** Runs a query with one column of JSON, named `json`, and parses all of its rows at once. */
export async function selectJson<T>(sql: SqlDriver, query: string, params: SqlParams = []): Promise<T[]> {
  const [row] = await sql.all<{ rows: string }>(
    `select json_group_array(json(json)) filter (where json is not null) as rows from (${query})`,
    params,
  );
  return JSON.parse(row?.rows ?? "[]") as T[];
}

export const readMeta = async <T>(sql: SqlDriver, key: string): Promise<T | undefined> =>
  (await selectJson<T>(sql, "select value as json from meta where key = ?", [key]))[0];

export const writeMeta = (sql: SqlDriver, key: string, value: unknown): Promise<void> =>
  sql.run("insert or replace into meta values (?, ?)", [key, JSON.stringify(value)]);
