// What the server refused, and words that lost to another phone's. Nothing leaves here until the user says so.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Body, Screen } from "../../components/Screen";
import { discardRefused, retryRefused } from "../../data/store/changes";
import type { OutboxItem } from "../../data/store/outbox";
import { refusedGroups } from "../../data/store/parking";
import { useLostTexts } from "../../hooks/useNotSaved";
import { useWorkspace } from "../../hooks/useWorkspace";
import { KeptCard } from "./KeptCard";
import { LostTextCard } from "./LostTextCard";
import { refusalWords, typedLines } from "./refusalWords";

function Refused({ items }: { items: OutboxItem[] }): ReactElement | null {
  const navigation = useNavigation();
  const { store } = useWorkspace();
  const { refusal, group } = items[0] ?? {};
  if (!refusal || group === undefined) return null;
  return (
    <KeptCard
      reason={refusalWords(refusal)}
      text={items.flatMap(({ change }) => typedLines(change.ops)).join("\n")}
      onDiscard={() => discardRefused(store, group)}
    >
      {refusal.code === "asset_limit" && (
        <Button label={t`Plan`} onPress={() => navigation.navigate("Plan")} />
      )}
      {refusal.code !== "deleted" && (
        <Button
          label={t`Retry`}
          tone="confirm"
          onPress={() => retryRefused(store, (item) => item.group === group)}
        />
      )}
    </KeptCard>
  );
}

export function NotSavedView(): ReactElement {
  const groups = refusedGroups(useStore(useWorkspace().store.state, ({ outbox }) => outbox));
  const lostTexts = useLostTexts();
  return (
    <Screen title={t`Not saved`}>
      {groups.length || lostTexts.length ? (
        <Body>
          {groups.map((items) => (
            <Refused key={items[0]?.position} items={items} />
          ))}
          {lostTexts.map((found) => (
            <LostTextCard key={found.lost.id} {...found} />
          ))}
        </Body>
      ) : (
        <EmptyState message={t`Nothing has been refused or replaced.`} />
      )}
    </Screen>
  );
}
