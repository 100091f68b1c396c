// The text of a logbook entry's form, and how it becomes an entry.
import { METER_UNITS, type Asset } from "@restoration/core/assets/asset";
import type { Day } from "@restoration/core/dates/day";
import { entryKind, HISTORY_EVENTS, type EntryFields, type EntryType } from "@restoration/core/logbook/entry";
import { meterReading, requiredText, LONG_TEXT_LIMIT } from "@restoration/core/records/fields";
import * as z from "zod";
import { usualMeterUnit } from "../../utils/assetWords";
import {
  amountInput,
  amountText,
  dayText,
  looseDayInput,
  moneyOf,
  notAfter,
  numberInput,
  numberText,
  required,
  textInput,
} from "../../utils/inputs";

const { shape } = entryKind;

export function entryFormSchema(type: EntryType, today: Day, mayBeUndated: boolean) {
  const date = notAfter(looseDayInput, today);
  const meter = numberInput(meterReading);
  return z
    .object({
      date: mayBeUndated ? date : required(date),
      title: textInput(type === "service" || type === "award" ? requiredText() : shape.title),
      note: textInput(type === "note" ? requiredText(LONG_TEXT_LIMIT) : shape.note),
      amount: type === "valuation" ? required(amountInput) : amountInput,
      currency: z.string(),
      by: textInput(shape.by),
      meter: type === "reading" ? required(meter) : meter,
      meterUnit: z.enum(METER_UNITS),
      activityIds: shape.activityIds.unwrap(),
      awardClass: textInput(shape.awardClass),
      result: textInput(shape.result),
      event: z.enum(HISTORY_EVENTS).nullable(),
    })
    .transform(({ amount, currency, meterUnit, ...fields }) => ({
      fields: { ...fields, amount: moneyOf(amount, currency) },
      meterUnit,
    }));
}

type Schema = ReturnType<typeof entryFormSchema>;
export type EntryFormValues = z.output<Schema>;

export function entryFormText(entry: Partial<EntryFields>, asset: Asset, currency: string): z.input<Schema> {
  const { title = "", note = "", by = "", awardClass = "", result = "", event = null } = entry;
  return {
    ...{ title, note, by, awardClass, result, event },
    activityIds: entry.activityIds ?? [],
    date: dayText(entry.date),
    amount: amountText(entry.amount?.hundredths),
    currency: entry.amount?.currency ?? currency,
    meter: numberText(entry.meter),
    meterUnit: asset.meterUnit ?? usualMeterUnit(asset.type),
  };
}
