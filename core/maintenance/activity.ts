// A maintenance activity holds only what the owner decided. Its due date is computed, in job.ts.
import * as z from "zod";
import { day, flag, leadDays, line, meterReading, requiredText } from "../records/fields";
import { defineKind, type FieldsOf, type Item } from "../records/kind";
import { schedule } from "./schedule";

/** A due date that did not come from the logbook. It holds until the next completion. */
const setDue = z.strictObject({
  date: day,
  reason: z.enum(["estimated", "chosen", "postponed", "skipped"]),
  /** The day on which it was set. */
  on: day,
  /** The last completion known then. */
  after: day.optional(),
  /** The reading from which the meter interval was being counted. */
  meterFrom: meterReading.optional(),
});
export type SetDue = z.infer<typeof setDue>;

/** What an activity shares with the standard lists that it can come from. */
export const routineShape = {
  title: requiredText(),
  schedule,
  critical: flag,
  notifyDaysBefore: leadDays,
  pausesInLayUp: flag,
  /** Which built-in activity this began as, if any. */
  standardKey: line,
};

export const activityKind = defineKind({
  name: "activity",
  parents: ["asset"],
  shape: { ...routineShape, setDue },
});
export type Activity = Item<typeof activityKind>;
export type ActivityFields = FieldsOf<typeof activityKind>;
export type Routine = Omit<ActivityFields, "setDue">;

export function routineOf(source: Routine): Routine {
  const { title, schedule, critical, notifyDaysBefore, pausesInLayUp, standardKey } = source;
  return { title, schedule, critical, notifyDaysBefore, pausesInLayUp, standardKey };
}
