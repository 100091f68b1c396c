import { assetKind } from "@restoration/core/assets/asset";
import { certificateKind } from "@restoration/core/assets/certificate";
import { entryKind } from "@restoration/core/logbook/entry";
import { activityKind } from "@restoration/core/maintenance/activity";
import {
  readDueJobs,
  readDueCount,
  readEstimatedDeadlines,
  type DueJob,
  type EstimatedDeadlines,
} from "../../data/queries/due";
import { useToday } from "../useToday";
import { useLiveQuery } from "./liveQuery";

const dependsOn = [assetKind, certificateKind, activityKind, entryKind];

export function useDueJobs(criticalOnly: boolean, limit: number): DueJob[] | undefined {
  const today = useToday();
  return useLiveQuery({
    key: ["due", today, criticalOnly, limit],
    dependsOn,
    read: (sql) => readDueJobs(sql, today, criticalOnly, limit),
  });
}

export function useDueCount(): number {
  const today = useToday();
  return useLiveQuery({ key: ["dueCount", today], dependsOn, read: (sql) => readDueCount(sql, today) }) ?? 0;
}

export const useEstimatedDeadlines = (): EstimatedDeadlines[] =>
  useLiveQuery({ key: ["estimatedDeadlines"], dependsOn, read: readEstimatedDeadlines }) ?? [];
