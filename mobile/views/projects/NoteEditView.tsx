import { t } from "@lingui/core/macro";
import { noteKind, rewriteNote } from "@restoration/core/projects/note";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { remove } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import * as z from "zod";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormDialog } from "../../components/form/Form";
import { TextField } from "../../components/form/TextField";
import { Gone, withProjectDetails } from "../../components/withDetails";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { formatDay } from "../../utils/format";
import { textInput } from "../../utils/inputs";

const schema = z.object({ body: textInput(noteKind.shape.body) });

function NoteEdit({ details, noteId }: { details: ProjectDetails; noteId: string }): ReactElement {
  const commit = useCommit();
  const note = details.notes.find(({ id }) => id === noteId);
  const draft = useDraft(schema, { body: note?.body ?? "" });
  if (!note) return <Gone />;
  return (
    <FormDialog
      title={formatDay(note.date)}
      draft={draft}
      onSave={({ body }) => commit((context) => rewriteNote(context, note, body))}
    >
      <TextField name="body" label={t`Note`} multiline />
      <DeleteButton question={t`Delete this note?`} rule={() => [remove(note.record)]} />
    </FormDialog>
  );
}

export const NoteEditView = withProjectDetails(NoteEdit, { frozen: true });
