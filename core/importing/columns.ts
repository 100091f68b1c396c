// Which field each column of a table goes to.
import { yearOf, type Day } from "../dates/day";
import { USUAL_EXPIRY_YEARS } from "../dates/doubtfulDay";
import { fold } from "../text/fold";
import { isFilled, isNothing, type Cell } from "./cell";
import { writtenDatesIn } from "./cellDates";
import { DROP, isOwnExport, KEEP, lookUp, subjectOf, type HeaderMatch, type Layout } from "./layout";
import type { Table } from "./table";

export const CERTIFICATE = "certificate";

const SAMPLE_CELLS = 100;
const OF_THE_PAST = /\b(last|previous|done|since|sold|serviced|added|updated|modified|created)\b/i;

/** What the column's first cells may mean, each as a date. */
function datesIn({ rows }: Table, column: number, today: Day): string[][] {
  const sample: Cell[] = [];
  for (const { cells } of rows) {
    const cell = cells[column];
    if (isFilled(cell) && !isNothing(cell) && sample.push(cell) >= SAMPLE_CELLS) break;
  }
  return sample.map((cell) => writtenDatesIn(cell, yearOf(today) + USUAL_EXPIRY_YEARS));
}

const areMostlyDates = (cells: string[][]): boolean =>
  cells.filter((days) => days.length).length >= Math.max(1, cells.length / 2);

/** Either its header says so and it has a date, or it has dates that are still to come. */
function holdsExpiries(table: Table, column: number, today: Day): boolean {
  const label = table.labels[column] ?? "";
  const cells = datesIn(table, column, today);
  if (subjectOf(label).expires) return cells.some((days) => days.length);
  if (OF_THE_PAST.test(label) || !areMostlyDates(cells)) return false;
  const dates = cells.filter((days) => days.length);
  const isComing = (day: string): boolean => day > today;
  // "01/02" may be past in one order and to come in the other.
  return dates.some((days) => days.every(isComing)) || dates.every((days) => days.some(isComing));
}

/** Of two columns for one field, the one with the more telling name has it. */
export function matchColumns(table: Table, layout: Layout, today: Day): string[] {
  const { headers } = table;
  const named = headers.map((header) => lookUp(header, layout));
  const hasColumn = (field?: string): boolean => !!field && named.some((match) => match?.field === field);
  const found = named.map((match, column): HeaderMatch | undefined => {
    const { withDates, unless } = layout.fields[match?.field ?? ""] ?? {};
    if (!match || hasColumn(unless)) return undefined;
    const isExpiry = withDates && !hasColumn(withDates) && areMostlyDates(datesIn(table, column, today));
    return isExpiry ? { ...match, field: withDates } : match;
  });
  const isOutranked = ({ field, rank }: HeaderMatch, column: number): boolean =>
    found.some((other, index) => other?.field === field && (other.rank - rank || index - column) < 0);
  const offersCertificates = CERTIFICATE in layout.fields && !isOwnExport(headers);

  const targets = found.map((match, column) => {
    if (match && (match.field === DROP || !isOutranked(match, column))) return match.field;
    return offersCertificates && holdsExpiries(table, column, today) ? CERTIFICATE : KEEP;
  });
  // Coming dates under "Insurance date" are the asset's own expiry.
  targets.forEach((target, column) => {
    const own = layout.expiries.get(fold(subjectOf(table.labels[column] ?? "").subject))?.field;
    if (target === CERTIFICATE && own && !targets.includes(own)) targets[column] = own;
  });
  return targets;
}

/** Gives a column to `target`. Most fields have one column, so the one that had it is kept under its own header. */
export function reassign(targets: string[], column: number, target: string, { fields }: Layout): string[] {
  const takesOne = target !== DROP && !fields[target]?.isRepeated;
  return targets.map((current, index) =>
    index === column ? target : current === target && takesOne ? KEEP : current,
  );
}

export function certificateNameOf(label: string): string {
  const name = subjectOf(label).subject || label;
  return (name.charAt(0).toUpperCase() + name.slice(1)).slice(0, 80);
}
