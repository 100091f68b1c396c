import { createContext, useContext } from "react";
import type { Workspace } from "../data/workspace";

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error("This screen needs a signed-in user.");
  return workspace;
}
