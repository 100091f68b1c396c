import type { ProjectFile } from "@restoration/core/projects/projectFile";
import type { Kind } from "@restoration/core/records/kind";
import type { StoredRecord } from "@restoration/core/records/record";
import { canCreate, canEdit } from "@restoration/core/sync/access";
import { useUser } from "../data/session";

export interface Permissions {
  canCreate(kind: Kind): boolean;
  canEdit(item: { record: StoredRecord }): boolean;
}

/** What the server will let this user do in a project, or with null in their own account. */
export function usePermissions(file: ProjectFile | null): Permissions {
  const writer = { userId: useUser().id, guestOf: file?.outside ? file.project.id : null };
  return { canCreate: (kind) => canCreate(writer, kind), canEdit: ({ record }) => canEdit(writer, record) };
}
