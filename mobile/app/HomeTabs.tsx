import { t } from "@lingui/core/macro";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useIsOpening } from "../data/session";
import { useDueCount } from "../hooks/queries/jobs";
import { useStoreWatch } from "../hooks/useStoreBilling";
import { CollectionView } from "../views/collection/CollectionView";
import { tab, useTabOptions } from "./navigationLook";
import { useNotifications } from "./useNotifications";
import { useScreens } from "./useScreens";

export type HomeParams = Record<"Collection" | "Due" | "Projects" | "Settings", undefined>;

/** A tab that draws nothing until its code has loaded and the database is open. */
const tabViewNamed = (name: "DueView" | "ProjectsView" | "SettingsView") =>
  function TabView(): ReactElement | null {
    const View = useScreens({ isUrgent: true })?.[name];
    return !useIsOpening() && View ? <View /> : null;
  };

const Tab = createBottomTabNavigator<HomeParams>();
const Due = tabViewNamed("DueView");
const Projects = tabViewNamed("ProjectsView");
const Settings = tabViewNamed("SettingsView");
const LARGEST_BADGE = 99;

export function HomeTabs(): ReactElement {
  useNotifications();
  useStoreWatch();
  const loaded = useScreens({ isUrgent: false });
  const screens = useIsOpening() ? undefined : loaded;
  const due = useDueCount();

  const badge = due > 0 && {
    tabBarBadge: due > LARGEST_BADGE ? `${LARGEST_BADGE}+` : due,
    tabBarAccessibilityLabel: t`Due, ${due}`,
  };
  return (
    <>
      {screens && <screens.DueAhead />}
      <Tab.Navigator screenOptions={useTabOptions()}>
        <Tab.Screen name="Collection" component={CollectionView} options={tab(t`Collection`, "albums")} />
        <Tab.Screen name="Due" options={{ ...tab(t`Due`, "alarm"), ...badge }} component={Due} />
        <Tab.Screen name="Projects" component={Projects} options={tab(t`Projects`, "hammer")} />
        <Tab.Screen name="Settings" component={Settings} options={tab(t`Settings`, "person-circle")} />
      </Tab.Navigator>
    </>
  );
}
