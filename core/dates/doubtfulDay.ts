// Dates that are allowed, but are more often a slip. Forms ask about them.
import { addMonths, yearOf, type Day, type LooseDay } from "./day";

export const USUAL_EXPIRY_YEARS = 30;

export function isFarOffExpiry(expiry: Day, today: Day): boolean {
  const months = USUAL_EXPIRY_YEARS * 12;
  return expiry > addMonths(today, months) || expiry < addMonths(today, -months);
}

export const isBeforeBuilt = (day: LooseDay, builtIn: number | null): boolean =>
  builtIn !== null && yearOf(day) < builtIn;
