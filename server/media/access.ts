// Who may see a file.
import { attachmentKind, type Attachment } from "@restoration/core/attachments/attachment";
import { itemOf } from "@restoration/core/records/kind";
import type { Database } from "../db/schema";
import { ApiError } from "../http/errors";
import { recordOf } from "../sync/ownerTransaction";
import { onlyLive } from "../sync/visibility";

export const noSuchFile = (): ApiError => new ApiError(404, "not_found", "There is no such file.");

/** A contributor sees their project's files and the photos that it links to. Of deleted ones they see only their own. */
async function isSharedWith(db: Database, userId: string, { id, authorId }: Attachment): Promise<boolean> {
  const rows = await db
    .selectFrom("records")
    .innerJoin("memberships", "memberships.project_id", "records.project_id")
    .innerJoin("users", "users.id", "memberships.owner_id")
    .select("records.body")
    .where((row) => row.or([row("records.id", "=", id), row("holder_id", "=", id)]))
    .where((row) => row.and({ user_id: userId, state: "active", deleted: 0, is_healing: 0 }))
    .execute();
  const shared = rows.map(recordOf);
  return (authorId === userId ? shared : await onlyLive(db, shared)).length > 0;
}

/** Another account's file is answered exactly like one that does not exist. */
export async function findAttachment(
  db: Database,
  userId: string,
  id: string,
): Promise<{ ownerId: string; attachment: Attachment }> {
  const row = await db
    .selectFrom("records")
    .select(["owner_id", "body"])
    .where("id", "=", id)
    .where("kind", "=", attachmentKind.name)
    .where("deleted", "=", 0)
    .executeTakeFirst();
  if (!row) throw noSuchFile();
  const attachment = itemOf(attachmentKind, recordOf(row));
  if (row.owner_id !== userId && !(await isSharedWith(db, userId, attachment))) throw noSuchFile();
  return { ownerId: row.owner_id, attachment };
}
