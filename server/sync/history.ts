// Each owner's revisions, by which a rollback is noticed, and the pause for contributors that follows one.
import type { Revision } from "@restoration/core/sync/contract";
import type { Database } from "../db/schema";
import type { Services } from "../services";

// Eighteen months. A phone that was away for longer resends all that it has, as after a rollback.
const HISTORY_KEPT_MS = 548 * 86_400_000;

export async function isInHistory(db: Database, { ownerId, id }: Revision): Promise<boolean> {
  const found = await db
    .selectFrom("users")
    .select("id")
    .where((row) => row.and({ id: ownerId, revision: id }))
    .unionAll(
      db
        .selectFrom("past_revisions")
        .select("id")
        .where((row) => row.and({ owner_id: ownerId, id })),
    )
    .executeTakeFirst();
  return !!found;
}

/** Pauses the owner's contributors, unless the owner has synced since `lost` was lost. Answers whether it did. */
export async function startHealing(db: Database, ownerId: string, lost: Revision): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("users")
    .set({ is_healing: 1 })
    .where("id", "=", ownerId)
    .where("healed_at", "<", lost.madeAt)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function finishHealing({ db, now }: Services, ownerId: string): Promise<void> {
  await db.updateTable("users").set({ is_healing: 0, healed_at: now() }).where("id", "=", ownerId).execute();
}

/** Safe to run at any time, and by several processes at once. */
export async function pruneHistory({ db, now }: Services): Promise<void> {
  const oldestKept = now() - HISTORY_KEPT_MS;
  await db.deleteFrom("outcomes").where("decided_at", "<", oldestKept).execute();
  await db.deleteFrom("past_revisions").where("replaced_at", "<", oldestKept).execute();
}
