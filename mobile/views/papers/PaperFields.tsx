import { t } from "@lingui/core/macro";
import { PAPER_TYPES, type PaperType } from "@restoration/core/attachments/attachment";
import { startsPublic } from "@restoration/core/papers/paperChanges";
import type { ReactElement } from "react";
import { MoneyField, PillField } from "../../components/form/ChoiceFields";
import { LooseDateField } from "../../components/form/DateField";
import { PrivateField, useFollowingPrivacy } from "../../components/form/PrivateField";
import { TextField } from "../../components/form/TextField";
import { fieldLabels } from "../../utils/fieldWords";
import { paperTypeLabel } from "./paperWords";
import type { PaperForm } from "./usePaperForm";

interface Props {
  form: PaperForm;
  builtIn: number | null;
  isNew: boolean;
}

export function PaperFields({ form: { entry, takesCost }, builtIn, isNew }: Props): ReactElement {
  const labels = fieldLabels();
  const privacy = useFollowingPrivacy(isNew);
  return (
    <>
      <TextField name="title" label={labels.title} />
      <LooseDateField
        name="date"
        label={labels.date}
        builtIn={builtIn}
        isBrief
        hint={t`A year alone will do.`}
      />
      {takesCost && (
        <MoneyField
          name="amount"
          label={t`Cost`}
          currencyName="currency"
          hint={
            entry
              ? t`It is in the logbook, and changes there too.`
              : t`It goes into the logbook as work, whose title a buyer sees.`
          }
        />
      )}
      <PillField<PaperType>
        name="paperType"
        label={labels.paperType}
        choices={PAPER_TYPES.map((value) => ({ value, label: paperTypeLabel(value) }))}
        onChoose={(type) => privacy.follow(startsPublic(type))}
      />
      <PrivateField onChoose={privacy.stopFollowing} />
    </>
  );
}
