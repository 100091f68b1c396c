import { assetKind } from "@restoration/core/assets/asset";
import { certificateKind } from "@restoration/core/assets/certificate";
import { attachmentKind } from "@restoration/core/attachments/attachment";
import { entryKind } from "@restoration/core/logbook/entry";
import { activityKind } from "@restoration/core/maintenance/activity";
import type { Job } from "@restoration/core/maintenance/job";
import { meterKind } from "@restoration/core/meters/meter";
import {
  readDueList,
  readLikeDeadlines,
  readDueCount,
  readEstimatedDeadlines,
  type DueJob,
  type DueList,
  type LikeJobs,
  type EstimatedDeadlines,
} from "../../data/queries/due";
import {
  readAssetsWithChoresDue,
  readSelectableAssets,
  type AssetChores,
  type AssetsByPlace,
} from "../../data/queries/dueChores";
import { EVERY_ROW, type DueFilter } from "../../data/queries/dueFilter";
import { useToday } from "../useToday";
import { useWorkspace } from "../useWorkspace";
import { useLiveQuery } from "./liveQuery";

export { NO_FILTER } from "../../data/queries/dueFilter";

const dependsOn = [assetKind, certificateKind, meterKind, activityKind, entryKind];

// Rows show cover photos too.
const withCovers = [...dependsOn, attachmentKind];

export function useDueList(filter: DueFilter, limit: number): DueList | undefined {
  const today = useToday();
  return useLiveQuery({
    key: ["due", filter, today, limit],
    dependsOn: withCovers,
    read: (sql) => readDueList(sql, filter, today, limit),
  });
}

export function useSelectableAssets(filter: DueFilter, limit: number): AssetsByPlace | undefined {
  const today = useToday();
  return useLiveQuery({
    key: ["selectableAssets", filter, today, limit],
    dependsOn: withCovers,
    read: (sql) => readSelectableAssets(sql, filter, today, limit),
  });
}

export function useLikeDeadlines(row: LikeJobs, filter: DueFilter): DueJob[] | undefined {
  const today = useToday();
  return useLiveQuery({
    key: ["likeDeadlines", row.id, filter, today],
    dependsOn,
    read: (sql) => readLikeDeadlines(sql, row, filter, today),
  });
}

interface DueReaders {
  dueChores: (filter: DueFilter) => Promise<Job[]>;
  selectableAssets: (filter: DueFilter) => Promise<AssetChores[]>;
  likeDeadlines: (row: LikeJobs, filter: DueFilter) => Promise<DueJob[]>;
}

/** For a tap that acts on all that meets a filter, which may be more than the list has read. */
export function useDueReaders(): DueReaders {
  const { db } = useWorkspace();
  const today = useToday();
  const readAll = async (read: typeof readSelectableAssets, filter: DueFilter): Promise<AssetChores[]> =>
    (await db.use((sql) => read(sql, filter, today, EVERY_ROW))).assets;
  return {
    dueChores: async (filter) =>
      (await readAll(readAssetsWithChoresDue, filter)).flatMap(({ chores }) => chores),
    selectableAssets: (filter) => readAll(readSelectableAssets, filter),
    likeDeadlines: (row, filter) => db.use((sql) => readLikeDeadlines(sql, row, filter, today)),
  };
}

export function useDueCount(): number {
  const today = useToday();
  return useLiveQuery({ key: ["dueCount", today], dependsOn, read: (sql) => readDueCount(sql, today) }) ?? 0;
}

export const useEstimatedDeadlines = (): EstimatedDeadlines[] =>
  useLiveQuery({ key: ["estimatedDeadlines"], dependsOn, read: readEstimatedDeadlines }) ?? [];
