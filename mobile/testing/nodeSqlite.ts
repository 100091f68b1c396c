import Sqlite from "better-sqlite3";

/** The data layer's driver over real SQLite. */
export function nodeSqlite(file = ":memory:") {
  const db = new Sqlite(file);
  db.pragma("synchronous = off");
  // better-sqlite3 takes numbered parameters by name, and binds every number as a real.
  const bound = (sql, params) => {
    const values = params.map((value) => (Number.isInteger(value) ? BigInt(value) : value));
    return /\?\d/.test(sql) ? Object.fromEntries(values.map((value, index) => [index + 1, value])) : values;
  };
  return {
    db,
    exec: async (sql) => void db.exec(sql),
    run: async (sql, params) => void db.prepare(sql).run(bound(sql, params)),
    all: async (sql, params) => db.prepare(sql).all(bound(sql, params)),
    close: async () => void db.close(),
  };
}
