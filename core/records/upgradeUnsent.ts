// A phone's upgrade of one asset, which must show now what the server will hold once the unsent work is there.
import { assetDetailsOf } from "../assets/assetDetails";
import { entryKind } from "../logbook/entry";
import { unpausedJobOf, type Job } from "../maintenance/job";
import { applyOp } from "../sync/merge";
import { deviceOf, nextStamp, type Stamp } from "../sync/stamp";
import { isSameValue, type Op } from "./ops";
import { addressOf, stampOf, type StoredRecord } from "./record";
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
  /** Further edits to send, where the server lacked the unsent work to upgrade a date or a unit rightly. */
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
const isDueAlike = (a: Job, b: Job): boolean =>
  a.due === b.due && a.closed === b.closed && isSameValue(a.meter, b.meter);

/** An import could log work with no title. As a record that already exists, it is spared the later rule. */
function sparedNewRules(op: Op, stamp: Stamp): Op {
  if (op.op !== "create" || op.kind !== entryKind.name) return op;
  return brokenRules(entryKind, op.fields, LAST_DAY).length ? { created: stamp, ...op } : op;
}

/** Only just newer than the value that it corrects, so that any later edit on another phone wins. */
function correction(existing: StoredRecord | undefined, field: string, wanted: StoredRecord): UnsentOp[] {
  const value = wanted.fields[field];
  if (!existing || isSameValue(existing.fields[field], value)) return [];
  const setAt = stampOf(existing, field);
  const op: Op = { op: "edit", ...addressOf(existing), fields: { [field]: value } };
  return [{ op, stamp: nextStamp(setAt, 0, deviceOf(setAt)) }];
}

function correctionsBetween(reached: StoredRecord[], wanted: StoredRecord[]): UnsentOp[] {
  const [reachedAsset, wantedAsset] = [assetDetailsOf(reached), assetDetailsOf(wanted)];
  if (!reachedAsset || !wantedAsset) return [];
  const reachedById = new Map(reached.map((record) => [record.id, record]));
  const dates = wantedAsset.activities.flatMap((activity) => {
    const existing = reachedAsset.activities.find(({ id }) => id === activity.id);
    if (!existing || isDueAlike(unpausedJobOf(reachedAsset, existing), unpausedJobOf(wantedAsset, activity)))
      return [];
    return correction(existing.record, "setDue", activity.record);
  });
  // An unsent change of unit applied to the figures that the server already had.
  const units = wanted.flatMap((record) =>
    ["readings", "schedule"].flatMap((field) => correction(reachedById.get(record.id), field, record)),
  );
  return [...dates, ...units];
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
