// Words for jobs, their schedules and their urgency.
import { plural, t } from "@lingui/core/macro";
import type { MeterUnit } from "@restoration/core/assets/asset";
import { daysBetween, type Day } from "@restoration/core/dates/day";
import type { Renewal } from "@restoration/core/logbook/entry";
import { spokenInterval, type SpokenInterval } from "@restoration/core/maintenance/interval";
import { isPaused, statusOf, type Job, type Status } from "@restoration/core/maintenance/job";
import type { Schedule } from "@restoration/core/maintenance/schedule";
import { dotted, formatMeter, formatMonthDay, formatNearDay } from "./format";

export const renewalTitle = (renewal: Renewal): string =>
  ({
    insurance: t`Insurance renewal`,
    registration: t`Registration renewal`,
    certificate: t`Certificate renewal`,
  })[renewal];

export const jobTitle = (job: Pick<Job, "title" | "renewal">): string =>
  job.renewal && !job.title ? renewalTitle(job.renewal) : job.title;

export const statusLabel = (status: Status): string =>
  ({ overdue: t`Overdue`, due: t`Due`, upcoming: t`Upcoming` })[status];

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

export function scheduleWords(schedule: Schedule, unit: MeterUnit | null): string {
  const calendar = calendarWords(schedule);
  if (!schedule.meter) return calendar;
  const distance = formatMeter(schedule.meter, unit);
  return t`${calendar} or ${distance}`;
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

/** How pressing a job is, by whichever of date and meter is the more urgent. */
function urgencyWords(job: Job, today: Day): string {
  if (job.meter?.isDue && !isPaused(job, today) && job.due >= today) {
    const reading = formatMeter(job.meter.dueAt, job.meter.unit);
    return statusOf(job, today) === "overdue" ? t`overdue, past ${reading}` : t`due at ${reading}`;
  }
  return distanceWords(job.due, today);
}

/** The urgency alone, where there is no room to say where the date came from. */
export function briefDueWords(job: Job, today: Day): string {
  const urgency = urgencyWords(job, today);
  return job.dateReason === "estimated" ? t`${urgency}, estimated` : urgency;
}

export function dueWords(job: Job, today: Day): string {
  if (job.closed) return job.renewal ? t`Not renewing` : t`Done`;
  const date = formatNearDay(job.due, today);
  if (isPaused(job, today)) return t`Laid up · due ${date}`;
  const reading = job.meter && !job.meter.isDue && formatMeter(job.meter.dueAt, job.meter.unit);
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
    job.schedule && scheduleWords(job.schedule, job.meter?.unit ?? null),
    dateReasonWords(job) || (last && (job.lastDone === today ? t`done today` : t`last ${last}`)),
  );
}
