// Why a whole file cannot be imported.
export const SHEET_BYTES_LIMIT = 10 * 1024 * 1024;
export const SHEET_ROWS_LIMIT = 20_000;
/** Reading stops here, which leaves room for titles, headers and a file's lesser tables. */
export const FILE_LINES_LIMIT = SHEET_ROWS_LIMIT + 5000;
export const SHEET_COLUMNS_LIMIT = 1000;

export class SheetError extends Error {
  constructor(
    readonly code:
      "sheet_too_large" | "too_many_rows" | "too_many_columns" | "not_a_sheet" | "damaged_file" | "no_rows",
  ) {
    super(code);
  }
}
