// What a sheet of assets would make. Nothing is written here.
import type { AssetType, Condition } from "../assets/asset";
import type { AssetDetails } from "../assets/assetDetails";
import { AssetRowReader, factsOf, type AssetRow } from "./assetRow";
import { isNothing } from "./cell";
import { dataRowsOf, typeUnder } from "./dataRows";
import { compareAsset, matchAssets, vinKeyOf, type KnownAsset } from "./knownAssets";
import { isOwnExport } from "./layout";
import { comparable, differ, mayFillIn } from "./matching";
import { LEAVE_EMPTY } from "./questions";
import { byLine, problemAt, type Reader, type RowProblem } from "./reader";
import { keepAsText, readRows, type ReadRow } from "./readRows";
import { meaningOf } from "./words";

export interface AssetImport {
  /** The new ones. While a question is open, its rows lack the value that it asks for. */
  assets: AssetRow[];
  known: KnownAsset[];
  problems: RowProblem[];
}

/** A word that is not known is kept as a fact, and asked about unless the answer is `given`. */
function wordFor(reader: Reader, read: ReadRow, name: string, given?: string): string | undefined {
  const { questions, layout, targets } = reader;
  const field = layout.fields[name];
  const cell = read.row.cells[targets.indexOf(name)] ?? "";
  const known = meaningOf(field, String(cell));
  const word = known || isNothing(cell) ? "" : String(cell);
  if (word) keepAsText(reader, read, name);
  if (given ?? known) return given ?? known;

  const id = word ? questions.idAmong(name, comparable(word)) : name;
  if (field?.isOptional && id === name) return undefined;
  const underHeading = !word && typeUnder(reader, read.row.heading ?? "");
  if (underHeading) return underHeading;
  const options = [...Object.keys(field?.words ?? {}), ...(field?.isOptional ? [LEAVE_EMPTY] : [])];
  const answer = questions.ask({ id, kind: name, example: id === name ? "" : word, options }, read.row.line);
  return answer === LEAVE_EMPTY ? undefined : answer;
}

function flagSharedVins(reader: Reader, rows: { asset: AssetRow; read: ReadRow }[]): void {
  const firstWith = new Map<string, AssetRow>();
  const column = reader.targets.indexOf("vin");
  for (const { asset, read } of rows) {
    const vin = vinKeyOf(asset.fields.vin);
    const first = firstWith.get(vin);
    if (!first) firstWith.set(vin, asset);
    else if (vin && (vin.length > 8 || !differ(asset.fields.make, first.fields.make)))
      read.problems.push(
        problemAt(reader, read.row, column, { code: "same_vin", limit: first.line }, "read"),
      );
  }
}

export function readAssetSheet(reader: Reader, collection: AssetDetails[] = []): AssetImport {
  const { rows: dataRows, problems } = dataRowsOf(reader);
  const rowReader = new AssetRowReader(reader);
  const rows: { asset: AssetRow; read: ReadRow }[] = [];
  for (const read of readRows(reader, dataRows)) {
    const asset = rowReader.assetOf(read);
    if ("code" in asset) problems.push(asset);
    else rows.push({ asset, read });
  }
  if (!isOwnExport(reader.table.headers)) flagSharedVins(reader, rows);

  const all = rows.map(({ asset }) => asset);
  const matches = matchAssets(reader, all, collection);
  const result: AssetImport = { assets: [], known: [], problems };
  for (const { asset, read } of rows) {
    const { line, fields } = asset;
    const details = matches.get(line)?.details;
    const type = wordFor(reader, read, "type", details?.asset.type ?? reader.edits[line]?.type);
    const condition = wordFor(reader, read, "condition");
    asset.fields = { ...fields, ...(type && { type: type as AssetType }) };
    if (condition) asset.fields.condition = Number(condition) as Condition;
    asset.facts = factsOf(read);

    const known = details && compareAsset(asset, details);
    if (known?.gaps && !mayFillIn(reader, line)) delete known.gaps;
    if (known) result.known.push(known);
    else result.assets.push(asset);
    if (!known || known.gaps) problems.push(...read.problems);
  }
  problems.sort(byLine);
  return result;
}

/** Splits rows at the plan's limit. Archived ones take no room. */
export function splitAtLimit(rows: AssetRow[], room: number): { fitting: AssetRow[]; over: AssetRow[] } {
  const over = new Set(rows.filter(({ fields }) => !fields.archived).slice(Math.max(0, room)));
  return { fitting: rows.filter((row) => !over.has(row)), over: [...over] };
}
