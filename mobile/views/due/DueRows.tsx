import { t } from "@lingui/core/macro";
import { earlierOf } from "@restoration/core/dates/day";
import { coveredByAllDone } from "@restoration/core/maintenance/rounds";
import { groupBy } from "@restoration/core/records/groupBy";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { Rows } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { GroupedList, type Group } from "../../components/GroupedList";
import { ListRow } from "../../components/ListRow";
import { SPACE } from "../../constants/theme";
import type { DueList, EstimatedDeadlines, LikeJobs } from "../../data/queries/due";
import type { AssetChores } from "../../data/queries/dueChores";
import type { DueFilter } from "../../data/queries/dueFilter";
import type { Place } from "../../data/queries/places";
import { useDueList, useDueReaders, useEstimatedDeadlines } from "../../hooks/queries/jobs";
import { useMarkDone } from "../../hooks/useMarkDone";
import { usePaging } from "../../hooks/usePaging";
import { useToday } from "../../hooks/useToday";
import { dotted, formatDay } from "../../utils/format";
import { PermissionBanner } from "../maintenance/PermissionBanner";
import { AssetChoresRow } from "./AssetChoresRow";
import { EstimatedDeadlinesRow } from "./EstimatedDeadlinesRow";
import { LikeJobsRow } from "./LikeJobsRow";
import { HEADING_BUTTON, placeGroups } from "./placeGroups";

type DueRow = LikeJobs | AssetChores | { id: string; estimates: EstimatedDeadlines[] };

function AllDoneHereButton({ filter }: { filter: DueFilter }): ReactElement {
  const read = useDueReaders();
  const markDone = useMarkDone();
  const markAll = async (): Promise<void> => markDone(coveredByAllDone(await read.dueChores(filter)));
  return <Button label={t`All done here`} tone="link" style={HEADING_BUTTON} onPress={markAll} />;
}

function groupsOf(
  list: DueList,
  filter: DueFilter,
  places: Place[],
  estimates: EstimatedDeadlines[],
): Group<DueRow>[] {
  const asksForDates = estimates.length > 0 && !filter.search && filter.placeKey === null;
  const chores = placeGroups(list, places, ({ placeKey, items, count }) => {
    const uncovered = items.filter((asset) => !coveredByAllDone(asset.chores).length);
    return count - uncovered.length > 1 && <AllDoneHereButton filter={{ ...filter, placeKey }} />;
  });
  // A job that its meter has made overdue waits only for the end of a lay-up.
  const months = groupBy(list.later, ({ job }) => earlierOf(job.due, job.overdueFrom).slice(0, 7));
  return [
    {
      title: t`Deadlines`,
      items: [...list.deadlines, ...(asksForDates ? [{ id: "estimates", estimates }] : [])],
    },
    ...chores,
    ...[...months].map(([month, items]) => ({ title: dotted(t`Later`, formatDay(month)), items })),
  ];
}

function emptyWords({ search, criticalOnly, placeKey }: DueFilter): string {
  if (search) return t`Nothing matches “${search}”.`;
  if (criticalOnly) return t`Nothing critical is scheduled.`;
  if (placeKey !== null) return t`Nothing is scheduled here.`;
  return t`Nothing is scheduled. Each asset that you add brings its jobs here.`;
}

export function DueRows({ filter, places }: { filter: DueFilter; places: Place[] }): ReactElement {
  const today = useToday();
  const estimates = useEstimatedDeadlines();
  const { limit, readMore } = usePaging(JSON.stringify(filter));
  const list = useDueList(filter, limit);
  const groups = useMemo(
    () => (list ? groupsOf(list, filter, places, estimates) : []),
    [list, filter, places, estimates],
  );
  const [openId, setOpenId] = useState<string>();
  const toggle = useCallback((id: string) => setOpenId((open) => (open === id ? undefined : id)), []);

  const dueRows = list ? list.deadlines.length + list.assets.length : 0;
  const laterRows = list?.later.length ?? 0;
  const isUpToDate = !dueRows && laterRows > 0 && !filter.search && !filter.criticalOnly;
  const renderRow = (row: DueRow): ReactElement => {
    if ("estimates" in row) return <EstimatedDeadlinesRow assets={row.estimates} />;
    const shared = { today, isOpen: row.id === openId, onToggle: toggle };
    if ("card" in row) return <AssetChoresRow asset={row} {...shared} />;
    return <LikeJobsRow row={row} filter={filter} {...shared} />;
  };
  return (
    <GroupedList
      // Each place starts from its top.
      key={filter.placeKey}
      groups={groups}
      extraData={openId}
      renderRow={renderRow}
      onEndReached={() => readMore(dueRows + laterRows)}
      ListHeaderComponent={
        dueRows + laterRows > 0 ? (
          <Column gap="medium" style={isUpToDate && { paddingVertical: SPACE.small }}>
            <PermissionBanner />
            {isUpToDate && (
              <Rows>
                <ListRow
                  icon="checkmark-circle"
                  colour="confirmText"
                  label={filter.placeKey === null ? t`Nothing is due.` : t`Nothing is due here.`}
                />
              </Rows>
            )}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        list && (
          // During a search it is kept at the top, clear of the keyboard.
          <Column fills={!filter.search}>
            <EmptyState message={emptyWords(filter)} />
          </Column>
        )
      }
    />
  );
}
