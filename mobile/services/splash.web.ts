/** A browser swaps fonts in as they arrive, so nothing has to wait. */
export const useSplashUntil = (_isReady: boolean): boolean => true;
