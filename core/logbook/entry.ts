// One dated line in an asset's logbook. Completions, valuations and meter readings are all entries.
import * as z from "zod";
import { condition } from "../assets/asset";
import { meterIdOf, reading } from "../meters/reading";
import { money } from "../money/money";
import { day, line, longText, looseDay, orNull, recordId } from "../records/fields";
import { defineKind, type FieldsOf, type Item, type NewFieldsOf } from "../records/kind";
import { notInFuture, type RecordRule } from "../records/rules";

export const HISTORY_EVENTS = ["built", "bought", "sold", "restored", "other"] as const;
export type HistoryEvent = (typeof HISTORY_EVENTS)[number];
const RENEWALS = ["insurance", "registration", "certificate"] as const;
export type Renewal = (typeof RENEWALS)[number];

const MOST_JOBS_PER_ENTRY = 500;
const MOST_READINGS_PER_ENTRY = 100;

/** At most one for each meter. */
const readings = z
  .array(reading)
  .max(MOST_READINGS_PER_ENTRY)
  .refine((all) => new Set(all.map(meterIdOf)).size === all.length);

const entryType = z.enum([
  "service",
  "renewal",
  "reading",
  "valuation",
  "condition",
  "award",
  "history",
  "note",
]);
export type EntryType = z.infer<typeof entryType>;

function isBlank(value: unknown): boolean {
  if (Array.isArray(value)) return !value.length;
  return typeof value === "string" ? !value.trim() : value === null;
}

/** Any of `standIns` will do in its place. */
const requiredFor = (types: EntryType[], field: string, standIns: string[] = []): RecordRule => ({
  field,
  alsoGuards: ["type", ...standIns],
  problemIn: (entry) =>
    types.includes(entry.type as EntryType) && [field, ...standIns].every((name) => isBlank(entry[name]))
      ? { code: "required" }
      : null,
});

export const entryKind = defineKind({
  name: "entry",
  parents: ["asset"],
  longTexts: ["note", "privateNote"],
  references: { activityIds: ["activity"], certificateId: ["certificate"], defectActivityId: ["activity"] },
  rules: [
    requiredFor(entryType.exclude(["valuation"]).options, "date"),
    notInFuture("date"),
    // An old bill may say what it cost and not what it was for.
    requiredFor(["service"], "title", ["amount", "note", "privateNote", "by", "readings"]),
    requiredFor(["award"], "title"),
    requiredFor(["valuation"], "amount"),
    requiredFor(["reading"], "readings"),
    requiredFor(["note"], "note"),
  ],
  shape: {
    type: entryType,
    /** Null for an imported valuation whose sheet gave no date. */
    date: orNull(looseDay),
    /** The day that it was on the phone that wrote it. */
    writtenOn: orNull(day),
    /** The work done, the certificate renewed, or the event where an award was won. */
    title: line,
    note: longText,
    /** A cost, a price or a value. */
    amount: orNull(money),
    /** Who did the work, or the source of a valuation. */
    by: line,
    readings: readings.default([]),
    /** The jobs that this work completes. */
    activityIds: z.array(recordId).max(MOST_JOBS_PER_ENTRY).default([]),
    renewal: orNull(z.enum(RENEWALS)),
    certificateId: orNull(recordId),
    renewedUntil: orNull(looseDay),
    expiryBefore: orNull(day),
    /** Empty unless the renewal replaced them. */
    issuerBefore: line,
    numberBefore: line,
    /** For a note of why a job could not be done. */
    defectActivityId: orNull(recordId),
    awardClass: line,
    result: line,
    event: orNull(z.enum(HISTORY_EVENTS)),
    /** Who owned the asset from this event on. */
    owner: line,
    condition: orNull(condition),
    conditionBefore: orNull(condition),
    /** What a sheet held that could not be read. Nobody has checked it, so it is not handed over. */
    privateNote: longText,
  },
});
export type Entry = Item<typeof entryKind>;
export type EntryFields = FieldsOf<typeof entryKind>;
export type NewEntry = NewFieldsOf<typeof entryKind>;
