// One job in a list, with its one-tap button.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { Day } from "@restoration/core/dates/day";
import { awaitsReading, statusOf, type Job } from "@restoration/core/maintenance/job";
import { isSameValue } from "@restoration/core/records/ops";
import { memo, type ReactElement } from "react";
import { Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { SPACE, TAP_SIZE } from "../../constants/theme";
import { useMarkDone } from "../../hooks/useMarkDone";
import { dotted } from "../../utils/format";
import { jobTitle, rowDueWords } from "../../utils/jobWords";
import { AddReadingButton } from "../meters/AddReadingButton";
import { useJobMenu } from "./useJobActions";

export const STATUS_COLOURS = { overdue: "dangerText", due: "dueText", upcoming: "meta" } as const;

/** Only what is due has a green button. */
export const doneToneOf = (job: Job, today: Day): "quiet" | "confirm" =>
  statusOf(job, today) === "upcoming" ? "quiet" : "confirm";

interface Props {
  job: Job;
  today: Day;
  /** Takes the place of the job's own title and flag. */
  title?: string;
  /** Follows its date, under the title. */
  detail: string;
  /** An archived asset's jobs are only listed. */
  isDormant?: boolean;
}

function JobLines({ job, today, title, detail, isDormant }: Props): ReactElement {
  const { defect } = job;
  return (
    <>
      <Text variant="strong">
        {title ?? jobTitle(job)}
        {job.critical && !title && (
          <Text role="img" aria-label={t`Critical`}>
            {"\u00a0"}
            <Icon name="flag" size={12} colour="dueText" />
          </Text>
        )}
      </Text>
      <Text variant="meta" colour={job.closed || isDormant ? "meta" : STATUS_COLOURS[statusOf(job, today)]}>
        {dotted(!isDormant && rowDueWords(job, today), detail)}
      </Text>
      {!!defect && <Text variant="meta" colour="dangerText" numberOfLines={2}>{t`Problem: ${defect}`}</Text>}
    </>
  );
}

function JobButton({ job, today }: Props): ReactElement {
  const markDone = useMarkDone();
  if (awaitsReading(job) && statusOf(job, today) === "due") return <AddReadingButton assetId={job.assetId} />;
  return (
    <Button
      label={job.renewal ? t`Renewed` : t`Mark done`}
      tone={doneToneOf(job, today)}
      style={{ maxWidth: "45%" }}
      onPress={() => markDone([job])}
    />
  );
}

export const JobRow = memo(function JobRow(props: Props): ReactElement {
  const { job, title = jobTitle(job), isDormant } = props;
  const navigation = useNavigation();
  const showJobMenu = useJobMenu();
  const lines = { flex: 1, minHeight: TAP_SIZE, justifyContent: "center" } as const;
  return (
    <Row
      role="group"
      aria-label={title}
      style={{ paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.medium }}
    >
      <Touchable
        // A phone's screen reader skips the label of a flag that is inside a text.
        accessibilityHint={job.critical ? t`Critical` : undefined}
        style={lines}
        onPress={() => navigation.navigate("Job", { assetId: job.assetId, jobId: job.id })}
        onHold={() => showJobMenu(job)}
      >
        <JobLines {...props} />
      </Touchable>
      {!job.closed && !isDormant && <JobButton {...props} />}
    </Row>
  );
  // Jobs are worked out afresh after every write, but few of them change.
}, isSameValue);
