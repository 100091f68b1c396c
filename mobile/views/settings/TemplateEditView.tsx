import { t } from "@lingui/core/macro";
import { type AssetType } from "@restoration/core/assets/asset";
import { removeFromList, saveToList, templateKeyOf } from "@restoration/core/maintenance/ownLists";
import { turnAfter } from "@restoration/core/maintenance/schedule";
import { useState, type ReactElement } from "react";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormDialog } from "../../components/form/Form";
import { standardListOf, useAccountRecords } from "../../hooks/useAccountRecords";
import { useCommit } from "../../hooks/useCommit";
import { isUntouched, useDraft } from "../../hooks/useDraft";
import { useOfferListChange } from "../../hooks/useOfferListChange";
import { useToday } from "../../hooks/useToday";
import { typePluralLabel } from "../../utils/assetWords";
import { RoutineFields } from "../maintenance/RoutineFields";
import { routineFormSchema, routineText, type RoutineValues } from "../maintenance/routineForm";

const schema = routineFormSchema(true);

export function TemplateEditView({
  type,
  template: key,
}: {
  type: AssetType;
  template?: string;
}): ReactElement {
  const commit = useCommit();
  const today = useToday();
  const offerListChange = useOfferListChange();
  const list = standardListOf(type, useAccountRecords().listItems);
  const [template] = useState(() => list.find((each) => templateKeyOf(each) === key));
  const due = template?.schedule.kind === "yearly" ? turnAfter(template.schedule, today) : null;
  const draft = useDraft(schema, routineText(template, due));
  const save = async ({ routine }: RoutineValues): Promise<void> => {
    // In most years, 29 February is shown as the 28th.
    const { schedule } = template && isUntouched(draft, "kind", "every", "due", "meter") ? template : routine;
    await commit((context) => saveToList(context, type, { ...routine, schedule }, template));
    await offerListChange(type, list);
  };
  return (
    <FormDialog title={typePluralLabel(type)} draft={draft} onSave={save}>
      <RoutineFields isTemplate />
      {template && (
        <DeleteButton
          question={t`Remove this from the list?`}
          consequence={t`New assets will start without it.`}
          words={{ action: t`Remove`, done: t`Removed from the list.` }}
          rule={(context) => removeFromList(context, type, template)}
          onDeleted={() => offerListChange(type, list)}
        />
      )}
    </FormDialog>
  );
}
