// Brings records and unsent ops of formats 1 and 2 to format 3. The phone's and the server's migrations both run it.
import { entryKind, type Entry } from "../logbook/entry";
import { compareEntries } from "../logbook/timeline";
import { defaultLead, longestLead } from "../maintenance/notice";
import type { Schedule } from "../maintenance/schedule";
import type { MeterUnit } from "../meters/units";
import { itemsOf } from "./kind";
import type { Op } from "./ops";
import { addressOf, type FieldValues, type StoredRecord } from "./record";
import { upgradeMeterFrom, upgradeReading, upgradeSchedule } from "./upgradeMeters";
import { upgradeSetDue } from "./upgradeSetDue";

/** No other kind changes, or is needed as a neighbour. */
export const UPGRADED_KINDS = ["asset", "activity", "entry", "listItem"];

const RENAMED: Record<string, string> = { "entry.activityId": "activityIds", "entry.meter": "readings" };
const DROPPED = ["asset.firstDatesAsked", "asset.meterUnit"];
const STANDARD_NOTICES = [7, 30];

/** The notice that suited the interval was stored as if the owner had set it, and stayed when the interval changed. */
function upgradeNotice({ fields, stamps }: StoredRecord): number | null {
  const { schedule, notifyDaysBefore: notice } = fields as { schedule?: Schedule; notifyDaysBefore: number };
  if (!schedule) return notice;
  if (notice === defaultLead(schedule) || notice > longestLead(schedule)) return null;
  // Only a standard job is known not to have had its notice typed when it was added.
  const wasSeeded = !!fields.standardKey && !stamps.notifyDaysBefore && STANDARD_NOTICES.includes(notice);
  return wasSeeded && stamps.schedule ? null : notice;
}

/** An edit put the newest rating here, which the logbook has too. The first is known only from its entry. */
function upgradeCondition({ fields, stamps }: StoredRecord, entries: Entry[]): unknown {
  if (!stamps.condition) return fields.condition;
  return entries.find(({ type }) => type === "condition")?.conditionBefore ?? fields.condition;
}

function upgradeValue(
  record: StoredRecord,
  field: string,
  entries: Entry[],
  unit: MeterUnit | null,
): unknown {
  const value = record.fields[field];
  switch (`${record.kind}.${field}`) {
    case "entry.activityId":
      return value ? [value] : [];
    case "entry.meter":
      return upgradeReading(value, unit);
    case "activity.schedule":
      return upgradeSchedule(value as Schedule, unit);
    case "activity.setDue": {
      const completions = entries.filter((entry) => entry.record.fields.activityId === record.id);
      const schedule = record.fields.schedule as Schedule | undefined;
      return upgradeMeterFrom(upgradeSetDue(record, completions), schedule, entries);
    }
    case "activity.notifyDaysBefore":
    case "listItem.notifyDaysBefore":
      return upgradeNotice(record);
    case "asset.condition":
      return upgradeCondition(record, entries);
    default:
      return value;
  }
}

/** Two copies of such a record may come out differently, where one side has entries that the other lacks. */
export function dependsOnNeighbours({ kind, fields, stamps }: StoredRecord): boolean {
  if (kind === "asset") return !!stamps.condition;
  if (kind === "entry") return typeof fields.meter === "number";
  if (kind !== "activity") return false;
  if ((fields.schedule as Schedule).meter) return true;
  return !!stamps.schedule || (fields.setDue as { reason: string }).reason !== "estimated";
}

function withNewNames<T>(kind: string, fields: string[], valueOf: (field: string) => T): Record<string, T> {
  const kept = fields.filter((field) => !DROPPED.includes(`${kind}.${field}`));
  return Object.fromEntries(kept.map((field) => [RENAMED[`${kind}.${field}`] ?? field, valueOf(field)]));
}

const upgradeStamps = (kind: string, stamps: StoredRecord["stamps"]): StoredRecord["stamps"] =>
  withNewNames(kind, Object.keys(stamps), (field) => stamps[field] ?? "");

export interface Upgrader {
  record: (record: StoredRecord) => StoredRecord;
  op: (op: Op) => Op;
}

/** `neighbours` are all the live records of one asset, or of the account itself, as they were stored. */
export function upgraderAmong(neighbours: StoredRecord[]): Upgrader {
  const entries = itemsOf(entryKind, neighbours).sort(compareEntries);
  const unit = (neighbours.find(({ kind }) => kind === "asset")?.fields.meterUnit ??
    null) as MeterUnit | null;
  const byId = new Map(neighbours.map((record) => [record.id, record]));
  const fieldsOf = (record: StoredRecord, names: string[]): FieldValues =>
    withNewNames(record.kind, names, (field) => upgradeValue(record, field, entries, unit));

  function opFields(op: Op & { op: "create" | "edit" }): FieldValues {
    const isAsset = op.kind === "asset";
    // An edit's new condition is in the entry that the same change adds.
    const isLogged = (name: string): boolean => isAsset && op.op === "edit" && name === "condition";
    const names = Object.keys(op.fields).filter((name) => !isLogged(name));
    const stamps = (op.op === "create" && op.stamps) || {};
    const alone = { ...addressOf(op), fields: {}, created: "", stamps };
    const target = isAsset ? alone : (byId.get(op.id) ?? alone);
    return fieldsOf({ ...target, fields: { ...target.fields, ...op.fields } }, names);
  }

  return {
    record: (record) => ({
      ...record,
      fields: fieldsOf(record, Object.keys(record.fields)),
      stamps: upgradeStamps(record.kind, record.stamps),
    }),
    op(op) {
      if (!("fields" in op)) return op;
      return op.op === "create" && op.stamps
        ? { ...op, fields: opFields(op), stamps: upgradeStamps(op.kind, op.stamps) }
        : { ...op, fields: opFields(op) };
    },
  };
}
