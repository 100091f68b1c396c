// Every asset's jobs, by urgency.
import { plural, t } from "@lingui/core/macro";
import type { Job } from "@restoration/core/maintenance/job";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { SectionTitle } from "../../components/Card";
import { CardSlice } from "../../components/CardSlice";
import { EmptyState } from "../../components/EmptyState";
import { LongList } from "../../components/LongList";
import { Pills } from "../../components/Pills";
import { Footer, Screen } from "../../components/Screen";
import { SyncLine } from "../../components/SyncLine";
import { readDueJobs } from "../../data/queries/due";
import { useMarkDone } from "../../hooks/useMarkDone";
import { usePaging } from "../../hooks/usePaging";
import { useRead } from "../../hooks/useRecords";
import { useToday } from "../../hooks/useToday";
import { JobRow } from "../maintenance/JobRow";
import { PermissionBanner } from "../maintenance/PermissionBanner";
import { dueRowsOf } from "./dueRows";

export function DueView(): ReactElement {
  const today = useToday();
  const markDone = useMarkDone();
  const [criticalOnly, setCriticalOnly] = useState(false);
  const [selected, setSelected] = useState<Job[] | null>(null);
  const { limit, readMore } = usePaging(String(criticalOnly));
  const jobs = useRead(["due", today, criticalOnly, limit], (sql) =>
    readDueJobs(sql, today, criticalOnly, limit),
  );
  const rows = useMemo(() => dueRowsOf(jobs ?? [], today), [jobs, today]);

  const toggle = useCallback(
    (job: Job) =>
      setSelected((held) =>
        held?.some(({ id }) => id === job.id)
          ? held.filter(({ id }) => id !== job.id)
          : [...(held ?? []), job],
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
      <Pills scrolls label={t`Show`} choices={filters} value={criticalOnly} onChange={setCriticalOnly} />
      <LongList
        data={rows}
        extraData={selected}
        keyExtractor={(row) => ("job" in row ? row.job.id : row.heading)}
        getItemType={(row) => ("job" in row ? "job" : "heading")}
        onEndReached={() => readMore(jobs?.length ?? 0)}
        ListHeaderComponent={jobs?.length ? <PermissionBanner /> : null}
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
        renderItem={({ item }) =>
          "job" in item ? (
            <CardSlice {...item}>
              <JobRow
                job={item.job}
                today={today}
                detail={item.job.assetName}
                isSelected={selected?.some(({ id }) => id === item.job.id)}
                onSelect={selected ? toggle : undefined}
              />
            </CardSlice>
          ) : (
            <SectionTitle>{item.heading}</SectionTitle>
          )
        }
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
