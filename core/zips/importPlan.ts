// What importing a zip would add to an account. Nothing that the account has is changed.
import { assetKind, type Asset } from "../assets/asset";
import { groupBy } from "../records/groupBy";
import { itemOf } from "../records/kind";
import { KINDS } from "../records/kinds";
import { holderIdsOf } from "../records/orphans";
import type { StoredRecord } from "../records/record";
import { compareText } from "../text/fold";
import { withAccountIds, type IdContext, type Incoming, type Standing } from "./importIds";
import { importSteps, type ImportStep } from "./importSteps";
import type { ZipContents } from "./readContents";
import { withSoundReferences } from "./references";

export interface ImportingAccount extends IdContext {
  /** Its assets and its preferences, whose unwritten fields an import may fill. */
  fillable: Map<string, StoredRecord>;
  /** The attachments whose file neither this phone nor the server has. */
  idsLackingFile: Set<string>;
  /** How many more assets its plan allows. */
  room: number;
}

export interface ImportChoices {
  /** By their ids in the zip. */
  skippedAssetIds: string[];
  bringsBackPurged: boolean;
  /** For a vendor or a component that is needed, and was deleted before the export. */
  unknownName: string;
}

export interface PlannedAsset {
  sourceId: string;
  asset: Asset;
  standing: Standing | "new";
  /** It comes in archived, for lack of room. */
  isOverLimit: boolean;
  steps: ImportStep[];
}

export interface ImportPlan {
  assets: PlannedAsset[];
  steps: ImportStep[];
  /** What the zip has and the account has since deleted. Whatever went with each is not counted. */
  deletedSince: Record<"deleted" | "purged", number>;
  /** New photos and papers that come without their file. */
  missingFiles: number;
}

const KIND_ORDER = new Map(KINDS.map(({ name }, index) => [name, index]));

/** Each record follows those that hold it. */
const byKindAndAge = ({ record: a }: Incoming, { record: b }: Incoming): number =>
  (KIND_ORDER.get(a.kind) ?? 0) - (KIND_ORDER.get(b.kind) ?? 0) || compareText(a.created, b.created);

/** Those that are live once the import is done. */
function sortOut(
  incoming: Incoming[],
  { standings }: ImportingAccount,
  { skippedAssetIds }: ImportChoices,
): { kept: Incoming[]; deletedSince: ImportPlan["deletedSince"] } {
  const kept = new Map<string, Incoming>();
  const deletedSince = { deleted: 0, purged: 0 };
  for (const item of incoming) {
    const { sourceId, record } = item;
    if (skippedAssetIds.includes(sourceId) || !holderIdsOf(record).every((id) => kept.has(id))) continue;
    const standing = standings.get(record.id) ?? "live";
    if (standing === "live") kept.set(record.id, item);
    else deletedSince[standing]++;
  }
  return { kept: [...kept.values()], deletedSince };
}

function idsOverLimit(kept: Incoming[], { standings, room }: ImportingAccount): Set<string> {
  const newActive = kept.filter(
    ({ record }) => record.kind === assetKind.name && !standings.has(record.id) && !record.fields.archived,
  );
  return new Set(newActive.slice(Math.max(0, room)).map(({ record }) => record.id));
}

const archived = ({ sourceId, record }: Incoming): Incoming => ({
  sourceId,
  record: { ...record, fields: { ...record.fields, archived: true } },
});

export function planImport(
  contents: ZipContents,
  account: ImportingAccount,
  choices: ImportChoices,
): ImportPlan {
  const incoming = withAccountIds(contents, account, choices.bringsBackPurged).sort(byKindAndAge);
  const { kept, deletedSince } = sortOut(incoming, account, choices);
  const overLimit = idsOverLimit(kept, account);
  const fitting = kept.map((item) => (overLimit.has(item.record.id) ? archived(item) : item));
  const sound = withSoundReferences(fitting, account, choices.unknownName).sort(byKindAndAge);
  const steps = importSteps(sound, contents.files, account);

  const stepsByAsset = groupBy(steps, ({ target }) => target.assetId);
  const assets = incoming
    .filter(({ record }) => record.kind === assetKind.name)
    .map(({ sourceId, record }) => ({
      sourceId,
      asset: itemOf(assetKind, record),
      standing: account.standings.get(record.id) ?? ("new" as const),
      isOverLimit: overLimit.has(record.id),
      steps: stepsByAsset.get(record.id) ?? [],
    }));
  const missingFiles = steps.filter(({ target, file }) => target.kind === "attachment" && !file).length;
  return { assets, steps, deletedSince, missingFiles };
}
