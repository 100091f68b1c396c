// Each account's storage allowance. Files under Recently deleted do not count against it, but an account's files
// may take only twice the allowance with them, so that deleting and uploading again cannot fill the disk.
import { sql } from "kysely";
import type { Database } from "../db/schema";
import { ApiError } from "../http/errors";
import { subscriptionOf } from "../plans/subscriptions";
import type { Services } from "../services";
import { BYTES_PER_GB } from "../settings";
import { OwnerTransaction } from "../sync/ownerTransaction";

/** Whether the record called `file`, or anything that holds it, is under Recently deleted. */
const IS_DELETED = sql<boolean>`exists (
  select 1 from records as holder
  where holder.id in (file.id, file.asset_id, file.project_id, file.holder_id) and holder.purge_at is not null)`;
const SUM_OF_BYTES = sql<number>`cast(coalesce(sum(bytes), 0) as bigint)`.as("sum");

export async function setStoredBytes(
  { trx, ownerId }: OwnerTransaction,
  id: string,
  bytes: number,
): Promise<void> {
  await trx
    .insertInto("stored_files")
    .values({ id, owner_id: ownerId, bytes })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ bytes }))
    .execute();
}

async function isDeleted(db: Database, id: string): Promise<boolean> {
  const file = db.selectFrom("records as file").select("id").where("id", "=", id);
  return !!(await file.where(IS_DELETED).executeTakeFirst());
}

/** Says why the file `id` cannot take `bytes` more, or null if it can. */
async function whyNoRoom(
  { trx, ownerId }: OwnerTransaction,
  id: string,
  bytes: number,
  allowance: number,
): Promise<string | null> {
  const all = trx
    .selectFrom("stored_files")
    .select(SUM_OF_BYTES)
    .where("stored_files.owner_id", "=", ownerId);
  // Nearly every upload is settled by this sum, which reads no record.
  if ((await all.executeTakeFirstOrThrow()).sum + bytes <= allowance) return null;

  const unpurged = all
    .innerJoin("records as file", "file.id", "stored_files.id")
    .where("file.deleted", "=", 0);
  const kept = await unpurged.executeTakeFirstOrThrow();
  const deleted = await unpurged.where(IS_DELETED).executeTakeFirstOrThrow();
  if (kept.sum - deleted.sum + bytes > allowance && !(await isDeleted(trx, id)))
    return "The account's storage is full.";
  if (kept.sum + bytes > 2 * allowance)
    return "The account's storage is full. Empty Recently deleted to make room.";
  return null;
}

/** Counts a file against its owner before it is stored, or throws. The owner's lock keeps uploads from racing. */
export async function claimStorage(
  services: Services,
  ownerId: string,
  id: string,
  bytes: number,
): Promise<void> {
  const { FREE_STORAGE_GB, PAID_STORAGE_GB } = services.settings;
  const { plan } = await subscriptionOf(services, ownerId);
  const allowance = (plan === "free" ? FREE_STORAGE_GB : PAID_STORAGE_GB) * BYTES_PER_GB;
  const refusal = await OwnerTransaction.use(services, ownerId, async (transaction) => {
    // A file that the server lost is still counted, so it is taken again even from an account over its allowance.
    const counted = await transaction.trx
      .selectFrom("stored_files")
      .select("bytes")
      .where("id", "=", id)
      .executeTakeFirst();
    const rise = bytes - (counted?.bytes ?? 0);
    if (rise <= 0) return null;
    const reason = await whyNoRoom(transaction, id, rise, allowance);
    if (!reason) await setStoredBytes(transaction, id, bytes);
    return reason;
  });
  if (refusal) throw new ApiError(403, "storage_limit", refusal);
}
