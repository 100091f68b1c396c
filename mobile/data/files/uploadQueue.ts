// The files that this phone holds and the server lacks.
import { ACCOUNT_SCOPE } from "@restoration/core/sync/contract";
import type { SqlDriver } from "../../services/database/sqlDriver";
import type { LocalFiles } from "../../services/files/localFiles";
import type { LocalDatabase } from "../database/localDatabase";
import { LIST } from "../database/sql";

export interface Upload {
  id: string;
  scope: string;
  /** The server has its record, so the bytes can follow. */
  isAccepted: 0 | 1;
  isDeleted: 0 | 1;
  attempts: number;
  triedAt: number;
  /** The code of the last failure. */
  fault: string | null;
}

/** Of a row in `records`: it is live or under Recently deleted. */
export const IS_UNPURGED = "(live or shown ->> 'deletion' is not null)";
const LACKS_FILE = `kind = 'attachment' and ${IS_UNPURGED} and confirmed ->> '$.fields.storageKey' is null`;

/** Those tried least come first, so that one bad file does not hold up the others. */
export const readUploads = (sql: SqlDriver): Promise<Upload[]> =>
  sql.all(
    `select id, scope, confirmed is not null as isAccepted, not live as isDeleted, attempts, tried_at as triedAt, fault
     from uploads cross join records using (id) where ${LACKS_FILE} order by attempts, uploads.rowid`,
    [],
  );

export async function queueUploads(sql: SqlDriver, ids: string[]): Promise<void> {
  if (!ids.length) return;
  await sql.run("insert or ignore into uploads select value, 0, 0, null from json_each(?)", [
    JSON.stringify(ids),
  ]);
}

/**
 * A file leaves the queue when the server has it, its record is purged, or it is under Not saved. It stays when
 * its record has only left this phone with a shared project, which the owner may share again.
 */
export const dropFinishedUploads = (db: LocalDatabase): Promise<void> =>
  db.use((sql) => {
    const refusedIds = db.state
      .getState()
      .outbox.flatMap(({ refusal, change }) => (refusal ? change.ops : []))
      .flatMap(({ op, id }) => (op === "create" ? [id] : []));
    return sql.run(
      `delete from uploads where id in (
         select uploads.id from uploads left join records using (id)
         where case when kind is null then uploads.id in ${LIST} else not (${LACKS_FILE}) end)`,
      [JSON.stringify(refusedIds)],
    );
  });

/** Any phone that holds a file sends it. In a shared project the server takes only the contributor's own. */
async function queueMissingFiles(db: LocalDatabase, files: LocalFiles): Promise<void> {
  const missing = await db.use((sql) =>
    sql.all<{ id: string }>(
      `select id from records indexed by attachments where ${LACKS_FILE} and id not in (select id from uploads)
       and (scope = ? or shown ->> '$.fields.authorId' = ?)`,
      [ACCOUNT_SCOPE, db.options.userId],
    ),
  );
  const existingIds: string[] = [];
  for (const { id } of missing) if (await files.has(id, "full")) existingIds.push(id);
  await db.use((sql) => queueUploads(sql, existingIds));
}

/** Brings the queue in line with the records, and answers it. */
export async function updateUploads(db: LocalDatabase, files: LocalFiles): Promise<Upload[]> {
  await dropFinishedUploads(db);
  await queueMissingFiles(db, files);
  return db.use(readUploads);
}

export const countFailure = (sql: SqlDriver, { id, attempts, triedAt, fault }: Upload): Promise<void> =>
  sql.run("update uploads set attempts = ?, tried_at = ?, fault = ? where id = ?", [
    attempts,
    triedAt,
    fault,
    id,
  ]);

export const forgetFailures = (sql: SqlDriver): Promise<void> =>
  sql.run("update uploads set attempts = 0, tried_at = 0, fault = null", []);
