import type { Parent } from "@restoration/core/records/ops";

/** An album's place in a route, where a missing project is left out. */
export interface AlbumParams {
  assetId: string;
  projectId?: string;
}

export const parentOf = ({ assetId, projectId }: AlbumParams): Parent => ({
  assetId,
  projectId: projectId ?? null,
});
export const paramsOf = ({ assetId, projectId }: Parent): AlbumParams => ({
  assetId: assetId ?? "",
  ...(projectId && { projectId }),
});
