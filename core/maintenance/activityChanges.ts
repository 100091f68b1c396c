// What an owner can do to an activity. Each function returns the ops of one change.
import type { AssetFile } from "../assets/assetFile";
import { laterOf, type Day } from "../dates/day";
import type { NewEntry } from "../logbook/entry";
import { addEntry } from "../logbook/entryChanges";
import { currentReading, readingsOf } from "../logbook/timeline";
import { create, edit, inAsset, isSameValue, type Op, type RuleContext } from "../records/ops";
import { activityKind, routineOf, type Activity, type Routine, type SetDue } from "./activity";
import { activityJob, completionsOf, type Job } from "./job";
import { turnAfter } from "./schedule";

/** The job as it would be without a lay-up, which is what an owner edits. */
export const unpausedJob = (file: AssetFile, activity: Activity): Job =>
  activityJob(
    { ...file.asset, laidUpUntil: null },
    activity,
    completionsOf(activity, file.entries),
    readingsOf(file.entries),
  );

export const seedActivities = (context: RuleContext, assetId: string, routines: Routine[]): Op[] =>
  routines.map((routine) => {
    const date = turnAfter(routine.schedule, context.today) ?? context.today;
    const setDue: SetDue = { date, reason: "estimated", on: context.today };
    return create(activityKind, context.newId(), inAsset(assetId), { ...routineOf(routine), setDue });
  });

export function addActivity(context: RuleContext, file: AssetFile, routine: Routine, due: Day): Op[] {
  const meterFrom = currentReading(file.entries) ?? undefined;
  const setDue: SetDue = { date: due, reason: "chosen", on: context.today, meterFrom };
  return [create(activityKind, context.newId(), inAsset(file.asset.id), { ...routine, setDue })];
}

function setDueOf(context: RuleContext, job: Job, date: Day, reason: SetDue["reason"]): SetDue {
  return { date, reason, on: context.today, after: job.lastDone, meterFrom: job.meter?.from };
}

/** `due` is stored only if the schedule alone would not give it. */
export function editActivity(
  context: RuleContext,
  file: AssetFile,
  activity: Activity,
  routine: Routine,
  due: Day,
): Op[] {
  const job = unpausedJob(file, { ...activity, ...routineOf(routine) });
  const becameOneOff = routine.schedule.kind === "once" && !isSameValue(routine.schedule, activity.schedule);
  const isImplied = job.due === due && !becameOneOff;
  return edit(activityKind, activity, {
    ...routineOf(routine),
    setDue: isImplied ? undefined : setDueOf(context, job, due, "chosen"),
  });
}

export const markDone = (context: RuleContext, job: Job, details?: Partial<NewEntry>): Op =>
  addEntry(context, job.assetId, {
    type: "service",
    date: context.today,
    title: job.title,
    activityId: job.id,
    ...details,
  });

/** Postponing, confirming an estimate and reopening a one-off all set the date and claim no work. */
export const moveDue = (
  context: RuleContext,
  file: AssetFile,
  activity: Activity,
  date: Day,
  reason: "chosen" | "postponed",
): Op[] =>
  edit(activityKind, activity, { setDue: setDueOf(context, unpausedJob(file, activity), date, reason) });

export const dueAfterSkip = (job: Job, today: Day): Day | null =>
  job.schedule ? turnAfter(job.schedule, laterOf(job.due, today)) : null;

export function skipOnce(context: RuleContext, file: AssetFile, activity: Activity, job: Job): Op[] {
  const date = dueAfterSkip(job, context.today);
  if (!date) return [];
  const meterFrom = currentReading(file.entries) ?? undefined;
  return edit(activityKind, activity, { setDue: { ...setDueOf(context, job, date, "skipped"), meterFrom } });
}
