// The components that a new project's budget starts with.
import type { AssetType } from "../assets/asset";

const PARTICULAR = {
  car: ["body", "paint", "engine", "drivetrain", "brakesAndSuspension", "interior", "electrical"],
  motorcycle: ["frame", "paint", "engine", "wheelsAndBrakes", "electrical"],
  boat: ["hull", "deck", "varnishAndPaint", "engine", "hardware", "upholstery", "electrical"],
  airplane: ["airframe", "covering", "engine", "propeller", "instruments", "interior"],
  tractor: ["sheetMetal", "paint", "engine", "hydraulics", "tyres", "electrical"],
  bicycle: ["tubingAndLugs", "paint", "wheels", "drivetrain"],
  other: ["materials", "finish"],
} as const satisfies Record<AssetType, readonly string[]>;

export type ComponentKey = (typeof PARTICULAR)[AssetType][number] | "labour" | "other";

export const budgetTemplate = (type: AssetType): ComponentKey[] => [...PARTICULAR[type], "labour", "other"];
