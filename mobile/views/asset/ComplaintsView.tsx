// What owners have told the US safety authority about this make, model and year.
import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { describeAsset } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import {
  vehicle,
  type Complaint,
  type Unrecognised,
  type Vehicle,
} from "@restoration/core/complaints/contract";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "styled-components/native";
import { Banner } from "../../components/Banner";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Field } from "../../components/form/Field";
import { LongList } from "../../components/LongList";
import { Screen } from "../../components/Screen";
import { Select } from "../../components/Select";
import { Text } from "../../components/Text";
import { withAssetDetails } from "../../components/withDetails";
import { SPACE } from "../../constants/theme";
import { useSavedComplaints, useFreshComplaints } from "../../hooks/queries/complaints";
import { useRemembered } from "../../hooks/useRemembered";
import { useIsOnline } from "../../services/network";
import { failureWords } from "../../utils/failureWords";
import { dotted, formatDay } from "../../utils/format";

const ComplaintCard = ({ odiNumber, components, summary, dateFiled, models }: Complaint): ReactElement => (
  <Card pad="gutter" gap="tiny" style={{ marginBottom: SPACE.medium }}>
    <Text variant="strong">{components}</Text>
    <Text variant="small">{dotted(models?.join(", "), t`No. ${odiNumber}`, formatDay(dateFiled))}</Text>
    <Text variant="meta" colour="text" selectable>
      {summary}
    </Text>
  </Card>
);

interface SourceNamesProps extends Unrecognised {
  asked: Vehicle;
  onChoose: (chosen: Vehicle) => void;
}

function SourceNames({ asked, field, names, onChoose }: SourceNamesProps): ReactElement {
  const { year, make, model } = asked;
  const label = field === "make" ? t`Look up another make` : t`Look up another model`;
  return (
    <Column gap="medium">
      <Text>
        {field === "make"
          ? t`NHTSA does not recognize the make “${make}” for ${year}.`
          : t`NHTSA does not recognize the model “${model}” for a ${year} ${make}.`}
      </Text>
      <Text variant="meta">{t`It may use another name, or have no complaints about it.`}</Text>
      <Field label={label} hint={t`This does not change your record.`}>
        <Select
          label={label}
          choices={names.map((name) => ({ value: name, label: name }))}
          value={undefined}
          onChange={(name) => onChoose({ ...asked, [field]: name })}
        />
      </Field>
    </Column>
  );
}

function ComplaintList({ recorded }: { recorded: Vehicle }): ReactElement {
  // The source's names stay on this phone, apart from the record, so that the saved list is found again offline.
  const [chosen, choose] = useRemembered<Vehicle | null>(`complaintsAs.${describeAsset(recorded)}`, null);
  const asked = chosen ?? recorded;
  const isOnline = useIsOnline();
  const { accent } = useTheme();
  const saved = useSavedComplaints(asked);
  const fresh = useFreshComplaints(asked);
  const complaints = fresh.data?.complaints ?? saved;
  const unrecognised = fresh.data?.unrecognised;
  const isCutOff = !isOnline || (fresh.isError && !fresh.isFetching);
  const cause = isOnline && fresh.isError && failureWords(fresh.error);
  const name = describeAsset(asked);
  return (
    <LongList
      data={complaints}
      keyExtractor={({ odiNumber }) => odiNumber}
      renderItem={({ item }) => <ComplaintCard {...item} />}
      ListHeaderComponent={
        <Column gap="medium" style={{ paddingVertical: SPACE.medium }}>
          {isCutOff && (
            <Banner
              tone="warning"
              icon="cloud-offline"
              message={cause ? t`Needs connection. ${cause}` : t`Needs connection`}
            >
              {isOnline && <Button label={t`Try again`} tone="link" onPress={() => void fresh.refetch()} />}
            </Banner>
          )}
          {chosen && (
            <Banner message={t`Looked up as ${name}. Your record is unchanged.`}>
              <Button label={t`Choose again`} tone="link" onPress={() => choose(null)} />
            </Banner>
          )}
          {unrecognised && <SourceNames {...unrecognised} asked={asked} onChoose={choose} />}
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
        isCutOff || unrecognised ? null : fresh.data ? (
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
  const recorded = vehicle.safeParse(asset).data;
  return (
    <Screen title={t`Safety complaints`}>
      {recorded ? (
        <ComplaintList recorded={recorded} />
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
