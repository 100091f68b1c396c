import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import type { Entry } from "@restoration/core/logbook/entry";
import { deleteEntry } from "@restoration/core/logbook/entryChanges";
import { gaveCurrentExpiry, setExpiry } from "@restoration/core/maintenance/renewals";
import type { ReactElement } from "react";
import { DeleteButton } from "../../components/form/DeleteButton";
import { ask } from "../../hooks/prompts";
import { useChange } from "../../hooks/useWorkspace";
import { formatDay } from "../../utils/format";

export function DeleteEntryButton({ file, entry }: { file: AssetFile; entry: Entry }): ReactElement {
  const { asset } = file;
  const navigation = useNavigation();
  const change = useChange();

  const offerEarlierExpiry = async (): Promise<void> => {
    const { renewal, renewedUntil, expiryBefore } = entry;
    if (!renewal || !gaveCurrentExpiry(asset, entry)) return;
    const [current, earlier] = [formatDay(renewedUntil), formatDay(expiryBefore)];
    const wantsItBack = await ask({
      title: t`Put the expiry back?`,
      message: t`The renewal that you deleted had moved it to ${current}.`,
      action: expiryBefore ? t`Back to ${earlier}` : t`Enter the earlier expiry`,
      tone: "confirm",
      cancelLabel: t`Keep ${current}`,
    });
    if (!wantsItBack) return;
    if (expiryBefore) await change(() => setExpiry(asset, renewal, expiryBefore));
    else navigation.navigate("ExpiryEdit", { assetId: asset.id, renewal });
  };

  return (
    <DeleteButton
      question={t`Delete this entry?`}
      consequence={
        entry.activityIds.length ? t`The due date of each job that it completes follows.` : undefined
      }
      rule={() => deleteEntry(file, entry)}
      onDeleted={offerEarlierExpiry}
    />
  );
}
