import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";
import { EmptyState } from "../../components/EmptyState";
import { GroupedList } from "../../components/GroupedList";
import { ListRow } from "../../components/ListRow";
import { useAccountRecords } from "../../hooks/useAccountRecords";

export function VendorList(): ReactElement {
  const navigation = useNavigation();
  return (
    <GroupedList
      groups={[{ items: useAccountRecords().vendors }]}
      renderRow={({ id, name, contactNote }) => (
        <ListRow
          label={name}
          detail={contactNote}
          onPress={() => navigation.navigate("VendorEdit", { vendorId: id })}
        />
      )}
      ListEmptyComponent={<EmptyState message={t`No vendors yet. All your projects share them.`} />}
    />
  );
}
