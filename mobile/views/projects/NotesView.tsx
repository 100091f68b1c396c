import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { noteKind } from "@restoration/core/projects/note";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { create } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { Bubble } from "../../components/Bubble";
import { Composer } from "../../components/Composer";
import { Feed } from "../../components/Feed";
import { AboveKeyboard } from "../../components/keyboard";
import { Text } from "../../components/Text";
import { withProjectDetails } from "../../components/withDetails";
import { ENTRY_ICONS } from "../../constants/icons";
import type { Committed } from "../../data/commit";
import { useCommit } from "../../hooks/useCommit";
import { usePermissions } from "../../hooks/usePermissions";
import { dotted, formatDay } from "../../utils/format";
import { ProjectScreen } from "./ProjectScreen";
import { useProjectNames } from "./useProjectNames";

const editedBy = (person: string): string => t`edited by ${person}`;

function Notes({ details }: { details: ProjectDetails }): ReactElement {
  const { project, notes } = details;
  const navigation = useNavigation();
  const commit = useCommit();
  const { people, personOf } = useProjectNames(details);
  const { canEdit } = usePermissions(details);
  const hasOthers = Object.keys(people).length > 1;
  const add = (body: string): Promise<Committed> =>
    commit(({ newId, userId, today }) => [
      create(noteKind, newId(), project.record, { authorId: userId, date: today, body }),
    ]);
  return (
    <ProjectScreen details={details}>
      <AboveKeyboard>
        <Feed
          items={notes}
          emptyMessage={t`No notes yet. Write down what you find and what you decide, as the work goes on.`}
          renderItem={({ item }) => (
            <Bubble
              icon={ENTRY_ICONS.note}
              caption={dotted(
                hasOthers && personOf(item.authorId),
                formatDay(item.date),
                item.editorId && editedBy(personOf(item.editorId)),
              )}
              onPress={
                canEdit(item)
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

export const NotesView = withProjectDetails(Notes);
