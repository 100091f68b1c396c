// An asset's meters side by side. A tap takes a new reading.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Meter } from "@restoration/core/meters/meter";
import type { ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatReading, meterLabel, totalWords, usualMeterUnit } from "../../utils/meterWords";

const LEAST_WIDTH = 120;

function MeterFigure({ meter }: { meter: Meter }): ReactElement {
  const last = meter.readings.at(-1);
  const total = last && totalWords(last);
  return (
    <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: LEAST_WIDTH }}>
      <Text variant="meta" numberOfLines={2}>
        {meterLabel(meter)}
      </Text>
      {last ? (
        <Text variant="heading">{formatReading(last)}</Text>
      ) : (
        <Text colour="link">{t`Add a reading`}</Text>
      )}
      {!!total && <Text variant="small">{total}</Text>}
    </Column>
  );
}

export function MetersCard({ asset, meters }: Pick<AssetDetails, "asset" | "meters">): ReactElement {
  const navigation = useNavigation();
  const takeReading = (): void => navigation.navigate("Meter", { assetId: asset.id });
  const invitation = usualMeterUnit(asset.type) === "h" ? t`Add the hours` : t`Add the mileage`;
  return (
    <Card>
      {meters.length ? (
        <Touchable accessibilityHint={t`Takes a new reading`} onPress={takeReading}>
          <Row pad="gutter">
            <Row align="flex-start" wraps fills>
              {meters.map((meter) => (
                <MeterFigure key={meter.id} meter={meter} />
              ))}
            </Row>
            <Icon name="chevron-forward" size={16} colour="meta" />
          </Row>
        </Touchable>
      ) : (
        <ListRow label={invitation} icon="speedometer" colour="link" onPress={takeReading} />
      )}
    </Card>
  );
}
