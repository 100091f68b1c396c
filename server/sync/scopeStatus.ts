// Whether a phone may go on syncing a scope, judged by the newest revision that it knows.
import type { Writer } from "@restoration/core/sync/access";
import type { Revision, ScopeStatus } from "@restoration/core/sync/contract";
import { wasDeleted } from "../accounts/deletion";
import type { Database } from "../db/schema";
import type { Services } from "../services";
import { isInHistory, startHealing } from "./history";
import { OwnerTransaction } from "./ownerTransaction";
import { findScope, ownerOfScope, type Scope } from "./scopes";

interface Position {
  scope: string;
  revision?: Revision;
}

export async function scopeStatusIn(
  db: Database,
  scope: Scope,
  known: Revision | undefined,
): Promise<ScopeStatus> {
  const { ownerId, projectId, revision } = scope;
  if (projectId && scope.isHealing) return { status: "paused" };
  // The owner's id differs if the rollback lost the whole account, and they have signed up again.
  if (!known || (known.ownerId === ownerId && (known.id === revision.id || (await isInHistory(db, known)))))
    return { status: "current", revision };
  const isHealing = await startHealing(db, ownerId, known);
  return projectId && isHealing ? { status: "paused" } : { status: "rolled_back", revision };
}

/** For a project of which the user is no member. That alone proves nothing: a rollback may have lost the invitation. */
export async function scopeStatusOutside(
  db: Database,
  userId: string,
  { scope, revision }: Position,
): Promise<ScopeStatus> {
  if (revision && ((await isInHistory(db, revision)) || (await wasDeleted({ db }, revision.ownerId))))
    return { status: "removed", mayLackWork: false };
  const removalOrPurge = await db
    .selectFrom("memberships")
    .select("id")
    .where((row) => row.and({ project_id: scope, user_id: userId, state: "removed" }))
    .unionAll(
      db
        .selectFrom("records")
        .select("id")
        .where((row) => row.and({ id: scope, project_id: scope, deleted: 1 })),
    )
    .executeTakeFirst();
  return removalOrPurge ? { status: "removed", mayLackWork: true } : { status: "paused" };
}

/** Runs `work` with the owner's records locked, if the scope's status is current. */
export async function writeToScope<T>(
  services: Services,
  userId: string,
  position: Position,
  work: (transaction: OwnerTransaction, writer: Writer) => Promise<T>,
): Promise<{ scopeStatus: ScopeStatus; result?: T }> {
  const ownerId = await ownerOfScope(services.db, userId, position.scope);
  if (!ownerId) return { scopeStatus: await scopeStatusOutside(services.db, userId, position) };
  return OwnerTransaction.use(services, ownerId, async (transaction) => {
    // A contributor may have been removed while this waited for the lock.
    const scope = await findScope(transaction.trx, userId, position.scope);
    if (!scope) return { scopeStatus: await scopeStatusOutside(transaction.trx, userId, position) };
    const scopeStatus = await scopeStatusIn(transaction.trx, scope, position.revision);
    if (scopeStatus.status !== "current") return { scopeStatus };
    const result = await work(transaction, { userId, contributesTo: scope.projectId });
    return { scopeStatus: { ...scopeStatus, revision: await transaction.revisionAfterWrites() }, result };
  });
}
