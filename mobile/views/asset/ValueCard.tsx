// The newest valuation, with a line of all those in the same currency.
import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { dayNumber, firstDayOf } from "@restoration/core/dates/day";
import { newestValuation, valuationsOf, type Valued } from "@restoration/core/logbook/timeline";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";
import { useTheme } from "styled-components/native";
import { Column, Row } from "../../components/Box";
import { Card, Rows } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { chartPoints } from "../../utils/chartPoints";
import { dotted, formatDay, formatMoney } from "../../utils/format";

const CHART = { width: 116, height: 46, inset: 5 };

function Chart({ valuations }: { valuations: Valued[] }): ReactElement | null {
  const { accent } = useTheme();
  const points = chartPoints(
    valuations.flatMap(({ date, amount }) =>
      date ? [{ x: dayNumber(firstDayOf(date)), y: amount.hundredths }] : [],
    ),
    CHART,
  );
  const last = points.at(-1);
  if (!last || points.length < 2) return null;
  return (
    <View
      role="img"
      aria-label={plural(points.length, { one: "Chart of # valuation", other: "Chart of # valuations" })}
    >
      <Svg width={CHART.width} height={CHART.height}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={last.x} cy={last.y} r={3.5} fill={accent} />
      </Svg>
    </View>
  );
}

export function ValueCard({ details }: { details: AssetDetails }): ReactElement {
  const navigation = useNavigation();
  const assetId = details.asset.id;
  const valuations = valuationsOf(details.entries);
  const newest = newestValuation(details.entries);
  if (!newest) {
    return (
      <Rows>
        <ListRow
          label={t`Add a valuation`}
          icon="trending-up"
          colour="link"
          mark={null}
          onPress={() => navigation.navigate("EntryEdit", { assetId, type: "valuation" })}
        />
      </Rows>
    );
  }
  return (
    <Touchable onPress={() => navigation.navigate("Logbook", { assetId, filter: "value" })}>
      <Card pad="gutter">
        <Row wraps>
          <Column style={{ flexGrow: 1 }}>
            <Text variant="meta">{dotted(t`Valuation`, formatDay(newest.date))}</Text>
            <Text variant="heading">{formatMoney(newest.amount)}</Text>
          </Column>
          <Chart valuations={valuations.filter(({ amount }) => amount.currency === newest.amount.currency)} />
        </Row>
      </Card>
    </Touchable>
  );
}
