// Tells an open logbook which entry has just been saved, and how it now reads.
import type { StoredRecord } from "@restoration/core/records/record";
import { createStore } from "zustand/vanilla";
import type { Committed } from "../../data/commit";

export const savedEntry = createStore<StoredRecord | undefined>(() => undefined);

export function noteSavedEntry({ assets }: Committed, id: string | undefined): void {
  const entries = [...assets.values()].flatMap((details) => details?.entries ?? []);
  savedEntry.setState(entries.find((entry) => entry.id === id)?.record, true);
}
