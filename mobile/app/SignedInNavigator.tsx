import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { useMemo, useRef, useState, type ReactElement } from "react";
import type { Workspace } from "../data/workspace";
import { usePrompts } from "../hooks/prompts";
import { queryClientFor } from "../hooks/queries/liveQuery";
import { WorkspaceContext } from "../hooks/useWorkspace";
import { HomeTabs } from "./HomeTabs";
import { DOCUMENT_TITLE, linkingFor } from "./linking";
import { CARD, DIALOG, useNavigationTheme } from "./navigationLook";
import { RouteScreen } from "./RouteScreen";
import type { Route } from "./routeTypes";
import { useScreenLoading, useScreens } from "./useScreens";

const Stack = createStackNavigator();

const stackScreensOf = (routes: Record<string, Route>): ReactElement[] =>
  Object.entries(routes).map(([name, route]) => (
    <Stack.Screen key={name} name={name} options={"isDialog" in route ? DIALOG : undefined}>
      {({ route: { params } }) => <RouteScreen route={route} params={params} />}
    </Stack.Screen>
  ));

export function SignedInNavigator({ workspace }: { workspace: Workspace }): ReactElement | null {
  const { canNavigate, containerProps } = useScreenLoading(workspace);
  const routes = useScreens({ isUrgent: false })?.ROUTES;
  const linking = useMemo(() => linkingFor(routes ?? {}), [routes]);
  const stackScreens = useMemo(() => stackScreensOf(routes ?? {}), [routes]);
  const [queryClient] = useState(() => queryClientFor(workspace.db));
  const theme = useNavigationTheme();
  const depth = useRef(Infinity);
  // An Undo belongs to the screen that offered it, and must not cover the controls of one opened over it.
  const clearWay = (state?: { index: number }): void => {
    const { toast } = usePrompts.getState();
    if (toast?.actions && (state?.index ?? 0) > depth.current) usePrompts.setState({ toast: null });
    depth.current = state?.index ?? 0;
  };
  if (!canNavigate) return null;
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer
          theme={theme}
          linking={linking}
          documentTitle={DOCUMENT_TITLE}
          onStateChange={clearWay}
          {...containerProps}
        >
          <Stack.Navigator screenOptions={CARD}>
            <Stack.Screen name="Home" component={HomeTabs} />
            {stackScreens}
          </Stack.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
