import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { addDays } from "@restoration/core/dates/day";
import type { ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Rows } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { useRemembered } from "../../hooks/useRemembered";
import { useToday } from "../../hooks/useToday";

const QUIET_DAYS = 7;

/** Stays for as long as any date is an estimate. "Not now" shrinks it to a row for a week. */
export function EstimatesBanner({ assetId, count }: { assetId: string; count: number }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [quietUntil, setQuietUntil] = useRemembered(`estimatesQuietUntil.${assetId}`, "");
  const askWhen = (): void => navigation.navigate("FirstDates", { assetId });
  if (today < quietUntil) {
    const label = plural(count, { one: "# date is an estimate", other: "# dates are estimates" });
    return (
      <Rows>
        <ListRow label={label} colour="meta" onPress={askWhen} />
      </Rows>
    );
  }
  const message = plural(count, {
    one: "# date is an estimate, counted from the day you added it.",
    other: "# dates are estimates, counted from the day you added it.",
  });
  return (
    <Banner icon="help-circle" message={message}>
      <Button label={t`Not now`} tone="link" onPress={() => setQuietUntil(addDays(today, QUIET_DAYS))} />
      <Button label={t`When was this last done?`} tone="link" onPress={askWhen} />
    </Banner>
  );
}
