import { t } from "@lingui/core/macro";
import type { ProjectFile } from "@restoration/core/projects/projectFile";
import { TASK_STATUSES, taskKind } from "@restoration/core/projects/task";
import { edit, remove } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import * as z from "zod";
import { PillField, SelectField } from "../../components/form/ChoiceFields";
import { DateField } from "../../components/form/DateField";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormSheet } from "../../components/form/Form";
import { TextField } from "../../components/form/TextField";
import { Gone, withProjectFile } from "../../components/withFile";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { dayInput, dayText, textInput } from "../../utils/inputs";
import { taskStatusLabel } from "../../utils/projectWords";
import { useProjectNames } from "./useProjectNames";

const schema = z.object({
  title: textInput(taskKind.shape.title),
  assigneeId: z.string().nullable(),
  dueDate: dayInput,
  status: z.enum(TASK_STATUSES),
});

function TaskEdit({ file, taskId }: { file: ProjectFile; taskId: string }): ReactElement {
  const commit = useCommit();
  const { people } = useProjectNames(file);
  const task = file.tasks.find(({ id }) => id === taskId);
  const { title = "", assigneeId = null, dueDate, status = "todo" } = task ?? {};
  const draft = useDraft(schema, { title, assigneeId, status, dueDate: dayText(dueDate) });
  if (!task) return <Gone />;
  const hasLeft = (id: string): boolean =>
    file.members.some(({ userId, state }) => userId === id && state === "removed");
  const assignees = Object.entries(people).filter(([id]) => id === assigneeId || !hasLeft(id));
  return (
    <FormSheet
      title={t`Edit task`}
      draft={draft}
      onSave={(fields) => commit(() => edit(taskKind, task, fields))}
    >
      <TextField name="title" label={t`Title`} />
      <PillField
        name="status"
        label={t`Status`}
        choices={TASK_STATUSES.map((value) => ({ value, label: taskStatusLabel(value) }))}
      />
      <SelectField<string | null>
        name="assigneeId"
        label={t`Assignee`}
        choices={[
          { value: null, label: t`Nobody` },
          ...assignees.map(([value, label]) => ({ value, label })),
        ]}
      />
      <DateField name="dueDate" label={t`Due date`} />
      <DeleteButton
        question={t`Delete this task?`}
        consequence={t`The time logged on it stays.`}
        rule={() => [remove(task.record)]}
      />
    </FormSheet>
  );
}

export const TaskEditView = withProjectFile(TaskEdit, { frozen: true });
