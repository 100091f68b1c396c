// Deleting for good: when a user asks, and when a record's days under Recently deleted are over.
import { groupBy } from "@restoration/core/records/groupBy";
import { isPurged } from "@restoration/core/records/record";
import { canPurge } from "@restoration/core/sync/access";
import type { PurgeRequest } from "@restoration/core/sync/contract";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { OwnerTransaction, OwnerGoneError, childRowsOf } from "./ownerTransaction";
import { writeToScope } from "./scopeStatus";

const RECORDS_PER_PASS = 200;

const noSuchRecord = (): ApiError => new ApiError(404, "not_found", "This account has no such record.");

export async function purgeNow(
  services: Services,
  userId: string,
  { scope, id, cursor }: PurgeRequest,
): Promise<void> {
  const { scopeStatus } = await writeToScope(services, userId, { scope }, async (transaction, writer) => {
    await transaction.load([id]);
    const record = transaction.own(id);
    if (record && isPurged(record)) return;
    if (!record || !canPurge(writer, record)) throw noSuchRecord();
    const own = transaction.trx.selectFrom("records").select("seq").where("id", "=", id);
    const unseen =
      (await own.where("seq", ">", cursor).executeTakeFirst()) ??
      (await childRowsOf(transaction.trx, [id]).where("seq", ">", cursor).limit(1).executeTakeFirst());
    if (!record.deleted || unseen)
      throw new ApiError(409, "changed_meanwhile", "Another phone has just changed it.");
    await transaction.purge([record]);
  });
  if (scopeStatus.status !== "current") throw noSuchRecord();
}

/** Safe to run at any time, and by several processes at once. */
export async function purgeExpired(services: Services): Promise<void> {
  const now = services.now();
  const expired = services.db
    .selectFrom("records")
    .select(["id", "owner_id"])
    .where("purge_at", "<=", now)
    .limit(RECORDS_PER_PASS);
  for (let rows = await expired.execute(); rows.length; rows = await expired.execute()) {
    for (const [ownerId, owned] of groupBy(rows, (row) => row.owner_id)) {
      const ids = owned.map(({ id }) => id);
      await OwnerTransaction.use(services, ownerId, async (transaction) => {
        await transaction.load(ids);
        // It may have been restored while this waited for the lock.
        const records = ids.flatMap((id) => transaction.own(id) ?? []);
        await transaction.purge(
          records.filter(({ deleted, deletion }) => deleted && (deletion?.purgeAt ?? Infinity) <= now),
        );
      }).catch((error: unknown) => {
        if (!(error instanceof OwnerGoneError)) throw error;
      });
    }
  }
}
