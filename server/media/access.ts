// Who may see a file.
import { attachmentKind, type Attachment } from "@restoration/core/attachments/attachment";
import { itemOf } from "@restoration/core/records/kind";
import type { Database } from "../db/schema";
import { ApiError } from "../http/errors";
import { recordOf } from "../sync/ledger";

export const noSuchFile = (): ApiError => new ApiError(404, "not_found", "There is no such file.");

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
  if (row?.owner_id !== userId) throw noSuchFile();
  return { ownerId: row.owner_id, attachment: itemOf(attachmentKind, recordOf(row)) };
}
