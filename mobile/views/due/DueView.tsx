// Every asset's jobs, by urgency.
import { plural, t } from "@lingui/core/macro";
import type { Day } from "@restoration/core/dates/day";
import { statusOf, type Job } from "@restoration/core/maintenance/job";
import { groupBy } from "@restoration/core/records/groupBy";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { GroupedList } from "../../components/GroupedList";
import { Pills } from "../../components/Pills";
import { Footer, Screen } from "../../components/Screen";
import { SyncLine } from "../../components/SyncLine";
import { useDueJobs, useEstimatedDeadlines } from "../../hooks/queries/jobs";
import { useMarkDone } from "../../hooks/useMarkDone";
import { FIRST_PAGE, usePaging } from "../../hooks/usePaging";

import { useToday } from "../../hooks/useToday";
import { dotted, formatDay } from "../../utils/format";
import { dateReasonWords, statusLabel } from "../../utils/jobWords";
import { JobRow } from "../maintenance/JobRow";
import { PermissionBanner } from "../maintenance/PermissionBanner";
import { EstimatedDeadlinesRow } from "./EstimatedDeadlinesRow";

function headingOf(job: Job, today: Day): string {
  const status = statusOf(job, today);
  return status === "upcoming" ? formatDay(job.due.slice(0, 7)) : statusLabel(status);
}

/** Reads the first page before its tab is tapped, so that the tab is drawn once, and with its rows. */
export function DueAhead(): null {
  useDueJobs(false, FIRST_PAGE);
  useEstimatedDeadlines();
  return null;
}

export function DueView(): ReactElement {
  const today = useToday();
  const markDone = useMarkDone();
  const [criticalOnly, setCriticalOnly] = useState(false);
  const [selected, setSelected] = useState<Job[] | null>(null);
  const { limit, readMore } = usePaging(String(criticalOnly));
  const jobs = useDueJobs(criticalOnly, limit);
  const groups = useMemo(
    () =>
      [...groupBy(jobs ?? [], (job) => headingOf(job, today))].map(([title, items]) => ({ title, items })),
    [jobs, today],
  );

  const toggle = useCallback(
    (job: Job) =>
      setSelected((current) =>
        current?.some(({ id }) => id === job.id)
          ? current.filter(({ id }) => id !== job.id)
          : [...(current ?? []), job],
      ),
    [],
  );
  const markSelected = async (): Promise<void> => {
    await markDone(selected ?? []);
    setSelected(null);
  };
  const filters = [
    { value: false, label: t`All` },
    { value: true, label: t`Critical` },
  ];

  return (
    <Screen
      title={t`Due`}
      left={null}
      right={
        !!jobs?.length && (
          <Button
            label={selected ? t`Cancel` : t`Select`}
            onPress={() => setSelected(selected ? null : [])}
          />
        )
      }
    >
      {(criticalOnly || jobs?.length !== 0) && (
        <Pills scrolls label={t`Show`} choices={filters} value={criticalOnly} onChange={setCriticalOnly} />
      )}
      <GroupedList
        groups={groups}
        extraData={selected}
        onEndReached={() => readMore(jobs?.length ?? 0)}
        ListHeaderComponent={
          jobs?.length ? (
            <Column gap="medium">
              <PermissionBanner />
              <EstimatedDeadlinesRow />
            </Column>
          ) : null
        }
        ListEmptyComponent={
          jobs && (
            <EmptyState
              message={
                criticalOnly
                  ? t`Nothing critical is scheduled.`
                  : t`Nothing is scheduled. Each asset that you add brings its reminders here.`
              }
            />
          )
        }
        renderRow={(job) => (
          <JobRow
            job={job}
            today={today}
            detail={dotted(job.assetName, dateReasonWords(job))}
            isSelected={selected?.some(({ id }) => id === job.id)}
            onSelect={selected ? toggle : undefined}
          />
        )}
      />
      {selected && (
        <Footer>
          <Button
            label={plural(selected.length, { 0: "Choose the jobs you did", other: "Mark # done" })}
            tone="confirm"
            isTall
            disabled={!selected.length}
            onPress={markSelected}
          />
        </Footer>
      )}
      <SyncLine />
    </Screen>
  );
}
