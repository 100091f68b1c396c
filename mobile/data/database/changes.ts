// Putting the user's changes into the outbox, and taking refused ones back out.
import { localDay, type Day } from "@restoration/core/dates/day";
import { kindNamed } from "@restoration/core/records/kinds";
import type { Op, RuleContext } from "@restoration/core/records/ops";
import type { FieldProblem } from "@restoration/core/records/problem";
import type { StoredRecord } from "@restoration/core/records/record";
import { ACCOUNT_SCOPE, type Change } from "@restoration/core/sync/contract";
import { newestStampByDevice } from "@restoration/core/sync/deletion";
import { applyOp } from "@restoration/core/sync/merge";
import { opProblem } from "@restoration/core/sync/opProblem";
import { newestOf, nextStamp } from "@restoration/core/sync/stamp";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { nextPosition, waitingIn, type OutboxItem } from "./outbox";
import { withNewId } from "./parking";
import { readRecords, readWithContents } from "./records";
import type { LocalDatabase, DatabaseState } from "./localDatabase";
import type { Changed } from "./rows";

class InvalidChangeError extends Error {
  constructor(readonly problem: FieldProblem) {
    super(`${problem.field}: ${problem.code}`);
  }
}

export function ruleContextOf({ options }: LocalDatabase): RuleContext {
  return { today: localDay(options.now()), userId: options.userId, newId: options.newId };
}

/** The records that these ops edit, as they are beforehand. An imported copy may add to one too. */
async function readEdited(sql: SqlDriver, ops: Op[]): Promise<Map<string, StoredRecord>> {
  const ids = ops.filter((op) => op.op === "edit" || (op.op === "create" && op.created)).map(({ id }) => id);
  const records = ids.length ? await readRecords(sql, ids) : [];
  return new Map(records.map((record) => [record.id, record]));
}

function check(changes: Change[], edited: Map<string, StoredRecord>, today: Day): void {
  const records = new Map(edited);
  for (const { ops, stamp } of changes) {
    for (const op of ops) {
      const kind = kindNamed(op.kind);
      const existing = records.get(op.id);
      const problem = kind && opProblem(kind, op, { existing, stamp, today });
      if (problem) throw new InvalidChangeError(problem);
      const merged = applyOp(existing, op, stamp);
      if (merged) records.set(op.id, merged);
    }
  }
}

/** Each deletion says how much it saw, so that a phone whose work it takes along unseen can tell its user. */
async function withSeenStamps(sql: SqlDriver, ops: Op[]): Promise<Op[]> {
  const noted: Op[] = [];
  for (const op of ops) {
    noted.push(
      op.op === "delete" ? { ...op, seen: newestStampByDevice(await readWithContents(sql, op)) } : op,
    );
  }
  return noted;
}

/** Each list of ops becomes one change. */
async function outboxItemsFor(
  db: LocalDatabase,
  sql: SqlDriver,
  { outbox, syncState }: DatabaseState,
  changes: Op[][],
): Promise<OutboxItem[]> {
  const { now, newId } = db.options;
  const first = nextPosition(outbox);
  let stamp = newestOf([syncState.newestSeen, ...waitingIn(outbox).map(({ change }) => change.stamp)]);
  const made = { at: now(), after: syncState.heardAt };
  const added = changes
    .filter((ops) => ops.length)
    .map((ops, index): OutboxItem => {
      stamp = nextStamp(stamp, now() + syncState.clockOffset, syncState.device);
      const projectId = ops.find((op) => op.projectId)?.projectId;
      const scope = projectId && projectId in syncState.cursors ? projectId : ACCOUNT_SCOPE;
      return { position: first + index, scope, made, change: { id: newId(), stamp, ops } };
    });
  for (const { change } of added) change.ops = await withSeenStamps(sql, change.ops);
  return added;
}

/** Stores the changes in one transaction, with anything that `alsoWrite` adds to it. */
export async function enqueue(
  db: LocalDatabase,
  changes: Op[][],
  alsoWrite?: (sql: SqlDriver) => Promise<void>,
): Promise<{ changed: Changed; edited: Map<string, StoredRecord> }> {
  let edited = new Map<string, StoredRecord>();
  const changed = await db.transactAndReport(async (state, sql) => {
    const added = await outboxItemsFor(db, sql, state, changes);
    edited = await readEdited(sql, changes.flat());
    check(
      added.map(({ change }) => change),
      edited,
      localDay(db.options.now()),
    );
    await alsoWrite?.(sql);
    return { outbox: state.outbox.concat(added) };
  });
  return { changed, edited };
}

type IsChosen = (item: OutboxItem) => boolean;

/** They go after whatever waits, which may make room for them, and keep their stamps. */
export const retryRefused = (db: LocalDatabase, isChosen: IsChosen): Promise<void> =>
  db.transact(({ outbox }) => {
    const chosen = new Set(outbox.filter((item) => item.refusal && isChosen(item)));
    const again = [...chosen].map(({ refusal, made, ...item }, index) =>
      withNewId({ ...item, position: nextPosition(outbox) + index }, db.options.newId),
    );
    return { outbox: [...outbox.filter((item) => !chosen.has(item)), ...again] };
  });

export const discardRefused = (db: LocalDatabase, isChosen: IsChosen): Promise<void> =>
  db.transact(({ outbox }) => ({ outbox: outbox.filter((item) => !(item.refusal && isChosen(item))) }));
