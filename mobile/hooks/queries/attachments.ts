import { assetKind } from "@restoration/core/assets/asset";
import { photoLinkKind, type AlbumItem } from "@restoration/core/attachments/album";
import { attachmentKind, type Attachment } from "@restoration/core/attachments/attachment";
import { projectKind } from "@restoration/core/projects/project";
import { OUTSIDE_FACTS } from "@restoration/core/projects/sharing";
import { itemsOf } from "@restoration/core/records/kind";
import type { Parent } from "@restoration/core/records/ops";
import { readAlbum, readAlbumSummaries, type AlbumSummary } from "../../data/queries/albums";
import { readRecords } from "../../data/database/records";
import { useLiveQuery } from "./liveQuery";

const dependsOn = [attachmentKind, photoLinkKind, assetKind, projectKind, { name: OUTSIDE_FACTS }];

export const useAlbum = (parent: Parent): AlbumItem[] | undefined =>
  useLiveQuery({
    key: ["album", parent.assetId, parent.projectId],
    dependsOn,
    read: (sql) => readAlbum(sql, parent),
  });

export const useAlbumSummaries = (): AlbumSummary[] | undefined =>
  useLiveQuery({ key: ["albums"], dependsOn, read: readAlbumSummaries });

/** Null if there is no such live attachment. */
export const useAttachment = (id: string): Attachment | null | undefined =>
  useLiveQuery({
    key: ["attachment", id],
    dependsOn: [attachmentKind],
    read: async (sql) => itemsOf(attachmentKind, await readRecords(sql, [id]))[0] ?? null,
  });
