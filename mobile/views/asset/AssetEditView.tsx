import { plural, t } from "@lingui/core/macro";
import { StackActions, useNavigation } from "@react-navigation/native";
import { addAsset, editAsset, setCover } from "@restoration/core/assets/assetChanges";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { asNewValuation, saveValuation } from "@restoration/core/assets/valuation";
import { newestValuation } from "@restoration/core/logbook/timeline";
import { seedActivities } from "@restoration/core/maintenance/activityChanges";
import { additionsFrom } from "@restoration/core/maintenance/ownLists";
import { inAsset, type Op, type RuleContext } from "@restoration/core/records/ops";
import { useState, type ReactElement } from "react";
import { FormScreen, KEEP_EDITING } from "../../components/form/Form";
import { withAssetDetails } from "../../components/withDetails";
import { ask } from "../../hooks/prompts";
import { standardListOf, useAccountRecords, useDefaultCurrency } from "../../hooks/useAccountRecords";
import { attachFiles } from "../../hooks/useAttach";
import { useCommit, useNewId } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import type { PickedFile } from "../../services/files/pickers";
import { askValuationIntent } from "./askValuationIntent";
import { assetFormSchema, assetFormText, type AssetFormValues } from "./assetForm";
import { AssetFormFields } from "./AssetFormFields";
import { NewCoverField } from "./NewCoverField";

const useAssetDraft = (details?: AssetDetails) =>
  useDraft(assetFormSchema(useToday(), details), assetFormText(useDefaultCurrency(), details));

export function AssetNewView(): ReactElement {
  const navigation = useNavigation();
  const newId = useNewId();
  const { listItems } = useAccountRecords();
  const commit = useCommit();
  const today = useToday();
  const [cover, chooseCover] = useState<PickedFile | null>(null);
  const save = async ({ fields, valuation }: AssetFormValues): Promise<() => void> => {
    const assetId = newId();
    const files = cover ? [{ ...cover, id: newId() }] : [];
    const asset = { fields, valuation: valuation && asNewValuation(valuation, today) };
    const rule = (context: RuleContext): Op[] => [
      ...addAsset(context, assetId, asset, standardListOf(fields.type, listItems)),
      ...attachFiles(context, files, {
        parent: inAsset(assetId),
        fields: { place: "album" },
        alongWith: (id) => [setCover(assetId, id)],
      }),
    ];
    await commit(rule, { files });
    return () => navigation.dispatch(StackActions.replace("Asset", { assetId }));
  };
  return (
    <FormScreen title={t`New asset`} draft={useAssetDraft()} onSave={save} hasMoreToLose={!!cover}>
      <NewCoverField photo={cover} onChange={chooseCover} />
      <AssetFormFields hasValuation={false} />
    </FormScreen>
  );
}

function AssetEdit({ details }: { details: AssetDetails }): ReactElement {
  const { listItems } = useAccountRecords();
  const commit = useCommit();
  const today = useToday();
  const save = async ({ fields, valuation }: AssetFormValues): Promise<void | typeof KEEP_EDITING> => {
    const intent = valuation ? await askValuationIntent(details, valuation, today) : "new";
    if (!intent) return KEEP_EDITING;
    const offered =
      fields.type === details.asset.type
        ? []
        : additionsFrom(standardListOf(fields.type, listItems), details.activities);
    const takesThem =
      offered.length > 0 &&
      (await ask({
        title: plural(offered.length, {
          one: "Add # job for this type?",
          other: "Add # jobs for this type?",
        }),
        message: offered.map(({ title }) => title).join(", "),
        action: t`Add them`,
        tone: "confirm",
        cancelLabel: t`Keep the list as it is`,
      }));
    await commit((context) => [
      ...editAsset(context, details, fields),
      ...(valuation ? saveValuation(context, details, valuation, intent) : []),
      ...seedActivities(context, details.asset.id, takesThem ? offered : []),
    ]);
  };
  return (
    <FormScreen title={t`Edit asset`} draft={useAssetDraft(details)} onSave={save}>
      <AssetFormFields assetId={details.asset.id} hasValuation={!!newestValuation(details.entries)} />
    </FormScreen>
  );
}

export const AssetEditView = withAssetDetails(AssetEdit, { frozen: true });
