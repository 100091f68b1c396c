import { plural } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { useNotificationPermission } from "../../hooks/useReminderStatus";
import { PermissionBanner } from "./PermissionBanner";

/** What stands between an asset and the right reminders, in one low card so that its jobs stay in view. */
export function Notices({ assetId, estimates }: { assetId: string; estimates: number }): ReactElement | null {
  const navigation = useNavigation();
  const [permission] = useNotificationPermission();
  if (permission === "granted" && !estimates) return null;
  return (
    <Card>
      <PermissionBanner isInCard />
      {estimates > 0 && (
        <ListRow
          label={plural(estimates, { one: "# date is an estimate", other: "# dates are estimates" })}
          detail={plural(estimates, { one: "When was it last done?", other: "When were they last done?" })}
          icon="help-circle"
          onPress={() => navigation.navigate("FirstDates", { assetId })}
        />
      )}
    </Card>
  );
}
