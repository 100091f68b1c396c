// Adding a meter, describing it, and changing its unit.
import type { AssetDetails } from "../assets/assetDetails";
import { entryKind } from "../logbook/entry";
import { activityKind } from "../maintenance/activity";
import { scheduleIn } from "../maintenance/schedule";
import { groupBy } from "../records/groupBy";
import type { FieldsOf } from "../records/kind";
import { create, edit, inAsset, type Op } from "../records/ops";
import { defaultMeterRecordId, meterCountedBy, meterKind, type Meter } from "./meter";
import { meterIdOf, readingIn, type Reading } from "./reading";
import type { MeterUnit } from "./units";

type MeterFields = Partial<FieldsOf<typeof meterKind>>;

export const addMeter = (assetId: string, id: string, fields: MeterFields): Op =>
  create(meterKind, id, inAsset(assetId), fields);

/** The default meter gets its record when there is first something to say of it. */
export function editMeter({ asset }: AssetDetails, { item }: Meter, fields: MeterFields): Op[] {
  if (item) return edit(meterKind, item, fields);
  return Object.values(fields).some(Boolean)
    ? [addMeter(asset.id, defaultMeterRecordId(asset.id), fields)]
    : [];
}

/** Gives `unit` to those of the meter's readings and intervals whose own unit `isChosen`, with the figures now shown. */
function labelFigures(
  { entries, activities, meters }: AssetDetails,
  meter: Meter,
  unit: MeterUnit | undefined,
  isChosen: (own: MeterUnit | undefined) => boolean,
): Op[] {
  const labelled = (reading: Reading): Reading =>
    meterIdOf(reading) === meter.id && isChosen(reading.unit)
      ? { ...readingIn(meter.unit, reading), unit }
      : reading;
  const counting = activities.filter(
    ({ schedule }) => meterCountedBy(schedule, meters)?.id === meter.id && isChosen(schedule.meterUnit),
  );
  return [
    ...entries.flatMap((entry) => edit(entryKind, entry, { readings: entry.readings.map(labelled) })),
    ...counting.flatMap((activity) =>
      edit(activityKind, activity, {
        schedule: { ...scheduleIn(meter.unit, activity.schedule), meterUnit: unit },
      }),
    ),
  ];
}

/** Every figure stays as it was written, and is converted for showing. So converting back loses nothing. */
export const convertMeter = (details: AssetDetails, meter: Meter, unit: MeterUnit): Op[] => [
  ...labelFigures(details, meter, meter.unit, (own) => !own),
  ...editMeter(details, meter, { unit }),
];

/** The figures were right, and their unit was not. */
export const relabelMeter = (details: AssetDetails, meter: Meter, unit: MeterUnit): Op[] => [
  ...labelFigures(details, meter, unit, () => true),
  ...editMeter(details, meter, { unit }),
];

/** An entry's readings once those of `meters` are `given`. Their order stays, and so do those of a deleted meter. */
export function withReadingsOf(meters: Meter[], given: Reading[], stored: Reading[]): Reading[] {
  const ids = new Set([...stored, ...given].map(meterIdOf));
  return [...ids].flatMap((id) =>
    (meters.some((meter) => meter.id === id) ? given : stored).filter((reading) => meterIdOf(reading) === id),
  );
}

/** The owner's word on why a reading that is already in the logbook is lower than the one before. */
export interface DropExplanation {
  entryId: string;
  meterId: string;
  cause: Pick<Reading, "wentRound" | "replaced">;
}

export function explainDrops({ entries }: AssetDetails, explanations: DropExplanation[]): Op[] {
  const byEntry = groupBy(explanations, ({ entryId }) => entryId);
  return entries.flatMap((entry) => {
    const own = byEntry.get(entry.id);
    if (!own) return [];
    const explained = (reading: Reading): Reading => ({
      ...reading,
      ...own.find(({ meterId }) => meterId === meterIdOf(reading))?.cause,
    });
    return edit(entryKind, entry, { readings: entry.readings.map(explained) });
  });
}
