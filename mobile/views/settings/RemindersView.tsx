// Proof that reminders will arrive: the permission, what is scheduled, how far it reaches, and a test.
import { t } from "@lingui/core/macro";
import { localDay } from "@restoration/core/dates/day";
import type { Coverage } from "@restoration/core/reminders/plan";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Rows, Section } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Body, Screen } from "../../components/Screen";
import { showToast } from "../../hooks/prompts";
import { useReminderStatus, useScheduler } from "../../hooks/useReminderStatus";
import { dotted, formatDay, formatHour } from "../../utils/format";
import { PermissionBanner } from "../maintenance/PermissionBanner";

const TEST_DELAY_MS = 5000;
const MOST_LISTED = 10;

function CoverageRow({ label, until, hasMore }: Coverage & { label: string }): ReactElement {
  if (!until) return <ListRow label={label} value={t`None ahead`} />;
  const detail = hasMore ? t`Open the app before then, and later ones are added` : t`Every one is set`;
  return <ListRow label={label} detail={detail} value={formatDay(until)} />;
}

export function RemindersView(): ReactElement {
  const scheduler = useScheduler();
  const { permission, notifications = [], deadlines, chores } = useReminderStatus() ?? {};
  const isAllowed = permission === "granted";
  const sendTest = async (): Promise<void> => {
    await scheduler.schedule("test", Date.now() + TEST_DELAY_MS, t`Test reminder`, {
      body: t`Reminders reach this phone.`,
      job: null,
    });
    showToast(t`It will arrive in 5 seconds.`);
  };
  return (
    <Screen title={t`Reminders`}>
      <Body>
        <PermissionBanner />
        {Platform.OS === "web" && (
          <Banner
            message={t`A browser notifies only while this page is open. The phone app does so when it is closed too.`}
          />
        )}
        <Rows>
          <ListRow label={t`Notifications`} value={isAllowed ? t`Allowed` : t`Off`} />
          {isAllowed && deadlines && <CoverageRow label={t`Deadlines are set until`} {...deadlines} />}
          {isAllowed && chores && <CoverageRow label={t`Chores are set until`} {...chores} />}
        </Rows>
        <Button label={t`Send a test`} icon="notifications" disabled={!isAllowed} onPress={sendTest} />
        <Section title={isAllowed ? t`Next notifications` : t`What you are missing`}>
          <Rows>
            {!notifications.length && <ListRow label={t`Nothing is scheduled.`} colour="meta" />}
            {notifications.slice(0, MOST_LISTED).map(({ id, fireAt, title, body }) => (
              <ListRow
                key={id}
                label={dotted(formatDay(localDay(fireAt)), formatHour(new Date(fireAt).getHours()))}
                detail={`${title}\n${body}`}
              />
            ))}
          </Rows>
        </Section>
      </Body>
    </Screen>
  );
}
