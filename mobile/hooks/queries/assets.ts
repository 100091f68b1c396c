import { assetKind, type Asset } from "@restoration/core/assets/asset";
import { recordsOf, type AssetDetails } from "@restoration/core/assets/assetDetails";
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { entryKind } from "@restoration/core/logbook/entry";
import { meterKind } from "@restoration/core/meters/meter";
import { projectKind } from "@restoration/core/projects/project";
import { vendorKind } from "@restoration/core/projects/purchases";
import { KINDS } from "@restoration/core/records/kinds";
import type { StoredRecord } from "@restoration/core/records/record";
import { useId, useMemo } from "react";
import {
  readAssets,
  readAssetNames,
  readInsurers,
  readProjectRecordsOf,
  readValuedAssets,
} from "../../data/queries/assets";
import { useWorkspace } from "../useWorkspace";
import { useLiveQuery, useDetailsQuery } from "./liveQuery";

export const useAssetDetails = (id: string): AssetDetails | null | undefined =>
  useDetailsQuery(id, useReadAssetDetails());

/** An asset's details, with every live record that it and its projects hold, and their vendors. */
export type WholeAsset = AssetDetails & { records: StoredRecord[] };

export function useWholeAsset(id: string): WholeAsset | null | undefined {
  const details = useAssetDetails(id);
  const projectRecords = useLiveQuery({
    key: ["projectRecords", id],
    dependsOn: KINDS.filter(({ parents }) => parents.includes("project")).concat(projectKind, vendorKind),
    read: (sql) => readProjectRecordsOf(sql, id),
  });
  return useMemo(
    () => details && projectRecords && { ...details, records: [...recordsOf(details), ...projectRecords] },
    [details, projectRecords],
  );
}

/** For a tap that needs an asset which its screen does not show. */
export function useReadAssetDetails(): (id: string) => Promise<AssetDetails | null> {
  return useWorkspace().db.readAsset;
}

export function useReadAssets(): () => Promise<Asset[]> {
  const { db } = useWorkspace();
  return () => db.use(readAssets);
}

export const useAssets = (): Asset[] | undefined =>
  useLiveQuery({ key: ["assets"], dependsOn: [assetKind], read: readAssets });

/** Read once, for a form: it must neither start from an outdated list nor change with a sync. */
export const useFrozenAssets = (): Asset[] | undefined =>
  useLiveQuery({ key: ["assets", useId()], dependsOn: [], read: readAssets });

export const useAssetNames = (): Pick<Asset, "id" | "name" | "type">[] | undefined =>
  useLiveQuery({ key: ["assetNames"], dependsOn: [assetKind], read: readAssetNames });

export const useInsurers = (): string[] =>
  useLiveQuery({ key: ["insurers"], dependsOn: [assetKind], read: readInsurers }) ?? [];

export const useValuedAssets = (): AssetDetails[] | undefined =>
  useLiveQuery({
    key: ["valuedAssets"],
    dependsOn: [assetKind, entryKind, meterKind, attachmentKind],
    read: readValuedAssets,
  });
