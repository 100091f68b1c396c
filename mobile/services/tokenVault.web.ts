// A browser has no keychain.
import { deviceStorage } from "./deviceStorage";

export const readToken = async (): Promise<string | null> => deviceStorage.get<string>("token") ?? null;
export const writeToken = async (token: string | null): Promise<void> =>
  deviceStorage.set("token", token ?? undefined);
