// Time spent on a project, and its order.
import * as z from "zod";
import { day, orNull, recordId } from "../records/fields";
import { byCreation, defineKind, type Item } from "../records/kind";
import { notInFuture } from "../records/rules";
import { compareText } from "../text/fold";

export const MINUTES_IN_DAY = 1440;

export const timeEntryKind = defineKind({
  name: "timeEntry",
  longTexts: ["note"],
  parents: ["project"],
  contributor: "own",
  references: { taskId: ["task"] },
  rules: [notInFuture("date")],
  shape: {
    authorId: recordId,
    taskId: orNull(recordId),
    date: day,
    minutes: z.int().min(1).max(MINUTES_IN_DAY),
    note: z.string().max(2000).default(""),
  },
});
export type TimeEntry = Item<typeof timeEntryKind>;

/** Rounded to a tenth, half up, and only once. */
export const totalHours = (entries: Pick<TimeEntry, "minutes">[]): number =>
  Math.round(entries.reduce((sum, { minutes }) => sum + minutes, 0) / 6) / 10;

/** What a stopped timer records. Null if it ran for more than a day, when the user has to say. */
export function timedMinutes(startedAt: number, now: number): number | null {
  const minutes = Math.max(1, Math.round((now - startedAt) / 60_000));
  return minutes > MINUTES_IN_DAY ? null : minutes;
}

export const TIME_SORTS = ["date", "person", "hours"] as const;
export interface TimeSort {
  by: (typeof TIME_SORTS)[number];
  isAscending: boolean;
}

export function sortTime(
  entries: TimeEntry[],
  sort: TimeSort,
  nameOf: (userId: string) => string,
): TimeEntry[] {
  const compare: (a: TimeEntry, b: TimeEntry) => number = {
    date: (a: TimeEntry, b: TimeEntry) => compareText(a.date, b.date),
    person: (a: TimeEntry, b: TimeEntry) => compareText(nameOf(a.authorId), nameOf(b.authorId)),
    hours: (a: TimeEntry, b: TimeEntry) => a.minutes - b.minutes,
  }[sort.by];
  return [...entries].sort(
    (a, b) =>
      (sort.isAscending ? compare(a, b) : compare(b, a)) || compareText(b.date, a.date) || byCreation(a, b),
  );
}
