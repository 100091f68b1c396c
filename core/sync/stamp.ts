// A stamp is a hybrid logical clock, which orders writes across devices: time, a counter and the device, as text that sorts.
import * as z from "zod";

export type Stamp = string;
export const stamp = z.string().regex(/^[0-9a-z]{9}-[0-9a-z]{4}-[0-9a-z]{1,12}$/);

const COUNTER_LIMIT = 36 ** 4;
const base36 = (value: number, width: number): string => value.toString(36).padStart(width, "0");

export const timeOf = (value: Stamp): number => parseInt(value.slice(0, 9), 36) || 0;
export const deviceOf = (value: Stamp): string => value.slice(15);
export const newestOf = (stamps: Stamp[]): Stamp => stamps.reduce((a, b) => (a > b ? a : b), "");

/** A stamp for `now` that is later than `after`, even if the clock has gone back. */
export function nextStamp(after: Stamp, now: number, device: string): Stamp {
  const time = Math.floor(now);
  if (time > timeOf(after)) return `${base36(time, 9)}-0000-${device}`;
  const counter = parseInt(after.slice(10, 14), 36) + 1;
  return counter < COUNTER_LIMIT
    ? `${after.slice(0, 9)}-${base36(counter, 4)}-${device}`
    : `${base36(timeOf(after) + 1, 9)}-0000-${device}`;
}
