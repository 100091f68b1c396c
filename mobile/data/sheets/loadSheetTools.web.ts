// The libraries for sheets and zips are large and seldom needed, so they are loaded last.
export const loadSheetTools = (): Promise<typeof import("./sheetTools")> => import("./sheetTools");
