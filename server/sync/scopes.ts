// A scope is a set of records that a user may sync: their account, or a project shared with them.
import { ACCOUNT_SCOPE, type Revision } from "@restoration/core/sync/contract";
import type { Database } from "../db/schema";

export interface Scope {
  id: string;
  ownerId: string;
  projectId: string | null;
  /** The owner's counter at `revision`. Every record up to this number has been committed. */
  counter: number;
  revision: Revision;
  /** The server was rolled back, and no phone of the owner's has synced since. */
  isHealing: boolean;
}

const OWNER_COLUMNS = ["users.id", "counter", "revision", "revised_at", "is_healing"] as const;
type Owner = { id: string; counter: number; revision: string; revised_at: number; is_healing: number };

const scopeOf = (owner: Owner, projectId: string | null): Scope => ({
  id: projectId ?? ACCOUNT_SCOPE,
  ownerId: owner.id,
  projectId,
  counter: owner.counter,
  revision: { ownerId: owner.id, id: owner.revision, madeAt: owner.revised_at },
  isHealing: !!owner.is_healing,
});

async function accountScopesOf(db: Database, userId: string): Promise<Scope[]> {
  const rows = await db.selectFrom("users").select(OWNER_COLUMNS).where("id", "=", userId).execute();
  return rows.map((row) => scopeOf(row, null));
}

async function sharedScopesOf(db: Database, userId: string): Promise<Scope[]> {
  const rows = await db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.owner_id")
    .select([...OWNER_COLUMNS, "project_id"])
    .where((row) => row.and({ user_id: userId, state: "active" }))
    .execute();
  return rows.map((row) => scopeOf(row, row.project_id));
}

export const scopesOf = async (db: Database, userId: string): Promise<Scope[]> => [
  ...(await accountScopesOf(db, userId)),
  ...(await sharedScopesOf(db, userId)),
];

export async function findScope(db: Database, userId: string, id: string): Promise<Scope | undefined> {
  const scopes = await (id === ACCOUNT_SCOPE ? accountScopesOf : sharedScopesOf)(db, userId);
  return scopes.find((scope) => scope.id === id);
}

/** Whose records a push to this scope writes, if the user may make one. */
export const ownerOfScope = async (db: Database, userId: string, id: string): Promise<string | undefined> =>
  id === ACCOUNT_SCOPE ? userId : (await findScope(db, userId, id))?.ownerId;
