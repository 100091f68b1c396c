// Deleting an account. Its own rows go at once; a note of what is left to do survives a crash.
import { memberKind } from "@restoration/core/projects/sharing";
import type { UserRow } from "../db/schema";
import { forgetDeleted } from "../db/sqlite";
import type { Services } from "../services";
import { OwnerTransaction, OwnerGoneError, recordOf } from "../sync/ownerTransaction";
import { digest } from "./secrets";

type User = Pick<UserRow, "id" | "email">;

/** Their time, notes and photos go, and their tasks are unassigned. */
async function eraseFromProject(transaction: OwnerTransaction, projectId: string, user: User): Promise<void> {
  const rows = await transaction.trx
    .selectFrom("records")
    .select("body")
    .where((row) => row.and({ project_id: projectId, deleted: 0 }))
    .execute();
  const records = rows.map(recordOf);
  await transaction.load(records.map(({ id }) => id));
  for (const record of records) {
    const { authorId, assigneeId, email } = record.fields;
    if (authorId === user.id || (record.kind === memberKind.name && email === user.email))
      await transaction.purge([record]);
    else if (assigneeId === user.id) await transaction.edit(record, { assigneeId: null });
  }
}

/** Safe to run at any time, and by several processes at once. */
export async function finishDeletions(services: Services): Promise<void> {
  const { db, files } = services;
  const departed = await db.selectFrom("departures").selectAll().execute();
  for (const user of departed) {
    const joined = await db
      .selectFrom("memberships")
      .select(["owner_id", "project_id"])
      .where("email", "=", user.email)
      .execute();
    for (const { owner_id, project_id } of joined) {
      await OwnerTransaction.use(services, owner_id, (transaction) =>
        eraseFromProject(transaction, project_id, user),
      ).catch((error: unknown) => {
        if (!(error instanceof OwnerGoneError)) throw error;
      });
    }
    await files.removeOwner(user.id);
    await db.deleteFrom("departures").where("id", "=", user.id).execute();
  }
  if (departed.length && !services.settings.DATABASE_URL) await forgetDeleted(db);
}

/** Sessions, records and the subscription go with the user's row. */
export async function deleteAccount({ db }: Services, { id, email }: User): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await trx
      .insertInto("departures")
      .values({ id, email })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx
      .insertInto("deleted_accounts")
      .values({ id_hash: digest(id) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx.deleteFrom("users").where("id", "=", id).execute();
  });
}

/** False for an account that is merely missing, as after a rollback, when a phone may hold its only copy. */
export async function wasDeleted({ db }: Pick<Services, "db">, id: string): Promise<boolean> {
  const found = db.selectFrom("deleted_accounts").selectAll().where("id_hash", "=", digest(id));
  return !!(await found.executeTakeFirst());
}
