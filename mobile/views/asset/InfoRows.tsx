// The kinds of row that Info is made of. One with nothing to show is left out by its section.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { Asset } from "@restoration/core/assets/asset";
import { insuranceOf, registrationOf, type Expiry } from "@restoration/core/maintenance/expiry";
import { renewalJob, statusOf } from "@restoration/core/maintenance/job";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement, ReactNode } from "react";
import { Chip } from "../../components/Chip";
import { ListRow } from "../../components/ListRow";
import { showToast } from "../../hooks/prompts";
import { useToday } from "../../hooks/useToday";
import { identityLabels } from "../../utils/assetWords";
import { inSection, type FieldSections } from "../../utils/fieldSections";
import { fieldLabels } from "../../utils/fieldWords";
import { dotted, formatDay, formatMoney } from "../../utils/format";
import { distanceWords } from "../../utils/jobWords";

export async function copy(label: string, value: string): Promise<void> {
  await setStringAsync(value);
  showToast(t`${label} copied.`);
}

export const CopyRow = ({ label, value }: { label: string; value: string }): ReactElement => (
  <ListRow
    label={label}
    value={value}
    colour="meta"
    mark="copy-outline"
    accessibilityHint={t`Copies it`}
    onPress={() => copy(label, value)}
  />
);

export const InviteRow = (row: { label: string; detail?: string; onPress: () => unknown }): ReactElement => (
  <ListRow {...row} icon="add" colour="link" mark={null} />
);

export function ExpiryRow({ expiry }: { expiry: Expiry }): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const { asset } = expiry;
  const job = renewalJob(expiry);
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

type InfoSection = "identity" | "title" | "insurance";

export function fieldRowsIn(section: InfoSection, asset: Asset): ReactNode[] {
  const { vin, titleNo, registrationNo, insurer, policyNo, agreedValue, premium, insurerContact } = asset;
  const labels = { ...fieldLabels(), ...identityLabels(asset.type) };
  const plain = (label: string, value: string | null): ReactNode =>
    !!value && <ListRow key={label} label={label} colour="meta" value={value} />;
  const copyable = (label: string, value: string): ReactNode =>
    !!value && <CopyRow key={label} label={label} value={value} />;
  const dated = (expiry: Expiry): ReactNode =>
    !!expiry.date && <ExpiryRow key={expiry.renewal} expiry={expiry} />;
  const rows: FieldSections<InfoSection, ReactNode> = {
    vin: ["identity", copyable(labels.vin, vin)],
    keptAt: ["identity", plain(labels.keptAt, asset.keptAt)],
    titleNo: ["title", copyable(labels.titleNo, titleNo)],
    registrationNo: ["title", copyable(labels.registrationNo, registrationNo)],
    registrationExpiry: ["title", dated(registrationOf(asset))],
    insurer: ["insurance", plain(labels.insurer, insurer)],
    policyNo: ["insurance", copyable(labels.policyNo, policyNo)],
    insuranceExpiry: ["insurance", dated(insuranceOf(asset))],
    agreedValue: ["insurance", plain(labels.agreedValue, agreedValue && formatMoney(agreedValue))],
    premium: ["insurance", plain(labels.premium, premium && formatMoney(premium))],
    insurerContact: ["insurance", copyable(t`Contact`, insurerContact)],
    type: null,
    name: null,
    make: null,
    model: null,
    year: null,
    condition: null,
    history: null,
    awards: null,
    archiveNotes: null,
    registrationLead: null,
    registrationNotRenewed: null,
    insuranceLead: null,
    insuranceNotRenewed: null,
    laidUpUntil: null,
    coverPhotoId: null,
    archived: null,
  };
  return inSection(rows, section);
}
