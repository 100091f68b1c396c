import { create } from "zustand";

/** How many picked files are still being made ready. */
export const useFilesBeingAdded = create<number>(() => 0);
