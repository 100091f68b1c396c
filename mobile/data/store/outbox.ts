// The changes that the server has not accepted: those waiting to go, and those that it refused.
import { groupBy } from "@restoration/core/records/groupBy";
import { idsNamedBy } from "@restoration/core/sync/access";
import { CHANGES_PER_PUSH, type Change, type PushReply, type Refusal } from "@restoration/core/sync/contract";

export interface OutboxItem {
  position: number;
  scope: string;
  change: Change;
  /** A record offered again to a restored server, not something that the user did. */
  isOffer?: true;
  /** Set once it is parked under "Not saved". */
  refusal?: Refusal;
  /** The position of the refused change that it is parked with; its own, if it is that change. */
  group?: number;
}

// Under the 1 MB that proxies commonly allow.
const BATCH_CHARACTERS = 700_000;

export const waitingIn = (outbox: OutboxItem[]): OutboxItem[] => outbox.filter(({ refusal }) => !refusal);

/** The oldest waiting changes that can go in one request. */
export function nextBatch(outbox: OutboxItem[], most = CHANGES_PER_PUSH): OutboxItem[] {
  const batch: OutboxItem[] = [];
  let size = 0;
  for (const item of waitingIn(outbox).slice(0, most)) {
    size += JSON.stringify(item.change).length;
    if (batch[0] && (size > BATCH_CHARACTERS || item.scope !== batch[0].scope)) break;
    batch.push(item);
  }
  return batch;
}

/** Each refused change, followed by the later ones that depend on it. */
export function refusedGroups(outbox: OutboxItem[]): OutboxItem[][] {
  const parked = outbox.filter(({ group }) => group !== undefined);
  return [...groupBy(parked, ({ group }) => group).values()];
}

/** The outbox after a push: accepted changes leave, and refused ones are parked with all that builds on them. */
export function afterPush(outbox: OutboxItem[], outcomes: PushReply["outcomes"]): OutboxItem[] {
  const outcomeOf = new Map(outcomes.map(({ id, refusal }) => [id, refusal]));
  const parkedCreates = new Map<string, OutboxItem>();
  const kept: OutboxItem[] = [];

  for (const item of outbox) {
    const { change, position, isOffer } = item;
    const outcome = outcomeOf.get(change.id);
    const base = parkedCreates.size
      ? change.ops
          .flatMap(idsNamedBy)
          .map((id) => parkedCreates.get(id))
          .find(Boolean)
      : undefined;

    const isMootOffer =
      isOffer &&
      !!outcome &&
      (outcome.code === "deleted" || outcome.code === "forbidden" || change.ops[0]?.op === "delete");
    if (outcome === null || isMootOffer) continue;
    const refusal = item.refusal ?? base?.refusal ?? outcome;
    const next = refusal && !item.refusal ? { ...item, refusal, group: base?.group ?? position } : item;
    kept.push(next);
    // Preferences are set by creating them, and one refused setting must not hold back the next.
    for (const op of refusal ? change.ops : []) {
      if (op.op === "create" && op.kind !== "preferences") parkedCreates.set(op.id, next);
    }
  }
  return kept;
}
