// Makes the phone's pending notifications match the plan.
import { isSameValue } from "@restoration/core/records/ops";
import {
  EMPTY_MEMORY,
  planReminders,
  type Remindable,
  type ReminderMemory,
} from "@restoration/core/reminders/plan";
import { localDay, type Day } from "@restoration/core/dates/day";
import type { Notice, Permission, ReminderScheduler } from "../../services/reminders/reminderScheduler";
import type { NoticeFacts } from "../../utils/noticeWords";
import { readDueJobsById, readRemindables } from "../queries/due";
import type { RecordStore } from "../store/recordStore";
import { readMeta, writeMeta } from "../store/sql";

const ID_PREFIX = "day-";
const JOBS_NAMED = 3;

export type WordNotice = (facts: NoticeFacts) => { title: string; body: string };

export interface ReminderStatus {
  permission: Permission;
  hasJobs: boolean;
  memory: ReminderMemory;
  notices: Notice[];
  /** The last planned day, if reminders go on beyond it. */
  coveredUntil: Day | null;
}

const mostPressing = (jobs: Remindable[]): Remindable[] =>
  [...jobs.filter((job) => job.critical), ...jobs.filter((job) => !job.critical)].slice(0, JOBS_NAMED);

// A store is opened once in each process.
const withAlarmsRestored = new WeakSet<RecordStore>();

/**
 * A force-stop on Android clears the alarms and keeps their list, so each is set again. One of an earlier day never
 * fired: the answer counts it as not told, and the plan gives it a new day.
 */
async function restoreAlarms(
  scheduler: ReminderScheduler,
  memory: ReminderMemory,
  now: number,
): Promise<ReminderMemory> {
  let firstMissedAt = Infinity;
  for (const { id, fireAt, title, ...details } of await scheduler.pending()) {
    if (localDay(fireAt) >= localDay(now)) {
      await scheduler.schedule(id, fireAt, title, details);
    } else {
      await scheduler.cancel(id);
      if (id.startsWith(ID_PREFIX)) firstMissedAt = Math.min(firstMissedAt, fireAt);
    }
  }
  return { ...memory, handed: memory.handed.filter(({ fireAt }) => fireAt < firstMissedAt) };
}

async function handOver(scheduler: ReminderScheduler, wanted: Notice[], now: number): Promise<void> {
  const pending = (await scheduler.pending()).filter(({ id }) => id.startsWith(ID_PREFIX));
  for (const { id, fireAt } of pending) {
    // One whose time has come is left to fire: Android may deliver it some minutes late.
    if (fireAt > now && !wanted.some((notice) => notice.id === id)) await scheduler.cancel(id);
  }
  for (const notice of wanted) {
    const { id, fireAt, title, ...details } = notice;
    if (!pending.some((held) => isSameValue(held, notice)))
      await scheduler.schedule(id, fireAt, title, details);
  }
}

export async function reconcileReminders(
  store: RecordStore,
  scheduler: ReminderScheduler,
  word: WordNotice,
): Promise<ReminderStatus> {
  const permission = await scheduler.permissionState();
  const { preferences } = store.state.getState().account;
  const jobs = await store.use(readRemindables);
  const before = (await store.use((sql) => readMeta<ReminderMemory>(sql, "reminders"))) ?? EMPTY_MEMORY;
  const now = store.options.now();
  const restored = withAlarmsRestored.has(store) ? before : await restoreAlarms(scheduler, before, now);
  withAlarmsRestored.add(store);
  const plan = planReminders(jobs, restored, preferences.reminderHour, now);

  const days = plan.days.map((planned) => ({
    ...planned,
    ids: mostPressing(planned.jobs).map(({ id }) => id),
  }));
  const details = await store.use((sql) =>
    readDueJobsById(
      sql,
      days.flatMap(({ ids }) => ids),
    ),
  );
  const notices = days.map(({ day, fireAt, jobs, ids }, index): Notice => {
    const named = ids.flatMap((id) => details.get(id) ?? []);
    const only = jobs.length === 1 ? named[0] : undefined;
    return {
      id: ID_PREFIX + day,
      fireAt,
      ...word({ day, named, count: jobs.length, asksToOpen: plan.hasMore && index === days.length - 1 }),
      job: only ? { id: only.id, assetId: only.assetId, due: only.due, canMarkDone: !only.renewal } : null,
    };
  });

  // Without permission nothing will fire, so nothing may be remembered as told.
  const isGranted = permission === "granted";
  const memory = isGranted ? plan.memory : { ...plan.memory, handed: [] };
  await handOver(scheduler, isGranted ? notices : [], now);
  if (JSON.stringify(memory) !== JSON.stringify(before))
    await store.use((sql) => writeMeta(sql, "reminders", memory));
  return {
    permission,
    hasJobs: jobs.length > 0,
    memory,
    notices,
    coveredUntil: (plan.hasMore && days.at(-1)?.day) || null,
  };
}
