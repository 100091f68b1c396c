import type { Home } from "@restoration/core/records/ops";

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
