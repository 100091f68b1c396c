// A screen that speaks for the whole collection waits until a new phone has fetched all of it.
import { t } from "@lingui/core/macro";
import type { ComponentType } from "react";
import { useStore } from "zustand";
import { useWorkspace } from "../hooks/useWorkspace";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";
import { SyncLine } from "./SyncLine";

export const withWholeCollection = (View: ComponentType): ComponentType =>
  function WholeCollectionScreen() {
    if (useStore(useWorkspace().store.state, ({ memory }) => memory.isFilled)) return <View />;
    return (
      <Screen title={t`One moment`}>
        <EmptyState message={t`Fetching your collection…`} />
        <SyncLine />
      </Screen>
    );
  };
