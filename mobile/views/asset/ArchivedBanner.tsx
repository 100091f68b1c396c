import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { lastSaleOf } from "@restoration/core/assets/sale";
import type { Entry } from "@restoration/core/logbook/entry";
import type { ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { useAssetActions } from "../../hooks/useAssetActions";
import { formatDay } from "../../utils/format";

function saleWords({ owner, date }: Entry): string {
  const when = formatDay(date);
  return owner ? t`Sold to ${owner}, ${when}.` : t`Sold, ${when}.`;
}

export function ArchivedBanner({ details }: { details: AssetDetails }): ReactElement {
  const navigation = useNavigation();
  const { unarchive } = useAssetActions();
  const { asset } = details;
  const sale = lastSaleOf(details);
  const message = t`This asset is archived, so it has no reminders.`;
  return (
    <Banner icon="archive" message={sale ? `${saleWords(sale)} ${message}` : message}>
      {sale && (
        <Button
          label={t`Make the pack`}
          tone="link"
          onPress={() => navigation.navigate("Pack", { assetId: asset.id })}
        />
      )}
      <Button label={t`Take out of the archive`} tone="link" onPress={() => unarchive(asset)} />
    </Banner>
  );
}
