// An activity's due date: the one that the owner set, until the work is next done, and otherwise the logbook's.
import { firstDayOf, type Day } from "../dates/day";
import type { Entry } from "../logbook/entry";
import { isOwnersDate, type ActivityFields } from "./activity";
import { dueAfterWork, type Schedule } from "./schedule";

/** Work of which only the month or year is known counts from its first day, so that no reminder comes late. */
export const doneOn = (completion: Pick<Entry, "date">): Day => firstDayOf(completion.date ?? "1850");

/** Whether this work ends a date that the owner set on `setOn`. A one-off is done whenever it was done. */
export const endsDateSetOn = (schedule: Schedule, setOn: Day, completion: Pick<Entry, "date">): boolean =>
  schedule.kind === "once" || doneOn(completion) >= setOn;

/** Null if the job does not repeat, or was never done. `completions` are oldest first. */
export const dueByLogbook = ({ schedule, setDue }: ActivityFields, completions: Entry[]): Day | null =>
  dueAfterWork(schedule, setDue.date, completions.map(doneOn));

export interface DueDate {
  due: Day;
  /** Whether the activity's `setDue` still stands. */
  isSet: boolean;
  closed: boolean;
}

function isSetDueReplaced({ schedule, setDue }: ActivityFields, completions: Entry[]): boolean {
  if (!isOwnersDate(setDue)) return completions.length > 0;
  return completions.some(
    (entry) => endsDateSetOn(schedule, setDue.on, entry) && !setDue.alreadyLogged?.includes(entry.id),
  );
}

export function dueDateOf(activity: ActivityFields, completions: Entry[]): DueDate {
  const { schedule, setDue } = activity;
  if (!isSetDueReplaced(activity, completions)) return { due: setDue.date, isSet: true, closed: false };
  return {
    due: dueByLogbook(activity, completions) ?? setDue.date,
    isSet: false,
    closed: schedule.kind === "once",
  };
}
