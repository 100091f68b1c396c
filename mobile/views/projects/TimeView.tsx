import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { sortTime, TIME_SORTS, totalHours, type TimeSort } from "@restoration/core/projects/timeLog";
import { useMemo, type ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { GroupedList } from "../../components/GroupedList";
import { ListRow } from "../../components/ListRow";
import { Pill, PillRow, Pills } from "../../components/Pills";
import { Footer } from "../../components/Screen";
import { Text } from "../../components/Text";
import { withProjectDetails } from "../../components/withDetails";
import { SPACE } from "../../constants/theme";
import { useRemembered } from "../../hooks/useRemembered";
import { dotted, formatDay, formatQuantity } from "../../utils/format";
import { ProjectScreen } from "./ProjectScreen";
import { TimerButton } from "./TimerButton";
import { useProjectNames } from "./useProjectNames";

function SortChoices({
  sort,
  onChange,
}: {
  sort: TimeSort;
  onChange: (sort: TimeSort) => void;
}): ReactElement {
  const labels = { date: t`Date`, person: t`Person`, hours: t`Hours` };
  return (
    <PillRow style={{ justifyContent: "space-between" }}>
      <Pills
        label={t`Sort by`}
        choices={TIME_SORTS.map((value) => ({ value, label: labels[value] }))}
        value={sort.by}
        onChange={(by) => onChange({ ...sort, by })}
      />
      <Pill
        label={sort.isAscending ? t`Ascending` : t`Descending`}
        icon={sort.isAscending ? "arrow-up" : "arrow-down"}
        onPress={() => onChange({ ...sort, isAscending: !sort.isAscending })}
      />
    </PillRow>
  );
}

function Time({ details }: { details: ProjectDetails }): ReactElement {
  const { project, time, tasks } = details;
  const projectId = project.id;
  const navigation = useNavigation();
  const { personOf } = useProjectNames(details);
  const [sort, setSort] = useRemembered<TimeSort>(`timeSort.${projectId}`, {
    by: "date",
    isAscending: false,
  });
  const groups = useMemo(() => [{ items: sortTime(time, sort, personOf) }], [time, sort, personOf]);
  const total = formatQuantity(totalHours(time), "h");
  return (
    <ProjectScreen details={details}>
      <GroupedList
        groups={groups}
        ListHeaderComponent={
          time.length ? (
            <Column style={{ paddingTop: SPACE.small }}>
              <Text variant="heading">{t`${total} in all`}</Text>
              <SortChoices sort={sort} onChange={setSort} />
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState message={t`No time is logged yet. Start the timer, or add what you did.`} />
        }
        renderRow={({ id, authorId, taskId, date, minutes, note }) => (
          <ListRow
            label={dotted(tasks.find((task) => task.id === taskId)?.title, note) || t`No task`}
            detail={dotted(formatDay(date), personOf(authorId))}
            mark={null}
            onPress={() => navigation.navigate("TimeEdit", { projectId, entryId: id })}
          >
            <Text variant="strong" style={{ flexShrink: 0 }}>
              {formatQuantity(minutes / 60, "h")}
            </Text>
          </ListRow>
        )}
      />
      <Footer>
        <Row>
          <TimerButton project={project} />
          <Button
            label={t`Add time`}
            icon="add"
            style={{ flex: 1 }}
            onPress={() => navigation.navigate("TimeEdit", { projectId })}
          />
        </Row>
      </Footer>
    </ProjectScreen>
  );
}

export const TimeView = withProjectDetails(Time);
