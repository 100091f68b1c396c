import { useCallback, useMemo, useState } from "react";
import { create } from "zustand";
import { deviceStorage } from "../services/deviceStorage";
import { useWorkspace } from "./useWorkspace";

// Lets every screen that shows a value hear of its change.
const useWriteCounts = create<Record<string, number>>(() => ({}));

/** State that this phone keeps for the signed-in user, such as a draft or a sort order. */
export function useRemembered<T>(name: string, initial: T): [T, (value: T) => void] {
  const key = `${useWorkspace().db.options.userId}.${name}`;
  const [fallback] = useState(initial);
  const writes = useWriteCounts((counts) => counts[key]);
  const { value } = useMemo(() => ({ writes, value: deviceStorage.get<T>(key) }), [key, writes]);
  const remember = useCallback(
    (next: T) => {
      deviceStorage.set(key, next);
      useWriteCounts.setState((counts) => ({ [key]: (counts[key] ?? 0) + 1 }));
    },
    [key],
  );
  return [value ?? fallback, remember];
}
