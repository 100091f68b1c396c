// Everything that is kept about one asset, sorted for reading.
import { attachmentKind, type Attachment } from "../attachments/attachment";
import { entryKind, type Entry } from "../logbook/entry";
import { compareEntries } from "../logbook/timeline";
import { activityKind, type Activity } from "../maintenance/activity";
import { meterKind, metersOf, type Meter } from "../meters/meter";
import { itemsInOrder } from "../records/itemsInOrder";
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

/**
 * `records` are the asset's live records, outside its projects. Null if the asset itself is not among them.
 * Its `earlier` details never change the answer, but spare the work on records that are still the same objects.
 */
export function assetDetailsOf(records: StoredRecord[], earlier?: AssetDetails | null): AssetDetails | null {
  // Nearly all of a long record is entries, which the other kinds need not look through.
  const others = records.filter(({ kind }) => kind !== entryKind.name);
  const [asset] = itemsOf(assetKind, others);
  if (!asset) return null;
  const entries = itemsInOrder(entryKind, records, compareEntries, earlier?.entries);
  const certificates = itemsOf(certificateKind, others).sort(byCreation);
  const attachments = itemsInOrder(attachmentKind, others, byCreation, earlier?.attachments);
  const holderIds = new Set(attachments.length ? [...entries, ...certificates].map(({ id }) => id) : []);
  const activities = itemsOf(activityKind, others);
  const byMeter = activities.filter(({ schedule }) => schedule.meter).sort(byCreation);
  return {
    asset,
    certificates,
    entries,
    facts: itemsOf(factKind, others).sort(bySortOrder),
    activities,
    meters: metersOf(
      itemsOf(meterKind, others),
      entries,
      byMeter.map(({ schedule }) => schedule),
    ),
    attachments: attachments.filter(({ holderId }) => !holderId || holderIds.has(holderId)),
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
