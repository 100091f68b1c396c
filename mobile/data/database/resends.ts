// The queue of records to send again after a rollback. It holds only their ids, and is read a page at a time.
import type { StoredRecord } from "@restoration/core/records/record";
import { RESEND_PHASES, type ResendPhase } from "@restoration/core/sync/resend";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { BATCH_CHARACTERS } from "./outbox";
import { deleteRows, selectJson } from "./sql";

export interface Resend {
  position: number;
  phase: ResendPhase["name"];
  /** The copy that the server once confirmed. */
  record: StoredRecord;
}

const IS_PURGED = "(not live and confirmed ->> 'deleted' is not null and confirmed ->> 'deletion' is null)";

export const clearResends = (sql: SqlDriver, scope: string): Promise<void> =>
  deleteRows(sql, "resends", "scope", [scope]);

/** Queues all of a scope's records, from the start. */
export async function queueResend(sql: SqlDriver, scope: string): Promise<void> {
  await clearResends(sql, scope);
  for (const { name, kinds } of RESEND_PHASES) {
    const rankByKind = Object.fromEntries(kinds.map((kind, rank) => [kind.name, rank]));
    await sql.run(
      `insert into resends (scope, id, phase) select scope, id, $phase from records
       where scope = $scope and $ranks ->> kind is not null and confirmed is not null and ${IS_PURGED} = ($phase = 'purges')
       order by $ranks ->> kind, rowid`,
      { phase: name, scope, ranks: JSON.stringify(rankByKind) },
    );
  }
}

/** The first in the queue that can go in one request. */
export const nextResends = (sql: SqlDriver, scope: string, most: number): Promise<Resend[]> =>
  selectJson(
    sql,
    `with first as (
       select position, phase, id, length(confirmed) as size from resends cross join records using (id)
       where resends.scope = ? and confirmed is not null order by position limit ?),
     sized as (select *, sum(size) over (order by position) - size as size_before from first)
     select json_object('position', position, 'phase', phase, 'record', json(confirmed)) as json
     from sized cross join records using (id) where size_before < ? order by position`,
    [scope, most, BATCH_CHARACTERS],
  );

export const removeResends = (sql: SqlDriver, sent: Resend[]): Promise<void> =>
  deleteRows(
    sql,
    "resends",
    "position",
    sent.map(({ position }) => position),
  );
