import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { localDay } from "@restoration/core/dates/day";
import type { Project } from "@restoration/core/projects/project";
import { timedMinutes, timeEntryKind } from "@restoration/core/projects/timeLog";
import { create } from "@restoration/core/records/ops";
import { useEffect, useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { showMenu, showToast } from "../../hooks/prompts";
import { useCommit, useNewId } from "../../hooks/useCommit";
import { formatDay, formatQuantity } from "../../utils/format";
import { useTimer } from "./useTimer";

function clockOf(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const twoDigits = (value: number): string => String(Math.floor(value) % 60).padStart(2, "0");
  return `${Math.floor(seconds / 3600)}:${twoDigits(seconds / 60)}:${twoDigits(seconds)}`;
}

export function TimerButton({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const commit = useCommit();
  const newId = useNewId();
  const projectId = project.id;
  const [startedAt, setStartedAt] = useTimer(projectId);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticking = startedAt === null ? undefined : setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticking);
  }, [startedAt]);
  if (startedAt === null)
    return (
      <Button
        label={t`Start timer`}
        icon="play"
        style={{ flex: 1 }}
        onPress={() => setStartedAt(Date.now())}
      />
    );

  const date = localDay(startedAt);
  const askWhatToRecord = (): void => {
    const enter = (): void => navigation.navigate("TimeEdit", { projectId, timerDate: date });
    const since = formatDay(date);
    showMenu(
      t`The timer ran for more than 24 hours`,
      [
        { label: t`Enter the time worked`, icon: "create", onPress: enter },
        { label: t`Record nothing`, icon: "trash", tone: "danger", onPress: () => setStartedAt(null) },
      ],
      t`It was started on ${since}.`,
    );
  };
  const stop = async (): Promise<void> => {
    const minutes = timedMinutes(startedAt, Date.now());
    if (!minutes) return askWhatToRecord();
    const entryId = newId();
    await commit(({ userId }) => [
      create(timeEntryKind, entryId, project.record, { authorId: userId, date, minutes }),
    ]);
    setStartedAt(null);
    const hours = formatQuantity(minutes / 60, "h");
    showToast(t`${hours} logged.`, [
      { label: t`Add details`, onPress: () => navigation.navigate("TimeEdit", { projectId, entryId }) },
    ]);
  };
  const elapsed = clockOf(now - startedAt);
  return <Button label={t`Stop ${elapsed}`} icon="stop" tone="danger" style={{ flex: 1 }} onPress={stop} />;
}
