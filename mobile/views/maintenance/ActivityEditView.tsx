import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Activity } from "@restoration/core/maintenance/activity";
import {
  addActivity,
  editActivity,
  editedActivityFields,
  newActivityFields,
  proposedDue,
} from "@restoration/core/maintenance/activityChanges";
import { jobOf } from "@restoration/core/maintenance/job";
import { EMPTY_HISTORY, nextReminders } from "@restoration/core/reminders/history";
import { useRef, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Banner } from "../../components/Banner";
import { FormDialog } from "../../components/form/Form";
import { withAssetDetails } from "../../components/withDetails";
import type { Committed } from "../../data/commit";
import { useAccountRecords } from "../../hooks/useAccountRecords";
import { useCommit } from "../../hooks/useCommit";
import { isUntouched, useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { formatDay, formatHour } from "../../utils/format";
import { dayText } from "../../utils/inputs";
import { dueWords, scheduleWords } from "../../utils/jobWords";
import { RoutineFields } from "./RoutineFields";
import { activityText, routineFormSchema, type RoutineText, type RoutineValues } from "./routineForm";

const schema = routineFormSchema(false);

/** What the form means so far, before it has a title. */
const readSoFar = (text: RoutineText): RoutineValues | undefined =>
  schema.safeParse({ ...text, title: "-" }).data;

/** The job as it will be once it is saved. */
function Preview({ details, activity }: { details: AssetDetails; activity?: Activity }): ReactElement | null {
  const { reminderHour } = useAccountRecords().preferences;
  const today = useToday();
  const { routine, due } = readSoFar(useWatch() as RoutineText) ?? {};
  if (!routine) return null;
  const fields = activity
    ? editedActivityFields(details, activity, routine, due ?? today, today)
    : newActivityFields(routine, due ?? today, today);
  const job = jobOf(details, { id: "", ...activity, ...fields });
  if (job.closed) return <Banner icon="checkmark" message={t`It is done. A new date reopens it.`} />;
  const repeats = scheduleWords(fields.schedule);
  if (fields.schedule.kind === "meter")
    return <Banner icon="speedometer" message={`${repeats}. ${dueWords(job, today)}.`} />;
  const [date, reminder, time] = [
    formatDay(job.due),
    formatDay(nextReminders(EMPTY_HISTORY, reminderHour, Date.now())(job)),
    formatHour(reminderHour),
  ];
  return (
    <Banner
      icon="calendar"
      message={t`${repeats}. Next due on ${date}, with a reminder on ${reminder} at ${time}.`}
    />
  );
}

function ActivityEdit({ details, activityId }: { details: AssetDetails; activityId?: string }): ReactElement {
  const commit = useCommit();
  const today = useToday();
  const activity = details.activities.find(({ id }) => id === activityId);
  const opened = activityText(details, activity);
  const draft = useDraft(schema, opened);
  const filledIn = useRef(opened.due);

  // The date follows the interval until the owner types one.
  const followSchedule = (): void => {
    const text = draft.getValues();
    const { schedule } = readSoFar({ ...text, due: dayText(today), notifyDaysBefore: "" })?.routine ?? {};
    const isTyped = text.due !== "" && text.due !== filledIn.current;
    if (!schedule || !("every" in schedule) || isTyped) return;
    filledIn.current = dayText(proposedDue(details, activity, schedule, today));
    draft.setValue("due", filledIn.current, { shouldValidate: draft.formState.isSubmitted });
  };

  const save = ({ routine, due }: RoutineValues): Promise<Committed> =>
    commit((context) => {
      if (!activity) return addActivity(context, details, routine, due ?? today);
      // The form rounds a meter interval to two decimals.
      const { schedule } = isUntouched(draft, "kind", "every", "due", "meter", "meterId", "meterUnit")
        ? activity
        : routine;
      return editActivity(context, details, activity, { ...routine, schedule }, due ?? today);
    });

  return (
    <FormDialog title={activity ? t`Edit job` : t`New job`} draft={draft} onSave={save}>
      <RoutineFields
        isTemplate={false}
        meters={details.meters}
        onReschedule={followSchedule}
        preview={<Preview details={details} activity={activity} />}
      />
    </FormDialog>
  );
}

export const ActivityEditView = withAssetDetails(ActivityEdit, { frozen: true });
