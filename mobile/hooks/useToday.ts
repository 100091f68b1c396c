// The phone's local day, which screens follow past midnight and across time zones.
import { localDay, type Day } from "@restoration/core/dates/day";
import { create } from "zustand";
import { refreshTimeZone } from "../services/timeZone";

export const useToday = create<Day>(() => localDay(Date.now()));

export function refreshToday(): void {
  refreshTimeZone();
  useToday.setState(localDay(Date.now()), true);
}
