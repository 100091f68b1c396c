// Words for what an import asks.
import { plural, t } from "@lingui/core/macro";
import type { AssetType, Condition } from "@restoration/core/assets/asset";
import { LEAVE_EMPTY, YES, type Question } from "@restoration/core/importing/questions";
import type { MeterUnit } from "@restoration/core/meters/units";
import { CURRENCY_CHOICES } from "../../components/form/ChoiceFields";
import type { Choice } from "../../components/Pills";
import { conditionLabel, typeLabel } from "../../utils/assetWords";
import { meterLabel, meterUnitLabel } from "../../utils/meterWords";

export function questionWords({ id, kind, example, other = "", options, lines, meters = [] }: Question): {
  text: string;
  choices: Choice<string>[];
} {
  const rows = plural(lines.length, { one: "# row", other: "# rows" });
  const asking = (text: string, labelOf: (option: string) => string | undefined) => ({
    text,
    choices: options.map((value) => ({ value, label: labelOf(value) ?? value })),
  });
  const yesOrNo = (text: string, yes: string, no: string) =>
    asking(text, (option) => (option === YES ? yes : no));
  const [line = 0] = lines;
  switch (kind) {
    case "dateOrder": {
      const labels: Record<string, string> = {
        dayFirst: t`The day`,
        monthFirst: t`The month`,
        yearFirst: t`The year`,
      };
      return asking(t`In dates like ${example}, what comes first?`, (order) => labels[order]);
    }
    case "dayOfMonth": {
      const labels: Record<string, string> = {
        first: t`The first day`,
        last: t`The last day`,
        [LEAVE_EMPTY]: t`Keep as a fact, with no reminder`,
      };
      return asking(t`For a date like ${example}, which day of the month?`, (day) => labels[day]);
    }
    case "century":
      return asking(t`In years like ${example}, which century?`, (century) => t`The ${century}00s`);
    case "dateAbove":
      return yesOrNo(
        t`When was the work in the ${rows} with no date?`,
        t`Same day as the row above`,
        t`Leave out`,
      );
    case "loneName":
      return yesOrNo(
        example
          ? t`Line ${line} says only “${example}”. What is it?`
          : t`What about ${rows} more with only a name?`,
        t`An asset`,
        t`A heading`,
      );
    case "sameAsset":
      return yesOrNo(
        other
          ? t`Is “${example}” in line ${line} your “${other}”?`
          : t`What about ${rows} more that look like assets of yours?`,
        t`The same one`,
        t`A different one`,
      );
    case "sameEntry":
      return yesOrNo(
        id === kind
          ? t`What about ${rows} more that look like entries of yours?`
          : t`“${example}” in line ${line} is much like “${other}” in the logbook. Is it the same work?`,
        t`The same work`,
        t`Other work`,
      );
    case "fillIn":
      return yesOrNo(
        t`The sheet has more about ${rows} that you have already. Fill in what is empty?`,
        t`Fill it in`,
        t`Leave as it is`,
      );
    case "decimalMark":
      return asking(t`In numbers like ${example}, what are the last three figures?`, (mark) =>
        example.includes(mark) ? t`A fraction, after the decimal mark` : t`Part of a number in the thousands`,
      );
    case "type":
      return asking(
        example ? t`Which type is “${example}”?` : t`Which type for the ${rows} with none?`,
        (type) => typeLabel(type as AssetType),
      );
    case "condition":
      return asking(t`Which condition is “${example}”?`, (condition) =>
        conditionLabel(condition === LEAVE_EMPTY ? null : (Number(condition) as Condition)),
      );
    case "currency":
      return { text: t`Which currency are the amounts in?`, choices: CURRENCY_CHOICES };
    case "sign":
      return asking(t`Which currency is “${example}” in?`, (code) => code);
    case "meter":
      return {
        text: t`Which meter of ${other} is “${example}”?`,
        choices: meters.map((meter) => ({ value: meter.id, label: meterLabel(meter) })),
      };
    default:
      return asking(
        id === kind
          ? t`What does the meter count?`
          : t`On boats, airplanes and tractors, what does the meter count?`,
        (unit) => meterUnitLabel(unit as MeterUnit),
      );
  }
}
