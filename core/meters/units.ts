import * as z from "zod";

export const METER_UNITS = ["mi", "km", "h"] as const;
export const meterUnit = z.enum(METER_UNITS);
export type MeterUnit = z.infer<typeof meterUnit>;

const KM_PER_MILE = 1.609344;

/** Hours are no distance. A figure with no unit is in whichever its meter has. */
export const canConvert = (from: MeterUnit | undefined, to: MeterUnit | undefined): boolean =>
  !from || !to || (from === "h") === (to === "h");

/** To the nearest whole mile or kilometre. What cannot be converted stays as it is. */
export function convert(value: number, from: MeterUnit | undefined, to: MeterUnit | undefined): number {
  if (from === "mi" && to === "km") return Math.round(value * KM_PER_MILE);
  if (from === "km" && to === "mi") return Math.round(value / KM_PER_MILE);
  return value;
}
