// The little that the data layer needs of SQLite, so that its tests can run it in Node.
export type SqlValue = string | number | null;

/** A list for `?`, or values by name for `$name`. */
export type SqlParams = SqlValue[] | Record<string, SqlValue>;

export interface SqlDriver {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlParams): Promise<void>;
  all<Row>(sql: string, params: SqlParams): Promise<Row[]>;
  close(): Promise<void>;
}

/** The database is open in another browser tab. */
export class DatabaseInUseError extends Error {}

/** The database was written by a later version of the app. */
export class NewerDatabaseError extends Error {}
