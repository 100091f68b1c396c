// What is out of sight because it, or something that holds it, is under Recently deleted.
import { holderIdsOf, withoutOrphans } from "@restoration/core/records/orphans";
import type { StoredRecord } from "@restoration/core/records/record";
import { canRead, type Writer } from "@restoration/core/sync/access";
import { asSeenByContributor } from "@restoration/core/sync/deletion";
import type { Database } from "../db/schema";
import { loadRows, recordOf } from "./ownerTransaction";

const loadHolders = async (db: Database, records: StoredRecord[]): Promise<StoredRecord[]> =>
  (await loadRows(db, records.flatMap(holderIdsOf))).map(recordOf);

/** Those of `records` that are not deleted, and that nothing deleted holds. */
export async function onlyLive(db: Database, records: StoredRecord[]): Promise<StoredRecord[]> {
  const holders = await loadHolders(db, records);
  // A link's photo has holders of its own.
  const all = [...records, ...holders, ...(await loadHolders(db, holders))];
  const live = new Set(withoutOrphans(all.filter(({ deleted }) => !deleted)));
  return records.filter((record) => live.has(record));
}

/** `records` as they are sent to this user. An owner is sent everything. */
export async function asSentTo(
  db: Database,
  reader: Writer,
  records: StoredRecord[],
): Promise<StoredRecord[]> {
  if (!reader.contributesTo) return records;
  const readable = records.filter((record) => canRead(reader, record));
  const deleted = (await loadHolders(db, readable)).filter((holder) => holder.deleted);
  const deletedById = new Map(deleted.map((holder) => [holder.id, holder]));
  return readable.map((record) => asSeenByContributor(record, reader.userId, deletedById));
}
