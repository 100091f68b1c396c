// Makes the phone's pending notifications match the plan.
import { isSameValue } from "@restoration/core/records/ops";
import { EMPTY_HISTORY, type NotificationHistory } from "@restoration/core/reminders/history";
import { planReminders, type Coverage } from "@restoration/core/reminders/plan";
import { localDay } from "@restoration/core/dates/day";
import type {
  PlannedNotification,
  Permission,
  ReminderScheduler,
} from "../../services/reminders/reminderScheduler";
import type { LocalDatabase } from "../database/localDatabase";
import { readMeta, writeMeta } from "../database/sql";
import { ID_PREFIX, readNotifications, type WordNotification } from "./notifications";
import { readRemindables } from "./queries";

export interface ReminderStatus {
  permission: Permission;
  hasJobs: boolean;
  history: NotificationHistory;
  notifications: PlannedNotification[];
  deadlines: Coverage;
  chores: Coverage;
}

// A store is opened once in each process.
const withAlarmsRestored = new WeakSet<LocalDatabase>();

/**
 * A force-stop on Android clears the alarms and keeps their list, so each is set again. One of an earlier day never
 * fired: the answer counts it as not told, and the plan gives it a new day.
 */
async function restoreAlarms(
  scheduler: ReminderScheduler,
  history: NotificationHistory,
  now: number,
): Promise<NotificationHistory> {
  let firstMissedAt = Infinity;
  for (const { id, fireAt, title, ...details } of await scheduler.pending()) {
    if (localDay(fireAt) >= localDay(now)) {
      await scheduler.schedule(id, fireAt, title, details);
    } else {
      await scheduler.cancel(id);
      if (id.startsWith(ID_PREFIX)) firstMissedAt = Math.min(firstMissedAt, fireAt);
    }
  }
  return { ...history, scheduled: history.scheduled.filter(({ fireAt }) => fireAt < firstMissedAt) };
}

async function applyPlan(
  scheduler: ReminderScheduler,
  wanted: PlannedNotification[],
  before: NotificationHistory,
  clock: () => number,
): Promise<void> {
  const pending = (await scheduler.pending()).filter(({ id }) => id.startsWith(ID_PREFIX));
  const now = clock();
  for (const { id, fireAt } of pending) {
    // One whose time has come is left to fire: Android may deliver it some minutes late.
    if (fireAt > now && !wanted.some((notification) => notification.id === id)) await scheduler.cancel(id);
  }
  for (const notification of wanted) {
    const { id, fireAt, title, ...details } = notification;
    const firedWhilePlanning = fireAt <= now && before.scheduled.some((day) => day.fireAt === fireAt);
    if (!firedWhilePlanning && !pending.some((existing) => isSameValue(existing, notification)))
      await scheduler.schedule(id, fireAt, title, details);
  }
}

export async function reconcileReminders(
  db: LocalDatabase,
  scheduler: ReminderScheduler,
  word: WordNotification,
): Promise<ReminderStatus> {
  const permission = await scheduler.permissionState();
  const jobs = await db.use(readRemindables);
  const { preferences } = db.state.getState().account;
  const before = (await db.use((sql) => readMeta<NotificationHistory>(sql, "reminders"))) ?? EMPTY_HISTORY;
  const now = db.options.now();
  const restored = withAlarmsRestored.has(db) ? before : await restoreAlarms(scheduler, before, now);
  withAlarmsRestored.add(db);
  const plan = planReminders(jobs, restored, preferences.reminderHour, now);
  const notifications = await db.use((sql) => readNotifications(sql, plan.days, word));

  // Without permission nothing will fire, so nothing may be remembered as notified.
  const isGranted = permission === "granted";
  const history = isGranted ? plan.history : { ...plan.history, scheduled: [] };
  await applyPlan(scheduler, isGranted ? notifications : [], restored, db.options.now);
  if (JSON.stringify(history) !== JSON.stringify(before))
    await db.use((sql) => writeMeta(sql, "reminders", history));
  return {
    permission,
    hasJobs: jobs.length > 0,
    history,
    notifications,
    deadlines: plan.deadlines,
    chores: plan.chores,
  };
}
