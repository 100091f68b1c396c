import { t } from "@lingui/core/macro";
import { coverOf, type AssetDetails } from "@restoration/core/assets/assetDetails";
import { useState, type ReactElement } from "react";
import { Pill, PillRow } from "../../components/Pills";
import { Text } from "../../components/Text";
import { withAssetDetails } from "../../components/withDetails";
import { withWholeCollection } from "../../components/withWholeCollection";
import { SPACE } from "../../constants/theme";
import { useEmbeddedCovers } from "../../hooks/queries/files";
import { useToday } from "../../hooks/useToday";
import { DocumentScreen } from "./DocumentScreen";
import { DEFAULT_SECTIONS, dossierHtml, sectionLabels, type DossierSections } from "./dossier";

function Dossier({ details }: { details: AssetDetails }): ReactElement {
  const today = useToday();
  // Not remembered: what was shown to the insurer must not go to the next buyer by habit.
  const [sections, setSections] = useState(DEFAULT_SECTIONS);
  const { id, name } = details.asset;
  const cover = coverOf(details);
  const covers = useEmbeddedCovers(cover ? [[id, cover]] : [], "full");
  return (
    <DocumentScreen
      title={t`Dossier`}
      fileName={t`${name} dossier`}
      html={covers && dossierHtml(details, sections, today, covers.get(id))}
      lacksPhotos={!!cover && covers?.size === 0}
    >
      <PillRow
        role="group"
        aria-label={t`Sections`}
        style={{ paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.tiny }}
      >
        {Object.entries(sectionLabels()).map(([key, label]) => {
          const isOn = sections[key as keyof DossierSections];
          return (
            <Pill
              key={key}
              label={label}
              icon={isOn ? "checkmark" : undefined}
              role="checkbox"
              aria-checked={isOn}
              isActive={isOn}
              onPress={() => setSections({ ...sections, [key]: !isOn })}
            />
          );
        })}
      </PillRow>
      {!sections.prices && (
        <Text variant="small" style={{ paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.small }}>
          {t`Any figures that may be prices are left out.`}
        </Text>
      )}
    </DocumentScreen>
  );
}

export const DossierView = withWholeCollection(withAssetDetails(Dossier));
