// The text of a logbook entry's form, and how it becomes an entry.
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Day } from "@restoration/core/dates/day";
import {
  entryKind,
  HISTORY_EVENTS,
  type Entry,
  type EntryFields,
  type EntryType,
} from "@restoration/core/logbook/entry";
import { metersToRead, readingOf } from "@restoration/core/meters/meter";
import { brokenRules } from "@restoration/core/records/rules";
import * as z from "zod";
import { withRules } from "../../utils/formRules";
import {
  amountInput,
  amountText,
  dayText,
  looseDayInput,
  moneyOf,
  required,
  textInput,
} from "../../utils/inputs";
import { usualMeterUnit } from "../../utils/meterWords";
import { readingInput, readingText } from "../meters/readingForm";

const { shape } = entryKind;

export function entryFormSchema(type: EntryType, today: Day, existing?: Entry) {
  const form = z.object({
    // A valuation from a sheet may have no date, but an emptied field is a slip.
    date: existing?.date === null ? looseDayInput : required(looseDayInput),
    title: textInput(shape.title),
    note: textInput(shape.note),
    privateNote: textInput(shape.privateNote),
    amount: amountInput,
    currency: z.string(),
    by: textInput(shape.by),
    readings: z.array(readingInput),
    activityIds: shape.activityIds.unwrap(),
    renewedUntil: existing?.renewedUntil ? required(looseDayInput) : looseDayInput,
    awardClass: textInput(shape.awardClass),
    result: textInput(shape.result),
    owner: textInput(shape.owner),
    event: z.enum(HISTORY_EVENTS).nullable(),
  });
  return withRules(form, ({ amount = null, currency = "", readings: typed, ...fields }) => {
    const readings = typed?.flatMap((each) => each?.reading ?? []);
    const written = { ...fields, type, amount: moneyOf(amount, currency), readings };
    return brokenRules(entryKind, written, today, existing).flatMap((problem) => {
      if (problem.field !== "readings") return problem;
      return readings ? { ...problem, field: "readings.0.value" } : [];
    });
  }).transform(({ amount, currency, readings, renewedUntil, ...fields }) => ({
    fields: { ...fields, amount: moneyOf(amount, currency) },
    readings,
    renewedUntil,
  }));
}

type Schema = ReturnType<typeof entryFormSchema>;
export type EntryFormValues = z.output<Schema>;

export function entryFormText(
  entry: Partial<EntryFields>,
  details: AssetDetails,
  currency: string,
  replacedMeterId?: string,
): z.input<Schema> {
  const { title = "", note = "", by = "", awardClass = "", result = "", event = null, readings = [] } = entry;
  return {
    ...{ title, note, by, awardClass, result, event },
    privateNote: entry.privateNote ?? "",
    owner: entry.owner ?? "",
    activityIds: entry.activityIds ?? [],
    date: dayText(entry.date),
    renewedUntil: dayText(entry.renewedUntil),
    amount: amountText(entry.amount?.hundredths),
    currency: entry.amount?.currency ?? currency,
    readings: metersToRead(details).map((meter) => {
      const text = readingText(meter, usualMeterUnit(details.asset.type), readingOf({ readings }, meter.id));
      return meter.id === replacedMeterId ? { ...text, replaced: "before" } : text;
    }),
  };
}
