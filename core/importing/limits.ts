// Why a whole file cannot be imported.
export const SHEET_BYTES_LIMIT = 10 * 1024 * 1024;
export const SHEET_ROWS_LIMIT = 20_000;

export class SheetError extends Error {
  constructor(
    readonly code: "sheet_too_large" | "too_many_rows" | "not_a_sheet" | "damaged_file" | "no_rows",
  ) {
    super(code);
  }
}
