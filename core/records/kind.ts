// A kind of record: its schema, and the few facts that let sync treat every kind alike.
import type * as z from "zod";
import type { Day } from "../dates/day";
import { compareText } from "../text/fold";
import { problemOf, type FieldProblem } from "./problem";
import type { FieldValues, StoredRecord } from "./record";
import { brokenRules, type RecordRule } from "./rules";

type Shape = Record<string, z.ZodType>;

interface KindTraits {
  name: string;
  /** What may hold it. */
  parents: ("account" | "asset" | "project")[];
  /** What a project's contributor may do. "write" is all but deleting, and "own" is any change to what they wrote themselves. */
  contributor?: "read" | "write" | "own";
  /** Texts that are merged by paragraph when two phones edit them. */
  longTexts?: string[];
  /** Fields that hold hundredths of the project's currency. */
  amounts?: string[];
  /** Fields that name another record, or a list of them, with the kinds that it may be. */
  references?: Record<string, string[]>;
  /** References that may lead to another asset or project. */
  farReferences?: string[];
  /** The reference whose deletion deletes this record too. */
  belongsTo?: string;
  /** Fields that only the server writes. */
  serverFields?: string[];
  /** Only the server writes these records, but for one edit that their owner must be able to repeat after a restore. */
  serverOnly?: { but: FieldValues };
  /** The allowance that a record counts against, if any. */
  quota?: (record: StoredRecord) => string | null;
  /** What the schema of one field cannot say. Forms, imports, the phone and the server all check these. */
  rules?: RecordRule[];
}

export interface Kind<S extends Shape = Shape> extends KindTraits {
  shape: S;
  defaults: FieldValues;
}

export type FieldsOf<K extends Kind> = z.output<z.ZodObject<K["shape"]>>;
export type NewFieldsOf<K extends Kind> = z.input<z.ZodObject<K["shape"]>>;
/** A record's fields with their defaults filled in, for reading. */
export type Item<K extends Kind> = FieldsOf<K> & { id: string; record: StoredRecord };

export function defineKind<S extends Shape>(traits: KindTraits & { shape: S }): Kind<S> {
  const defaulted = Object.entries(traits.shape).filter(([, schema]) => schema.def.type === "default");
  return {
    ...traits,
    defaults: Object.fromEntries(defaulted.map(([name, schema]) => [name, schema.parse(undefined)])),
  };
}

export const itemOf = <K extends Kind>(kind: K, record: StoredRecord): Item<K> =>
  ({ ...kind.defaults, ...record.fields, id: record.id, record }) as Item<K>;

export const itemsOf = <K extends Kind>(kind: K, records: StoredRecord[]): Item<K>[] =>
  records.filter((record) => record.kind === kind.name).map((record) => itemOf(kind, record));

type Stored = { record: StoredRecord };

export const byCreation = ({ record: a }: Stored, { record: b }: Stored): number =>
  compareText(a.created, b.created) || compareText(a.id, b.id);

export const bySortOrder = (a: Stored & { sortOrder: number }, b: Stored & { sortOrder: number }): number =>
  a.sortOrder - b.sortOrder || byCreation(a, b);

/** The place after the last of `items`, which are in order. */
export const nextSortOrder = (items: { sortOrder: number }[]): number => (items.at(-1)?.sortOrder ?? 0) + 1;

export function shapeProblem(kind: Kind, fields: FieldValues, isWhole: boolean): FieldProblem | null {
  for (const [field, value] of Object.entries(fields)) {
    const schema = Object.hasOwn(kind.shape, field) ? kind.shape[field] : undefined;
    if (!schema) return { field, code: "unknown_field" };
    const issue = schema.safeParse(value).error?.issues[0];
    if (issue) return { field, ...problemOf(issue) };
  }
  const missing =
    isWhole && Object.keys(kind.shape).find((field) => !(field in fields || field in kind.defaults));
  return missing ? { field: missing, code: "required" } : null;
}

/** The first fault in a new record or, unless it `isWhole`, in those of its fields that are given. */
export function findProblem(
  kind: Kind,
  fields: FieldValues,
  isWhole: boolean,
  today: Day,
): FieldProblem | null {
  const existing = isWhole ? undefined : kind.defaults;
  return shapeProblem(kind, fields, isWhole) ?? brokenRules(kind, fields, today, existing)[0] ?? null;
}
