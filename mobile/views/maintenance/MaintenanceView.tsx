import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { currentReading } from "@restoration/core/logbook/timeline";
import { findExpiry } from "@restoration/core/maintenance/expiry";
import { isLaidUp, jobsOf, statusOf, STATUSES, type Job } from "@restoration/core/maintenance/job";
import { useMemo, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { Rows, Section } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Pill, PillRow } from "../../components/Pills";
import { Body, Screen } from "../../components/Screen";
import { SyncLine } from "../../components/SyncLine";
import { withAssetDetails } from "../../components/withDetails";
import { useNextReminder } from "../../hooks/useNextReminder";
import { useToday } from "../../hooks/useToday";
import { formatMeter, formatNearDay } from "../../utils/format";
import { routineWords, statusLabel } from "../../utils/jobWords";
import { ArchivedBanner } from "../asset/ArchivedBanner";
import { EstimatesBanner } from "./EstimatesBanner";
import { JobRow } from "./JobRow";
import { PermissionBanner } from "./PermissionBanner";

function Shortcuts({ details: { asset, entries } }: { details: AssetDetails }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const assetId = asset.id;
  const reading = currentReading(entries);
  const until = asset.laidUpUntil && isLaidUp(asset, today) && formatNearDay(asset.laidUpUntil, today);
  return (
    <PillRow style={{ marginVertical: -7 }}>
      <Pill label={t`Logbook`} onPress={() => navigation.navigate("Logbook", { assetId })} />
      <Pill
        label={t`Log work`}
        onPress={() => navigation.navigate("EntryEdit", { assetId, type: "service" })}
      />
      <Pill
        label={reading === null ? t`Meter` : formatMeter(reading, asset.meterUnit)}
        onPress={() => navigation.navigate("Meter", { assetId })}
      />
      <Pill
        label={until ? t`Laid up until ${until}` : t`Lay up`}
        isActive={!!until}
        onPress={() => navigation.navigate("LayUp", { assetId })}
      />
    </PillRow>
  );
}

function Maintenance({ details }: { details: AssetDetails }): ReactElement {
  const { asset } = details;
  const assetId = asset.id;
  const navigation = useNavigation();
  const today = useToday();
  const reminderOf = useNextReminder();
  const jobs = useMemo(() => jobsOf(details), [details]);
  const open = jobs.filter(({ closed }) => !closed);
  const groups: [string, Job[]][] = asset.archived
    ? [[t`Activities`, jobs]]
    : [
        ...STATUSES.map((status): [string, Job[]] => [
          statusLabel(status),
          open.filter((job) => statusOf(job, today) === status),
        ]),
        [t`Closed`, jobs.filter(({ closed }) => closed)],
      ];
  const detailOf = (job: Job): string => {
    const expiry = findExpiry(details, job);
    return expiry ? expiry.issuer || expiry.number : routineWords(job, today);
  };
  const estimates = jobs.filter(({ dateReason }) => dateReason === "estimated").length;

  return (
    <Screen
      title={asset.name}
      right={
        <Button label={t`Add`} icon="add" onPress={() => navigation.navigate("ActivityEdit", { assetId })} />
      }
    >
      <Body>
        <Shortcuts details={details} />
        {asset.archived ? <ArchivedBanner asset={asset} /> : open.length > 0 && <PermissionBanner />}
        {estimates > 0 && !asset.archived && <EstimatesBanner assetId={assetId} count={estimates} />}
        {!jobs.length && (
          <EmptyState message={t`Nothing is scheduled. Add an activity to be reminded of it.`} />
        )}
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
                    detail={detailOf(job)}
                    reminder={asset.archived ? "" : reminderOf(job)}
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
