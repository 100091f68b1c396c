import { createContext } from "react";

/** Submits the form that a field is in. */
export const SubmitContext = createContext<() => void>(() => undefined);

/** Whether the form that a field is in may only be read. */
export const LockedContext = createContext(false);
