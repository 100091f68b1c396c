// What a record must keep to besides its schema: rules that read today's date, or more than one field.
import type { Day } from "../dates/day";
import { isSameValue } from "./ops";
import type { FieldProblem, Problem } from "./problem";
import type { FieldValues } from "./record";

export interface RecordRule {
  /** The field that is at fault when the rule is broken. */
  field: string;
  /** The other fields whose change is checked against it. */
  alsoGuards?: string[];
  problemIn: (record: FieldValues, today: Day) => Problem | null;
}

export const notInFuture = (field: string): RecordRule => ({
  field,
  problemIn: ({ [field]: day }, today) =>
    typeof day === "string" && day > today ? { code: "future_date" } : null,
});

/**
 * The rules that writing `written` would break, to `existing` or to a new record. Only a rule whose fields change is
 * asked, so a record that is older than the rule, or was dated in a zone a day ahead, stays editable.
 */
export function brokenRules(
  kind: { defaults: FieldValues; rules?: RecordRule[] },
  written: FieldValues,
  today: Day,
  existing?: FieldValues,
): FieldProblem[] {
  const before = { ...kind.defaults, ...existing };
  const changes = Object.entries(written).filter(
    ([field, value]) => value !== undefined && !isSameValue(value, before[field]),
  );
  const changed = Object.fromEntries(changes);
  const after = { ...before, ...changed };
  return (kind.rules ?? []).flatMap(({ field, alsoGuards = [], problemIn }) => {
    const isAsked = !existing || [field, ...alsoGuards].some((name) => name in changed);
    const problem = isAsked && problemIn(after, today);
    return problem ? [{ field, ...problem }] : [];
  });
}
