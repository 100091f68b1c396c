// Notes in the logbook why a chore could not be done.
import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { entryKind } from "@restoration/core/logbook/entry";
import { openJobsOf } from "@restoration/core/maintenance/job";
import { isDueChore, noteDefect } from "@restoration/core/maintenance/rounds";
import { failsAs } from "@restoration/core/records/problem";
import type { ReactElement } from "react";
import * as z from "zod";
import { Dialog } from "../../components/Dialog";
import { EmptyState } from "../../components/EmptyState";
import { PillField } from "../../components/form/ChoiceFields";
import { FormDialog } from "../../components/form/Form";
import { TextField } from "../../components/form/TextField";
import { withAssetDetails } from "../../components/withDetails";
import { showToast } from "../../hooks/prompts";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { useGoBack } from "../../hooks/useGoBack";
import { useToday } from "../../hooks/useToday";
import { idInput, textInput } from "../../utils/inputs";

const SCHEMA = z.object({
  jobId: idInput,
  note: textInput(entryKind.shape.note).refine(Boolean, failsAs("required")),
});

function Defect({ details }: { details: AssetDetails }): ReactElement {
  const commit = useCommit();
  const goBack = useGoBack();
  const today = useToday();
  const chores = openJobsOf(details).filter((job) => isDueChore(job, today));
  const draft = useDraft(SCHEMA, { jobId: chores[0]?.id ?? "", note: "" });
  const { name } = details.asset;
  const title = t`A problem with ${name}`;
  if (!chores.length) {
    return (
      <Dialog title={title} onClose={goBack}>
        <EmptyState message={t`It has no chores due. Write the note in its logbook.`} />
      </Dialog>
    );
  }

  const save = async ({ jobId, note }: z.output<typeof SCHEMA>): Promise<void> => {
    const chosen = chores.filter(({ id }) => id === jobId);
    const { undo } = await commit((context) => chosen.map((job) => noteDefect(context, job, note)));
    showToast(t`Noted in the logbook. The job stays open.`, [{ label: t`Undo`, onPress: undo }]);
  };
  return (
    <FormDialog title={title} draft={draft} onSave={save}>
      <PillField
        name="jobId"
        label={t`Job`}
        choices={chores.map((job) => ({ value: job.id, label: job.title }))}
      />
      <TextField
        name="note"
        label={t`Problem`}
        hint={t`Such as “would not start”. All done leaves this job open until you mark it done by itself.`}
        autoFocus
        submits
      />
    </FormDialog>
  );
}

export const DefectView = withAssetDetails(Defect, { frozen: true });
