// One job, or like deadlines that open to show each asset.
import { plural, t } from "@lingui/core/macro";
import type { Day } from "@restoration/core/dates/day";
import { statusOf } from "@restoration/core/maintenance/job";
import type { ReactElement } from "react";
import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import type { LikeJobs } from "../../data/queries/due";
import type { DueFilter } from "../../data/queries/dueFilter";
import { useDueReaders, useLikeDeadlines } from "../../hooks/queries/jobs";
import { useMarkDone } from "../../hooks/useMarkDone";
import { usePaging } from "../../hooks/usePaging";
import { dotted } from "../../utils/format";
import { dateReasonWords, dueWords } from "../../utils/jobWords";
import { doneToneOf, JobRow, STATUS_COLOURS } from "../maintenance/JobRow";
import { assetCountWords, deadlineTitle } from "./dueWords";
import { ExpandableRow } from "./ExpandableRow";

interface Props {
  row: LikeJobs;
  filter: DueFilter;
  today: Day;
  isOpen: boolean;
  onToggle: (id: string) => void;
}

function EachAsset({ row, filter, today }: Props): ReactElement {
  const jobs = useLikeDeadlines(row, filter) ?? [];
  const { limit, readMore } = usePaging(row.id);
  return (
    <>
      {jobs.slice(0, limit).map((job) => (
        <JobRow key={job.id} job={job} today={today} title={job.assetName} detail={dateReasonWords(job)} />
      ))}
      {jobs.length > limit && <Button label={t`Show more`} tone="link" onPress={() => readMore(limit)} />}
    </>
  );
}

function LikeDeadlinesRow(props: Props): ReactElement {
  const { row, filter, today, isOpen, onToggle } = props;
  const { job, count } = row;
  const read = useDueReaders();
  const markDone = useMarkDone();
  const title = dotted(deadlineTitle(job), job.policy?.insurer);
  // The form for a renewal offers the other assets itself.
  const markAll = async (): Promise<void> =>
    markDone(job.renewal ? [job] : await read.likeDeadlines(row, filter));
  return (
    <ExpandableRow
      label={title}
      summary={
        <>
          <Text variant="strong">{title}</Text>
          <Text variant="meta" colour={STATUS_COLOURS[statusOf(job, today)]}>
            {dotted(
              assetCountWords(count),
              dueWords(job, today),
              job.dateReason === "estimated" && dateReasonWords(job),
            )}
          </Text>
        </>
      }
      button={
        <Button
          label={job.renewal ? t`Renewed` : plural(count, { other: "Mark # done" })}
          tone={doneToneOf(job, today)}
          style={{ maxWidth: "45%" }}
          onPress={markAll}
        />
      }
      isOpen={isOpen}
      onToggle={() => onToggle(row.id)}
    >
      <EachAsset {...props} />
    </ExpandableRow>
  );
}

export function LikeJobsRow(props: Props): ReactElement {
  const { job, count } = props.row;
  if (count > 1) return <LikeDeadlinesRow {...props} />;
  const words = job.isDeadline
    ? { title: dotted(deadlineTitle(job), job.assetName), detail: dateReasonWords(job) }
    : { detail: dotted(job.assetName, dateReasonWords(job)) };
  return <JobRow job={job} today={props.today} {...words} />;
}
