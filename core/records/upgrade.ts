// Brings records and unsent ops of formats 1 and 2 to today's. The phone's and the server's migrations both run it.
import { addDays, dayFromNumber, type Day } from "../dates/day";
import { entryKind, type Entry } from "../logbook/entry";
import { compareEntries } from "../logbook/timeline";
import type { SetDue } from "../maintenance/activity";
import { doneOn, endsDateSetOn } from "../maintenance/dueDate";
import { defaultLead } from "../maintenance/notice";
import { dueAfterWork, turnAfter, type Schedule } from "../maintenance/schedule";
import { timeOf } from "../sync/stamp";
import { itemsOf } from "./kind";
import type { Op } from "./ops";
import { addressOf, stampOf, type FieldValues, type StoredRecord } from "./record";

type OldEntry = Entry & { activityId?: string | null };
/** `after` was the day of the last completion known when the date was set. */
type OldSetDue = SetDue & { after?: Day };

const RENAMED: Record<string, string> = { "entry.activityId": "activityIds" };
const DROPPED = ["asset.firstDatesAsked"];

/** A form's own date, and a confirmed estimate, were both stored as chosen. */
function wasProposed(activity: StoredRecord, schedule: Schedule, { date, on, after }: OldSetDue): boolean {
  if ("every" in schedule && date === turnAfter(schedule, after ?? on)) return true;
  if (after || !activity.stamps.setDue || activity.stamps.schedule) return false;
  // The zone in which it was seeded is not known.
  const seededOn = dayFromNumber(Math.floor(timeOf(activity.created) / 86_400_000));
  return [-1, 0, 1].some((days) => date === turnAfter(schedule, addDays(seededOn, days)));
}

function upgradeSetDue(activity: StoredRecord, entries: OldEntry[]): SetDue {
  const old = activity.fields.setDue as OldSetDue;
  const schedule = activity.fields.schedule as Schedule | undefined;
  const { after = "", ...setDue } = old;
  if (!schedule || setDue.reason === "estimated") return setDue;

  const completions = entries.filter(({ activityId }) => activityId === activity.id);
  const wasLoggedSince = (entry: Entry): boolean =>
    doneOn(entry) > after || (doneOn(entry) === after && entry.record.created > stampOf(activity, "setDue"));
  // Backdated work that gave a later date had replaced the owner's, and must not be seen to fall due again.
  const dueSince = dueAfterWork(schedule, setDue.date, completions.filter(wasLoggedSince).map(doneOn));
  const hasEnded = completions.some((entry) => wasLoggedSince(entry) && doneOn(entry) >= setDue.on);
  const wasReplaced = !hasEnded && !!dueSince && dueSince > setDue.date;
  if (wasReplaced || (setDue.reason === "chosen" && wasProposed(activity, schedule, old))) {
    return { ...setDue, reason: "proposed" };
  }

  const logged = completions.filter(
    (entry) => !wasLoggedSince(entry) && endsDateSetOn(schedule, setDue.on, entry),
  );
  return logged.length ? { ...setDue, alreadyLogged: logged.map(({ id }) => id) } : setDue;
}

/** The notice that suited the interval was stored as if the owner had set it, and stayed when the interval changed. */
function upgradeNotice({ fields, stamps }: StoredRecord): unknown {
  const { schedule, notifyDaysBefore } = fields as { schedule?: Schedule; notifyDaysBefore: number };
  const suitsInterval = !!schedule && notifyDaysBefore === defaultLead(schedule);
  const suitedFirstInterval =
    !!stamps.schedule && !stamps.notifyDaysBefore && [7, 30].includes(notifyDaysBefore);
  return suitsInterval || suitedFirstInterval ? null : notifyDaysBefore;
}

function upgradeValue(record: StoredRecord, field: string, entries: OldEntry[]): unknown {
  const value = record.fields[field];
  switch (`${record.kind}.${field}`) {
    case "entry.activityId":
      return value ? [value] : [];
    case "activity.setDue":
      return upgradeSetDue(record, entries);
    case "activity.notifyDaysBefore":
    case "listItem.notifyDaysBefore":
      return upgradeNotice(record);
    case "asset.condition": {
      // It held the newest rating, which the logbook has too.
      const ratings = entries.filter(({ type }) => type === "condition");
      return ratings[0]?.conditionBefore ?? value;
    }
    default:
      return value;
  }
}

function withNewNames<T>(kind: string, fields: string[], valueOf: (field: string) => T): Record<string, T> {
  const kept = fields.filter((field) => !DROPPED.includes(`${kind}.${field}`));
  return Object.fromEntries(kept.map((field) => [RENAMED[`${kind}.${field}`] ?? field, valueOf(field)]));
}

export interface Upgrader {
  record(record: StoredRecord): StoredRecord;
  op(op: Op): Op;
}

/** `neighbours` are all the live records of one asset, or of the account itself, as they were stored. */
export function upgraderAmong(neighbours: StoredRecord[]): Upgrader {
  const entries = itemsOf(entryKind, neighbours).sort(compareEntries);
  const byId = new Map(neighbours.map((record) => [record.id, record]));
  const fieldsOf = (record: StoredRecord, fields: FieldValues): FieldValues =>
    withNewNames(record.kind, Object.keys(fields), (field) => upgradeValue(record, field, entries));
  const stampsOf = (kind: string, stamps: StoredRecord["stamps"]): StoredRecord["stamps"] =>
    withNewNames(kind, Object.keys(stamps), (field) => stamps[field] ?? "");

  return {
    record: (record) => ({
      ...record,
      fields: fieldsOf(record, record.fields),
      stamps: stampsOf(record.kind, record.stamps),
    }),
    op(op) {
      if (op.op === "delete") return op;
      const target = byId.get(op.id) ?? { ...addressOf(op), fields: {}, created: "", stamps: {} };
      const fields = fieldsOf({ ...target, fields: { ...target.fields, ...op.fields } }, op.fields);
      return op.op === "create" && op.stamps
        ? { ...op, fields, stamps: stampsOf(op.kind, op.stamps) }
        : { ...op, fields };
    },
  };
}
