// One job: where it stands, what can be done to it, and each time it was done.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { timelineOf } from "@restoration/core/logbook/timeline";
import { findExpiry } from "@restoration/core/maintenance/expiry";
import { completionsOf, jobsOf, statusOf } from "@restoration/core/maintenance/job";
import { meterCountedBy } from "@restoration/core/meters/meter";
import type { ReactElement } from "react";
import { Column, Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Rows, Section } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { ListRow } from "../../components/ListRow";
import { Body, Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { Gone, withAssetDetails } from "../../components/withDetails";
import { useGoBack } from "../../hooks/useGoBack";
import { useMarkDone } from "../../hooks/useMarkDone";
import { useNextReminder } from "../../hooks/useNextReminder";
import { useToday } from "../../hooks/useToday";
import { entryWords } from "../../utils/entryWords";
import { dotted, formatDay } from "../../utils/format";
import { dueWords, jobTitle, routineWords } from "../../utils/jobWords";
import { ArchivedBanner } from "../asset/ArchivedBanner";
import { MetersCard } from "../meters/MetersCard";
import { useJobActions } from "./useJobActions";

function JobDetail({ details, jobId }: { details: AssetDetails; jobId: string }): ReactElement {
  const { asset } = details;
  const assetId = asset.id;
  const navigation = useNavigation();
  const goBack = useGoBack();
  const today = useToday();
  const markDone = useMarkDone();
  const actionsOf = useJobActions();
  const reminderOf = useNextReminder();
  const job = jobsOf(details).find(({ id }) => id === jobId);
  if (!job) return <Gone />;
  const isOpen = !job.closed && !asset.archived;
  const meter = job.schedule && meterCountedBy(job.schedule, details.meters);
  const past = completionsOf(job, timelineOf(details)).reverse();

  return (
    <Screen title={asset.name}>
      <Body>
        {asset.archived && <ArchivedBanner details={details} />}
        <Column gap="small">
          <Text variant="heading">{jobTitle(job)}</Text>
          <Row gap="small" wraps>
            <Chip label={dueWords(job, today)} tone={isOpen ? statusOf(job, today) : "plain"} />
            {job.critical && <Chip label={t`Critical`} tone="active" />}
          </Row>
          <Text variant="meta">
            {dotted(findExpiry(details, job)?.issuer, routineWords(job, today), isOpen && reminderOf(job))}
          </Text>
        </Column>
        {meter && <MetersCard asset={asset} meters={[meter]} />}
        {isOpen && (
          <Button
            label={job.renewal ? t`Renewed` : t`Mark done`}
            icon={job.renewal ? "refresh" : "checkmark"}
            tone="confirm"
            isTall
            onPress={() => markDone([job])}
          />
        )}
        <Rows>
          {actionsOf(details, job, goBack).map(({ label, icon, tone, onPress }) => (
            <ListRow
              key={label}
              label={label}
              icon={icon}
              colour={tone === "danger" ? "dangerText" : undefined}
              mark={null}
              onPress={onPress}
            />
          ))}
        </Rows>
        <Section title={t`Past entries`}>
          <Rows>
            {!past.length && <ListRow label={t`Not logged yet`} colour="meta" />}
            {past.map((entry) => (
              <ListRow
                key={entry.id}
                label={formatDay(entry.date)}
                detail={dotted(entryWords(entry, details.meters).subline, entry.note)}
                onPress={() => navigation.navigate("EntryEdit", { assetId, entryId: entry.id })}
              />
            ))}
          </Rows>
        </Section>
      </Body>
    </Screen>
  );
}

export const JobView = withAssetDetails(JobDetail);
