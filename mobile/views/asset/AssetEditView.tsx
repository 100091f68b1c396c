import { plural, t } from "@lingui/core/macro";
import { StackActions, useNavigation } from "@react-navigation/native";
import { addAsset, editAsset } from "@restoration/core/assets/assetChanges";
import type { AssetFile } from "@restoration/core/assets/assetFile";
import { newestValuation } from "@restoration/core/logbook/timeline";
import { seedActivities } from "@restoration/core/maintenance/activityChanges";
import { additionsFrom } from "@restoration/core/maintenance/ownLists";
import type { ReactElement } from "react";
import { FormScreen } from "../../components/form/Form";
import { withAssetFile } from "../../components/withFile";
import { ask } from "../../hooks/prompts";
import { standardListOf, useAccountRecords, useDefaultCurrency } from "../../hooks/useAccountRecords";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { useChange, useWorkspace } from "../../hooks/useWorkspace";
import { assetFormSchema, assetFormText, type AssetFormValues } from "./assetForm";
import { AssetFormFields } from "./AssetFormFields";

const useAssetDraft = (file?: AssetFile) =>
  useDraft(assetFormSchema(useToday(), file), assetFormText(useDefaultCurrency(), file));

export function AssetNewView(): ReactElement {
  const navigation = useNavigation();
  const { newId } = useWorkspace().store.options;
  const { listItems } = useAccountRecords();
  const change = useChange();
  const save = async (values: AssetFormValues): Promise<() => void> => {
    const assetId = newId();
    await change((context) =>
      addAsset(context, assetId, values, standardListOf(values.fields.type, listItems)),
    );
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
  const change = useChange();
  const save = async ({ fields, valuation }: AssetFormValues): Promise<void> => {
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
    await change((context) => [
      ...editAsset(context, file, fields, valuation),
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
