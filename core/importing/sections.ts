// Splits a sheet that holds several tables, each under its own header, as some apps' backups do.
import { fold } from "../text/fold";
import { ASSET_LAYOUT } from "./assetLayout";
import { isFilled, type Cell } from "./cell";
import { HISTORY_LAYOUT } from "./historyLayout";
import type { Layout } from "./layout";
import { SHEET_COLUMNS_LIMIT } from "./limits";
import { knownNamesIn, loneCellOf, tableOf, type Row, type Table } from "./table";

const MOST_SECTIONS = 50;
const RULED = /^[\s\-–—=_*|+:`]*$/;

/** It is empty, or only draws a line across the page. */
export const isBlank = (cells: Cell[]): boolean => cells.every((cell) => RULED.test(String(cell)));

function isAllWords({ cells }: Row): boolean {
  const filled = cells.filter(isFilled);
  const isFigure = (cell: Cell): boolean => /^\P{L}*\d/u.test(String(cell));
  return filled.length > 1 && cells.length <= SHEET_COLUMNS_LIMIT && !filled.some(isFigure);
}

/** Two names may be chance, as in "Bess, Car, Garage", so they count only in a wider row. */
function namesColumns({ cells }: Row, header?: Row): boolean {
  const known = Math.max(...[ASSET_LAYOUT, HISTORY_LAYOUT].map((layout) => knownNamesIn(cells, layout)));
  return known > 2 || (known === 2 && (!header || cells.length > header.cells.length));
}

const wordsOf = ({ cells }: Row): string => fold(cells.join());

/** Each section's lines, from its title if it has one. */
function sectionsOf(lines: Row[]): Row[][] {
  const starts = [0];
  let header: Row | undefined;
  const followsGap = (index: number): boolean =>
    (lines[index]?.line ?? 0) > (lines[index - 1]?.line ?? 0) + 1;

  for (const [index, row] of lines.entries()) {
    const title = loneCellOf(lines[index - 1]);
    const isSetApart = !index || title !== undefined || followsGap(index);
    if (!isSetApart || !isAllWords(row) || (header && wordsOf(row) === wordsOf(header))) continue;

    // Under a title, words of another width head a table even if none of them is known.
    const isTitled = title !== undefined && (title.startsWith("#") || followsGap(index - 1));
    const width = row.cells.length;
    const hasOwnWidth = !!header && width !== header.cells.length && width === lines[index + 1]?.cells.length;
    if (!(isTitled && hasOwnWidth) && !namesColumns(row, header)) continue;
    header = row;
    if (starts.push(title === undefined ? index : index - 1) > MOST_SECTIONS) break;
  }
  return starts.map((start, place) => lines.slice(start, starts[place + 1]));
}

/** Only those with rows. `name` is the sheet's own, in a workbook. */
export function tablesOf(lines: Row[], layout: Layout, name?: string, columnNumbers?: number[]): Table[] {
  const tables = sectionsOf(lines)
    .map((section) => tableOf(section, layout, columnNumbers))
    .filter(({ rows }) => rows.some(({ fault }) => fault !== "taken_as_header"));
  return tables.map((table) => ({
    ...table,
    name: tables.length > 1 ? [name, table.title].filter(Boolean).join(": ") : name,
  }));
}
