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

export async function scopesOf(db: Database, userId: string): Promise<Scope[]> {
  const own = await db.selectFrom("users").select("counter").where("id", "=", userId).execute();
  return own.map(({ counter }) => ({ id: ACCOUNT_SCOPE, ownerId: userId, projectId: null, counter }));
}

export const findScope = async (db: Database, userId: string, id: string): Promise<Scope | undefined> =>
  (await scopesOf(db, userId)).find((scope) => scope.id === id);
