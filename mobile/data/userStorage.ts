// Where each user's database and files are on this phone, and what becomes of them between sessions.
import type { Api } from "../services/api/client";
import { deleteUserDatabase } from "../services/database/expoDriver";
import { deviceStorage } from "../services/deviceStorage";
import { clearCaches } from "../services/files/cache";
import { openUserFiles } from "../services/files/userFiles";

type User = { id: string; email: string };

const KEPT_PREFIX = "keptFor.";
const storageKeyOf = (userId: string): string => `${userId}.storage`;
const keptUserId = (key: string): string | undefined => deviceStorage.get<{ id: string }>(key)?.id;

/** The user's own id, unless they took over the records of an account that a rollback lost. */
export const storageIdOf = (userId: string): string =>
  deviceStorage.get<string>(storageKeyOf(userId)) ?? userId;

export async function wipeUser(userId: string): Promise<void> {
  const storageId = storageIdOf(userId);
  await openUserFiles(storageId).removeAll();
  await deleteUserDatabase(storageId);
  await clearCaches();
  deviceStorage.removeAll(userId);
}

/** Called when the server ends a session. */
export const keepForReturn = ({ id, email }: User): void => deviceStorage.set(KEPT_PREFIX + email, { id });

/** Wipes what was kept for accounts that the server says were deleted, and answers their addresses. */
export async function wipeDeletedUsers(api: Pick<Api, "accountStatus">): Promise<string[]> {
  const wiped: string[] = [];
  for (const key of deviceStorage.keysWith(KEPT_PREFIX)) {
    const id = keptUserId(key);
    if (!id || !(await api.accountStatus(id)).isDeleted) continue;
    await wipeUser(id);
    deviceStorage.set(key, undefined);
    wiped.push(key.slice(KEPT_PREFIX.length));
  }
  return wiped;
}

/** An address whose account was lost in a rollback comes back as a new account, which gets the old one's records. */
export async function takeOverKept(api: Pick<Api, "accountStatus">, { id, email }: User): Promise<void> {
  const keptId = keptUserId(KEPT_PREFIX + email);
  if (keptId && keptId !== id) {
    const { exists } = await api.accountStatus(keptId);
    // That account has only moved to another address, so its records go on waiting for it.
    if (exists) deviceStorage.set(KEPT_PREFIX + keptId, { id: keptId });
    else deviceStorage.set(storageKeyOf(id), storageIdOf(keptId));
  }
  deviceStorage.set(KEPT_PREFIX + email, undefined);
  // Their own records may have been kept under a former address.
  for (const key of deviceStorage.keysWith(KEPT_PREFIX)) {
    if (keptUserId(key) === id) deviceStorage.set(key, undefined);
  }
}
