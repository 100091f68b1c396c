// An asset's meters. A record holds what the owner says of one; its readings are in the logbook.
import type { Entry } from "../logbook/entry";
import type { Schedule } from "../maintenance/schedule";
import { line, orNull } from "../records/fields";
import { byCreation, defineKind, type Item } from "../records/kind";
import { datedReading, DEFAULT_METER, meterIdOf, type DatedReading, type Reading } from "./reading";
import { withTrueTotals, type CountedReading } from "./trueTotals";
import { canConvert, meterUnit, type MeterUnit } from "./units";

export const meterKind = defineKind({
  name: "meter",
  parents: ["asset"],
  shape: {
    name: line,
    /** What it is shown in. Null while that is the unit of its first reading. */
    unit: orNull(meterUnit),
    /** Of the engine, or whatever else it measures. */
    serialNo: line,
  },
});
type MeterItem = Item<typeof meterKind>;

export interface Meter {
  id: string;
  /** Empty until the owner names it. */
  name: string;
  serialNo: string;
  unit?: MeterUnit;
  /** In the order in which they were taken, and in `unit`. */
  readings: CountedReading[];
  item?: MeterItem;
}

/** What an asset with no meter is asked to read. */
export const UNREAD_METER: Meter = { id: DEFAULT_METER, name: "", serialNo: "", readings: [] };

export const metersToRead = ({ meters }: { meters: Meter[] }): Meter[] =>
  meters.length ? meters : [UNREAD_METER];

/** Derived, so that two phones write to one record. */
export const defaultMeterRecordId = (assetId: string | null): string => `${assetId}:meter`;

export const readingOf = ({ readings }: Pick<Entry, "readings">, meterId: string): Reading | undefined =>
  readings.find((reading) => meterIdOf(reading) === meterId);

function meterFrom(id: string, item: MeterItem | undefined, entries: Entry[], schedules: Schedule[]): Meter {
  let unit = item?.unit ?? undefined;
  const dated: DatedReading[] = [];
  for (const entry of entries) {
    const stored = readingOf(entry, id);
    if (!stored || !entry.date) continue;
    unit ??= stored.unit;
    const source = { entryId: entry.id, date: entry.date, created: entry.record.created };
    if (canConvert(stored.unit, unit)) dated.push(datedReading(stored, source, unit));
  }
  unit ??= schedules.find((schedule) => meterIdOf(schedule) === id)?.meterUnit;
  return {
    id,
    name: item?.name ?? "",
    serialNo: item?.serialNo ?? "",
    unit,
    readings: withTrueTotals(dated),
    item,
  };
}

/** `schedules` are those that count by a meter. They keep theirs in use even if another phone has deleted it. */
export function metersOf(items: MeterItem[], entries: Entry[], schedules: Schedule[]): Meter[] {
  const idOf = ({ id, record }: MeterItem): string =>
    id === defaultMeterRecordId(record.assetId) ? DEFAULT_METER : id;
  const itemsById = new Map([...items].sort(byCreation).map((item) => [idOf(item), item]));
  const read = entries.filter(({ readings }) => readings.length);
  const [first] = itemsById.values();
  const suitsFirst = ({ meterUnit: unit }: Schedule): boolean =>
    !!first && canConvert(unit, first.unit ?? undefined);
  const hasDefault =
    itemsById.has(DEFAULT_METER) ||
    read.some((entry) => readingOf(entry, DEFAULT_METER)) ||
    schedules.some((schedule) => !schedule.meterId && !suitsFirst(schedule));
  const ids = new Set([
    ...(hasDefault ? [DEFAULT_METER] : []),
    ...itemsById.keys(),
    ...schedules.flatMap(({ meterId }) => meterId ?? []),
  ]);
  return [...ids].map((id) => meterFrom(id, itemsById.get(id), read, schedules));
}

/** A schedule that names no meter, as one from a standard list, counts by the asset's first. */
export function meterCountedBy(schedule: Schedule, meters: Meter[]): Meter | undefined {
  if (!schedule.meter) return undefined;
  return schedule.meterId ? meters.find(({ id }) => id === schedule.meterId) : meters[0];
}
