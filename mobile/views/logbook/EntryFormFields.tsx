// The fields that each type of entry has, between its date and its note.
import { t } from "@lingui/core/macro";
import type { AssetDetails } from "@restoration/core/assets/assetDetails";
import { HISTORY_EVENTS, type EntryType } from "@restoration/core/logbook/entry";
import { metersToRead } from "@restoration/core/meters/meter";
import type { ReactElement } from "react";
import { MoneyField, PillField } from "../../components/form/ChoiceFields";
import { ExpiryField, LooseDateField } from "../../components/form/DateField";
import { TextField } from "../../components/form/TextField";
import { eventLabel } from "../../utils/entryWords";
import { fieldLabels } from "../../utils/fieldWords";
import { ReadingFields } from "../meters/ReadingFields";
import { WorkFields } from "./WorkFields";

const Amount = ({ label }: { label: string }): ReactElement => (
  <MoneyField name="amount" label={label} currencyName="currency" />
);

export function EntryFormFields({ type, details }: { type: EntryType; details: AssetDetails }): ReactElement {
  const date = <LooseDateField name="date" label={t`Date`} builtIn={details.asset.year} />;
  const readings = metersToRead(details).map((meter, index) => (
    <ReadingFields key={meter.id} index={index} meter={meter} offersReplacement={type === "reading"} />
  ));
  switch (type) {
    case "service":
      return (
        <>
          <WorkFields details={details} />
          {date}
          <Amount label={t`Cost`} />
          <TextField name="by" label={t`Done by`} autoCapitalize="words" />
          {readings}
        </>
      );
    case "valuation":
      return (
        <>
          <Amount label={t`Amount`} />
          {date}
          <TextField name="by" label={t`Source`} hint={t`An appraiser, an auction result or a price guide`} />
        </>
      );
    case "award":
      return (
        <>
          <TextField name="title" label={t`Event`} autoCapitalize="words" />
          <TextField name="awardClass" label={t`Class`} />
          <TextField name="result" label={t`Result or score`} />
          {date}
        </>
      );
    case "history":
      return (
        <>
          <PillField
            name="event"
            label={t`What happened`}
            choices={HISTORY_EVENTS.map((value) => ({ value, label: eventLabel(value) }))}
          />
          <TextField name="title" label={t`Who or where`} />
          <TextField
            name="owner"
            label={fieldLabels().owner}
            hint={t`For the chain of owners`}
            autoCapitalize="words"
          />
          {date}
          <Amount label={t`Price`} />
        </>
      );
    case "renewal":
      return (
        <>
          {date}
          <ExpiryField name="renewedUntil" label={t`New expiry`} />
          <Amount label={t`Cost`} />
        </>
      );
    case "reading":
      return (
        <>
          {readings}
          {date}
        </>
      );
    case "condition":
    case "note":
      return date;
  }
}
