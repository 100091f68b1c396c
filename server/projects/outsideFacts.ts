// All that a contributor is told of what lies outside the project.
import { photoLinkKind } from "@restoration/core/attachments/album";
import { projectKind } from "@restoration/core/projects/project";
import { invoiceKind, partKind } from "@restoration/core/projects/purchases";
import { OUTSIDE_FACTS, outsideFactsIdOf, type OutsideFacts } from "@restoration/core/projects/sharing";
import { addressOf, type StoredRecord } from "@restoration/core/records/record";
import type { Database } from "../db/schema";
import { loadRows, recordOf } from "../sync/ownerTransaction";
import { onlyLive } from "../sync/visibility";

export async function outsideFactsOf(
  db: Database,
  ownerId: string,
  projectId: string,
): Promise<StoredRecord[]> {
  const rows = await db
    .selectFrom("records")
    .select("body")
    .where((row) => row.and({ project_id: projectId, deleted: 0 }))
    .where(
      "kind",
      "in",
      [projectKind, partKind, invoiceKind, photoLinkKind].map(({ name }) => name),
    )
    .execute();
  const inside = await onlyLive(db, rows.map(recordOf));
  const project = inside.find(({ id }) => id === projectId);
  if (!project) return [];
  const named = inside.map(({ assetId, fields }) => String(fields.vendorId ?? fields.photoId ?? assetId));
  const outside = (await loadRows(db, named)).map(recordOf).filter(({ deleted }) => !deleted);
  const ofKind = (name: string): StoredRecord[] => outside.filter(({ kind }) => kind === name);

  // Those who were only invited are not named; those who were removed still have their entries.
  const people = await db
    .selectFrom("users")
    .select(["id", "email"])
    .where((user) =>
      user.or([
        user("id", "=", ownerId),
        user(
          "id",
          "in",
          user.selectFrom("memberships").select("user_id").where("project_id", "=", projectId),
        ),
      ]),
    )
    .execute();

  const plain = { ...addressOf(project), created: project.created, stamps: {} };
  const fields: OutsideFacts = {
    assetName: String(ofKind("asset")[0]?.fields.name ?? ""),
    people: Object.fromEntries(people.map(({ id, email }) => [id, email])),
    vendorNames: Object.fromEntries(ofKind("vendor").map(({ id, fields }) => [id, String(fields.name)])),
    linkedPhotos: ofKind("attachment").map(({ id, kind, fields: { mediaType, storageKey, caption } }) => ({
      ...{ ...plain, id, kind },
      fields: { place: "album", mediaType, storageKey, caption },
    })),
  };
  return [{ ...plain, id: outsideFactsIdOf(projectId), kind: OUTSIDE_FACTS, fields }];
}
