// The built-in list for each type. They are starting points: the maker's manual and local law come first.
import type { AssetType } from "../assets/asset";
import type { Schedule } from "./schedule";

const days = (every: number): Schedule => ({ kind: "days", every });
// US 14 CFR 91.409, 91.207 and 91.413 count calendar months.
const calendarMonths = (every: number): Schedule => ({ kind: "monthEnd", every });

/** A running job is one that pauses in a lay-up. */
type Trait = "critical" | "running";

export const STANDARD_LISTS = {
  car: [
    ["startAndWarm", days(30), "critical", "running"],
    ["battery", days(30)],
    ["tyrePressures", days(30)],
    ["dampAndRodents", days(90)],
    ["fuel", days(180), "critical"],
    ["oilAndFilter", days(365)],
    ["grease", days(365)],
    ["tyreAge", days(365)],
    ["brakeFluid", days(730), "critical"],
    ["coolant", days(730)],
  ],
  motorcycle: [
    ["startAndRide", days(30), "critical", "running"],
    ["battery", days(30)],
    ["tyrePressures", days(30)],
    ["chain", days(90), "running"],
    ["fuel", days(180), "critical"],
    ["oil", days(365)],
    ["cables", days(365)],
    ["brakeFluid", days(730), "critical"],
    ["forkOil", days(730)],
  ],
  boat: [
    ["bilge", days(30), "critical"],
    ["runEngine", days(30), "critical", "running"],
    ["battery", days(30)],
    ["hullSeams", days(180), "critical"],
    ["fuel", days(180), "critical"],
    ["varnish", days(365)],
    ["anodes", days(365)],
    ["impeller", days(365)],
    ["oil", days(365)],
    ["winterise", days(365), "critical"],
    ["flares", days(365), "critical"],
  ],
  airplane: [
    ["fly", days(30), "critical", "running"],
    ["tyresAndStruts", days(30)],
    ["oil", days(120)],
    ["fuel", days(180), "critical"],
    ["annualInspection", calendarMonths(12), "critical"],
    ["eltInspection", calendarMonths(12), "critical"],
    ["transponder", calendarMonths(24), "critical"],
    ["fabric", days(365)],
  ],
  tractor: [
    ["startAndRun", days(30), "critical", "running"],
    ["battery", days(30)],
    ["tyres", days(90)],
    ["grease", days(90), "running"],
    ["fuel", days(180), "critical"],
    ["oil", days(365)],
    ["antifreeze", days(365), "critical"],
    ["airCleaner", days(365)],
    ["hydraulicOil", days(730)],
  ],
  bicycle: [
    ["tyres", days(30), "running"],
    ["chain", days(30), "running"],
    ["brakes", days(30), "critical", "running"],
    ["bolts", days(90)],
    ["saddle", days(180)],
    ["rustProofing", days(365)],
    ["bearings", days(365)],
  ],
  other: [
    ["inspect", days(90)],
    ["clean", days(180)],
    ["reviewValuation", days(365)],
  ],
} as const satisfies Record<AssetType, readonly (readonly [string, Schedule, ...Trait[]])[]>;

export type StandardKey = (typeof STANDARD_LISTS)[AssetType][number][0];
