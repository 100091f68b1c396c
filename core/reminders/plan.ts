// Which notifications a phone should hold: a pure function of the jobs, the time and what it has notified already.
import { addDays, addMonths, earlierOf, laterOf, localInstant, type Day } from "../dates/day";
import { NEVER } from "../maintenance/meterDates";
import { chooseDays, NOTIFICATION_LIMIT, type WantedDays } from "./chooseDays";
import {
  historyKeyOf,
  progressAt,
  type NotificationHistory,
  type Progress,
  type ScheduledDay,
} from "./history";
import { DAYS_IN_WEEK, hasPriority, mondayFrom, reminderDaysFrom, type Remindable } from "./reminderDays";

const MONTHS_WITH_PRIORITY = 13;

export interface PlannedDay<J> {
  day: Day;
  fireAt: number;
  jobs: J[];
  /** Some reminders run out after this one, unless the app is opened. */
  asksToOpen: boolean;
}

export interface Coverage {
  /** Every reminder through this day is scheduled. Null if none is owed. */
  until: Day | null;
  hasMore: boolean;
}

export interface ReminderPlan<J> {
  days: PlannedDay<J>[];
  deadlines: Coverage;
  chores: Coverage;
  history: NotificationHistory;
}

/** A job with the reminders that it is still owed. */
interface Owed<J> {
  job: J;
  key: string;
  notifiedThrough: Day;
  days: Day[];
}

interface JobsByDay<J> {
  priority: Map<Day, J[]>;
  others: Map<Day, J[]>;
}

function listOwed<J extends Remindable>(jobs: J[], progress: Progress): Owed<J>[] {
  const reminderDaysOf = reminderDaysFrom(progress.firstOpen);
  return jobs.map((job) => {
    const key = historyKeyOf(job);
    const notifiedThrough = progress.notifiedThrough(job, key);
    return { job, key, notifiedThrough, days: reminderDaysOf(job, notifiedThrough) };
  });
}

function gatherByDay<J extends Remindable>(owed: Owed<J>[], priorityUntil: Day): JobsByDay<J> {
  const priority = new Map<Day, J[]>();
  const others = new Map<Day, J[]>();
  owed.forEach(({ job, days }) =>
    days.forEach((day) => {
      const byDay = hasPriority(job) && day <= priorityUntil ? priority : others;
      if (!byDay.get(day)?.push(job)) byDay.set(day, [job]);
    }),
  );
  return { priority, others };
}

/** A plan cannot know that a job will be dealt with, so these begin once the first critical job is overdue. */
function weeklyDays(critical: Remindable[], firstOpen: Day): Day[] {
  if (!critical.length) return [];
  const firstOverdue = critical.map((job) => job.overdueFrom).reduce(earlierOf);
  const first = mondayFrom(laterOf(firstOverdue, firstOpen));
  // One more than can fit, since they never end.
  return Array.from({ length: NOTIFICATION_LIMIT + 1 }, (_, week) => addDays(first, week * DAYS_IN_WEEK));
}

function wantedDays({ priority, others }: JobsByDay<Remindable>, weekly: Day[]): WantedDays {
  const days = [...priority.keys()].sort();
  const postponed = days.filter((day) => priority.get(day)?.some((job) => job.dateReason === "postponed"));
  return { priority: days, postponed, others: [...others.keys()].sort(), weekly };
}

/** The last chosen day before the first wanted one that found no room. Undefined if all did. */
function lastBeforeGap(chosen: Day[], wanted: Day[]): Day | undefined {
  const firstLeftOut = wanted.find((day) => !chosen.includes(day));
  return firstLeftOut && chosen.filter((day) => day < firstLeftOut).at(-1);
}

/** A day also gives the reminders with priority that fall before the next one. */
function scheduleDays(
  chosen: Day[],
  hour: number,
  priorityUntil: Day,
  othersEnd?: Day,
): Required<ScheduledDay>[] {
  return chosen.map((day, index) => {
    const next = chosen[index + 1];
    const sharedThrough = next ? earlierOf(addDays(next, -1), priorityUntil) : priorityUntil;
    return {
      day,
      fireAt: localInstant(day, hour),
      priorityThrough: laterOf(day, sharedThrough),
      othersThrough: earlierOf(day, othersEnd ?? day),
    };
  });
}

function jobsOn<J>(
  { day, priorityThrough, othersThrough }: Required<ScheduledDay>,
  byDay: JobsByDay<J>,
): J[] {
  const lists: J[][] = [];
  byDay.priority.forEach((jobs, ownDay) => {
    if (ownDay >= day && ownDay <= priorityThrough) lists.push(jobs);
  });
  if (day <= othersThrough) lists.push(byDay.others.get(day) ?? []);
  return lists.flat();
}

function coverageOf(owed: Owed<Remindable>[], end?: Day): Coverage {
  const last = owed.reduce((latest, { days }) => laterOf(latest, days.at(-1) ?? ""), "");
  return end && last > end ? { until: end, hasMore: true } : { until: last || null, hasMore: false };
}

/** Jobs whose reminders all lie beyond the plan are left out, to keep the history small. */
function rememberJobs(owed: Owed<Remindable>[], othersEnd?: Day): NotificationHistory["notified"] {
  const notified: NotificationHistory["notified"] = {};
  owed.forEach(({ job, key, notifiedThrough }) => {
    const isInReach = !othersEnd || job.remindFrom <= othersEnd || hasPriority(job);
    if (isInReach || notifiedThrough) notified[key] = notifiedThrough;
  });
  return notified;
}

export function planReminders<J extends Remindable>(
  jobs: J[],
  history: NotificationHistory,
  hour: number,
  now: number,
): ReminderPlan<J> {
  const progress = progressAt(history, hour, now);
  const { firstOpen, firedThrough } = progress;
  const priorityUntil = addMonths(firstOpen, MONTHS_WITH_PRIORITY);
  const owed = listOwed(jobs, progress);
  const byDay = gatherByDay(owed, priorityUntil);
  const critical = jobs.filter((job) => job.critical && job.overdueFrom !== NEVER);

  const wanted = wantedDays(byDay, weeklyDays(critical, firstOpen));
  const chosen = chooseDays(wanted, firstOpen);
  const weeklyEnd = lastBeforeGap(chosen, wanted.weekly);
  const othersEnd = lastBeforeGap(chosen, wanted.others);
  const scheduled = scheduleDays(chosen, hour, priorityUntil, othersEnd);

  const deadlines = coverageOf(
    owed.filter(({ job }) => job.isDeadline),
    othersEnd && laterOf(othersEnd, priorityUntil),
  );
  const chores = coverageOf(
    owed.filter(({ job }) => !job.isDeadline),
    othersEnd,
  );
  const days = scheduled.map((each): PlannedDay<J> => {
    const { day, fireAt, othersThrough } = each;
    const isWeekly = day <= othersThrough && wanted.weekly.includes(day);
    const overdue = isWeekly ? critical.filter((job) => job.overdueFrom <= day) : [];
    const asksToOpen = day === (othersEnd ?? weeklyEnd) || (deadlines.hasMore && day === chosen.at(-1));
    return { day, fireAt, jobs: [...new Set(jobsOn(each, byDay).concat(overdue))], asksToOpen };
  });
  return {
    days,
    deadlines,
    chores,
    history: { scheduled, firedThrough, notified: rememberJobs(owed, othersEnd) },
  };
}
