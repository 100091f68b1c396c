// A job is an activity or an expiry with its dates worked out. Nothing here is stored, so phones cannot disagree.
import type { Asset } from "../assets/asset";
import type { AssetDetails } from "../assets/assetDetails";
import { addDays, laterOf, type Day, type LooseDay } from "../dates/day";
import type { Entry, Renewal } from "../logbook/entry";
import { meterCountedBy, type Meter } from "../meters/meter";
import { canConvert } from "../meters/units";
import type { StoredRecord } from "../records/record";
import { compareText } from "../text/fold";
import type { ActivityFields, SetDue } from "./activity";
import { openDefectOf } from "./defect";
import { dueDateOf } from "./dueDate";
import { expiriesOf, isNotRenewing, isSameExpiry, type Expiry } from "./expiry";
import { datesByCalendarAndMeter, datesByMeterAlone, NEVER } from "./meterDates";
import { countStartOf, meterDueOf, type MeterDue } from "./meterDue";
import { leadOf, postponedNoticeFrom } from "./notice";
import { policyKeyOf } from "./policy";
import { DAYS_IN_YEAR, intervalDays, scheduleIn, type Schedule } from "./schedule";

export interface Job {
  id: string;
  assetId: string;
  /** Empty for insurance and registration, which the app names. */
  title: string;
  renewal?: Renewal;
  certificateId?: string;
  /** For insurance. Assets with the same `key` are on one policy. */
  policy?: { key: string; insurer: string };
  /** With any meter interval in the unit of its meter. */
  schedule?: Schedule;
  critical: boolean;
  /** An expiry, or a critical job that comes round at most once a year. */
  isDeadline: boolean;
  /** By meter alone, it is the day on which a reading made it due, is likely to, or is next asked for. */
  due: Day;
  /** `due` comes from the rate at which its meter has been rising. */
  isDueEstimated?: true;
  /** The first day on which it counts as due, and as overdue, by date or by meter. */
  remindFrom: Day;
  overdueFrom: Day;
  lastDone?: LooseDay;
  /** Why the date is not simply the schedule's. */
  dateReason?: SetDue["reason"];
  /** `isDue` once the reading is in the last tenth of the interval, or past it. */
  meter?: Pick<MeterDue, "dueAt" | "left" | "isApproximate"> & { isDue: boolean };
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
/** By meter alone, and no reading has made it due yet. Its dates ask for a reading, and not for the work. */
export const awaitsReading = ({ schedule, meter }: Pick<Job, "schedule" | "meter">): boolean =>
  schedule?.kind === "meter" && !meter?.isDue;
export const isLaidUp = ({ laidUpUntil }: Pick<Asset, "laidUpUntil">, today: Day): boolean =>
  !!laidUpUntil && today < laidUpUntil;

export const completionsOf = (
  job: Pick<Job, "id" | "renewal" | "certificateId">,
  entries: Entry[],
): Entry[] =>
  entries.filter((entry) => (job.renewal ? isSameExpiry(job, entry) : entry.activityIds.includes(job.id)));

type ActivityWithId = ActivityFields & { id: string; record?: StoredRecord };

const isAtMostYearly = (schedule: Schedule): boolean =>
  schedule.kind !== "meter" && (intervalDays(schedule) ?? Infinity) >= DAYS_IN_YEAR;

function withMeter(job: Job, activity: ActivityWithId, completions: Entry[], meters: Meter[]): Job {
  const meter = meterCountedBy(activity.schedule, meters);
  const schedule = scheduleIn(meter?.unit, activity.schedule);
  const interval = schedule.meter;
  if (!interval) return job;
  const readings = meter && canConvert(schedule.meterUnit, meter.unit) ? meter.readings : [];
  const start = countStartOf(activity, !!job.dateReason, completions);
  const meterDue = meterDueOf(interval, start, readings);
  const postponed = job.dateReason === "postponed" ? activity.setDue : undefined;
  const dates =
    schedule.kind === "meter"
      ? datesByMeterAlone({ interval, startedOn: start.day, readings }, meterDue, postponed)
      : datesByCalendarAndMeter(job, meterDue, postponed);
  if (!meterDue) return { ...job, ...dates, schedule };
  const { dueAt, left, isApproximate, nearedOn } = meterDue;
  return { ...job, ...dates, schedule, meter: { dueAt, left, isApproximate, isDue: !!nearedOn } };
}

export function jobOf({ asset, entries, meters }: AssetDetails, activity: ActivityWithId): Job {
  const completions = completionsOf(activity, entries);
  const { due, isSet, closed } = dueDateOf(activity, completions);
  const last = completions.at(-1);
  const dateReason = isSet ? activity.setDue.reason : undefined;
  const noticeFrom = addDays(due, -leadOf(activity));
  const byCalendar: Job = {
    id: activity.id,
    assetId: asset.id,
    title: activity.title,
    schedule: activity.schedule,
    critical: activity.critical,
    isDeadline: isDeadlineRoutine(activity),
    due,
    remindFrom:
      dateReason === "postponed" ? postponedNoticeFrom(noticeFrom, due, activity.setDue.on) : noticeFrom,
    overdueFrom: addDays(due, 1),
    lastDone: last?.date ?? undefined,
    dateReason,
    closed: closed || undefined,
  };

  const job = withMeter(byCalendar, activity, completions, meters);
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

export const isDeadlineRoutine = ({
  critical,
  schedule,
}: Pick<ActivityFields, "critical" | "schedule">): boolean => critical && isAtMostYearly(schedule);

/** Lists go by the day on which a job is overdue. One that only a reading can make overdue goes by its likely day. */
export const sortDayOf = ({ due, overdueFrom }: Job): Day =>
  overdueFrom === NEVER ? addDays(due, 1) : overdueFrom;

/** The entries that complete each job or note its defect, so that no job looks through the whole logbook. */
function entriesByJob(entries: Entry[]): Map<string, Entry[]> {
  const byJob = new Map<string, Entry[]>();
  const note = (jobId: string, entry: Entry): void => {
    const noted = byJob.get(jobId);
    if (!noted) byJob.set(jobId, [entry]);
    else if (noted[noted.length - 1] !== entry) noted.push(entry);
  };
  for (const entry of entries) {
    for (const id of entry.activityIds) note(id, entry);
    if (entry.defectActivityId) note(entry.defectActivityId, entry);
  }
  return byJob;
}

/** Soonest first. */
export function jobsOf(details: AssetDetails): Job[] {
  const byJob = entriesByJob(details.entries);
  const entriesOf = ({ id }: { id: string }): Entry[] => byJob.get(id) ?? [];
  return [
    ...details.activities.map((activity) => jobOf({ ...details, entries: entriesOf(activity) }, activity)),
    ...expiriesOf(details).flatMap((expiry) => renewalJob(expiry) ?? []),
  ]
    .map((job) => ({ ...job, defect: openDefectOf(job.id, entriesOf(job)) }))
    .sort(
      (a, b) =>
        compareText(sortDayOf(a), sortDayOf(b)) ||
        Number(b.critical) - Number(a.critical) ||
        compareText(a.title, b.title),
    );
}

/** The jobs that can fall due. An archived asset has none. */
export const openJobsOf = (details: AssetDetails): Job[] =>
  details.asset.archived ? [] : jobsOf(details).filter((job) => !job.closed);
