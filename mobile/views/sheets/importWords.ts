// Words for an import's columns and faults.
import { t } from "@lingui/core/macro";
import type { AssetType } from "@restoration/core/assets/asset";
import type { RowProblem } from "@restoration/core/importing/reader";
import { fieldLabel } from "../../utils/fieldWords";
import { excerptOf } from "../../utils/format";
import { problemWords } from "../../utils/problemWords";

export interface PreviewLine {
  /** Of its row in the sheet. */
  line: number;
  /** It is worded only when it is drawn. */
  words: () => { label: string; detail: string };
  /** The collection has it already. */
  isKnown?: boolean;
  type?: AssetType;
}

/** Of a field that a column can go to. */
export function columnLabel(field: string): string {
  const labels: Record<string, string> = {
    certificate: t`A certificate's expiry`,
    hours: t`Engine hours`,
    meterUnit: t`Meter's unit`,
    meterDate: t`Date of the reading`,
    purchaseDate: t`Purchase date`,
    purchasePrice: t`Purchase price`,
    day: t`Day`,
    month: t`Month`,
  };
  return labels[field] ?? fieldLabel(field);
}

export function causeOf({ code, limit = 0, cell }: RowProblem): string {
  const value = excerptOf(cell, 40);
  switch (code) {
    case "open_quote":
      return t`A quotation mark is not closed.`;
    case "extra_cells":
      return t`It has more cells than the header. A value with a comma needs quotation marks.`;
    case "taken_as_header":
      return t`It is taken as the header. If it is not one, tap to bring it in.`;
    case "total_row":
      return t`It looks like a total.`;
    case "heading_row":
      return t`“${value}” looks like a heading or a footnote.`;
    case "stray_cell":
      return t`“${value}” stands alone, under no header.`;
    case "negative":
      return t`“${value}” is below zero, like a refund, so it is not counted.`;
    case "left_out":
      return t`You left it out.`;
    case "rounded_number":
      return t`A spreadsheet has rounded this number to ${value}, and its last digits are gone.`;
    case "other_unit":
      return t`“${value}” is not in the unit of this asset's meter.`;
    case "merged_amount":
      return t`“${value}” is shared with the row above, and is counted only there.`;
    case "needs_date":
      return t`“${value}” needs a purchase date to go into the logbook.`;
    case "only_year":
      return t`“${value}” is not a whole date, so only the year is taken.`;
    case "other_order":
      return t`“${value}” can only be read the other way round from the rest.`;
    case "same_vin":
      return t`Line ${limit} has “${value}” too. If both are one asset, leave one of them out.`;
    default: {
      const cause = problemWords({ code, limit });
      return value ? t`“${value}” ${cause}.` : t`A value ${cause}.`;
    }
  }
}

export const problemLine = (problem: RowProblem, keptWords: string): PreviewLine => ({
  line: problem.line,
  words: () => {
    const { line, outcome } = problem;
    // A field that has no column goes by its own name.
    const column = problem.code === "required" ? fieldLabel(problem.column) : problem.column;
    return {
      label: column ? t`Line ${line}, column ${column}` : t`Line ${line}`,
      detail: outcome === "keptAsText" ? `${causeOf(problem)} ${keptWords}` : causeOf(problem),
    };
  },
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

/** The button that writes, which is null if there is nothing to write, and what is said afterwards. */
export function saveWords(
  addedCount: number,
  filledCount: number,
  counted: (count: number) => string,
): { saveLabel: string | null; message: string } {
  const [added, filled] = [counted(addedCount), counted(filledCount)];
  if (!filledCount)
    return { saveLabel: addedCount ? t`Import ${added}` : null, message: t`${added} imported.` };
  if (!addedCount) return { saveLabel: t`Fill in ${filled}`, message: t`${filled} filled in.` };
  return {
    saveLabel: t`Import ${added}, and fill in ${filled}`,
    message: t`${added} imported, and ${filled} filled in.`,
  };
}
