import { t } from "@lingui/core/macro";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { TASK_STATUSES, taskKind } from "@restoration/core/projects/task";
import { edit, remove } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import * as z from "zod";
import { PillField, SelectField } from "../../components/form/ChoiceFields";
import { DateField } from "../../components/form/DateField";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormDialog } from "../../components/form/Form";
import { TextField } from "../../components/form/TextField";
import { Gone, withProjectDetails } from "../../components/withDetails";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { usePermissions } from "../../hooks/usePermissions";
import { dayInput, dayText, textInput } from "../../utils/inputs";
import { taskStatusLabel } from "../../utils/projectWords";
import { useProjectNames } from "./useProjectNames";

const schema = z.object({
  title: textInput(taskKind.shape.title),
  assigneeId: z.string().nullable(),
  dueDate: dayInput,
  status: z.enum(TASK_STATUSES),
});

function TaskEdit({ details, taskId }: { details: ProjectDetails; taskId: string }): ReactElement {
  const commit = useCommit();
  const { people } = useProjectNames(details);
  const { canDelete } = usePermissions(details);
  const task = details.tasks.find(({ id }) => id === taskId);
  const { title = "", assigneeId = null, dueDate, status = "todo" } = task ?? {};
  const draft = useDraft(schema, { title, assigneeId, status, dueDate: dayText(dueDate) });
  if (!task) return <Gone />;
  const hasLeft = (id: string): boolean =>
    details.members.some(({ userId, state }) => userId === id && state === "removed");
  const assignees = Object.entries(people).filter(([id]) => id === assigneeId || !hasLeft(id));
  return (
    <FormDialog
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
      {canDelete(task) && (
        <DeleteButton
          question={t`Delete this task?`}
          consequence={t`The time logged on it stays.`}
          rule={() => [remove(task.record)]}
        />
      )}
    </FormDialog>
  );
}

export const TaskEditView = withProjectDetails(TaskEdit, { frozen: true });
