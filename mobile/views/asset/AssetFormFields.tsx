import { t } from "@lingui/core/macro";
import { describeAsset, NAME_LIMIT, takesRegistration, type AssetType } from "@restoration/core/assets/asset";
import { looksMistyped } from "@restoration/core/assets/vin";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { Column, Row } from "../../components/Box";
import { Fold } from "../../components/Fold";
import { SectionFields } from "../../components/SectionFields";
import { Text } from "../../components/Text";
import { SPACE } from "../../constants/theme";
import { MoneyField, PillField, SelectField } from "../../components/form/ChoiceFields";
import { ExpiryField, LooseDateField } from "../../components/form/DateField";
import { Suggestions } from "../../components/form/Suggestions";
import { IDENTIFIER, TextField, WholeNumberField } from "../../components/form/TextField";
import { useInsurers } from "../../hooks/queries/assets";
import { conditionChoices, identityLabels, typeChoices } from "../../utils/assetWords";
import type { FieldSections } from "../../utils/fieldSections";
import { fieldLabels } from "../../utils/fieldWords";
import { yearInput, type AssetFormText } from "./assetForm";
import { ExistingPolicyField } from "./ExistingPolicyField";
import { PlaceField } from "./PlaceField";

const named = (name: keyof ReturnType<typeof fieldLabels>): { name: string; label: string } => ({
  name,
  label: fieldLabels()[name],
});

interface PartProps {
  title: string;
  /** A new asset's parts start folded. One opens when any of these fields is at fault. */
  foldsOver?: string[] | false;
  children: ReactNode;
}

function Part({ title, foldsOver, children }: PartProps): ReactElement {
  const { errors } = useFormState();
  if (foldsOver) {
    return (
      <Fold label={title} isSection mustShow={foldsOver.some((field) => field in errors)}>
        {children}
      </Fold>
    );
  }
  return (
    <Column gap="gutter" style={{ paddingTop: SPACE.gutter }}>
      <Text variant="title" role="heading" aria-level={2} style={{ paddingHorizontal: SPACE.tiny }}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

/** A new asset is called "1967 Ford Mustang" until its owner calls it something else. */
function ProposedNameField(): ReactElement {
  const { getValues, setValue } = useFormContext();
  const [year, make, model] = useWatch({ name: ["year", "make", "model"] });
  const proposal = describeAsset({ year, make: make.trim(), model: model.trim() }).slice(0, NAME_LIMIT);
  const proposedBefore = useRef("");
  useEffect(() => {
    const name = getValues("name");
    if (name !== proposal && (!name || name === proposedBefore.current))
      setValue("name", proposal, { shouldValidate: !!proposal });
    proposedBefore.current = proposal;
  }, [proposal, getValues, setValue]);
  return (
    <TextField
      {...named("name")}
      hint={proposal && t`Change it if it has a name of its own.`}
      autoCapitalize="words"
      submits
    />
  );
}

function VinField({ label }: { label: string }): ReactElement {
  const isOdd = looksMistyped(useWatch({ name: "vin" }));
  return (
    <TextField
      name="vin"
      label={label}
      {...IDENTIFIER}
      hint={isOdd ? t`The check digit does not match. Worth a second look; it is saved as typed.` : undefined}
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
  const { getValues, formState } = useFormContext<AssetFormText>();
  const type = useWatch({ name: "type" });
  // As it was opened, too, so that the part does not vanish while its last field is being cleared.
  const showsRegistration = [getValues(), { ...getValues(), ...formState.defaultValues, type }].some(
    takesRegistration,
  );
  const labels = identityLabels(type as AssetType | "");
  const isNew = !assetId;
  const inputs: FieldSections<
    "basics" | "identity" | "value" | "title" | "insurance" | "provenance",
    ReactElement
  > = {
    type: ["basics", <SelectField {...named("type")} choices={typeChoices()} />],
    make: ["basics", <MakeAndModelFields />],
    model: null,
    year: ["basics", <WholeNumberField {...named("year")} />],
    name: [
      "basics",
      isNew ? <ProposedNameField /> : <TextField {...named("name")} autoCapitalize="words" submits />,
    ],
    vin: ["identity", <VinField label={labels.vin} />],
    keptAt: ["identity", <PlaceField />],
    condition: ["value", <PillField {...named("condition")} choices={conditionChoices()} />],
    titleNo: ["title", <TextField name="titleNo" label={labels.titleNo} {...IDENTIFIER} />],
    registrationNo: [
      "title",
      <TextField name="registrationNo" label={labels.registrationNo} {...IDENTIFIER} />,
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
  const fieldsIn = (section: string, ...more: string[]): string[] | false =>
    isNew && [
      ...Object.entries(inputs).flatMap(([field, placed]) => (placed?.[0] === section ? field : [])),
      ...more,
    ];
  return (
    <>
      <SectionFields table={inputs} section="basics" />
      <Part title={t`Serial number and place`} foldsOver={fieldsIn("identity")}>
        <SectionFields table={inputs} section="identity" />
      </Part>
      <Part title={t`Condition and value`} foldsOver={fieldsIn("value", "valuation", "valuationDate")}>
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
      {showsRegistration && (
        <Part title={t`Title and registration`} foldsOver={fieldsIn("title")}>
          <SectionFields table={inputs} section="title" />
        </Part>
      )}
      <Part title={t`Insurance`} foldsOver={fieldsIn("insurance")}>
        <ExistingPolicyField assetId={assetId} />
        <SectionFields table={inputs} section="insurance" />
      </Part>
      <Part title={t`History and notes`} foldsOver={fieldsIn("provenance")}>
        <SectionFields table={inputs} section="provenance" />
      </Part>
    </>
  );
}
