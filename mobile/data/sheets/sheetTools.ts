export { readSheetFile } from "@restoration/core/importing/sheetFile";
export { exportEverything } from "./exportEverything";
