// Adds a meter, or edits its name, unit and serial number.
import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import type { Activity } from "@restoration/core/maintenance/activity";
import { meterCountedBy, meterKind, type Meter } from "@restoration/core/meters/meter";
import { addMeter, convertMeter, editMeter, relabelMeter } from "@restoration/core/meters/meterChanges";
import { DEFAULT_METER } from "@restoration/core/meters/reading";
import { canConvert, convert, meterUnit, type MeterUnit } from "@restoration/core/meters/units";
import { requiredText } from "@restoration/core/records/fields";
import { remove } from "@restoration/core/records/ops";
import { fold } from "@restoration/core/text/fold";
import type { ReactElement } from "react";
import * as z from "zod";
import { PillField } from "../../components/form/ChoiceFields";
import { DeleteButton } from "../../components/form/DeleteButton";
import { FormDialog, KEEP_EDITING } from "../../components/form/Form";
import { IDENTIFIER, TextField } from "../../components/form/TextField";
import { Text } from "../../components/Text";
import { Gone, withAssetDetails } from "../../components/withDetails";
import type { Committed } from "../../data/commit";
import { askToChoose } from "../../hooks/prompts";
import { useCommit } from "../../hooks/useCommit";
import { isUntouched, useDraft } from "../../hooks/useDraft";
import { formatMeter } from "../../utils/format";
import { textInput } from "../../utils/inputs";
import { meterLabel, meterUnitChoices, usualMeterUnit } from "../../utils/meterWords";

/** Only the default meter can do without a name. */
const schemaFor = (meter: Meter | undefined) =>
  z.object({
    name: textInput(meter?.id === DEFAULT_METER ? meterKind.shape.name : requiredText()),
    unit: meterUnit,
    serialNo: textInput(meterKind.shape.serialNo),
  });
type Values = z.output<ReturnType<typeof schemaFor>>;

function askHowUnitChanges(
  figure: number,
  from: MeterUnit,
  to: MeterUnit,
): Promise<typeof convertMeter | undefined> {
  const [now, converted, relabelled] = [
    formatMeter(figure, from),
    formatMeter(convert(figure, from, to), to),
    formatMeter(figure, to),
  ];
  return askToChoose({
    title: t`What does ${now} become?`,
    message: t`Every reading and interval of this meter follows.`,
    options: [
      ...(canConvert(from, to) ? [{ label: t`Convert it: ${converted}`, value: convertMeter }] : []),
      { label: t`It was labelled wrongly: ${relabelled}`, value: relabelMeter },
    ],
    cancelLabel: t`Keep editing`,
  });
}

const activitiesOn = ({ activities, meters }: AssetDetails, meter: Meter): Activity[] =>
  activities.filter(({ schedule }) => meterCountedBy(schedule, meters) === meter);

function DeleteMeter({ details, meter }: { details: AssetDetails; meter: Meter }): ReactElement | null {
  const { id, name, item } = meter;
  if (id === DEFAULT_METER || !item) return null;
  const titles = activitiesOn(details, meter)
    .map(({ title }) => `“${title}”`)
    .join(", ");
  if (titles) return <Text variant="small">{t`It cannot be deleted while it counts for ${titles}.`}</Text>;
  return (
    <DeleteButton
      question={t`Delete “${name}”?`}
      consequence={t`Its readings stay in the logbook.`}
      rule={() => [remove(item.record)]}
    />
  );
}

function MeterEdit({ details, meterId }: { details: AssetDetails; meterId?: string }): ReactElement {
  const { asset, meters } = details;
  const commit = useCommit();
  const meter = meters.find(({ id, item }) => id === meterId && (item || id === DEFAULT_METER));
  const draft = useDraft(schemaFor(meter), {
    name: meter?.name ?? "",
    unit: meter?.unit ?? usualMeterUnit(asset.type),
    serialNo: meter?.serialNo ?? "",
  });

  const save = async ({ unit, ...words }: Values): Promise<Committed | typeof KEEP_EDITING> => {
    const label = fold(meterLabel({ ...words, unit }));
    if (
      !isUntouched(draft, "name") &&
      meters.some((other) => other !== meter && fold(meterLabel(other)) === label)
    ) {
      draft.setError("name", { message: t`is that of another meter` });
      return KEEP_EDITING;
    }
    if (!meter) return commit(({ newId }) => [addMeter(asset.id, newId(), { ...words, unit })]);
    if (isUntouched(draft, "unit")) return commit(() => editMeter(details, meter, words));

    const figure = meter.readings.at(-1)?.value ?? activitiesOn(details, meter)[0]?.schedule.meter;
    const changeUnit =
      meter.unit && figure ? await askHowUnitChanges(figure, meter.unit, unit) : relabelMeter;
    if (!changeUnit) return KEEP_EDITING;
    return commit(() => [...changeUnit(details, meter, unit), ...editMeter(details, meter, words)]);
  };

  if (meterId && !meter) return <Gone />;
  return (
    <FormDialog title={meter ? t`Edit meter` : t`New meter`} draft={draft} onSave={save}>
      <TextField name="name" label={t`Name`} hint={t`Such as Port engine, Tach or Hobbs`} />
      <PillField name="unit" label={t`The meter counts`} choices={meterUnitChoices()} />
      <TextField
        name="serialNo"
        label={t`Serial number`}
        hint={t`Of the engine, or whatever it measures`}
        {...IDENTIFIER}
      />
      {meter && <DeleteMeter details={details} meter={meter} />}
    </FormDialog>
  );
}

export const MeterEditView = withAssetDetails(MeterEdit, { frozen: true });
