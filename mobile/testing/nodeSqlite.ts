import Sqlite from "better-sqlite3";

/** The data layer's driver over real SQLite. */
export function nodeSqlite(file = ":memory:") {
  const db = new Sqlite(file);
  db.pragma("synchronous = off");
  // better-sqlite3 binds every number as a real.
  const exact = (value) => (Number.isInteger(value) ? BigInt(value) : value);
  const bound = (params) =>
    Array.isArray(params)
      ? params.map(exact)
      : Object.fromEntries(Object.entries(params).map(([name, value]) => [name, exact(value)]));
  return {
    db,
    exec: async (sql) => void db.exec(sql),
    run: async (sql, params) => void db.prepare(sql).run(bound(params)),
    all: async (sql, params) => db.prepare(sql).all(bound(params)),
    close: async () => void db.close(),
  };
}
