import { t } from "@lingui/core/macro";
import { assetKind } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { addMonths, type Day } from "@restoration/core/dates/day";
import { isLaidUp } from "@restoration/core/maintenance/job";
import { edit } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import * as z from "zod";
import { Button } from "../../components/Button";
import { DateField } from "../../components/form/DateField";
import { FormDialog } from "../../components/form/Form";
import { QuickDates } from "../../components/form/QuickDates";
import { Text } from "../../components/Text";
import { withAssetDetails } from "../../components/withDetails";
import type { Committed } from "../../data/commit";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { useGoBack } from "../../hooks/useGoBack";
import { useToday } from "../../hooks/useToday";
import { dayText, laterThan } from "../../utils/inputs";

function LayUp({ details: { asset, activities } }: { details: AssetDetails }): ReactElement {
  const commit = useCommit();
  const goBack = useGoBack();
  const today = useToday();
  const isResting = isLaidUp(asset, today);
  const layUpUntil = (laidUpUntil: Day): Promise<Committed> =>
    commit(() => edit(assetKind, asset, { laidUpUntil }));
  const paused = activities
    .filter(({ pausesInLayUp }) => pausesInLayUp)
    .map(({ title }) => title)
    .join(", ");
  const choices = [
    { label: t`3 months`, value: addMonths(today, 3) },
    { label: t`6 months`, value: addMonths(today, 6) },
    { label: t`A year`, value: addMonths(today, 12) },
  ];
  return (
    <FormDialog
      title={t`Lay up`}
      draft={useDraft(z.object({ until: laterThan(today) }), {
        until: dayText(isResting ? asset.laidUpUntil : null),
      })}
      onSave={({ until }) => layUpUntil(until)}
    >
      <Text variant="meta">
        {paused
          ? t`Paused until that day, when they come due: ${paused}. Renewals, inspections and storage jobs go on.`
          : t`None of its activities pauses in a lay-up. You can set that when you edit one.`}
      </Text>
      <QuickDates name="until" label={t`Lay up for`} choices={choices} />
      <DateField name="until" label={t`Laid up until`} submits />
      {isResting && (
        <Button label={t`End the lay-up today`} icon="sunny" onPress={() => layUpUntil(today).then(goBack)} />
      )}
    </FormDialog>
  );
}

export const LayUpView = withAssetDetails(LayUp, { frozen: true });
