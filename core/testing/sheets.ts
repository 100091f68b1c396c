// Reads a file as the import screens do.
import { readAssetSheet } from "../importing/assetImport";
import { ASSET_LAYOUT } from "../importing/assetLayout";
import { matchColumns } from "../importing/columns";
import { readHistorySheet } from "../importing/historyImport";
import { HISTORY_LAYOUT } from "../importing/historyLayout";
import { ownerQuestionId } from "../importing/historyOwners";
import { Questions } from "../importing/questions";
import { readSheetFile } from "../importing/sheetFile";

const IN_AMERICA = { today: "2027-01-06", currency: "USD", dateOrder: "monthFirst", meterUnitOf: () => "mi" };

/** `given` may hold `assigned` columns, rows' `edits`, and other habits. */
async function preview(file, layout, read, answers = {}, { assigned = {}, ...given } = {}) {
  const [table] = await readSheetFile(typeof file === "string" ? Buffer.from(file) : file, layout);
  const questions = new Questions(answers);
  const targets = Object.assign(matchColumns(table, layout, IN_AMERICA.today), assigned);
  const result = read({ ...IN_AMERICA, table, targets, layout, questions, edits: {}, ...given });
  return { ...result, questions: questions.all };
}

export const previewAssets = (file, answers?, { collection = [], ...given } = {}) =>
  preview(file, ASSET_LAYOUT, (reader) => readAssetSheet(reader, collection), answers, given);

export const previewHistories = (file, collection, answers?, { opened = undefined, ...given } = {}) =>
  preview(file, HISTORY_LAYOUT, (reader) => readHistorySheet(reader, collection, opened), answers, given);

/** From one asset's logbook. `asset` is the name in the sheet that the owner says is this one's. */
export async function previewHistory(file, opened, { asset = undefined, ...answers } = {}, given = {}) {
  if (asset !== undefined) answers[ownerQuestionId(asset)] = opened.asset.id;
  const { logbooks, ...whole } = await previewHistories(file, [opened], answers, { ...given, opened });
  return { entries: [], known: [], newMeters: [], ...logbooks[0], ...whole };
}
