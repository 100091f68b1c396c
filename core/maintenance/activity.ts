// A maintenance activity holds only what the owner decided. Its due date is computed, in job.ts.
import * as z from "zod";
import { day, flag, leadDays, line, orNull, recordId, requiredText } from "../records/fields";
import { defineKind, type FieldsOf, type Item } from "../records/kind";
import type { Problem } from "../records/problem";
import type { RecordRule } from "../records/rules";
import { longestLead } from "./notice";
import { schedule, type Schedule } from "./schedule";

/** A due date that did not come from the logbook. */
const setDue = z.strictObject({
  date: day,
  /** The first two are the app's: only a start, which any completion replaces. The rest are the owner's. */
  reason: z.enum(["estimated", "proposed", "chosen", "postponed", "skipped"]),
  /** The day on which it was set. */
  on: day,
  /** Completions that would end the owner's date, had they not been logged before it was set. */
  alreadyLogged: z.array(recordId).optional(),
  /** A meter interval counts from the day the job was last done or skipped, or else began. That is `on`, unless given. */
  startedOn: day.optional(),
  skippedOn: day.optional(),
});
export type SetDue = z.infer<typeof setDue>;

export const isOwnersDate = ({ reason }: SetDue): boolean => reason !== "estimated" && reason !== "proposed";

/** What an activity shares with the standard lists that it can come from. */
export const routineShape = {
  title: requiredText(),
  schedule,
  critical: flag,
  /** Null while it follows the interval. */
  notifyDaysBefore: orNull(leadDays),
  pausesInLayUp: flag,
  /** Which built-in activity this began as, if any. */
  standardKey: line,
};

export function noticeProblem(notice: unknown, repeats: Schedule): Problem | null {
  const limit = longestLead(repeats);
  return typeof notice === "number" && notice > limit ? { code: "too_large", limit } : null;
}

/** A shorter interval is never refused for the notice's sake: `leadOf` gives way to it. */
export const noticeWithinInterval: RecordRule = {
  field: "notifyDaysBefore",
  problemIn: (routine) => noticeProblem(routine.notifyDaysBefore, routine.schedule as Schedule),
};

export const activityKind = defineKind({
  name: "activity",
  parents: ["asset"],
  rules: [noticeWithinInterval],
  shape: { ...routineShape, setDue },
});
export type Activity = Item<typeof activityKind>;
export type ActivityFields = FieldsOf<typeof activityKind>;
export type Routine = Omit<ActivityFields, "setDue">;

/** A notice too long for the interval is not in use, and is left behind. */
export function routineOf(source: Routine): Routine {
  const { title, schedule, critical, pausesInLayUp, standardKey } = source;
  const notifyDaysBefore = noticeProblem(source.notifyDaysBefore, schedule) ? null : source.notifyDaysBefore;
  return { title, schedule, critical, notifyDaysBefore, pausesInLayUp, standardKey };
}
