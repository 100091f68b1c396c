// Takes a reading of each of an asset's meters, and leads to naming or adding one.
import { t } from "@lingui/core/macro";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { addEntry } from "@restoration/core/logbook/entryChanges";
import { metersToRead } from "@restoration/core/meters/meter";
import { explainDrops } from "@restoration/core/meters/meterChanges";
import type { ReactElement } from "react";
import { Rows } from "../../components/Card";
import { FormDialog, KEEP_EDITING } from "../../components/form/Form";
import { ListRow } from "../../components/ListRow";
import { withAssetDetails } from "../../components/withDetails";
import { useCommit } from "../../hooks/useCommit";
import { useDraft } from "../../hooks/useDraft";
import { useToday } from "../../hooks/useToday";
import { meterLabel } from "../../utils/meterWords";
import { entryFormSchema, entryFormText, type EntryFormValues } from "../logbook/entryForm";
import { EntryFormFields } from "../logbook/EntryFormFields";
import { explanationsIn, readingsIn, settleFormReadings } from "./settleFormReadings";

function Meters({ details }: { details: AssetDetails }): ReactElement {
  const assetId = details.asset.id;
  const navigation = useNavigation();
  const commit = useCommit();
  const today = useToday();
  const draft = useDraft(entryFormSchema("reading", today), entryFormText({ date: today }, details, ""));

  const save = async ({
    fields: { date },
    readings,
  }: EntryFormValues): Promise<void | typeof KEEP_EDITING> => {
    const settled = await settleFormReadings(draft, metersToRead(details), { readings, date });
    if (!settled) return KEEP_EDITING;
    await commit((context) => [
      addEntry(context, assetId, { type: "reading", date, readings: readingsIn(settled.values()) }),
      ...explainDrops(details, explanationsIn(settled.values())),
    ]);
  };
  const editMeter = (meterId?: string): void =>
    navigation.dispatch(StackActions.replace("MeterEdit", { assetId, meterId }));

  return (
    <FormDialog title={t`New reading`} draft={draft} onSave={save}>
      <EntryFormFields type="reading" details={details} />
      <Rows>
        {details.meters.map((meter) => {
          const name = meterLabel(meter);
          const label = details.meters.length > 1 ? t`Edit ${name}` : t`Edit this meter`;
          return <ListRow key={meter.id} icon="pencil" label={label} onPress={() => editMeter(meter.id)} />;
        })}
        <ListRow
          icon="add"
          label={t`Add a named meter`}
          detail={t`One for each engine, or for tach and Hobbs time`}
          onPress={() => editMeter()}
        />
      </Rows>
    </FormDialog>
  );
}

export const MeterView = withAssetDetails(Meters, { frozen: true });
