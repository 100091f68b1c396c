// Small things that belong to this phone and never sync: drafts, sort orders, who is signed in.
import { createMMKV } from "react-native-mmkv";

const storage = createMMKV({ id: "device" });

export const deviceStorage = {
  get<T>(key: string): T | undefined {
    const text = storage.getString(key);
    return text ? (JSON.parse(text) as T) : undefined;
  },
  set(key: string, value: unknown): void {
    if (value === undefined) storage.remove(key);
    else storage.set(key, JSON.stringify(value));
  },
  keysWith: (prefix: string): string[] => storage.getAllKeys().filter((key) => key.startsWith(prefix)),
  removeAll(prefix: string): void {
    for (const key of this.keysWith(prefix)) storage.remove(key);
  },
};
