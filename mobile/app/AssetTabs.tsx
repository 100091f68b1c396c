import { t } from "@lingui/core/macro";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import type { AssetTabs as Tabs } from "../constants/routes";
import { later } from "./laterScreens";
import { tab, useTabOptions } from "./navigationLook";

const Tab = createBottomTabNavigator<Tabs>();
const Info = later("InfoView");
const Photos = later("AssetAlbumView");
const Maintenance = later("MaintenanceView");
const Projects = later("AssetProjectsView");

export const AssetTabs = ({ assetId }: { assetId: string }): ReactElement => (
  <Tab.Navigator screenOptions={useTabOptions()} backBehavior="none">
    <Tab.Screen name="Info" options={tab(t`Info`, "document-text")}>
      {() => <Info assetId={assetId} />}
    </Tab.Screen>
    <Tab.Screen name="Photos" options={tab(t`Photos`, "images")}>
      {() => <Photos assetId={assetId} />}
    </Tab.Screen>
    <Tab.Screen name="Maintenance" options={tab(t`Maintenance`, "build")}>
      {() => <Maintenance assetId={assetId} />}
    </Tab.Screen>
    <Tab.Screen name="AssetProjects" options={tab(t`Projects`, "hammer")}>
      {() => <Projects assetId={assetId} />}
    </Tab.Screen>
  </Tab.Navigator>
);
