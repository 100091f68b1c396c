// A phone has all of its screens from the start.
import type { NavigationContainerProps } from "@react-navigation/native";
import type { Workspace } from "../data/workspace";
import * as screens from "./screens";

export const useScreens = (_need: { isUrgent: boolean }): typeof screens | undefined => screens;

export interface ScreenLoading {
  /** False while the address that the app was opened at needs a screen that is not there yet. */
  canNavigate: boolean;
  containerProps?: Partial<NavigationContainerProps>;
}

export const useScreenLoading = (_workspace: Workspace): ScreenLoading => ({ canNavigate: true });
