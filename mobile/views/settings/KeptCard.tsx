// Something under Not saved: why, its words, and what can be done with them.
import { t } from "@lingui/core/macro";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement, ReactNode } from "react";
import { Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { ask, showToast } from "../../hooks/prompts";

export function KeptCard({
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
