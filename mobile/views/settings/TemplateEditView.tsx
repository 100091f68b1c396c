import { t } from "@lingui/core/macro";
import { type AssetType } from "@restoration/core/assets/asset";
import { removeFromList, saveToList, templateKeyOf } from "@restoration/core/maintenance/ownLists";
import { turnAfter } from "@restoration/core/maintenance/schedule";
import { useState, type ReactElement } from "react";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormSheet } from "../../components/form/Form";
import { standardListOf, useAccountRecords } from "../../hooks/useAccountRecords";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { useChange } from "../../hooks/useWorkspace";
import { typePluralLabel } from "../../utils/assetWords";
import { RoutineFields } from "../maintenance/RoutineFields";
import { routineFormSchema, routineText } from "../maintenance/routineForm";

const schema = routineFormSchema(true);

export function TemplateEditView({
  type,
  template: key,
}: {
  type: AssetType;
  template?: string;
}): ReactElement {
  const change = useChange();
  const today = useToday();
  const { listItems } = useAccountRecords();
  const [template] = useState(() =>
    standardListOf(type, listItems).find((each) => templateKeyOf(each) === key),
  );
  return (
    <FormSheet
      title={typePluralLabel(type)}
      draft={useDraft(
        schema,
        routineText(
          template,
          template?.schedule.kind === "yearly" ? turnAfter(template.schedule, today) : null,
        ),
      )}
      onSave={({ routine }) => change((context) => saveToList(context, type, routine, template))}
    >
      <RoutineFields isTemplate meterUnit={null} />
      {template && (
        <DeleteButton
          question={t`Remove this from the list?`}
          consequence={t`Your assets keep their activities.`}
          rule={(context) => removeFromList(context, type, template)}
        />
      )}
    </FormSheet>
  );
}
