// What an export or a pack holds: the tables of its records, and a folder for each asset.
import { outsideFactsIn } from "../projects/sharing";
import { groupBy } from "../records/groupBy";
import { withoutOrphans } from "../records/orphans";
import type { StoredRecord } from "../records/record";
import { uniqueNames } from "../text/fileName";
import { compareText } from "../text/fold";
import { filesOf, zipNameFrom, type ExportedFile } from "./filePaths";
import { tablesOf, type TextFile } from "./tables";

export interface AssetFolder {
  folder: string;
  /** With those of its projects, and the vendors. A shared project's lack the asset itself. */
  records: StoredRecord[];
  files: ExportedFile[];
}

export interface ZipPlan {
  tables: TextFile[];
  files: ExportedFile[];
  assets: AssetFolder[];
}

const assetNameIn = (records: StoredRecord[]): string =>
  String(
    records.find(({ kind }) => kind === "asset")?.fields.name ?? outsideFactsIn(records)?.assetName ?? "",
  );

/** `people` are e-mail addresses by user id. */
export function planExport(live: StoredRecord[], people: Record<string, string>): ZipPlan {
  const records = withoutOrphans(live).sort((a, b) => compareText(a.created, b.created));
  const vendors = records.filter(({ kind }) => kind === "vendor");
  const byAsset = groupBy(records, ({ assetId }) => assetId);
  byAsset.delete(null);

  const unique = uniqueNames();
  const assets = [...byAsset.values()].map((own) => {
    const folder = `files/${unique(zipNameFrom(assetNameIn(own), "asset"))}`;
    const withVendors = vendors.concat(own);
    return { folder, records: withVendors, files: filesOf(withVendors, folder) };
  });
  const files = assets.flatMap((asset) => asset.files);
  const paths = new Map(files.map(({ attachment, path }) => [attachment.id, path]));
  return { tables: tablesOf(records, paths, people), files, assets };
}
