// Draws one entry of the route table, and hands the route's parameters to its view.
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactElement } from "react";
import { useIsOpening } from "../data/session";
import { tab, useTabOptions } from "./navigationLook";
import type { Route, TabsRoute } from "./routeTypes";

const Tab = createBottomTabNavigator();

const Tabs = ({ route, params }: { route: TabsRoute; params?: object }): ReactElement => (
  <Tab.Navigator screenOptions={useTabOptions()} backBehavior="none">
    {Object.entries(route.tabs).map(([name, tabRoute]) => (
      <Tab.Screen key={name} name={name} options={tab(tabRoute.title(), tabRoute.icon)}>
        {() => <RouteScreen route={tabRoute} params={params} />}
      </Tab.Screen>
    ))}
  </Tab.Navigator>
);

export function RouteScreen({ route, params }: { route: Route; params?: object }): ReactElement | null {
  const isOpening = useIsOpening();
  if ("tabs" in route) return <Tabs route={route} params={params} />;
  const View = route.view() as ComponentType;
  return isOpening ? null : <View {...params} />;
}
