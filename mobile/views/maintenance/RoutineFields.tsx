// The simple form is a title, an interval and a date. All else is folded away.
import { t } from "@lingui/core/macro";
import type { Meter } from "@restoration/core/meters/meter";
import type { ReactElement, ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { Column, Row } from "../../components/Box";
import { Rows } from "../../components/Card";
import { Fold } from "../../components/Fold";
import { CheckField, SelectField } from "../../components/form/ChoiceFields";
import { DateField } from "../../components/form/DateField";
import { TextField, WholeNumberField } from "../../components/form/TextField";
import { MeterIntervalFields } from "./MeterIntervalFields";
import type { RoutineText } from "./routineForm";

interface Props {
  isTemplate: boolean;
  meters?: Meter[];
  /** The user has changed the interval or its kind. */
  onReschedule?: () => void;
  preview?: ReactNode;
}

export function RoutineFields({ isTemplate, meters, onReschedule, preview }: Props): ReactElement {
  const kind = useWatch<RoutineText, "kind">({ name: "kind" });
  const { errors } = useFormState<RoutineText>();
  const kinds = [
    { value: "days", label: t`Days` },
    { value: "weeks", label: t`Weeks` },
    { value: "months", label: t`Months` },
    { value: "years", label: t`Years` },
    { value: "monthEnd", label: t`Months, to the month's end` },
    { value: "yearly", label: t`Same date each year` },
    { value: "meter", label: t`Only the meter` },
    ...(isTemplate ? [] : [{ value: "once", label: t`One-off` }]),
  ];
  const isByCalendar = kind !== "meter";
  return (
    <>
      <TextField name="title" label={t`Title`} />
      <Row align="flex-start">
        {isByCalendar && kind !== "yearly" && kind !== "once" && (
          <WholeNumberField
            name="every"
            label={t`Every`}
            hint={isTemplate ? undefined : t`Leave it empty if it does not repeat`}
            onChangeText={onReschedule}
            fills
          />
        )}
        <Column style={{ flex: 1 }}>
          <SelectField name="kind" label={t`Repeats by`} choices={kinds} onChoose={onReschedule} />
        </Column>
      </Row>
      {!isByCalendar && <MeterIntervalFields meters={meters} />}
      {isByCalendar && (!isTemplate || kind === "yearly") && <DateField name="due" label={t`Due date`} />}
      {preview}
      <Fold label={t`More options`} mustShow={!!(errors.meter ?? errors.notifyDaysBefore)}>
        {isByCalendar && <MeterIntervalFields meters={meters} />}
        {isByCalendar && (
          <WholeNumberField
            name="notifyDaysBefore"
            label={t`Days of notice`}
            hint={t`Up to 60. Leave it empty to get the usual warning for a job like this.`}
          />
        )}
        <Rows>
          <CheckField
            name="critical"
            label={t`Critical`}
            hint={t`Also reminds on the day, then weekly until it is done`}
          />
          <CheckField
            name="pausesInLayUp"
            label={t`Pauses in a lay-up`}
            hint={t`For start-ups, rides and flights`}
          />
        </Rows>
      </Fold>
    </>
  );
}
