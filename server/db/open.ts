import { Kysely, Migrator } from "kysely";
import { OperatorError, type Settings } from "../settings";
import { MIGRATIONS } from "./migrations";
import { postgresDialect } from "./postgres";
import type { Database, Tables } from "./schema";
import { sqliteDialect } from "./sqlite";

/** Opens the database and brings its tables up to date. */
export async function openDatabase(settings: Pick<Settings, "DATABASE_URL" | "DATA_DIR">): Promise<Database> {
  const { DATABASE_URL, DATA_DIR } = settings;
  try {
    const db = new Kysely<Tables>({
      dialect: DATABASE_URL ? postgresDialect(DATABASE_URL) : sqliteDialect(DATA_DIR),
    });
    const { error } = await new Migrator({
      db,
      provider: { getMigrations: async () => MIGRATIONS },
    }).migrateToLatest();
    if (error) throw error;
    return db;
  } catch (error) {
    throw new OperatorError(
      `${DATABASE_URL ? "DATABASE_URL" : "DATA_DIR"}: cannot open the database. ${String(error)}`,
    );
  }
}
