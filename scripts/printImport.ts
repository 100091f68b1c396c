// Prints what the app would make of a sheet of assets, as JSON. Amounts with no currency are taken as USD.
import { readFileSync } from "node:fs";
import path from "node:path";
import { localDay } from "../core/dates/day";
import { readAssetSheet, type AssetRow } from "../core/importing/assetImport";
import { ASSET_LAYOUT } from "../core/importing/assetLayout";
import { matchColumns } from "../core/importing/layout";
import { SheetError } from "../core/importing/limits";
import { Questions } from "../core/importing/questions";
import type { RowProblem } from "../core/importing/readRows";
import { readSheetFile } from "../core/importing/sheetFile";
import { causeText } from "../server/http/problemText";

const REASONS: Record<string, string> = {
  sheet_too_large: "The file is larger than 10 MB.",
  too_many_rows: "The sheet has more than 20,000 rows.",
  not_a_sheet: "The file is not CSV, TSV or xlsx.",
  damaged_file: "The file is damaged or was cut short.",
  no_rows: "The file has no rows below a header.",
  open_quote: "A quotation mark is not closed.",
  extra_cells: "The row has more cells than the header. A value with a comma needs quotation marks.",
  taken_as_header:
    "No column name in this row is known. It is taken as the header, so add one above it if it is not.",
  rounded_number: "A spreadsheet has rounded this long number. Type it again in a cell formatted as text.",
  total_row: "The row looks like a total, so it is left out.",
  bad_date: "The cell is not a whole, real date.",
};

const QUESTIONS: Record<string, string> = {
  dateOrder: "Does the day or the month come first?",
  decimalMark: "Is the decimal mark a point or a comma?",
  type: "Which type of asset is it?",
  condition: "What is its condition?",
  sign: "Which currency does the sign stand for?",
  currency: "Which currency are the amounts in?",
};

const reasonOf = ({ code, limit, column }: RowProblem): string =>
  REASONS[code] ?? `${column} ${causeText({ code, limit } as Parameters<typeof causeText>[0])}.`;

const printable = ({ fields, valuation, facts }: AssetRow): object => ({
  ...fields,
  valuation: valuation?.amount.hundredths,
  valuationCurrency: valuation?.amount.currency,
  valuationDate: valuation?.date ?? undefined,
  facts: facts?.length ? facts : undefined,
});

async function preview(file: string): Promise<object> {
  const [table, ...others] = await readSheetFile(readFileSync(file), ASSET_LAYOUT);
  const questions = new Questions({});
  const { assets, problems } = readAssetSheet({
    table,
    questions,
    layout: ASSET_LAYOUT,
    targets: matchColumns(table, ASSET_LAYOUT),
    today: localDay(Date.now()),
    currency: "USD",
  });
  const sheets = [table, ...others.filter(({ known }) => known > 1)].map(({ name }) => name);
  return {
    assets: assets.map(printable),
    questions: [
      ...(sheets.length > 1
        ? [{ kind: "sheet", question: "Which sheet?", options: sheets, assumed: table.name }]
        : []),
      ...questions.all.map(({ id, ...rest }) => ({ question: QUESTIONS[rest.kind], ...rest })),
    ],
    problems: problems.map((problem) => ({ ...problem, reason: reasonOf(problem) })),
  };
}

const [given] = process.argv.slice(2);
const print = (result: object): void => console.log(JSON.stringify(result, null, 2));
(given
  ? preview(path.resolve(process.env.INIT_CWD ?? ".", given))
  : Promise.reject(new Error("Usage: npm run -s import:preview -- FILE"))
).then(print, (error: Error) => {
  const reason = (error instanceof SheetError && REASONS[error.code]) || error.message;
  print({ assets: [], questions: [], problems: [{ reason }] });
  console.error(reason);
  process.exitCode = 1;
});
