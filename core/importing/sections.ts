// Splits a sheet that holds several tables, each under its own header, as some apps' backups do.
import { fold } from "../text/fold";
import { ASSET_LAYOUT } from "./assetLayout";
import { isFilled, type Cell } from "./cell";
import { HISTORY_LAYOUT } from "./historyLayout";
import type { Layout } from "./layout";
import { SHEET_COLUMNS_LIMIT } from "./limits";
import { knownNamesIn, tableOf, type Row, type Table } from "./table";

const MOST_SECTIONS = 50;
const RULED = /^[\s\-–—=_*|+:`]*$/;

/** It is empty, or only draws a line across the page. */
export const isBlank = (cells: Cell[]): boolean => cells.every((cell) => RULED.test(String(cell)));

function loneCellOf(row: Row | undefined): string | undefined {
  const filled = row?.cells.filter(isFilled) ?? [];
  return filled.length === 1 ? String(filled[0]) : undefined;
}

function isAllWords({ cells }: Row): boolean {
  const filled = cells.filter(isFilled);
  const isFigure = (cell: Cell): boolean => /^\P{L}*\d/u.test(String(cell));
  return filled.length > 1 && cells.length <= SHEET_COLUMNS_LIMIT && !filled.some(isFigure);
}

function namesColumns({ cells }: Row): boolean {
  const known = Math.max(...[ASSET_LAYOUT, HISTORY_LAYOUT].map((layout) => knownNamesIn(cells, layout)));
  return known > 2 || (known === 2 && cells.filter(isFilled).length < 5);
}

const wordsOf = ({ cells }: Row): string => fold(cells.join());

function sectionsOf(lines: Row[]): { title?: string; lines: Row[] }[] {
  const sections: { title?: string; header?: Row; lines: Row[] }[] = [{ lines: [] }];
  const followsGap = (index: number): boolean =>
    (lines[index]?.line ?? 0) > (lines[index - 1]?.line ?? 0) + 1;

  lines.forEach((row, index) => {
    const current = sections.at(-1) ?? { lines: [] };
    const title = loneCellOf(lines[index - 1]);
    const isSetApart = !index || title !== undefined || followsGap(index);
    if (!isSetApart || !isAllWords(row)) return current.lines.push(row);

    // Under a title, words of another width head a table even if none of them is known.
    const isTitled = title !== undefined && (title.startsWith("#") || followsGap(index - 1));
    const width = row.cells.length;
    const hasOwnWidth = width !== current.header?.cells.length && width === lines[index + 1]?.cells.length;
    const isHeader = namesColumns(row) || (isTitled && hasOwnWidth && !!current.header);
    const isSameTable = !!current.header && wordsOf(row) === wordsOf(current.header);
    if (!isHeader || isSameTable || sections.length > MOST_SECTIONS) return current.lines.push(row);

    if (title !== undefined) current.lines.pop();
    sections.push({ title: title?.replace(/^#+\s*/, ""), header: row, lines: [row] });
  });
  return sections;
}

/** Only those with rows. `name` is the sheet's own, in a workbook. */
export function tablesOf(lines: Row[], layout: Layout, name?: string, columnNumbers?: number[]): Table[] {
  const tables = sectionsOf(lines)
    .map(({ title, lines }) => ({ ...tableOf(lines, layout, columnNumbers), title }))
    .filter(({ rows }) => rows.some(({ fault }) => fault !== "taken_as_header"));
  return tables.map((table) => ({
    ...table,
    name: tables.length > 1 ? [name, table.title].filter(Boolean).join(": ") : name,
  }));
}
