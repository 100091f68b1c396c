import { createContext } from "react";

/** Submits the form that a field is in. */
export const SubmitContext = createContext<() => void>(() => undefined);

/** Whether the form that a field is in may only be read. */
export const LockedContext = createContext(false);

/** The currency last chosen anywhere in a form, and its setter. */
export const ChosenCurrencyContext = createContext<[string | null, (currency: string) => void]>([
  null,
  () => undefined,
]);
