// A document or an import would be wrong with records missing, so it waits until a new phone has fetched them all.
import { t } from "@lingui/core/macro";
import type { ComponentType } from "react";
import { useIsInitialSyncDone } from "../hooks/useSync";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";
import { SyncLine } from "./SyncLine";

export const withWholeCollection = <Props extends object>(View: ComponentType<Props>): ComponentType<Props> =>
  function WholeCollectionScreen(props) {
    if (useIsInitialSyncDone()) return <View {...props} />;
    return (
      <Screen title={t`One moment`}>
        <EmptyState message={t`Fetching your collection…`} />
        <SyncLine />
      </Screen>
    );
  };
