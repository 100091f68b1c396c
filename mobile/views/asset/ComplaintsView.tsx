// What owners have told the US safety authority about this make, model and year.
import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { describeAsset } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { vehicle, type Complaint, type Vehicle } from "@restoration/core/complaints/contract";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "styled-components/native";
import { Banner } from "../../components/Banner";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { LongList } from "../../components/LongList";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { withAssetDetails } from "../../components/withDetails";
import { SPACE } from "../../constants/theme";

import { useSavedComplaints, useFreshComplaints } from "../../hooks/queries/complaints";
import { useIsOnline } from "../../services/network";
import { dotted, formatDay } from "../../utils/format";

const ComplaintCard = ({ odiNumber, components, summary, dateFiled }: Complaint): ReactElement => (
  <Card pad="gutter" gap="tiny" style={{ marginBottom: SPACE.medium }}>
    <Text variant="strong">{components}</Text>
    <Text variant="small">{dotted(t`No. ${odiNumber}`, formatDay(dateFiled))}</Text>
    <Text variant="meta" colour="text" selectable>
      {summary}
    </Text>
  </Card>
);

function ComplaintList({ asked }: { asked: Vehicle }): ReactElement {
  const isOnline = useIsOnline();
  const { accent } = useTheme();
  const saved = useSavedComplaints(asked);
  const fresh = useFreshComplaints(asked);
  const complaints = fresh.data ?? saved;
  const isCutOff = !isOnline || (fresh.isError && !fresh.isFetching);
  const name = describeAsset(asked);
  return (
    <LongList
      data={complaints}
      keyExtractor={({ odiNumber }) => odiNumber}
      renderItem={({ item }) => <ComplaintCard {...item} />}
      ListHeaderComponent={
        <Column gap="medium" style={{ paddingVertical: SPACE.medium }}>
          {isCutOff && (
            <Banner tone="warning" icon="cloud-offline" message={t`Needs connection`}>
              {isOnline && <Button label={t`Try again`} tone="link" onPress={() => void fresh.refetch()} />}
            </Banner>
          )}
          {!!complaints?.length && (
            <Text variant="meta">
              {dotted(
                name,
                plural(complaints.length, {
                  one: "# complaint filed with NHTSA",
                  other: "# complaints filed with NHTSA",
                }),
                !fresh.data && t`as last fetched`,
              )}
            </Text>
          )}
        </Column>
      }
      ListEmptyComponent={
        isCutOff ? null : fresh.data ? (
          <EmptyState
            message={t`None found for a ${name}. NHTSA covers vehicles sold in the United States, from 1949.`}
          />
        ) : (
          <EmptyState message={t`Looking up ${name}…`}>
            <ActivityIndicator color={accent} aria-hidden />
          </EmptyState>
        )
      }
    />
  );
}

function Complaints({ details: { asset } }: { details: AssetDetails }): ReactElement {
  const navigation = useNavigation();
  const asked = vehicle.safeParse(asset).data;
  return (
    <Screen title={t`Safety complaints`}>
      {asked ? (
        <ComplaintList asked={asked} />
      ) : (
        <EmptyState
          message={t`Complaints are looked up by make, model and year. Add the ones that are missing.`}
        >
          <Button
            label={t`Edit asset`}
            onPress={() => navigation.navigate("AssetEdit", { assetId: asset.id })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

export const ComplaintsView = withAssetDetails(Complaints);
