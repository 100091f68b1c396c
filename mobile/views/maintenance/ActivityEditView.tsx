import { t } from "@lingui/core/macro";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import { addDays, type Day } from "@restoration/core/dates/day";
import { addActivity, editActivity, unpausedJob } from "@restoration/core/maintenance/activityChanges";
import { turnAfter } from "@restoration/core/maintenance/schedule";
import { EMPTY_MEMORY, nextReminders } from "@restoration/core/reminders/plan";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Banner } from "../../components/Banner";
import { FormSheet } from "../../components/form/Form";
import { withAssetFile } from "../../components/withFile";
import { useAccountRecords } from "../../hooks/useAccountRecords";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { useChange } from "../../hooks/useWorkspace";
import { formatDay, formatHour } from "../../utils/format";
import { dayText } from "../../utils/inputs";
import { scheduleWords } from "../../utils/jobWords";
import { RoutineFields } from "./RoutineFields";
import { routineFormSchema, routineText, type RoutineText, type RoutineValues } from "./routineForm";

const schema = routineFormSchema(false);

/** What the form means so far, before it has a title. */
const readSoFar = (text: RoutineText): RoutineValues | undefined =>
  schema.safeParse({ ...text, title: "-" }).data;

function Preview({ file }: { file: AssetFile }): ReactElement | null {
  const { reminderHour } = useAccountRecords().preferences;
  const { routine, due } = readSoFar(useWatch() as RoutineText) ?? {};
  if (!routine || !due) return null;
  const job = {
    id: "",
    critical: routine.critical,
    remindFrom: addDays(due, -routine.notifyDaysBefore),
    overdueFrom: addDays(due, 1),
  };
  const repeats = scheduleWords(routine.schedule, file.asset.meterUnit);
  const [date, reminder, time] = [
    formatDay(due),
    formatDay(nextReminders(EMPTY_MEMORY, reminderHour, Date.now())(job)),
    formatHour(reminderHour),
  ];
  return (
    <Banner
      icon="calendar"
      message={t`${repeats}. Next due on ${date}, with a reminder on ${reminder} at ${time}.`}
    />
  );
}

function ActivityEdit({ file, activityId }: { file: AssetFile; activityId?: string }): ReactElement {
  const change = useChange();
  const today = useToday();
  const activity = file.activities.find(({ id }) => id === activityId);
  const job = activity && unpausedJob(file, activity);
  const draft = useDraft(schema, routineText(activity, job?.due));

  // The date follows the interval until the owner types one.
  const followSchedule = (): void => {
    const { schedule } = readSoFar({ ...draft.getValues(), due: dayText(today) })?.routine ?? {};
    if (!schedule || schedule.kind === "yearly" || draft.getFieldState("due").isTouched) return;
    const due: Day | null = turnAfter(schedule, job?.lastDone ?? today);
    if (due) draft.setValue("due", dayText(due));
  };

  const save = ({ routine, due }: RoutineValues): Promise<void> =>
    change((context) =>
      activity
        ? editActivity(
            context,
            file,
            activity,
            { ...routine, standardKey: activity.standardKey },
            due ?? today,
          )
        : addActivity(context, file, { ...routine, standardKey: "" }, due ?? today),
    );

  return (
    <FormSheet title={activity ? t`Edit activity` : t`New activity`} draft={draft} onSave={save}>
      <RoutineFields
        isTemplate={false}
        meterUnit={file.asset.meterUnit}
        onReschedule={followSchedule}
        preview={<Preview file={file} />}
      />
    </FormSheet>
  );
}

export const ActivityEditView = withAssetFile(ActivityEdit, { frozen: true });
