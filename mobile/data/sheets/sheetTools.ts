export { readSheetFile } from "@restoration/core/importing/sheetFile";
export * from "../zips/zipTools";
