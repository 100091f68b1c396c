// Putting the user's changes into the outbox, and taking refused ones back out.
import { localDay } from "@restoration/core/dates/day";
import { findProblem } from "@restoration/core/records/kind";
import { kindNamed } from "@restoration/core/records/kinds";
import type { Op, RuleContext } from "@restoration/core/records/ops";
import type { FieldProblem } from "@restoration/core/records/problem";
import { ACCOUNT_SCOPE } from "@restoration/core/sync/contract";
import { newestOf, nextStamp } from "@restoration/core/sync/stamp";
import { waitingIn, type OutboxItem } from "./outbox";
import type { RecordStore, StoreState } from "./recordStore";

class InvalidChangeError extends Error {
  constructor(readonly problem: FieldProblem) {
    super(`${problem.field}: ${problem.code}`);
  }
}

export function ruleContextOf({ options }: RecordStore): RuleContext {
  return { today: localDay(options.now()), userId: options.userId, newId: options.newId };
}

const nextPosition = (outbox: OutboxItem[]): number => (outbox.at(-1)?.position ?? 0) + 1;

function check(op: Op, today: string): void {
  const kind = kindNamed(op.kind);
  const problem = kind && op.op !== "delete" && findProblem(kind, op.fields, op.op === "create", today);
  if (problem) throw new InvalidChangeError(problem);
}

/** The outbox with each list of ops added as one change. */
export function withChanges(
  store: RecordStore,
  { outbox, memory }: StoreState,
  changes: Op[][],
): OutboxItem[] {
  const { now, newId } = store.options;
  const today = localDay(now());
  const first = nextPosition(outbox);
  let stamp = newestOf([memory.newestSeen, ...waitingIn(outbox).map(({ change }) => change.stamp)]);
  const added = changes
    .filter((ops) => ops.length)
    .map((ops, index): OutboxItem => {
      for (const op of ops) check(op, today);
      stamp = nextStamp(stamp, now() + memory.clockOffset, memory.device);
      const projectId = ops.find((op) => op.projectId)?.projectId;
      const scope = projectId && projectId in memory.cursors ? projectId : ACCOUNT_SCOPE;
      return { position: first + index, scope, change: { id: newId(), stamp, ops } };
    });
  return outbox.concat(added);
}

/** Stores the changes together, and shows them at once. */
export const commit = (store: RecordStore, changes: Op[][]): Promise<void> =>
  store.transact((state) => ({ outbox: withChanges(store, state, changes) }));

/** The server remembers its refusal by the change's id, so a retry has new ids. It keeps its place in time. */
export const retryRefused = (store: RecordStore, isChosen: (item: OutboxItem) => boolean): Promise<void> =>
  store.transact(({ outbox }) => {
    const chosen = new Set(outbox.filter((item) => item.refusal && isChosen(item)));
    const again = [...chosen].map(({ scope, change, isOffer }, index) => ({
      position: nextPosition(outbox) + index,
      scope,
      isOffer,
      change: { ...change, id: store.options.newId() },
    }));
    return { outbox: [...outbox.filter((item) => !chosen.has(item)), ...again] };
  });

export const discardRefused = (store: RecordStore, group: number): Promise<void> =>
  store.transact(({ outbox }) => ({ outbox: outbox.filter((item) => item.group !== group) }));
