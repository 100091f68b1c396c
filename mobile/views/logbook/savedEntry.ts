// Tells an open logbook which entry its form has just saved.
import { createStore } from "zustand/vanilla";

export const savedEntry = createStore<{ id: string } | null>(() => null);

export const noteSavedEntry = (id: string): void => savedEntry.setState({ id }, true);
