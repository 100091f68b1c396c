import { t } from "@lingui/core/macro";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactElement } from "react";
import type { IconName } from "../constants/icons";
import type { ProjectTabs as Tabs } from "../constants/routes";
import { later } from "./laterScreens";
import { tab, useTabOptions } from "./navigationLook";

const Tab = createBottomTabNavigator<Tabs>();
const TABS: [keyof Tabs, () => string, IconName, ComponentType<{ projectId: string }>][] = [
  ["Budget", () => t`Budget`, "wallet", later("BudgetView")],
  ["Tasks", () => t`Tasks`, "checkbox", later("TasksView")],
  ["Time", () => t`Time`, "timer", later("TimeView")],
  ["Parts", () => t`Parts`, "cog", later("PartsView")],
  ["ProjectPhotos", () => t`Photos`, "images", later("ProjectAlbumView")],
  ["Notes", () => t`Notes`, "chatbubble", later("NotesView")],
];

export const ProjectTabs = ({ projectId }: { projectId: string }): ReactElement => (
  <Tab.Navigator screenOptions={useTabOptions()} backBehavior="none">
    {TABS.map(([name, titleOf, icon, View]) => (
      <Tab.Screen key={name} name={name} options={tab(titleOf(), icon)}>
        {() => <View projectId={projectId} />}
      </Tab.Screen>
    ))}
  </Tab.Navigator>
);
