// Something under Not saved: why, its words, and what can be done with them.
import { t } from "@lingui/core/macro";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement, ReactNode } from "react";
import { Column, Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { ask, showToast } from "../../hooks/prompts";

interface Props {
  reason: string;
  /** Where it belongs, and how much it holds. */
  heading?: { title: string; contents: string };
  /** What Copy copies. */
  text: string;
  /** Shown in place of the text. */
  body?: ReactNode;
  onDiscard: () => Promise<unknown>;
  children: ReactNode;
}

export function KeptCard({ reason, heading, text, body, onDiscard, children }: Props): ReactElement {
  const contents = heading?.contents;
  const discard = async (): Promise<void> => {
    const message = contents ? t`It holds ${contents}. This cannot be undone.` : t`This cannot be undone.`;
    if (await ask({ title: t`Discard this?`, message, action: t`Discard` })) await onDiscard();
  };
  return (
    <Card pad="gutter" gap="medium">
      {heading && (
        <Column>
          <Text variant="title" role="heading" aria-level={2}>
            {heading.title}
          </Text>
          {!!contents && <Text variant="meta">{contents}</Text>}
        </Column>
      )}
      <Text variant={heading ? "body" : "strong"} colour={heading && "dangerText"}>
        {reason}
      </Text>
      {body ?? (!!text && <Text selectable>{text}</Text>)}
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
