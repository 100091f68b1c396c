// The text of a logbook entry's form, and how it becomes an entry.
import { METER_UNITS, type Asset } from "@restoration/core/assets/asset";
import type { Day } from "@restoration/core/dates/day";
import {
  entryKind,
  HISTORY_EVENTS,
  type Entry,
  type EntryFields,
  type EntryType,
} from "@restoration/core/logbook/entry";
import { meterReading } from "@restoration/core/records/fields";
import { brokenRules } from "@restoration/core/records/rules";
import * as z from "zod";
import { usualMeterUnit } from "../../utils/assetWords";
import { withRules } from "../../utils/formRules";
import {
  amountInput,
  amountText,
  dayText,
  looseDayInput,
  moneyOf,
  numberInput,
  numberText,
  required,
  textInput,
} from "../../utils/inputs";

const { shape } = entryKind;

export function entryFormSchema(type: EntryType, today: Day, existing?: Entry) {
  const form = z.object({
    // A valuation from a sheet may have no date, but an emptied field is a slip.
    date: existing?.date === null ? looseDayInput : required(looseDayInput),
    title: textInput(shape.title),
    note: textInput(shape.note),
    amount: amountInput,
    currency: z.string(),
    by: textInput(shape.by),
    meter: numberInput(meterReading),
    meterUnit: z.enum(METER_UNITS),
    activityIds: shape.activityIds.unwrap(),
    renewedUntil: existing?.renewedUntil ? required(looseDayInput) : looseDayInput,
    awardClass: textInput(shape.awardClass),
    result: textInput(shape.result),
    event: z.enum(HISTORY_EVENTS).nullable(),
  });
  return withRules(form, ({ amount = null, currency = "", ...fields }) =>
    brokenRules(entryKind, { ...fields, type, amount: moneyOf(amount, currency) }, today, existing),
  ).transform(({ amount, currency, meterUnit, renewedUntil, ...fields }) => ({
    fields: { ...fields, amount: moneyOf(amount, currency) },
    meterUnit,
    renewedUntil,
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
    renewedUntil: dayText(entry.renewedUntil),
    amount: amountText(entry.amount?.hundredths),
    currency: entry.amount?.currency ?? currency,
    meter: numberText(entry.meter),
    meterUnit: asset.meterUnit ?? usualMeterUnit(asset.type),
  };
}
