// Keeps the memberships table in step with the member records, in the transaction that writes them.
import { memberKind } from "@restoration/core/projects/sharing";
import { itemsOf } from "@restoration/core/records/kind";
import type { StoredRecord } from "@restoration/core/records/record";
import type { Database } from "../db/schema";

export async function indexMembers(trx: Database, ownerId: string, written: StoredRecord[]): Promise<void> {
  for (const { id, record, email, userId, state } of itemsOf(memberKind, written)) {
    await trx.deleteFrom("memberships").where("id", "=", id).execute();
    if (record.deleted || !record.projectId) continue;
    await trx
      .insertInto("memberships")
      .values({ id, project_id: record.projectId, owner_id: ownerId, email, user_id: userId, state })
      .execute();
  }
}
