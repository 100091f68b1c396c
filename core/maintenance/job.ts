// A job is an activity or an expiry with its dates worked out. Nothing here is stored, so phones cannot disagree.
import type { Asset, MeterUnit } from "../assets/asset";
import type { AssetDetails } from "../assets/assetDetails";
import { addDays, earlierOf, laterOf, type Day, type LooseDay } from "../dates/day";
import type { Entry, Renewal } from "../logbook/entry";
import { readingsOf, type Reading } from "../logbook/timeline";
import { compareText } from "../text/fold";
import type { ActivityFields, SetDue } from "./activity";
import { openDefectOf } from "./defect";
import { dueDateOf } from "./dueDate";
import { expiriesOf, isNotRenewing, isSameExpiry, type Expiry } from "./expiry";
import { meterDueOf } from "./meter";
import { leadOf, postponedNoticeFrom } from "./notice";
import { policyKeyOf } from "./policy";
import { DAYS_IN_YEAR, intervalDays, type Schedule } from "./schedule";

export interface Job {
  id: string;
  assetId: string;
  /** Empty for insurance and registration, which the app names. */
  title: string;
  renewal?: Renewal;
  certificateId?: string;
  /** For insurance. Assets with the same `key` are on one policy. */
  policy?: { key: string; insurer: string };
  schedule?: Schedule;
  critical: boolean;
  /** An expiry, or a critical job that comes round at most once a year. */
  isDeadline: boolean;
  due: Day;
  /** The first day on which it counts as due, and as overdue, by date or by meter. */
  remindFrom: Day;
  overdueFrom: Day;
  lastDone?: LooseDay;
  /** Why the date is not simply the schedule's. */
  dateReason?: SetDue["reason"];
  /** `isDue` once the reading is in the last tenth of the interval, or past it. */
  meter?: { from: number; dueAt: number; unit: MeterUnit; isDue: boolean };
  pausedUntil?: Day;
  /** What went wrong when it was last tried. */
  defect?: string;
  closed?: true;
}

export const STATUSES = ["overdue", "due", "upcoming"] as const;
export type Status = (typeof STATUSES)[number];

export const statusOf = (job: Pick<Job, "remindFrom" | "overdueFrom">, today: Day): Status =>
  today >= job.overdueFrom ? "overdue" : today >= job.remindFrom ? "due" : "upcoming";

export const isPaused = (job: Job, today: Day): boolean => !!job.pausedUntil && today < job.pausedUntil;
export const isLaidUp = ({ laidUpUntil }: Pick<Asset, "laidUpUntil">, today: Day): boolean =>
  !!laidUpUntil && today < laidUpUntil;

export const completionsOf = (
  job: Pick<Job, "id" | "renewal" | "certificateId">,
  entries: Entry[],
): Entry[] =>
  entries.filter((entry) => (job.renewal ? isSameExpiry(job, entry) : entry.activityIds.includes(job.id)));

type ActivityWithId = ActivityFields & { id: string };

function activityJob(asset: Asset, activity: ActivityWithId, completions: Entry[], readings: Reading[]): Job {
  const { due, isSet, closed } = dueDateOf(activity, completions);
  const last = completions.at(-1);
  const dateReason = isSet ? activity.setDue.reason : undefined;
  const noticeFrom = addDays(due, -leadOf(activity));
  const job: Job = {
    id: activity.id,
    assetId: asset.id,
    title: activity.title,
    schedule: activity.schedule,
    critical: activity.critical,
    isDeadline: activity.critical && (intervalDays(activity.schedule) ?? Infinity) >= DAYS_IN_YEAR,
    due,
    remindFrom:
      dateReason === "postponed" ? postponedNoticeFrom(noticeFrom, due, activity.setDue.on) : noticeFrom,
    overdueFrom: addDays(due, 1),
    lastDone: last?.date ?? undefined,
    dateReason,
    closed: closed || undefined,
  };

  const meter = asset.meterUnit && meterDueOf(activity, isSet, last, readings);
  if (asset.meterUnit && meter) {
    job.meter = { from: meter.from, dueAt: meter.dueAt, unit: asset.meterUnit, isDue: !!meter.nearedOn };
    job.remindFrom = earlierOf(job.remindFrom, meter.nearedOn ?? job.remindFrom);
    job.overdueFrom = earlierOf(job.overdueFrom, meter.passedOn ?? job.overdueFrom);
  }
  const until = activity.pausesInLayUp && asset.laidUpUntil;
  if (!until) return job;
  return {
    ...job,
    pausedUntil: until,
    due: laterOf(job.due, until),
    remindFrom: laterOf(job.remindFrom, until),
    overdueFrom: laterOf(job.overdueFrom, addDays(until, 1)),
  };
}

export const jobOf = ({ asset, entries }: AssetDetails, activity: ActivityWithId): Job =>
  activityJob(asset, activity, completionsOf(activity, entries), readingsOf(entries));

/** The job as it would be without a lay-up, which is what an owner edits. */
export const unpausedJobOf = (details: AssetDetails, activity: ActivityWithId): Job =>
  jobOf({ ...details, asset: { ...details.asset, laidUpUntil: null } }, activity);

/** The expiry's field is the one source of the date; the job exists while the field is set. */
export function renewalJob(expiry: Expiry): Job | null {
  const { asset, renewal, certificateId, date: due } = expiry;
  if (!due) return null;
  return {
    id: certificateId ?? `${asset.id}:${renewal}`,
    assetId: asset.id,
    title: expiry.name,
    renewal,
    certificateId,
    policy: renewal === "insurance" ? { key: policyKeyOf(asset), insurer: asset.insurer } : undefined,
    critical: true,
    isDeadline: true,
    due,
    remindFrom: addDays(due, -expiry.lead),
    overdueFrom: addDays(due, 1),
    closed: isNotRenewing(expiry) || undefined,
  };
}

/** Soonest first. */
export function jobsOf(details: AssetDetails): Job[] {
  const { asset, activities, entries } = details;
  const readings = readingsOf(entries);
  return [
    ...activities.map((activity) => activityJob(asset, activity, completionsOf(activity, entries), readings)),
    ...expiriesOf(details).flatMap((expiry) => renewalJob(expiry) ?? []),
  ]
    .map((job) => ({ ...job, defect: openDefectOf(job.id, entries) }))
    .sort(
      (a, b) =>
        compareText(a.overdueFrom, b.overdueFrom) ||
        Number(b.critical) - Number(a.critical) ||
        compareText(a.title, b.title),
    );
}

/** The jobs that can fall due. An archived asset has none. */
export const openJobsOf = (details: AssetDetails): Job[] =>
  details.asset.archived ? [] : jobsOf(details).filter((job) => !job.closed);
