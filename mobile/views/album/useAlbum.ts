import type { AlbumItem } from "@restoration/core/attachments/album";
import type { Home } from "@restoration/core/records/ops";
import { readAlbum } from "../../data/queries/albums";
import { useRead } from "../../hooks/useRecords";

/** An album's place in a route, where a missing project is left out. */
export interface AlbumParams {
  assetId: string;
  projectId?: string;
}

export const homeOf = ({ assetId, projectId }: AlbumParams): Home => ({
  assetId,
  projectId: projectId ?? null,
});
export const paramsOf = ({ assetId, projectId }: Home): AlbumParams => ({
  assetId: assetId ?? "",
  ...(projectId && { projectId }),
});

export const useAlbum = (home: Home): AlbumItem[] | undefined =>
  useRead(["album", home.assetId, home.projectId], (sql) => readAlbum(sql, home));
