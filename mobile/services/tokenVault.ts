// The session token, in the keychain.
import * as SecureStore from "expo-secure-store";

const KEY = "token";
// Readable while the phone is locked, for the background refill of reminders.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS);

export const writeToken = (token: string | null): Promise<void> =>
  token ? SecureStore.setItemAsync(KEY, token, OPTIONS) : SecureStore.deleteItemAsync(KEY, OPTIONS);
