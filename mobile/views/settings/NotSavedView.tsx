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
import { canRetry, refusedGroups, type ParkedItem } from "../../data/store/parking";
import { useLostTexts } from "../../hooks/useNotSaved";
import { useWorkspace } from "../../hooks/useWorkspace";
import { KeptCard } from "./KeptCard";
import { LostTextCard } from "./LostTextCard";
import { refusalWords, typedLines } from "./refusalWords";

function Refused({ items }: { items: ParkedItem[] }): ReactElement | null {
  const navigation = useNavigation();
  const { store } = useWorkspace();
  const refusal = items[0]?.refusal;
  if (!refusal) return null;
  const isInGroup = (item: OutboxItem): boolean => items.some(({ change }) => change.id === item.change.id);
  return (
    <KeptCard
      reason={refusalWords(refusal)}
      text={items.flatMap(({ change }) => typedLines(change.ops)).join("\n")}
      onDiscard={() => discardRefused(store, isInGroup)}
    >
      {refusal.code === "asset_limit" && (
        <Button label={t`Plan`} onPress={() => navigation.navigate("Plan")} />
      )}
      {canRetry(items) && (
        <Button label={t`Retry`} tone="confirm" onPress={() => retryRefused(store, isInGroup)} />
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
            <LostTextCard key={found.target.id + found.field} {...found} />
          ))}
        </Body>
      ) : (
        <EmptyState message={t`Nothing has been refused or replaced.`} />
      )}
    </Screen>
  );
}
