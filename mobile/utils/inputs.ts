// Schemas that turn typed text into values. Forms pipe them into the record schemas of core.
import { finestPartOf, parseTypedDay, toTypedDay } from "@restoration/core/dates/typedDay";
import { localDay, yearOf, type LooseDay } from "@restoration/core/dates/day";
import { dayPartsIn } from "@restoration/core/dates/dayInWords";
import { USUAL_EXPIRY_YEARS } from "@restoration/core/dates/doubtfulDay";
import { parseHundredths, toTypedHundredths } from "@restoration/core/money/hundredths";
import { hundredths, type Money } from "@restoration/core/money/money";
import type { Problem } from "@restoration/core/records/problem";
import * as z from "zod";
import { monthNames } from "./format";
import { DAY_LAYOUT, DECIMAL_MARK } from "./locale";

type Input<T> = z.ZodType<T, string>;
type Reading<T> = { value: T } | Problem;

/** Empty text is null. */
function typed<T>(read: (text: string) => Reading<T>): Input<T | null> {
  return z.string().transform((text, context) => {
    const reading = text.trim() ? read(text.trim()) : { value: null };
    if ("value" in reading) return reading.value;
    context.issues.push({ code: "custom", params: reading, input: text });
    return z.NEVER;
  });
}

function readHundredths(text: string): Reading<number> {
  const parsed = parseHundredths(text, DECIMAL_MARK);
  return "problem" in parsed ? { code: parsed.problem } : { value: parsed.hundredths };
}

/** Adds a rule that a given value must keep. */
export const keeping = <T>(
  input: Input<T>,
  rule: (value: NonNullable<T>) => Problem | false | null,
): Input<T> =>
  input.check(({ value, issues }) => {
    const problem = value !== null && value !== undefined && rule(value);
    if (problem) issues.push({ code: "custom", params: problem, input: value });
  });

export const required = <T>(input: Input<T | null>): Input<T> =>
  input.transform((value, context) => {
    if (value !== null) return value;
    context.issues.push({ code: "custom", params: { code: "required" }, input: value });
    return z.NEVER;
  });

export const textInput = (rule: z.ZodType<string, string | undefined>): Input<string> =>
  z
    .string()
    .trim()
    .pipe(rule as Input<string>);

export const choiceInput = <T extends string>(choices: readonly T[]): Input<T> =>
  required(typed((text) => ({ value: choices.find((choice) => choice === text) ?? null })));

/** "3 June 2012" as "2012-06-03". Any other text is left as it is. */
function inFigures(text: string): string {
  const parts = dayPartsIn(text.split(/[\s,./-]+/).filter(Boolean), monthNames());
  return parts?.year ? [parts.year, parts.month, parts.day].filter(Boolean).join("-") : text;
}

/** A year of two digits is read as at most `yearsAhead` from now. */
const typedDay = (yearsAhead: number): Input<LooseDay | null> =>
  typed<LooseDay>((text) => {
    const latestYear = yearOf(localDay(Date.now())) + yearsAhead;
    const value = parseTypedDay(inFigures(text), DAY_LAYOUT.order, latestYear);
    return value ? { value } : { code: "bad_date" };
  });

/** The day, month or year of a past event. */
export const looseDayInput = typedDay(0);

export const dayInput = keeping(
  typedDay(USUAL_EXPIRY_YEARS),
  (day) => finestPartOf(day) !== "day" && { code: "partial_date" },
);

export const laterThan = (earlier: LooseDay): Input<LooseDay> =>
  required(keeping(dayInput, (day) => day <= earlier && { code: "past_date" }));

export const amountInput: Input<number | null> = typed(readHundredths).pipe(hundredths.nullable());

export const amountOrZero: Input<number> = amountInput.transform((amount) => amount ?? 0);

/** The id of a record that must be chosen. */
export const idInput: Input<string> = required(typed((value) => ({ value })));

export const numberInput = (rule: z.ZodType<number, number>): Input<number | null> =>
  typed(readHundredths)
    .transform((value) => (value === null ? null : value / 100))
    .pipe(rule.nullable());

export const moneyOf = (hundredths: number | null, currency: string): Money | null =>
  hundredths === null ? null : { hundredths, currency };

export const dayText = (day: LooseDay | null | undefined): string => (day ? toTypedDay(day, DAY_LAYOUT) : "");

export const amountText = (hundredths: number | null | undefined): string =>
  hundredths === null || hundredths === undefined ? "" : toTypedHundredths(hundredths, DECIMAL_MARK);

export const numberText = (value: number | null | undefined): string =>
  amountText(typeof value === "number" ? Math.round(value * 100) : null);
