// Writing and deleting logbook entries.
import type { AssetDetails } from "../assets/assetDetails";
import { handOnToNextRenewal } from "../maintenance/renewalCorrections";
import { create, inAsset, remove, type Op, type RuleContext } from "../records/ops";
import { entryKind, type Entry, type NewEntry } from "./entry";
import { linesOf } from "./timeline";

export const addEntry = (context: RuleContext, assetId: string, fields: NewEntry, id = context.newId()): Op =>
  create(entryKind, id, inAsset(assetId), { ...fields, writtenOn: context.today });

/** Deletes the line that the owner sees, which may stand for several bare ticks. */
export function deleteEntry(details: AssetDetails, entry: Entry): Op[] {
  const line = linesOf(details).find((entries) => entries.some(({ id }) => id === entry.id)) ?? [entry];
  return [...line.map(({ record }) => remove(record)), ...handOnToNextRenewal(details, entry)];
}
