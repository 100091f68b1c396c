// Which other records an op cannot be saved without, and which it only mentions.
import { kindNamed } from "../records/kinds";
import { fieldsWrittenBy, type Op } from "../records/ops";
import { addressOf } from "../records/record";
import { idsNamedBy, referencesIn } from "./access";

export const idsCreatedBy = (ops: Op[]): string[] =>
  ops.filter(({ op }) => op === "create").map(({ id }) => id);

/** An edit can leave any reference as it was. A new record needs its holder, and each reference with no default. */
export function optionalReferencesOf(op: Op): [field: string, id: string][] {
  const kind = kindNamed(op.kind);
  return referencesIn(kind, fieldsWrittenBy(op)).filter(
    ([field]) => op.op === "edit" || (!!kind && field in kind.defaults && field !== kind.belongsTo),
  );
}

export function idsRequiredBy(op: Op): string[] {
  const optionalIds = optionalReferencesOf(op).map(([, id]) => id);
  return idsNamedBy(op).filter((id) => !optionalIds.includes(id));
}

/** `op` with `ids` taken out of one field. Null if it would then write nothing. */
export function withoutReferences(op: Op, field: string, ids: string[]): Op | null {
  if (!("fields" in op)) return op;
  const { [field]: value, ...fields } = op.fields;
  const others = Array.isArray(value) ? value.filter((id: string) => !ids.includes(id)) : [];
  if (others.length) fields[field] = others;
  return Object.keys(fields).length ? { ...op, fields } : null;
}

/** The edit that writes just one of the fields of `op`. */
export const editOfField = (op: Op, field: string): Op => ({
  op: "edit",
  ...addressOf(op),
  fields: { [field]: fieldsWrittenBy(op)[field] },
});

/** The records whose edits may be sent again if this change is refused. */
export function idsEditedIfSplit(ops: Op[]): string[] {
  const canBeSplit = ops.length > 1 || ops.some((op) => optionalReferencesOf(op).length);
  return canBeSplit ? ops.filter(({ op }) => op === "edit").map(({ id }) => id) : [];
}
