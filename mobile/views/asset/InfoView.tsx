// An asset's record, read like a catalogue entry.
import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { describeAsset } from "@restoration/core/assets/asset";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { lastSaleOf } from "@restoration/core/assets/sale";
import { hasComplaints } from "@restoration/core/complaints/contract";
import { conditionOf, timelineOf, upkeepCost } from "@restoration/core/logbook/timeline";
import { isLaidUp } from "@restoration/core/maintenance/job";
import { papersIn, papersOf } from "@restoration/core/papers/paper";
import { useMemo, type ReactElement } from "react";
import { AfterFirstFrame } from "../../components/AfterFirstFrame";
import { Column, Row } from "../../components/Box";
import { Button } from "../../components/Button";
import { Rows, Section } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { ListRow } from "../../components/ListRow";
import { Body, Screen } from "../../components/Screen";
import { SyncLine } from "../../components/SyncLine";
import { Text } from "../../components/Text";
import { withAssetDetails } from "../../components/withDetails";
import { useWholeAsset } from "../../hooks/queries/assets";
import { useAssetActions } from "../../hooks/useAssetActions";
import { useGoBack } from "../../hooks/useGoBack";
import { useToday } from "../../hooks/useToday";
import { useIsOnline } from "../../services/network";
import { conditionLabel, typeLabel } from "../../utils/assetWords";
import { dotted, formatTotals } from "../../utils/format";
import { ArchivedBanner } from "./ArchivedBanner";
import { CertificatesSection } from "./CertificatesSection";
import { Cover } from "./Cover";
import { IdentitySection, InsuranceSection, StorySection, TitleSection } from "./InfoSections";
import { OwnersSection } from "./OwnersSection";
import { ValueCard } from "./ValueCard";

const LONGEST_NAME_IN_HEADER = 16;

function Info({ details }: { details: AssetDetails }): ReactElement {
  const { asset, entries } = details;
  const assetId = asset.id;
  const navigation = useNavigation();
  const goBack = useGoBack();
  const actions = useAssetActions();
  const today = useToday();
  const isOnline = useIsOnline();
  const isDescribed = !!(asset.make || asset.model);
  const condition = conditionOf(details);
  const upkeep = formatTotals(upkeepCost(entries));
  const logged = plural(timelineOf(details).length, {
    0: "Service, value, awards and history",
    one: "# entry",
    other: "# entries",
  });
  // Its projects' invoices join the count a moment later.
  const whole = useWholeAsset(assetId);
  const papers = useMemo(() => (whole ? papersOf(whole.records) : papersIn(details)), [whole, details]);
  const toFile = papers.filter(({ isFiled }) => !isFiled).length;
  const kept = plural(papers.length, {
    0: "Invoices, letters and certificates",
    one: "# paper",
    other: "# papers",
  });
  return (
    <Screen
      title={asset.name}
      right={<Button label={t`Edit`} onPress={() => navigation.navigate("AssetEdit", { assetId })} />}
    >
      <Body>
        {asset.archived && <ArchivedBanner details={details} />}
        <Cover details={details} />
        <Column gap="small">
          <Text variant="heading">{isDescribed ? describeAsset(asset) : dotted(asset.name, asset.year)}</Text>
          {/* The header cuts a long name short. */}
          {isDescribed &&
            asset.name.length > LONGEST_NAME_IN_HEADER &&
            asset.name !== describeAsset(asset) && <Text colour="meta">{asset.name}</Text>}
          <Row gap="small" wraps>
            <Chip label={conditionLabel(condition)} tone={condition ? "active" : "plain"} />
            <Chip label={typeLabel(asset.type)} />
            {isLaidUp(asset, today) && <Chip label={t`Laid up`} tone="paused" />}
          </Row>
        </Column>
        <ValueCard details={details} />
        <Rows>
          <ListRow
            label={t`Logbook`}
            icon="book"
            detail={dotted(logged, upkeep && t`upkeep ${upkeep}`)}
            onPress={() => navigation.navigate("Logbook", { assetId })}
          />
          <ListRow
            label={t`Papers`}
            icon="folder"
            detail={dotted(kept, toFile && t`${toFile} to file`)}
            onPress={() => navigation.navigate("Papers", { assetId })}
          />
          <ListRow
            label={t`Dossier`}
            icon="share-outline"
            detail={t`A PDF for a buyer, a judge or an insurer`}
            onPress={() => navigation.navigate("Dossier", { assetId })}
          />
          {hasComplaints(asset.type) && (
            <ListRow
              label={t`Safety complaints`}
              icon="warning"
              detail={isOnline ? undefined : t`Needs connection`}
              onPress={() => navigation.navigate("Complaints", { assetId })}
            />
          )}
        </Rows>
        <IdentitySection details={details} />
        <TitleSection details={details} papers={papers} />
        <AfterFirstFrame>
          <InsuranceSection details={details} papers={papers} />
          <CertificatesSection details={details} papers={papers} />
          <OwnersSection details={details} />
          <StorySection
            details={details}
            field="history"
            entryType="history"
            invitation={t`Tell its story`}
          />
          <StorySection
            details={details}
            field="awards"
            entryType="award"
            invitation={t`Note its awards and accreditation`}
          />
          <StorySection
            details={details}
            field="archiveNotes"
            invitation={t`Note where its documents and spares are kept`}
          />
          <Section title={t`Parting with it`}>
            <Rows>
              <ListRow
                label={t`Pack for the next owner`}
                icon="gift"
                detail={t`Dossier, papers and photos in one zip`}
                onPress={() => navigation.navigate("Pack", { assetId })}
              />
              {!(asset.archived && lastSaleOf(details)) && (
                <ListRow
                  label={t`Sold`}
                  icon="pricetag"
                  detail={t`Records the sale and archives it`}
                  onPress={() => navigation.navigate("Sold", { assetId })}
                />
              )}
              {!asset.archived && (
                <ListRow
                  label={t`Archive`}
                  icon="archive"
                  detail={t`Keeps the record and stops its reminders`}
                  mark={null}
                  onPress={() => actions.archive(asset)}
                />
              )}
              <ListRow
                label={t`Delete`}
                icon="trash"
                colour="dangerText"
                mark={null}
                onPress={async () => (await actions.delete(asset)) && goBack()}
              />
            </Rows>
          </Section>
        </AfterFirstFrame>
      </Body>
      <SyncLine />
    </Screen>
  );
}

export const InfoView = withAssetDetails(Info);
