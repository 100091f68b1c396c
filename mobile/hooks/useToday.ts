// The phone's local day, which screens follow past midnight and across time zones.
import { localDay, type Day } from "@restoration/core/dates/day";
import { create } from "zustand";

export const useToday = create<Day>(() => localDay(Date.now()));

export const refreshToday = (): void => useToday.setState(localDay(Date.now()), true);
