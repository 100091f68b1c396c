// What a checked zip would add, and the choices about it.
import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { fold } from "@restoration/core/text/fold";
import type { ImportChoices, ImportPlan, PlannedAsset } from "@restoration/core/zips/importPlan";
import type { ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { Rows } from "../../components/Card";
import { CheckRow } from "../../components/CheckRow";
import { GroupedList } from "../../components/GroupedList";
import { ListRow } from "../../components/ListRow";
import { SPACE } from "../../constants/theme";
import { useAssets } from "../../hooks/queries/assets";
import type { ChosenZip } from "../../hooks/useImportZip";
import { noticesOf, plannedAssetWords } from "./importZipWords";

interface Props {
  zip: ChosenZip;
  plan: ImportPlan;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
  onChooseAnother: () => Promise<void>;
}

export function ZipPreview({ zip, plan, choices, onChange, onChooseAnother }: Props): ReactElement {
  const navigation = useNavigation();
  const ownNames = new Set(useAssets()?.map(({ name }) => fold(name)));
  const { skippedAssetIds, bringsBackPurged } = choices;
  const overLimit = plan.assets.filter(({ isOverLimit }) => isOverLimit).length;

  function rowOf(planned: PlannedAsset): ReactElement {
    const { sourceId, asset, steps } = planned;
    const isSkipped = skippedAssetIds.includes(sourceId);
    const detail = isSkipped ? t`Left out` : plannedAssetWords(planned, ownNames.has(fold(asset.name)));
    if (!isSkipped && !steps.length) return <ListRow label={asset.name} detail={detail} />;
    const toggled = isSkipped
      ? skippedAssetIds.filter((id) => id !== sourceId)
      : [...skippedAssetIds, sourceId];
    return (
      <CheckRow
        label={asset.name}
        detail={detail}
        isChecked={!isSkipped}
        onChange={() => onChange({ ...choices, skippedAssetIds: toggled })}
      />
    );
  }

  return (
    <GroupedList
      groups={[{ title: t`In this zip`, items: plan.assets.map((each) => ({ ...each, id: each.sourceId })) }]}
      renderRow={rowOf}
      ListHeaderComponent={
        <Column gap="medium" style={{ paddingBottom: SPACE.small }}>
          <ListRow
            label={zip.name}
            detail={t`Nothing is saved yet. Tap for another file.`}
            icon="archive"
            mark={null}
            onPress={onChooseAnother}
          />
          {overLimit > 0 && (
            <Banner
              tone="warning"
              message={plural(overLimit, {
                one: "Your plan has no room for # of these. It comes in archived: its whole record is kept, but it has no reminders.",
                other:
                  "Your plan has no room for # of these. They come in archived: their whole records are kept, but they have no reminders.",
              })}
            >
              <Button label={t`See plans`} tone="link" onPress={() => navigation.navigate("Plan")} />
            </Banner>
          )}
          {noticesOf(zip.contents, plan).map((notice) => (
            <Banner key={notice} message={notice} />
          ))}
          {(plan.deletedSince.purged > 0 || bringsBackPurged) && (
            <Rows>
              <CheckRow
                label={t`Bring back what I deleted`}
                detail={t`The zip holds things that you have since deleted for good.`}
                isChecked={bringsBackPurged}
                onChange={(isChecked) => onChange({ ...choices, bringsBackPurged: isChecked })}
              />
            </Rows>
          )}
        </Column>
      }
    />
  );
}
