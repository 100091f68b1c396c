// The little that the data layer needs of SQLite, so that its tests can run it in Node.
export type SqlValue = string | number | null;

export interface SqlDriver {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The database is open in another browser tab. */
export class DatabaseInUseError extends Error {}
