import type { Commit } from "../data/workspace";
import { useWorkspace } from "./useWorkspace";

/** The one way in which screens write. */
export const useCommit = (): Commit => useWorkspace().commit;

/** For an id that is needed outside the rule too, as to open the new record. */
export const useNewId = (): (() => string) => useWorkspace().db.options.newId;
