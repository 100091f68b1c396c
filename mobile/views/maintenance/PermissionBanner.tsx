import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";
import { useTheme } from "styled-components/native";
import { Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { RADIUS, SPACE, TAP_SIZE } from "../../constants/theme";
import { useNotificationPermission } from "../../hooks/useReminderStatus";

/** Shown while reminders cannot arrive. `isInCard` leaves its corners to the card. */
export function PermissionBanner({ isInCard }: { isInCard?: boolean }): ReactElement | null {
  const { due } = useTheme();
  const [permission, requestPermission] = useNotificationPermission();
  if (permission === "granted") return null;
  const isBlockedInBrowser = permission === "denied" && Platform.OS === "web";
  const look = {
    minHeight: TAP_SIZE,
    paddingLeft: SPACE.gutter,
    paddingVertical: SPACE.tiny,
    borderRadius: isInCard ? 0 : RADIUS.card,
    backgroundColor: due,
  };
  return (
    <Row wraps style={look}>
      <Icon name="notifications-off" colour="dueText" />
      <Text variant="meta" colour="dueText" style={{ flex: 1, minWidth: 150 }}>
        {isBlockedInBrowser
          ? t`Notifications are off, so reminders will not arrive. Allow them in this site's settings.`
          : t`Notifications are off, so reminders will not arrive.`}
      </Text>
      {permission === "undetermined" ? (
        <Button
          label={t`Allow`}
          aria-label={t`Allow notifications`}
          tone="link"
          onPress={requestPermission}
        />
      ) : (
        !isBlockedInBrowser && (
          <Button label={t`Open Settings`} tone="link" onPress={() => Linking.openSettings()} />
        )
      )}
    </Row>
  );
}
