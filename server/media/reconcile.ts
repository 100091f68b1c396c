// Makes records agree with the disk: a record has a `storageKey` exactly while its file is there.
// Phones upload what lacks a key, so a lost file is sent again, and one that turns up is simply used.
import { attachmentKind, isPhoto } from "@restoration/core/attachments/attachment";
import { itemOf } from "@restoration/core/records/kind";
import { isPurged } from "@restoration/core/records/record";
import type { Services } from "../services";
import { OwnerTransaction } from "../sync/ownerTransaction";
import { setStoredBytes } from "./allowance";
import { thumbnailOf } from "./inspect";

/** `ids` name attachments. Answers those of them that are stored. */
export async function reconcileFiles(services: Services, ownerId: string, ids: string[]): Promise<string[]> {
  const { files } = services;
  const records = await OwnerTransaction.use(services, ownerId, async (transaction) => {
    await transaction.load(ids);
    for (const record of ids.flatMap((id) => transaction.own(id) ?? [])) {
      const { id, fields } = record;
      if (isPurged(record)) {
        await transaction.trx.deleteFrom("stored_files").where("id", "=", id).execute();
      } else if (files.has(ownerId, id, "full")) {
        await setStoredBytes(transaction, id, files.bytesOf(ownerId, id));
        if (!fields.storageKey) await transaction.edit(record, { storageKey: id });
      } else if (fields.storageKey) {
        await transaction.edit(record, { storageKey: null });
      }
    }
    return ids.flatMap((id) => transaction.own(id) ?? []);
  });

  for (const { id } of records.filter(isPurged)) await files.remove(ownerId, id);
  const stored = records
    .filter(({ fields }) => fields.storageKey)
    .map((record) => itemOf(attachmentKind, record));
  for (const { id } of stored.filter((file) => isPhoto(file) && !files.has(ownerId, file.id, "thumbnail"))) {
    // A photo that no longer decodes is still served as it is.
    const thumbnail = await thumbnailOf(files.pathOf(ownerId, id, "full")).catch(() => null);
    if (thumbnail) await files.write(ownerId, id, "thumbnail", thumbnail);
  }
  return stored.map(({ id }) => id);
}
