// What an owner can do to a due date. None of it claims that any work was done.
import type { AssetDetails } from "../assets/assetDetails";
import { laterOf, type Day } from "../dates/day";
import { edit, type Op, type RuleContext } from "../records/ops";
import { activityKind, type Activity, type SetDue } from "./activity";
import { dueByLogbook, endsDateSetOn } from "./dueDate";
import { completionsOf, jobOf, statusOf, unpausedJobOf, type Job } from "./job";
import { turnAfter } from "./schedule";

/** A date that holds until the work is next done. */
export function ownersDate(details: AssetDetails, activity: Activity, given: SetDue): SetDue {
  const logged = completionsOf(activity, details.entries)
    .filter((entry) => endsDateSetOn(activity.schedule, given.on, entry))
    .map(({ id }) => id);
  // These are kept for a job with no meter interval too, since it may be given one later.
  const { on, startedOn = on, skippedOn } = activity.setDue;
  return {
    startedOn,
    skippedOn: given.reason === "skipped" ? given.on : skippedOn,
    alreadyLogged: logged.length ? logged : undefined,
    ...given,
  };
}

const holdDate = (details: AssetDetails, activity: Activity, given: SetDue): Op[] =>
  edit(activityKind, activity, { setDue: ownersDate(details, activity, given) });

/** It also reopens a one-off. */
export const chooseDue = (
  { today }: RuleContext,
  details: AssetDetails,
  activity: Activity,
  date: Day,
): Op[] => holdDate(details, activity, { date, reason: "chosen", on: today });

/** Confirms an estimate, or lets go of the owner's date. Either way the logbook decides, once it has an entry. */
export const followLogbook = (activity: Activity): Op[] =>
  edit(activityKind, activity, {
    setDue: { ...activity.setDue, reason: "proposed", alreadyLogged: undefined, skippedOn: undefined },
  });

/** A postponement must go beyond this day. A job that its meter has made due is due today, unless it is resting. */
export const postponesFrom = (job: Job, today: Day): Day =>
  job.meter?.isDue && statusOf(job, today) !== "upcoming" ? today : laterOf(job.due, today);

export function postpone({ today }: RuleContext, details: AssetDetails, activity: Activity, date: Day): Op[] {
  if (date <= postponesFrom(jobOf(details, activity), today)) return [];
  return holdDate(details, activity, { date, reason: "postponed", on: today });
}

export const dueAfterSkip = (job: Job, today: Day): Day | null =>
  job.schedule ? turnAfter(job.schedule, laterOf(job.due, today)) : null;

export function skipOnce({ today }: RuleContext, details: AssetDetails, activity: Activity): Op[] {
  const date = dueAfterSkip(jobOf(details, activity), today);
  return date ? holdDate(details, activity, { date, reason: "skipped", on: today }) : [];
}

/** The owner's date stands, and the logbook would give another. */
export interface DateConflict {
  activity: Activity;
  ownersDue: Day;
  logbookDue: Day;
  /** The entry that the logbook's date counts from. */
  entryId: string;
}

export function dateConflictOf(details: AssetDetails, activity: Activity): DateConflict | null {
  const { due, dateReason } = unpausedJobOf(details, activity);
  const completions = completionsOf(activity, details.entries);
  const last = completions.at(-1);
  const logbookDue = dueByLogbook(activity, completions);
  if (!dateReason || !last || !logbookDue || logbookDue === due) return null;
  return { activity, ownersDue: due, logbookDue, entryId: last.id };
}

/** What the owner must be asked, having logged this entry. */
export const dateConflictsFrom = (details: AssetDetails, entryId: string): DateConflict[] =>
  details.activities
    .flatMap((activity) => dateConflictOf(details, activity) ?? [])
    .filter((conflict) => conflict.entryId === entryId);
