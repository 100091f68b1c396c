import { createContext } from "react";

/** Submits the form that a field is in. */
export const SubmitContext = createContext<() => void>(() => undefined);
