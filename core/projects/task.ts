import * as z from "zod";
import { day, orNull, recordId, requiredText } from "../records/fields";
import { defineKind, type Item } from "../records/kind";
import { edit, type Op } from "../records/ops";

export const TASK_STATUSES = ["todo", "doing", "done"] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const taskKind = defineKind({
  name: "task",
  parents: ["project"],
  contributor: "write",
  shape: {
    title: requiredText(),
    assigneeId: orNull(recordId),
    dueDate: orNull(day),
    status: z.enum(TASK_STATUSES).default("todo"),
    sortOrder: z.number().default(0),
  },
});
export type Task = Item<typeof taskKind>;

/** Only the moved task is written, so that two people can reorder at once. With no gap to take, all are numbered anew. */
export function moveTask(tasks: Task[], from: number, to: number): Op[] {
  const moved = tasks[from];
  if (!moved || from === to || !tasks[to]) return [];
  const others = tasks.filter((task) => task !== moved);
  const [before, after] = [others[to - 1]?.sortOrder, others[to]?.sortOrder];
  const [low, high] = [before ?? (after ?? 0) - 2, after ?? (before ?? 0) + 2];
  const sortOrder = (low + high) / 2;
  if (low < sortOrder && sortOrder < high) return edit(taskKind, moved, { sortOrder });
  others.splice(to, 0, moved);
  return others.flatMap((task, index) => edit(taskKind, task, { sortOrder: index }));
}
