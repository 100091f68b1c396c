// The text of one meter's reading in a form, and how it becomes a reading.
import type { Meter } from "@restoration/core/meters/meter";
import { storedMeterId, type Reading, type Replacement } from "@restoration/core/meters/reading";
import { meterUnit, type MeterUnit } from "@restoration/core/meters/units";
import { meterReading } from "@restoration/core/records/fields";
import * as z from "zod";
import { dayText, looseDayInput, numberInput, numberText, required } from "../../utils/inputs";

export interface TypedReading {
  reading: Reading;
  /** The meter was replaced between this reading and the next. */
  replacedAfter?: Replacement;
}

const figure = numberInput(meterReading);
const common = { meterId: z.string(), value: figure, unit: meterUnit };

/** Null if it is left empty. */
export const readingInput = z
  .discriminatedUnion("replaced", [
    z.object({
      ...common,
      replaced: z.literal("no"),
      oldValue: z.string(),
      newValue: z.string(),
      replacedOn: z.string(),
    }),
    z.object({
      ...common,
      replaced: z.enum(["before", "after"]),
      value: required(figure),
      oldValue: required(figure),
      newValue: required(figure),
      replacedOn: looseDayInput,
    }),
  ])
  .transform((typed): TypedReading | null => {
    if (typed.value === null) return null;
    const reading = { meterId: storedMeterId(typed.meterId), value: typed.value, unit: typed.unit };
    if (typed.replaced === "no") return { reading };
    const replaced = {
      oldValue: typed.oldValue,
      newValue: typed.newValue,
      date: typed.replacedOn ?? undefined,
    };
    return typed.replaced === "before"
      ? { reading: { ...reading, replaced } }
      : { reading, replacedAfter: replaced };
  });
export type ReadingText = z.input<typeof readingInput>;

/** A stored reading is edited in the unit that it was written in. */
export const readingText = (meter: Meter, usualUnit: MeterUnit, stored?: Reading): ReadingText => ({
  meterId: meter.id,
  value: numberText(stored?.value),
  unit: stored?.unit ?? meter.unit ?? usualUnit,
  replaced: stored?.replaced ? "before" : "no",
  oldValue: numberText(stored?.replaced?.oldValue),
  newValue: numberText(stored?.replaced?.newValue),
  replacedOn: dayText(stored?.replaced?.date),
});
