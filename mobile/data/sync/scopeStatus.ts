// What a phone does about a scope's status: go on, resend, wait, or let the scope go.
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { kindNamed, KINDS } from "@restoration/core/records/kinds";
import type { Op } from "@restoration/core/records/ops";
import { isPurged, type StoredRecord } from "@restoration/core/records/record";
import { ACCOUNT_SCOPE, type Refusal, type ScopeStatus } from "@restoration/core/sync/contract";
import { newestStampByDevice } from "@restoration/core/sync/deletion";
import { newestStampIn } from "@restoration/core/sync/merge";
import { catchUpOp } from "@restoration/core/sync/resend";
import { deviceOf } from "@restoration/core/sync/stamp";
import { nextPosition } from "../database/outbox";
import { afterPush } from "../database/parking";
import { isOwnDevice, type LocalDatabase, type SyncState } from "../database/localDatabase";
import { clearResends, queueResend } from "../database/resends";
import { selectJson } from "../database/sql";
import { applySyncUpdate, type SyncUpdate } from "./syncUpdate";

/** What the server does not have of a record that it once confirmed. */
export interface Unsaved {
  record: StoredRecord;
  op: Op;
  refusal: Refusal;
}

export const without = (scopes: string[], scope: string): string[] => scopes.filter((id) => id !== scope);

const withoutKey = <T>(byScope: Record<string, T>, scope: string): Record<string, T> =>
  Object.fromEntries(Object.entries(byScope).filter(([id]) => id !== scope));

/** Parks the user's own work under Not saved. What others wrote in a shared project is kept by their phones. */
export function parkOwnWork(update: SyncUpdate, scope: string, unsaved: Unsaved[]): void {
  const { userId, newId } = update.options;
  const isOwn = ({ record }: Unsaved): boolean =>
    scope === ACCOUNT_SCOPE ||
    record.fields.authorId === userId ||
    Object.keys(newestStampByDevice([record])).some((device) => isOwnDevice(update.syncState, device));
  const own = unsaved.filter(isOwn).map((each) => ({ ...each, id: newId() }));
  if (!own.length) return;
  const items = own.map(({ id, record, op }, index) => ({
    position: nextPosition(update.outbox) + index,
    scope,
    change: { id, stamp: newestStampIn(record), ops: [op] },
  }));
  update.outbox = afterPush([...update.outbox, ...items], own, newId);
}

function asForbidden(record: StoredRecord): Unsaved[] {
  const isBlank = isPurged(record) || !Object.keys(record.fields).length;
  const op = !isBlank && catchUpOp(record, undefined);
  return op ? [{ record, op, refusal: { code: "forbidden" } }] : [];
}

/** Whether the file was added on this phone, and the server may lack it. */
function mayHoldOnlyFile(
  syncState: SyncState,
  scope: string,
  { kind, created, fields }: StoredRecord,
): boolean {
  if (kind !== attachmentKind.name || !isOwnDevice(syncState, deviceOf(created))) return false;
  // A storage key from before a rollback proves nothing.
  const hasPulledSinceRollback = syncState.cursors[scope] !== 0;
  return !fields.storageKey || !hasPulledSinceRollback;
}

async function dropScope(update: SyncUpdate, scope: string, mayLackWork: boolean): Promise<void> {
  const { sql, syncState } = update;
  const query = "select confirmed as json from records where scope = ?";
  const records = await selectJson<StoredRecord>(sql, query, [scope]);
  for (const address of records) update.rowUpdates.push({ address, scope, confirmed: null });
  const inOrder = KINDS.flatMap((kind) => records.filter((record) => kindNamed(record.kind) === kind));
  const mayLackRecords = mayLackWork || syncState.resending.includes(scope);
  const unsaved = inOrder.filter((record) => mayLackRecords || mayHoldOnlyFile(syncState, scope, record));
  parkOwnWork(update, scope, unsaved.flatMap(asForbidden));
  await clearResends(sql, scope);
  syncState.resending = without(syncState.resending, scope);
  syncState.cursors = withoutKey(syncState.cursors, scope);
  syncState.revisions = withoutKey(syncState.revisions, scope);
}

/** The rows stay as they are meanwhile, so the screens show all that they did. */
async function startResend({ sql, syncState }: SyncUpdate, scope: string): Promise<void> {
  await queueResend(sql, scope);
  syncState.resending = [...without(syncState.resending, scope), scope];
  syncState.cursors = { ...syncState.cursors, [scope]: 0 };
}

export async function applyScopeStatus(
  update: SyncUpdate,
  scope: string,
  scopeStatus: ScopeStatus,
): Promise<void> {
  const { syncState } = update;
  if (scopeStatus.status === "paused") {
    if (!syncState.paused.includes(scope)) syncState.paused = [...syncState.paused, scope];
    return;
  }
  syncState.paused = without(syncState.paused, scope);
  if (scopeStatus.status === "removed") return dropScope(update, scope, scopeStatus.mayLackWork);
  syncState.revisions = { ...syncState.revisions, [scope]: scopeStatus.revision };
  if (scopeStatus.status === "rolled_back") await startResend(update, scope);
}

/** For a user who leaves a project that is paused, of which the server may never say anything again. */
export const dropIfPaused = (db: LocalDatabase, scope: string): Promise<void> =>
  applySyncUpdate(db, async (update) => {
    if (update.syncState.paused.includes(scope))
      await applyScopeStatus(update, scope, { status: "removed", mayLackWork: true });
  });
