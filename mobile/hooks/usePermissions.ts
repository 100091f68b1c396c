import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import type { Kind } from "@restoration/core/records/kind";
import type { StoredRecord } from "@restoration/core/records/record";
import { canCreate, canDelete, canEdit } from "@restoration/core/sync/access";
import { useUser } from "../data/session";

export interface Permissions {
  canCreate(kind: Kind): boolean;
  canEdit(item: { record: StoredRecord }): boolean;
  canDelete(item: { record: StoredRecord }): boolean;
}

/** What the server will let this user do in a project, or with null in their own account. */
export function usePermissions(details: ProjectDetails | null): Permissions {
  const writer = { userId: useUser().id, contributesTo: details?.outside ? details.project.id : null };
  return {
    canCreate: (kind) => canCreate(writer, kind),
    canEdit: ({ record }) => canEdit(writer, record),
    canDelete: ({ record }) => canDelete(writer, record),
  };
}
