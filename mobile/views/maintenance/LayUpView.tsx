import { plural, t } from "@lingui/core/macro";
import type { Asset } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { addMonths, type Day } from "@restoration/core/dates/day";
import { isLaidUp } from "@restoration/core/maintenance/job";
import { endLayUp, layUp } from "@restoration/core/maintenance/rounds";
import type { ReactElement } from "react";
import * as z from "zod";
import { Button } from "../../components/Button";
import { DateField } from "../../components/form/DateField";
import { FormDialog } from "../../components/form/Form";
import { QuickDates } from "../../components/form/QuickDates";
import { Text } from "../../components/Text";
import { withAssetDetails } from "../../components/withDetails";
import { useDraft } from "../../hooks/useDraft";
import { useGoBack } from "../../hooks/useGoBack";
import { useToday } from "../../hooks/useToday";
import { formatDay } from "../../utils/format";
import { dayText, laterThan } from "../../utils/inputs";
import { useMoveDue } from "./useMoveDue";

interface Props {
  title: string;
  explanation: string;
  assets: Pick<Asset, "laidUpUntil">[];
  /** The same assets in full, which only saving needs. */
  readAssets: () => Promise<Asset[]>;
  onSaved?: () => void;
}

export function LayUpForm({ title, explanation, assets, readAssets, onSaved }: Props): ReactElement {
  const moveDue = useMoveDue();
  const today = useToday();
  const goBack = useGoBack();
  const ends = assets.map((asset) => (isLaidUp(asset, today) ? asset.laidUpUntil : null));
  const draft = useDraft(z.object({ until: laterThan(today) }), {
    until: dayText(new Set(ends).size === 1 ? ends[0] : null),
  });

  const save = async ({ until }: { until: Day }): Promise<void> => {
    const changes = layUp(await readAssets(), until);
    const date = formatDay(until);
    const message = plural(changes.length, {
      1: `Laid up until ${date}`,
      other: `# assets laid up until ${date}`,
    });
    if (changes.length) await moveDue(() => changes, message);
    onSaved?.();
  };
  const end = async (): Promise<void> => {
    const changes = endLayUp(await readAssets(), today);
    await moveDue(() => changes, plural(changes.length, { 1: "Lay-up ended.", other: "# lay-ups ended." }));
    onSaved?.();
    goBack();
  };
  const choices = [
    { label: t`3 months`, value: addMonths(today, 3) },
    { label: t`6 months`, value: addMonths(today, 6) },
    { label: t`A year`, value: addMonths(today, 12) },
  ];
  return (
    <FormDialog title={title} draft={draft} onSave={save}>
      <Text variant="meta">{explanation}</Text>
      <QuickDates name="until" label={t`Lay up for`} choices={choices} />
      <DateField name="until" label={t`Laid up until`} submits />
      {ends.some(Boolean) && <Button label={t`End the lay-up today`} icon="sunny" onPress={end} />}
    </FormDialog>
  );
}

function LayUp({ details: { asset, activities } }: { details: AssetDetails }): ReactElement {
  const paused = activities
    .filter(({ pausesInLayUp }) => pausesInLayUp)
    .map(({ title }) => title)
    .join(", ");
  const explanation = paused
    ? t`Paused until that day, when they come due: ${paused}. Renewals, inspections and storage jobs go on.`
    : t`None of its jobs pauses in a lay-up. You can set that when you edit one.`;
  return (
    <LayUpForm
      title={t`Lay up`}
      explanation={explanation}
      assets={[asset]}
      readAssets={async () => [asset]}
    />
  );
}

export const LayUpView = withAssetDetails(LayUp, { frozen: true });
