import { DatabaseInUseError } from "./sqlDriver";

// The browser's file system has no shared memory for WAL; holding the lock spares a check on every read.
export const PRAGMAS = "pragma locking_mode = exclusive; pragma journal_mode = truncate";

// Long enough for the page that a reload replaces to let go.
const WAIT_MS = 1500;
const HEAD_START_MS = 25;
let claim: Promise<void> | undefined;

/** Only one tab can have the database's files open, so the first holds a lock for as long as it lives. */
export function claimDatabase(): Promise<void> {
  claim ??= new Promise<void>((claimed, refuse) => {
    const holdForever = (lock: Lock | null): Promise<never> | null => lock && new Promise(() => claimed());
    // A free lock is taken at once: on a busy device, a wait for it could time out before it is granted.
    const waitForIt = (): Promise<unknown> =>
      navigator.locks.request("records", { signal: AbortSignal.timeout(WAIT_MS) }, holdForever);
    navigator.locks
      .request("records", { ifAvailable: true }, holdForever)
      .then(waitForIt)
      .catch(() => {
        claim = undefined;
        refuse(new DatabaseInUseError());
      });
  });
  return claim;
}

/** The database's worker cannot start while the page is busy drawing, but once started it runs beside it. */
export const giveHeadStart = (): Promise<void> =>
  new Promise((started) => setTimeout(started, HEAD_START_MS));
