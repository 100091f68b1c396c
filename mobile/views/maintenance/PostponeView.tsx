import { t } from "@lingui/core/macro";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import { addDays, addMonths, laterOf } from "@restoration/core/dates/day";
import type { Activity } from "@restoration/core/maintenance/activity";
import { moveDue, unpausedJob } from "@restoration/core/maintenance/activityChanges";
import type { ReactElement } from "react";
import * as z from "zod";
import { DateField } from "../../components/form/DateField";
import { FormSheet } from "../../components/form/Form";
import { QuickDates } from "../../components/form/QuickDates";
import { Text } from "../../components/Text";
import { Gone, withAssetFile } from "../../components/withFile";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { useChange } from "../../hooks/useWorkspace";
import { dayText, laterThan } from "../../utils/inputs";

function PostponeForm({ file, activity }: { file: AssetFile; activity: Activity }): ReactElement {
  const change = useChange();
  const today = useToday();
  const job = unpausedJob(file, activity);
  const from = job.meter?.isCalling ? today : laterOf(job.due, today);
  const choices = [
    { label: t`A week`, value: addDays(from, 7) },
    { label: t`Two weeks`, value: addDays(from, 14) },
    { label: t`A month`, value: addMonths(from, 1) },
  ];
  const { title } = activity;
  return (
    <FormSheet
      title={t`Postpone`}
      draft={useDraft(z.object({ due: laterThan(today) }), { due: dayText(choices[0]?.value) })}
      onSave={({ due }) => change((context) => moveDue(context, file, activity, due, "postponed"))}
    >
      <Text variant="meta">{t`“${title}” moves to a later date. Nothing is logged as done.`}</Text>
      <QuickDates name="due" label={t`Postpone by`} choices={choices} />
      <DateField name="due" label={t`New due date`} submits />
    </FormSheet>
  );
}

function Postpone({ file, activityId }: { file: AssetFile; activityId: string }): ReactElement {
  const activity = file.activities.find(({ id }) => id === activityId);
  return activity ? <PostponeForm file={file} activity={activity} /> : <Gone />;
}

export const PostponeView = withAssetFile(Postpone, { frozen: true });
