// The names of record fields, shared by forms, error messages and documents.
import { t } from "@lingui/core/macro";

export const fieldLabels = () => ({
  type: t`Type`,
  name: t`Name`,
  make: t`Make`,
  model: t`Model`,
  year: t`Year`,
  vin: t`VIN or serial`,
  condition: t`Condition`,
  valuation: t`Valuation`,
  valuationDate: t`Valuation date`,
  currency: t`Currency`,
  titleNo: t`Title number`,
  registrationNo: t`Registration number`,
  registrationExpiry: t`Registration expiry`,
  insurer: t`Insurer`,
  policyNo: t`Policy number`,
  insuranceExpiry: t`Insurance expiry`,
  agreedValue: t`Agreed value`,
  premium: t`Premium`,
  insurerContact: t`Insurance contact`,
  history: t`History`,
  awards: t`Awards and accreditation`,
  archiveNotes: t`Archive notes`,
  archived: t`Archived`,
  asset: t`Asset`,
  title: t`Title`,
  date: t`Date`,
  note: t`Note`,
  amount: t`Amount`,
  by: t`Done by`,
  meter: t`Meter reading`,
  awardClass: t`Class`,
  result: t`Result or score`,
  label: t`Label`,
  value: t`Value`,
  caption: t`Caption`,
  notifyDaysBefore: t`Days of notice`,
});

export const fieldLabel = (field: string): string =>
  (fieldLabels() as Record<string, string>)[field] ?? field;
