// Whose rows are whose, in a sheet of history that may serve many assets.
import { describeAsset } from "../assets/asset";
import type { AssetDetails } from "../assets/assetDetails";
import { groupBy } from "../records/groupBy";
import { hasEveryWord } from "../text/fold";
import { meansAsAbove } from "./cell";
import type { DataRow } from "./dataRows";
import { isOwnExport } from "./layout";
import { comparable } from "./matching";
import { LEAVE_EMPTY } from "./questions";
import type { Reader } from "./reader";

/** An answer is an asset's id, or `LEAVE_EMPTY`. */
export const ownerQuestionId = (name: string): string => `asset:${name.toLowerCase()}`;

// Our export tells two assets of one name apart so.
const REPEAT_NUMBER = / \(\d+\)$/;

/** Gives the assets that a name in the sheet may mean: those called so, or else those that it describes. */
function assetFinder(collection: AssetDetails[]): (name: string) => AssetDetails[] {
  const byName = groupBy(collection, ({ asset }) => asset.name.toLowerCase());
  const aliases = collection.flatMap((details) => {
    const { name, vin, registrationNo, make, model } = details.asset;
    const all = [
      name,
      vin,
      registrationNo,
      describeAsset(details.asset),
      `${make} ${model}`.trim(),
      make,
      model,
    ];
    return [...new Set(all.map(comparable))].filter(Boolean).map((alias) => ({ alias, details }));
  });
  const byAlias = groupBy(aliases, ({ alias }) => alias);
  return (name) =>
    byName.get(name.toLowerCase()) ??
    byName.get(name.replace(REPEAT_NUMBER, "").toLowerCase()) ??
    byAlias.get(comparable(name))?.map(({ details }) => details) ??
    [];
}

/** `opened` is the asset from whose logbook the import began. Rows that are no asset's are left out. */
export function rowsByAsset(
  { table, targets, questions }: Reader,
  rows: DataRow[],
  collection: AssetDetails[],
  opened?: AssetDetails,
): Map<AssetDetails, DataRow[]> {
  const assetsNamed = assetFinder(collection);
  const column = targets.indexOf("asset");
  const sheetName = !opened && table.name && assetsNamed(table.name).length ? table.name : "";
  // An asset may be named only on the first of its rows, or in a heading above them.
  const isAsAbove = (cell: string): boolean => (isOwnExport(table.headers) ? !cell : meansAsAbove(cell));
  let above = "";
  const named = rows.map((row) => {
    const cell = String(row.cells[column] ?? "");
    if (column >= 0) above = isAsAbove(cell) ? above : cell;
    else if (row.heading && assetsNamed(row.heading).length) above = row.heading;
    return { row, name: above || sheetName };
  });
  const groups = [...groupBy(named, ({ name }) => name.toLowerCase()).values()].map((group) => {
    const name = group[0]?.name ?? "";
    return { name, rows: group.map(({ row }) => row), candidates: name ? assetsNamed(name) : [] };
  });
  const claims = groupBy(
    groups.flatMap(({ candidates }) => candidates),
    (details) => details,
  );

  function ownerOf({ name, rows, candidates }: (typeof groups)[number]): string | undefined {
    const [first] = candidates;
    if (opened && !name) return opened.asset.id;
    // With two assets of one name, here or in the sheet, only the owner can say which is which.
    const isSure = first && candidates.length === 1 && claims.get(first)?.length === 1;
    // "E-Type" is likely to be the Jaguar E-Type S1, so its rows are not left out unasked.
    const mayBeOurs = (): boolean =>
      collection.some(({ asset }) => hasEveryWord(`${asset.name} ${describeAsset(asset)}`, name));
    const isStranger = !first && !!name && groups.length > 1 && !mayBeOurs();
    const assumed = isSure ? first.asset.id : isStranger ? LEAVE_EMPTY : undefined;
    const question = { id: ownerQuestionId(name), kind: "asset", example: name, options: [], assumed };
    return rows.map(({ line }) => questions.ask(question, line)).at(-1);
  }

  const byId = new Map(collection.map((details) => [details.asset.id, details]));
  const owned = new Map<AssetDetails, DataRow[]>();
  for (const group of groups) {
    const owner = byId.get(ownerOf(group) ?? "");
    if (owner) owned.set(owner, [...(owned.get(owner) ?? []), ...group.rows]);
  }
  return owned;
}
