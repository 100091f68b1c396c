// Gives a screen the details of the asset or project in its route.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState, type ComponentType, type ReactElement } from "react";
import { useAssetDetails, useWholeAsset } from "../hooks/queries/assets";
import { useProjectDetails } from "../hooks/queries/projects";
import { useRecentlyDeleted } from "../hooks/useRecentlyDeleted";
import { useIsInitialSyncDone } from "../hooks/useSync";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

export function Gone({ id, isProject }: { id?: string; isProject?: boolean }): ReactElement {
  const navigation = useNavigation();
  const isRestorable = useRecentlyDeleted()?.some(({ record }) => record.id === id);
  const unknown =
    useIsInitialSyncDone() && isProject
      ? t`This project is no longer shared with you, or has been deleted.`
      : t`This has been deleted, or has not reached this phone yet.`;
  const message = isRestorable
    ? t`This has been deleted. You can restore it, with all that was saved to it.`
    : unknown;
  return (
    <Screen title={t`Not found`}>
      <EmptyState message={message}>
        <Button label={t`Recently deleted`} onPress={() => navigation.navigate("RecentlyDeleted")} />
      </EmptyState>
    </Screen>
  );
}

/** A form is `frozen`: it edits the record as it was opened, and stays open whatever a sync brings. */
const withDetailsFrom =
  <Param extends string, File>(param: Param, useDetails: (id: string) => File | null | undefined) =>
  <Props extends { details: File }>(
    View: ComponentType<Props>,
    { frozen = false } = {},
  ): ComponentType<Omit<Props, "details"> & Record<Param, string>> =>
    function DetailsScreen(props) {
      const id = (props as Record<Param, string>)[param];
      const current = useDetails(id);
      const [opened, setOpened] = useState(current);
      if (frozen && current && !opened) setOpened(current);
      const details = (frozen && opened) || current;
      if (details === undefined) return null;
      return details ? (
        <View {...({ ...props, details } as unknown as Props)} />
      ) : (
        <Gone id={id} isProject={param === "projectId"} />
      );
    };

export const withAssetDetails = withDetailsFrom("assetId", useAssetDetails);
export const withProjectDetails = withDetailsFrom("projectId", useProjectDetails);
export const withWholeAsset = withDetailsFrom("assetId", useWholeAsset);
