// The file being imported, and what the user has said about it.
import { matchColumns, reassign, type Layout } from "@restoration/core/importing/layout";
import { isOpen, Questions, type Answers, type Question } from "@restoration/core/importing/questions";
import type { Reader } from "@restoration/core/importing/readRows";
import type { Table } from "@restoration/core/importing/table";
import { useMemo, useState } from "react";
import { loadSheetTools } from "../../data/sheets/loadSheetTools";
import { useDefaultCurrency } from "../../hooks/useAccountRecords";
import { useToday } from "../../hooks/useToday";
import { pickSheet, type SheetFile } from "../../services/files/pickSheet";

export interface OpenSheet {
  file: SheetFile;
  tables: Table[];
  table: Table;
  targets: string[];
  answers: Answers;
}

export interface SheetControls {
  layout: Layout;
  sheet?: OpenSheet;
  /** Why the last file could not be read. */
  failure: unknown;
  questions: Question[];
  hasOpenQuestions: boolean;
  chooseFile(): Promise<void>;
  chooseEncoding(encoding: string): Promise<void>;
  chooseTable(table: Table): void;
  assign(column: number, target: string): void;
  answer(id: string, value: string): void;
}

/** `read` must keep its identity between draws, since it goes through every row. */
export function useSheet<Result>(layout: Layout, read: (reader: Reader) => Result): [SheetControls, Result?] {
  const [today, currency] = [useToday(), useDefaultCurrency()];
  const [sheet, setSheet] = useState<OpenSheet>();
  const [failure, setFailure] = useState<unknown>();
  const { result, questions = [] } = useMemo(() => {
    if (!sheet) return {};
    const asked = new Questions(sheet.answers);
    const result = read({ ...sheet, layout, today, currency, questions: asked });
    return { result, questions: asked.all };
  }, [sheet, read, layout, today, currency]);

  const change = (patch: Partial<OpenSheet>): void => sheet && setSheet({ ...sheet, ...patch });
  const startOn = (table: Table) => ({ table, targets: matchColumns(table, layout), answers: {} });
  const open = async (file?: SheetFile, encoding?: string): Promise<void> => {
    if (!file) return;
    const tables = await (await loadSheetTools()).readSheetFile(file.bytes, layout, encoding);
    setSheet({ file, tables, ...startOn(tables[0]) });
    setFailure(undefined);
  };
  const chooseFile = async (): Promise<void> => {
    try {
      await open(await pickSheet());
    } catch (error) {
      setSheet(undefined);
      setFailure(error);
    }
  };
  const controls: SheetControls = {
    ...{ layout, sheet, failure, questions, chooseFile },
    hasOpenQuestions: questions.some((question) => isOpen(question, sheet?.answers ?? {})),
    chooseEncoding: (encoding) => open(sheet?.file, encoding),
    chooseTable: (table) => change(startOn(table)),
    assign: (column, target) => change({ targets: reassign(sheet?.targets ?? [], column, target) }),
    answer: (id, value) => change({ answers: { ...sheet?.answers, [id]: value } }),
  };
  return [controls, result];
}
