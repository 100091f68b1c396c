// A browser has no app store.
export const openStoreBilling = (): null => null;
