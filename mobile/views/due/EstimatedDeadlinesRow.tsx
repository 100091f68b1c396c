import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ListRow } from "../../components/ListRow";
import type { EstimatedDeadlines } from "../../data/queries/due";
import { showMenu } from "../../hooks/prompts";

// Each asset that is answered for makes room for another.
const MOST_ASSETS_OFFERED = 30;

/** An estimated deadline looks far off, though it may have passed already. */
export function EstimatedDeadlinesRow({ assets }: { assets: EstimatedDeadlines[] }): ReactElement {
  const navigation = useNavigation();
  const total = assets.reduce((sum, { count }) => sum + count, 0);
  const choices = assets.slice(0, MOST_ASSETS_OFFERED).map(({ assetId, assetName }) => ({
    label: assetName,
    onPress: () => navigation.navigate("FirstDates", { assetId }),
  }));
  return (
    <ListRow
      icon="help-circle"
      label={plural(total, {
        one: "# deadline is only an estimate",
        other: "# deadlines are only estimates",
      })}
      detail={plural(total, { one: "When was it last done?", other: "When were they last done?" })}
      onPress={choices.length === 1 ? choices[0]?.onPress : () => showMenu(t`Which asset?`, choices)}
    />
  );
}
