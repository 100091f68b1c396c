// What every form with readings does before it saves.
import { t } from "@lingui/core/macro";
import type { LooseDay } from "@restoration/core/dates/day";
import type { Entry } from "@restoration/core/logbook/entry";
import { readingOf, type Meter } from "@restoration/core/meters/meter";
import type { DropExplanation } from "@restoration/core/meters/meterChanges";
import type { Reading } from "@restoration/core/meters/reading";
import { isSameValue } from "@restoration/core/records/ops";
import type { FieldProblem } from "@restoration/core/records/problem";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import type { Draft } from "../../hooks/useDraft";
import { problemWords } from "../../utils/problemWords";
import { askAboutReading } from "./askAboutReading";
import type { ReadingText, TypedReading } from "./readingForm";
import { settleReading, type SettledReading } from "./settleReading";

function showProblem(form: UseFormReturn, name: string, { field, ...problem }: FieldProblem): void {
  if (field === "date")
    form.setError(`${name}.replacedOn`, { message: t`must lie between the two readings` });
  else form.setError(`${name}.${field}`, { message: problemWords(problem) });
}

/**
 * The form's `readings` are those of `meters`, in order, and `entry` is the one that it edits. Gives the readings to
 * save by their meter, or undefined if the owner has gone back to the form.
 */
export async function settleFormReadings<Text extends FieldValues & { readings: ReadingText[] }, Checked>(
  draft: Draft<Text, Checked>,
  meters: Meter[],
  { readings, date }: { readings: (TypedReading | null)[]; date: LooseDay | null },
  entry?: Entry,
): Promise<Map<Meter, SettledReading> | undefined> {
  const form = draft as unknown as UseFormReturn;
  const settled = new Map<Meter, SettledReading>();
  for (const [index, meter] of meters.entries()) {
    const name = `readings.${index}`;
    const isUntouched = isSameValue(form.getValues(name), form.formState.defaultValues?.readings[index]);
    const kept = entry && isUntouched ? readingOf(entry, meter.id) : undefined;
    const typed = kept ? { reading: kept } : readings[index];
    if (!typed) continue;
    settled.set(meter, typed);
    if (!date || (kept && date === entry?.date)) continue;

    const source = { entryId: entry?.id ?? "", date };
    const outcome = await settleReading(
      meter,
      typed,
      source,
      async (doubt) => (await askAboutReading(meter, doubt)) ?? "slip",
    );
    if ("isSlip" in outcome) form.setFocus(`${name}.value`);
    if ("needsReplacement" in outcome) form.setValue(`${name}.replaced`, outcome.needsReplacement);
    if ("problem" in outcome) showProblem(form, name, outcome.problem);
    if (!("reading" in outcome)) return undefined;
    settled.set(meter, outcome);
  }
  return settled;
}

export const readingsIn = (settled: Iterable<SettledReading>): Reading[] =>
  [...settled].map(({ reading }) => reading);

export const explanationsIn = (settled: Iterable<SettledReading>): DropExplanation[] =>
  [...settled].flatMap(({ explanation }) => explanation ?? []);
