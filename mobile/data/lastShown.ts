// What the first screen last showed, so that the next start can draw it while the database opens.
// It is only ever a copy of what is stored: any change to an asset removes it.
import { assetKind } from "@restoration/core/assets/asset";
import { reportError } from "../services/crashReports";
import { deviceStorage } from "../services/deviceStorage";
import type { LocalDatabase } from "./database/localDatabase";
import { RULES_VERSION } from "./database/rebuild";

const prefixOf = (db: LocalDatabase): string => `${db.options.userId}.lastShown.`;
const keyOf = (db: LocalDatabase, name: string): string => `${prefixOf(db)}${RULES_VERSION}.${name}`;

/** An empty list is not kept: what it means is known only once the database is open. */
export function keepLastShown(db: LocalDatabase, name: string, shown: unknown): void {
  if (Array.isArray(shown) && !shown.length) return;
  try {
    deviceStorage.set(keyOf(db, name), shown);
  } catch (error) {
    reportError(error);
  }
}

export const hasLastShown = (db: LocalDatabase): boolean => deviceStorage.keysWith(keyOf(db, "")).length > 0;

/** It can be taken once, so that a copy which cannot be drawn spoils no second start. */
export function takeLastShown<T>(db: LocalDatabase, name: string): T | undefined {
  const shown = deviceStorage.get<T>(keyOf(db, name));
  deviceStorage.set(keyOf(db, name), undefined);
  return shown;
}

export function forgetLastShownOnChange(db: LocalDatabase): void {
  db.onChange(({ assets, kinds }) => {
    if (assets.size || kinds.has(assetKind.name)) deviceStorage.removeAll(prefixOf(db));
  });
}
