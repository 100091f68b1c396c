// The activities that each type's new assets start with.
import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { ASSET_TYPES, type AssetType } from "@restoration/core/assets/asset";
import { resetList, templateKeyOf } from "@restoration/core/maintenance/ownLists";
import { useState, type ReactElement } from "react";
import { Button } from "../../components/Button";
import { Rows } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Pills } from "../../components/Pills";
import { Body, Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { standardListOf, useAccountRecords } from "../../hooks/useAccountRecords";
import { useDelete } from "../../hooks/useDelete";
import { useOfferListChange } from "../../hooks/useOfferListChange";
import { typePluralLabel } from "../../utils/assetWords";
import { dotted } from "../../utils/format";
import { scheduleWords } from "../../utils/jobWords";

export function StandardListsView({ type: opened = "car" }: { type?: AssetType }): ReactElement {
  const navigation = useNavigation();
  const askAndDelete = useDelete();
  const { listItems } = useAccountRecords();
  const [type, setType] = useState(opened);
  const offerListChange = useOfferListChange();
  const list = standardListOf(type, listItems);
  const resetOps = resetList(type, listItems);
  const reset = async (): Promise<void> => {
    const wasReset = await askAndDelete({
      question: t`Reset this list?`,
      consequence: t`Your changes to this list are removed.`,
      words: { action: t`Reset`, done: t`The list has been reset.` },
      rule: () => resetOps,
    });
    if (wasReset) await offerListChange(type, list);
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
          {list.map((template) => (
            <ListRow
              key={templateKeyOf(template)}
              label={template.title}
              detail={dotted(
                scheduleWords(template.schedule),
                template.critical && t`critical`,
                template.pausesInLayUp && t`pauses in a lay-up`,
              )}
              onPress={() => navigation.navigate("TemplateEdit", { type, template: templateKeyOf(template) })}
            />
          ))}
        </Rows>
        {resetOps.length > 0 && <Button label={t`Reset this list`} tone="danger" onPress={reset} />}
      </Body>
    </Screen>
  );
}
