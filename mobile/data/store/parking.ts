// What the server refuses is parked in the outbox, and shown under "Not saved".
import { groupBy } from "@restoration/core/records/groupBy";
import { idsNamedBy } from "@restoration/core/sync/access";
import type { PushReply } from "@restoration/core/sync/contract";
import type { OutboxItem } from "./outbox";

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
