// After a rollback, a phone sends the server every record again. The server takes only what it has lost.
import type { Kind } from "../records/kind";
import { kindNamed, KINDS } from "../records/kinds";
import type { Op } from "../records/ops";
import { addressOf, isPurged, stampOf, type StoredRecord } from "../records/record";
import { tombstoneOf } from "./merge";

export interface ResendPhase {
  name: "members" | "purges" | "records" | "forwardReferences";
  /** In the order in which they are sent. */
  kinds: Kind[];
}

/** The fields that name a kind which is sent later, such as an asset's cover photo. */
function forwardReferencesOf(kind: Kind): string[] {
  const laterKinds = KINDS.slice(KINDS.indexOf(kind) + 1).map(({ name }) => name);
  return Object.entries(kind.references ?? {})
    .filter(([, targets]) => targets.some((target) => laterKinds.includes(target)))
    .map(([field]) => field);
}

const FORWARD_REFERENCES = new Map(KINDS.map((kind) => [kind.name, forwardReferencesOf(kind)]));

export const RESEND_PHASES: ResendPhase[] = [
  // A removed contributor is shut out again before anything newer arrives.
  { name: "members", kinds: KINDS.filter(({ serverOnly }) => serverOnly) },
  // Contents go before their holders, so that whatever a holder still holds is work that the purge never saw.
  { name: "purges", kinds: [...KINDS].reverse() },
  { name: "records", kinds: KINDS.filter(({ serverOnly }) => !serverOnly) },
  { name: "forwardReferences", kinds: KINDS.filter((kind) => forwardReferencesOf(kind).length) },
];

function withFieldsWhere(record: StoredRecord, isKept: (field: string) => boolean): StoredRecord {
  const kept = <T>(values: Record<string, T>): Record<string, T> =>
    Object.fromEntries(Object.entries(values).filter(([field]) => isKept(field)));
  return { ...record, fields: kept(record.fields), stamps: kept(record.stamps) };
}

export function partSentIn(phase: ResendPhase["name"], record: StoredRecord): StoredRecord {
  const forward = FORWARD_REFERENCES.get(record.kind) ?? [];
  if (phase === "records") return withFieldsWhere(record, (field) => !forward.includes(field));
  if (phase === "forwardReferences") return withFieldsWhere(record, (field) => forward.includes(field));
  return record;
}

/** An older edit that was merged into a long text leaves its stamp as it was. */
const hasUnseenTextEdit = (record: StoredRecord, other: StoredRecord, field: string): boolean =>
  Object.entries(record.textVectors?.[field] ?? {}).some(
    ([device, stamp]) => stamp > (other.textVectors?.[field]?.[device] ?? ""),
  );

/** `record` with only those of its users' writes that `other`, which may be a tombstone, has not had. */
export function newerPartOf(record: StoredRecord, other: StoredRecord | undefined): StoredRecord {
  return withFieldsWhere(record, (field) => {
    if (kindNamed(record.kind)?.serverFields?.includes(field)) return false;
    if (!other || hasUnseenTextEdit(record, other, field)) return true;
    const written = stampOf(record, field);
    if (isPurged(other)) return written > (other.stamps[field] ?? other.created);
    return written !== other.created && written > stampOf(other, field);
  });
}

/** The op that gives the server's copy, `existing`, all that it lacks of a phone's. Null if it lacks nothing. */
export function catchUpOp(resent: StoredRecord, existing: StoredRecord | undefined): Op | null {
  const { fields, stamps, textVectors, created, deleted, deletion } = newerPartOf(resent, existing);
  const hasFields = Object.keys(fields).length > 0;
  const ownersEdit = kindNamed(resent.kind)?.serverOnly?.but;
  if (ownersEdit) {
    const isLost = Object.entries(ownersEdit).every(([field, value]) => fields[field] === value);
    return existing && isLost ? { op: "edit", ...addressOf(resent), fields: ownersEdit } : null;
  }
  const op: Op = { op: "create", ...addressOf(resent), created, fields, stamps, textVectors };
  if (existing && isPurged(existing)) return hasFields ? { op: "edit", ...addressOf(resent), fields } : null;
  if (deletion && deletion.stamp > (existing?.deletion?.stamp ?? "")) return { ...op, deleted, deletion };
  return hasFields ? op : null;
}

/** The stamps stay, so that after a rollback the tombstone tells which writes went with it. */
export const tombstoneWithStamps = (record: StoredRecord): StoredRecord => ({
  ...tombstoneOf(record, record.created),
  stamps: record.stamps,
  textVectors: record.textVectors,
  purgeCause: record.purgeCause,
});

/** Whether the deletion that led to a purge had been undone, unknown to a server that was rolled back. */
export const isPurgeOutdated = ({ purgeCause }: StoredRecord, deleted: StoredRecord | undefined): boolean =>
  !!purgeCause && deleted?.id === purgeCause.id && (deleted.deletion?.stamp ?? "") > purgeCause.stamp;
