import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { setPreferences, type Preferences } from "@restoration/core/accounts/preferences";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Column } from "../../components/Box";
import { Rows, Section } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { CURRENCY_CHOICES } from "../../components/form/ChoiceFields";
import { ListRow } from "../../components/ListRow";
import { Body, Screen } from "../../components/Screen";
import { Select } from "../../components/Select";
import { SyncLine } from "../../components/SyncLine";
import { Text } from "../../components/Text";
import { signOut, useUser } from "../../data/session";
import { ask, attempt } from "../../hooks/prompts";
import { useAccountRecords, useDefaultCurrency } from "../../hooks/useAccountRecords";
import { useNotSavedCount } from "../../hooks/queries/notSaved";
import { useCommit } from "../../hooks/useCommit";
import { useSubscription } from "../../hooks/useSubscription";
import { useReadUnsentCount } from "../../hooks/useSync";
import { formatHour } from "../../utils/format";
import { planName } from "../../utils/planWords";

const PICKER = { width: 140 };
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function SettingsView(): ReactElement {
  const navigation = useNavigation();
  const readUnsentCount = useReadUnsentCount();
  const commit = useCommit();
  const { email } = useUser();
  const { preferences } = useAccountRecords();
  const notSaved = useNotSavedCount();
  const version = Constants.expoConfig?.version ?? "";
  const prefer = (patch: Partial<Preferences>): Promise<void> =>
    attempt(() => commit(({ userId }) => setPreferences(userId, patch)));

  const confirmSignOut = async (): Promise<void> => {
    const unsent = await readUnsentCount();
    const message = unsent
      ? plural(unsent, {
          one: "# change has not reached the server, and will be lost.",
          other: "# changes have not reached the server, and will be lost.",
        })
      : t`Your records stay on the server. This phone's copy and its reminders are removed.`;
    if (await ask({ title: t`Sign out?`, message, action: unsent ? t`Sign out and lose them` : t`Sign out` }))
      await signOut();
  };

  return (
    <Screen title={t`Settings`} left={null}>
      <Body>
        <Section title={t`Reminders`}>
          <Rows>
            <ListRow label={t`Reminder time`} icon="time">
              <Column style={PICKER}>
                <Select
                  label={t`Reminder time`}
                  choices={HOURS.map((value) => ({ value, label: formatHour(value) }))}
                  value={preferences.reminderHour}
                  onChange={(reminderHour) => prefer({ reminderHour })}
                />
              </Column>
            </ListRow>
            <ListRow
              label={t`Reminders`}
              icon="notifications"
              detail={t`What is coming, and a test`}
              onPress={() => navigation.navigate("Reminders")}
            />
            <CheckRow
              label={t`Deadlines by e-mail`}
              icon="mail"
              detail={t`14 days before, and on the day`}
              isChecked={preferences.mailsDeadlines}
              onChange={(mailsDeadlines) => prefer({ mailsDeadlines })}
            />
            <ListRow
              label={t`Standard lists`}
              icon="list"
              detail={t`The jobs that new assets start with`}
              onPress={() => navigation.navigate("StandardLists")}
            />
          </Rows>
        </Section>
        <Section title={t`Records`}>
          <Rows>
            <ListRow label={t`Currency`} icon="cash" detail={t`For new records`}>
              <Column style={PICKER}>
                <Select
                  label={t`Currency`}
                  choices={CURRENCY_CHOICES}
                  value={useDefaultCurrency()}
                  onChange={(currency) => prefer({ currency })}
                />
              </Column>
            </ListRow>
            <ListRow
              label={t`Insurance schedule`}
              icon="shield-checkmark"
              onPress={() => navigation.navigate("InsuranceSchedule")}
            />
            <ListRow
              label={t`Import assets`}
              icon="download"
              detail={t`From CSV, TSV or xlsx`}
              onPress={() => navigation.navigate("ImportAssets")}
            />
            <ListRow
              label={t`Import history`}
              icon="download"
              detail={t`One sheet of work done, for many assets`}
              onPress={() => navigation.navigate("ImportAllHistory")}
            />
            <ListRow
              label={t`Export everything`}
              icon="share"
              detail={t`Records, photos and papers in one zip`}
              onPress={() => navigation.navigate("Export")}
            />
            <ListRow
              label={t`Import a backup or pack`}
              icon="archive"
              detail={t`A zip from this app, yours or a seller's`}
              onPress={() => navigation.navigate("ImportZip")}
            />
            <ListRow
              label={t`Recently deleted`}
              icon="trash-bin"
              onPress={() => navigation.navigate("RecentlyDeleted")}
            />
            <ListRow
              label={t`Not saved`}
              icon="cloud-offline"
              value={notSaved ? String(notSaved) : t`None`}
              onPress={() => navigation.navigate("NotSaved")}
            />
          </Rows>
        </Section>
        <Section title={t`Account`}>
          <Rows>
            <ListRow
              label={t`Plan`}
              icon="ribbon"
              value={planName(useSubscription().plan)}
              onPress={() => navigation.navigate("Plan")}
            />
            <ListRow label={t`Change e-mail`} icon="at" onPress={() => navigation.navigate("ChangeEmail")} />
            <ListRow
              label={t`Change password`}
              icon="key"
              onPress={() => navigation.navigate("ChangePassword")}
            />
            <ListRow label={t`Sign out`} icon="log-out" detail={email} mark={null} onPress={confirmSignOut} />
            <ListRow
              label={t`Delete account`}
              icon="trash"
              colour="dangerText"
              onPress={() => navigation.navigate("DeleteAccount")}
            />
          </Rows>
        </Section>
        <Text variant="small" align="center">{t`Restoration Tracker ${version}`}</Text>
      </Body>
      <SyncLine />
    </Screen>
  );
}
