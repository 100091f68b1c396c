// Everything that is kept about one asset, sorted for reading.
import { attachmentKind, type Attachment } from "../attachments/attachment";
import { entryKind, type Entry } from "../logbook/entry";
import { compareEntries } from "../logbook/timeline";
import { activityKind, type Activity } from "../maintenance/activity";
import { meterKind, metersOf, type Meter } from "../meters/meter";
import { byCreation, bySortOrder, itemsOf } from "../records/kind";
import type { StoredRecord } from "../records/record";

import { assetKind, type Asset } from "./asset";
import { certificateKind, type Certificate } from "./certificate";
import { factKind, type Fact } from "./fact";

export interface AssetDetails {
  asset: Asset;
  certificates: Certificate[];
  facts: Fact[];
  activities: Activity[];
  meters: Meter[];
  /** Oldest first. */
  entries: Entry[];
  attachments: Attachment[];
}

/** `records` are the asset's live records, outside its projects. Null if the asset itself is not among them. */
export function assetDetailsOf(records: StoredRecord[]): AssetDetails | null {
  const [asset] = itemsOf(assetKind, records);
  if (!asset) return null;
  const entries = itemsOf(entryKind, records).sort(compareEntries);
  const certificates = itemsOf(certificateKind, records).sort(byCreation);
  const holderIds = new Set([...entries, ...certificates].map(({ id }) => id));
  const activities = itemsOf(activityKind, records);
  const byMeter = activities.filter(({ schedule }) => schedule.meter).sort(byCreation);
  return {
    asset,
    certificates,
    entries,
    facts: itemsOf(factKind, records).sort(bySortOrder),
    activities,
    meters: metersOf(
      itemsOf(meterKind, records),
      entries,
      byMeter.map(({ schedule }) => schedule),
    ),
    attachments: itemsOf(attachmentKind, records)
      .filter(({ holderId }) => !holderId || holderIds.has(holderId))
      .sort(byCreation),
  };
}

export const coverOf = ({ asset, attachments }: AssetDetails): Attachment | undefined =>
  attachments.find(({ id }) => id === asset.coverPhotoId);

export function recordsOf(details: AssetDetails): StoredRecord[] {
  const { asset, certificates, facts, meters, activities, entries, attachments } = details;
  const stored = meters.flatMap(({ item }) => item ?? []);
  return [[asset], certificates, facts, stored, activities, entries, attachments]
    .flat()
    .map(({ record }) => record);
}
