// Words for meters and their readings.
import { t } from "@lingui/core/macro";
import type { AssetType } from "@restoration/core/assets/asset";
import type { Meter } from "@restoration/core/meters/meter";
import { meterIdOf, type Reading } from "@restoration/core/meters/reading";
import { METER_UNITS, type MeterUnit } from "@restoration/core/meters/units";
import { dotted, formatDay, formatMeter } from "./format";
import { COUNTS_MILES } from "./locale";

export const meterUnitLabel = (unit: MeterUnit): string =>
  ({ mi: t`Miles`, km: t`Kilometers`, h: t`Hours` })[unit];

export const meterUnitChoices = (): { value: MeterUnit; label: string }[] =>
  METER_UNITS.map((value) => ({ value, label: meterUnitLabel(value) }));

export const usualMeterUnit = (type: AssetType): MeterUnit =>
  ["boat", "airplane", "tractor"].includes(type) ? "h" : COUNTS_MILES ? "mi" : "km";

export function meterLabel({ name, unit }: Pick<Meter, "name" | "unit">): string {
  if (name || !unit) return name || t`Meter`;
  return unit === "h" ? t`Hours` : t`Mileage`;
}

type ShownReading = Reading & { total?: number };

export const formatReading = ({ value, unit }: Reading): string => formatMeter(value, unit);

/** Empty while the meter shows its true total. */
export function totalWords({ value, unit, total = value }: ShownReading): string {
  const figure = formatMeter(total, unit);
  return total === value ? "" : t`${figure} in all`;
}

const readingWords = (reading: ShownReading): string =>
  totalWords(reading) ? `${formatReading(reading)} (${totalWords(reading)})` : formatReading(reading);

export function currentReadingWords({ readings }: Meter): string {
  const last = readings.at(-1);
  return last ? readingWords(last) : "";
}

export const serialWords = ({ serialNo }: Meter): string => serialNo && t`Serial no. ${serialNo}`;

function restartWords({ wentRound, replaced, unit }: Reading): string {
  if (!replaced) return wentRound ? t`went round` : "";
  const [oldValue, newValue] = [formatMeter(replaced.oldValue, unit), formatMeter(replaced.newValue, unit)];
  return t`replaced at ${oldValue} by one showing ${newValue}`;
}

/** An entry's readings, each with its meter's name if that is needed to tell them apart. */
export function entryReadingWords(
  { id, readings }: { id?: string; readings: Reading[] },
  meters: Meter[],
): string {
  const words = readings.map((stored) => {
    const meter = meters.find((each) => each.id === meterIdOf(stored));
    const reading = meter?.readings.find(({ entryId }) => entryId === id) ?? stored;
    const named =
      meter && meters.length > 1 ? `${meterLabel(meter)} ${readingWords(reading)}` : readingWords(reading);
    const restart = restartWords(reading);
    return restart ? t`${named}, meter ${restart}` : named;
  });
  return dotted(...words);
}

/** When and how the meter went round or was replaced, oldest first. */
export const meterHistoryWords = ({ readings }: Meter): string[] =>
  readings.flatMap((reading, index) => {
    const restart = restartWords(reading);
    if (!restart) return [];
    const previous = readings[index - 1];
    const date = formatDay(reading.replaced?.date ?? reading.date);
    if (reading.replaced?.date || previous?.date === reading.date) return t`${date}: ${restart}`;
    if (!previous) return t`By ${date}: ${restart}`;
    const earliest = formatDay(previous.date);
    return t`Between ${earliest} and ${date}: ${restart}`;
  });
