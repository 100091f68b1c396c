// The address of each screen, so that in a browser Back and Reload work.
import type { LinkingOptions, PathConfigMap } from "@react-navigation/native";
import type { Route } from "./routeTypes";

export const DOCUMENT_TITLE = { formatter: (): string => "Restoration Tracker" };

const HOME_PATHS = { Collection: "", Due: "due", Projects: "projects", Settings: "settings" };

function pathsOf(routes: Record<string, Route>): PathConfigMap<ReactNavigation.RootParamList> {
  const paths = Object.entries(routes).map(([name, route]) => [
    name,
    "tabs" in route ? { path: route.path, screens: pathsOf(route.tabs) } : route.path,
  ]);
  return Object.fromEntries(paths);
}

export const linkingFor = (routes: Record<string, Route>): LinkingOptions<ReactNavigation.RootParamList> => ({
  prefixes: ["restorationtracker://"],
  config: { initialRouteName: "Home", screens: { Home: { screens: HOME_PATHS }, ...pathsOf(routes) } },
});
