// Writing, correcting and deleting logbook entries.
import { attachmentKind, type Attachment } from "../attachments/attachment";
import { create, edit, inAsset, remove, type Op, type RuleContext } from "../records/ops";
import { entryKind, type EntryFields, type NewEntry } from "./entry";
import type { ShownEntry } from "./timeline";

export const addEntry = (context: RuleContext, assetId: string, fields: NewEntry): Op =>
  create(entryKind, context.newId(), inAsset(assetId), fields);

/** A correction settles on one entry, which takes over what its twins showed and held. */
export function correctEntry(
  entry: ShownEntry,
  patch: Partial<EntryFields>,
  attachments: Attachment[],
): Op[] {
  const { note, by, amount, meter, twins, record } = entry;
  const asStored = { ...entry, ...entryKind.defaults, ...record.fields };
  const twinsPapers = attachments.filter(({ holderId }) => twins.some(({ id }) => id === holderId));
  return [
    ...edit(entryKind, asStored, { note, by, amount, meter, ...patch }),
    ...twinsPapers.flatMap((paper) => edit(attachmentKind, paper, { holderId: entry.id })),
    ...twins.map((twin) => remove(twin.record)),
  ];
}

export const deleteEntry = (entry: ShownEntry): Op[] =>
  [entry, ...entry.twins].map(({ record }) => remove(record));
