import { assetKind, type Asset } from "@restoration/core/assets/asset";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { entryKind } from "@restoration/core/logbook/entry";
import { useCallback } from "react";
import {
  readAssetFile,
  readAssets,
  readAssetNames,
  readInsurers,
  readValuedAssets,
} from "../../data/queries/assets";
import { useWorkspace } from "../useWorkspace";
import { useLiveQuery, useDetailsQuery } from "./liveQuery";

export const useAssetFile = (id: string): AssetFile | null | undefined => useDetailsQuery(id, readAssetFile);

/** For a tap that needs an asset which its screen does not show. */
export function useReadAssetFile(): (id: string) => Promise<AssetFile | null> {
  const { store } = useWorkspace();
  return useCallback((id) => store.use((sql) => readAssetFile(sql, id)), [store]);
}

export function useReadAssets(): () => Promise<Asset[]> {
  const { store } = useWorkspace();
  return () => store.use(readAssets);
}

export const useAssets = (): Asset[] | undefined =>
  useLiveQuery({ key: ["assets"], dependsOn: [assetKind], read: readAssets });

export const useAssetNames = (): Pick<Asset, "id" | "name" | "type">[] | undefined =>
  useLiveQuery({ key: ["assetNames"], dependsOn: [assetKind], read: readAssetNames });

export const useInsurers = (): string[] =>
  useLiveQuery({ key: ["insurers"], dependsOn: [assetKind], read: readInsurers }) ?? [];

export const useValuedAssets = (): AssetFile[] | undefined =>
  useLiveQuery({
    key: ["valuedAssets"],
    dependsOn: [assetKind, entryKind, attachmentKind],
    read: readValuedAssets,
  });
