// What the server refused, and words that lost to another phone's. Nothing leaves here until the user says so.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { itemOf } from "@restoration/core/records/kind";
import { kindNamed } from "@restoration/core/records/kinds";
import { edit, remove } from "@restoration/core/records/ops";
import type { StoredRecord } from "@restoration/core/records/record";
import type { LostText } from "@restoration/core/sync/lostText";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";
import { Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Body, Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { discardRefused, retryRefused } from "../../data/store/changes";
import { refusedGroups, type OutboxItem } from "../../data/store/outbox";
import { ask, showToast } from "../../hooks/prompts";
import { useLostTexts } from "../../hooks/useNotSaved";
import { useChange, useWorkspace } from "../../hooks/useWorkspace";
import { fieldLabel } from "../../utils/fieldWords";
import { dotted } from "../../utils/format";
import { refusalWords, typedLines } from "./refusalWords";

function Kept({
  reason,
  text,
  onDiscard,
  children,
}: {
  reason: string;
  text: string;
  onDiscard: () => Promise<void>;
  children: ReactNode;
}): ReactElement {
  const discard = async (): Promise<void> => {
    if (await ask({ title: t`Discard this?`, message: t`This cannot be undone.`, action: t`Discard` }))
      await onDiscard();
  };
  return (
    <Card pad="gutter" gap="medium">
      <Text variant="strong">{reason}</Text>
      {!!text && <Text selectable>{text}</Text>}
      <Row gap="small" wraps>
        {children}
        {!!text && (
          <Button
            label={t`Copy`}
            tone="quiet"
            onPress={() => setStringAsync(text).then(() => showToast(t`Copied.`))}
          />
        )}
        <Button label={t`Discard`} tone="danger" onPress={discard} />
      </Row>
    </Card>
  );
}

function Refused({ items }: { items: OutboxItem[] }): ReactElement | null {
  const navigation = useNavigation();
  const { store } = useWorkspace();
  const { refusal, group } = items[0] ?? {};
  if (!refusal || group === undefined) return null;
  return (
    <Kept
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
    </Kept>
  );
}

function Lost({ lost, target }: { lost: LostText; target: StoredRecord }): ReactElement {
  const change = useChange();
  const kind = kindNamed(target.kind);
  const where = dotted(String(target.fields.name ?? target.fields.title ?? ""), fieldLabel(lost.field));
  const both = [target.fields[lost.field], lost.text].filter(Boolean).join("\n\n");
  const addBack = (): Promise<void> =>
    change(() => [
      ...(kind ? edit(kind, itemOf(kind, target), { [lost.field]: both }) : []),
      remove(lost.record),
    ]);
  return (
    <Kept
      reason={t`${where}: a newer edit from another phone replaced these words.`}
      text={lost.text}
      onDiscard={() => change(() => [remove(lost.record)])}
    >
      <Button label={t`Add them back`} tone="confirm" onPress={addBack} />
    </Kept>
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
            <Lost key={found.lost.id} {...found} />
          ))}
        </Body>
      ) : (
        <EmptyState message={t`Nothing has been refused or replaced.`} />
      )}
    </Screen>
  );
}
