// Turns the planned days into notifications. Only one job of each line is read whole.
import { awaitsReading } from "@restoration/core/maintenance/job";
import { namedJobs } from "@restoration/core/reminders/namedJobs";
import type { PlannedDay } from "@restoration/core/reminders/plan";
import type { SqlDriver } from "../../services/database/sqlDriver";
import type { PlannedNotification } from "../../services/reminders/reminderScheduler";
import type { NotificationFacts, NotificationLine } from "../../utils/notificationWords";
import { readAssetTypes, readJobsById, type JobOutline } from "./queries";

export const ID_PREFIX = "day-";

export type WordNotification = (facts: NotificationFacts) => { title: string; body: string };

const idsOf = (jobs: JobOutline[]): string[] => jobs.map(({ id }) => id);

/** A line says "estimated" only if all of its dates are, so that a real date is never played down. */
const idToWord = (alike: JobOutline[]): string =>
  (alike.find((job) => job.dateReason !== "estimated") ?? alike[0])?.id ?? "";

export async function readNotifications(
  sql: SqlDriver,
  planned: PlannedDay<JobOutline>[],
  word: WordNotification,
): Promise<PlannedNotification[]> {
  const days = planned.map((each) => ({ ...each, named: namedJobs(each.jobs, each.day) }));
  const wholeJobs = await readJobsById(
    sql,
    days.flatMap(({ named }) => named.map(idToWord)),
  );
  const assetTypes = await readAssetTypes(sql);

  const lineOf = (alike: JobOutline[]): NotificationLine[] => {
    const job = wholeJobs.get(idToWord(alike));
    if (!job) return [];
    const assetIds = [...new Set(alike.map(({ assetId }) => assetId))];
    const type = assetTypes.get(job.assetId);
    const isOneType = assetIds.every((id) => assetTypes.get(id) === type);
    return [
      { job, jobIds: idsOf(alike), assetCount: assetIds.length, assetType: (isOneType && type) || "other" },
    ];
  };

  return days.map(({ day, fireAt, jobs, named, asksToOpen }) => {
    const lines = named.flatMap(lineOf);
    const only = jobs.length === 1 ? lines[0]?.job : undefined;
    return {
      id: ID_PREFIX + day,
      fireAt,
      ...word({ day, jobIds: idsOf(jobs), lines, asksToOpen }),
      job: only
        ? {
            id: only.id,
            assetId: only.assetId,
            due: only.due,
            canMarkDone: !only.renewal && !awaitsReading(only),
          }
        : null,
    };
  });
}
