// A phone's upgrade of one asset, which must show now what the server will hold once the unsent work is there.
import { assetDetailsOf } from "../assets/assetDetails";
import { entryKind } from "../logbook/entry";
import { activityKind } from "../maintenance/activity";
import { unpausedJobOf, type Job } from "../maintenance/job";
import { applyOp } from "../sync/merge";
import { deviceOf, nextStamp, type Stamp } from "../sync/stamp";
import { edit, type Op } from "./ops";
import { stampOf, type StoredRecord } from "./record";
import { brokenRules } from "./rules";
import { upgraderAmong } from "./upgrade";

export interface UnsentOp {
  op: Op;
  stamp: Stamp;
  isParked?: boolean;
}

export interface UpgradedRecords {
  confirmed: StoredRecord[];
  /** The records that waiting ops touch, with those applied. */
  edited: StoredRecord[];
  /** The new form of each unsent op. */
  ops: Map<Op, Op>;
  /** Further edits to send, where the server lacked the unsent work to upgrade a date rightly. */
  corrections: UnsentOp[];
}

const LAST_DAY = "2999-12-31";

function applied(records: StoredRecord[], ops: UnsentOp[]): StoredRecord[] {
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const { op, stamp } of ops) {
    const record = applyOp(byId.get(op.id), op, stamp);
    if (record) byId.set(op.id, record);
  }
  return [...byId.values()];
}

const liveIn = (records: StoredRecord[]): StoredRecord[] => records.filter(({ deleted }) => !deleted);
const hasSameDate = (a: Job, b: Job): boolean => a.due === b.due && a.closed === b.closed;

/** An import could log work with no title. As a record that already exists, it is spared the later rule. */
function sparedNewRules(op: Op, stamp: Stamp): Op {
  if (op.op !== "create" || op.kind !== entryKind.name) return op;
  return brokenRules(entryKind, op.fields, LAST_DAY).length ? { created: stamp, ...op } : op;
}

function correctionsBetween(reached: StoredRecord[], wanted: StoredRecord[]): UnsentOp[] {
  const [reachedAsset, wantedAsset] = [assetDetailsOf(reached), assetDetailsOf(wanted)];
  if (!reachedAsset || !wantedAsset) return [];
  return wantedAsset.activities.flatMap((activity) => {
    const existing = reachedAsset.activities.find(({ id }) => id === activity.id);
    if (!existing || hasSameDate(unpausedJobOf(reachedAsset, existing), unpausedJobOf(wantedAsset, activity)))
      return [];
    // Only just newer than the date that it corrects, so that any later edit on another phone wins.
    const setAt = stampOf(existing.record, "setDue");
    const stamp = nextStamp(setAt, 0, deviceOf(setAt));
    return edit(activityKind, existing, { setDue: activity.setDue }).map((op) => ({ op, stamp }));
  });
}

/** `confirmed` and `unsent` are those of one asset, or of the account itself. */
export function upgradeWithUnsent(confirmed: StoredRecord[], unsent: UnsentOp[]): UpgradedRecords {
  const asOnServer = confirmed.map(upgraderAmong(liveIn(confirmed)).record);
  if (!unsent.length) return { confirmed: asOnServer, edited: [], ops: new Map(), corrections: [] };

  const waiting = unsent.filter(({ isParked }) => !isParked);
  const shown = liveIn(applied(confirmed, waiting));
  const amongShown = upgraderAmong(shown);
  const amongRetried = upgraderAmong(liveIn(applied(confirmed, unsent)));
  const ops = new Map<Op, Op>();
  for (const { op, stamp, isParked } of unsent) {
    const upgrader = isParked ? amongRetried : amongShown;
    ops.set(op, sparedNewRules(upgrader.op(op), stamp));
  }

  const upgraded = waiting.map(({ op, stamp }) => ({ op: ops.get(op) ?? op, stamp }));
  const corrections = correctionsBetween(liveIn(applied(asOnServer, upgraded)), shown.map(amongShown.record));
  const toSend = [...upgraded, ...corrections];
  const touched = new Set(toSend.map(({ op }) => op.id));
  const edited = applied(asOnServer, toSend).filter(({ id }) => touched.has(id));
  return { confirmed: asOnServer, edited, ops, corrections };
}
