// The asset form's text, and how it becomes a record.
import {
  ASSET_TYPES,
  assetKind,
  condition,
  yearProblem,
  type AssetFields,
} from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Valuation } from "@restoration/core/assets/valuation";
import type { Day, LooseDay } from "@restoration/core/dates/day";
import { entryKind, type Renewal } from "@restoration/core/logbook/entry";
import { conditionOf, newestValuation } from "@restoration/core/logbook/timeline";
import { findProblem } from "@restoration/core/records/kind";
import { failsAs, type Problem } from "@restoration/core/records/problem";
import * as z from "zod";
import {
  amountInput,
  amountText,
  choiceInput,
  dayInput,
  dayText,
  keeping,
  looseDayInput,
  moneyOf,
  numberInput,
  numberText,
  textInput,
} from "../../utils/inputs";

const { shape } = assetKind;
const TEXTS = [
  "name",
  "make",
  "model",
  "vin",
  "keptAt",
  "titleNo",
  "registrationNo",
  "insurer",
  "policyNo",
  "insurerContact",
  "history",
  "awards",
  "archiveNotes",
] as const;

const forEachText = <T>(value: (name: (typeof TEXTS)[number]) => T) =>
  Object.fromEntries(TEXTS.map((name) => [name, value(name)])) as Record<(typeof TEXTS)[number], T>;

export const yearInput = numberInput(shape.year.unwrap().unwrap());

export function assetFormSchema(today: Day, details?: AssetDetails) {
  const current = details && newestValuation(details.entries);
  // An unchanged date is not judged again: it may come from a phone that is a day ahead.
  const dateProblem = (date: LooseDay): Problem | null =>
    date === current?.date ? null : findProblem(entryKind, { date }, false, today);
  return z
    .object({
      ...forEachText((name) => textInput(shape[name])),
      type: choiceInput(ASSET_TYPES),
      year: keeping(yearInput, (year) => yearProblem(year, today)),
      condition: condition.nullable(),
      valuation: amountInput,
      currency: z.string(),
      valuationDate: keeping(looseDayInput, dateProblem),
      registrationExpiry: dayInput,
      insuranceExpiry: dayInput,
      agreedValue: amountInput,
      agreedCurrency: z.string(),
      premium: amountInput,
      premiumCurrency: z.string(),
    })
    .refine(({ valuation, valuationDate }) => valuation !== null || !(current || valuationDate), {
      ...failsAs("required"),
      path: ["valuation"],
    })
    .transform(
      ({
        valuation,
        currency,
        valuationDate,
        agreedCurrency,
        premiumCurrency,
        ...typed
      }): AssetFormValues => {
        const amount = moneyOf(valuation, currency);
        return {
          fields: {
            ...typed,
            agreedValue: moneyOf(typed.agreedValue, agreedCurrency),
            premium: moneyOf(typed.premium, premiumCurrency),
          },
          valuation: amount && { amount, date: valuationDate },
        };
      },
    );
}

type SetElsewhere = `${Renewal}${"Lead" | "NotRenewed"}` | "laidUpUntil" | "coverPhotoId" | "archived";

export interface AssetFormValues {
  fields: Omit<AssetFields, SetElsewhere>;
  valuation: Valuation | null;
}
export type AssetFormText = z.input<ReturnType<typeof assetFormSchema>>;

export function assetFormText(defaultCurrency: string, details?: AssetDetails): AssetFormText {
  const asset = details?.asset;
  const valuation = details && newestValuation(details.entries);
  const currency = valuation?.amount.currency ?? defaultCurrency;
  return {
    ...forEachText((name) => asset?.[name] ?? ""),
    type: asset?.type ?? "",
    year: numberText(asset?.year),
    condition: details ? conditionOf(details) : null,
    valuation: amountText(valuation?.amount.hundredths),
    currency,
    valuationDate: dayText(valuation?.date),
    registrationExpiry: dayText(asset?.registrationExpiry),
    insuranceExpiry: dayText(asset?.insuranceExpiry),
    agreedValue: amountText(asset?.agreedValue?.hundredths),
    agreedCurrency: asset?.agreedValue?.currency ?? currency,
    premium: amountText(asset?.premium?.hundredths),
    premiumCurrency: asset?.premium?.currency ?? currency,
  };
}
