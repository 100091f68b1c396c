import { t } from "@lingui/core/macro";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import type { HomeTabs as Tabs } from "../constants/routes";
import { readDueCount } from "../data/queries/due";
import { useRead } from "../hooks/useRecords";

import { useStoreWatch } from "../hooks/useStoreBilling";
import { useToday } from "../hooks/useToday";
import { CollectionView } from "../views/collection/CollectionView";
import { later } from "./laterScreens";
import { tab, useTabOptions } from "./navigationLook";
import { useNotifications } from "./useNotifications";

const Tab = createBottomTabNavigator<Tabs>();
const Due = later("DueView");
const DueAhead = later("DueAhead", { isUrgent: false });
const Projects = later("ProjectsView");
const Settings = later("SettingsView");
const LARGEST_BADGE = 99;

export function HomeTabs(): ReactElement {
  useNotifications();
  useStoreWatch();
  const today = useToday();
  const due = useRead(["dueCount", today], (sql) => readDueCount(sql, today)) ?? 0;

  const badge = due > 0 && {
    tabBarBadge: due > LARGEST_BADGE ? `${LARGEST_BADGE}+` : due,
    tabBarAccessibilityLabel: t`Due, ${due}`,
  };
  return (
    <>
      <DueAhead />
      <Tab.Navigator screenOptions={useTabOptions()}>
        <Tab.Screen name="Collection" component={CollectionView} options={tab(t`Collection`, "albums")} />
        <Tab.Screen name="Due" component={Due} options={{ ...tab(t`Due`, "alarm"), ...badge }} />
        <Tab.Screen name="Projects" component={Projects} options={tab(t`Projects`, "hammer")} />
        <Tab.Screen name="Settings" component={Settings} options={tab(t`Settings`, "person-circle")} />
      </Tab.Navigator>
    </>
  );
}
