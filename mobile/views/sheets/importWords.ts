// Words for an import's questions and faults.
import { plural, t } from "@lingui/core/macro";
import type { AssetType, Condition } from "@restoration/core/assets/asset";
import type { Question } from "@restoration/core/importing/questions";
import { LEAVE_EMPTY, type RowProblem } from "@restoration/core/importing/readRows";
import type { MeterUnit } from "@restoration/core/meters/units";
import { CURRENCY_CHOICES } from "../../components/form/ChoiceFields";
import type { Choice } from "../../components/Pills";
import { conditionLabel, typeLabel } from "../../utils/assetWords";
import { meterLabel, meterUnitLabel } from "../../utils/meterWords";
import { problemWords } from "../../utils/problemWords";

export interface PreviewLine {
  id: string;
  label: string;
  detail: string;
}

export function questionWords({ kind, example, options, lines, meters = [] }: Question): {
  text: string;
  choices: Choice<string>[];
} {
  const rows = plural(lines.length, { one: "# row", other: "# rows" });
  const asking = (text: string, labelOf: (option: string) => string | undefined) => ({
    text,
    choices: options.map((value) => ({ value, label: labelOf(value) ?? value })),
  });
  switch (kind) {
    case "dateOrder": {
      const labels: Record<string, string> = {
        dayFirst: t`The day`,
        monthFirst: t`The month`,
        yearFirst: t`The year`,
      };
      return asking(t`In dates like ${example}, what comes first?`, (order) => labels[order]);
    }
    case "decimalMark":
      return asking(t`In numbers like ${example}, what is the decimal mark?`, (mark) =>
        mark === "." ? t`A point` : t`A comma`,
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
        text: t`Which meter is “${example}”?`,
        choices: meters.map((meter) => ({ value: meter.id, label: meterLabel(meter) })),
      };
    case "meterUnit":
      return asking(t`What does the meter count?`, (unit) => meterUnitLabel(unit as MeterUnit));
    default:
      return asking(t`Whose rows in the sheet are this asset's?`, (name) => name);
  }
}

function causeOf({ code, limit, cell }: RowProblem): string {
  switch (code) {
    case "open_quote":
      return t`A quotation mark is not closed.`;
    case "extra_cells":
      return t`It has more cells than the header. A value with a comma needs quotation marks.`;
    case "taken_as_header":
      return t`It is taken as the header. If it is not one, add a header row above it.`;
    case "rounded_number":
      return t`A spreadsheet has rounded this number to ${cell}. Type it again in a cell formatted as text.`;
    case "total_row":
      return t`It looks like a total.`;
    case "other_unit":
      return t`“${cell}” is not in the unit of this asset's meter.`;
    default: {
      const [cause, value] = [
        problemWords({ code, limit }),
        cell.length > 40 ? `${cell.slice(0, 40)}…` : cell,
      ];
      return value ? t`“${value}” ${cause}` : t`A value ${cause}`;
    }
  }
}

export const problemLines = (problems: RowProblem[]): PreviewLine[] =>
  problems.map((problem, index) => {
    const { line, column } = problem;
    const label = column ? t`Line ${line}, column ${column}` : t`Line ${line}`;
    return { id: `problem ${index}`, label, detail: causeOf(problem) };
  });

/** What spreadsheet programs save CSV in. */
export const encodingChoices = (): { value: string; label: string }[] => [
  { value: "UTF-8", label: t`Unicode (UTF-8)` },
  { value: "UTF-16LE", label: t`Unicode (UTF-16)` },
  { value: "UTF-16BE", label: t`Unicode (UTF-16, big-endian)` },
  { value: "windows-1252", label: t`Western (Windows)` },
  { value: "macintosh", label: t`Western (Mac)` },
  { value: "cp850", label: t`Western (DOS)` },
  { value: "windows-1250", label: t`Central European` },
  { value: "windows-1251", label: t`Cyrillic` },
  { value: "windows-1254", label: t`Turkish` },
  { value: "shift_jis", label: t`Japanese` },
];
