// The fields that a part and an invoice share.
import { t } from "@lingui/core/macro";
import type { ProjectDetails } from "@restoration/core/projects/projectDetails";
import { vendorKind } from "@restoration/core/projects/purchases";
import type { ReactElement } from "react";
import { SelectField } from "../../components/form/ChoiceFields";
import { PickOrCreateField } from "../../components/form/PickOrCreateField";
import { useAccountRecords } from "../../hooks/useAccountRecords";
import { textInput } from "../../utils/inputs";

export const vendorInput = textInput(vendorKind.shape.name);

/** Its value is a name, so that a new vendor is made only when the form is saved. */
export const VendorField = (): ReactElement => (
  <PickOrCreateField
    name="vendor"
    label={t`Vendor`}
    options={useAccountRecords().vendors.map(({ name }) => name)}
  />
);

export const ComponentField = ({
  name,
  details,
  fills,
}: {
  name: string;
  details: ProjectDetails;
  fills?: boolean;
}): ReactElement => (
  <SelectField
    name={name}
    label={t`Component`}
    choices={details.components.map(({ id, name }) => ({ value: id, label: name }))}
    fills={fills}
  />
);
