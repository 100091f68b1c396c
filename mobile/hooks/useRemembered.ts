import { useCallback, useState } from "react";
import { deviceStorage } from "../services/deviceStorage";
import { useWorkspace } from "./useWorkspace";

/** State that this phone keeps for the signed-in user, such as a draft or a sort order. */
export function useRemembered<T>(name: string, initial: T): [T, (value: T) => void] {
  const key = `${useWorkspace().db.options.userId}.${name}`;
  const [value, setValue] = useState<T>(() => deviceStorage.get<T>(key) ?? initial);
  const remember = useCallback(
    (next: T) => {
      setValue(next);
      deviceStorage.set(key, next);
    },
    [key],
  );
  return [value, remember];
}
