// The kinds of row that Info is made of. One with nothing to show is left out by its section.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { Asset } from "@restoration/core/assets/asset";
import type { Renewal } from "@restoration/core/logbook/entry";
import { renewalJob, statusOf } from "@restoration/core/maintenance/job";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { Chip } from "../../components/Chip";
import { ListRow } from "../../components/ListRow";
import { showToast } from "../../hooks/prompts";
import { useToday } from "../../hooks/useToday";
import { dotted, formatDay } from "../../utils/format";
import { distanceWords } from "../../utils/jobWords";

export async function copy(label: string, value: string): Promise<void> {
  await setStringAsync(value);
  showToast(t`${label} copied.`);
}

export const CopyRow = ({
  label,
  detail,
  value,
}: {
  label: string;
  detail?: string;
  value: string;
}): ReactElement => (
  <ListRow
    label={label}
    detail={detail}
    value={value}
    colour="meta"
    mark="copy-outline"
    accessibilityHint={t`Copies it`}
    onPress={() => copy(label, value)}
  />
);

export const InviteRow = ({ label, onPress }: { label: string; onPress: () => unknown }): ReactElement => (
  <ListRow label={label} icon="add" colour="link" mark={null} onPress={onPress} />
);

export function ExpiryRow({ asset, renewal }: { asset: Asset; renewal: Renewal }): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const job = renewalJob(asset, renewal);
  if (!job) return null;
  const isQuiet = job.closed || asset.archived;
  const words = dotted(
    formatDay(job.due),
    job.closed ? t`not renewing` : !isQuiet && distanceWords(job.due, today),
  );
  return (
    <ListRow
      label={job.due < today ? t`Expired` : t`Expires`}
      colour="meta"
      mark={null}
      onPress={() => navigation.navigate("Job", { assetId: asset.id, jobId: job.id })}
    >
      <Chip label={words} tone={isQuiet ? "plain" : statusOf(job, today)} />
    </ListRow>
  );
}
