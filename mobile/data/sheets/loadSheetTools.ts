import * as sheetTools from "./sheetTools";

/** Only a browser has to wait for them. */
export const loadSheetTools = async (): Promise<typeof sheetTools> => sheetTools;
