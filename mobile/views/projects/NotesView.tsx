import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { noteKind } from "@restoration/core/projects/note";
import type { ProjectFile } from "@restoration/core/projects/projectFile";
import { create, edit, remove } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import * as z from "zod";
import { Bubble } from "../../components/Bubble";
import { Composer } from "../../components/Composer";
import { Feed } from "../../components/Feed";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormSheet } from "../../components/form/Form";
import { TextField } from "../../components/form/TextField";
import { AboveKeyboard } from "../../components/keyboard";
import { Text } from "../../components/Text";
import { Gone, withProjectFile } from "../../components/withFile";
import { ENTRY_ICONS } from "../../constants/icons";
import { useDraft } from "../../hooks/useDraft";
import { useChange } from "../../hooks/useWorkspace";
import { dotted, formatDay } from "../../utils/format";
import { textInput } from "../../utils/inputs";
import { ProjectScreen } from "./ProjectScreen";
import { useProjectNames } from "./useProjectNames";

function Notes({ file }: { file: ProjectFile }): ReactElement {
  const { project, notes } = file;
  const navigation = useNavigation();
  const change = useChange();
  const { people, personOf, mayChange } = useProjectNames(file);
  const hasOthers = Object.keys(people).length > 1;
  const add = (body: string): Promise<void> =>
    change(({ newId, userId, today }) => [
      create(noteKind, newId(), project.record, { authorId: userId, date: today, body }),
    ]);
  return (
    <ProjectScreen file={file}>
      <AboveKeyboard>
        <Feed
          items={notes}
          emptyMessage={t`No notes yet. Write down what you find and what you decide, as the work goes on.`}
          renderItem={({ item }) => (
            <Bubble
              icon={ENTRY_ICONS.note}
              caption={dotted(hasOthers && personOf(item.authorId), formatDay(item.date))}
              onPress={
                mayChange(item)
                  ? () => navigation.navigate("NoteEdit", { projectId: project.id, noteId: item.id })
                  : undefined
              }
            >
              <Text>{item.body}</Text>
            </Bubble>
          )}
        />
        <Composer draftName={project.id} placeholder={t`Write a note…`} onSend={add} />
      </AboveKeyboard>
    </ProjectScreen>
  );
}

const schema = z.object({ body: textInput(noteKind.shape.body) });

function NoteEdit({ file, noteId }: { file: ProjectFile; noteId: string }): ReactElement {
  const change = useChange();
  const note = file.notes.find(({ id }) => id === noteId);
  const draft = useDraft(schema, { body: note?.body ?? "" });
  if (!note) return <Gone />;
  return (
    <FormSheet
      title={formatDay(note.date)}
      draft={draft}
      onSave={(fields) => change(() => edit(noteKind, note, fields))}
    >
      <TextField name="body" label={t`Note`} multiline />
      <DeleteButton question={t`Delete this note?`} rule={() => [remove(note.record)]} />
    </FormSheet>
  );
}

export const NotesView = withProjectFile(Notes);
export const NoteEditView = withProjectFile(NoteEdit, { frozen: true });
