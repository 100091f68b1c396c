import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { moveTask, taskKind, type Task } from "@restoration/core/projects/task";
import { nextSortOrder } from "@restoration/core/records/kind";
import { create, edit } from "@restoration/core/records/ops";
import { useRef, useState, type ReactElement } from "react";
import { Pressable, type ViewStyle } from "react-native";
import type { FlatList } from "react-native-gesture-handler";
import { Column } from "../../components/Box";
import { Card } from "../../components/Card";
import { Tick } from "../../components/CheckRow";
import { Composer } from "../../components/Composer";
import { EmptyState } from "../../components/EmptyState";
import { useGestureKit } from "../../components/useGestureKit";
import { Icon } from "../../components/Icon";
import { AboveKeyboard } from "../../components/keyboard";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { withProjectDetails } from "../../components/withDetails";
import { SPACE, TAP_SIZE } from "../../constants/theme";
import type { Committed } from "../../data/commit";
import { attempt, showMenu } from "../../hooks/prompts";
import { useCommit } from "../../hooks/useCommit";
import { useToday } from "../../hooks/useToday";
import { dotted, formatNearDay } from "../../utils/format";
import { taskStatusLabel } from "../../utils/projectWords";
import { ProjectScreen } from "./ProjectScreen";
import { useProjectNames } from "./useProjectNames";

const SQUARE: ViewStyle = {
  width: TAP_SIZE,
  minHeight: TAP_SIZE,
  alignItems: "center",
  justifyContent: "center",
};
// Without this, a browser takes a drag on the handle for a scroll.
const HANDLE = { ...SQUARE, alignSelf: "stretch", touchAction: "none" } as ViewStyle;

interface RowProps {
  task: Task;
  assignee: string | null;
  onDrag: () => void;
  onMove: (by: number) => unknown;
}

function TaskRow({ task, assignee, onDrag, onMove }: RowProps): ReactElement {
  const navigation = useNavigation();
  const commit = useCommit();
  const today = useToday();
  const { title, status, dueDate } = task;
  const isDone = status === "done";
  const isLate = !isDone && !!dueDate && dueDate < today;
  const date = dueDate && formatNearDay(dueDate, today);
  const menu = (): void =>
    showMenu(title, [
      { label: t`Move up`, icon: "arrow-up", onPress: () => onMove(-1) },
      { label: t`Move down`, icon: "arrow-down", onPress: () => onMove(1) },
    ]);
  return (
    <Card style={{ flexDirection: "row", alignItems: "center", marginBottom: SPACE.small }}>
      <Touchable
        role="checkbox"
        aria-label={t`${title} is done`}
        aria-checked={isDone}
        style={SQUARE}
        onPress={() => commit(() => edit(taskKind, task, { status: isDone ? "todo" : "done" }))}
      >
        <Tick isChecked={isDone} />
      </Touchable>
      <Touchable
        style={{ flex: 1, paddingVertical: SPACE.medium }}
        onPress={() =>
          navigation.navigate("TaskEdit", { projectId: task.record.projectId ?? "", taskId: task.id })
        }
        onHold={menu}
      >
        <Text variant="strong" colour={isDone ? "meta" : "text"}>
          {title}
        </Text>
        <Text variant="small" colour={isLate ? "dangerText" : "meta"}>
          {dotted(taskStatusLabel(status), date && (isLate ? t`was due ${date}` : t`due ${date}`), assignee)}
        </Text>
      </Touchable>
      <Pressable
        role="button"
        aria-label={t`Reorder ${title}`}
        style={HANDLE}
        onPressIn={onDrag}
        onAccessibilityTap={menu}
      >
        <Icon name="reorder-three" size={24} colour="meta" />
      </Pressable>
    </Card>
  );
}

function Tasks({ details }: { details: ProjectDetails }): ReactElement {
  const { project, tasks } = details;
  const kit = useGestureKit();
  const commit = useCommit();
  const { personOf } = useProjectNames(details);
  // A dropped row stays where it fell for the moment that storing it takes.
  const [dropped, setDropped] = useState<Task[]>();
  const move = (from: number, to: number): Promise<Committed> => commit(() => moveTask(tasks, from, to));
  const list = useRef<FlatList<Task>>(null);
  // The list grows in steps as it measures its rows, and follows its end until the user takes over.
  const followsEnd = useRef(false);
  const add = (title: string): Promise<Committed> => {
    followsEnd.current = true;
    return commit(({ newId }) => [
      create(taskKind, newId(), project.record, { title, sortOrder: nextSortOrder(tasks) }),
    ]);
  };
  return (
    <ProjectScreen details={details}>
      <AboveKeyboard>
        <Column fills>
          {!tasks.length && <EmptyState message={t`No tasks yet. Write the first one below.`} />}
          {kit && tasks.length > 0 && (
            <kit.GestureHandlerRootView style={{ flex: 1 }}>
              <kit.DraggableFlatList
                ref={list}
                data={dropped ?? tasks}
                onContentSizeChange={(_, offset) =>
                  followsEnd.current && list.current?.scrollToOffset({ offset, animated: false })
                }
                onTouchStart={() => (followsEnd.current = false)}
                keyExtractor={({ id }) => id}
                containerStyle={{ flex: 1 }}
                contentContainerStyle={{ padding: SPACE.gutter }}
                keyboardShouldPersistTaps="handled"
                onDragEnd={async ({ data, from, to }) => {
                  setDropped(data);
                  await attempt(() => move(from, to));
                  setTimeout(setDropped);
                }}
                renderItem={({ item, drag }) => (
                  <TaskRow
                    task={item}
                    assignee={item.assigneeId && personOf(item.assigneeId)}
                    onDrag={drag}
                    onMove={(by) => move(tasks.indexOf(item), tasks.indexOf(item) + by)}
                  />
                )}
              />
            </kit.GestureHandlerRootView>
          )}
        </Column>
        <Composer
          draftName={`${project.id}.task`}
          placeholder={t`Write a task…`}
          sendLabel={t`Add task`}
          onSend={add}
        />
      </AboveKeyboard>
    </ProjectScreen>
  );
}

export const TasksView = withProjectDetails(Tasks);
