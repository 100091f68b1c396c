// The four things that can happen to a record. Rules return lists of these, and each list is one change.
import * as z from "zod";
import type { Day } from "../dates/day";
import { stamp } from "../sync/stamp";
import type { FieldsOf, Item, Kind, NewFieldsOf } from "./kind";
import {
  address,
  addressOf,
  deletion,
  fieldValues,
  textVectors,
  versionVector,
  type Address,
  type FieldValues,
} from "./record";

export const op = z.discriminatedUnion("op", [
  address.extend({
    op: z.literal("create"),
    fields: fieldValues,
    /** Given only when a phone resends a record after a rollback. */
    created: stamp.optional(),
    stamps: z.record(z.string(), stamp).optional(),
    textVectors: textVectors.optional(),
    deleted: z.literal(true).optional(),
    deletion: deletion.optional(),
  }),
  address.extend({
    op: z.literal("edit"),
    fields: fieldValues,
    /** For each long text, the version that the editor started from. */
    baseTexts: z.record(z.string(), z.string()).optional(),
  }),
  address.extend({ op: z.literal("delete"), seen: versionVector.optional() }),
  address.extend({ op: z.literal("restore") }),
]);
export type Op = z.infer<typeof op>;

export const fieldsWrittenBy = (op: Op): FieldValues => ("fields" in op ? op.fields : {});

/** What rules need from the outside world. */
export interface RuleContext {
  today: Day;
  userId: string;
  newId: () => string;
}

export type Parent = Pick<Address, "assetId" | "projectId">;
export const IN_ACCOUNT: Parent = { assetId: null, projectId: null };
export const inAsset = (assetId: string): Parent => ({ assetId, projectId: null });

export const isSameValue = (a: unknown, b: unknown): boolean => {
  if (a === b) return true;
  if (typeof a !== "object" || typeof b !== "object" || !a || !b) return false;
  const keys = new Set([...Object.keys(a), ...Object.keys(b)]);
  return [...keys].every((key) => isSameValue((a as FieldValues)[key], (b as FieldValues)[key]));
};

export function create<K extends Kind>(kind: K, id: string, parent: Parent, fields: NewFieldsOf<K>): Op {
  const given = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && (value || value !== kind.defaults[name]),
  );
  const { assetId, projectId } = parent;
  return { op: "create", id, kind: kind.name, assetId, projectId, fields: Object.fromEntries(given) };
}

/** A form trims every text, touched or not, so outer spaces alone are no edit. */
export const isUnchanged = (value: unknown, existing: unknown): boolean =>
  isSameValue(value, existing) || (typeof existing === "string" && value === existing.trim());

/** Holds only what differs from `item`, which is the record as the user saw it. Empty if nothing does. */
export function edit<K extends Kind>(kind: K, item: Item<K>, patch: Partial<FieldsOf<K>>): Op[] {
  const changed = Object.entries(patch).filter(
    ([name, value]) => value !== undefined && !isUnchanged(value, (item as FieldValues)[name]),
  );
  if (!changed.length) return [];
  const texts = changed.map(([name]) => name).filter((name) => kind.longTexts?.includes(name));
  const baseTexts = Object.fromEntries(texts.map((name) => [name, String((item as FieldValues)[name])]));
  return [
    {
      op: "edit",
      ...addressOf(item.record),
      fields: Object.fromEntries(changed),
      ...(texts.length && { baseTexts }),
    },
  ];
}

/** Edits `existing`, or creates the record if there is none. */
export const save = <K extends Kind>(
  context: RuleContext,
  kind: K,
  existing: Item<K> | undefined,
  parent: Parent,
  fields: NewFieldsOf<K> & Partial<FieldsOf<K>>,
): Op[] => (existing ? edit(kind, existing, fields) : [create(kind, context.newId(), parent, fields)]);

export const remove = (target: Address): Op => ({ op: "delete", ...addressOf(target) });
export const restore = (target: Address): Op => ({ op: "restore", ...addressOf(target) });

/** Takes back a change, whose edits were all made to `before`. */
export const undoOf = (ops: Op[], before: FieldValues): Op[] =>
  ops.map((op) => {
    if (op.op !== "edit") return op.op === "delete" ? restore(op) : remove(op);
    const fields = Object.keys(op.fields).map((field) => [field, before[field]]);
    const baseTexts = Object.keys(op.baseTexts ?? {}).map((field) => [field, op.fields[field]]);
    return {
      ...op,
      fields: Object.fromEntries(fields),
      ...(op.baseTexts && { baseTexts: Object.fromEntries(baseTexts) }),
    };
  });
