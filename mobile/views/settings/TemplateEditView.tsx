import { t } from "@lingui/core/macro";
import { type AssetType } from "@restoration/core/assets/asset";
import { removeFromList, saveToList, templateKeyOf } from "@restoration/core/maintenance/ownLists";
import { turnAfter } from "@restoration/core/maintenance/schedule";
import { useState, type ReactElement } from "react";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormDialog } from "../../components/form/Form";
import type { Committed } from "../../data/commit";
import { standardListOf, useAccountRecords } from "../../hooks/useAccountRecords";
import { useCommit } from "../../hooks/useCommit";
import { isUntouched, useDraft } from "../../hooks/useDraft";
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
  const { listItems } = useAccountRecords();
  const [template] = useState(() =>
    standardListOf(type, listItems).find((each) => templateKeyOf(each) === key),
  );
  const due = template?.schedule.kind === "yearly" ? turnAfter(template.schedule, today) : null;
  const draft = useDraft(schema, routineText(template, due));
  const save = ({ routine }: RoutineValues): Promise<Committed> => {
    // In most years, 29 February is shown as the 28th.
    const { schedule } = template && isUntouched(draft, "kind", "every", "due", "meter") ? template : routine;
    return commit((context) => saveToList(context, type, { ...routine, schedule }, template));
  };
  return (
    <FormDialog title={typePluralLabel(type)} draft={draft} onSave={save}>
      <RoutineFields isTemplate />
      {template && (
        <DeleteButton
          question={t`Remove this from the list?`}
          consequence={t`Your assets keep their activities.`}
          words={{ action: t`Remove`, done: t`Removed from the list.` }}
          rule={(context) => removeFromList(context, type, template)}
        />
      )}
    </FormDialog>
  );
}
