import { t } from "@lingui/core/macro";
import type { Asset } from "@restoration/core/assets/asset";
import type { ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { useAssetActions } from "../../hooks/useAssetActions";

export function ArchivedBanner({ asset }: { asset: Asset }): ReactElement {
  const { unarchive } = useAssetActions();
  return (
    <Banner icon="archive" message={t`This asset is archived, so it has no reminders.`}>
      <Button label={t`Take out of the archive`} tone="link" onPress={() => unarchive(asset)} />
    </Banner>
  );
}
