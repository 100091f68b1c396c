import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";
import { useStore } from "zustand";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { useWorkspace } from "../../hooks/useWorkspace";

/** Shown while reminders cannot arrive. */
export function PermissionBanner(): ReactElement | null {
  const workspace = useWorkspace();
  const permission = useStore(workspace.reminderStatus, (status) => status?.permission ?? "granted");
  if (permission === "granted") return null;
  const isBlockedInBrowser = permission === "denied" && Platform.OS === "web";
  const message = isBlockedInBrowser
    ? t`Notifications are off, so reminders will not arrive. Allow them in this site's settings.`
    : t`Notifications are off, so reminders will not arrive.`;
  return (
    <Banner tone="warning" icon="notifications-off" message={message}>
      {permission === "undetermined" ? (
        <Button label={t`Allow notifications`} tone="link" onPress={() => workspace.askToNotify()} />
      ) : (
        !isBlockedInBrowser && (
          <Button label={t`Open Settings`} tone="link" onPress={() => Linking.openSettings()} />
        )
      )}
    </Banner>
  );
}
