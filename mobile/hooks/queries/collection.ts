import { assetKind } from "@restoration/core/assets/asset";
import { certificateKind } from "@restoration/core/assets/certificate";
import { factKind } from "@restoration/core/assets/fact";
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { entryKind } from "@restoration/core/logbook/entry";
import { activityKind } from "@restoration/core/maintenance/activity";
import { meterKind } from "@restoration/core/meters/meter";
import { projectKind } from "@restoration/core/projects/project";
import { invoiceKind } from "@restoration/core/projects/purchases";
import {
  readCollection,
  readCollectionGroups,
  readActiveCount,
  readHiddenCount,
  type CollectionFilter,
  type CollectionRow,
  type CollectionGroup,
} from "../../data/queries/collection";
import { FIRST_PAGE } from "../usePaging";
import { useToday } from "../useToday";
import { useLiveQuery } from "./liveQuery";

const CARD_KINDS = [
  assetKind,
  certificateKind,
  factKind,
  meterKind,
  activityKind,
  entryKind,
  attachmentKind,
  projectKind,
  invoiceKind,
];

export function useAssetCards(filter: CollectionFilter, limit: number): CollectionRow[] | undefined {
  const today = useToday();
  const isFirstScreen = !filter.terms.length && filter.show === "all" && limit === FIRST_PAGE;
  return useLiveQuery({
    key: ["collection", filter, today, limit],
    dependsOn: CARD_KINDS,
    read: (sql) => readCollection(sql, filter, today, limit),
    keptAs: isFirstScreen ? `cards.${filter.sort}` : undefined,
  });
}

export const useHiddenCount = (filter: CollectionFilter): number =>
  useLiveQuery({
    key: ["hidden", filter],
    dependsOn: CARD_KINDS,
    read: (sql) => readHiddenCount(sql, filter),
  }) ?? 0;

export const useCollectionGroups = (): CollectionGroup[] | undefined =>
  useLiveQuery({ key: ["shelves"], dependsOn: CARD_KINDS, read: readCollectionGroups, keptAs: "groups" });

export const useActiveAssetCount = (): number | undefined =>
  useLiveQuery({ key: ["activeCount"], dependsOn: [assetKind], read: readActiveCount });
