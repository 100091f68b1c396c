// SQLite has one writer, and each commit waits for the disk. Writes that arrive together therefore share a commit.
import type { Database } from "./schema";

export type Transact = <T>(work: (trx: Database) => Promise<T>) => Promise<T>;

interface Waiting {
  work: (trx: Database) => Promise<unknown>;
  resolve: (result: never) => void;
  reject: (error: unknown) => void;
}

export const oneByOne =
  (db: Database): Transact =>
  (work) =>
    db.transaction().execute(work);

/** No caller is answered before the commit. If the group fails, each `work` is run again by itself. */
export function inGroups(db: Database): Transact {
  let waiting: Waiting[] = [];

  async function commit(group: Waiting[]): Promise<void> {
    try {
      const results = await oneByOne(db)(async (trx) => {
        const done = [];
        for (const { work } of group) done.push(await work(trx));
        return done;
      });
      group.forEach(({ resolve }, index) => resolve(results[index] as never));
    } catch (error) {
      if (group.length === 1) group[0]?.reject(error);
      else for (const alone of group) await commit([alone]);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) > 1) return;
      // By then, every request that has already arrived has had its turn to join.
      setImmediate(() => {
        void commit(waiting);
        waiting = [];
      });
    });
}
