// What the server refuses is parked in the outbox, and shown under "Not saved". The server refuses a change whole, so
// the phone first sends its parts again, and parks only those that cannot be saved alone.
import { groupBy } from "@restoration/core/records/groupBy";
import type { Op } from "@restoration/core/records/ops";
import { idsNamedBy } from "@restoration/core/sync/access";
import type { PushReply, Refusal } from "@restoration/core/sync/contract";
import {
  editOfField,
  idsCreatedBy,
  idsRequiredBy,
  optionalReferencesOf,
  withoutReferences,
} from "@restoration/core/sync/dependencies";
import type { OutboxItem } from "./outbox";

export type ParkedItem = OutboxItem & { refusal: Refusal };

/** The records that earlier changes failed to create: those that are parked, with why, and those being sent again. */
interface Uncreated {
  parked: Map<string, Refusal>;
  resent: Set<string>;
}

const isParked = (item: OutboxItem): item is ParkedItem => !!item.refusal;

const partOf = (item: OutboxItem, op: Op, stamp = item.change.stamp): OutboxItem => ({
  ...item,
  change: { ...item.change, stamp, ops: [op] },
});

/** The server remembers its refusal by the change's id, so whatever is sent again needs a new one. */
export const withNewId = (item: OutboxItem, newId: () => string): OutboxItem => ({
  ...item,
  change: { ...item.change, id: newId() },
});

const isObsolete = ({ isAutomatic, change }: OutboxItem, { code }: Refusal): boolean =>
  !!isAutomatic &&
  (code === "deleted" || code === "forbidden" || change.ops.every(({ op }) => op === "delete"));

const isOneNewAsset = (ops: Op[]): boolean =>
  idsCreatedBy(ops).some((id) => ops.every(({ assetId }) => assetId === id));

/** Sends `op` again without an optional reference that the server lacks, and parks that as an edit of its own. */
function splitOffReference(item: OutboxItem, op: Op, refusal: Refusal, { parked }: Uncreated): OutboxItem[] {
  const references = optionalReferencesOf(op);
  const toParked = references.filter(([, id]) => parked.has(id));
  // If none is parked, the missing record may have been discarded, and could be any of them.
  const missing = toParked.length ? toParked : references;
  if (!missing[0]) return [{ ...item, refusal }];

  const [field, missingId] = missing[0];
  const missingIds = missing.map(([, id]) => id);
  const rest = withoutReferences(op, field, missingIds);
  const writtenAt = op.op === "create" ? (op.stamps?.[field] ?? op.created) : undefined;
  const reference = partOf(item, editOfField(op, field), writtenAt);
  return [...(rest ? [partOf(item, rest)] : []), { ...reference, refusal: parked.get(missingId) ?? refusal }];
}

/** What takes a refused change's place: parts to send again, parts to park, or both. */
function splitOrPark(item: OutboxItem, refusal: Refusal, uncreated: Uncreated): OutboxItem[] {
  const { ops } = item.change;
  if (refusal.code === "asset_limit" && isOneNewAsset(ops)) return [{ ...item, refusal }];
  if (ops.length > 1) return ops.map((op) => partOf(item, op));
  if (refusal.code !== "not_found") return [{ ...item, refusal }];

  const cause = ops
    .flatMap(idsRequiredBy)
    .map((id) => uncreated.parked.get(id))
    .find(Boolean);
  if (cause) return [{ ...item, refusal: cause }];
  if (ops.flatMap(idsNamedBy).some((id) => uncreated.resent.has(id))) return [item];
  return ops.flatMap((op) => splitOffReference(item, op, refusal, uncreated));
}

function withRefusalsHandled(
  outbox: OutboxItem[],
  refusalOf: (item: OutboxItem) => Refusal | null | undefined,
  newId: () => string,
): OutboxItem[] {
  const uncreated: Uncreated = { parked: new Map(), resent: new Set() };
  return outbox.flatMap((item) => {
    const refusal = refusalOf(item);
    if (!refusal && !item.refusal) return [item];
    const parts = refusal
      ? splitOrPark(item, refusal, uncreated).map((part) => withNewId(part, newId))
      : [item];
    for (const part of parts) {
      for (const id of idsCreatedBy(part.change.ops)) {
        if (part.refusal) uncreated.parked.set(id, part.refusal);
        else uncreated.resent.add(id);
      }
    }
    return parts;
  });
}

/** The parts of a change stand where it stood, so later changes move back to make room. */
function withDistinctPositions(outbox: OutboxItem[]): OutboxItem[] {
  let position = -Infinity;
  return outbox.map((item) => {
    position = Math.max(position + 1, item.position);
    return position === item.position ? item : { ...item, position };
  });
}

export function afterPush(
  outbox: OutboxItem[],
  outcomes: PushReply["outcomes"],
  newId: () => string,
): OutboxItem[] {
  const refusals = new Map(outcomes.map(({ id, refusal }) => [id, refusal]));
  const refusalOf = ({ change }: OutboxItem): Refusal | null | undefined => refusals.get(change.id);
  const unsaved = outbox.filter((item) => {
    const refusal = refusalOf(item);
    return refusal ? !isObsolete(item, refusal) : refusal === undefined;
  });
  return withDistinctPositions(withRefusalsHandled(unsaved, refusalOf, newId));
}

/** What is retried or discarded together: an asset's changes that were refused for one reason, and all that needs them. */
export function refusedGroups(outbox: OutboxItem[]): ParkedItem[][] {
  const keyOfCreator = new Map<string, string>();
  const groups = groupBy(outbox.filter(isParked), ({ change: { ops }, refusal: { code, problem } }) => {
    const inherited = ops
      .flatMap(idsNamedBy)
      .map((id) => keyOfCreator.get(id))
      .find(Boolean);
    const key = inherited ?? JSON.stringify([ops.find((op) => op.assetId)?.assetId, code, problem]);
    for (const id of idsCreatedBy(ops)) keyOfCreator.set(id, key);
    return key;
  });
  return [...groups.values()];
}

/** Nothing brings back what was deleted for good. But 0.2.0 parked changes whole, and a retry saves their other parts. */
export const canRetry = (group: ParkedItem[]): boolean =>
  group.some(({ refusal, change }) => refusal.code !== "deleted" || change.ops.length > 1);

/** The parts of one change share its stamp, and count once. */
export const countRefused = (outbox: OutboxItem[]): number =>
  new Set(outbox.filter(isParked).map(({ change }) => change.stamp)).size;
