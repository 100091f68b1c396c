import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Page } from "../../components/Screen";

export const TroubleScreen = ({
  message,
  action,
  onPress,
}: {
  message: string;
  action: string;
  onPress: () => unknown;
}): ReactElement => (
  <Page role="alert">
    <EmptyState message={message}>
      <Button label={action} onPress={onPress} />
    </EmptyState>
  </Page>
);
