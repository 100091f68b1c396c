// Where each user's database and files are on this phone, and what becomes of them between sessions.
import { deleteUserDatabase } from "../services/database/expoDriver";
import { deviceStorage } from "../services/deviceStorage";
import { openUserFiles } from "../services/files/userFiles";

type User = { id: string; email: string };
type Kept = { id: string; epoch: string | null };

const storageKeyOf = (userId: string): string => `${userId}.storage`;
const keptKeyOf = (email: string): string => `keptFor.${email}`;

/** The user's own id, unless they took over the records of an account that a restore lost. */
export const storageIdOf = (userId: string): string =>
  deviceStorage.get<string>(storageKeyOf(userId)) ?? userId;

export async function wipeUser(userId: string): Promise<void> {
  const storageId = storageIdOf(userId);
  deviceStorage.removeAll(userId);
  await openUserFiles(storageId).removeAll();
  await deleteUserDatabase(storageId);
}

/** Called when the server ends a session. */
export const keepForReturn = ({ id, email }: User, epoch: string | null): void =>
  deviceStorage.set(keptKeyOf(email), { id, epoch } satisfies Kept);

/**
 * A verified address may come back as a new account. If the server was restored meanwhile, the old account was made
 * after the backup, and this phone has its records to offer. If not, the old account was deleted, and so are they.
 */
export async function settleWhatWasKept({ id, email }: User, epoch: string): Promise<void> {
  const kept = deviceStorage.get<Kept>(keptKeyOf(email));
  deviceStorage.set(keptKeyOf(email), undefined);
  if (!kept || kept.id === id) return;
  if (kept.epoch === epoch) await wipeUser(kept.id);
  else deviceStorage.set(storageKeyOf(id), storageIdOf(kept.id));
}
