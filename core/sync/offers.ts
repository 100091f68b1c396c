// After a server is restored from a backup, a phone offers it every record again, with the old stamps.
import type { Kind } from "../records/kind";
import { kindNamed, KINDS } from "../records/kinds";
import { isSameValue, remove, type Op } from "../records/ops";
import { addressOf, isPurged, type StoredRecord } from "../records/record";

const rankOf = (kindName: string): number => KINDS.findIndex(({ name }) => name === kindName);

function offerOf(record: StoredRecord, takes: (field: string) => boolean): Op & { op: "create" } {
  const only = <T>(values: Record<string, T>): Record<string, T> =>
    Object.fromEntries(Object.entries(values).filter(([field]) => takes(field)));
  return {
    op: "create",
    ...addressOf(record),
    created: record.created,
    fields: only(record.fields),
    stamps: only(record.stamps),
    textVectors: record.textVectors,
    deleted: record.deleted,
    deletion: record.deletion,
  };
}

const pointsAhead = (kind: Kind, field: string): boolean =>
  !!kind.references?.[field]?.some((target) => rankOf(target) > rankOf(kind.name));

/** Each op is sent as a change of its own, so that one refusal costs nothing else. */
export function offersOf(records: StoredRecord[]): Op[] {
  const offered = records.flatMap((record) => {
    const kind = kindNamed(record.kind);
    // Deletions and archived assets go first, to free the room that newer assets need.
    const rank = isPurged(record)
      ? -1
      : rankOf(record.kind) + (!record.deleted && kind?.quota?.(record) ? 0.5 : 0);
    return kind && !kind.serverOnly ? [{ record, kind, rank }] : [];
  });
  offered.sort((a, b) => a.rank - b.rank);
  return [
    // A removed contributor is shut out again before anything newer arrives.
    ...records.flatMap((record): Op[] => {
      const fields = kindNamed(record.kind)?.serverOnly?.but;
      const isSo = fields && isSameValue(record.fields, { ...record.fields, ...fields });
      return isSo ? [{ op: "edit", ...addressOf(record), fields }] : [];
    }),
    ...offered.map(({ record, kind }) =>
      isPurged(record)
        ? remove(record)
        : offerOf(record, (field) => !kind.serverFields?.includes(field) && !pointsAhead(kind, field)),
    ),
    ...offered
      .map(({ record, kind }) => offerOf(record, (field) => pointsAhead(kind, field)))
      .filter(({ fields }) => Object.keys(fields).length),
  ];
}
