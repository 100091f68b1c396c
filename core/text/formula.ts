// A leading apostrophe keeps a spreadsheet from running a text as a formula.

/** An apostrophe that is already there gets one more, so that exactly one can be taken off again. */
export const STARTS_LIKE_FORMULA = /^'*[=+\-@\t\r]/;

export const withoutFormulaGuard = (text: string): string =>
  text.startsWith("'") && STARTS_LIKE_FORMULA.test(text) ? text.slice(1) : text;
