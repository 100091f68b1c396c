// What a meter showed, as an entry stores it. Like money, a reading carries its own unit.
import * as z from "zod";
import type { LooseDay } from "../dates/day";
import { looseDay, meterReading, recordId } from "../records/fields";
import type { Stamp } from "../sync/stamp";
import { convert, meterUnit, type MeterUnit } from "./units";

/** The old meter's last reading, and the new one's first. */
const replacement = z.strictObject({
  oldValue: meterReading,
  newValue: meterReading,
  date: looseDay.optional(),
});
export type Replacement = z.infer<typeof replacement>;

export const reading = z.strictObject({
  /** Left out for the asset's default meter. */
  meterId: recordId.optional(),
  value: meterReading,
  unit: meterUnit.optional(),
  /** What the owner says has happened to the meter since the reading before. */
  wentRound: z.literal(true).optional(),
  replaced: replacement.optional(),
});
export type Reading = z.infer<typeof reading>;

/** The meter that a first reading starts. It needs no record, so two phones cannot start one each. */
export const DEFAULT_METER = "default";

export const meterIdOf = ({ meterId }: { meterId?: string }): string => meterId ?? DEFAULT_METER;
export const storedMeterId = (id: string): string | undefined => (id === DEFAULT_METER ? undefined : id);

export function readingIn(unit: MeterUnit | undefined, stored: Reading): Reading {
  const inUnit = (value: number): number => convert(value, stored.unit, unit);
  const converted = { ...stored, unit, value: inUnit(stored.value) };
  if (!stored.replaced) return converted;
  const { oldValue, newValue } = stored.replaced;
  return {
    ...converted,
    replaced: { ...stored.replaced, oldValue: inUnit(oldValue), newValue: inUnit(newValue) },
  };
}

export interface ReadingSource {
  entryId: string;
  date: LooseDay;
  /** Left out while it is being typed. */
  created?: Stamp;
}

/** A reading in its meter's unit. */
export interface DatedReading extends Reading, ReadingSource {
  /** Where a dial that can show this reading returns to zero. */
  goesRoundAt: number;
}

const FEWEST_DIGITS = { hours: 3, distance: 5 };

export function datedReading(
  stored: Reading,
  source: ReadingSource,
  unit: MeterUnit | undefined,
): DatedReading {
  const fewest = unit === "h" ? FEWEST_DIGITS.hours : FEWEST_DIGITS.distance;
  const digits = Math.max(fewest, String(Math.floor(stored.value)).length);
  return { ...readingIn(unit, stored), ...source, goesRoundAt: convert(10 ** digits, stored.unit, unit) };
}
