import { assetKind } from "@restoration/core/assets/asset";
import { factKind } from "@restoration/core/assets/fact";
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { entryKind } from "@restoration/core/logbook/entry";
import { activityKind } from "@restoration/core/maintenance/activity";
import {
  readCollection,
  readShelves,
  readActiveCount,
  type CollectionFilter,
  type CollectionRow,
  type Shelf,
} from "../../data/queries/collection";
import { useToday } from "../useToday";
import { useLiveQuery } from "./liveQuery";

export function useCollection(filter: CollectionFilter, limit: number): CollectionRow[] | undefined {
  const today = useToday();
  return useLiveQuery({
    key: ["collection", filter, today, limit],
    dependsOn: [assetKind, factKind, activityKind, entryKind, attachmentKind],
    read: (sql) => readCollection(sql, filter, today, limit),
  });
}

export const useShelves = (): Shelf[] | undefined =>
  useLiveQuery({ key: ["shelves"], dependsOn: [assetKind, entryKind], read: readShelves });

export const useActiveAssetCount = (): number | undefined =>
  useLiveQuery({ key: ["activeCount"], dependsOn: [assetKind], read: readActiveCount });
