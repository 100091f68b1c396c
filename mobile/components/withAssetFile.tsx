// Gives a screen the file of the asset in its route.
import { t } from "@lingui/core/macro";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import { useState, type ComponentType, type ReactElement } from "react";
import { useAssetFile } from "../hooks/useRecords";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

export const Gone = (): ReactElement => (
  <Screen title={t`Not found`}>
    <EmptyState message={t`This has been deleted, or has not reached this phone yet.`} />
  </Screen>
);

/** A form is `frozen`: it edits the record as it was opened, and stays open whatever a sync brings. */
export function withAssetFile<Props extends { file: AssetFile }>(
  View: ComponentType<Props>,
  { frozen = false } = {},
): ComponentType<Omit<Props, "file"> & { assetId: string }> {
  return function AssetScreen(props) {
    const current = useAssetFile(props.assetId);
    const [opened, setOpened] = useState(current);
    if (frozen && current && !opened) setOpened(current);
    const file = (frozen && opened) || current;
    if (file === undefined) return null;
    return file ? <View {...({ ...props, file } as unknown as Props)} /> : <Gone />;
  };
}
