import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Meter } from "@restoration/core/meters/meter";
import { explainDrops } from "@restoration/core/meters/meterChanges";
import { unexplainedDropIn } from "@restoration/core/meters/readingDoubts";
import { useMemo, type ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { showMenu, showToast } from "../../hooks/prompts";
import { useCommit } from "../../hooks/useCommit";
import { dotted, formatDay } from "../../utils/format";
import { formatReading, meterLabel } from "../../utils/meterWords";
import { askAboutReading } from "./askAboutReading";

/** Asks about a drop that reached the logbook without passing through a form. */
export function LowerReadingBanner({
  details,
  meter,
}: {
  details: AssetDetails;
  meter: Meter;
}): ReactElement | null {
  const navigation = useNavigation();
  const commit = useCommit();
  const drop = useMemo(() => unexplainedDropIn(meter.readings), [meter]);
  if (!drop) return null;
  const { earlier, later } = drop;
  const assetId = details.asset.id;
  const label = meterLabel(meter);

  const askWhy = async (): Promise<void> => {
    const { entryId } = later;
    const answer = await askAboutReading(meter, drop);
    if (answer === "replaced")
      navigation.navigate("EntryEdit", { assetId, entryId, replacedMeterId: meter.id });
    if (answer === "wentRound") {
      const { undo } = await commit(() =>
        explainDrops(details, [{ entryId, meterId: meter.id, cause: { wentRound: true } }]),
      );
      showToast(t`Jobs now count the true total.`, [{ label: t`Undo`, onPress: undo }]);
    }
    if (answer === "slip") {
      const corrections = [earlier, later].map((reading) => ({
        label: dotted(formatReading(reading), formatDay(reading.date)),
        onPress: () => navigation.navigate("EntryEdit", { assetId, entryId: reading.entryId }),
      }));
      showMenu(t`Which one is wrong?`, corrections);
    }
  };

  const [from, to] = [formatReading(earlier), formatReading(later)];
  return (
    <Banner
      tone="warning"
      icon="speedometer"
      message={t`${label} fell from ${from} to ${to}, so its jobs may come due late.`}
    >
      <Button label={t`Say what happened`} tone="link" onPress={askWhy} />
    </Banner>
  );
}
