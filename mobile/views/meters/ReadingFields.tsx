// One meter's reading, in a form whose `readings` are made by `readingText`.
import { t } from "@lingui/core/macro";
import type { Meter } from "@restoration/core/meters/meter";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { Column } from "../../components/Box";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { PillField } from "../../components/form/ChoiceFields";
import { LooseDateField } from "../../components/form/DateField";
import { DecimalField } from "../../components/form/TextField";
import { Text } from "../../components/Text";
import { dotted, formatDay } from "../../utils/format";
import { formatReading, meterLabel, meterUnitChoices, meterUnitLabel } from "../../utils/meterWords";
import type { ReadingText } from "./readingForm";

function ReplacementFields({ name, isAfter }: { name: string; isAfter: boolean }): ReactElement {
  const { setValue } = useFormContext();
  return (
    <Card pad="gutter" gap="medium">
      <Text variant="strong">
        {isAfter ? t`The meter was replaced after this reading` : t`The meter was replaced`}
      </Text>
      <DecimalField name={`${name}.oldValue`} label={t`The old one ended at`} />
      <DecimalField name={`${name}.newValue`} label={t`The new one began at`} hint={t`0, if it was unused`} />
      <LooseDateField name={`${name}.replacedOn`} label={t`Replaced on`} hint={t`If you know`} />
      <Button
        label={t`It was not replaced`}
        tone="link"
        onPress={() => setValue(`${name}.replaced`, "no", { shouldDirty: true })}
      />
    </Card>
  );
}

interface Props {
  index: number;
  meter: Meter;
  /** Given where the form has the meters of several assets. */
  assetName?: string;
  /** A replacement that leaves no doubtful reading can still be told of. */
  offersReplacement?: boolean;
}

/** The unit is asked for with a meter's first reading. */
export function ReadingFields({ index, meter, assetName, offersReplacement }: Props): ReactElement {
  const name = `readings.${index}`;
  const { setValue } = useFormContext();
  const { value, unit, replaced } = useWatch({ name }) as ReadingText;
  const last = meter.readings.at(-1);
  const [reading, date] = last ? [formatReading(last), formatDay(last.date)] : ["", ""];
  const isUnitUnsaid = !!meter.unit && unit !== last?.unit;
  return (
    <Column gap="medium">
      <DecimalField
        name={`${name}.value`}
        label={dotted(assetName, meterLabel({ name: meter.name, unit }))}
        hint={dotted(isUnitUnsaid && meterUnitLabel(unit), last && t`Last read ${reading} on ${date}`)}
      />
      {!!value && !meter.unit && (
        <PillField name={`${name}.unit`} label={t`The meter counts`} choices={meterUnitChoices()} />
      )}
      {replaced !== "no" && <ReplacementFields name={name} isAfter={replaced === "after"} />}
      {replaced === "no" && offersReplacement && !!value && (
        <Button
          label={t`This meter has been replaced`}
          tone="link"
          onPress={() => setValue(`${name}.replaced`, "before", { shouldDirty: true })}
        />
      )}
    </Column>
  );
}
