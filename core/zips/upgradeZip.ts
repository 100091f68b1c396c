// The zips of 0.1.0 and 0.2.0 hold records of an older format, with no stamps and no word of whose they are.
import { memberKind } from "../projects/sharing";
import { groupBy } from "../records/groupBy";
import { itemsOf } from "../records/kind";
import type { StoredRecord } from "../records/record";
import { UPGRADED_KINDS, upgraderAmong } from "../records/upgrade";
import { PERSON_FIELDS } from "./format";

const AFTER_EVERY_ENTRY = "zzzzzzzzz-0000-zip";

/**
 * The upgrade reads two stamps. An asset's condition may have been edited, which its entries then show. The work
 * that a job's date names as its last was logged before that date was set.
 */
const ASSUMED_STAMPS = { condition: AFTER_EVERY_ENTRY, setDue: AFTER_EVERY_ENTRY };

export function upgradeZipRecords(records: StoredRecord[]): StoredRecord[] {
  return [...groupBy(records, ({ assetId }) => assetId).values()].flatMap((neighbours) => {
    const upgrade = upgraderAmong(neighbours).record;
    return neighbours.map((record) =>
      UPGRADED_KINDS.includes(record.kind)
        ? { ...upgrade({ ...record, stamps: ASSUMED_STAMPS }), stamps: {} }
        : record,
    );
  });
}

/** Whoever is named in an account's records and was never invited to it. */
export function formerOwnerIds(records: StoredRecord[]): string[] {
  const invitedIds = new Set(itemsOf(memberKind, records).map(({ userId }) => userId));
  const named = new Set(records.flatMap(({ fields }) => PERSON_FIELDS.map((field) => fields[field])));
  return [...named].filter((id): id is string => typeof id === "string" && !invitedIds.has(id));
}
