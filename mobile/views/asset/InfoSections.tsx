import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { assetKind, takesRegistration } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { underinsuredBy } from "@restoration/core/assets/valuation";
import type { EntryType } from "@restoration/core/logbook/entry";
import { insuranceOf, papersFor } from "@restoration/core/maintenance/expiry";
import type { Paper } from "@restoration/core/papers/paper";
import { edit, inAsset } from "@restoration/core/records/ops";
import type { ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Rows, Section } from "../../components/Card";
import { EditInPlace } from "../../components/EditInPlace";
import { ListRow } from "../../components/ListRow";
import { Text } from "../../components/Text";
import { ENTRY_ICONS } from "../../constants/icons";
import { showMenu } from "../../hooks/prompts";
import { useAttach } from "../../hooks/useAttach";
import { useCommit } from "../../hooks/useCommit";
import { entryWords } from "../../utils/entryWords";
import { fieldLabels } from "../../utils/fieldWords";
import { dotted, formatDay, formatMoney } from "../../utils/format";
import { textInput } from "../../utils/inputs";
import { currentReadingWords, meterLabel, serialWords } from "../../utils/meterWords";
import { PaperRow } from "../papers/PaperRow";
import { registrationPaperLabel, titlePaperLabel } from "../papers/paperWords";
import { copy, fieldRowsIn, InviteRow } from "./InfoRows";

interface Props {
  details: AssetDetails;
}

export function IdentitySection({ details: { asset, facts, meters } }: Props): ReactElement {
  const navigation = useNavigation();
  const assetId = asset.id;
  return (
    <Section title={t`Identity`}>
      <Rows>
        {fieldRowsIn("identity", asset)}
        {meters.map((meter) => (
          <ListRow
            key={meter.id}
            label={meterLabel(meter)}
            detail={serialWords(meter)}
            colour="meta"
            value={currentReadingWords(meter)}
            onPress={() => navigation.navigate("Meter", { assetId })}
          />
        ))}
        {facts.map(({ id, label, value, isPublic }) => (
          <ListRow
            key={id}
            label={label}
            detail={isPublic ? undefined : t`Private`}
            value={value}
            colour="meta"
            mark="ellipsis-horizontal"
            onPress={() =>
              showMenu(label, [
                { label: t`Copy`, icon: "copy", onPress: () => copy(label, value) },
                {
                  label: t`Edit`,
                  icon: "pencil",
                  onPress: () => navigation.navigate("FactEdit", { assetId, factId: id }),
                },
              ])
            }
          />
        ))}
        <InviteRow label={t`Add a fact`} onPress={() => navigation.navigate("FactEdit", { assetId })} />
      </Rows>
    </Section>
  );
}

export function TitleSection({
  details: { asset },
  papers,
}: Props & { papers: Paper[] }): ReactElement | null {
  const navigation = useNavigation();
  const attach = useAttach();
  const own = papers.filter(({ pages: [{ place }] }) => place === "title" || place === "registration");
  if (!takesRegistration(asset) && !own.length) return null;
  const parent = inAsset(asset.id);
  const isEmpty = !asset.titleNo && !asset.registrationNo && !asset.registrationExpiry;
  const choosePaper = (): void =>
    showMenu(t`Which paper?`, [
      {
        label: titlePaperLabel(),
        icon: "ribbon",
        onPress: () => attach(t`Attach the title`, { parent, fields: { place: "title" } }),
      },
      {
        label: registrationPaperLabel(),
        icon: "card",
        onPress: () => attach(t`Attach the registration`, { parent, fields: { place: "registration" } }),
      },
    ]);
  return (
    <Section title={t`Title and registration`}>
      <Rows>
        {isEmpty && (
          <InviteRow
            label={t`Add numbers and expiry`}
            onPress={() => navigation.navigate("AssetEdit", { assetId: asset.id })}
          />
        )}
        {fieldRowsIn("title", asset)}
        {own.map((paper) => (
          <PaperRow key={paper.id} paper={paper} />
        ))}
        <InviteRow label={t`Attach a paper`} onPress={choosePaper} />
      </Rows>
    </Section>
  );
}

export function InsuranceSection({ details, papers }: Props & { papers: Paper[] }): ReactElement {
  const navigation = useNavigation();
  const attach = useAttach();
  const { asset } = details;
  const { insurer, policyNo, insuranceExpiry } = asset;
  const shortfall = underinsuredBy(details);
  const gap = shortfall && formatMoney(shortfall);
  return (
    <Section title={t`Insurance`}>
      <Rows>
        {!insurer && !policyNo && !insuranceExpiry && (
          <InviteRow
            label={t`Add insurer and expiry`}
            onPress={() => navigation.navigate("AssetEdit", { assetId: asset.id })}
          />
        )}
        {fieldRowsIn("insurance", asset)}
        {papersFor(insuranceOf(asset), papers).map((paper) => (
          <PaperRow key={paper.id} paper={paper} />
        ))}
        <InviteRow
          label={t`Attach the policy`}
          onPress={() =>
            attach(t`Attach the policy`, { parent: inAsset(asset.id), fields: { place: "policy" } })
          }
        />
      </Rows>
      {!!gap && (
        <Banner
          tone="warning"
          icon="warning"
          message={t`The valuation is ${gap} above the agreed value. Ask your insurer to review the cover.`}
        />
      )}
    </Section>
  );
}

const MOST_ENTRIES = 8;

/** One of the long texts, above the logbook entries on the same subject. */
export function StorySection(
  props: Props & { field: "history" | "awards" | "archiveNotes"; invitation: string; entryType?: EntryType },
): ReactElement {
  const { details, field, invitation, entryType } = props;
  const { asset } = details;
  const navigation = useNavigation();
  const commit = useCommit();
  const label = fieldLabels()[field];
  const entries = details.entries.filter(({ type }) => type === entryType);
  const count = entries.length;
  return (
    <Section title={label}>
      <Rows>
        <EditInPlace
          label={label}
          text={asset[field]}
          multiline
          schema={textInput(assetKind.shape[field])}
          onSave={(text) => commit(() => edit(assetKind, asset, { [field]: text }))}
        >
          <Text colour={asset[field] ? "text" : "link"}>{asset[field] || invitation}</Text>
        </EditInPlace>
        {entries.slice(-MOST_ENTRIES).map((entry) => {
          const { headline, subline } = entryWords(entry);
          const open = (): void => navigation.navigate("EntryEdit", { assetId: asset.id, entryId: entry.id });
          return (
            <ListRow
              key={entry.id}
              icon={ENTRY_ICONS[entry.type]}
              label={headline}
              detail={dotted(formatDay(entry.date), subline)}
              onPress={open}
            />
          );
        })}
        {count > MOST_ENTRIES && (
          <ListRow
            label={t`All ${count} in the logbook`}
            colour="link"
            onPress={() => navigation.navigate("Logbook", { assetId: asset.id, filter: field })}
          />
        )}
      </Rows>
    </Section>
  );
}
