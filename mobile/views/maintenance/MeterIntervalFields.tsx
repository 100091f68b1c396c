// A job's meter interval, and the meter that it counts by.
import { t } from "@lingui/core/macro";
import type { Meter } from "@restoration/core/meters/meter";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { PillField } from "../../components/form/ChoiceFields";
import { DecimalField } from "../../components/form/TextField";
import { meterLabel, meterUnitChoices, meterUnitLabel } from "../../utils/meterWords";
import type { RoutineText } from "./routineForm";

function hintFor({ kind, meterUnit }: RoutineText): string {
  if (!meterUnit) return t`It starts to count when you add a meter reading`;
  const unit = meterUnitLabel(meterUnit);
  return kind === "meter" ? unit : t`${unit}, or the date: whichever comes first`;
}

/** A standard list has no `meters`. */
export function MeterIntervalFields({ meters }: { meters?: Meter[] }): ReactElement {
  const { setValue } = useFormContext<RoutineText>();
  const text = useWatch() as RoutineText;
  const isInUse = !!meters && (!!text.meter || text.kind === "meter");
  const followMeter = (meterId: string): void =>
    setValue("meterUnit", meters?.find(({ id }) => id === meterId)?.unit ?? null);
  return (
    <>
      <DecimalField name="meter" label={t`Meter interval`} hint={hintFor(text)} />
      {isInUse && meters.length > 1 && (
        <PillField
          name="meterId"
          label={t`Which meter`}
          choices={meters.map((meter) => ({ value: meter.id, label: meterLabel(meter) }))}
          onChoose={followMeter}
        />
      )}
      {isInUse && !meters.some(({ unit }) => unit) && (
        <PillField name="meterUnit" label={t`The meter counts`} choices={meterUnitChoices()} />
      )}
    </>
  );
}
