// One dated line in an asset's logbook. Completions, valuations and meter readings are all entries.
import * as z from "zod";
import { condition } from "../assets/asset";
import { money } from "../money/money";
import { line, longText, looseDay, meterReading, orNull, recordId } from "../records/fields";
import { defineKind, type FieldsOf, type Item, type NewFieldsOf } from "../records/kind";

export const HISTORY_EVENTS = ["built", "bought", "sold", "restored", "other"] as const;
export type HistoryEvent = (typeof HISTORY_EVENTS)[number];
export const RENEWALS = ["insurance", "registration"] as const;
export type Renewal = (typeof RENEWALS)[number];

export const entryKind = defineKind({
  name: "entry",
  parents: ["asset"],
  longTexts: ["note"],
  references: { activityId: ["activity"] },
  shape: {
    type: z.enum(["service", "renewal", "reading", "valuation", "condition", "award", "history", "note"]),
    /** Null for an imported valuation whose sheet gave no date. */
    date: orNull(looseDay),
    /** The work done, or the event where an award was won. */
    title: line,
    note: longText,
    /** A cost, a price or a value. */
    amount: orNull(money),
    /** Who did the work, or the source of a valuation. */
    by: line,
    meter: orNull(meterReading),
    activityId: orNull(recordId),
    renewal: orNull(z.enum(RENEWALS)),
    renewedUntil: orNull(looseDay),
    awardClass: line,
    result: line,
    event: orNull(z.enum(HISTORY_EVENTS)),
    condition: orNull(condition),
    conditionBefore: orNull(condition),
  },
});
export type Entry = Item<typeof entryKind>;
export type EntryFields = FieldsOf<typeof entryKind>;
export type NewEntry = NewFieldsOf<typeof entryKind>;
export type EntryType = EntryFields["type"];
