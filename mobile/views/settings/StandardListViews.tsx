// The activities that each type's new assets start with.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { ASSET_TYPES, type AssetType } from "@restoration/core/assets/asset";
import { removeFromList, resetList, saveToList, type Template } from "@restoration/core/maintenance/ownLists";
import { turnAfter } from "@restoration/core/maintenance/schedule";
import { useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { Rows } from "../../components/Card";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormSheet } from "../../components/form/Form";
import { ListRow } from "../../components/ListRow";
import { Pills } from "../../components/Pills";
import { Body, Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { ask } from "../../hooks/prompts";
import { standardListOf, useAccountRecords } from "../../hooks/useAccountRecords";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { useChange } from "../../hooks/useWorkspace";
import { typePluralLabel } from "../../utils/assetWords";
import { dotted } from "../../utils/format";
import { scheduleWords } from "../../utils/jobWords";
import { RoutineFields } from "../maintenance/RoutineFields";
import { routineFormSchema, routineText } from "../maintenance/routineForm";

const keyOf = ({ standardKey, item }: Template): string | undefined => standardKey || item?.id;

export function StandardListsView({ type: opened = "car" }: { type?: AssetType }): ReactElement {
  const navigation = useNavigation();
  const change = useChange();
  const { listItems } = useAccountRecords();
  const [type, setType] = useState(opened);
  const resetOps = resetList(type, listItems);
  const reset = async (): Promise<void> => {
    const message = t`Your changes to this list are removed. Your assets keep their activities.`;
    if (await ask({ title: t`Reset this list?`, message, action: t`Reset` })) await change(() => resetOps);
  };
  return (
    <Screen
      title={t`Standard lists`}
      right={
        <Button label={t`Add`} icon="add" onPress={() => navigation.navigate("TemplateEdit", { type })} />
      }
    >
      <Pills
        scrolls
        label={t`Type`}
        choices={ASSET_TYPES.map((value) => ({ value, label: typePluralLabel(value) }))}
        value={type}
        onChange={setType}
      />
      <Body>
        <Text variant="meta">{t`New assets start with these. They are starting points: the maker's manual and local law come first.`}</Text>
        <Rows>
          {standardListOf(type, listItems).map((template) => (
            <ListRow
              key={keyOf(template)}
              label={template.title}
              detail={dotted(
                scheduleWords(template.schedule, null),
                template.critical && t`critical`,
                template.pausesInLayUp && t`pauses in a lay-up`,
              )}
              onPress={() => navigation.navigate("TemplateEdit", { type, template: keyOf(template) })}
            />
          ))}
        </Rows>
        {resetOps.length > 0 && <Button label={t`Reset this list`} tone="danger" onPress={reset} />}
      </Body>
    </Screen>
  );
}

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
  const [template] = useState(() => standardListOf(type, listItems).find((each) => keyOf(each) === key));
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
      onSave={({ routine }) =>
        change((context) => saveToList(context, type, { ...routine, standardKey: "" }, template))
      }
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
