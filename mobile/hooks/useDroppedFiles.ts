import type { Chosen } from "../services/files/pickers";

/** Only a browser has files dropped on it. */
export const useDroppedFiles: (onDrop: (files: Chosen[]) => unknown) => void = () => undefined;
