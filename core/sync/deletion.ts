// Recently deleted: how long a deleted record is kept, who sees it, and what restoring it takes.
import { assetKind } from "../assets/asset";
import { itemOf } from "../records/kind";
import { kindNamed } from "../records/kinds";
import { edit, restore, type Op } from "../records/ops";
import { holderIdsOf } from "../records/orphans";
import { isPurged, type Deletion, type StoredRecord } from "../records/record";
import { isOwnDeletion, referencesIn } from "./access";
import { tombstoneOf } from "./merge";
import { deviceOf, type Stamp } from "./stamp";

export const DAYS_KEPT = 30;
const MS_PER_DAY = 86_400_000;
export const MS_KEPT = DAYS_KEPT * MS_PER_DAY;

/** The server's part of a deletion. Deleting again what is deleted already does not change it. */
export function withPurgeTime(
  merged: StoredRecord,
  before: StoredRecord | undefined,
  userId: string,
  now: number,
): StoredRecord {
  if (!merged.deleted || !merged.deletion) return merged;
  const earlier = before?.deleted ? before.deletion : undefined;
  const by = earlier?.by ?? merged.deletion.by ?? userId;
  return {
    ...merged,
    deletion: { ...merged.deletion, by, purgeAt: earlier?.purgeAt ?? now + MS_KEPT },
  };
}

/** The days start to count only when the server hears of the deletion. */
export const daysLeft = ({ purgeAt }: Deletion, now: number): number =>
  purgeAt === undefined ? DAYS_KEPT : Math.max(0, Math.round((purgeAt - now) / MS_PER_DAY));

export function newestStampByDevice(records: StoredRecord[]): Record<string, Stamp> {
  const newest: Record<string, Stamp> = {};
  for (const stamp of records.flatMap(({ created, stamps }) => [created, ...Object.values(stamps)])) {
    if (stamp > (newest[deviceOf(stamp)] ?? "")) newest[deviceOf(stamp)] = stamp;
  }
  return newest;
}

/** Whether `records`, which went with `deletion`, hold work from `device` that the deleting phone did not have. */
export function tookUnseenWork({ stamp, seen }: Deletion, records: StoredRecord[], device: string): boolean {
  const lastWrite = newestStampByDevice(records)[device] ?? "";
  return deviceOf(stamp) !== device && lastWrite > (seen ? (seen[device] ?? "") : stamp);
}

/** What a contributor is sent of a project's record. `deleted` has those of its holders that are deleted. */
export function asSeenByContributor(
  record: StoredRecord,
  userId: string,
  deleted: Map<string, StoredRecord>,
): StoredRecord {
  const cause = record.deleted
    ? record
    : holderIdsOf(record)
        .map((id) => deleted.get(id))
        .find(Boolean);
  if (!cause || isPurged(record) || isOwnDeletion(record, userId)) return record;
  // The project stands for its asset, of which a contributor knows nothing.
  const showsCause = cause === record || record.id === record.projectId;
  return { ...tombstoneOf(record, record.created), deletion: showsCause ? cause.deletion : undefined };
}

/** The records that these cannot do without, such as a part's vendor. */
export const requiredIdsOf = (records: StoredRecord[]): string[] =>
  records.flatMap((record) => {
    const kind = kindNamed(record.kind);
    const isRequired = (field: string): boolean =>
      !!kind && !(field in kind.defaults) && field !== kind.belongsTo;
    return referencesIn(kind, record.fields).flatMap(([field, id]) => (isRequired(field) ? [id] : []));
  });

/** An asset for which the plan has no room comes back archived. */
export const restoreArchived = (asset: StoredRecord): Op[] => [
  ...edit(assetKind, itemOf(assetKind, asset), { archived: true }),
  restore(asset),
];
