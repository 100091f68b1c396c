// A scope is a set of records that a user may sync: their account, or a project shared with them.
import { ACCOUNT_SCOPE } from "@restoration/core/sync/contract";
import type { Database } from "../db/schema";

export interface Scope {
  id: string;
  ownerId: string;
  projectId: string | null;
  /** The owner's counter. Every record up to this number has been committed. */
  counter: number;
}

function sharedScopesOf(db: Database, userId: string): Promise<Scope[]> {
  return db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.owner_id")
    .select(["project_id as id", "owner_id as ownerId", "project_id as projectId", "counter"])
    .where((row) => row.and({ user_id: userId, state: "active" }))
    .execute();
}

export async function scopesOf(db: Database, userId: string): Promise<Scope[]> {
  const own = await db.selectFrom("users").select("counter").where("id", "=", userId).execute();
  return [
    ...own.map(({ counter }) => ({ id: ACCOUNT_SCOPE, ownerId: userId, projectId: null, counter })),
    ...(await sharedScopesOf(db, userId)),
  ];
}

/** Whose records a push to this scope writes, if the user may make one. */
export async function ownerOfScope(db: Database, userId: string, id: string): Promise<string | undefined> {
  if (id === ACCOUNT_SCOPE) return userId;
  return (await sharedScopesOf(db, userId)).find((scope) => scope.id === id)?.ownerId;
}
