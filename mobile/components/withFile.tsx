// Gives a screen the file of the asset or project in its route.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState, type ComponentType, type ReactElement } from "react";
import { useAssetFile } from "../hooks/queries/assets";
import { useProjectFile } from "../hooks/queries/projects";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

export function Gone(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={t`Not found`}>
      <EmptyState message={t`This has been deleted, or has not reached this phone yet.`}>
        <Button label={t`Recently deleted`} onPress={() => navigation.navigate("RecentlyDeleted")} />
      </EmptyState>
    </Screen>
  );
}

/** A form is `frozen`: it edits the record as it was opened, and stays open whatever a sync brings. */
const withFileFrom =
  <Param extends string, File>(param: Param, useFile: (id: string) => File | null | undefined) =>
  <Props extends { file: File }>(
    View: ComponentType<Props>,
    { frozen = false } = {},
  ): ComponentType<Omit<Props, "file"> & Record<Param, string>> =>
    function FileScreen(props) {
      const current = useFile((props as Record<Param, string>)[param]);
      const [opened, setOpened] = useState(current);
      if (frozen && current && !opened) setOpened(current);
      const file = (frozen && opened) || current;
      if (file === undefined) return null;
      return file ? <View {...({ ...props, file } as unknown as Props)} /> : <Gone />;
    };

export const withAssetFile = withFileFrom("assetId", useAssetFile);
export const withProjectFile = withFileFrom("projectId", useProjectFile);
