// Prints what the app would make of a sheet, as JSON, for an owner in the US with an empty collection.
import { readFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { assetKind } from "../core/assets/asset";
import type { AssetDetails } from "../core/assets/assetDetails";
import { localDay } from "../core/dates/day";
import { readAssetSheet } from "../core/importing/assetImport";
import { ASSET_LAYOUT } from "../core/importing/assetLayout";
import type { AssetRow } from "../core/importing/assetRow";
import { matchColumns } from "../core/importing/columns";
import { dataRowsOf } from "../core/importing/dataRows";
import type { EntryRow } from "../core/importing/entryRow";
import { readHistorySheet } from "../core/importing/historyImport";
import { HISTORY_LAYOUT } from "../core/importing/historyLayout";
import type { Layout } from "../core/importing/layout";
import { SheetError } from "../core/importing/limits";
import { Questions } from "../core/importing/questions";
import { byLine, type Reader, type RowProblem } from "../core/importing/reader";
import { readSheetFile } from "../core/importing/sheetFile";
import { causeText } from "../server/http/problemText";

const USAGE = "Usage: npm run -s import:preview -- [--history] FILE";

const REASONS: Record<string, string> = {
  sheet_too_large: "The file is larger than 10 MB.",
  too_many_rows: "The sheet has more than 20,000 rows.",
  too_many_columns: "The sheet has more than 1,000 columns.",
  not_a_sheet: "The file is not CSV, TSV or xlsx.",
  damaged_file: "The file is damaged or was cut short.",
  no_rows: "The file has no rows below a header.",
  open_quote: "A quotation mark is not closed.",
  extra_cells: "The row has more cells than the header. A value with a comma needs quotation marks.",
  taken_as_header:
    "No column name in this row is known. It is taken as the header, so add one above it if it is not.",
  rounded_number: "A spreadsheet has rounded this long number. Type it again in a cell formatted as text.",
  total_row: "The row looks like a total, so it is left out.",
  heading_row: "The row looks like a heading or a footnote, so it is left out.",
  stray_cell: "The cell is under no header, and its row has nothing else, so it is left out.",
  merged_amount: "The amount is merged with the row above, so it counts only there.",
  needs_date: "The price has no date, so it makes no entry in the logbook.",
  only_year: "Only the year of the date could be read.",
  other_unit: "The reading is not in a unit of this meter.",
  other_order: "The date can only be read in the other order.",
  same_vin: "An earlier row has the same VIN.",
  bad_date: "The cell is not a whole, real date.",
};

const QUESTIONS: Record<string, string> = {
  dateOrder: "Does the day or the month come first?",
  decimalMark: "Is the decimal mark a point or a comma?",
  dayOfMonth: "Which day of the month is meant?",
  century: "Which century is the year in?",
  loneName: "Is this row an asset, and not a heading?",
  dateAbove: "Is a row with no date from the same day as the row above?",
  meterUnit: "What does the meter count?",
  type: "Which type of asset is it?",
  condition: "What is its condition?",
  sign: "Which currency does the sign stand for?",
  currency: "Which currency are the amounts in?",
};

function reasonOf({ code, limit, column, outcome }: RowProblem): string {
  const cause =
    REASONS[code] ?? `${column} ${causeText({ code, limit } as Parameters<typeof causeText>[0])}.`;
  return outcome === "keptAsText" ? `${cause} The row comes in, with this cell kept as text.` : cause;
}

const printableAsset = ({ fields, valuation, facts, certificates, meter, purchase }: AssetRow): object => ({
  ...fields,
  valuation: valuation?.amount.hundredths,
  valuationCurrency: valuation?.amount.currency,
  valuationDate: valuation?.date ?? undefined,
  facts: facts.length ? facts : undefined,
  certificates,
  meter: meter?.value ?? null,
  meterUnit: meter?.unit,
  place: fields.keptAt ?? null,
  purchase: purchase
    ? {
        date: purchase.date,
        amount: purchase.amount?.hundredths ?? null,
        currency: purchase.amount?.currency ?? null,
      }
    : null,
});

const printableEntry = ({ fields }: EntryRow, asset: string): object => ({
  asset: asset || undefined,
  date: fields.date ?? null,
  title: fields.title,
  amount: fields.amount?.hundredths ?? null,
  currency: fields.amount?.currency ?? null,
  meter: fields.readings?.[0]?.value ?? null,
  meterUnit: fields.readings?.[0]?.unit,
  by: fields.by ?? null,
  note: fields.note || undefined,
  privateNote: fields.privateNote || undefined,
});

function assetsIn(reader: Reader): { assets: object[]; problems: RowProblem[] } {
  const { assets, problems } = readAssetSheet(reader);
  return { assets: assets.map(printableAsset), problems };
}

/** Each name in the sheet stands for a car with an empty logbook. */
function entriesIn(reader: Reader): { entries: object[]; problems: RowProblem[] } {
  const column = reader.targets.indexOf("asset");
  const names = dataRowsOf(reader).rows.map(({ cells }) => String(cells[column] ?? ""));
  const empty = { certificates: [], facts: [], activities: [], meters: [], entries: [], attachments: [] };
  const collection = [...new Map(["", ...names].map((name) => [name.toLowerCase(), name]))].map(
    ([id, name]) => ({ ...empty, asset: { ...assetKind.defaults, type: "car", id: `car ${id}`, name } }),
  ) as unknown as AssetDetails[];
  const { logbooks, problems } = readHistorySheet(reader, collection, collection[0]);
  const rows = logbooks.flatMap(({ entries, details }) => entries.map((row) => ({ ...row, details })));
  return { entries: rows.sort(byLine).map((row) => printableEntry(row, row.details.asset.name)), problems };
}

async function preview(
  file: string,
  layout: Layout,
  read: (reader: Reader) => { problems: RowProblem[] },
): Promise<object> {
  const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? ".", file));
  const [table, ...others] = await readSheetFile(bytes, layout);
  const [questions, today] = [new Questions({}), localDay(Date.now())];
  const { problems, ...made } = read({
    ...{ table, questions, layout, today, targets: matchColumns(table, layout, today), edits: {} },
    ...{ currency: "USD", dateOrder: "monthFirst", meterUnitOf: () => "mi" },
  });
  const sheets = [table, ...others.filter(({ known }) => known > 1)].map(({ name }) => name);
  const asked = questions.all.filter(({ kind }) => kind !== "asset");
  return {
    ...made,
    questions: [
      ...(sheets.length > 1
        ? [{ kind: "sheet", question: "Which sheet?", options: sheets, assumed: table.name }]
        : []),
      ...asked.map(({ id, ...rest }) => ({ question: QUESTIONS[rest.kind], ...rest })),
    ],
    problems: problems.map((problem) => ({ ...problem, reason: reasonOf(problem) })),
  };
}

async function previewFromArguments(): Promise<object> {
  const { values, positionals } = parseArgs({
    options: { history: { type: "boolean" } },
    allowPositionals: true,
  });
  const [file, another] = positionals;
  if (!file || another) throw new Error(USAGE);
  return values.history ? preview(file, HISTORY_LAYOUT, entriesIn) : preview(file, ASSET_LAYOUT, assetsIn);
}

const print = (result: object): void => console.log(JSON.stringify(result, null, 2));
previewFromArguments().then(print, (error: Error) => {
  const reason = (error instanceof SheetError && REASONS[error.code]) || error.message;
  print({
    [process.argv.includes("--history") ? "entries" : "assets"]: [],
    questions: [],
    problems: [{ reason }],
  });
  console.error(reason);
  process.exitCode = 1;
});
