// What reading a table needs, and what it finds wrong.
import type { AssetType } from "../assets/asset";
import type { Day } from "../dates/day";
import type { MeterUnit } from "../meters/units";
import type { Problem } from "../records/problem";
import type { DateOrder } from "./cellDates";
import type { Layout } from "./layout";
import type { Questions } from "./questions";
import type { Row, Table } from "./table";

/** What the owner has said about one row in the preview. */
export interface RowEdit {
  /** Corrected cells, by column. */
  cells?: Record<number, string>;
  /** True brings in a row that was taken for a heading or a total. */
  isIncluded?: boolean;
  /** It is not the asset or the entry that it was taken for. */
  isNew?: boolean;
  type?: AssetType;
}

/** The day, and what is usual for this owner. */
export interface Habits {
  today: Day;
  currency: string;
  dateOrder: DateOrder;
  meterUnitOf: (type: AssetType) => MeterUnit;
}

export interface Reader extends Habits {
  table: Table;
  targets: string[];
  layout: Layout;
  questions: Questions;
  /** By line. */
  edits: Record<number, RowEdit>;
}

export interface CellProblem {
  code:
    | Problem["code"]
    | NonNullable<Row["fault"]>
    | "total_row"
    | "heading_row"
    | "stray_cell"
    | "left_out"
    | "rounded_number"
    | "other_unit"
    | "merged_amount"
    | "needs_date"
    | "only_year"
    | "other_order"
    | "same_vin";
  /** For "same_vin", the line of the other row. */
  limit?: number;
}

export interface RowProblem extends CellProblem {
  line: number;
  /** Its header. Empty when the whole row is at fault. */
  column: string;
  cell: string;
  /** The row is left out; or it comes in, with the cell kept as text; or the cell is read, but worth a look. */
  outcome: "leftOut" | "keptAsText" | "read";
}

export function problemAt(
  { table }: Reader,
  { line, cells }: Row,
  column: number,
  { code, limit }: CellProblem,
  outcome: RowProblem["outcome"],
): RowProblem {
  return {
    line,
    column: table.labels[column] ?? "",
    cell: String(cells[column] ?? ""),
    code,
    limit,
    outcome,
  };
}

export const byLine = (a: { line: number }, b: { line: number }): number => a.line - b.line;
