// Decides one change without touching a database: the records that it writes, or why it is refused.
import { dayFromNumber } from "../dates/day";
import type { Kind } from "../records/kind";
import { kindNamed } from "../records/kinds";
import { isSameValue, type Op } from "../records/ops";
import { addressOf, isPurged, parentIdOf, type StoredRecord } from "../records/record";
import { canRead, canReferTo, canWrite, isWellPlaced, referencesIn, type Writer } from "./access";
import type { Change, Refusal } from "./contract";
import { withPurgeTime } from "./deletion";
import { lostTextWrites } from "./lostTextWrites";
import { applyOp, newestStampIn } from "./merge";
import { opProblem } from "./opProblem";
import { deviceOf, nextStamp, timeOf, type Stamp } from "./stamp";

export interface EvaluationContext {
  writer: Writer;
  now: number;
  newId: () => string;
  /** The owner's record with this id, or "foreign" if another account has the id. */
  find: (id: string) => StoredRecord | "foreign" | undefined;
  /** The ids of a record's lost texts, which `find` knows. */
  lostTextIdsOf: (recordId: string) => string[];
}
export type Evaluation = { refusal: Refusal } | { writes: Map<string, StoredRecord> };

export function evaluateChange(change: Change, context: EvaluationContext): Evaluation {
  const writes = new Map<string, StoredRecord>();
  const view: EvaluationContext = { ...context, find: (id) => writes.get(id) ?? context.find(id) };

  for (const op of change.ops) {
    const existing = view.find(op.id);
    if (existing === "foreign" || (existing && !canRead(context.writer, existing))) {
      return { refusal: { code: "not_found" } };
    }
    const stamp = clamp(change.stamp, existing, context.now);
    const refusal = refusalOf(op, existing, stamp, view);
    if (refusal) return { refusal };

    const clamped = withClampedStamps(op, context.now);
    if (existing && !isPurged(existing)) {
      const occasion = {
        stamp,
        userId: context.writer.userId,
        newId: context.newId,
        earlier: liveLostTexts(op.id, view),
      };
      for (const lost of lostTextWrites(existing, clamped, occasion)) writes.set(lost.id, lost);
    }
    const merged = applyOp(existing, clamped, stamp);
    const written = merged && withPurgeTime(merged, existing, context.writer.userId, context.now);
    if (written && !isSameValue(written, existing)) writes.set(op.id, written);
  }
  return { writes };
}

const liveLostTexts = (recordId: string, context: EvaluationContext): StoredRecord[] =>
  context.lostTextIdsOf(recordId).flatMap((id) => {
    const lost = context.find(id);
    return lost && lost !== "foreign" && !lost.deleted ? [lost] : [];
  });

function refusalOf(
  op: Op,
  existing: StoredRecord | undefined,
  stamp: Stamp,
  context: EvaluationContext,
): Refusal | null {
  const kind = kindNamed(op.kind);
  if (!kind) return { code: "invalid", problem: { field: "kind", code: "invalid" } };
  const hasMoved = existing && !isSameValue(addressOf(existing), addressOf(op));
  if (hasMoved || !isWellPlaced(context.writer, kind, op) || !canWrite(context.writer, kind, op, existing)) {
    return { code: "forbidden" };
  }
  if (existing && isPurged(existing))
    return op.op === "edit" || op.op === "restore" ? { code: "deleted" } : null;
  if (!existing && op.op !== "create") return { code: "not_found" };
  if (op.op === "delete" || op.op === "restore") return null;

  // It is already tomorrow in some of the world.
  const today = dayFromNumber(Math.floor(context.now / 86_400_000) + 1);
  const problem = opProblem(kind, op, { existing: existing, stamp, today });
  return problem
    ? { code: "invalid", problem }
    : (parentRefusal(op, context) ?? referenceRefusal(kind, op, context));
}

function parentRefusal(op: Op, context: EvaluationContext): Refusal | null {
  const parentId = parentIdOf(op);
  if (!parentId) return null;
  const parent = context.find(parentId);
  if (!parent || parent === "foreign" || parent.assetId !== op.assetId) return { code: "not_found" };
  if (parentId === op.projectId && parent.projectId !== parentId) return { code: "not_found" };
  return isPurged(parent) ? { code: "deleted" } : null;
}

function referenceRefusal(
  kind: Kind,
  op: Op & { op: "create" | "edit" },
  context: EvaluationContext,
): Refusal | null {
  for (const [field, id] of referencesIn(kind, op.fields)) {
    const target = context.find(id);
    if (!target || target === "foreign" || !canReferTo(context.writer, kind, field, op, target)) {
      return { code: "not_found" };
    }
    if (isPurged(target) && field === kind.belongsTo) return { code: "deleted" };
  }
  return null;
}

/** A stamp from the future would win for ever, so it counts as written now. */
const clamp = (stamp: Stamp, existing: StoredRecord | undefined, now: number): Stamp =>
  timeOf(stamp) > now ? nextStamp(existing ? newestStampIn(existing) : "", now, deviceOf(stamp)) : stamp;

function withClampedStamps(op: Op, now: number): Op {
  if (op.op !== "create" || !(op.created || op.stamps || op.deletion)) return op;
  const stamps = Object.entries(op.stamps ?? {}).map(([field, stamp]) => [
    field,
    clamp(stamp, undefined, now),
  ]);
  return {
    ...op,
    created: op.created && clamp(op.created, undefined, now),
    stamps: Object.fromEntries(stamps),
    deletion: op.deletion && { ...op.deletion, stamp: clamp(op.deletion.stamp, undefined, now) },
  };
}
