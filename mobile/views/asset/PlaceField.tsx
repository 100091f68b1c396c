import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Column } from "../../components/Box";
import { Suggestions } from "../../components/form/Suggestions";
import { TextField } from "../../components/form/TextField";
import { usePlaces } from "../../hooks/queries/places";
import { fieldLabels } from "../../utils/fieldWords";

export function PlaceField({ submits }: { submits?: boolean }): ReactElement {
  const names = (usePlaces() ?? []).map(({ name }) => name).filter(Boolean);
  return (
    <Column>
      <TextField
        name="keptAt"
        label={fieldLabels().keptAt}
        hint={t`A barn, garage or mooring. The Due tab sorts chores by place.`}
        submits={submits}
      />
      <Suggestions name="keptAt" options={names} />
    </Column>
  );
}
