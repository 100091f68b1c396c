import { t } from "@lingui/core/macro";
import type { Day } from "@restoration/core/dates/day";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { MINUTES_IN_DAY, timeEntryKind, type TimeEntry } from "@restoration/core/projects/timeLog";
import { remove, save } from "@restoration/core/records/ops";
import { failsAs } from "@restoration/core/records/problem";
import { brokenRules } from "@restoration/core/records/rules";
import type { ReactElement } from "react";
import * as z from "zod";
import { Row } from "../../components/Box";
import { SelectField } from "../../components/form/ChoiceFields";
import { DateField } from "../../components/form/DateField";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormDialog } from "../../components/form/Form";
import { DecimalField, TextField, WholeNumberField } from "../../components/form/TextField";
import { Gone, withProjectDetails } from "../../components/withDetails";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { usePermissions } from "../../hooks/usePermissions";
import { useToday } from "../../hooks/useToday";
import { withRules } from "../../utils/formRules";
import { dayInput, dayText, numberInput, numberText, required, textInput } from "../../utils/inputs";
import { useProjectNames } from "./useProjectNames";
import { useTimer } from "./useTimer";

/** "1.5", or as on a clock, "1:30". */
const hoursInput = z.string().transform(clockAsDecimal).pipe(numberInput(z.number()));

function clockAsDecimal(text: string): string {
  const [, hours, minutes] = /^\s*(\d*):([0-5]\d)\s*$/.exec(text) ?? [];
  return minutes ? numberText(Number(hours) + Number(minutes) / 60) : text;
}

const form = z.object({
  date: required(dayInput),
  hours: hoursInput,
  minutes: numberInput(z.int()),
  taskId: z.string().nullable(),
  note: textInput(timeEntryKind.shape.note),
});

const schemaOn = (today: Day, existing?: TimeEntry) =>
  withRules(form, ({ date }) => brokenRules(timeEntryKind, { date }, today, existing))
    .transform(({ hours, minutes, ...rest }) => ({
      ...rest,
      minutes: Math.round((hours ?? 0) * 60) + (minutes ?? 0),
    }))
    .refine(({ minutes }) => minutes > 0, { ...failsAs("required"), path: ["hours"] })
    .refine(({ minutes }) => minutes <= MINUTES_IN_DAY, { ...failsAs("too_large", 24), path: ["hours"] });

function TimeEdit({
  details,
  entryId,
  timerDate,
}: {
  details: ProjectDetails;
  entryId?: string;
  /** The entry stands for the timer that was started on this day, which ends once it is saved. */
  timerDate?: Day;
}): ReactElement {
  const commit = useCommit();
  const today = useToday();
  const [, setTimer] = useTimer(details.project.id);
  const { personOf } = useProjectNames(details);
  const { canEdit } = usePermissions(details);
  const entry = details.time.find(({ id }) => id === entryId);
  const draft = useDraft(schemaOn(today, entry), {
    date: dayText(entry?.date ?? timerDate ?? today),
    hours: numberText(entry && Math.floor(entry.minutes / 60)),
    minutes: numberText(entry && entry.minutes % 60),
    taskId: entry?.taskId ?? null,
    note: entry?.note ?? "",
  });
  if (entryId && !entry) return <Gone />;
  const person = entry ? personOf(entry.authorId) : "";
  const isLocked = !!entry && !canEdit(entry);
  const onSave = async (fields: z.output<ReturnType<typeof schemaOn>>): Promise<void> => {
    await commit((context) =>
      save(context, timeEntryKind, entry, details.project.record, {
        ...fields,
        authorId: entry?.authorId ?? context.userId,
      }),
    );
    if (timerDate) setTimer(null);
  };
  return (
    <FormDialog
      title={person || t`Add time`}
      draft={draft}
      lockedBecause={isLocked ? t`Only ${person} and the project's owner can change this entry.` : undefined}
      onSave={onSave}
    >
      <Row align="flex-start">
        <DecimalField name="hours" label={t`Hours`} fills />
        <WholeNumberField name="minutes" label={t`Minutes`} fills />
      </Row>
      <DateField name="date" label={t`Date`} />
      <SelectField<string | null>
        name="taskId"
        label={t`Task`}
        choices={[
          { value: null, label: t`No task` },
          ...details.tasks.map(({ id, title }) => ({ value: id, label: title })),
        ]}
      />
      <TextField name="note" label={t`Note`} />
      {entry && !isLocked && (
        <DeleteButton question={t`Delete this entry?`} rule={() => [remove(entry.record)]} />
      )}
    </FormDialog>
  );
}

export const TimeEditView = withProjectDetails(TimeEdit, { frozen: true });
