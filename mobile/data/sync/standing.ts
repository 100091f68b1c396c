// What a phone does about its standing in a scope: go on, resend, wait, or let the scope go.
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { kindNamed, KINDS } from "@restoration/core/records/kinds";
import type { Op } from "@restoration/core/records/ops";
import { isPurged, type StoredRecord } from "@restoration/core/records/record";
import { ACCOUNT_SCOPE, type Refusal, type Standing } from "@restoration/core/sync/contract";
import { newestStampByDevice } from "@restoration/core/sync/deletion";
import { newestStampIn } from "@restoration/core/sync/merge";
import { catchUpOp } from "@restoration/core/sync/resend";
import { deviceOf } from "@restoration/core/sync/stamp";
import { nextPosition } from "../store/outbox";
import { afterPush } from "../store/parking";
import { isOwnDevice, type RecordStore, type SyncMemory } from "../store/recordStore";
import { clearResends, queueResend } from "../store/resends";
import { selectJson } from "../store/sql";
import { withDraft, type Draft } from "./draft";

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
export function parkOwnWork(draft: Draft, scope: string, unsaved: Unsaved[]): void {
  const { userId, newId } = draft.options;
  const isOwn = ({ record }: Unsaved): boolean =>
    scope === ACCOUNT_SCOPE ||
    record.fields.authorId === userId ||
    Object.keys(newestStampByDevice([record])).some((device) => isOwnDevice(draft.memory, device));
  const own = unsaved.filter(isOwn).map((each) => ({ ...each, id: newId() }));
  if (!own.length) return;
  const items = own.map(({ id, record, op }, index) => ({
    position: nextPosition(draft.outbox) + index,
    scope,
    change: { id, stamp: newestStampIn(record), ops: [op] },
  }));
  draft.outbox = afterPush([...draft.outbox, ...items], own, newId);
}

function asForbidden(record: StoredRecord): Unsaved[] {
  const isBlank = isPurged(record) || !Object.keys(record.fields).length;
  const op = !isBlank && catchUpOp(record, undefined);
  return op ? [{ record, op, refusal: { code: "forbidden" } }] : [];
}

/** Whether the file was added on this phone, and the server may lack it. */
function mayHoldOnlyFile(
  memory: SyncMemory,
  scope: string,
  { kind, created, fields }: StoredRecord,
): boolean {
  if (kind !== attachmentKind.name || !isOwnDevice(memory, deviceOf(created))) return false;
  // A storage key from before a rollback proves nothing.
  const hasPulledSinceRollback = memory.cursors[scope] !== 0;
  return !fields.storageKey || !hasPulledSinceRollback;
}

async function dropScope(draft: Draft, scope: string, mayLackWork: boolean): Promise<void> {
  const { sql, memory } = draft;
  const query = "select confirmed as json from records where scope = ?";
  const records = await selectJson<StoredRecord>(sql, query, [scope]);
  for (const address of records) draft.touches.push({ address, scope, confirmed: null });
  const inOrder = KINDS.flatMap((kind) => records.filter((record) => kindNamed(record.kind) === kind));
  const mayLackRecords = mayLackWork || memory.resending.includes(scope);
  const unsaved = inOrder.filter((record) => mayLackRecords || mayHoldOnlyFile(memory, scope, record));
  parkOwnWork(draft, scope, unsaved.flatMap(asForbidden));
  await clearResends(sql, scope);
  memory.resending = without(memory.resending, scope);
  memory.cursors = withoutKey(memory.cursors, scope);
  memory.revisions = withoutKey(memory.revisions, scope);
}

/** The rows stay as they are meanwhile, so the screens show all that they did. */
async function startResend({ sql, memory }: Draft, scope: string): Promise<void> {
  await queueResend(sql, scope);
  memory.resending = [...without(memory.resending, scope), scope];
  memory.cursors = { ...memory.cursors, [scope]: 0 };
}

export async function learnStanding(draft: Draft, scope: string, standing: Standing): Promise<void> {
  const { memory } = draft;
  if (standing.status === "paused") {
    if (!memory.paused.includes(scope)) memory.paused = [...memory.paused, scope];
    return;
  }
  memory.paused = without(memory.paused, scope);
  if (standing.status === "removed") return dropScope(draft, scope, standing.mayLackWork);
  memory.revisions = { ...memory.revisions, [scope]: standing.revision };
  if (standing.status === "rolled_back") await startResend(draft, scope);
}

/** For a user who leaves a project that is paused, of which the server may never say anything again. */
export const dropIfPaused = (store: RecordStore, scope: string): Promise<void> =>
  withDraft(store, async (draft) => {
    if (draft.memory.paused.includes(scope))
      await learnStanding(draft, scope, { status: "removed", mayLackWork: true });
  });
