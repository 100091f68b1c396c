// What a sheet of assets would make. Nothing is written here.
import { assetKind, describeAsset, type AssetFields } from "../assets/asset";
import type { NewAsset } from "../assets/assetChanges";
import { factKind } from "../assets/fact";
import { entryKind } from "../logbook/entry";
import type { Money } from "../money/money";
import { groupBy } from "../records/groupBy";
import { findProblem } from "../records/kind";
import { fold } from "../text/fold";
import { problemAt, readRows, type Reader, type ReadRow, type RowProblem } from "./readRows";

export interface AssetRow extends NewAsset {
  line: number;
}

export interface AssetImport {
  /** While a question is open, its rows lack the value that it asks for. */
  assets: AssetRow[];
  problems: RowProblem[];
}

const NAME_LIMIT = 80;

function assetOf(reader: Reader, { row, values, extras }: ReadRow): AssetRow | RowProblem {
  const { today } = reader;
  const { valuation, valuationDate = null, condition } = values;
  const fields = {
    ...Object.fromEntries(Object.entries(values).filter(([field]) => field in assetKind.shape)),
    ...(condition ? { condition: Number(condition) } : {}),
  } as AssetFields;
  fields.name ??= fields.make || fields.model ? describeAsset(fields).slice(0, NAME_LIMIT) : "";

  const problem = findProblem(assetKind, fields, false, today);
  if (problem) return problemAt(reader, row, problem.field, problem);
  const date = valuationDate as string | null;
  const entry = { date, ...(valuation ? { amount: valuation } : {}) };
  const entryProblem = findProblem(entryKind, entry, false, today);
  if (entryProblem) {
    return problemAt(
      reader,
      row,
      entryProblem.field === "date" ? "valuationDate" : "valuation",
      entryProblem,
    );
  }
  for (const fact of extras) {
    const { code, limit } = findProblem(factKind, fact, true, today) ?? {};
    if (code) return { line: row.line, column: fact.label, cell: fact.value, code, limit };
  }
  return {
    line: row.line,
    fields,
    facts: extras,
    valuation: valuation ? { amount: valuation as Money, date } : null,
  };
}

export function readAssetSheet(reader: Reader): AssetImport {
  const { rows, problems } = readRows(reader);
  const assets: AssetRow[] = [];
  for (const row of rows) {
    const made = assetOf(reader, row);
    if ("code" in made) problems.push(made);
    else assets.push(made);
  }
  return { assets, problems: problems.sort((a, b) => a.line - b.line) };
}

type Identity = Partial<Pick<AssetFields, "name" | "vin" | "make" | "year">>;

// In turn: the same in everything; the same VIN and make, whatever it is now called; for a row with no VIN, the same name and year.
const IDENTITIES: ((asset: Identity, isHeld: boolean) => string | false)[] = [
  ({ name = "", vin = "", year }) => `${fold(name) || name} ${fold(vin)} ${year ?? ""}`,
  ({ vin = "", make = "" }) => /\d/.test(vin) && `${fold(vin)} ${fold(make)}`,
  ({ name = "", vin, year }, isHeld) => (isHeld || !vin) && `${fold(name) || name} ${year ?? ""}`,
];

/** The rows that the collection already has. Each asset stands for one row, so twins in a sheet both go in. */
export function alreadyInCollection(rows: AssetRow[], collection: Identity[]): Set<AssetRow> {
  const duplicates = new Set<AssetRow>();
  const unmatched = new Set(collection);
  for (const identityOf of IDENTITIES) {
    const candidates = groupBy([...unmatched], (asset) => identityOf(asset, true));
    for (const row of rows) {
      const identity = !duplicates.has(row) && identityOf(row.fields, false);
      const match = identity && candidates.get(identity)?.pop();
      if (!match) continue;
      duplicates.add(row);
      unmatched.delete(match);
    }
  }
  return duplicates;
}

/** Splits rows at the plan's limit. Archived ones take no room. */
export function splitAtLimit(rows: AssetRow[], room: number): { fitting: AssetRow[]; over: AssetRow[] } {
  const over = new Set(rows.filter(({ fields }) => !fields.archived).slice(Math.max(0, room)));
  return { fitting: rows.filter((row) => !over.has(row)), over: [...over] };
}
