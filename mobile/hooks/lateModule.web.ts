// Code that is loaded after the first paint.
import { useEffect } from "react";
import { create } from "zustand";
import { reportError } from "../services/crashReports";

const RETRY_MS = 2000;

export interface LateModule<Exports> {
  /** Keeps trying until it is there. */
  load(): Promise<void>;
  /** Undefined until it is there. An urgent need does not wait for its turn. */
  useExports(need: { isUrgent: boolean }): Exports | undefined;
}

export function lateModule<Exports>(fetchCode: () => Promise<Exports>): LateModule<Exports> {
  const useLoaded = create<{ loaded?: Exports }>(() => ({}));
  let loading: Promise<void> | undefined;
  const tryToLoad = (): Promise<void> =>
    fetchCode().then(
      (loaded) => useLoaded.setState({ loaded }),
      (error: unknown) => {
        reportError(error);
        return new Promise((rested) => setTimeout(rested, RETRY_MS)).then(tryToLoad);
      },
    );
  const load = (): Promise<void> => (loading ??= tryToLoad());
  return {
    load,
    useExports({ isUrgent }) {
      useEffect(() => void (isUrgent && load()), [isUrgent]);
      return useLoaded().loaded;
    },
  };
}
