import { t } from "@lingui/core/macro";
import type { AssetType } from "@restoration/core/assets/asset";
import { looksMistyped } from "@restoration/core/assets/vin";
import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { Column, Row } from "../../components/Box";
import { SectionFields } from "../../components/SectionFields";
import { Text } from "../../components/Text";
import { SPACE } from "../../constants/theme";
import { MoneyField, PillField, SelectField } from "../../components/form/ChoiceFields";
import { ExpiryField, LooseDateField } from "../../components/form/DateField";
import { Suggestions } from "../../components/form/Suggestions";
import { IDENTIFIER, TextField, WholeNumberField } from "../../components/form/TextField";
import { useInsurers } from "../../hooks/queries/assets";
import { conditionChoices, identityHints, typeChoices } from "../../utils/assetWords";
import type { FieldSections } from "../../utils/fieldSections";
import { fieldLabels } from "../../utils/fieldWords";
import { yearInput } from "./assetForm";
import { ExistingPolicyField } from "./ExistingPolicyField";
import { PlaceField } from "./PlaceField";

const named = (name: keyof ReturnType<typeof fieldLabels>): { name: string; label: string } => ({
  name,
  label: fieldLabels()[name],
});

const Part = ({ title, children }: { title: string; children: ReactNode }): ReactElement => (
  <Column gap="gutter" style={{ paddingBottom: SPACE.gutter }}>
    <Text variant="title" role="heading" aria-level={2} style={{ paddingHorizontal: SPACE.tiny }}>
      {title}
    </Text>
    {children}
  </Column>
);

function VinField({ hint }: { hint?: string }): ReactElement {
  const isOdd = looksMistyped(useWatch({ name: "vin" }));
  return (
    <TextField
      {...named("vin")}
      {...IDENTIFIER}
      hint={isOdd ? t`The check digit does not match. Worth a second look; it is saved as typed.` : hint}
    />
  );
}

const MakeAndModelFields = (): ReactElement => (
  <Row align="flex-start">
    <TextField {...named("make")} fills autoCapitalize="words" autoCorrect={false} />
    <TextField {...named("model")} fills autoCapitalize="words" autoCorrect={false} />
  </Row>
);

function InsurerField(): ReactElement {
  const insurers = useInsurers();
  return (
    <Column>
      <TextField {...named("insurer")} autoCapitalize="words" />
      <Suggestions name="insurer" options={insurers} />
    </Column>
  );
}

function ValuationDateField({ hint }: { hint?: string }): ReactElement {
  const year = yearInput.safeParse(useWatch({ name: "year" })).data;
  return <LooseDateField {...named("valuationDate")} builtIn={year} hint={hint} />;
}

export function AssetFormFields({
  assetId,
  hasValuation,
}: {
  assetId?: string;
  hasValuation: boolean;
}): ReactElement {
  const hints = identityHints(useWatch({ name: "type" }) as AssetType | "");
  const inputs: FieldSections<"identity" | "value" | "title" | "insurance" | "provenance", ReactElement> = {
    type: ["identity", <SelectField {...named("type")} choices={typeChoices()} />],
    name: ["identity", <TextField {...named("name")} autoCapitalize="words" submits />],
    make: ["identity", <MakeAndModelFields />],
    model: null,
    year: ["identity", <WholeNumberField {...named("year")} />],
    vin: ["identity", <VinField hint={hints.vin} />],
    keptAt: ["identity", <PlaceField />],
    condition: ["value", <PillField {...named("condition")} choices={conditionChoices()} />],
    titleNo: ["title", <TextField {...named("titleNo")} {...IDENTIFIER} hint={hints.titleNo} />],
    registrationNo: [
      "title",
      <TextField {...named("registrationNo")} {...IDENTIFIER} hint={hints.registrationNo} />,
    ],
    registrationExpiry: ["title", <ExpiryField {...named("registrationExpiry")} />],
    insurer: ["insurance", <InsurerField />],
    policyNo: ["insurance", <TextField {...named("policyNo")} {...IDENTIFIER} />],
    insuranceExpiry: ["insurance", <ExpiryField {...named("insuranceExpiry")} />],
    agreedValue: [
      "insurance",
      <MoneyField {...named("agreedValue")} currencyName="agreedCurrency" currencyLabel={t`Agreed in`} />,
    ],
    premium: [
      "insurance",
      <MoneyField {...named("premium")} currencyName="premiumCurrency" currencyLabel={t`Paid in`} />,
    ],
    insurerContact: [
      "insurance",
      <TextField {...named("insurerContact")} hint={t`An agent, a phone number or an e-mail`} />,
    ],
    history: ["provenance", <TextField {...named("history")} multiline />],
    awards: ["provenance", <TextField {...named("awards")} multiline />],
    archiveNotes: ["provenance", <TextField {...named("archiveNotes")} multiline />],
    registrationLead: null,
    registrationNotRenewed: null,
    insuranceLead: null,
    insuranceNotRenewed: null,
    laidUpUntil: null,
    coverPhotoId: null,
    archived: null,
  };
  return (
    <>
      <Part title={t`Identity`}>
        <SectionFields table={inputs} section="identity" />
      </Part>
      <Part title={t`Condition and value`}>
        <SectionFields table={inputs} section="value" />
        <MoneyField
          {...named("valuation")}
          currencyName="currency"
          hint={
            hasValuation
              ? t`Change it to add a new valuation, or to correct this one. The logbook can delete it.`
              : undefined
          }
        />
        <ValuationDateField hint={hasValuation ? undefined : t`Today, if it is left empty`} />
      </Part>
      <Part title={t`Title and registration`}>
        <SectionFields table={inputs} section="title" />
      </Part>
      <Part title={t`Insurance`}>
        <ExistingPolicyField assetId={assetId} />
        <SectionFields table={inputs} section="insurance" />
      </Part>
      <Part title={t`Provenance`}>
        <SectionFields table={inputs} section="provenance" />
      </Part>
    </>
  );
}
