import { plural, t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { addDays, addMonths, earlierOf, type Day } from "@restoration/core/dates/day";
import { postponesFrom } from "@restoration/core/maintenance/dueChanges";
import { jobOf, type Job } from "@restoration/core/maintenance/job";
import { postponeJobs } from "@restoration/core/maintenance/rounds";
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

interface Props {
  jobs: Job[];
  /** The jobs' assets, which only saving needs. */
  readAssets: () => Promise<AssetDetails[]>;
  onSaved?: () => void;
}

export function PostponeForm({ jobs, readAssets, onSaved }: Props): ReactElement {
  const moveDue = useMoveDue();
  const today = useToday();
  const days = jobs.map((job) => postponesFrom(job, today));
  const from = days.reduce(earlierOf);
  const choices = [
    { label: t`A week`, value: addDays(from, 7) },
    { label: t`Two weeks`, value: addDays(from, 14) },
    { label: t`A month`, value: addMonths(from, 1) },
  ];
  const title = jobs.length === 1 && jobs[0]?.title;
  const count = jobs.length;
  const earliest = formatDay(from);
  const save = async ({ due }: { due: Day }): Promise<void> => {
    const assets = await readAssets();
    const date = formatDay(due);
    const moved = days.filter((day) => day < due).length;
    await moveDue(
      (context) => postponeJobs(context, assets, jobs, due),
      title
        ? t`${title} postponed to ${date}`
        : plural(moved, { one: `# chore postponed to ${date}`, other: `# chores postponed to ${date}` }),
    );
    onSaved?.();
  };
  return (
    <FormDialog
      title={t`Postpone`}
      draft={useDraft(z.object({ due: laterThan(from) }), { due: dayText(choices[0]?.value) })}
      onSave={save}
    >
      <Text variant="meta">
        {title
          ? t`“${title}” moves to a day after ${earliest}. Nothing is logged as done.`
          : t`${count} chores move to this day, unless their own is later. Nothing is logged as done.`}
      </Text>
      <QuickDates name="due" label={t`Postpone by`} choices={choices} />
      <DateField name="due" label={t`New due date`} submits />
    </FormDialog>
  );
}

function Postpone({ details, activityId }: { details: AssetDetails; activityId: string }): ReactElement {
  const activity = details.activities.find(({ id }) => id === activityId);
  if (!activity) return <Gone />;
  return <PostponeForm jobs={[jobOf(details, activity)]} readAssets={async () => [details]} />;
}

export const PostponeView = withAssetDetails(Postpone, { frozen: true });
