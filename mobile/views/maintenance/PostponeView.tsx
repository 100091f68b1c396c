import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { addDays, addMonths } from "@restoration/core/dates/day";
import type { Activity } from "@restoration/core/maintenance/activity";
import { postpone, postponesFrom } from "@restoration/core/maintenance/dueChanges";
import { jobOf } from "@restoration/core/maintenance/job";
import type { ReactElement } from "react";
import * as z from "zod";
import { DateField } from "../../components/form/DateField";
import { FormDialog } from "../../components/form/Form";
import { QuickDates } from "../../components/form/QuickDates";
import { Text } from "../../components/Text";
import { Gone, withAssetDetails } from "../../components/withDetails";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { formatDay } from "../../utils/format";
import { dayText, laterThan } from "../../utils/inputs";
import { useMoveDue } from "./useMoveDue";

function PostponeForm({ details, activity }: { details: AssetDetails; activity: Activity }): ReactElement {
  const moveDue = useMoveDue();
  const today = useToday();
  const from = postponesFrom(jobOf(details, activity), today);
  const choices = [
    { label: t`A week`, value: addDays(from, 7) },
    { label: t`Two weeks`, value: addDays(from, 14) },
    { label: t`A month`, value: addMonths(from, 1) },
  ];
  const { title } = activity;
  const earliest = formatDay(from);
  const save = ({ due }: { due: string }): Promise<void> => {
    const date = formatDay(due);
    return moveDue((context) => postpone(context, details, activity, due), t`${title} postponed to ${date}`);
  };
  return (
    <FormDialog
      title={t`Postpone`}
      draft={useDraft(z.object({ due: laterThan(from) }), { due: dayText(choices[0]?.value) })}
      onSave={save}
    >
      <Text variant="meta">{t`“${title}” moves to a day after ${earliest}. Nothing is logged as done.`}</Text>
      <QuickDates name="due" label={t`Postpone by`} choices={choices} />
      <DateField name="due" label={t`New due date`} submits />
    </FormDialog>
  );
}

function Postpone({ details, activityId }: { details: AssetDetails; activityId: string }): ReactElement {
  const activity = details.activities.find(({ id }) => id === activityId);
  return activity ? <PostponeForm details={details} activity={activity} /> : <Gone />;
}

export const PostponeView = withAssetDetails(Postpone, { frozen: true });
