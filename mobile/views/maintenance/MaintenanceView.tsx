import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Day } from "@restoration/core/dates/day";
import { isLaidUp, jobsOf, statusOf, type Job, type Status } from "@restoration/core/maintenance/job";
import { useMemo, type ReactElement } from "react";
import { Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Rows, Section } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Body, Screen } from "../../components/Screen";
import { SyncLine } from "../../components/SyncLine";
import { withAssetDetails } from "../../components/withDetails";
import { SPACE } from "../../constants/theme";
import { useToday } from "../../hooks/useToday";
import { formatNearDay } from "../../utils/format";
import { repeatWords } from "../../utils/jobWords";
import { ArchivedBanner } from "../asset/ArchivedBanner";
import { LowerReadingBanner } from "../meters/LowerReadingBanner";
import { MetersCard } from "../meters/MetersCard";
import { JobRow } from "./JobRow";
import { Notices } from "./Notices";

const SHORTCUT = { flexGrow: 1, paddingHorizontal: SPACE.small };

function Shortcuts({ details: { asset } }: { details: AssetDetails }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const assetId = asset.id;
  const until = asset.laidUpUntil && isLaidUp(asset, today) && formatNearDay(asset.laidUpUntil, today);
  return (
    <Row gap="small" wraps>
      <Button
        label={t`Log work`}
        icon="create"
        style={SHORTCUT}
        onPress={() => navigation.navigate("EntryEdit", { assetId, type: "service" })}
      />
      <Button
        label={t`Logbook`}
        icon="book"
        style={SHORTCUT}
        onPress={() => navigation.navigate("Logbook", { assetId })}
      />
      <Button
        label={until ? t`Laid up until ${until}` : t`Lay up`}
        icon="snow"
        style={SHORTCUT}
        onPress={() => navigation.navigate("LayUp", { assetId })}
      />
    </Row>
  );
}

function sectionsOf(jobs: Job[], today: Day): [title: string, jobs: Job[]][] {
  const open = jobs.filter(({ closed }) => !closed);
  const withStatus = (status: Status): Job[] => open.filter((job) => statusOf(job, today) === status);
  return [
    [t`Due`, [...withStatus("overdue"), ...withStatus("due")]],
    [t`Deadlines`, withStatus("upcoming").filter(({ isDeadline }) => isDeadline)],
    [t`Later`, withStatus("upcoming").filter(({ isDeadline }) => !isDeadline)],
    [t`Closed`, jobs.filter(({ closed }) => closed)],
  ];
}

function Maintenance({ details }: { details: AssetDetails }): ReactElement {
  const { asset } = details;
  const assetId = asset.id;
  const navigation = useNavigation();
  const today = useToday();
  const jobs = useMemo(() => jobsOf(details), [details]);
  const open = jobs.filter(({ closed }) => !closed);
  const groups: [string, Job[]][] = asset.archived ? [[t`Jobs`, jobs]] : sectionsOf(jobs, today);
  const estimates = jobs.filter(({ dateReason }) => dateReason === "estimated").length;

  return (
    <Screen
      title={asset.name}
      right={
        <Button label={t`Add`} icon="add" onPress={() => navigation.navigate("ActivityEdit", { assetId })} />
      }
    >
      <Body>
        <MetersCard asset={asset} meters={details.meters} />
        <Shortcuts details={details} />
        {details.meters.map((meter) => (
          <LowerReadingBanner key={meter.id} details={details} meter={meter} />
        ))}
        {asset.archived ? (
          <ArchivedBanner details={details} />
        ) : (
          open.length > 0 && <Notices assetId={assetId} estimates={estimates} />
        )}
        {!jobs.length && <EmptyState message={t`Nothing is scheduled. Add a job to be reminded of it.`} />}
        {groups
          .filter(([, existing]) => existing.length)
          .map(([title, existing]) => (
            <Section key={title} title={title}>
              <Rows>
                {existing.map((job) => (
                  <JobRow
                    key={job.id}
                    job={job}
                    today={today}
                    detail={repeatWords(job, today)}
                    isDormant={asset.archived}
                  />
                ))}
              </Rows>
            </Section>
          ))}
      </Body>
      <SyncLine />
    </Screen>
  );
}

export const MaintenanceView = withAssetDetails(Maintenance);
