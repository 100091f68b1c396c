import { assetKind } from "@restoration/core/assets/asset";
import { photoLinkKind, type AlbumItem } from "@restoration/core/attachments/album";
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { projectKind } from "@restoration/core/projects/project";
import { OUTSIDE_FACTS } from "@restoration/core/projects/sharing";
import type { Parent } from "@restoration/core/records/ops";
import { readAlbum, readAlbumSummaries, type AlbumSummary } from "../../data/queries/albums";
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
