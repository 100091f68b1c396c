// An activity's due date, from its schedule, its completions and any date set by hand.
import { firstDayOf, type Day } from "../dates/day";
import type { Entry } from "../logbook/entry";
import { stampOf } from "../records/record";
import type { Activity } from "./activity";
import { dueAfterDone } from "./schedule";

export const doneOn = (completion: Entry): Day => firstDayOf(completion.date ?? "1850");

export interface DueDate {
  due: Day;
  /** Whether the date set by hand still stands. */
  isSet: boolean;
  closed: boolean;
}

/** `completions` are oldest first. */
export function dueDateOf(activity: Activity, completions: Entry[]): DueDate {
  const { schedule, setDue } = activity;
  const setAt = stampOf(activity.record, "setDue");
  const after = setDue.after ?? "";
  const since = completions.filter(
    (entry) => doneOn(entry) > after || (doneOn(entry) === after && entry.record.created > setAt),
  );
  const last = since.at(-1);
  const asSet = { due: setDue.date, isSet: true, closed: false };
  if (!last) return asSet;

  let due = setDue.date;
  for (const entry of schedule.kind === "yearly" ? since : [last]) {
    const next = dueAfterDone(schedule, due, doneOn(entry));
    if (!next) return { due, isSet: false, closed: true };
    due = next;
  }
  // Filling in old history must not undo a date that the owner chose after that work was done.
  const isOldHistory = setDue.reason !== "estimated" && doneOn(last) < setDue.on && due <= setDue.date;
  return isOldHistory ? asSet : { due, isSet: false, closed: false };
}
