// Putting the user's changes into the outbox, and taking refused ones back out.
import { localDay, type Day } from "@restoration/core/dates/day";
import { kindNamed } from "@restoration/core/records/kinds";
import type { Op, RuleContext } from "@restoration/core/records/ops";
import type { FieldProblem } from "@restoration/core/records/problem";
import { ACCOUNT_SCOPE, type Change } from "@restoration/core/sync/contract";
import { newestStampByDevice } from "@restoration/core/sync/deletion";
import { applyOp } from "@restoration/core/sync/merge";
import { opProblem } from "@restoration/core/sync/opProblem";
import { newestOf, nextStamp } from "@restoration/core/sync/stamp";
import type { SqlDriver } from "../../services/database/sqlDriver";
import { readWithContents } from "../queries/deleted";
import { readRecords } from "../queries/records";
import { nextPosition, waitingIn, type OutboxItem } from "./outbox";
import { withNewId } from "./parking";
import type { RecordStore, StoreState } from "./recordStore";

class InvalidChangeError extends Error {
  constructor(readonly problem: FieldProblem) {
    super(`${problem.field}: ${problem.code}`);
  }
}

export function ruleContextOf({ options }: RecordStore): RuleContext {
  return { today: localDay(options.now()), userId: options.userId, newId: options.newId };
}

async function check(sql: SqlDriver, changes: Change[], today: Day): Promise<void> {
  const editedIds = changes
    .flatMap(({ ops }) => ops)
    .filter(({ op, kind }) => op === "edit" && kindNamed(kind)?.rules)
    .map(({ id }) => id);
  const edited = editedIds.length ? await readRecords(sql, editedIds) : [];
  const records = new Map(edited.map((record) => [record.id, record]));
  for (const { ops, stamp } of changes) {
    for (const op of ops) {
      const kind = kindNamed(op.kind);
      const held = records.get(op.id);
      const problem = kind && opProblem(kind, op, { held, stamp, today });
      if (problem) throw new InvalidChangeError(problem);
      const merged = applyOp(held, op, stamp);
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

/** The outbox with each list of ops added as one change. */
export async function withChanges(
  store: RecordStore,
  sql: SqlDriver,
  { outbox, memory }: StoreState,
  changes: Op[][],
): Promise<OutboxItem[]> {
  const { now, newId } = store.options;
  const first = nextPosition(outbox);
  let stamp = newestOf([memory.newestSeen, ...waitingIn(outbox).map(({ change }) => change.stamp)]);
  const made = { at: now(), after: memory.heardAt };
  const added = changes
    .filter((ops) => ops.length)
    .map((ops, index): OutboxItem => {
      stamp = nextStamp(stamp, now() + memory.clockOffset, memory.device);
      const projectId = ops.find((op) => op.projectId)?.projectId;
      const scope = projectId && projectId in memory.cursors ? projectId : ACCOUNT_SCOPE;
      return { position: first + index, scope, made, change: { id: newId(), stamp, ops } };
    });
  for (const { change } of added) change.ops = await withSeenStamps(sql, change.ops);
  await check(
    sql,
    added.map(({ change }) => change),
    localDay(now()),
  );
  return outbox.concat(added);
}

/** Stores the changes together, and shows them at once. */
export const commit = (store: RecordStore, changes: Op[][]): Promise<void> =>
  store.transact(async (state, sql) => ({ outbox: await withChanges(store, sql, state, changes) }));

type IsChosen = (item: OutboxItem) => boolean;

/** They go after whatever waits, which may make room for them, and keep their stamps. */
export const retryRefused = (store: RecordStore, isChosen: IsChosen): Promise<void> =>
  store.transact(({ outbox }) => {
    const chosen = new Set(outbox.filter((item) => item.refusal && isChosen(item)));
    const again = [...chosen].map(({ refusal, made, ...item }, index) =>
      withNewId({ ...item, position: nextPosition(outbox) + index }, store.options.newId),
    );
    return { outbox: [...outbox.filter((item) => !chosen.has(item)), ...again] };
  });

export const discardRefused = (store: RecordStore, isChosen: IsChosen): Promise<void> =>
  store.transact(({ outbox }) => ({ outbox: outbox.filter((item) => !(item.refusal && isChosen(item))) }));
