import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { ASSET_TYPES } from "@restoration/core/assets/asset";
import { readAssetSheet, splitAtLimit } from "@restoration/core/importing/assetImport";
import { addAssetRow, fillInAsset } from "@restoration/core/importing/assetImportChanges";
import { ASSET_LAYOUT } from "@restoration/core/importing/assetLayout";
import type { Reader } from "@restoration/core/importing/reader";
import type { Op, RuleContext } from "@restoration/core/records/ops";
import { useCallback, useMemo, type ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { withWholeCollection } from "../../components/withWholeCollection";
import { standardListOf, useAccountRecords } from "../../hooks/useAccountRecords";
import { useSubscription } from "../../hooks/useSubscription";
import { knownAssetLine, newAssetLine } from "./assetLines";
import { ImportScreen, type PreviewProps } from "./ImportScreen";
import { saveWords } from "./importWords";
import { SheetPreview } from "./SheetPreview";
import { useReading } from "./useSheet";

function AssetsPreview({ save, ...props }: PreviewProps): ReactElement {
  const { sheet, collection } = props;
  const navigation = useNavigation();
  const { listItems } = useAccountRecords();
  const { assetLimit } = useSubscription();
  const [{ assets, known, problems }, questions] = useReading(
    sheet,
    useCallback((reader: Reader) => readAssetSheet(reader, collection), [collection]),
  );

  const { fitting, over, groups } = useMemo(() => {
    const room = (assetLimit ?? Infinity) - collection.filter(({ asset }) => !asset.archived).length;
    const split = splitAtLimit(assets, room);
    const groups = [
      { title: t`Past your plan's limit`, items: split.over.map(newAssetLine) },
      { title: t`To be added`, items: split.fitting.map(newAssetLine) },
      { title: t`Already in your collection`, items: known.map(knownAssetLine) },
    ];
    return { ...split, groups };
  }, [assets, known, collection, assetLimit]);

  const toFill = known.filter(({ gaps }) => gaps);
  const changesOf = (context: RuleContext): Op[][] => {
    const lists = new Map(ASSET_TYPES.map((type) => [type, standardListOf(type, listItems)]));
    return [
      ...fitting.map((row) => addAssetRow(context, row, lists.get(row.fields.type) ?? [])),
      ...toFill.map((asset) => fillInAsset(context, asset)),
    ];
  };
  const counted = (count: number): string => plural(count, { one: "# asset", other: "# assets" });
  const { saveLabel, message } = saveWords(fitting.length, toFill.length, counted);
  return (
    <SheetPreview
      keepLabel={t`Keep as a fact`}
      keptWords={t`The row comes in, with this kept as a private fact.`}
      onSave={() => save(changesOf, message)}
      {...{ ...props, questions, problems, groups, saveLabel }}
    >
      {over.length > 0 && (
        <Banner
          tone="warning"
          message={plural(over.length, {
            one: "Your plan has no room for # of these. Upgrade now, or import the file again later.",
            other: "Your plan has no room for # of these. Upgrade now, or import the file again later.",
          })}
        >
          <Button label={t`See plans`} tone="link" onPress={() => navigation.navigate("Plan")} />
        </Banner>
      )}
    </SheetPreview>
  );
}

function ImportAssets(): ReactElement {
  const navigation = useNavigation();
  return (
    <ImportScreen
      subject="assets"
      layout={ASSET_LAYOUT}
      title={t`Import assets`}
      invitation={t`Choose a CSV, TSV or xlsx file with one asset in each row. You see what it makes before anything is saved.`}
      renderPreview={(props) => <AssetsPreview {...props} />}
      onSaved={() => navigation.navigate("Home", { screen: "Collection" }, { pop: true })}
    />
  );
}

export const ImportAssetsView = withWholeCollection(ImportAssets);
