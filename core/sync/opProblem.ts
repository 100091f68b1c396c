// The one check of an op's values, run by a phone before it queues the op and by the server before it takes it.
import type { Day } from "../dates/day";
import { shapeProblem, type Kind } from "../records/kind";
import type { Op } from "../records/ops";
import type { FieldProblem } from "../records/problem";
import type { StoredRecord } from "../records/record";
import { brokenRules } from "../records/rules";
import { applyOp } from "./merge";
import type { Stamp } from "./stamp";

interface Occasion {
  /** The record before the op, if there is one. */
  existing: StoredRecord | undefined;
  stamp: Stamp;
  today: Day;
}

export function opProblem(kind: Kind, op: Op, { existing, stamp, today }: Occasion): FieldProblem | null {
  if (!("fields" in op)) return null;
  const problem = shapeProblem(kind, op.fields, op.op === "create" && !existing);
  // What is resent after a rollback was accepted once, perhaps before there was a rule against it.
  const isResent = op.op === "create" && !!op.created;
  if (problem || isResent) return problem;
  const merged = applyOp(existing, op, stamp);
  if (!merged) return null;
  return brokenRules(kind, merged.fields, today, existing?.fields)[0] ?? null;
}
