import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { useNotificationPermission } from "../../hooks/useReminderStatus";

/** Shown while reminders cannot arrive. */
export function PermissionBanner(): ReactElement | null {
  const [permission, requestPermission] = useNotificationPermission();
  if (permission === "granted") return null;
  const isBlockedInBrowser = permission === "denied" && Platform.OS === "web";
  const message = isBlockedInBrowser
    ? t`Notifications are off, so reminders will not arrive. Allow them in this site's settings.`
    : t`Notifications are off, so reminders will not arrive.`;
  return (
    <Banner tone="warning" icon="notifications-off" message={message}>
      {permission === "undetermined" ? (
        <Button label={t`Allow notifications`} tone="link" onPress={requestPermission} />
      ) : (
        !isBlockedInBrowser && (
          <Button label={t`Open Settings`} tone="link" onPress={() => Linking.openSettings()} />
        )
      )}
    </Banner>
  );
}
