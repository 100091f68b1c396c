import { plural, t } from "@lingui/core/macro";
import { StackActions, useNavigation } from "@react-navigation/native";
import { addAsset, editAsset } from "@restoration/core/assets/assetChanges";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import { asNewValuation, saveValuation } from "@restoration/core/assets/valuation";
import { newestValuation } from "@restoration/core/logbook/timeline";
import { seedActivities } from "@restoration/core/maintenance/activityChanges";
import { additionsFrom } from "@restoration/core/maintenance/ownLists";
import type { ReactElement } from "react";
import { FormScreen, KEEP_EDITING } from "../../components/form/Form";
import { withAssetFile } from "../../components/withFile";
import { ask } from "../../hooks/prompts";
import { standardListOf, useAccountRecords, useDefaultCurrency } from "../../hooks/useAccountRecords";
import { useCommit, useNewId } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { askValuationIntent } from "./askValuationIntent";
import { assetFormSchema, assetFormText, type AssetFormValues } from "./assetForm";
import { AssetFormFields } from "./AssetFormFields";

const useAssetDraft = (file?: AssetFile) =>
  useDraft(assetFormSchema(useToday(), file), assetFormText(useDefaultCurrency(), file));

export function AssetNewView(): ReactElement {
  const navigation = useNavigation();
  const newId = useNewId();
  const { listItems } = useAccountRecords();
  const commit = useCommit();
  const today = useToday();
  const save = async ({ fields, valuation }: AssetFormValues): Promise<() => void> => {
    const assetId = newId();
    const asset = { fields, valuation: valuation && asNewValuation(valuation, today) };
    await commit((context) => addAsset(context, assetId, asset, standardListOf(fields.type, listItems)));
    return () => navigation.dispatch(StackActions.replace("Asset", { assetId }));
  };
  return (
    <FormScreen title={t`New asset`} draft={useAssetDraft()} onSave={save}>
      <AssetFormFields hasValuation={false} />
    </FormScreen>
  );
}

function AssetEdit({ file }: { file: AssetFile }): ReactElement {
  const { listItems } = useAccountRecords();
  const commit = useCommit();
  const today = useToday();
  const save = async ({ fields, valuation }: AssetFormValues): Promise<void | typeof KEEP_EDITING> => {
    const intent = valuation ? await askValuationIntent(file, valuation, today) : "new";
    if (!intent) return KEEP_EDITING;
    const offered =
      fields.type === file.asset.type
        ? []
        : additionsFrom(standardListOf(fields.type, listItems), file.activities);
    const takesThem =
      offered.length > 0 &&
      (await ask({
        title: plural(offered.length, {
          one: "Add # activity for this type?",
          other: "Add # activities for this type?",
        }),
        message: offered.map(({ title }) => title).join(", "),
        action: t`Add them`,
        tone: "confirm",
        cancelLabel: t`Keep the list as it is`,
      }));
    await commit((context) => [
      ...editAsset(context, file, fields),
      ...(valuation ? saveValuation(context, file, valuation, intent) : []),
      ...seedActivities(context, file.asset.id, takesThem ? offered : []),
    ]);
  };
  return (
    <FormScreen title={t`Edit asset`} draft={useAssetDraft(file)} onSave={save}>
      <AssetFormFields hasValuation={!!newestValuation(file.entries)} />
    </FormScreen>
  );
}

export const AssetEditView = withAssetFile(AssetEdit, { frozen: true });
