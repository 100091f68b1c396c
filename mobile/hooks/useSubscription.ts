import type { Subscription } from "@restoration/core/plans/plan";
import { useStore } from "zustand";
import { useWorkspace } from "./useWorkspace";

export const useSubscription = (): Subscription =>
  useStore(useWorkspace().db.state, ({ syncState }) => syncState.subscription);
