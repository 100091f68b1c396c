// The file being imported, and what the user has said about it.
import type { DateOrder } from "@restoration/core/importing/cellDates";
import { matchColumns, reassign } from "@restoration/core/importing/columns";
import type { Layout } from "@restoration/core/importing/layout";
import { Questions, type Answers, type Question } from "@restoration/core/importing/questions";
import type { Reader, RowEdit } from "@restoration/core/importing/reader";
import type { Table } from "@restoration/core/importing/table";
import { useMemo, useState } from "react";
import { loadSheetTools } from "../../data/sheets/loadSheetTools";
import { useDefaultCurrency } from "../../hooks/useAccountRecords";
import { askToDiscard } from "../../hooks/useLeaveGuard";
import { useToday } from "../../hooks/useToday";
import { pickSheet, type SheetFile } from "../../services/files/pickSheet";
import { DAY_LAYOUT } from "../../utils/locale";
import { usualMeterUnit } from "../../utils/meterWords";

export interface OpenSheet extends Pick<Reader, "layout" | "table" | "targets" | "edits"> {
  file: SheetFile;
  tables: Table[];
  answers: Answers;
}

export interface SheetControls {
  sheet?: OpenSheet;
  /** Why the last file could not be read. */
  failure: unknown;
  hasCorrections: boolean;
  chooseFile(): Promise<void>;
  chooseEncoding(encoding: string): Promise<void>;
  chooseTable(table: Table): Promise<void>;
  assign(column: number, target: string): void;
  answer(id: string, value: string): void;
  editRow(line: number, edit: RowEdit): void;
  close(): void;
}

const USUAL_ORDER: DateOrder = `${DAY_LAYOUT.order[0] ?? "day"}First`;

export function useSheet(layout: Layout): SheetControls {
  const today = useToday();
  const [sheet, setSheet] = useState<OpenSheet>();
  const [failure, setFailure] = useState<unknown>();
  const hasCorrections = Object.values(sheet?.edits ?? {}).some(({ cells }) => cells);

  const change = (patch: Partial<OpenSheet>): void => sheet && setSheet({ ...sheet, ...patch });
  const mayStartAgain = async (): Promise<boolean> => !hasCorrections || askToDiscard();
  const startOn = (table: Table): Pick<OpenSheet, "table" | "targets" | "answers" | "edits"> => ({
    table,
    targets: matchColumns(table, layout, today),
    answers: {},
    edits: {},
  });
  const open = async (file?: SheetFile, encoding?: string): Promise<void> => {
    if (!file) return;
    const tables = await (await loadSheetTools()).readSheetFile(file.bytes, layout, encoding);
    setSheet({ layout, file, tables, ...startOn(tables[0]) });
    setFailure(undefined);
  };
  const chooseFile = async (): Promise<void> => {
    // A browser opens its picker only straight after a tap.
    if (hasCorrections && !(await askToDiscard())) return;
    try {
      await open(await pickSheet());
    } catch (error) {
      setSheet(undefined);
      setFailure(error);
    }
  };
  return {
    ...{ sheet, failure, hasCorrections, chooseFile },
    chooseEncoding: async (encoding) => ((await mayStartAgain()) ? open(sheet?.file, encoding) : undefined),
    chooseTable: async (table) => {
      if (table !== sheet?.table && (await mayStartAgain())) change(startOn(table));
    },
    assign: (column, target) => change({ targets: reassign(sheet?.targets ?? [], column, target, layout) }),
    answer: (id, value) => change({ answers: { ...sheet?.answers, [id]: value } }),
    editRow: (line, edit) => change({ edits: { ...sheet?.edits, [line]: edit } }),
    close: () => setSheet(undefined),
  };
}

/** `read` must keep its identity between draws, since it goes through every row. */
export function useReading<Result>(sheet: OpenSheet, read: (reader: Reader) => Result): [Result, Question[]] {
  const [today, currency] = [useToday(), useDefaultCurrency()];
  return useMemo(() => {
    const questions = new Questions(sheet.answers);
    const habits = { today, currency, dateOrder: USUAL_ORDER, meterUnitOf: usualMeterUnit };
    return [read({ ...sheet, ...habits, questions }), questions.all];
  }, [sheet, read, today, currency]);
}
