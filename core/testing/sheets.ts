// Reads a file as the import screens do.
import { readAssetSheet } from "../importing/assetImport";
import { ASSET_LAYOUT } from "../importing/assetLayout";
import { HISTORY_LAYOUT, readHistorySheet } from "../importing/historyImport";
import { matchColumns } from "../importing/layout";
import { Questions } from "../importing/questions";
import { readSheetFile } from "../importing/sheetFile";

async function preview(file, layout, read, answers = {}, assigned = {}) {
  const [table] = await readSheetFile(typeof file === "string" ? Buffer.from(file) : file, layout);
  const questions = new Questions(answers);
  const targets = Object.assign(matchColumns(table, layout), assigned);
  const result = read({ table, targets, layout, questions, today: "2027-01-06", currency: "USD" });
  return { ...result, questions: questions.all };
}

export const previewAssets = (file, answers?, assigned?) =>
  preview(file, ASSET_LAYOUT, readAssetSheet, answers, assigned);

export const previewHistory = (file, assetDetails, answers?) =>
  preview(file, HISTORY_LAYOUT, (reader) => readHistorySheet(reader, assetDetails, "mi"), answers);
