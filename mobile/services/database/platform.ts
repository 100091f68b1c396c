export const PRAGMAS = "pragma journal_mode = wal; pragma synchronous = full";

/** A phone runs one copy of the app, so the database is always free. */
export const claimDatabase = async (): Promise<void> => undefined;

/** The database opens on a thread of its own. */
export const giveHeadStart = async (): Promise<void> => undefined;
