// Words for jobs, their schedules and their urgency.
import { plural, t } from "@lingui/core/macro";
import { daysBetween, type Day } from "@restoration/core/dates/day";
import type { Renewal } from "@restoration/core/logbook/entry";
import { spokenInterval, type SpokenInterval } from "@restoration/core/maintenance/interval";
import { isPaused, statusOf, type Job } from "@restoration/core/maintenance/job";
import type { Schedule } from "@restoration/core/maintenance/schedule";
import {
  dotted,
  formatMeter,
  formatMonthDay,
  formatNearDay,
  formatNearMonth,
  formatQuantity,
} from "./format";

export const renewalTitle = (renewal: Renewal): string =>
  ({
    insurance: t`Insurance renewal`,
    registration: t`Registration renewal`,
    certificate: t`Certificate renewal`,
  })[renewal];

export const jobTitle = (job: Pick<Job, "title" | "renewal">): string =>
  job.renewal && !job.title ? renewalTitle(job.renewal) : job.title;

function intervalWords({ kind, every }: SpokenInterval): string {
  switch (kind) {
    case "days":
      return plural(every, { 1: "Daily", other: "Every # days" });
    case "weeks":
      return plural(every, { 1: "Weekly", other: "Every # weeks" });
    case "months":
      return plural(every, { 1: "Monthly", other: "Every # months" });
    case "years":
      return plural(every, { 1: "Yearly", other: "Every # years" });
    case "monthEnd":
      return plural(every, { 1: "At each month's end", other: "Every # months, to the month's end" });
  }
}

function calendarWords(schedule: Schedule): string {
  switch (schedule.kind) {
    case "days":
    case "months":
    case "monthEnd":
      return intervalWords(spokenInterval(schedule));
    case "yearly": {
      const date = formatMonthDay(schedule.on);
      return t`Every year on ${date}`;
    }
    case "once":
      return t`One-off`;
    default:
      return t`Update the app to see how it repeats`;
  }
}

export function scheduleWords(schedule: Schedule): string {
  if (!schedule.meter) return calendarWords(schedule);
  const interval = formatQuantity(schedule.meter, schedule.meterUnit);
  if (schedule.kind === "meter") return t`Every ${interval}`;
  const calendar = calendarWords(schedule);
  return t`${calendar} or ${interval}`;
}

const DAYS_IN_MONTH = 30.44;

/** "3 days overdue", "today", "in 10 days", "in 2 months". */
export function distanceWords(due: Day, today: Day): string {
  const days = daysBetween(today, due);
  const months = Math.round(Math.abs(days) / DAYS_IN_MONTH);
  if (days < -60) return plural(months, { one: "# month overdue", other: "# months overdue" });
  if (days < 0) return plural(-days, { one: "# day overdue", other: "# days overdue" });
  if (days === 0) return t`today`;
  if (days <= 60) return plural(days, { one: "tomorrow", other: "in # days" });
  return plural(months, { one: "in # month", other: "in # months" });
}

/** "84,200 mi", or "about 84,200 mi". Empty until its meter has been read. */
export function dueAtWords({ meter, schedule }: Job): string {
  if (!meter) return "";
  const total = formatMeter(meter.dueAt, schedule?.meterUnit);
  return meter.isApproximate ? t`about ${total}` : total;
}

/** "in 4.6 h", "100 mi overdue". */
function meterLeftWords({ meter, schedule }: Job): string {
  if (!meter) return t`not read yet`;
  if (meter.left === 0) return t`due now`;
  const amount = formatMeter(Math.abs(meter.left), schedule?.meterUnit);
  return meter.left < 0 ? t`${amount} overdue` : t`in ${amount}`;
}

/** By meter alone, a date only says when to take a reading. */
function meterAloneWords(job: Job, today: Day): string {
  const month = formatNearMonth(job.due, today);
  if (today < job.remindFrom) return job.isDueEstimated ? t`about ${month}` : meterLeftWords(job);
  return job.isDueEstimated ? t`about ${month}: read the meter` : t`read the meter`;
}

/** How pressing a job is, by whichever of date and meter is the more urgent. */
function urgencyWords(job: Job, today: Day): string {
  const isByMeterAlone = job.schedule?.kind === "meter";
  const isResting = isPaused(job, today) || (job.dateReason === "postponed" && today < job.remindFrom);
  if (isResting || (!isByMeterAlone && job.due < today)) return distanceWords(job.due, today);
  if (job.meter?.isDue) return meterLeftWords(job);
  return isByMeterAlone ? meterAloneWords(job, today) : distanceWords(job.due, today);
}

/** The urgency alone, where there is no room to say where the date came from. */
export function briefDueWords(job: Job, today: Day): string {
  const urgency = urgencyWords(job, today);
  return job.dateReason === "estimated" ? t`${urgency}, estimated` : urgency;
}

export function dueWords(job: Job, today: Day): string {
  if (job.closed) return job.renewal ? t`Not renewing` : t`Done`;
  if (isPaused(job, today)) {
    const date = formatNearDay(job.meter?.isDue ? job.remindFrom : job.due, today);
    return t`Laid up · due ${date}`;
  }
  const date = formatNearDay(job.due, today);
  const reading = dueAtWords(job);
  if (job.schedule?.kind === "meter")
    return dotted(reading ? t`At ${reading}` : t`By the meter`, urgencyWords(job, today));
  return dotted(reading ? t`${date} or ${reading}` : date, urgencyWords(job, today));
}

/** Empty for a date that needs no explaining. */
export const dateReasonWords = ({ dateReason = "chosen" }: Job): string =>
  ({ estimated: t`estimated`, postponed: t`postponed`, skipped: t`skipped`, proposed: "", chosen: "" })[
    dateReason
  ];

/** The schedule, and where its date came from. */
export function routineWords(job: Job, today: Day): string {
  const last = job.lastDone && formatNearDay(job.lastDone, today);
  return dotted(
    job.schedule && scheduleWords(job.schedule),
    dateReasonWords(job) || (last && (job.lastDone === today ? t`done today` : t`last ${last}`)),
  );
}

const inLowerCase = (words: string): string => words.charAt(0).toLowerCase() + words.slice(1);

/** What follows a job's date in its row: "estimated · monthly". */
export const repeatWords = (job: Job, today: Day): string =>
  dotted(
    dateReasonWords(job) || (job.lastDone === today && !job.closed && t`done today`),
    job.schedule && inLowerCase(scheduleWords(job.schedule)),
  );

/** Work that is still ahead needs only its date, which leaves its row room for how it repeats. */
export function rowDueWords(job: Job, today: Day): string {
  const isPlain =
    !job.closed && !job.renewal && !job.meter && job.schedule?.kind !== "meter" && !isPaused(job, today);
  return isPlain && statusOf(job, today) === "upcoming"
    ? formatNearDay(job.due, today)
    : dueWords(job, today);
}
