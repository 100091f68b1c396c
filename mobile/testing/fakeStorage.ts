// Stand-ins for expo-sqlite, which is real SQLite here, and for MMKV and the keychain.
import { mkdirSync, rmSync } from "node:fs";
import { disk } from "./fakeFileSystem";
import { nodeSqlite } from "./nodeSqlite";

const openDatabases = new Map();
const values = new Map();
const keychain = new Map();
let processId = 0;

export const storage = {
  values,
  keychain,
  /** The calls of a process that has ended are never answered. */
  forgetProcess() {
    processId++;
    openDatabases.forEach((sql) => sql.close());
    openDatabases.clear();
  },
  reset: () => [values, keychain].forEach((map) => map.clear()),
};

const pathOf = (name) => disk.pathOf(`documents/SQLite/${name}`);

// expo-sqlite names a parameter with its $, and better-sqlite3 without.
const withoutPrefixes = (params) =>
  Array.isArray(params)
    ? params
    : Object.fromEntries(Object.entries(params).map(([name, value]) => [name.slice(1), value]));

export const sqlite = {
  async openDatabaseAsync(name) {
    mkdirSync(pathOf(""), { recursive: true });
    const sql = nodeSqlite(pathOf(name));
    openDatabases.set(name, sql);
    const openedBy = processId;
    const whileRunning = (call) => (argument) =>
      openedBy === processId ? call(argument) : new Promise(() => undefined);
    return {
      execAsync: whileRunning(sql.exec),
      prepareAsync: async (statement) => ({
        executeAsync: whileRunning(async (params) => {
          const rows = await sql[sql.db.prepare(statement).reader ? "all" : "run"](
            statement,
            withoutPrefixes(params),
          );
          return { getAllAsync: async () => rows ?? [] };
        }),
        finalizeAsync: async () => undefined,
      }),
      closeAsync: () => (openDatabases.delete(name), sql.close()),
    };
  },
  async deleteDatabaseAsync(name) {
    if (openDatabases.has(name)) throw new Error("The database is open");
    rmSync(pathOf(name));
  },
};

export const mmkv = {
  createMMKV: () => ({
    getString: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
  }),
};

export const secureStore = {
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
};
