import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { ASSET_TYPES, describeAsset, type AssetFields } from "@restoration/core/assets/asset";
import { addAsset } from "@restoration/core/assets/assetChanges";
import {
  alreadyInCollection,
  readAssetSheet,
  splitAtLimit,
  type AssetRow,
} from "@restoration/core/importing/assetImport";
import { ASSET_LAYOUT } from "@restoration/core/importing/assetLayout";
import type { Op, RuleContext } from "@restoration/core/records/ops";
import { useMemo, type ReactElement } from "react";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { withWholeCollection } from "../../components/withWholeCollection";
import { showToast } from "../../hooks/prompts";
import { useAssets } from "../../hooks/queries/assets";
import { standardListOf, useAccountRecords } from "../../hooks/useAccountRecords";
import { useSubscription } from "../../hooks/useSubscription";
import { conditionLabel, typeLabel } from "../../utils/assetWords";
import { dotted, formatDay, formatMoney } from "../../utils/format";
import { ImportScreen } from "./ImportScreen";
import { problemLines, type PreviewLine } from "./importWords";
import { useSheet } from "./useSheet";

function lineOf({ line, fields, valuation, facts = [] }: AssetRow): PreviewLine {
  const { type, condition, insuranceExpiry, registrationExpiry } = fields;
  return {
    id: String(line),
    label: fields.name,
    // Worded only when its row is drawn.
    get detail() {
      const [insured, registered] = [
        formatDay(insuranceExpiry ?? null),
        formatDay(registrationExpiry ?? null),
      ];
      return dotted(
        describeAsset(fields as AssetFields),
        type && typeLabel(type),
        condition && conditionLabel(condition),
        valuation && formatMoney(valuation.amount),
        insuranceExpiry && t`insured until ${insured}`,
        registrationExpiry && t`registered until ${registered}`,
        facts.length && plural(facts.length, { one: "# fact", other: "# facts" }),
      );
    },
  };
}

function ImportAssets(): ReactElement {
  const navigation = useNavigation();
  const { listItems } = useAccountRecords();
  const { assetLimit } = useSubscription();
  const [controls, read] = useSheet(ASSET_LAYOUT, readAssetSheet);
  const collection = useAssets();

  const { fitting, over, groups } = useMemo(() => {
    const { assets = [], problems = [] } = (collection && read) ?? {};
    const duplicates = alreadyInCollection(assets, collection ?? []);
    const room = (assetLimit ?? Infinity) - (collection?.filter(({ archived }) => !archived).length ?? 0);
    const split = splitAtLimit(
      assets.filter((row) => !duplicates.has(row)),
      room,
    );
    const groups = [
      { title: t`Left out, until the sheet is corrected`, items: problemLines(problems) },
      { title: t`Past your plan's limit`, items: split.over.map(lineOf) },
      { title: t`To be added`, items: split.fitting.map(lineOf) },
      { title: t`Already in your collection`, items: [...duplicates].map(lineOf) },
    ];
    return { ...split, groups };
  }, [read, collection, assetLimit]);

  const changesOf = (context: RuleContext): Op[][] => {
    const lists = new Map(ASSET_TYPES.map((type) => [type, standardListOf(type, listItems)]));
    return fitting.map((row) => addAsset(context, context.newId(), row, lists.get(row.fields.type) ?? []));
  };
  const onSaved = (): void => {
    showToast(plural(fitting.length, { one: "# asset imported.", other: "# assets imported." }));
    navigation.navigate("Home", { screen: "Collection" }, { pop: true });
  };
  return (
    <ImportScreen
      title={t`Import assets`}
      invitation={t`Choose a CSV, TSV or xlsx file with one asset in each row. You see what it makes before anything is saved.`}
      keepLabel={t`Keep as a fact`}
      saveLabel={
        fitting.length ? plural(fitting.length, { one: "Import # asset", other: "Import # assets" }) : null
      }
      {...{ controls, groups, changesOf, onSaved }}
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
    </ImportScreen>
  );
}

export const ImportAssetsView = withWholeCollection(ImportAssets);
